import { DAY_MS } from '@/helpers/time-units';

import { getDateTimeFormatter } from './date-time-formatter';
import { UNKNOWN_VALUE } from './format-number';

/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
type Instant = string | number | Date | null | undefined;

const FORMATS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatInstant = (
  format: keyof typeof FORMATS,
  instant: Instant,
  timeZone: string,
) => {
  if (instant === null || instant === undefined) return UNKNOWN_VALUE;
  return getDateTimeFormatter(FORMATS[format], timeZone).format(
    new Date(instant),
  );
};

/** "23:39". */
export const formatTime = (instant: Instant, timeZone: string) =>
  formatInstant('time', instant, timeZone);

/** "20:08 – 05:57". */
export const formatTimeRange = (
  start: Instant,
  end: Instant,
  timeZone: string,
) => `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;

/** "16 Oct". */
export const formatDate = (instant: Instant, timeZone: string) =>
  formatInstant('date', instant, timeZone);

/** "23:39" within a day of `nowMs`, else "16 Oct, 23:39". */
export const formatRecentTime = (
  instant: NonNullable<Instant>,
  timeZone: string,
  nowMs: number,
) => {
  const time = formatTime(instant, timeZone);
  return nowMs - new Date(instant).getTime() < DAY_MS
    ? time
    : `${formatDate(instant, timeZone)}, ${time}`;
};

/** "16 October 2026". */
export const formatFullDate = (instant: Instant, timeZone: string) =>
  formatInstant('fullDate', instant, timeZone);

// A night's date (YYYY-MM-DD) is already local to the site, and parses as midnight UTC.

/** "Night of 17 October". */
export const formatNightName = (nightDate: string) =>
  `Night of ${formatInstant('dayAndMonth', nightDate, 'UTC')}`;

/** "Sat 17 Oct". */
export const formatNightDate = (nightDate: string) =>
  `${formatInstant('weekday', nightDate, 'UTC')} ${formatDate(nightDate, 'UTC')}`;
