import * as Astronomy from 'astronomy-engine';

import { DEGREES_PER_HOUR } from '../../../src/sky-image/render/vector.ts';
import type {
  EquatorialCoordinates,
  SimulatedSite,
  SimulatorSettings,
} from '../simulator.types.ts';
import { interpolateValue } from '../time/simulated-time.ts';
import { wrapPositive, wrapSigned } from './angles.ts';

type Observation = Pick<SimulatorSettings, 'site' | 'clock'>;

function createVector({
  raHours,
  decDeg,
}: EquatorialCoordinates): Astronomy.Vector {
  return Astronomy.VectorFromSphere(
    new Astronomy.Spherical(decDeg, raHours * DEGREES_PER_HOUR, 1),
    0,
  );
}

function rotateCoordinates(
  coordinates: EquatorialCoordinates,
  rotation: Astronomy.RotationMatrix,
): EquatorialCoordinates {
  const { ra, dec } = Astronomy.EquatorFromVector(
    Astronomy.RotateVector(rotation, createVector(coordinates)),
  );
  return { raHours: ra, decDeg: dec };
}

export function convertToJnow(
  { clock }: Observation,
  j2000: EquatorialCoordinates,
): EquatorialCoordinates {
  return rotateCoordinates(j2000, Astronomy.Rotation_EQJ_EQD(clock.now()));
}

export function convertToJ2000(
  { clock }: Observation,
  jnow: EquatorialCoordinates,
): EquatorialCoordinates {
  return rotateCoordinates(jnow, Astronomy.Rotation_EQD_EQJ(clock.now()));
}

/** Both positions must be in the same epoch. */
export function getSeparationDeg(
  first: EquatorialCoordinates,
  second: EquatorialCoordinates,
): number {
  return Astronomy.AngleBetween(createVector(first), createVector(second));
}

export function createObserver(site: SimulatedSite): Astronomy.Observer {
  return new Astronomy.Observer(
    site.latitudeDeg,
    site.longitudeDeg,
    site.elevationM,
  );
}

export function getLocalSiderealHours({ site, clock }: Observation): number {
  return wrapPositive(
    Astronomy.SiderealTime(clock.now()) + site.longitudeDeg / DEGREES_PER_HOUR,
    24,
  );
}

/** Negative east of the meridian. */
export function getHourAngleHours(
  observation: Observation,
  jnow: EquatorialCoordinates,
): number {
  return wrapSigned(getLocalSiderealHours(observation) - jnow.raHours, 24);
}

/** Without refraction; azimuth runs from north through east. */
export function convertToHorizontal(
  { site, clock }: Observation,
  jnow: EquatorialCoordinates,
) {
  const { altitude, azimuth } = Astronomy.Horizon(
    clock.now(),
    createObserver(site),
    jnow.raHours,
    jnow.decDeg,
  );
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** Returns the custom horizon sorted by azimuth, with points at 0° and 360°. */
export function getHorizonProfile({
  horizon,
}: Pick<SimulatorSettings, 'horizon'>) {
  const getDistanceFromNorthDeg = (azimuthDeg: number) =>
    Math.abs(wrapSigned(azimuthDeg, 360));
  const [northernmost] = horizon.toSorted(
    (first, second) =>
      getDistanceFromNorthDeg(first.azimuthDeg) -
      getDistanceFromNorthDeg(second.azimuthDeg),
  );
  if (!northernmost) return [];

  const missingEnds = [0, 360]
    .filter((azimuthDeg) =>
      horizon.every((point) => point.azimuthDeg !== azimuthDeg),
    )
    .map((azimuthDeg) => ({ ...northernmost, azimuthDeg }));
  return [...horizon, ...missingEnds].sort(
    (first, second) => first.azimuthDeg - second.azimuthDeg,
  );
}

export function getHorizonAltitudeDeg(
  settings: Pick<SimulatorSettings, 'horizon'>,
  azimuthDeg: number,
): number {
  const profile = getHorizonProfile(settings);
  const before = profile.findLast((point) => point.azimuthDeg <= azimuthDeg);
  const after = profile.find((point) => point.azimuthDeg > azimuthDeg);
  if (!before || !after) return 0;

  const fraction =
    (azimuthDeg - before.azimuthDeg) / (after.azimuthDeg - before.azimuthDeg);
  return interpolateValue(before.altitudeDeg, after.altitudeDeg, fraction);
}
