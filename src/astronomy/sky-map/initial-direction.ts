import { ZENITH_ALT_DEG } from '../angles';
import type { Horizontal, ViewportSize } from '../astronomy.types';
import type { Horizon } from '../horizon';
import { computeScalePtPerDeg } from './projection';

/** Distances from the viewport's centre, as shares of its height. */
const HORIZON_OFFSET_SHARE = 0.29;
const MAX_SUBJECT_OFFSET_SHARE = 0.28;

/** Faces `subject`, with the horizon low on the screen unless that would hide the subject. */
export const computeInitialDirection = (
  subject: Horizontal,
  horizon: Horizon,
  viewport: ViewportSize,
): Horizontal => {
  const heightDeg = viewport.height / computeScalePtPerDeg(viewport, 1);
  const altDeg = Math.max(
    horizon.getAltDeg(subject.azDeg) + heightDeg * HORIZON_OFFSET_SHARE,
    subject.altDeg - heightDeg * MAX_SUBJECT_OFFSET_SHARE,
  );
  return { azDeg: subject.azDeg, altDeg: Math.min(altDeg, ZENITH_ALT_DEG) };
};
