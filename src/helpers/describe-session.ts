import type { Night } from '@/api/types.gen';

import { BUNDLED_TARGETS } from './bundled-targets';
import { listOtherDesignations } from './describe-object';
import { formatExposure } from './format-duration';
import { isKnown, joinDetails } from './format-number';
import { formatTime, formatTimeRange } from './format-time';

const findDesignation = (objectId: string | null) => {
  const object = BUNDLED_TARGETS.find(({ id }) => id === objectId);
  return object && listOtherDesignations(object)[0];
};

const describeCapture = (
  { startedAt, endedAt, exposureSec, activity, estimatedEndAt }: Night,
  timeZone: string,
) => {
  if (startedAt && endedAt)
    return formatTimeRange(startedAt, endedAt, timeZone);
  return joinDetails(
    isKnown(exposureSec) ? formatExposure(exposureSec) : activity,
    estimatedEndAt && `ends ${formatTime(estimatedEndAt, timeZone)}`,
  );
};

/** "IC 1805 · 300 s · ends 04:30", and "IC 1805 · 20:20 – 04:30" afterwards. */
export const summarizeSession = (night: Night, timeZone: string) =>
  joinDetails(
    findDesignation(night.targetId),
    night.state === 'planned'
      ? 'Sent to N.I.N.A.'
      : describeCapture(night, timeZone),
  );
