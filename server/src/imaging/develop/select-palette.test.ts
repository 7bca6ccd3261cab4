import { describe, expect, it } from 'vitest';

import { selectPalette } from './select-palette.ts';

function createMasters(filters, integrationSec = 600, channelCount = 1) {
  const planes = Array.from(
    { length: channelCount },
    () => new Float32Array(1),
  );
  return filters
    .split(' ')
    .map((filter) => ({ filter, integrationSec, image: { planes } }));
}

describe('selectPalette', () => {
  it.each([
    ['Ha', 'mono'],
    ['L R', 'mono'],
    ['R G', 'RGB'],
    ['Ha R G B', 'RGB'],
    ['L R G B', 'LRGB'],
    ['Ha OIII', 'HOO'],
    ['Ha OIII SII', 'SHO'],
  ])('combines the filters %s as %s', (filters, expected) => {
    expect(selectPalette(createMasters(filters)).palette).toBe(expected);
  });

  it('treats a color master as color whatever its filter', () => {
    expect(selectPalette(createMasters('Luminance', 600, 3)).palette).toBe(
      'colour',
    );
  });

  it('prefers deep narrowband to short RGB', () => {
    const masters = [
      ...createMasters('R G B', 60),
      ...createMasters('Ha OIII SII', 3600),
    ];

    expect(selectPalette(masters).palette).toBe('SHO');
  });
});
