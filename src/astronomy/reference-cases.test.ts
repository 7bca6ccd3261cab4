import { computeHorizontal, computeSeparationDeg } from './coordinates';
import { createHorizon } from './horizon';
import { getNightDate } from './local-time';
import { computeMoonAltDeg, computeMoonAppearance } from './moon';
import { computeNightEphemeris } from './night-ephemeris';
import { computeVisibility } from './visibility';

const TIME_TOLERANCE_MS = 2 * 60_000;
const ANGLE_TOLERANCE_DEG = 0.05;
const OBSERVABLE_TOLERANCE_MINUTES = 10;
const ILLUMINATION_TOLERANCE = 0.01;

// Computed with PyEphem 4.1.4: apparent topocentric positions without refraction.
const CASES = [
  {
    name: 'autumn evening',
    site: { lat: 48, lon: 11, timeZone: 'Europe/Berlin' },
    now: '2026-10-10T18:00:00Z',
    position: { raHours: 0.712319, decDeg: 41.269056 },
    expected: {
      sunset: '2026-10-10T16:38:00Z',
      astronomicalDusk: '2026-10-10T18:21:00Z',
      astronomicalDawn: '2026-10-11T03:47:00Z',
      sunrise: '2026-10-11T05:30:00Z',
      altDeg: 41.105,
      azDeg: 69.934,
      transitAltDeg: 83.42,
      observableMinutes: 566,
      moonAltDeg: -18.805,
      moonIllumination: 0.001,
      moonSeparationDeg: 149.9,
    },
  },
  {
    name: 'after midnight is the same night',
    site: { lat: 48, lon: 11, timeZone: 'Europe/Berlin' },
    now: '2026-10-11T01:30:00Z',
    position: { raHours: 0.712319, decDeg: 41.269056 },
    expected: {
      sunset: '2026-10-10T16:38:00Z',
      astronomicalDusk: '2026-10-10T18:21:00Z',
      astronomicalDawn: '2026-10-11T03:47:00Z',
      sunrise: '2026-10-11T05:30:00Z',
      altDeg: 59.76,
      azDeg: 273.324,
      transitAltDeg: 83.42,
      observableMinutes: 566,
      moonAltDeg: -45.453,
      moonIllumination: 0.003,
      moonSeparationDeg: 150.77,
    },
  },
  {
    name: 'never rises',
    site: { lat: 48, lon: 11, timeZone: 'Europe/Berlin' },
    now: '2026-10-10T18:00:00Z',
    position: { raHours: 10.75237, decDeg: -59.866694 },
    expected: {
      sunset: '2026-10-10T16:38:00Z',
      astronomicalDusk: '2026-10-10T18:21:00Z',
      astronomicalDawn: '2026-10-11T03:47:00Z',
      sunrise: '2026-10-11T05:30:00Z',
      altDeg: -63.557,
      azDeg: 227.666,
      transitAltDeg: -18.0,
      observableMinutes: 0,
      moonAltDeg: -18.805,
      moonIllumination: 0.001,
      moonSeparationDeg: 54.43,
    },
  },
  {
    name: 'daylight saving ends',
    site: { lat: 48, lon: 11, timeZone: 'Europe/Berlin' },
    now: '2026-10-24T19:00:00Z',
    position: { raHours: 5.587911, decDeg: -5.389667 },
    expected: {
      sunset: '2026-10-24T16:12:00Z',
      astronomicalDusk: '2026-10-24T17:56:00Z',
      astronomicalDawn: '2026-10-25T04:06:00Z',
      sunrise: '2026-10-25T05:51:00Z',
      altDeg: -20.527,
      azDeg: 74.543,
      transitAltDeg: 36.63,
      observableMinutes: 422,
      moonAltDeg: 36.487,
      moonIllumination: 0.974,
      moonSeparationDeg: 74.0,
    },
  },
  {
    name: 'declination between 0 and -1',
    site: { lat: 31.96, lon: -111.6, timeZone: 'America/Phoenix' },
    now: '2026-11-10T04:00:00Z',
    position: { raHours: 2.711308, decDeg: -0.013278 },
    expected: {
      sunset: '2026-11-10T00:31:00Z',
      astronomicalDusk: '2026-11-10T01:54:00Z',
      astronomicalDawn: '2026-11-10T12:28:00Z',
      sunrise: '2026-11-10T13:51:00Z',
      altDeg: 38.21,
      azDeg: 119.238,
      transitAltDeg: 58.14,
      observableMinutes: 634,
      moonAltDeg: -40.97,
      moonIllumination: 0.009,
      moonSeparationDeg: 152.58,
    },
  },
  {
    name: 'southern hemisphere',
    site: { lat: -31.27, lon: 149.06, timeZone: 'Australia/Sydney' },
    now: '2027-03-08T10:00:00Z',
    position: { raHours: 10.75237, decDeg: -59.866694 },
    expected: {
      sunset: '2027-03-08T08:31:00Z',
      astronomicalDusk: '2027-03-08T09:53:00Z',
      astronomicalDawn: '2027-03-08T18:37:00Z',
      sunrise: '2027-03-08T20:00:00Z',
      altDeg: 43.211,
      azDeg: 145.069,
      transitAltDeg: 61.26,
      observableMinutes: 524,
      moonAltDeg: -22.272,
      moonIllumination: 0.0,
      moonSeparationDeg: 117.74,
    },
  },
  {
    name: 'no astronomical darkness',
    site: { lat: 60.17, lon: 24.94, timeZone: 'Europe/Helsinki' },
    now: '2027-06-21T20:00:00Z',
    position: { raHours: 20.988094, decDeg: 44.528778 },
    expected: {
      sunset: '2027-06-21T19:50:00Z',
      astronomicalDusk: null,
      astronomicalDawn: null,
      sunrise: '2027-06-22T00:55:00Z',
      altDeg: 41.98,
      azDeg: 70.683,
      transitAltDeg: 74.46,
      observableMinutes: 0,
      moonAltDeg: -8.979,
      moonIllumination: 0.93,
      moonSeparationDeg: 67.11,
    },
  },
  {
    name: 'polar night',
    site: { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' },
    now: '2026-12-21T17:00:00Z',
    position: { raHours: 9.925881, decDeg: 69.065306 },
    expected: {
      sunset: null,
      astronomicalDusk: '2026-12-21T15:57:00Z',
      astronomicalDawn: '2026-12-22T05:29:00Z',
      sunrise: null,
      altDeg: 50.556,
      azDeg: 18.835,
      transitAltDeg: 89.28,
      observableMinutes: 812,
      moonAltDeg: 35.719,
      moonIllumination: 0.917,
      moonSeparationDeg: 70.24,
    },
  },
  {
    name: 'midnight sun',
    site: { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' },
    now: '2027-06-21T20:00:00Z',
    position: { raHours: 16.694897, decDeg: 36.461306 },
    expected: {
      sunset: null,
      astronomicalDusk: null,
      astronomicalDawn: null,
      sunrise: null,
      altDeg: 54.7,
      azDeg: 148.665,
      transitAltDeg: 56.76,
      observableMinutes: 0,
      moonAltDeg: -15.269,
      moonIllumination: 0.93,
      moonSeparationDeg: 76.73,
    },
  },
];

const expectWithinTolerance = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

describe.each(CASES)(
  'agreement with PyEphem: $name',
  ({ site, now, position, expected }) => {
    const nowMs = Date.parse(now);
    const night = computeNightEphemeris(
      site,
      getNightDate(nowMs, site.timeZone),
    );

    it.each([
      ['sunsetMs', expected.sunset],
      ['duskMs', expected.astronomicalDusk],
      ['dawnMs', expected.astronomicalDawn],
      ['sunriseMs', expected.sunrise],
    ])('gives %s as %s', (eventName, expectedTime) => {
      if (expectedTime === null) {
        expect(night[eventName]).toBeNull();
      } else {
        expectWithinTolerance(
          night[eventName],
          Date.parse(expectedTime),
          TIME_TOLERANCE_MS,
        );
      }
    });

    it("gives the target's altitude and azimuth", () => {
      const { altDeg, azDeg } = computeHorizontal(position, site, nowMs);

      expectWithinTolerance(altDeg, expected.altDeg, ANGLE_TOLERANCE_DEG);
      expectWithinTolerance(azDeg, expected.azDeg, ANGLE_TOLERANCE_DEG);
    });

    it('gives the altitude at transit', () => {
      const { transit } = computeVisibility(position, night, createHorizon(0));

      expectWithinTolerance(
        transit.altDeg,
        expected.transitAltDeg,
        ANGLE_TOLERANCE_DEG,
      );
    });

    it('gives the observable time', () => {
      const { observableSec } = computeVisibility(
        position,
        night,
        createHorizon(0),
      );

      expectWithinTolerance(
        observableSec / 60,
        expected.observableMinutes,
        OBSERVABLE_TOLERANCE_MINUTES,
      );
    });

    it("gives the moon's altitude, illumination and separation", () => {
      const altDeg = computeMoonAltDeg(site, nowMs);
      const moon = computeMoonAppearance(site, nowMs);

      expectWithinTolerance(altDeg, expected.moonAltDeg, ANGLE_TOLERANCE_DEG);
      expectWithinTolerance(
        moon.illumination,
        expected.moonIllumination,
        ILLUMINATION_TOLERANCE,
      );
      expectWithinTolerance(
        computeSeparationDeg(position, moon.position),
        expected.moonSeparationDeg,
        ANGLE_TOLERANCE_DEG,
      );
    });
  },
);
