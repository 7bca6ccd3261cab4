import { describe, expect, it } from 'vitest';

import {
  createStars,
  HEIGHT,
  moveStars,
  WIDTH,
} from '../../../test/star-frames.ts';
import { createRandomGenerator } from '../../math/random.ts';
import { registerStars } from './register-stars.ts';
import { applyTransform, computeDistance } from './transform.ts';

const STARS = createStars();
const REFERENCE = { width: WIDTH, height: HEIGHT, stars: STARS };

function measureLargestError({ transform }, expectedStars) {
  return Math.max(
    ...expectedStars.map((expected, index) =>
      computeDistance(applyTransform(transform, STARS[index]), expected),
    ),
  );
}

function createDenseField(seed) {
  const getRandom = createRandomGenerator(seed);
  const stars = Array.from({ length: 65 }, () => ({
    x: 320 * getRandom(),
    y: 240 * getRandom(),
  }));
  return { width: 320, height: 240, stars };
}

describe('registerStars', () => {
  it.each([0, 1.5, 69, 180.3, 270])(
    'recovers a shift with a rotation of %f°',
    (rotationDeg) => {
      const stars = moveStars(STARS, {
        rotationDeg,
        shiftX: 12.3,
        shiftY: -7.7,
      });

      expect(
        measureLargestError(registerStars(REFERENCE, stars), stars),
      ).toBeLessThan(0.01);
    },
  );

  it.each([
    ['the opposite row order', ({ x, y }) => ({ x, y: HEIGHT - y })],
    ['2 × 2 binning', ({ x, y }) => ({ x: x / 2, y: y / 2 })],
  ])('aligns a frame with %s', (_, mapStar) => {
    const stars = STARS.map(mapStar);

    expect(
      measureLargestError(registerStars(REFERENCE, stars), stars),
    ).toBeLessThan(0.01);
  });

  it('aligns a frame that shares half of the field, in another order of brightness', () => {
    const movedStars = moveStars(STARS, { shiftX: -WIDTH / 2 });
    const stars = [
      ...movedStars.filter(({ x }) => x > 0),
      ...createStars(2).filter(({ x }) => x > WIDTH / 2),
    ];

    expect(
      measureLargestError(
        registerStars(REFERENCE, stars.reverse()),
        movedStars,
      ),
    ).toBeLessThan(0.01);
  });

  it('aligns a field of two stars by a shift', () => {
    const stars = moveStars(STARS.slice(0, 2), { shiftX: 3.5 });

    const registration = registerStars(
      { ...REFERENCE, stars: STARS.slice(0, 2) },
      stars.toReversed(),
    );

    expect(measureLargestError(registration, stars)).toBeLessThan(0.01);
  });

  it.each([2, 3, 4, 5, 6])('refuses unrelated field %i', (seed) => {
    expect(registerStars(REFERENCE, createStars(seed))).toBeNull();
  });

  it.each([9, 33])(
    'refuses dense field %i, in which nine stars match by chance',
    (seed) => {
      expect(
        registerStars(createDenseField(1), createDenseField(seed).stars),
      ).toBeNull();
    },
  );

  it.each([0, 1, 3])('refuses %i stars against a rich field', (starCount) => {
    expect(registerStars(REFERENCE, STARS.slice(0, starCount))).toBeNull();
  });
});
