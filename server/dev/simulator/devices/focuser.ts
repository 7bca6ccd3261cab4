import type { DateTime } from 'luxon';

import type { Rig } from '../rig.ts';
import { getRigTime } from '../time/rig-time.ts';
import { interpolateValue, waitForMotion } from '../time/simulated-time.ts';
import type { AutofocusRun } from './autofocus.ts';
import { getAirTemperatureC } from './observatory.ts';

const BEST_POSITION_AT_ZERO_C = 12_300;
const DRIFT_STEPS_PER_C = 18;
const DEFOCUS_STEPS_PER_PX = 100;
const FOCUSED_HFR_PX = 1.6;
const MAX_HFR_PX = 12;
const SEEING_VARIATION = 0.08;
const MOVE_DURATION_SEC = 3;

export interface FocuserState {
  position: number;
  isMoving: boolean;
  /** Outlasts a restart, because N.I.N.A. reads its report from disk. */
  lastAutofocus: AutofocusRun | null;
}

export function getBestFocusPosition(localTime: DateTime): number {
  return Math.round(
    BEST_POSITION_AT_ZERO_C + DRIFT_STEPS_PER_C * getAirTemperatureC(localTime),
  );
}

export function createFocuserState(startedAt: DateTime): FocuserState {
  return {
    position: getBestFocusPosition(startedAt),
    isMoving: false,
    lastAutofocus: null,
  };
}

/** Returns the HFR at the current focuser position, with random seeing. */
export function sampleHfrPx(rig: Rig): number {
  const defocusPx =
    (rig.focuser.position - getBestFocusPosition(getRigTime(rig))) /
    DEFOCUS_STEPS_PER_PX;
  const seeingPx =
    FOCUSED_HFR_PX * (1 + SEEING_VARIATION * (rig.getRandom() - 0.5));
  return Math.min(Math.hypot(seeingPx, defocusPx), MAX_HFR_PX);
}

export async function moveFocuserTo(
  rig: Rig,
  position: number,
  signal: AbortSignal,
): Promise<void> {
  const { focuser } = rig;
  const startPosition = focuser.position;
  focuser.isMoving = true;
  try {
    await waitForMotion(rig, MOVE_DURATION_SEC, signal, (fraction) => {
      focuser.position = Math.round(
        interpolateValue(startPosition, position, fraction),
      );
    });
  } finally {
    focuser.isMoving = false;
  }
}

export function buildFocuserInfo(rig: Rig) {
  return {
    Name: 'Simulated focuser',
    Position: rig.focuser.position,
    StepSize: 4,
    Temperature: getAirTemperatureC(getRigTime(rig)),
    IsMoving: rig.focuser.isMoving,
    IsSettling: false,
    TempComp: false,
    TempCompAvailable: false,
  };
}
