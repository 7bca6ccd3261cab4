import { ZENITH_ALT_DEG } from '@/astronomy/angles';
import type { AltitudeSample, TimeSpan } from '@/astronomy/astronomy.types';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { clampValue } from '@/helpers/clamp-value';

/** Positions on the night axis are percentages of its width and height. */
export const AXIS_SIZE = 100;

export const getAxisX = ({ span }: NightEphemeris, timeMs: number) =>
  clampValue((timeMs - span.startMs) / (span.endMs - span.startMs), 0, 1) *
  AXIS_SIZE;

export const getAxisY = (altDeg: number) =>
  (1 - altDeg / ZENITH_ALT_DEG) * AXIS_SIZE;

export const getAxisExtent = (
  night: NightEphemeris,
  { startMs, endMs }: TimeSpan,
) => {
  const x = getAxisX(night, startMs);
  return { x, width: getAxisX(night, endMs) - x };
};

/** The `points` of an SVG polyline through `curve`. */
export const formatCurvePoints = (
  night: NightEphemeris,
  curve: AltitudeSample[],
) =>
  curve
    .map(
      ({ timeMs, altDeg }) =>
        `${getAxisX(night, timeMs).toFixed(1)},${getAxisY(altDeg).toFixed(1)}`,
    )
    .join(' ');
