import type {
  ExposureRow,
  SequenceInput,
  SequenceOptions,
  SequenceTarget,
} from '@/api/types.gen';
import { clampValue } from '@/helpers/clamp-value';
import { sumBy } from '@/helpers/sum-by';
import { MINUTE_MS, SECOND_MS } from '@/helpers/time-units';

import type { TimeSpan } from './astronomy.types';
import { createHorizon, type Horizon } from './horizon';
import { resolveClockTime } from './local-time';
import type { NightEphemeris } from './night-ephemeris';
import { clipSpans } from './time-spans';
import { computeVisibility } from './visibility';

// Typical overheads of a small rig.
const CENTERING_MS = 3 * MINUTE_MS;
const AUTOFOCUS_MS = 2 * MINUTE_MS;
const DOWNLOAD_MS = 3 * SECOND_MS;
const DITHER_MS = 20 * SECOND_MS;

export interface TargetSchedule {
  /** Null when not one frame of the target fits. */
  span: TimeSpan | null;
  /** The frames that fit before the target sinks or the capture ends. */
  frameCount: number;
  plannedFrameCount: number;
}

export interface Schedule extends TargetSchedule {
  /** In the order of the sequence's targets. */
  targets: TargetSchedule[];
}

interface ScheduleConditions {
  night: NightEphemeris;
  horizon: Horizon;
  nowMs: number;
}

const getFrameDurationMs = (
  { exposureSec }: ExposureRow,
  { ditherEveryFrames }: SequenceOptions,
) =>
  exposureSec * SECOND_MS +
  DOWNLOAD_MS +
  (ditherEveryFrames > 0 ? DITHER_MS / ditherEveryFrames : 0);

/** Fits as many of the frames of `exposures` as possible into `available`, row by row. */
const fitExposures = (
  exposures: ExposureRow[],
  options: SequenceOptions,
  available: TimeSpan,
) => {
  let endMs = available.startMs + CENTERING_MS;
  let frameCount = 0;

  for (const row of exposures) {
    const rowStartMs = endMs + (options.autofocus ? AUTOFOCUS_MS : 0);
    const frameDurationMs = getFrameDurationMs(row, options);
    frameCount += clampValue(
      Math.floor((available.endMs - rowStartMs) / frameDurationMs),
      0,
      row.count,
    );
    endMs = Math.min(rowStartMs + row.count * frameDurationMs, available.endMs);
  }

  return {
    span: frameCount > 0 ? { startMs: available.startMs, endMs } : null,
    frameCount,
  };
};

const scheduleTarget = (
  target: SequenceTarget,
  options: SequenceOptions,
  { night, horizon }: ScheduleConditions,
  limit: TimeSpan,
): TargetSchedule => {
  const position = { raHours: target.centerRa, decDeg: target.centerDec };
  // N.I.N.A. knows its own horizon profile, but not the site's horizon altitude.
  const { darkSpans } = computeVisibility(
    position,
    night,
    createHorizon(options.minAltitudeDeg, horizon.profile),
  );
  const [available] = clipSpans(darkSpans, limit);

  return {
    ...(available
      ? fitExposures(target.exposures, options, available)
      : { span: null, frameCount: 0 }),
    plannedFrameCount: sumBy(target.exposures, ({ count }) => count),
  };
};

/**
 * Estimates how a sequence runs in `night` when it is sent at `nowMs`. Each target in turn waits for
 * darkness and its minimum altitude, and ends early when it sinks, at the end time or at dawn.
 */
export const estimateSchedule = (
  { targets, options }: Pick<SequenceInput, 'targets' | 'options'>,
  conditions: ScheduleConditions,
): Schedule => {
  const { night, nowMs } = conditions;
  const endMs =
    options.endTime === null
      ? Infinity
      : resolveClockTime(options.endTime, night.date, night.site.timeZone);
  const schedules: TargetSchedule[] = [];
  let cursorMs = nowMs;

  for (const target of targets) {
    const schedule = scheduleTarget(target, options, conditions, {
      startMs: cursorMs,
      endMs,
    });
    schedules.push(schedule);
    cursorMs = schedule.span?.endMs ?? cursorMs;
  }

  const firstSpan = schedules.find(({ span }) => span)?.span;
  return {
    span: firstSpan ? { startMs: firstSpan.startMs, endMs: cursorMs } : null,
    frameCount: sumBy(schedules, ({ frameCount }) => frameCount),
    plannedFrameCount: sumBy(
      schedules,
      ({ plannedFrameCount }) => plannedFrameCount,
    ),
    targets: schedules,
  };
};
