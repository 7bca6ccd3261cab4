import { describe, expect, it } from 'vitest';

import { parseTimestamp, parseUtcOffset } from './timestamps.ts';

describe('parseTimestamp', () => {
  it.each([
    ['2026-10-10T23:50:00.1234567+02:00', '2026-10-10T21:50:00.123Z'],
    ['2026-09-03T21:54:26.9349', '2026-09-04T01:24:26.934Z'],
  ])(
    "reads %s by its own offset, or else by the rig's",
    (timestamp, expectedTime) => {
      const rigOffsetMinutes = parseUtcOffset('2026-09-03T21:00:00-03:30');

      expect(parseTimestamp(timestamp, rigOffsetMinutes)).toEqual(
        new Date(expectedTime),
      );
    },
  );

  it.each(['0001-01-01T00:00:00', ''])(
    'gives null for the unset value %j',
    (timestamp) => {
      expect(parseTimestamp(timestamp)).toBeNull();
    },
  );
});
