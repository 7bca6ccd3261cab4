import {
  COMMAND_COMPLETION_TIMEOUTS_MS,
  HEARTBEAT_INTERVAL_MS,
} from '../rig-protocol/timeouts.ts';

export const DEFAULT_TIMINGS = {
  devicePollIntervalMs: 2500,
  sequencePollIntervalMs: 5000,
  guideGraphPollIntervalMs: 7500,
  logPollIntervalMs: 20_000,
  profilePollIntervalMs: 60_000,
  /** Socket events prompt a read of both histories; this interval covers a lost event. */
  historyPollIntervalMs: 60_000,
  /** Polling slows down above this rate, which leaves room for frames and commands. */
  pollingLimitPerMinute: 66,
  ninaRequestTimeoutMs: 10_000,
  ninaReconnectDelayMs: 2000,
  /** N.I.N.A. caches device values for 2 s and saves frames in the background. */
  settleDelayMs: 3000,
  /** N.I.N.A. validates the open sequence every 5 s. */
  validationDelayMs: 5500,
  /** A command fails when its device is neither busy nor in the expected state for this long. */
  deviceIdleTimeoutMs: 15_000,
  autofocusIdleTimeoutMs: 150_000,
  polarAlignmentIdleTimeoutMs: 90_000,
  endConfirmationTimeoutMs: 25 * 60_000,
  commandTimeoutsMs: COMMAND_COMPLETION_TIMEOUTS_MS,
  heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
  serverRequestTimeoutMs: 60_000,
  minRetryDelayMs: 1000,
  maxRetryDelayMs: 30_000,
};

export type Timings = typeof DEFAULT_TIMINGS;
