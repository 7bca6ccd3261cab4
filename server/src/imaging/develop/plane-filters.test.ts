import { describe, expect, it } from 'vitest';

import { renderFrame } from '../../../test/star-frames.ts';
import { blurInto } from './plane-filters.ts';

describe('blurInto', () => {
  it('spreads a point over the binomial kernel', () => {
    const pixels = Float32Array.of(0, 0, 0, 0, 16, 0, 0, 0, 0);
    const target = new Float32Array(9);

    blurInto({ width: 3, height: 3, pixels }, target, 1);

    expect([...target]).toEqual([1, 2, 1, 2, 4, 2, 1, 2, 1]);
  });

  it.each([1, 17, 400])(
    'gives the same result in place with stepPx %i',
    (stepPx) => {
      const plane = renderFrame();
      const expected = new Float32Array(plane.pixels.length);
      blurInto(plane, expected, stepPx);

      blurInto(plane, plane.pixels, stepPx);

      expect(plane.pixels).toEqual(expected);
    },
  );
});
