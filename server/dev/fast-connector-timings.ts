import type { Timings } from '../src/connector/timings.ts';

/** Connector timings for a simulator that runs faster than real time. */
export const FAST_TIMINGS: Partial<Timings> = {
  devicePollIntervalMs: 100,
  sequencePollIntervalMs: 200,
  guideGraphPollIntervalMs: 500,
  logPollIntervalMs: 500,
  profilePollIntervalMs: 2000,
  historyPollIntervalMs: 1000,
  pollingLimitPerMinute: Infinity,
  ninaReconnectDelayMs: 100,
  settleDelayMs: 50,
  validationDelayMs: 0,
  deviceIdleTimeoutMs: 2000,
  minRetryDelayMs: 50,
  maxRetryDelayMs: 500,
};
