import type { Clock } from './rig-protocol/clock.ts';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(time: Date | string, durationMs: number): Date {
  return new Date(new Date(time).getTime() + durationMs);
}

export function getElapsedMs(clock: Clock, since: string): number {
  return clock.now().getTime() - Date.parse(since);
}

/** Limits a timestamp of the rig, whose clock may be ahead, to the present. */
export function clampToPresent(clock: Clock, rigTime: string): Date {
  return new Date(Math.min(Date.parse(rigTime), clock.now().getTime()));
}
