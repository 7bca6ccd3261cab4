import { emitLogEvent, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { SlewTarget } from '../simulator.types.ts';
import { formatDegrees, formatHours, wrapSigned } from '../sky/angles.ts';
import { getSeparationDeg } from '../sky/coordinates.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import { isConnected } from './connection.ts';
import { runWithoutGuiding } from './guider.ts';
import { slewToTarget } from './mount-motion.ts';
import { getJ2000Position } from './mount-state.ts';
import { areStarsVisible } from './observatory.ts';
import { getFrameRotationDeg, moveRotatorTo, syncRotator } from './rotator.ts';

export const SOLVE_DURATION_SEC = 5;

const MAX_ATTEMPT_COUNT = 10;
const SOLVE_RETRY_DELAY_SEC = 120;
const POSITION_TOLERANCE_DEG = 1 / 60;
const ROTATION_TOLERANCE_DEG = 1;

/** Solves one exposure and logs the outcome, for which N.I.N.A. has no success event. */
export function solveField(rig: Rig): boolean {
  const logOutcome = (message: string) =>
    writeLog(rig, 'INFO', 'ImageSolver.cs', message);
  rig.sockets.emit('/v2/socket', { Event: 'IMAGE-PREPARED' });
  if (rig.faults.failsPlateSolve || !areStarsVisible(rig)) {
    // The blind solver, which runs as a fallback, logs the outcome again.
    logOutcome('Platesolve failed');
    logOutcome('Platesolve failed');
    emitLogEvent(rig, 'ERROR-PLATESOLVE');
    return false;
  }
  const { raHours, decDeg } = getJ2000Position(rig);
  logOutcome(
    `Platesolve successful: Coordinates: RA: ${formatHours(raHours)}; Dec: ${formatDegrees(decDeg)}; Epoch: J2000 - Position Angle: ${getFrameRotationDeg(rig).toFixed(2)}`,
  );
  return true;
}

async function solveWithRetries(rig: Rig, signal: AbortSignal): Promise<void> {
  if (!isConnected(rig, 'camera')) throw new Error('Camera not connected');

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await waitSimulatedTime(
      rig,
      attemptIndex === 0 ? SOLVE_DURATION_SEC : SOLVE_RETRY_DELAY_SEC,
      signal,
    );
    if (solveField(rig)) return;
  }
  throw new Error('Platesolve failed');
}

/** Takes the nearer of `rotationDeg` and `rotationDeg` + 180°, which frame the same field. */
async function rotateField(
  rig: Rig,
  rotationDeg: number,
  signal: AbortSignal,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await solveWithRetries(rig, signal);
    const hasRotator = isConnected(rig, 'rotator');
    if (hasRotator) syncRotator(rig);

    const errorDeg = wrapSigned(rotationDeg - getFrameRotationDeg(rig), 180);
    if (Math.abs(errorDeg) <= ROTATION_TOLERANCE_DEG) return;
    if (hasRotator)
      await moveRotatorTo(rig, getFrameRotationDeg(rig) + errorDeg, signal);
  }
  throw new Error(`Rotation failed after ${MAX_ATTEMPT_COUNT} attempts`);
}

async function correctPointing(
  rig: Rig,
  target: SlewTarget,
  signal: AbortSignal,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await solveWithRetries(rig, signal);
    if (
      getSeparationDeg(getJ2000Position(rig), target) <= POSITION_TOLERANCE_DEG
    )
      return;
    await slewToTarget(rig, target, signal);
  }
  throw new Error(`Centering failed after ${MAX_ATTEMPT_COUNT} attempts`);
}

export async function centerOnTarget(
  rig: Rig,
  target: SlewTarget,
  signal: AbortSignal,
): Promise<void> {
  await runWithoutGuiding(rig, signal, async () => {
    await slewToTarget(rig, target, signal);
    if (target.rotationDeg !== null)
      await rotateField(rig, target.rotationDeg, signal);
    await correctPointing(rig, target, signal);
  });
}
