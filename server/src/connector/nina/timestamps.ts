import { MINUTE_MS } from '../support/time.ts';

const UTC_OFFSET_PATTERN = /(?:Z|([+-])(\d\d):(\d\d))$/;

/** Minutes east of UTC. */
export function parseUtcOffset(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] =
    UTC_OFFSET_PATTERN.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A timestamp without an offset, as in the log, is in the rig's local time. */
export function parseTimestamp(
  timestamp: string,
  rigUtcOffsetMinutes = 0,
): Date | null {
  const timeMs = UTC_OFFSET_PATTERN.test(timestamp)
    ? Date.parse(timestamp)
    : Date.parse(`${timestamp}Z`) - rigUtcOffsetMinutes * MINUTE_MS;
  // An unset value is in the year 1, and invalid text gives NaN.
  return timeMs > 0 ? new Date(timeMs) : null;
}

/** Parses a .NET duration such as `00:04:02.0079444`. */
export function parseDurationSec(duration: string): number | null {
  const match = /^(\d+):(\d+):([\d.]+)$/.exec(duration);
  if (!match) return null;
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
}
