import { setImmediate, setTimeout } from 'node:timers/promises';

import type { Rig } from '../rig.ts';

/** Longest real delay before a wait notices a change of `timeScale` or of its predicate. */
const POLL_INTERVAL_MS = 50;

type ProgressListener = (fraction: number) => void;

export async function waitSimulatedTime(
  rig: Rig,
  durationSec: number,
  signal: AbortSignal,
  onProgress?: ProgressListener,
): Promise<void> {
  let remainingSec = durationSec;
  const getRemainingRealMs = () =>
    (remainingSec * 1000) / rig.settings.timeScale;

  while (getRemainingRealMs() >= 1) {
    const delayMs = Math.min(getRemainingRealMs(), POLL_INTERVAL_MS);
    remainingSec -= (delayMs / 1000) * rig.settings.timeScale;
    await setTimeout(delayMs, undefined, { signal });
    onProgress?.(1 - remainingSec / durationSec);
  }
  await setImmediate(undefined, { signal });
  onProgress?.(1);
}

/** Waits like `waitSimulatedTime`, after any `holdMotion` has been released. */
export async function waitForMotion(
  rig: Rig,
  durationSec: number,
  signal: AbortSignal,
  onProgress?: ProgressListener,
): Promise<void> {
  await rig.motionGate.waitForRelease(signal);
  await waitSimulatedTime(rig, durationSec, signal, onProgress);
}

export async function waitUntil(
  isDone: () => boolean,
  signal: AbortSignal,
): Promise<void> {
  while (!isDone()) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Returns exactly `to` at fraction 1. */
export function interpolateValue(
  from: number,
  to: number,
  fraction: number,
): number {
  return from * (1 - fraction) + to * fraction;
}
