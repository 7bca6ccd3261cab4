import { emitEvent, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { EquatorialCoordinates, SlewTarget } from '../simulator.types.ts';
import { wrapPositive, wrapSigned } from '../sky/angles.ts';
import { convertToJnow, getSeparationDeg } from '../sky/coordinates.ts';
import { runInterruptible } from '../time/cancellation.ts';
import { interpolateValue, waitForMotion } from '../time/simulated-time.ts';
import {
  applyTrackingMode,
  getJnowPosition,
  getNaturalPierSide,
  getPolePosition,
  setJnowPosition,
} from './mount-state.ts';

/** A shorter slew only corrects the pointing, and keeps the pier side. */
const MIN_NEW_TARGET_DISTANCE_DEG = 1;
const UNPARK_DURATION_SEC = 2;

export function logMountError(rig: Rig, message: string): void {
  writeLog(rig, 'ERROR', 'TelescopeVM.cs', message);
}

async function moveAxes(
  rig: Rig,
  destination: EquatorialCoordinates,
  signal: AbortSignal,
): Promise<void> {
  const { mount } = rig;
  const start = getJnowPosition(rig);
  const raDistanceHours = wrapSigned(destination.raHours - start.raHours, 24);
  mount.isAtHome = false;
  await waitForMotion(rig, mount.slewDurationSec, signal, (fraction) => {
    setJnowPosition(rig, {
      raHours: wrapPositive(start.raHours + raDistanceHours * fraction, 24),
      decDeg: interpolateValue(start.decDeg, destination.decDeg, fraction),
    });
  });
  if (getSeparationDeg(start, destination) < MIN_NEW_TARGET_DISTANCE_DEG)
    return;

  mount.pierSide = getNaturalPierSide(rig, destination);
  if (mount.forcedFlip === 'done') mount.forcedFlip = 'none';
}

/** Waits for earlier slews, then moves. Resolves with false when `stopSlew` ended the motion. */
export function slewToJnow(
  rig: Rig,
  destination: EquatorialCoordinates,
  signal: AbortSignal,
): Promise<boolean> {
  return rig.mount.queueSlew(async () => {
    const stop = new AbortController();
    rig.mount.slew = { destination, stop };
    try {
      return await runInterruptible(stop, signal, (slewSignal) =>
        moveAxes(rig, destination, slewSignal),
      );
    } finally {
      rig.mount.slew = null;
    }
  });
}

export function stopSlew(rig: Rig): void {
  rig.mount.slew?.stop.abort();
}

/** Checks no altitude, and resolves with true even when the driver rejects the slew. */
export async function slewToTarget(
  rig: Rig,
  target: SlewTarget,
  signal: AbortSignal,
): Promise<boolean> {
  if (rig.mount.isParked) throw new Error('Telescope is parked');

  rig.mount.lastSlewTarget = target;
  if (rig.faults.rejectsSlew) {
    writeLog(
      rig,
      'ERROR',
      'AscomTelescope.cs',
      'ASCOM.InvalidOperationException: Slew target is outside the mount limits',
    );
    return true;
  }
  applyTrackingMode(rig, 'Sidereal');
  return slewToJnow(rig, convertToJnow(rig.settings, target), signal);
}

async function stopNearPole(
  rig: Rig,
  poleDistanceDeg: number,
  signal: AbortSignal,
): Promise<boolean> {
  const hasArrived = await slewToJnow(
    rig,
    getPolePosition(rig.settings, poleDistanceDeg),
    signal,
  );
  if (hasArrived) applyTrackingMode(rig, 'Stopped');
  return hasArrived;
}

/** Resolves with N.I.N.A.'s own verdict, which says little about `AtPark`. */
export async function moveToPark(
  rig: Rig,
  signal: AbortSignal,
): Promise<boolean> {
  if (rig.mount.isParked) return true;

  stopSlew(rig);
  if (!rig.settings.equipment.canPark) {
    await stopNearPole(rig, 1, signal);
    logMountError(
      rig,
      'Failed to park: the mount cannot park, and tracking was stopped instead',
    );
    return false;
  }
  if (rig.faults.rejectsPark) {
    writeLog(
      rig,
      'ERROR',
      'AscomTelescope.cs',
      'ASCOM.DriverException: Park position is not set',
    );
  } else {
    rig.mount.isParked = await stopNearPole(rig, 0, signal);
  }
  emitEvent(rig, 'MOUNT-PARKED');
  return true;
}

export async function leavePark(rig: Rig, signal: AbortSignal): Promise<void> {
  if (!rig.mount.isParked) return;
  if (rig.faults.rejectsUnpark)
    throw new Error('Unpark refused because the dome shutter is not open');

  await waitForMotion(rig, UNPARK_DURATION_SEC, signal);
  rig.mount.isParked = false;
  emitEvent(rig, 'MOUNT-UNPARKED');
}

export async function moveToHome(rig: Rig, signal: AbortSignal): Promise<void> {
  if (rig.mount.isParked) throw new Error('Telescope is parked');

  rig.mount.isAtHome = await stopNearPole(rig, 0, signal);
  if (rig.mount.isAtHome) emitEvent(rig, 'MOUNT-HOMED');
}
