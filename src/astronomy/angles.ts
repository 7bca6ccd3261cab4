export const DEGREES_PER_HOUR = 15;
export const ARCMIN_PER_DEGREE = 60;
export const FULL_CIRCLE_DEG = 360;
export const ZENITH_ALT_DEG = 90;
/** The altitudes of the grid lines on every chart and map. */
export const GRID_ALTITUDES_DEG = [30, 60];
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same direction, from 0 up to but excluding 360 degrees. */
export const normalizeDegrees = (angleDeg: number) => {
  'worklet';
  return ((angleDeg % FULL_CIRCLE_DEG) + FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG;
};

/** The same direction, from −180 up to but excluding 180 degrees. */
export const normalizeSignedDegrees = (angleDeg: number) =>
  normalizeDegrees(angleDeg + FULL_CIRCLE_DEG / 2) - FULL_CIRCLE_DEG / 2;
