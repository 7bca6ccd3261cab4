import fc from 'fast-check';

import { normalizeDegrees } from './angles';
import {
  computeDistanceKm,
  computeHorizontal,
  computeSeparationDeg,
  createDiurnalPath,
  createPrecession,
} from './coordinates';

const SEED = 20261010;

const createRangeArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const positionArbitrary = fc.record({
  raHours: createRangeArbitrary(0, 23.999),
  decDeg: createRangeArbitrary(-90, 90),
});
const siteArbitrary = fc.record({
  lat: createRangeArbitrary(-90, 90),
  lon: createRangeArbitrary(-180, 180),
});
const timeArbitrary = fc.integer({
  min: Date.parse('2020-01-01'),
  max: Date.parse('2050-01-01'),
});

describe('normalizeDegrees', () => {
  it('turns −30° into 330°', () => {
    expect(normalizeDegrees(-30)).toBe(330);
  });

  it('stays from 0° up to but excluding 360°', () => {
    const property = fc.property(
      createRangeArbitrary(-1e6, 1e6),
      (angleDeg) => {
        expect(normalizeDegrees(angleDeg)).toBeGreaterThanOrEqual(0);
        expect(normalizeDegrees(angleDeg)).toBeLessThan(360);
      },
    );

    fc.assert(property, { seed: SEED });
  });
});

describe('createPrecession', () => {
  it('takes M31 to the position of date that a mount reports', () => {
    const precessPosition = createPrecession(
      Date.parse('2026-10-10T20:00:00Z'),
    );

    const positionOfDate = precessPosition({
      raHours: 0.712319,
      decDeg: 41.269056,
    });

    expect(
      computeSeparationDeg(positionOfDate, {
        raHours: 0.73685,
        decDeg: 41.4167,
      }),
    ).toBeLessThan(0.01);
  });
});

describe('createDiurnalPath', () => {
  it('reaches 90° for a target that passes through the zenith', () => {
    const property = fc.property(siteArbitrary, (site) => {
      const getDirection = createDiurnalPath(
        { raHours: 6, decDeg: site.lat },
        site,
      );

      expect(getDirection(90).altDeg).toBeCloseTo(90);
    });

    fc.assert(property, { seed: SEED });
  });
});

describe('computeHorizontal', () => {
  it('preserves the angle between two positions', () => {
    const property = fc.property(
      positionArbitrary,
      positionArbitrary,
      siteArbitrary,
      timeArbitrary,
      (first, second, site, timeMs) => {
        const [firstDirection, secondDirection] = [first, second]
          .map((position) => computeHorizontal(position, site, timeMs))
          .map(({ azDeg, altDeg }) => ({
            raHours: azDeg / 15,
            decDeg: altDeg,
          }));

        expect(
          computeSeparationDeg(firstDirection, secondDirection),
        ).toBeCloseTo(computeSeparationDeg(first, second), 3);
      },
    );

    fc.assert(property, { seed: SEED });
  });

  it('keeps the J2000 pole within precession of the latitude', () => {
    const property = fc.property(
      siteArbitrary,
      timeArbitrary,
      (site, timeMs) => {
        const { altDeg } = computeHorizontal(
          { raHours: 0, decDeg: 90 },
          site,
          timeMs,
        );

        expect(Math.abs(altDeg - site.lat)).toBeLessThan(0.3);
      },
    );

    fc.assert(property, { seed: SEED });
  });
});

describe('computeDistanceKm', () => {
  it('takes the short way across the antimeridian', () => {
    expect(
      computeDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
    ).toBeCloseTo(111.2, 1);
  });
});
