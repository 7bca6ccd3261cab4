import { model as createMagneticModel } from 'geomagnetism';

import { RADIANS_PER_DEGREE, ZENITH_ALT_DEG } from '../angles';
import type { Geographic, Horizontal } from '../astronomy.types';
import {
  type Basis,
  convertVectorToHorizontal,
  transformVector,
} from './vector';

const SMOOTHING_TIME_CONSTANT_MS = 110;

/**
 * The unit quaternion from the screen's frame (x right, y up, z towards the viewer) to the
 * local frame (x east, y north, z up). The view direction is the screen's −z.
 */
export interface Attitude {
  w: number;
  x: number;
  y: number;
  z: number;
}

/** Anticlockwise rotations about z, then the rotated x, then the rotated y; all are 0 face up with the top to the north. */
interface EulerAngles {
  alphaDeg: number;
  betaDeg: number;
  gammaDeg: number;
}

const createRotation = (axis: 'x' | 'y' | 'z', angleDeg: number): Attitude => {
  'worklet';
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  const rotation = { w: Math.cos(halfAngleRad), x: 0, y: 0, z: 0 };
  rotation[axis] = Math.sin(halfAngleRad);
  return rotation;
};

const multiplyRotations = (outer: Attitude, inner: Attitude): Attitude => {
  'worklet';
  return {
    w:
      outer.w * inner.w -
      outer.x * inner.x -
      outer.y * inner.y -
      outer.z * inner.z,
    x:
      outer.w * inner.x +
      outer.x * inner.w +
      outer.y * inner.z -
      outer.z * inner.y,
    y:
      outer.w * inner.y -
      outer.x * inner.z +
      outer.y * inner.w +
      outer.z * inner.x,
    z:
      outer.w * inner.z +
      outer.x * inner.y -
      outer.y * inner.x +
      outer.z * inner.w,
  };
};

/** `screenRotationDeg` is 90 in the landscape layout of a phone that was turned anticlockwise. */
export const convertEulerAnglesToAttitude = (
  { alphaDeg, betaDeg, gammaDeg }: EulerAngles,
  screenRotationDeg: number,
) =>
  [
    createRotation('z', alphaDeg),
    createRotation('x', betaDeg),
    createRotation('y', gammaDeg),
    createRotation('z', -screenRotationDeg),
  ].reduce(multiplyRotations);

/** The attitude that looks in a direction with the horizon level. */
export const createLevelAttitude = ({ altDeg, azDeg }: Horizontal) => {
  'worklet';
  return multiplyRotations(
    createRotation('z', -azDeg),
    createRotation('x', ZENITH_ALT_DEG + altDeg),
  );
};

export const computeScreenBasis = ({ w, x, y, z }: Attitude): Basis => {
  'worklet';
  return {
    xAxis: {
      x: 1 - 2 * (y * y + z * z),
      y: 2 * (x * y + w * z),
      z: 2 * (x * z - w * y),
    },
    yAxis: {
      x: 2 * (x * y - w * z),
      y: 1 - 2 * (x * x + z * z),
      z: 2 * (y * z + w * x),
    },
    zAxis: {
      x: 2 * (x * z + w * y),
      y: 2 * (y * z - w * x),
      z: 1 - 2 * (x * x + y * y),
    },
  };
};

export const computeViewDirection = (attitude: Attitude) => {
  'worklet';
  return convertVectorToHorizontal(
    transformVector(computeScreenBasis(attitude), { x: 0, y: 0, z: -1 }),
  );
};

/** The azimuth of magnetic north, east positive, by the World Magnetic Model; extrapolated after the model's last year. */
export const computeMagneticDeclinationDeg = (
  { lat, lon }: Geographic,
  timeMs: number,
) =>
  createMagneticModel(new Date(timeMs), { allowOutOfBoundsModel: true }).point([
    lat,
    lon,
  ]).decl;

export const correctToTrueNorth = (
  magneticAttitude: Attitude,
  declinationDeg: number,
) => multiplyRotations(createRotation('z', -declinationDeg), magneticAttitude);

/** A low-pass filter on the quaternion: the Euler angles of an upright phone jump between readings. */
export const smoothAttitude = (
  previous: Attitude,
  reading: Attitude,
  elapsedMs: number,
): Attitude => {
  const previousWeight = Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  const dotProduct =
    previous.w * reading.w +
    previous.x * reading.x +
    previous.y * reading.y +
    previous.z * reading.z;
  // A quaternion and its negative are the same attitude; the sign selects the shorter arc.
  const readingWeight = (1 - previousWeight) * (dotProduct < 0 ? -1 : 1);
  const w = previous.w * previousWeight + reading.w * readingWeight;
  const x = previous.x * previousWeight + reading.x * readingWeight;
  const y = previous.y * previousWeight + reading.y * readingWeight;
  const z = previous.z * previousWeight + reading.z * readingWeight;
  const norm = Math.hypot(w, x, y, z);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
};
