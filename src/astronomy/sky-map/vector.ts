import {
  DEGREES_PER_HOUR,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from '../angles';
import type { Equatorial, Horizontal } from '../astronomy.types';

/** In the local frame x is east, y north and z up. In the J2000 frame x is at 0 h, and z at the north pole. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The axes of an inner frame, as unit vectors of an outer one. */
export interface Basis {
  xAxis: Vector;
  yAxis: Vector;
  zAxis: Vector;
}

/** Takes `vector` from the inner frame of a basis to its outer frame. */
export const transformVector = (
  { xAxis, yAxis, zAxis }: Basis,
  { x, y, z }: Vector,
): Vector => {
  'worklet';
  return {
    x: x * xAxis.x + y * yAxis.x + z * zAxis.x,
    y: x * xAxis.y + y * yAxis.y + z * zAxis.y,
    z: x * xAxis.z + y * yAxis.z + z * zAxis.z,
  };
};

export const convertEquatorialToVector = ({
  raHours,
  decDeg,
}: Equatorial): Vector => {
  const raRad = raHours * DEGREES_PER_HOUR * RADIANS_PER_DEGREE;
  const decRad = decDeg * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(decRad) * Math.cos(raRad),
    y: Math.cos(decRad) * Math.sin(raRad),
    z: Math.sin(decRad),
  };
};

export const convertHorizontalToVector = ({
  altDeg,
  azDeg,
}: Horizontal): Vector => {
  const altRad = altDeg * RADIANS_PER_DEGREE;
  const azRad = azDeg * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(altRad) * Math.sin(azRad),
    y: Math.cos(altRad) * Math.cos(azRad),
    z: Math.sin(altRad),
  };
};

export const convertVectorToHorizontal = ({ x, y, z }: Vector): Horizontal => {
  'worklet';
  return {
    altDeg: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    azDeg: normalizeDegrees(Math.atan2(x, y) / RADIANS_PER_DEGREE),
  };
};

/** The x, y and z of each vector in turn. A typed array reaches the UI thread as one copy. */
export const packVectors = (vectors: Vector[]) =>
  new Float32Array(vectors.flatMap(({ x, y, z }) => [x, y, z]));

export const computeDotProduct = (first: Vector, second: Vector) => {
  'worklet';
  return first.x * second.x + first.y * second.y + first.z * second.z;
};
