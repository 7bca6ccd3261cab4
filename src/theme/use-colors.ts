import { usePreferencesStore } from '@/stores/preferences.store';

import { darkColors, type Palette, redLightColors } from './tokens';

export const useIsRedLight = () =>
  usePreferencesStore((preferences) => preferences.redLight);

/** The active palette, for props that take no class name (SVG, Skia, charts). */
export const useColors = (): Palette =>
  useIsRedLight() ? redLightColors : darkColors;
