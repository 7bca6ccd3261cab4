import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/helpers/time-units';

import { padTwoDigits } from './format-duration';
import {
  formatQuantity,
  isKnown,
  MINUS_SIGN,
  type Reading,
  UNKNOWN_VALUE,
} from './format-number';

const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/** Takes whole seconds of time or arc, so that rounding has already carried. */
const splitSexagesimal = (totalSeconds: number) => ({
  whole: padTwoDigits(Math.floor(totalSeconds / SECONDS_PER_HOUR)),
  minutes: padTwoDigits(
    Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
  ),
  seconds: padTwoDigits(totalSeconds % SECONDS_PER_MINUTE),
});

/** "02h 32m 42s". */
export const formatRightAscension = (raHours: Reading) => {
  if (!isKnown(raHours)) return UNKNOWN_VALUE;
  const signedSeconds =
    Math.round(raHours * SECONDS_PER_HOUR) % SECONDS_PER_DAY;
  const { whole, minutes, seconds } = splitSexagesimal(
    (signedSeconds + SECONDS_PER_DAY) % SECONDS_PER_DAY,
  );
  return `${whole}h ${minutes}m ${seconds}s`;
};

/** "+61° 27′ 25″". */
export const formatDeclination = (decDeg: Reading) => {
  if (!isKnown(decDeg)) return UNKNOWN_VALUE;
  const totalArcsec = Math.round(Math.abs(decDeg) * SECONDS_PER_HOUR);
  const { whole, minutes, seconds } = splitSexagesimal(totalArcsec);
  const sign = decDeg < 0 && totalArcsec > 0 ? MINUS_SIGN : '+';
  return `${sign}${whole}° ${minutes}′ ${seconds}″`;
};

/** "48.00° N, 11.00° E", from degrees that are positive north and east. */
export const formatLatLon = ({ lat, lon }: { lat: number; lon: number }) => {
  const latitude = `${formatQuantity(Math.abs(lat), '°', 2)} ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatQuantity(Math.abs(lon), '°', 2)} ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
};
