import type { Optics } from '@/api/types.gen';

import { RADIANS_PER_DEGREE } from './angles';

const MICROMETERS_PER_MILLIMETER = 1000;

export interface SensorGeometry {
  focalLengthMm: number;
  sensorWidthMm: number;
  sensorHeightMm: number;
}

/** The angles that the sensor's sides span on the sky. */
export interface FieldOfView {
  widthDeg: number;
  heightDeg: number;
}

/** Null while the rig does not report its focal length, pixel size or sensor size. */
export const getSensorGeometry = ({
  focalLengthMm,
  pixelSizeUm,
  sensorWidthPx,
  sensorHeightPx,
}: Optics): SensorGeometry | null => {
  if (!focalLengthMm || !pixelSizeUm || !sensorWidthPx || !sensorHeightPx)
    return null;
  const pixelSizeMm = pixelSizeUm / MICROMETERS_PER_MILLIMETER;
  return {
    focalLengthMm,
    sensorWidthMm: sensorWidthPx * pixelSizeMm,
    sensorHeightMm: sensorHeightPx * pixelSizeMm,
  };
};

export const computeFieldOfView = ({
  focalLengthMm,
  sensorWidthMm,
  sensorHeightMm,
}: SensorGeometry): FieldOfView => {
  const computeAngleDeg = (sideMm: number) =>
    (2 * Math.atan(sideMm / 2 / focalLengthMm)) / RADIANS_PER_DEGREE;
  return {
    widthDeg: computeAngleDeg(sensorWidthMm),
    heightDeg: computeAngleDeg(sensorHeightMm),
  };
};
