import * as Astronomy from 'astronomy-engine';

import type { RigProfile } from '../../rig-protocol/profile.schemas.ts';

export type Site = NonNullable<RigProfile['site']>;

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

function toVector({ raHours, decDeg }: EquatorialPosition, time: Date) {
  const direction = new Astronomy.Spherical(
    decDeg,
    raHours * DEGREES_PER_HOUR,
    1,
  );
  return Astronomy.VectorFromSphere(direction, time);
}

function toObserver({ lat, lon, elevationM }: Site) {
  return new Astronomy.Observer(lat, lon, elevationM);
}

function toPosition(vector: Astronomy.Vector): EquatorialPosition {
  const { ra, dec } = Astronomy.EquatorFromVector(vector);
  return { raHours: ra, decDeg: dec };
}

/** Removes precession and nutation from coordinates of date (JNOW). */
export function convertToJ2000(
  positionOfDate: EquatorialPosition,
  time: Date,
): EquatorialPosition {
  const rotation = Astronomy.Rotation_EQD_EQJ(time);
  return toPosition(
    Astronomy.RotateVector(rotation, toVector(positionOfDate, time)),
  );
}

export function getSeparationDeg(
  first: EquatorialPosition,
  second: EquatorialPosition,
): number {
  const anyTime = new Date(0);
  return Astronomy.AngleBetween(
    toVector(first, anyTime),
    toVector(second, anyTime),
  );
}

/** Altitude without refraction; azimuth east of north. */
export function getHorizontalPosition(
  position: EquatorialPosition,
  site: Site,
  time: Date,
) {
  const rotation = Astronomy.Rotation_EQJ_HOR(time, toObserver(site));
  const vector = Astronomy.RotateVector(rotation, toVector(position, time));
  const { lat, lon } = Astronomy.HorizonFromVector(vector, '');
  return { altDeg: lat, azDeg: lon };
}

export function getSunPosition(time: Date): EquatorialPosition {
  return toPosition(Astronomy.GeoVector(Astronomy.Body.Sun, time, true));
}

export function getSunAltitudeDeg(site: Site, time: Date): number {
  return getHorizontalPosition(getSunPosition(time), site, time).altDeg;
}

/** Null when the sun does not rise within a day of `time`. */
export function findNextSunrise(site: Site, time: Date): Date | null {
  const [risingDirection, limitDays] = [1, 1.1];
  return (
    Astronomy.SearchRiseSet(
      Astronomy.Body.Sun,
      toObserver(site),
      risingDirection,
      time,
      limitDays,
    )?.date ?? null
  );
}
