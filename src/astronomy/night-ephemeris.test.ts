import { BAVARIA, HELSINKI, SOUTH_POLE, TROMSO } from '@dev/fixtures/astronomy';
import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { addDays, getNightDate } from './local-time';
import { computeNightEphemeris, getPlanningDate } from './night-ephemeris';

const SEED = 20261010;
const MINUTE_MS = 60_000;

const computePlanningNight = (site, now) => {
  const nowMs = Date.parse(now);
  const currentNight = computeNightEphemeris(
    site,
    getNightDate(nowMs, site.timeZone),
  );
  return computeNightEphemeris(site, getPlanningDate(currentNight, nowMs));
};

const expectTime = (actualMs, expectedTime) =>
  expect(Math.abs(actualMs - Date.parse(expectedTime))).toBeLessThanOrEqual(
    2 * MINUTE_MS,
  );

describe('getPlanningDate', () => {
  it('stays with the night under way when UTC is already past noon', () => {
    const night = computePlanningNight(
      { lat: 33, lon: -116, timeZone: 'America/Los_Angeles' },
      '2026-12-10T12:30:00Z',
    );

    expect(night.date).toBe('2026-12-09');
    expectTime(night.dawnMs, '2026-12-10T13:08:00Z');
  });

  it.each([
    '2026-10-10T09:25:00+02:00',
    '2026-10-11T01:00:00+02:00',
    '2026-10-11T07:20:00+02:00',
  ])('plans the night of 10 October at %s', (now) => {
    const night = computePlanningNight(BAVARIA, now);

    expectTime(night.duskMs, '2026-10-10T20:20:00+02:00');
    expectTime(night.dawnMs, '2026-10-11T05:46:00+02:00');
  });

  it('moves on at dawn in the polar night', () => {
    expect(computePlanningNight(TROMSO, '2026-12-22T06:00:00Z').date).toBe(
      '2026-12-22',
    );
  });
});

describe('computeNightEphemeris', () => {
  it.each([
    ['regular', BAVARIA, '2026-10-10'],
    ['noDarkness', HELSINKI, '2027-06-21'],
    ['polarNight', TROMSO, '2026-12-21'],
    ['polarNight', SOUTH_POLE, '2027-06-21'],
    ['midnightSun', TROMSO, '2027-06-21'],
  ])('classifies a night as %s at %j', (expectedKind, site, date) => {
    expect(computeNightEphemeris(site, date).kind).toBe(expectedKind);
  });

  it('takes the deepest twilight as the darkest hours when there is no darkness', () => {
    const { darkestSpan, sunBelowSpans } = computeNightEphemeris(
      HELSINKI,
      '2027-06-21',
    );

    expect(sunBelowSpans.slice(1)).toEqual([darkestSpan, null, null]);
  });

  it('samples every 10 minutes from sunset to sunrise', () => {
    const { sampleTimesMs, sunsetMs, sunriseMs } = computeNightEphemeris(
      BAVARIA,
      '2026-10-10',
    );

    expect(sampleTimesMs.slice(0, 3)).toEqual([
      sunsetMs,
      Date.parse('2026-10-10T16:40Z'),
      Date.parse('2026-10-10T16:50Z'),
    ]);
    expect(sampleTimesMs.at(-1)).toBe(sunriseMs);
  });

  it('interpolates the moonset that an exact search finds', () => {
    const exactSet = SearchRiseSet(
      Body.Moon,
      new Observer(48, 11, 0),
      -1,
      new Date('2026-10-17T12:00:00Z'),
      1,
    );

    const { moon } = computeNightEphemeris(BAVARIA, '2026-10-17');

    expect(moon.riseMs).toBeNull();
    expectTime(moon.setMs, exactSet.date.toISOString());
  });

  it('has darkest hours within its span at every latitude and date', () => {
    const property = fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.nat(365),
      (lat, dayIndex) => {
        const { span, darkestSpan } = computeNightEphemeris(
          { lat, lon: 0, timeZone: 'UTC' },
          addDays('2027-01-01', dayIndex),
        );

        expect(darkestSpan.startMs).toBeGreaterThanOrEqual(span.startMs);
        expect(darkestSpan.endMs).toBeGreaterThan(darkestSpan.startMs);
        expect(darkestSpan.endMs).toBeLessThanOrEqual(span.endMs);
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 40 });
  });
});
