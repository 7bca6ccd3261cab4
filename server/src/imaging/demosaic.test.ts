import { describe, expect, it } from 'vitest';

import {
  createBayerResponse,
  NOISE,
  renderFrame,
  SKY_LEVEL,
} from '../../test/star-frames.ts';
import { binBayerCells } from './bayer-cells.ts';
import { demosaicImage } from './demosaic.ts';

describe.each([
  ['demosaicImage', demosaicImage],
  ['binBayerCells', binBayerCells],
])('%s', (_, convertToColor) => {
  it.each(['RGGB', 'BGGR', 'GRBG', 'GBRG'])(
    'restores a uniform color from %s, borders included',
    (pattern) => {
      const applyResponse = createBayerResponse(pattern, {
        R: 0.75,
        G: 0.5,
        B: 0.25,
      });
      const mosaic = renderFrame({
        noise: 0,
        mapPixel: (_value, x, y) => applyResponse(1, x, y),
      });

      const { planes } = convertToColor(mosaic, pattern);

      expect(planes.map((plane) => [...new Set(plane)])).toEqual([
        [0.75],
        [0.5],
        [0.25],
      ]);
    },
  );
});

describe('demosaicImage', () => {
  it('leaves no dark ring around a sharp, bright star', () => {
    const mosaic = renderFrame({
      stars: [{ x: 80.2, y: 60.4, peak: 0.9 }],
      sigmaX: 0.7,
    });

    const { planes } = demosaicImage(mosaic, 'RGGB');

    for (const plane of planes)
      expect(Math.min(...plane)).toBeGreaterThan(SKY_LEVEL - 5 * NOISE);
  });
});
