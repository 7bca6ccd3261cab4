import { FULL_CIRCLE_DEG } from '@/astronomy/angles';
import type { Geographic } from '@/astronomy/astronomy.types';
import type { IconName } from '@/components/Icon';

// The icon set's own new moon is a filled disc, which reads as full on a dark background.
const NEW_MOON_ICON = 'circle-outline';

const PHASE_ICONS: IconName[] = [
  NEW_MOON_ICON,
  'moon-waxing-crescent',
  'moon-first-quarter',
  'moon-waxing-gibbous',
  'moon-full',
  'moon-waning-gibbous',
  'moon-last-quarter',
  'moon-waning-crescent',
];

export const getMoonIcon = (phaseDeg: number, site: Geographic) => {
  // From the southern hemisphere the lit side is mirrored.
  const apparentPhaseDeg = site.lat < 0 ? FULL_CIRCLE_DEG - phaseDeg : phaseDeg;
  return (
    PHASE_ICONS[
      Math.round((apparentPhaseDeg / FULL_CIRCLE_DEG) * PHASE_ICONS.length)
    ] ?? NEW_MOON_ICON
  );
};
