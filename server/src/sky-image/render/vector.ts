export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_HOUR = 15;
export const ARCMIN_PER_DEGREE = 60;
export const ARCSEC_PER_DEGREE = 3600;

/** J2000 equatorial coordinates. */
export interface SkyPosition {
  raHours: number;
  decDeg: number;
}

/** J2000 Cartesian direction: x towards RA 0 h, z towards the north celestial pole. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ raHours, decDeg }: SkyPosition): Vector {
  const raRad = raHours * DEGREES_PER_HOUR * RADIANS_PER_DEGREE;
  const decRad = decDeg * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(decRad) * Math.cos(raRad),
    y: Math.cos(decRad) * Math.sin(raRad),
    z: Math.sin(decRad),
  };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function addVectors(...vectors: Vector[]): Vector {
  return vectors.reduce((sum, { x, y, z }) => ({
    x: sum.x + x,
    y: sum.y + y,
    z: sum.z + z,
  }));
}

/** Angle between two directions of any length. */
export function getSeparationRad(first: Vector, second: Vector): number {
  return Math.atan2(
    getLength(getCrossProduct(first, second)),
    getDotProduct(first, second),
  );
}
