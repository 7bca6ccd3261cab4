export const COLOR_CHANNELS = ['red', 'green', 'blue'] as const;
/** Three continuum bands and the three emission lines that narrowband filters isolate. */
export const BANDS = [...COLOR_CHANNELS, 'ha', 'oiii', 'sii'] as const;

export type ColorChannel = (typeof COLOR_CHANNELS)[number];
export type Band = (typeof BANDS)[number];
export type Color = Record<ColorChannel, number>;

/** Weight of each band in one output channel. */
export type Passband = Record<Band, number>;

/** Response of red, green and blue filters. Hβ accompanies Hα and adds blue to it. */
export const COLOR_PASSBANDS: Record<ColorChannel, Passband> = {
  red: { red: 1, green: 0, blue: 0, ha: 0.9, oiii: 0, sii: 0.35 },
  green: { red: 0, green: 1, blue: 0, ha: 0.08, oiii: 0.65, sii: 0.04 },
  blue: { red: 0, green: 0, blue: 1, ha: 0.15, oiii: 0.95, sii: 0 },
};

/** Surface brightness in each band; 1 is displayed as mid grey. */
export type Radiance = Record<Band, number>;

/** Maps a radiance to a display value from 0 to 1, as the midtones stretch of an astrophotograph does. */
export function toDisplayValue(radiance: number): number {
  return radiance / (1 + radiance);
}

const MAX_DISPLAY_VALUE = 0.985;

/** Inverse of `toDisplayValue`, limited so that white stays finite. */
export function toRadiance(displayValue: number): number {
  const limitedValue = displayValue * MAX_DISPLAY_VALUE;
  return limitedValue / (1 - limitedValue);
}
