import { expect, it } from 'vitest';

import {
  createProjection,
  createRegion,
  createView,
  forEachPixelInRegion,
} from './projection.ts';
import { toVector } from './vector.ts';

/** 100 pixels per degree, with the centre at pixel (100, 100). */
function createTestView(pointing) {
  return createView(
    { rotationDeg: 0, ...pointing },
    { widthPx: 201, heightPx: 201 },
    36,
  );
}

it.each([
  [
    'north at the top',
    { raHours: 6, decDeg: 0 },
    { raHours: 6, decDeg: 0.5 },
    [100, 50],
  ],
  [
    'east on the left',
    { raHours: 6, decDeg: 0 },
    { raHours: 6.02, decDeg: 0 },
    [70, 100],
  ],
  [
    'east at the top when rotated by 90°',
    { raHours: 6, decDeg: 0, rotationDeg: 90 },
    { raHours: 6.02, decDeg: 0 },
    [100, 70],
  ],
  [
    'a position across RA 0 h beside the centre',
    { raHours: 23.99, decDeg: 0 },
    { raHours: 0.01, decDeg: 0 },
    [70, 100],
  ],
  [
    'a position across the pole above the centre',
    { raHours: 3, decDeg: 89.8 },
    { raHours: 15, decDeg: 89.7 },
    [100, 50],
  ],
  [
    "the centre's meridian upwards at the south pole",
    { raHours: 3, decDeg: -90 },
    { raHours: 3, decDeg: -89.5 },
    [100, 50],
  ],
  [
    'a distant position at the tangent of its angle',
    { raHours: 6, decDeg: 0 },
    { raHours: 6, decDeg: -45 },
    [100, 5829.6],
  ],
])(
  'projects %s',
  (_description, pointing, position, [expectedX, expectedY]) => {
    const pixel = createProjection(createTestView(pointing))(
      toVector(position),
    );

    expect(pixel).toEqual({
      x: expect.closeTo(expectedX, 1),
      y: expect.closeTo(expectedY, 1),
    });
  },
);

it('does not project the opposite hemisphere', () => {
  const projectDirection = createProjection(
    createTestView({ raHours: 6, decDeg: 20 }),
  );

  expect(projectDirection(toVector({ raHours: 18, decDeg: -20 }))).toBeNull();
});

it('visits as many pixels as the area of a rotated region', () => {
  const center = { raHours: 0, decDeg: 80 };
  let pixelCount = 0;

  forEachPixelInRegion(
    createTestView(center),
    createRegion({ ...center, rotationDeg: 30 }, 1, 0.5),
    () => pixelCount++,
  );

  expect(pixelCount / (100 * 50)).toBeCloseTo(1, 2);
});
