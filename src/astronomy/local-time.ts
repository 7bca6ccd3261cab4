import { getDateTimeFormatter } from '@/helpers/formatting/date-time-formatter';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/helpers/time-units';

const NOON_MS = 12 * HOUR_MS;
const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

/** How far the clocks of `timeZone` are ahead of UTC at `timeMs`. */
export const getUtcOffsetMs = (timeMs: number, timeZone: string) => {
  const parts = getDateTimeFormatter(WALL_CLOCK_FORMAT, timeZone).formatToParts(
    timeMs,
  );
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
  return wallClockMs - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
};

const formatIsoDate = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);

export const addDays = (isoDate: string, dayCount: number) =>
  formatIsoDate(Date.parse(isoDate) + dayCount * DAY_MS);

/** The date (YYYY-MM-DD) of the evening of the night, from noon to noon in `timeZone`, that contains `timeMs`. */
export const getNightDate = (timeMs: number, timeZone: string) =>
  formatIsoDate(timeMs + getUtcOffsetMs(timeMs, timeZone) - NOON_MS);

/** The instant at which the clocks of `timeZone` show `clockTime` (hh:mm) in the night of `nightDate`. */
export const resolveClockTime = (
  clockTime: string,
  nightDate: string,
  timeZone: string,
) => {
  const date = clockTime < '12:00' ? addDays(nightDate, 1) : nightDate;
  const wallClockMs = Date.parse(`${date}T${clockTime}:00Z`);
  // The second pass corrects an estimate on the other side of a daylight saving change.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getUtcOffsetMs(estimateMs, timeZone);
};
