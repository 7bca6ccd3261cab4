import type { RigProfile } from '../../rig-protocol/profile.schemas.ts';
import { SUNRISE_ALTITUDE_DEG } from '../../rig-protocol/twilight.ts';
import {
  type EquatorialPosition,
  getHorizontalPosition,
  getSeparationDeg,
  getSunAltitudeDeg,
  getSunPosition,
} from './coordinates.ts';

const MIN_SUN_SEPARATION_DEG = 20;

function getHorizonAltitudeDeg(
  horizon: RigProfile['horizon'],
  azDeg: number,
): number {
  const before = horizon.findLast((point) => point.azDeg <= azDeg);
  const after = horizon.find((point) => point.azDeg > azDeg);
  if (!before || !after) return (before ?? after)?.altDeg ?? 0;
  const fraction = (azDeg - before.azDeg) / (after.azDeg - before.azDeg);
  return before.altDeg + fraction * (after.altDeg - before.altDeg);
}

/** Returns, in the user's words, why the mount must not slew to `target`; null when it may. */
export function findSlewProblem(
  target: EquatorialPosition & { targetName: string },
  { site, horizon }: Pick<RigProfile, 'site' | 'horizon'>,
  time: Date,
): string | null {
  const { targetName } = target;
  if (!site) {
    return `Set your latitude and longitude in N.I.N.A.'s options, so that Culmina can check that ${targetName} is above your horizon.`;
  }

  const { altDeg, azDeg } = getHorizontalPosition(target, site, time);
  const depthDeg = getHorizonAltitudeDeg(horizon, azDeg) - altDeg;
  if (depthDeg > 0) {
    const depth = depthDeg < 1 ? 'just' : `${Math.round(depthDeg)}°`;
    return `${targetName} is ${depth} below your horizon.`;
  }

  const separationDeg = getSeparationDeg(target, getSunPosition(time));
  const isSunUp = getSunAltitudeDeg(site, time) > SUNRISE_ALTITUDE_DEG;
  if (isSunUp && separationDeg < MIN_SUN_SEPARATION_DEG) {
    return `${targetName} is only ${Math.floor(separationDeg)}° from the sun. Culmina keeps at least ${MIN_SUN_SEPARATION_DEG}° away.`;
  }
  return null;
}
