import { expect, it } from 'vitest';

import { generateFaintStars, getLimitingMag } from './faint-stars.ts';
import { createView } from './projection.ts';
import { projectStars } from './star.ts';

const SIZE = { widthPx: 1000, heightPx: 1000 };

it.each([
  [20.5, 40, 0.2],
  [12.9, 27, 2],
  [0, 90, 10],
  [0, -90, 1],
])(
  'generates about the requested number at RA %d h, Dec %d° and %d″ per pixel',
  (raHours, decDeg, pixelScaleArcsec) => {
    const view = createView(
      { raHours, decDeg, rotationDeg: 0 },
      SIZE,
      pixelScaleArcsec,
    );

    const stars = projectStars(
      view,
      generateFaintStars(view, getLimitingMag(view, 500)),
    );

    expect(stars.length).toBeGreaterThan(400);
    expect(stars.length).toBeLessThan(700);
  },
);

it('generates the same stars for overlapping views', () => {
  const narrowView = createView(
    { raHours: 0.01, decDeg: 60, rotationDeg: 40 },
    SIZE,
    1,
  );
  const wideView = createView(
    { raHours: 23.99, decDeg: 60.1, rotationDeg: 0 },
    SIZE,
    4,
  );

  const narrowStars = projectStars(
    narrowView,
    generateFaintStars(narrowView, 15),
  );
  const wideStars = projectStars(narrowView, generateFaintStars(wideView, 15));

  expect(narrowStars).not.toEqual([]);
  expect(wideStars).toEqual(narrowStars);
});
