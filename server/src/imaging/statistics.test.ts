import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createBayerResponse,
  NOISE,
  renderFrame,
  WIDTH,
} from '../../test/star-frames.ts';
import {
  computeMedian,
  computeRobustSigma,
  estimateNoise,
  samplePlane,
} from './statistics.ts';

describe('computeMedian', () => {
  it('agrees with sorting', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }),
      (values) => {
        const sorted = values.toSorted((first, second) => first - second);

        expect(computeMedian(values)).toBe(
          (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2,
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('computeRobustSigma', () => {
  it('ignores an outlier', () => {
    expect(computeRobustSigma([1, 2, 3, 4, 1000])).toBe(1.4826);
  });
});

describe('samplePlane', () => {
  it('samples even and odd columns alike when the step is even', () => {
    const plane = Float32Array.from({ length: 4000 }, (_, index) => index % 2);

    const samples = samplePlane(plane, 1000);

    expect(samples.filter(Boolean).length / 1000).toBeCloseTo(0.5, 1);
  });
});

describe('estimateNoise', () => {
  it.each([
    ['a gradient', (value, x, y) => value + y / 1000],
    ['a Bayer pattern', createBayerResponse('RGGB', { R: 0.3, G: 1, B: 0.6 })],
  ])('measures the noise despite %s', (_, mapPixel) => {
    const { pixels } = renderFrame({ stars: [], mapPixel });

    expect(estimateNoise(pixels, WIDTH) / NOISE).toBeCloseTo(1, 1);
  });

  it('ignores a zero-filled border', () => {
    const { pixels } = renderFrame({ stars: [] });
    pixels.fill(0, pixels.length / 3);

    expect(estimateNoise(pixels, WIDTH) / NOISE).toBeCloseTo(1, 1);
  });
});
