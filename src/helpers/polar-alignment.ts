import type { PolarAlignment } from '@/api/types.gen';
import { ARCMIN_PER_DEGREE } from '@/astronomy/angles';
import { padTwoDigits } from '@/helpers/formatting/format-duration';

const ARCSEC_PER_ARCMIN = 60;

export const MAX_ALIGNED_ERROR_ARCMIN = 1;
/** Beyond this, the bolts run out of travel and the live errors become unreliable. */
const MAX_ADJUSTABLE_ERROR_ARCMIN = 2 * ARCMIN_PER_DEGREE;

export const isAlignmentActive = ({ state }: PolarAlignment) =>
  state === 'measuring' || state === 'adjusting';

export const isAligned = (errorArcmin: number) =>
  errorArcmin <= MAX_ALIGNED_ERROR_ARCMIN;

/** When both axes pass, the total error is within MAX_ALIGNED_ERROR_ARCMIN. */
export const isAxisAligned = (axisErrorArcmin: number) =>
  isAligned(axisErrorArcmin * Math.SQRT2);

export const isFarFromAligned = (errorArcmin: number) =>
  errorArcmin > MAX_ADJUSTABLE_ERROR_ARCMIN;

/** "42″", "4′ 12″" or "5° 00′". */
export const formatPolarError = (errorArcmin: number) => {
  const totalArcsec = Math.round(errorArcmin * ARCSEC_PER_ARCMIN);
  const wholeArcmin = Math.floor(totalArcsec / ARCSEC_PER_ARCMIN);
  if (wholeArcmin === 0) return `${totalArcsec}″`;
  if (wholeArcmin < ARCMIN_PER_DEGREE)
    return `${wholeArcmin}′ ${padTwoDigits(totalArcsec % ARCSEC_PER_ARCMIN)}″`;

  const totalArcmin = Math.round(errorArcmin);
  return `${Math.floor(totalArcmin / ARCMIN_PER_DEGREE)}° ${padTwoDigits(totalArcmin % ARCMIN_PER_DEGREE)}′`;
};
