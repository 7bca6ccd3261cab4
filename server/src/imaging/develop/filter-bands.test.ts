import { describe, expect, it } from 'vitest';

import { getFilterBand } from './filter-bands.ts';

describe('getFilterBand', () => {
  it.each([
    [
      'Ha',
      [
        'Ha',
        'HA ',
        'H',
        'H-alpha',
        'H_Alpha',
        'Hα',
        'Ha3nm',
        'Antlia Ha 4.5nm',
      ],
    ],
    ['OIII', ['OIII', 'O3', 'O-III', '[O III]', 'O', 'Oiii_6nm']],
    ['SII', ['SII', 'S2', 'S-II', 'S', 'Sulphur']],
    ['R', ['R', 'red', 'Baader R', 'Rot']],
    ['G', ['G', 'Green', 'Grün']],
    ['B', ['B', 'Blue', 'Bleu']],
    [
      'L',
      [
        'L',
        'Luminance',
        'Clear',
        'UV/IR Cut',
        'L-eXtreme',
        'Position 3',
        '',
        null,
      ],
    ],
  ])('recognizes the spellings of %s', (band, filters) => {
    expect(filters.map(getFilterBand)).toEqual(filters.map(() => band));
  });
});
