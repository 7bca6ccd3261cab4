import type { FramePoint } from '@/api/types.gen';
import {
  formatCount,
  formatNumber,
  isKnown,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { formatTime } from '@/helpers/formatting/format-time';

import { formatGuidingError } from './describe-device';

/** "Frame 38". */
export const formatFrameName = ({ number }: FramePoint) =>
  `Frame ${formatNumber(number)}`;

/** "Frame 38 · 23:39". */
export const formatFrameTitle = (frame: FramePoint, timeZone: string) =>
  joinDetails(formatFrameName(frame), formatTime(frame.at, timeZone));

/** "HFR 2.14 · 1,482 stars · 0.62″", without the readings that are unknown. */
export const summarizeFrameMetrics = ({
  hfr,
  stars,
  guidingRmsArcsec,
}: Partial<FramePoint>) =>
  joinDetails(
    isKnown(hfr) && `HFR ${formatNumber(hfr, 2)}`,
    isKnown(stars) && formatCount(stars, 'star'),
    isKnown(guidingRmsArcsec) && formatGuidingError(guidingRmsArcsec),
  );
