import type { BayerPattern } from '../frame.types.ts';
import type { Geometry, Keywords } from './formats.types.ts';
import { getNumber } from './keyword-values.ts';

/** POCS stores the pattern in FILTER. */
const PATTERN_KEYWORDS = ['BAYERPAT', 'COLORTYP', 'FILTER'];

const COLUMN_SWAPS: Record<BayerPattern, BayerPattern> = {
  RGGB: 'GRBG',
  GRBG: 'RGGB',
  BGGR: 'GBRG',
  GBRG: 'BGGR',
};
const ROW_SWAPS: Record<BayerPattern, BayerPattern> = {
  RGGB: 'GBRG',
  GBRG: 'RGGB',
  BGGR: 'GRBG',
  GRBG: 'BGGR',
};

export function isBayerPattern(text: string): text is BayerPattern {
  return Object.hasOwn(ROW_SWAPS, text);
}

/**
 * Returns the pattern in storage order. The keywords describe the top-left cell of the
 * upright picture, whose top row a bottom-up file stores last.
 */
export function resolveBayerPattern(
  keywords: Keywords,
  geometry: Geometry,
  isBottomUp: boolean,
): BayerPattern | null {
  const declaredPattern = PATTERN_KEYWORDS.map(
    (name) => keywords.get(name)?.toUpperCase() ?? '',
  ).find(isBayerPattern);
  if (declaredPattern === undefined || geometry.channelCount !== 1) {
    return null;
  }
  const columnOffset = getNumber(keywords, 'XBAYROFF', 'BAYOFFX') ?? 0;
  const rowOffset = getNumber(keywords, 'YBAYROFF', 'BAYOFFY') ?? 0;
  const firstStoredRow = isBottomUp ? geometry.height - 1 : 0;
  const pattern =
    columnOffset % 2 === 0 ? declaredPattern : COLUMN_SWAPS[declaredPattern];
  return (rowOffset + firstStoredRow) % 2 === 0 ? pattern : ROW_SWAPS[pattern];
}
