import { describe, expect, it } from 'vitest';

import {
  createBayerResponse,
  createStars,
  renderFrame,
  SKY_LEVEL,
  STAR_HFR_PX,
} from '../../../test/star-frames.ts';
import { computeDistance } from '../registration/transform.ts';
import { detectStars } from './detect-stars.ts';
import { measureFrame } from './measure-frame.ts';

const applyBayerResponse = createBayerResponse('GRBG', {
  R: 0.5,
  G: 1,
  B: 0.7,
});

function addHotPixels(value, x, y) {
  return x % 23 === 7 && y % 19 === 8 ? 0.1 + x / 300 : value;
}

describe('measureFrame', () => {
  it('measures count, size, shape and sky of round stars', () => {
    expect(measureFrame(renderFrame(), false)).toMatchObject({
      starCount: 40,
      hfr: expect.closeTo(STAR_HFR_PX, 1),
      elongation: expect.closeTo(1, 1),
      background: expect.closeTo(SKY_LEVEL, 3),
    });
  });

  it('finds the same stars in a Bayer mosaic', () => {
    expect(
      measureFrame(renderFrame({ mapPixel: applyBayerResponse }), true)
        .starCount,
    ).toBe(40);
  });

  it('finds the same stars on a gradient', () => {
    const frame = renderFrame({ mapPixel: (value, x) => value + x / 10_000 });

    expect(measureFrame(frame, false).starCount).toBe(40);
  });

  it('measures the elongation of trailed stars', () => {
    expect(
      measureFrame(renderFrame({ sigmaX: 3.2, sigmaY: 1.6 }), false).elongation,
    ).toBeCloseTo(2, 1);
  });

  it.each([
    ['a mono frame', false, addHotPixels],
    [
      'a mosaic',
      true,
      (value, x, y) => addHotPixels(applyBayerResponse(value, x, y), x, y),
    ],
  ])('counts no hot pixel of %s as a star', (_, isMosaic, mapPixel) => {
    const frame = renderFrame({ stars: [], mapPixel });

    expect(measureFrame(frame, isMosaic)).toMatchObject({
      starCount: 0,
      hfr: null,
      elongation: null,
    });
  });

  it('counts no part of a satellite trail as a star', () => {
    const frame = renderFrame({
      stars: [],
      mapPixel: (value, x, y) =>
        value + (Math.abs(y - 30 - x / 3) < 1.5 ? 0.004 : 0),
    });

    expect(measureFrame(frame, false).starCount).toBe(0);
  });

  it('measures a defocused ring as one star', () => {
    const addRing = (value, x, y) =>
      value + 0.01 * Math.exp(-((Math.hypot(x - 90, y - 70) - 11) ** 2) / 4);

    const { starCount, hfr } = measureFrame(
      renderFrame({ stars: [], mapPixel: addRing }),
      false,
    );

    expect(starCount).toBe(1);
    expect(hfr).toBeCloseTo(11, 0);
  });

  it.each([1, 2, 50])(
    'finds no star in a uniform frame of %i pixels square',
    (size) => {
      const image = {
        width: size,
        height: size,
        planes: [new Float32Array(size * size).fill(1)],
      };

      expect(measureFrame(image, false)).toMatchObject({
        starCount: 0,
        background: 1,
        noise: 0,
      });
    },
  );
});

describe('detectStars', () => {
  it('locates every star within a tenth of a pixel', () => {
    const { stars } = detectStars(renderFrame());

    for (const expected of createStars()) {
      expect(
        Math.min(...stars.map((star) => computeDistance(star, expected))),
      ).toBeLessThan(0.1);
    }
  });
});
