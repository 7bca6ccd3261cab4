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
  green: { red: 0, green: 1, blue: 0, ha: 0.1, oiii: 0.7, sii: 0.06 },
  blue: { red: 0, green: 0, blue: 1, ha: 0.15, oiii: 0.85, sii: 0 },
};
