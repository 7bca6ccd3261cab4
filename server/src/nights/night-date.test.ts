import { expect, it } from 'vitest';

import { getNextOccurrence, getNightDate } from './night-date.ts';

it.each([
  ['2026-12-10T12:30:00Z', 'America/Los_Angeles', '2026-12-09'],
  ['2026-10-11T09:59:59Z', 'Europe/Berlin', '2026-10-10'],
  ['2026-10-11T10:00:00Z', 'Europe/Berlin', '2026-10-11'],
  ['2026-10-25T10:30:00Z', 'Europe/Berlin', '2026-10-24'],
  ['2027-03-28T10:00:00Z', 'Europe/Berlin', '2027-03-28'],
])('puts %s in %s into the night of %s', (time, timeZone, expectedDate) => {
  expect(getNightDate(new Date(time), timeZone)).toBe(expectedDate);
});

it.each([
  ['23:30', '2026-10-10T20:00:00Z', '2026-10-10T21:30:00Z'],
  ['04:30', '2026-10-10T20:00:00Z', '2026-10-11T02:30:00Z'],
  ['04:30', '2026-10-10T23:00:00Z', '2026-10-11T02:30:00Z'],
  ['04:30', '2026-10-24T20:00:00Z', '2026-10-25T03:30:00Z'],
])(
  'finds the next %s in Berlin after %s at %s',
  (timeOfDay, now, expectedTime) => {
    expect(
      getNextOccurrence(timeOfDay, new Date(now), 'Europe/Berlin'),
    ).toEqual(new Date(expectedTime));
  },
);
