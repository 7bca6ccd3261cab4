import type { BayerPattern } from '../../src/imaging/frame.types.ts';
import {
  BANDS,
  type Color,
  COLOR_PASSBANDS,
  type Passband,
} from '../../src/sky-image/render/light.ts';

const { red: RED, green: GREEN, blue: BLUE } = COLOR_PASSBANDS;
const OPAQUE: Passband = { red: 0, green: 0, blue: 0, ha: 0, oiii: 0, sii: 0 };
const CLEAR: Passband = { red: 1, green: 1, blue: 1, ha: 1, oiii: 1, sii: 1 };

const FILTER_PASSBANDS = new Map<string, Passband>([
  ['r', RED],
  ['g', GREEN],
  ['b', BLUE],
  ['ha', { ...OPAQUE, red: 0.16, ha: 0.45 }],
  ['oiii', { ...OPAQUE, green: 0.06, blue: 0.06, oiii: 0.6 }],
  ['sii', { ...OPAQUE, red: 0.14, sii: 0.6 }],
]);

const BAYER_PASSBANDS: Record<BayerPattern, Passband[]> = {
  RGGB: [RED, GREEN, GREEN, BLUE],
  BGGR: [BLUE, GREEN, GREEN, RED],
  GRBG: [GREEN, RED, BLUE, GREEN],
  GBRG: [GREEN, BLUE, RED, GREEN],
};

/** The passbands of the four pixels of a 2 × 2 cell, in the order of `getCellIndex`. */
export function getCellPassbands(
  filter: string | null,
  bayerPattern: BayerPattern | null,
): Passband[] {
  const filterPassband =
    FILTER_PASSBANDS.get(filter?.trim().toLowerCase() ?? '') ?? CLEAR;
  const pixelPassbands = bayerPattern
    ? BAYER_PASSBANDS[bayerPattern]
    : [CLEAR, CLEAR, CLEAR, CLEAR];
  return pixelPassbands.map((pixelPassband) => {
    const passband = { ...filterPassband };
    for (const band of BANDS) passband[band] *= pixelPassband[band];
    return passband;
  });
}

export function getCellIndex(column: number, row: number): number {
  return (row & 1) * 2 + (column & 1);
}

/** Signal of a continuum source of the given colour. */
export function getContinuumResponse(passband: Passband, color: Color): number {
  return (
    passband.red * color.red +
    passband.green * color.green +
    passband.blue * color.blue
  );
}
