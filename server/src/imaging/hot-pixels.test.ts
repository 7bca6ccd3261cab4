import { describe, expect, it } from 'vitest';

import {
  createBayerResponse,
  renderFrame,
  SKY_LEVEL,
  WIDTH,
} from '../../test/star-frames.ts';
import { removeHotPixels } from './hot-pixels.ts';

const CENTER_INDEX = 60 * WIDTH + 80;

describe('removeHotPixels', () => {
  it.each([
    ['a single hot pixel', [CENTER_INDEX]],
    ['two adjacent hot pixels', [CENTER_INDEX, CENTER_INDEX + 1]],
    ['a hot pixel in a corner', [0]],
  ])('replaces %s by the sky', (_, indices) => {
    const frame = renderFrame({ stars: [] });
    for (const index of indices) frame.pixels[index] = 0.8;

    removeHotPixels(frame, false);

    for (const index of indices)
      expect(frame.pixels[index]).toBeCloseTo(SKY_LEVEL, 2);
  });

  it('takes the replacement from the same color of a mosaic', () => {
    const frame = renderFrame({
      stars: [],
      mapPixel: createBayerResponse('RGGB', { R: 0.3, G: 1, B: 0.6 }),
    });
    frame.pixels[CENTER_INDEX] = 0.8;

    removeHotPixels(frame, true);

    expect(frame.pixels[CENTER_INDEX]).toBeCloseTo(0.3 * SKY_LEVEL, 2);
  });

  it('keeps the core of an undersampled star', () => {
    const frame = renderFrame({
      stars: [{ x: 80, y: 60, peak: 0.5 }],
      sigmaX: 0.55,
    });

    removeHotPixels(frame, false);

    expect(frame.pixels[CENTER_INDEX]).toBeCloseTo(SKY_LEVEL + 0.5, 2);
  });
});
