import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { wrapPositive, wrapSigned } from '../sky/angles.ts';
import { waitForMotion } from '../time/simulated-time.ts';

const ROTATION_DURATION_SEC = 8;

export interface RotatorState {
  mechanicalDeg: number;
  /** Sky angle minus mechanical angle at the last sync; null before the first. */
  syncOffsetDeg: number | null;
  isMoving: boolean;
}

/** Position angle of the frame's top edge, east of north. A meridian flip adds 180°. */
export function getFrameRotationDeg({ rotator, mount }: Rig): number {
  return wrapPositive(
    rotator.mechanicalDeg + (mount.pierSide === 'pierEast' ? 180 : 0),
    360,
  );
}

function getReportedPositionDeg({ rotator }: Rig): number {
  return wrapPositive(
    rotator.mechanicalDeg + (rotator.syncOffsetDeg ?? 0),
    360,
  );
}

export function syncRotator(rig: Rig): void {
  rig.rotator.syncOffsetDeg =
    getFrameRotationDeg(rig) - rig.rotator.mechanicalDeg;
  emitEvent(rig, 'ROTATOR-SYNCED');
}

/** `positionDeg` is a sky angle once the rotator is synced, and mechanical before. */
export async function moveRotatorTo(
  rig: Rig,
  positionDeg: number,
  signal: AbortSignal,
): Promise<void> {
  const { rotator } = rig;
  const startPositionDeg = getReportedPositionDeg(rig);
  const startMechanicalDeg = rotator.mechanicalDeg;
  const distanceDeg = wrapSigned(positionDeg - startPositionDeg, 360);
  rotator.isMoving = true;
  try {
    await waitForMotion(rig, ROTATION_DURATION_SEC, signal, (fraction) => {
      rotator.mechanicalDeg = wrapPositive(
        startMechanicalDeg + distanceDeg * fraction,
        360,
      );
    });
  } finally {
    rotator.isMoving = false;
  }
  emitEvent(rig, 'ROTATOR-MOVED', {
    From: startPositionDeg,
    To: getReportedPositionDeg(rig),
  });
}

export function buildRotatorInfo(rig: Rig) {
  return {
    Name: 'Simulated rotator',
    CanReverse: true,
    Reverse: false,
    MechanicalPosition: rig.rotator.mechanicalDeg,
    Position: getReportedPositionDeg(rig),
    StepSize: 0.01,
    IsMoving: rig.rotator.isMoving,
    Synced: rig.rotator.syncOffsetDeg !== null,
  };
}
