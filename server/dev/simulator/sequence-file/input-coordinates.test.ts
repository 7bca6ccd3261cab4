import { expect, test } from 'vitest';

import {
  inputCoordinatesSchema,
  writeCoordinates,
} from './input-coordinates.ts';

test.each([
  [
    'signed degrees after the flag',
    { NegativeDec: true, DecDegrees: -5, DecMinutes: 30 },
    -5.5,
  ],
  [
    'zero degrees after the flag',
    { NegativeDec: true, DecDegrees: 0, DecMinutes: 30 },
    -0.5,
  ],
  [
    'unsigned degrees',
    { NegativeDec: true, DecDegrees: 5, DecMinutes: 30 },
    4.5,
  ],
  [
    'the flag after the numbers',
    { DecDegrees: -5, DecMinutes: 30, NegativeDec: true },
    -4.5,
  ],
])('reads %s as N.I.N.A. does', (_description, node, expectedDecDeg) => {
  expect(inputCoordinatesSchema.parse(node).decDeg).toBe(expectedDecDeg);
});

test.each([-0.01328, -5.391, 0, 41.99999])(
  'reads back the declination %f that it wrote',
  (decDeg) => {
    const node = writeCoordinates({ raHours: 23.999999, decDeg });

    expect(inputCoordinatesSchema.parse(node)).toEqual({
      raHours: expect.closeTo(23.999999, 9),
      decDeg: expect.closeTo(decDeg, 9),
    });
  },
);
