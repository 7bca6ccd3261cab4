import { describe, expect, it } from 'vitest';

import { cropInPlace, findCoveredRegion } from './crop.ts';

function createCoverage(getFrameCount) {
  return {
    width: 100,
    height: 100,
    pixels: new Uint8Array(10_000).map((_, index) =>
      getFrameCount(index % 100, Math.floor(index / 100)),
    ),
  };
}

describe('findCoveredRegion', () => {
  it('cuts the thin edges of every master', () => {
    const coverages = [
      createCoverage((x) => (x < 5 ? 3 : 10)),
      createCoverage((_, y) => (y < 90 ? 4 : 0)),
    ];

    expect(findCoveredRegion(coverages)).toEqual({
      left: 5,
      top: 0,
      width: 95,
      height: 90,
    });
  });

  it('fits inside the overlap of rotated frames', () => {
    const coverage = createCoverage((x, y) =>
      Math.abs(x - 50) + Math.abs(y - 50) <= 70 ? 6 : 4,
    );

    expect(findCoveredRegion([coverage])).toEqual({
      left: 15,
      top: 15,
      width: 71,
      height: 71,
    });
  });

  it('ignores a rejected satellite trail across the field', () => {
    expect(
      findCoveredRegion([createCoverage((_, y) => (y === 50 ? 2 : 3))]).height,
    ).toBe(100);
  });

  it('accepts thinner coverage rather than lose most of the field', () => {
    expect(
      findCoveredRegion([createCoverage((x) => (x < 20 ? 10 : 7))]).width,
    ).toBe(100);
  });
});

describe('cropInPlace', () => {
  it('returns the pixels of the region', () => {
    const plane = {
      width: 3,
      height: 3,
      pixels: Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9),
    };

    expect([
      ...cropInPlace(plane, { left: 1, top: 1, width: 2, height: 2 }).pixels,
    ]).toEqual([5, 6, 8, 9]);
  });
});
