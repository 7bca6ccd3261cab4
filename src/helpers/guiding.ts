import type { GuideStep } from '@/api/types.gen';
import { isKnown } from '@/helpers/formatting/format-number';

const MIN_LIMIT_ARCSEC = 2;

/** The largest error on either axis; null without a measured step. */
export const findPeakErrorArcsec = (steps: GuideStep[]) => {
  const errorsArcsec = steps
    .flatMap((step) => [step.raArcsec, step.decArcsec])
    .filter(isKnown);
  return errorsArcsec.length > 0
    ? Math.max(...errorsArcsec.map(Math.abs))
    : null;
};

/** The limit of a scale that holds every step. It is a power of two, so that the scale seldom changes. */
export const computeGuidingLimitArcsec = (steps: GuideStep[]) =>
  2 **
  Math.ceil(
    Math.log2(Math.max(findPeakErrorArcsec(steps) ?? 0, MIN_LIMIT_ARCSEC)),
  );
