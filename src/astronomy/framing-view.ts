import {
  DEGREES_PER_HOUR,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from './angles';
import type { Equatorial, ScreenPoint } from './astronomy.types';

/** Keeps a position 90° or more from the view's centre finite, and far off screen. */
const MIN_DEPTH = 0.001;

/** A gnomonic projection with north up and east left. Its points are relative to `center`. */
export interface FramingView {
  center: Equatorial;
  /** Per tangent-plane degree. */
  scalePtPerDeg: number;
}

/** The length in the tangent plane of an arc of `angleDeg` that is centred on the tangent point. */
export const computeTangentSpanDeg = (angleDeg: number) =>
  (2 * Math.tan((angleDeg / 2) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

export const projectPosition = (
  { center, scalePtPerDeg }: FramingView,
  position: Equatorial,
): ScreenPoint => {
  'worklet';
  const raOffsetRad =
    (position.raHours - center.raHours) * DEGREES_PER_HOUR * RADIANS_PER_DEGREE;
  const decRad = position.decDeg * RADIANS_PER_DEGREE;
  const centerDecRad = center.decDeg * RADIANS_PER_DEGREE;
  const meridional = Math.cos(decRad) * Math.cos(raOffsetRad);
  const east = Math.cos(decRad) * Math.sin(raOffsetRad);
  const north =
    Math.sin(decRad) * Math.cos(centerDecRad) -
    meridional * Math.sin(centerDecRad);
  const depth =
    Math.sin(decRad) * Math.sin(centerDecRad) +
    meridional * Math.cos(centerDecRad);
  const scalePt =
    scalePtPerDeg / RADIANS_PER_DEGREE / Math.max(depth, MIN_DEPTH);
  return { x: -east * scalePt, y: -north * scalePt };
};

export const unprojectPoint = (
  { center, scalePtPerDeg }: FramingView,
  { x, y }: ScreenPoint,
): Equatorial => {
  'worklet';
  const east = (-x / scalePtPerDeg) * RADIANS_PER_DEGREE;
  const north = (-y / scalePtPerDeg) * RADIANS_PER_DEGREE;
  const centerDecRad = center.decDeg * RADIANS_PER_DEGREE;
  const meridional = Math.cos(centerDecRad) - north * Math.sin(centerDecRad);
  const polar = Math.sin(centerDecRad) + north * Math.cos(centerDecRad);
  const raDeg =
    center.raHours * DEGREES_PER_HOUR +
    Math.atan2(east, meridional) / RADIANS_PER_DEGREE;
  return {
    raHours: normalizeDegrees(raDeg) / DEGREES_PER_HOUR,
    decDeg:
      Math.atan2(polar, Math.hypot(east, meridional)) / RADIANS_PER_DEGREE,
  };
};

/** The position that `view` shows `offset` away from `position`. */
export const shiftPosition = (
  view: FramingView,
  position: Equatorial,
  offset: ScreenPoint,
) => {
  'worklet';
  const { x, y } = projectPosition(view, position);
  return unprojectPoint(view, { x: x + offset.x, y: y + offset.y });
};

/** A position on the great circle from `start` (`fraction` 0) to `end` (1). */
export const interpolatePosition = (
  start: Equatorial,
  end: Equatorial,
  fraction: number,
) => {
  'worklet';
  const view = { center: end, scalePtPerDeg: 1 };
  const { x, y } = projectPosition(view, start);
  return unprojectPoint(view, { x: x * (1 - fraction), y: y * (1 - fraction) });
};

/** The direction of north at `position`, clockwise from the top of the view: meridians converge on the poles. */
export const computeNorthAngleDeg = (
  { center }: FramingView,
  position: Equatorial,
) => {
  'worklet';
  const halfRaOffsetRad =
    ((position.raHours - center.raHours) / 2) *
    DEGREES_PER_HOUR *
    RADIANS_PER_DEGREE;
  const halfDecOffsetRad =
    ((position.decDeg - center.decDeg) / 2) * RADIANS_PER_DEGREE;
  const meanDecRad =
    ((position.decDeg + center.decDeg) / 2) * RADIANS_PER_DEGREE;
  const halfAngleRad = Math.atan2(
    Math.sin(halfRaOffsetRad) * Math.sin(meanDecRad),
    Math.cos(halfRaOffsetRad) * Math.cos(halfDecOffsetRad),
  );
  return (2 * halfAngleRad) / RADIANS_PER_DEGREE;
};

/** The direction from `origin` to `point`, from 0 to 360 degrees east of the north at `origin`. */
export const computePositionAngleDeg = (
  view: FramingView,
  origin: Equatorial,
  point: ScreenPoint,
) => {
  'worklet';
  const { x, y } = projectPosition(view, origin);
  const clockwiseDeg =
    Math.atan2(point.x - x, y - point.y) / RADIANS_PER_DEGREE;
  return normalizeDegrees(computeNorthAngleDeg(view, origin) - clockwiseDeg);
};

/** Where a shape at `position` is drawn, and its clockwise rotation if its top points to `positionAngleDeg`. */
export const computePlacement = (
  view: FramingView,
  position: Equatorial,
  positionAngleDeg: number,
) => {
  'worklet';
  const { x, y } = projectPosition(view, position);
  const clockwiseDeg = computeNorthAngleDeg(view, position) - positionAngleDeg;
  return { x, y, clockwiseRad: clockwiseDeg * RADIANS_PER_DEGREE };
};
