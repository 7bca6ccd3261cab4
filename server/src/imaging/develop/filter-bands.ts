import type { Band } from './develop.types.ts';

/** Matched against the label's words. Emission lines come first: "Red Ha" is Ha. */
const BAND_PATTERNS: [Band, RegExp][] = [
  ['Ha', /\b(h|h ?a|h ?alpha|hydrogen)(\b|\d)/],
  ['OIII', /\b(o|o ?iii|oxygen)(\b|\d)/],
  ['SII', /\b(s|s ?ii|sul(f|ph)ur)(\b|\d)/],
  ['R', /\b(r|red|rot|rouge|rojo|rosso)\b/],
  ['G', /\b(g|v|green|grue?n|vert|verde)\b/],
  ['B', /\b(b|blue?|blau|bleu|azul)\b/],
];

/** The band of a mono frame. Clear, light-pollution, unknown and absent filters give L. */
export function getFilterBand(filter: string | null): Band {
  const words = (filter ?? '')
    .toLowerCase()
    .replace('α', 'alpha')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^a-z0-9]+/g, ' ');
  return BAND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'L';
}
