import { sumBy } from '@/helpers/sum-by';
import { SECOND_MS } from '@/helpers/time-units';

import type { TimeSpan } from './astronomy.types';

export const isWithinSpan = (timeMs: number, { startMs, endMs }: TimeSpan) =>
  timeMs >= startMs && timeMs <= endMs;

export const sumDurationsSec = (spans: TimeSpan[]) =>
  sumBy(spans, ({ startMs, endMs }) => endMs - startMs) / SECOND_MS;

/** The parts of `spans` that lie within `limit`. */
export const clipSpans = (spans: TimeSpan[], limit: TimeSpan): TimeSpan[] =>
  spans
    .map((span) => ({
      startMs: Math.max(span.startMs, limit.startMs),
      endMs: Math.min(span.endMs, limit.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);

/** Both ends of `span`, and every multiple of `intervalMs` between them. */
export const listSampleTimes = (
  { startMs, endMs }: TimeSpan,
  intervalMs: number,
) => {
  const timesMs = [startMs];
  const firstMultipleMs = (Math.floor(startMs / intervalMs) + 1) * intervalMs;
  for (let timeMs = firstMultipleMs; timeMs < endMs; timeMs += intervalMs)
    timesMs.push(timeMs);
  return [...timesMs, endMs];
};

/** The spans in which `getValue` is positive; a change of sign is interpolated between its samples. */
export const findPositiveSpans = <Sample extends { timeMs: number }>(
  samples: Sample[],
  getValue: (sample: Sample) => number,
) => {
  const spans: TimeSpan[] = [];
  let startMs: number | null = null;
  let previousTimeMs = samples[0]?.timeMs ?? 0;
  let previousValue = 0;

  for (const sample of samples) {
    const value = getValue(sample);
    const isPositive = value > 0;
    if (isPositive !== (startMs !== null)) {
      const crossingMs =
        previousTimeMs +
        ((sample.timeMs - previousTimeMs) * previousValue) /
          (previousValue - value);
      if (startMs !== null) spans.push({ startMs, endMs: crossingMs });
      startMs = isPositive ? crossingMs : null;
    }
    previousTimeMs = sample.timeMs;
    previousValue = value;
  }

  return startMs === null
    ? spans
    : [...spans, { startMs, endMs: previousTimeMs }];
};
