import {
  createRandomGenerator,
  type RandomGenerator,
  sampleGaussian,
} from '../../../src/math/random.ts';
import { emitEvent, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { waitSimulatedTime } from '../time/simulated-time.ts';
import { isConnected } from './connection.ts';
import { areStarsVisible } from './observatory.ts';

export const GUIDE_HISTORY_SIZE = 100;

const GUIDE_STEP_INTERVAL_MS = 2000;
const CALIBRATION_DURATION_SEC = 60;
const SETTLE_DURATION_SEC = 10;
const SETTLE_STEP_COUNT = 5;
const CLEAR_SKY_RMS_PX = 0.28;
const TRAILED_RMS_FACTOR = 6;
const RMS_VARIATION = 0.3;
const STEP_RANDOM_SEED = 2;
const DITHER_RANGE_PX = 12;

export interface GuideStep {
  id: number;
  raPx: number;
  decPx: number;
  isDither: boolean;
}

export interface GuiderState {
  phase: 'Stopped' | 'Calibrating' | 'Looping' | 'Guiding';
  steps: GuideStep[];
  lastStepAtMs: number;
  /** Separate from the rig's generator, so that polling the guider changes no frame. */
  getStepRandom: RandomGenerator;
  /** Offset of the field, in pixels of the imaging camera. */
  ditherOffsetPx: { x: number; y: number };
}

export function createGuiderState(): GuiderState {
  return {
    phase: 'Stopped',
    steps: [],
    lastStepAtMs: 0,
    getStepRandom: createRandomGenerator(STEP_RANDOM_SEED),
    ditherOffsetPx: { x: 0, y: 0 },
  };
}

export function isGuiding(rig: Rig): boolean {
  return isConnected(rig, 'guider') && rig.guider.phase === 'Guiding';
}

export function hasGuideStar(rig: Rig): boolean {
  return (
    !rig.faults.failsGuiding && areStarsVisible(rig) && !rig.mount.isParked
  );
}

function getMeanRmsPx({ sky }: Rig): number {
  const cloudFactor = 2 - sky.transparency;
  return (
    CLEAR_SKY_RMS_PX * cloudFactor * (sky.isTrailed ? TRAILED_RMS_FACTOR : 1)
  );
}

/** Returns the total RMS of one exposure in guide pixels; 0 when unguided. */
export function sampleGuidingRmsPx(rig: Rig): number {
  return isGuiding(rig)
    ? getMeanRmsPx(rig) * (1 + RMS_VARIATION * (rig.getRandom() - 0.5))
    : 0;
}

function addGuideStep({ guider }: Rig, step: Omit<GuideStep, 'id'>): void {
  guider.steps.push({ ...step, id: (guider.steps.at(-1)?.id ?? 0) + 1 });
  guider.steps = guider.steps.slice(-GUIDE_HISTORY_SIZE);
}

function addRandomGuideSteps(rig: Rig, stepCount: number): void {
  const sampleErrorPx = () =>
    sampleGaussian(rig.guider.getStepRandom) * getMeanRmsPx(rig);
  for (let index = 0; index < stepCount; index++) {
    addGuideStep(rig, {
      raPx: 0.8 * sampleErrorPx(),
      decPx: 0.6 * sampleErrorPx(),
      isDither: false,
    });
  }
  rig.guider.lastStepAtMs = rig.settings.clock.now().getTime();
}

/** Returns the latest steps, after adding those that have become due since the last call. */
export function collectGuideSteps(rig: Rig): GuideStep[] {
  const dueCount = Math.floor(
    (rig.settings.clock.now().getTime() - rig.guider.lastStepAtMs) /
      GUIDE_STEP_INTERVAL_MS,
  );
  if (dueCount > 0 && isGuiding(rig) && hasGuideStar(rig))
    addRandomGuideSteps(rig, Math.min(dueCount, GUIDE_HISTORY_SIZE));
  return rig.guider.steps;
}

/** Resolves with whether guiding started. */
export async function beginGuiding(
  rig: Rig,
  isCalibrating: boolean,
  signal: AbortSignal,
): Promise<boolean> {
  if (isGuiding(rig) && hasGuideStar(rig) && !isCalibrating) return true;

  rig.guider.phase = isCalibrating ? 'Calibrating' : 'Looping';
  try {
    await waitSimulatedTime(
      rig,
      isCalibrating ? CALIBRATION_DURATION_SEC : SETTLE_DURATION_SEC,
      signal,
    );
  } finally {
    rig.guider.phase = 'Looping';
  }
  if (!hasGuideStar(rig)) {
    writeLog(rig, 'ERROR', 'PHD2Guider.cs', 'Failed to select a guide star');
    return false;
  }
  rig.guider.phase = 'Guiding';
  addRandomGuideSteps(rig, SETTLE_STEP_COUNT);
  emitEvent(rig, 'GUIDER-START');
  return true;
}

export function endGuiding(rig: Rig): void {
  if (!isConnected(rig, 'guider') || rig.guider.phase === 'Stopped') return;
  rig.guider.phase = 'Stopped';
  emitEvent(rig, 'GUIDER-STOP');
}

/** Stops guiding for `task`, and resumes it if the task succeeds. */
export async function runWithoutGuiding(
  rig: Rig,
  signal: AbortSignal,
  task: () => Promise<unknown>,
): Promise<void> {
  const wasGuiding = isGuiding(rig);
  endGuiding(rig);
  await task();
  if (wasGuiding) await beginGuiding(rig, false, signal);
}

export async function ditherField(
  rig: Rig,
  signal: AbortSignal,
): Promise<void> {
  if (!isGuiding(rig)) return;

  const sampleOffsetPx = () => (rig.getRandom() - 0.5) * DITHER_RANGE_PX;
  rig.guider.ditherOffsetPx = { x: sampleOffsetPx(), y: sampleOffsetPx() };
  collectGuideSteps(rig);
  addGuideStep(rig, { raPx: 0, decPx: 0, isDither: true });
  await waitSimulatedTime(rig, SETTLE_DURATION_SEC, signal);
  addRandomGuideSteps(rig, SETTLE_STEP_COUNT);
  emitEvent(rig, 'GUIDER-DITHER');
}
