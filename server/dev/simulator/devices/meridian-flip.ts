import { emitEvent, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { wrapPositive } from '../sky/angles.ts';
import { getHourAngleHours } from '../sky/coordinates.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import { SOLVE_DURATION_SEC, solveField } from './centering.ts';
import { runWithoutGuiding } from './guider.ts';
import { logMountError, slewToJnow } from './mount-motion.ts';
import {
  applyTrackingMode,
  getJnowPosition,
  getNaturalPierSide,
  isTracking,
} from './mount-state.ts';

export const FLIP_SETTINGS = {
  MinutesAfterMeridian: 5,
  MaxMinutesAfterMeridian: 10,
  Recenter: true,
  UseSideOfPier: true,
};

const MAX_RETRY_COUNT = 20;
const RETRY_DELAY_SEC = 60;

function getMinutesPastMeridian(rig: Rig): number {
  return getHourAngleHours(rig.settings, getJnowPosition(rig)) * 60;
}

function isOnWrongPierSide(rig: Rig): boolean {
  const { forcedFlip, pierSide } = rig.mount;
  if (forcedFlip !== 'none') return forcedFlip === 'due';
  return pierSide !== getNaturalPierSide(rig, getJnowPosition(rig));
}

export function getHoursToFlip(rig: Rig): number {
  if (!isTracking(rig)) return 24;

  const hours = wrapPositive(
    (FLIP_SETTINGS.MaxMinutesAfterMeridian - getMinutesPastMeridian(rig)) / 60,
    12,
  );
  const hasJustFlipped = hours < 1 && rig.mount.pierSide === 'pierEast';
  return hasJustFlipped ? hours + 12 : hours;
}

export function isFlipDue(rig: Rig): boolean {
  if (!isTracking(rig) || !isOnWrongPierSide(rig)) return false;
  return (
    rig.mount.forcedFlip === 'due' ||
    getMinutesPastMeridian(rig) >= FLIP_SETTINGS.MinutesAfterMeridian
  );
}

/** The mechanical flip alone: no events, no guiding pause and no recentering. */
export async function changePierSide(
  rig: Rig,
  signal: AbortSignal,
): Promise<void> {
  const { mount } = rig;
  applyTrackingMode(rig, 'Sidereal');
  if (!isOnWrongPierSide(rig)) {
    writeLog(
      rig,
      'INFO',
      'AscomTelescope.cs',
      `Current side of pier is ${mount.pierSide}. No flip is required`,
    );
    return;
  }
  for (let retryCount = 0; rig.faults.rejectsFlip; retryCount++) {
    logMountError(rig, 'Meridian flip slew failed');
    if (retryCount === MAX_RETRY_COUNT) return;
    await waitSimulatedTime(rig, RETRY_DELAY_SEC, signal);
  }
  if (!(await slewToJnow(rig, getJnowPosition(rig), signal))) return;

  mount.pierSide = mount.pierSide === 'pierWest' ? 'pierEast' : 'pierWest';
  if (mount.forcedFlip === 'due') mount.forcedFlip = 'done';
}

/** The procedure of `MeridianFlipTrigger`. Its closing event does not say whether it succeeded. */
export async function runFlipProcedure(
  rig: Rig,
  signal: AbortSignal,
): Promise<void> {
  emitEvent(rig, 'MOUNT-BEFORE-FLIP');
  try {
    await runWithoutGuiding(rig, signal, async () => {
      await changePierSide(rig, signal);
      await waitSimulatedTime(rig, SOLVE_DURATION_SEC, signal);
      solveField(rig);
    });
  } finally {
    emitEvent(rig, 'MOUNT-AFTER-FLIP');
  }
}
