import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@/helpers/time-units';

import {
  formatNumber,
  isKnown,
  type Reading,
  UNKNOWN_VALUE,
} from './format-number';

export const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "40 s", "24 min", "6 h" or "5 h 12 min". */
export const formatDuration = (durationSec: Reading) => {
  if (!isKnown(durationSec)) return UNKNOWN_VALUE;
  const totalSeconds = Math.max(Math.round(durationSec), 0);
  if (totalSeconds < SECONDS_PER_MINUTE) return `${totalSeconds} s`;

  const totalMinutes = Math.round(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [
    hours > 0 && `${formatNumber(hours)} h`,
    minutes > 0 && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
};

/** "2:48", in minutes and seconds. */
export const formatCountdown = (remainingSec: Reading) => {
  if (!isKnown(remainingSec)) return UNKNOWN_VALUE;
  const totalSeconds = Math.max(Math.ceil(remainingSec), 0);
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)}`;
};

/** "300 s" or "0.25 s": an exposure stays in seconds. */
export const formatExposure = (exposureSec: Reading) =>
  isKnown(exposureSec)
    ? `${Number(exposureSec.toPrecision(4))} s`
    : UNKNOWN_VALUE;
