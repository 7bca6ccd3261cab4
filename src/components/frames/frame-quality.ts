import type { Frame } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';
import type { ColorToken } from '@/theme/tokens';

const REJECTION_ICONS: Record<
  NonNullable<Frame['rejectionCause']>,
  IconName
> = {
  cloud: 'cloud-outline',
  trailed: 'star-shooting-outline',
  defocused: 'blur',
  starless: 'star-off-outline',
  unreadable: 'file-alert-outline',
  user: 'flag-outline',
};

export const describeQuality = ({
  qualityStatus,
  rejectionCause,
  rejectionReason,
}: Frame): { label: string; icon: IconName; color: ColorToken } => {
  switch (qualityStatus) {
    case 'accepted':
      return { label: 'Accepted', icon: 'check', color: 'accent' };
    case 'rejected':
      return {
        label: rejectionReason ?? 'Left out',
        icon: REJECTION_ICONS[rejectionCause ?? 'user'],
        color: 'warning',
      };
    case 'pending':
      return {
        label: 'Not checked yet',
        icon: 'timer-sand',
        color: 'textMuted',
      };
  }
};
