import { View } from 'react-native';

import type { EndStep, Night, NightState } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { STEP_STATE_LABELS, StepStateIcon } from '@/components/StepStateIcon';
import { Text } from '@/components/Text';

const TITLES: Partial<Record<NightState, string>> = {
  ending: 'Ending the night',
  ended: 'The night has ended',
  failed: 'End of the night',
};

const EndStepRow = ({ name, state }: EndStep) => {
  const label = STEP_STATE_LABELS[state];

  return (
    <View
      accessible
      aria-label={`${name}: ${label}`}
      className="flex-row items-center gap-3"
    >
      <StepStateIcon state={state} />
      <Text
        color={
          state === 'pending' || state === 'skipped' ? 'textMuted' : 'text'
        }
        className="flex-1"
      >
        {name}
      </Text>
      <Text
        variant="caption"
        color={state === 'failed' ? 'error' : 'textMuted'}
      >
        {label}
      </Text>
    </View>
  );
};

interface Props {
  night: Night;
}

/** The end instructions as the rig confirms them; renders nothing before the night is being ended. */
export const EndStepsCard = ({ night: { state, endSteps } }: Props) => {
  const title = TITLES[state];
  if (!title || endSteps.length === 0) return null;

  return (
    <Card className="gap-3 px-3.5">
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      {endSteps.map((step, index) => (
        <EndStepRow key={index} {...step} />
      ))}
    </Card>
  );
};
