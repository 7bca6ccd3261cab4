import {
  type AxisRange,
  getAxisFraction,
} from '@/components/charts/plot-scale';
import type { TimelinePoint } from '@/helpers/frame-timeline';
import { MINUTE_MS } from '@/helpers/time-units';

import type { ChartMetric } from './chart-metrics';

/** About one bucket per 5 pt of a phone's plot. */
const BUCKET_COUNT = 60;
/** A pause is an interval of at least MIN_PAUSE_MS that is PAUSE_FACTOR times the median one. */
const MIN_PAUSE_MS = 20 * MINUTE_MS;
const PAUSE_FACTOR = 4;

export interface ChartSample {
  /** The position on the time axis, from 0 to 1. */
  x: number;
  value: number;
  isFlagged: boolean;
}

export interface TimeAxis extends AxisRange {
  /** A longer interval between two frames breaks the line. */
  maxIntervalMs: number;
}

/** The axis from the first to the last of `points`, in milliseconds since the epoch. */
export const createTimeAxis = (points: TimelinePoint[]): TimeAxis => {
  const intervalsMs = points
    .slice(1)
    .map((point, index) => point.timeMs - (points[index] ?? point).timeMs);
  const medianIntervalMs =
    intervalsMs.sort((first, second) => first - second)[
      Math.floor(intervalsMs.length / 2)
    ] ?? 0;

  return {
    min: points[0]?.timeMs ?? 0,
    max: points.at(-1)?.timeMs ?? 0,
    maxIntervalMs: Math.max(MIN_PAUSE_MS, PAUSE_FACTOR * medianIntervalMs),
  };
};

/** Groups consecutive items, starting a new group wherever `isBoundary` holds. */
const splitItems = <Item>(
  items: Item[],
  isBoundary: (previous: Item, item: Item) => boolean,
) => {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous === undefined || isBoundary(previous, item)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
};

const getBucketIndex = ({ x }: ChartSample) => Math.floor(x * BUCKET_COUNT);

/** The lowest, the highest and the first flagged sample, so that no spike and no flagged stretch is lost. */
const selectExtremes = (bucket: ChartSample[]) => [
  bucket.reduce((lowest, sample) =>
    sample.value < lowest.value ? sample : lowest,
  ),
  bucket.reduce((highest, sample) =>
    sample.value >= highest.value ? sample : highest,
  ),
  bucket.find((sample) => sample.isFlagged),
];

const downsampleSegment = (segment: ChartSample[]) => {
  const buckets = splitItems(
    segment,
    (previous, sample) => getBucketIndex(previous) !== getBucketIndex(sample),
  );
  const keptSamples = new Set([
    segment[0],
    ...buckets.flatMap(selectExtremes),
    segment.at(-1),
  ]);
  return segment.filter((sample) => keptSamples.has(sample));
};

/**
 * The unbroken parts of a metric's line; their size does not grow with the number of `points`.
 * A missing value or a pause ends a part, unless the gap would be narrower than a bucket.
 */
export const createChartSegments = (
  points: TimelinePoint[],
  key: ChartMetric['key'],
  axis: TimeAxis,
): ChartSample[][] => {
  const samples = points.flatMap(
    ({ [key]: value, timeMs, qualityStatus }, index) =>
      value === null
        ? []
        : {
            x: getAxisFraction(timeMs, axis),
            value,
            isFlagged: qualityStatus === 'rejected',
            timeMs,
            index,
          },
  );

  return splitItems(samples, (previous, sample) => {
    const hasGap =
      sample.index - previous.index > 1 ||
      sample.timeMs - previous.timeMs > axis.maxIntervalMs;
    return hasGap && sample.x - previous.x > 1 / BUCKET_COUNT;
  }).map(downsampleSegment);
};
