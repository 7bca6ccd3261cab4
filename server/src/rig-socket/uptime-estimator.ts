/** Few enough that drift between the two clocks does not accumulate. */
const SAMPLE_COUNT = 6;

interface UptimeEstimator {
  addSample: (uptimeMs: number) => void;
  /** A lower bound of the connector's uptime now; 0 before the first sample. */
  estimateUptimeMs: () => number;
}

/** Follows the connector's monotonic clock, trusting the recent heartbeat that was delayed least. */
export function createUptimeEstimator(
  getMonotonicMs = () => performance.now(),
): UptimeEstimator {
  let offsetsMs: number[] = [];
  return {
    addSample: (uptimeMs) => {
      offsetsMs = [...offsetsMs, uptimeMs - getMonotonicMs()].slice(
        -SAMPLE_COUNT,
      );
    },
    estimateUptimeMs: () =>
      offsetsMs.length === 0 ? 0 : getMonotonicMs() + Math.max(...offsetsMs),
  };
}
