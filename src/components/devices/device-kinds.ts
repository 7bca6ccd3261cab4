import type { DeviceKind } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';

export const DEVICE_KINDS: Record<
  DeviceKind,
  { title: string; icon: IconName }
> = {
  camera: { title: 'Camera', icon: 'camera' },
  mount: { title: 'Mount', icon: 'telescope' },
  focuser: { title: 'Focuser', icon: 'image-filter-center-focus' },
  filterwheel: { title: 'Filter wheel', icon: 'dots-hexagon' },
  guider: { title: 'Guider', icon: 'target' },
  rotator: { title: 'Rotator', icon: 'rotate-right' },
  flatpanel: { title: 'Flat panel', icon: 'brightness-6' },
};
