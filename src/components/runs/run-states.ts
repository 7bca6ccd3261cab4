import type { Run } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';
import type { ColorToken } from '@/theme/tokens';

export const RUN_STATES: Record<
  Run['state'],
  { label: string; icon: IconName; color: ColorToken }
> = {
  running: { label: 'Running', icon: 'progress-clock', color: 'accent' },
  done: { label: 'Done', icon: 'check', color: 'accent' },
  failed: { label: 'Failed', icon: 'close-circle', color: 'error' },
  aborted: {
    label: 'Stopped',
    icon: 'stop-circle-outline',
    color: 'textMuted',
  },
};
