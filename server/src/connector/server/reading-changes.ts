import { isDeepStrictEqual } from 'node:util';

import type { DeviceReading } from '../../rig-protocol/devices.schemas.ts';

const COUNTDOWN_TOLERANCE_SEC = 4;

function splitCountdown(reading: DeviceReading) {
  if (reading.kind === 'camera' && reading.status) {
    const { exposureRemainingSec, ...status } = reading.status;
    return { countdownSec: exposureRemainingSec, rest: { ...reading, status } };
  }
  if (reading.kind === 'mount' && reading.status) {
    const { timeToFlipSec, ...status } = reading.status;
    return { countdownSec: timeToFlipSec, rest: { ...reading, status } };
  }
  return { countdownSec: null, rest: reading };
}

/** A countdown that merely ran on is no change, because the phone counts by itself. */
export function hasReadingChanged(
  previousReading: DeviceReading,
  currentReading: DeviceReading,
  elapsedSec: number,
): boolean {
  const previous = splitCountdown(previousReading);
  const current = splitCountdown(currentReading);
  if (!isDeepStrictEqual(previous.rest, current.rest)) return true;
  if (previous.countdownSec === current.countdownSec) return false;
  if (previous.countdownSec === null || current.countdownSec === null)
    return true;
  const expectedSec = previous.countdownSec - elapsedSec;
  return Math.abs(current.countdownSec - expectedSec) > COUNTDOWN_TOLERANCE_SEC;
}
