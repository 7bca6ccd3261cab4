import {
  EquatorFromVector,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';

import {
  DEGREES_PER_HOUR,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from './angles';
import type { Equatorial, Geographic, Horizontal } from './astronomy.types';

const EARTH_RADIUS_KM = 6371;
const SOUTH_AZ_DEG = 180;

/** Returns a function that takes J2000 positions to the true equator and equinox of `timeMs`. */
export const createPrecession = (timeMs: number) => {
  const time = MakeTime(new Date(timeMs));
  const rotation = Rotation_EQJ_EQD(time);

  return ({ raHours, decDeg }: Equatorial): Equatorial => {
    const direction = VectorFromSphere(
      new Spherical(decDeg, raHours * DEGREES_PER_HOUR, 1),
      time,
    );
    const { ra, dec } = EquatorFromVector(RotateVector(rotation, direction));
    return { raHours: ra, decDeg: dec };
  };
};

/** Local apparent sidereal time as an angle: the right ascension of date on the meridian. */
export const computeSiderealAngleDeg = ({ lon }: Geographic, timeMs: number) =>
  normalizeDegrees(SiderealTime(new Date(timeMs)) * DEGREES_PER_HOUR + lon);

/**
 * Returns a function from the local sidereal angle to the direction of `positionOfDate`, by
 * sin(alt) = sin(dec)·sin(lat) + cos(dec)·cos(lat)·cos(HA).
 */
export const createDiurnalPath = (
  positionOfDate: Equatorial,
  { lat }: Geographic,
) => {
  const raDeg = positionOfDate.raHours * DEGREES_PER_HOUR;
  const sinDec = Math.sin(positionOfDate.decDeg * RADIANS_PER_DEGREE);
  const cosDec = Math.cos(positionOfDate.decDeg * RADIANS_PER_DEGREE);
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);

  return (siderealAngleDeg: number): Horizontal => {
    const hourAngleRad = (siderealAngleDeg - raDeg) * RADIANS_PER_DEGREE;
    const cosHourAngle = Math.cos(hourAngleRad);
    const up = sinDec * sinLat + cosDec * cosLat * cosHourAngle;
    const south = cosDec * sinLat * cosHourAngle - sinDec * cosLat;
    const west = cosDec * Math.sin(hourAngleRad);
    return {
      // Unlike asin, atan2 stays defined when rounding takes `up` past 1 at the zenith.
      altDeg:
        Math.atan2(up, Math.sqrt(south * south + west * west)) /
        RADIANS_PER_DEGREE,
      azDeg: SOUTH_AZ_DEG + Math.atan2(west, south) / RADIANS_PER_DEGREE,
    };
  };
};

/** The direction of a J2000 `position` from `site` at `timeMs`. */
export const computeHorizontal = (
  position: Equatorial,
  site: Geographic,
  timeMs: number,
) => {
  const precessPosition = createPrecession(timeMs);
  const getDirection = createDiurnalPath(precessPosition(position), site);
  return getDirection(computeSiderealAngleDeg(site, timeMs));
};

/** The great-circle angle, from 0 to 180 degrees, between two points on a sphere. */
const computeArcDeg = (first: Geographic, second: Geographic) => {
  const computeHaversine = (angleDeg: number) =>
    Math.sin((angleDeg * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
    Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(first.lat - second.lat) +
    cosineProduct * computeHaversine(first.lon - second.lon);
  return (
    (2 * Math.asin(Math.sqrt(Math.min(haversine, 1)))) / RADIANS_PER_DEGREE
  );
};

/** The angle, from 0 to 180 degrees, between two positions of the same epoch. */
export const computeSeparationDeg = (first: Equatorial, second: Equatorial) =>
  computeArcDeg(
    { lat: first.decDeg, lon: first.raHours * DEGREES_PER_HOUR },
    { lat: second.decDeg, lon: second.raHours * DEGREES_PER_HOUR },
  );

/** The distance over the ground between two sites. */
export const computeDistanceKm = (first: Geographic, second: Geographic) =>
  computeArcDeg(first, second) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
