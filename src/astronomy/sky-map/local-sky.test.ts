import { computeHorizontal } from '../coordinates';
import { createHorizon } from '../horizon';
import {
  computeLocalSky,
  listSkyAnnotations,
  locateDirection,
} from './local-sky';
import { convertEquatorialToVector } from './vector';

const SITE = { lat: 48, lon: 11 };
const NIGHT_TIME = '2026-10-17T21:41:00Z';

const locateAnnotations = (time, horizon = createHorizon(0)) => {
  const observation = { site: SITE, timeMs: Date.parse(time) };
  const localSky = computeLocalSky(observation, horizon);
  return Object.fromEntries(
    listSkyAnnotations(observation, localSky, horizon, []).map(
      ({ label, direction }) => [label, locateDirection(localSky, direction)],
    ),
  );
};

describe('locateDirection', () => {
  it.each([SITE, { lat: -33.9, lon: 151.2 }])(
    'agrees with the altitude formula at %j',
    (site) => {
      const position = { raHours: 0.712319, decDeg: 41.26906 };
      const timeMs = Date.parse(NIGHT_TIME);
      const expected = computeHorizontal(position, site, timeMs);

      const direction = locateDirection(
        computeLocalSky({ site, timeMs }, createHorizon(0)),
        convertEquatorialToVector(position),
      );

      expect(direction).toEqual({
        altDeg: expect.closeTo(expected.altDeg, 3),
        azDeg: expect.closeTo(expected.azDeg, 3),
      });
    },
  );
});

describe('listSkyAnnotations', () => {
  it('shows Polaris at the altitude of the latitude', () => {
    expect(
      Math.abs(locateAnnotations(NIGHT_TIME).Polaris.altDeg - SITE.lat),
    ).toBeLessThan(0.7);
  });

  it('shows the sun in the south at noon on the equinox', () => {
    expect(locateAnnotations('2026-09-23T11:08:20Z').Sun).toEqual({
      azDeg: expect.closeTo(180, 0),
      altDeg: expect.closeTo(42, 0),
    });
  });

  it('lists only the bodies that are up', () => {
    const annotations = locateAnnotations(NIGHT_TIME);

    expect(
      ['Sun', 'Moon', 'Venus', 'Jupiter', 'Saturn'].filter(
        (name) => name in annotations,
      ),
    ).toEqual(['Saturn']);
  });

  describe('with a horizon profile', () => {
    const horizon = createHorizon(0, [
      { azDeg: 90, altDeg: 5 },
      { azDeg: 180, altDeg: 60 },
      { azDeg: 270, altDeg: 5 },
    ]);

    it('hides what lies behind it', () => {
      expect(locateAnnotations(NIGHT_TIME, horizon).Saturn).toBeUndefined();
    });

    it('puts the compass points on it', () => {
      expect(locateAnnotations(NIGHT_TIME, horizon)).toMatchObject({
        E: { azDeg: expect.closeTo(90), altDeg: expect.closeTo(5) },
        S: { azDeg: expect.closeTo(180), altDeg: expect.closeTo(60) },
      });
    });
  });
});
