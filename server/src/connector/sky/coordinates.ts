import * as Astronomy from 'astronomy-engine';

import { createObserver, type Site } from '../../rig-protocol/twilight.ts';

export const DEGREES_PER_HOUR = 15;

/** J2000 unless a function says otherwise. */
export interface EquatorialPosition {
  raHours: number;
  decDeg: number;
}

/** Wraps into [0, period). */
export function wrapAngle(angle: number, period: number): number {
  return angle >= 0 ? angle % period : ((angle % period) + period) % period;
}

/** The smaller angle between two directions, from 0° to 180°. */
export function getAngleDifferenceDeg(
  firstDeg: number,
  secondDeg: number,
): number {
  return Math.abs(wrapAngle(firstDeg - secondDeg + 180, 360) - 180);
}

function createVector({ raHours, decDeg }: EquatorialPosition, time: Date) {
  const direction = new Astronomy.Spherical(
    decDeg,
    raHours * DEGREES_PER_HOUR,
    1,
  );
  return Astronomy.VectorFromSphere(direction, time);
}

function convertToEquatorial(vector: Astronomy.Vector): EquatorialPosition {
  const { ra, dec } = Astronomy.EquatorFromVector(vector);
  return { raHours: ra, decDeg: dec };
}

/** Removes precession and nutation from coordinates of date (JNOW). */
export function convertToJ2000(
  positionOfDate: EquatorialPosition,
  time: Date,
): EquatorialPosition {
  const rotation = Astronomy.Rotation_EQD_EQJ(time);
  return convertToEquatorial(
    Astronomy.RotateVector(rotation, createVector(positionOfDate, time)),
  );
}

export function getSeparationDeg(
  first: EquatorialPosition,
  second: EquatorialPosition,
): number {
  const anyTime = new Date(0);
  return Astronomy.AngleBetween(
    createVector(first, anyTime),
    createVector(second, anyTime),
  );
}

/** Altitude without refraction; azimuth east of north. */
export function getHorizontalPosition(
  position: EquatorialPosition,
  site: Site,
  time: Date,
) {
  const rotation = Astronomy.Rotation_EQJ_HOR(time, createObserver(site));
  const vector = Astronomy.RotateVector(rotation, createVector(position, time));
  const { lat, lon } = Astronomy.HorizonFromVector(vector, '');
  return { altDeg: lat, azDeg: lon };
}

export function getSunPosition(time: Date): EquatorialPosition {
  return convertToEquatorial(
    Astronomy.GeoVector(Astronomy.Body.Sun, time, true),
  );
}

export function getSunAltitudeDeg(site: Site, time: Date): number {
  return getHorizontalPosition(getSunPosition(time), site, time).altDeg;
}
