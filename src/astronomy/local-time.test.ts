import fc from 'fast-check';

import {
  addDays,
  getNightDate,
  getUtcOffsetMs,
  resolveClockTime,
} from './local-time';

const SEED = 20261010;
const HOUR_MS = 3_600_000;

const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/Chicago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const timeArbitrary = fc.integer({
  min: Date.parse('2020-01-01'),
  max: Date.parse('2035-01-01'),
});

describe('getNightDate', () => {
  it.each([
    ['2026-12-10T12:30:00Z', 'America/Los_Angeles', '2026-12-09'],
    ['2026-12-10T05:50:00Z', 'America/Chicago', '2026-12-09'],
    ['2026-12-10T06:10:00Z', 'America/Chicago', '2026-12-09'],
    ['2026-10-10T09:59:59Z', 'Europe/Berlin', '2026-10-09'],
    ['2026-10-10T10:00:00Z', 'Europe/Berlin', '2026-10-10'],
  ])('puts %s in %s into the night of %s', (time, timeZone, expectedDate) => {
    expect(getNightDate(Date.parse(time), timeZone)).toBe(expectedDate);
  });

  it('puts every instant between the noon of its night and the next noon', () => {
    const property = fc.property(
      timeArbitrary,
      timeZoneArbitrary,
      (timeMs, timeZone) => {
        const nightDate = getNightDate(timeMs, timeZone);

        expect(
          resolveClockTime('12:00', nightDate, timeZone),
        ).toBeLessThanOrEqual(timeMs);
        expect(
          resolveClockTime('12:00', addDays(nightDate, 1), timeZone),
        ).toBeGreaterThan(timeMs);
      },
    );

    fc.assert(property, { seed: SEED });
  });
});

describe('resolveClockTime', () => {
  it.each([
    ['23:30', '2026-10-10', '2026-10-10T21:30:00Z'],
    ['00:00', '2026-10-10', '2026-10-10T22:00:00Z'],
    ['01:30', '2026-10-24', '2026-10-24T23:30:00Z'],
    ['04:00', '2026-10-24', '2026-10-25T03:00:00Z'],
  ])(
    'resolves %s in the night of %s to %s',
    (clockTime, nightDate, expectedTime) => {
      expect(resolveClockTime(clockTime, nightDate, 'Europe/Berlin')).toBe(
        Date.parse(expectedTime),
      );
    },
  );
});

describe('getUtcOffsetMs', () => {
  it('tells apart the two 02:30 of the night in which daylight saving ends', () => {
    expect(
      getUtcOffsetMs(Date.parse('2026-10-25T00:30:00Z'), 'Europe/Berlin'),
    ).toBe(2 * HOUR_MS);
    expect(
      getUtcOffsetMs(Date.parse('2026-10-25T01:30:00Z'), 'Europe/Berlin'),
    ).toBe(HOUR_MS);
  });
});
