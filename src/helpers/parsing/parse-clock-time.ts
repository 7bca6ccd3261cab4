import { padTwoDigits } from '@/helpers/formatting/format-duration';

const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))?\s*(am|pm)?$/;
const HOURS_PER_HALF_DAY = 12;

/** Reads "04:30", "4.30", "0430", "4" or "11 pm" as hh:mm; null if `text` is no time of day. */
export const parseClockTime = (text: string) => {
  const match = CLOCK_TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;

  const [, hourText, minuteText = '00', meridiem] = match;
  const cycleHours = meridiem ? HOURS_PER_HALF_DAY : 2 * HOURS_PER_HALF_DAY;
  if (Number(hourText) > cycleHours) return null;

  const hour =
    (Number(hourText) % cycleHours) +
    (meridiem === 'pm' ? HOURS_PER_HALF_DAY : 0);
  return `${padTwoDigits(hour)}:${minuteText}`;
};
