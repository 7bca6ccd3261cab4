import {
  Body,
  Equator,
  MakeTime,
  Observer,
  RotateVector,
  Rotation_HOR_EQJ,
  Vector as TimedVector,
} from 'astronomy-engine';

import { FULL_CIRCLE_DEG, GRID_ALTITUDES_DEG } from '../angles';
import type { Geographic, Horizontal } from '../astronomy.types';
import type { Horizon } from '../horizon';
import { computeMoonAppearance } from '../moon';
import type { Annotation, LocalSky } from './sky-map.types';
import { listConstellationNames, listStarNames } from './star-catalog';
import {
  type Basis,
  computeDotProduct,
  convertEquatorialToVector,
  convertHorizontalToVector,
  convertVectorToHorizontal,
  packVectors,
  transformVector,
  type Vector,
} from './vector';

const GRID_STEP_DEG = 4;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const PLANETS = [
  Body.Venus,
  Body.Jupiter,
  Body.Mars,
  Body.Saturn,
  Body.Mercury,
];

/** Too faint for the naked eye, so they appear only in a zoomed view. */
const FAINT_PLANETS = [Body.Uranus, Body.Neptune];
const FAINT_PLANET_MIN_ZOOM = 1.5;

/** The weight of the sun's direction in the moon's `sunwardDirection`. */
const SUNWARD_WEIGHT = 0.01;

interface Observation {
  site: Geographic;
  timeMs: number;
}

const computeLocalBasis = ({ lat, lon }: Geographic, timeMs: number): Basis => {
  const time = MakeTime(new Date(timeMs));
  const rotation = Rotation_HOR_EQJ(time, new Observer(lat, lon, 0));
  const rotateAxis = (north: number, west: number, up: number) => {
    const { x, y, z } = RotateVector(
      rotation,
      new TimedVector(north, west, up, time),
    );
    return { x, y, z };
  };
  return {
    xAxis: rotateAxis(0, -1, 0),
    yAxis: rotateAxis(1, 0, 0),
    zAxis: rotateAxis(0, 0, 1),
  };
};

const convertToJ2000 = (localBasis: Basis, horizontal: Horizontal) =>
  transformVector(localBasis, convertHorizontalToVector(horizontal));

/** The altitude and azimuth of a J2000 `direction`. */
export const locateDirection = (
  { localBasis: { xAxis, yAxis, zAxis } }: LocalSky,
  direction: Vector,
) =>
  convertVectorToHorizontal({
    x: computeDotProduct(xAxis, direction),
    y: computeDotProduct(yAxis, direction),
    z: computeDotProduct(zAxis, direction),
  });

const computeBodyDirection = (body: Body, { site, timeMs }: Observation) => {
  const { ra, dec } = Equator(
    body,
    new Date(timeMs),
    new Observer(site.lat, site.lon, 0),
    false,
    true,
  );
  return convertEquatorialToVector({ raHours: ra, decDeg: dec });
};

const computeMoon = (observation: Observation): LocalSky['moon'] => {
  const { position, illumination } = computeMoonAppearance(
    observation.site,
    observation.timeMs,
  );
  const direction = convertEquatorialToVector(position);
  const sun = computeBodyDirection(Body.Sun, observation);
  const x = direction.x + sun.x * SUNWARD_WEIGHT;
  const y = direction.y + sun.y * SUNWARD_WEIGHT;
  const z = direction.z + sun.z * SUNWARD_WEIGHT;
  const norm = Math.hypot(x, y, z);
  return {
    direction,
    sunwardDirection: { x: x / norm, y: y / norm, z: z / norm },
    illumination,
  };
};

const listAzimuthsDeg = (stepDeg: number) =>
  Array.from(
    { length: FULL_CIRCLE_DEG / stepDeg },
    (_, index) => index * stepDeg,
  );

export const computeLocalSky = (
  observation: Observation,
  horizon: Horizon,
): LocalSky => {
  const localBasis = computeLocalBasis(observation.site, observation.timeMs);
  const packDirections = (directions: Horizontal[]) =>
    packVectors(
      directions.map((direction) => convertToJ2000(localBasis, direction)),
    );

  return {
    localBasis,
    horizonVectors: packDirections(
      listAzimuthsDeg(1).map((azDeg) => ({
        azDeg,
        altDeg: horizon.getAltDeg(azDeg),
      })),
    ),
    altitudeCircles: GRID_ALTITUDES_DEG.map((altDeg) =>
      packDirections(
        listAzimuthsDeg(GRID_STEP_DEG).map((azDeg) => ({ azDeg, altDeg })),
      ),
    ),
    moon: computeMoon(observation),
  };
};

/** Each lies on the horizon's line. */
const listCompassPoints = ({ localBasis }: LocalSky, horizon: Horizon) =>
  COMPASS_POINTS.map((label, index): Annotation => {
    const azDeg = (index * FULL_CIRCLE_DEG) / COMPASS_POINTS.length;
    return {
      kind: 'compass',
      label,
      direction: convertToJ2000(localBasis, {
        azDeg,
        altDeg: horizon.getAltDeg(azDeg),
      }),
    };
  });

const listSolarSystemBodies = (observation: Observation) => {
  const annotateBody = (kind: Annotation['kind'], body: Body): Annotation => ({
    kind,
    label: body,
    direction: computeBodyDirection(body, observation),
  });
  return [
    annotateBody('sun', Body.Sun),
    annotateBody('moon', Body.Moon),
    ...PLANETS.map((planet) => annotateBody('planet', planet)),
    ...FAINT_PLANETS.map((planet) => ({
      ...annotateBody('planet', planet),
      minZoom: FAINT_PLANET_MIN_ZOOM,
    })),
  ];
};

export const isAboveHorizon = (
  localSky: LocalSky,
  horizon: Horizon,
  direction: Vector,
) => {
  const { altDeg, azDeg } = locateDirection(localSky, direction);
  return altDeg > horizon.getAltDeg(azDeg);
};

/** The compass points and everything above the horizon, most important first. */
export const listSkyAnnotations = (
  observation: Observation,
  localSky: LocalSky,
  horizon: Horizon,
  targets: Annotation[],
) => [
  ...listCompassPoints(localSky, horizon),
  ...[
    ...listSolarSystemBodies(observation),
    ...targets,
    ...listStarNames(),
    ...listConstellationNames(),
  ].filter(({ direction }) => isAboveHorizon(localSky, horizon, direction)),
];
