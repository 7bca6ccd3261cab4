import type { IconName } from '@/components/Icon';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Tonight', icon: 'weather-night' },
  { routeName: 'telescope', label: 'Telescope', icon: 'telescope' },
  { routeName: 'plan', label: 'Plan', icon: 'chart-bell-curve' },
  { routeName: 'gallery', label: 'Gallery', icon: 'image-multiple' },
  { routeName: 'settings', label: 'Settings', icon: 'cog' },
];
