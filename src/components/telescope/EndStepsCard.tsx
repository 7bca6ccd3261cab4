import { View } from 'react-native';

import type { EndStep, Night, NightState, StepState } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/theme/tokens';

const TITLES: Partial<Record<NightState, string>> = {
  ending: 'Ending the night',
  ended: 'The night has ended',
  failed: 'The night did not end safely',
};

const STEP_STATES: Record<
  StepState,
  { label: string; icon: IconName | null; color: ColorToken }
> = {
  pending: { label: 'Waiting', icon: 'circle-outline', color: 'textMuted' },
  running: { label: 'In progress', icon: null, color: 'accent' },
  done: { label: 'Done', icon: 'check', color: 'accent' },
  failed: { label: 'Failed', icon: 'close-circle', color: 'error' },
  skipped: {
    label: 'Skipped',
    icon: 'chevron-double-right',
    color: 'textMuted',
  },
};

const EndStepRow = ({ name, state }: EndStep) => {
  const { label, icon, color } = STEP_STATES[state];

  return (
    <View
      accessible
      aria-label={`${name}: ${label}`}
      className="flex-row items-center gap-3"
    >
      <View className="w-5 items-center">
        {icon ? (
          <Icon name={icon} size={20} color={color} />
        ) : (
          <Spinner size={16} />
        )}
      </View>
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
