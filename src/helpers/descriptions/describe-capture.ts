import type { Night } from '@/api/types.gen';
import { BUNDLED_TARGETS } from '@/helpers/bundled-targets';
import { formatExposure } from '@/helpers/formatting/format-duration';
import { isKnown, joinDetails } from '@/helpers/formatting/format-number';
import { formatTime, formatTimeRange } from '@/helpers/formatting/format-time';

import { listOtherDesignations } from './describe-object';

const findDesignation = (objectId: string | null) => {
  const object = BUNDLED_TARGETS.find(({ id }) => id === objectId);
  return object && listOtherDesignations(object)[0];
};

const describeProgress = (
  { state, startedAt, endedAt, exposureSec, activity }: Night,
  timeZone: string,
) => {
  if (state === 'planned') return 'Sent to N.I.N.A.';
  if (startedAt && endedAt)
    return formatTimeRange(startedAt, endedAt, timeZone);
  return isKnown(exposureSec) ? formatExposure(exposureSec) : activity;
};

/** "IC 1805 · 300 s · ends 04:30", and "IC 1805 · 20:20 – 04:30" afterwards. */
export const summarizeCapture = (
  night: Night,

  timeZone: string,
) =>
  joinDetails(
    findDesignation(night.targetId),
    describeProgress(night, timeZone),
    night.estimatedEndAt &&
      `ends ${formatTime(night.estimatedEndAt, timeZone)}`,
  );
