import type { MeridianFlipPayload, NightEvent } from '@/api/types.gen';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatDuration } from '@/helpers/formatting/format-duration';
import {
  formatNumber,
  isKnown,
  joinDetails,
} from '@/helpers/formatting/format-number';

import { summarizeFrameMetrics } from './describe-frame';

const summarizeFlip = ({ pierSide, durationSec }: MeridianFlipPayload) =>
  joinDetails(
    pierSide !== 'unknown' && `Pier side ${pierSide}`,
    isKnown(durationSec) && formatDuration(durationSec),
  );

/** The line below an event's summary; null or empty when nothing more is known. */
export const summarizePayload = ({ type, payload }: NightEvent) => {
  switch (type) {
    case 'frame':
      return payload.qualityStatus === 'rejected'
        ? payload.rejectionReason
        : joinDetails(payload.filter, summarizeFrameMetrics(payload));
    case 'autofocus':
      return joinDetails(
        isKnown(payload.position) &&
          `Position ${formatNumber(payload.position)}`,
        summarizeFrameMetrics({ hfr: payload.hfr }),
      );
    case 'platesolve':
      return joinDetails(
        isKnown(payload.raHours) && formatRightAscension(payload.raHours),
        isKnown(payload.decDeg) && formatDeclination(payload.decDeg),
      );
    case 'meridianflip':
      return summarizeFlip(payload);
    default:
      return payload.detail;
  }
};

export const isFailureEvent = ({ type, payload }: NightEvent) =>
  type === 'error' ||
  (type === 'platesolve' && !payload.solved) ||
  (type === 'meridianflip' && !payload.flipped);
