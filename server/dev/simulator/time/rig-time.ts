import { DateTime, Duration } from 'luxon';

import type { Rig } from '../rig.ts';

export const UNSET_TIMESTAMP = '0001-01-01T00:00:00';

/** Returns the clock's time in the rig's time zone. */
export function getRigTime(rig: Pick<Rig, 'settings' | 'timeZone'>): DateTime {
  return DateTime.fromJSDate(rig.settings.clock.now(), { zone: rig.timeZone });
}

/** Formats as .NET does, with seven fractional digits and an offset. */
export function formatTimestamp(time: DateTime): string {
  return time.toFormat("yyyy-MM-dd'T'HH:mm:ss.SSS'0000'ZZ");
}

export function formatTimestampWithoutOffset(time: DateTime): string {
  return time.toFormat("yyyy-MM-dd'T'HH:mm:ss.SSS'0'");
}

export function formatTimeSpan(durationMs: number): string {
  return Duration.fromMillis(durationMs).toFormat("hh:mm:ss.SSS'0000'");
}
