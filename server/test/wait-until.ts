import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `checkCondition` until it is true. For helpers and benchmarks; tests use `expect.poll`. */
export async function waitUntil(
  checkCondition: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() > deadlineMs)
      throw new Error(
        `Condition still false after ${timeoutMs} ms: ${checkCondition.toString()}`,
      );
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
