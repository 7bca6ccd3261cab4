import type { Sequence, SequenceTarget } from '@/api/types.gen';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import type { TargetSchedule } from '@/astronomy/schedule';
import {
  formatDuration,
  formatExposure,
} from '@/helpers/formatting/format-duration';
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { formatTime } from '@/helpers/formatting/format-time';
import { sumBy } from '@/helpers/sum-by';

const listRows = (targets: SequenceTarget[]) =>
  targets.flatMap(({ exposures }) => exposures);

/** Whether the rig has the sequence, so that it can be neither changed nor sent. */
export const isSequenceActive = ({ state }: Sequence) =>
  state === 'sent' || state === 'running';

/** "120 × 180 s", or "92 frames" when the exposures differ. */
export const formatFrames = (targets: SequenceTarget[]) => {
  const rows = listRows(targets);
  const frameCount = sumBy(rows, ({ count }) => count);
  const exposuresSec = [...new Set(rows.map(({ exposureSec }) => exposureSec))];
  return exposuresSec.length === 1
    ? `${formatNumber(frameCount)} × ${formatExposure(exposuresSec[0])}`
    : formatCount(frameCount, 'frame');
};

/** "120 × 180 s · 6 h" or "3 targets · 7 h 30 min". */
export const summarizeTargets = (targets: SequenceTarget[]) => {
  if (targets.length === 0) return 'No target yet';
  const integrationSec = sumBy(
    listRows(targets),
    ({ count, exposureSec }) => count * exposureSec,
  );
  return joinDetails(
    targets.length > 1
      ? formatCount(targets.length, 'target')
      : formatFrames(targets),
    formatDuration(integrationSec),
  );
};

/** "done about 05:50"; null when no frame fits. */
export const describeScheduleEnd = (
  { span }: TargetSchedule,
  { site }: NightEphemeris,
) => span && `done about ${formatTime(span.endMs, site.timeZone)}`;

/** Null when every frame fits into the night. */
export const describeScheduleShortfall = ({
  frameCount,
  plannedFrameCount,
}: TargetSchedule) => {
  if (frameCount === plannedFrameCount) return null;
  if (frameCount === 0)
    return 'No frame fits tonight. Check the minimum altitude and the end time.';
  return `About ${formatNumber(frameCount)} of ${formatCount(plannedFrameCount, 'frame')} fit tonight.`;
};
