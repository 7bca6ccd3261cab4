import { DateTime } from 'luxon';

const NOON_HOUR = 12;

/** The date of the evening of the night, from noon to noon in `timeZone`, that contains `time`. */
export function getNightDate(time: Date, timeZone: string): string {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  return localTime
    .minus({ days: localTime.hour < NOON_HOUR ? 1 : 0 })
    .toFormat('yyyy-MM-dd');
}

/** The noon in `timeZone` at which the night of `date` ends. */
export function getRolloverTime(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone })
    .plus({ days: 1 })
    .set({ hour: NOON_HOUR })
    .toJSDate();
}

/** The first instant after `now` at which clocks in `timeZone` show `timeOfDay` (hh:mm). */
export function getNextOccurrence(
  timeOfDay: string,
  now: Date,
  timeZone: string,
): Date {
  const { hour, minute } = DateTime.fromFormat(timeOfDay, 'HH:mm', {
    zone: 'utc',
  });
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const today = localNow.set({ hour, minute }).startOf('minute');
  return (
    today > localNow ? today : today.plus({ days: 1 }).set({ hour })
  ).toJSDate();
}
