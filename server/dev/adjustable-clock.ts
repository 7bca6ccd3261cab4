import type { Clock } from '../src/rig-protocol/clock.ts';

export interface AdjustableClock extends Clock {
  setTime: (time: Date) => void;
  advanceTime: (durationMs: number) => void;
}

/** Creates a clock that runs at real speed from `startTime` and can jump. */
export function createAdjustableClock(startTime: Date): AdjustableClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime: (time) => {
      offsetMs = time.getTime() - Date.now();
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
