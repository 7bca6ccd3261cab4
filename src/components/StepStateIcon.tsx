import { View } from 'react-native';

import type { StepState } from '@/api/types.gen';
import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

export const STEP_STATE_LABELS: Record<StepState, string> = {
  pending: 'Waiting',
  running: 'In progress',
  done: 'Done',
  failed: 'Failed',
  skipped: 'Skipped',
};

const STATE_ICONS: Record<
  Exclude<StepState, 'running'>,
  { name: IconName; color: ColorToken }
> = {
  pending: { name: 'circle-outline', color: 'textMuted' },
  done: { name: 'check', color: 'accent' },
  failed: { name: 'close-circle', color: 'error' },
  skipped: { name: 'chevron-double-right', color: 'textMuted' },
};

interface Props {
  state: StepState;
}

export const StepStateIcon = ({ state }: Props) => (
  <View className="w-5 items-center">
    {state === 'running' ? (
      <Spinner size={16} />
    ) : (
      <Icon {...STATE_ICONS[state]} size={20} />
    )}
  </View>
);
