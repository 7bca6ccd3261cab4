import { getFilterKey } from '../filter-key.ts';
import type {
  FrameHeader,
  FrameMeasurement,
  Rejection,
} from '../frame.types.ts';
import { groupBy } from '../group-by.ts';
import { computeMedian } from '../statistics.ts';

interface AssessedFrame {
  header: Pick<FrameHeader, 'filter' | 'exposureSec'>;
  measurement: FrameMeasurement;
}

/** What a good frame of a group measures. */
interface Baseline {
  starCount: number;
  hfr: number;
  elongation: number;
}

/** Frames within this factor of the best one define a baseline. */
const BASELINE_RANGE_FACTOR = 1.35;
/** Below this share of the highest star count, too few stars remain to define a good shape. */
const MIN_SHAPE_STAR_RATIO = 0.3;
const STARLESS_STAR_RATIO = 0.02;
const CLOUD_STAR_RATIO = 0.5;
const MAX_HFR_RATIO = 1.5;
const MAX_ELONGATION_RATIO = 1.35;

const getGroupKey = ({ header }: AssessedFrame): string =>
  JSON.stringify([
    getFilterKey(header.filter),
    header.exposureSec?.toPrecision(2),
  ]);

/** The median of the values near the best one, which any number of bad frames leaves unchanged. */
const computeTypicalBest = (
  values: number[],
  pickBetter: (first: number, second: number) => number,
): number => {
  const best = values.reduce(
    (first, second) => pickBetter(first, second),
    values[0] ?? NaN,
  );
  return computeMedian(
    values.filter(
      (value) =>
        value <= best * BASELINE_RANGE_FACTOR &&
        value >= best / BASELINE_RANGE_FACTOR,
    ),
  );
};

const computeBaseline = (frames: AssessedFrame[]): Baseline => {
  const measurements = frames.map((frame) => frame.measurement);
  const starCount = computeTypicalBest(
    measurements.map((measurement) => measurement.starCount),
    Math.max,
  );
  const shapes = measurements.filter(
    (measurement) => measurement.starCount >= MIN_SHAPE_STAR_RATIO * starCount,
  );
  return {
    starCount,
    hfr: computeTypicalBest(
      shapes.flatMap(({ hfr }) => hfr ?? []),
      Math.min,
    ),
    elongation: computeTypicalBest(
      shapes.flatMap(({ elongation }) => elongation ?? []),
      Math.min,
    ),
  };
};

/** Trailing and defocus also hide stars, so they are tested before cloud. */
const assessMeasurement = (
  { starCount, hfr, elongation }: FrameMeasurement,
  baseline: Baseline,
): Rejection | null => {
  if (
    hfr === null ||
    elongation === null ||
    starCount <= STARLESS_STAR_RATIO * baseline.starCount
  ) {
    return { cause: 'starless', reason: 'No stars' };
  }
  if (elongation > MAX_ELONGATION_RATIO * baseline.elongation) {
    return {
      cause: 'trailed',
      reason: `Trailed: stars ${elongation.toFixed(1)} times as long as wide`,
    };
  }
  if (hfr > MAX_HFR_RATIO * baseline.hfr) {
    return {
      cause: 'defocused',
      reason: `Out of focus: HFR ${hfr.toFixed(1)} instead of ${baseline.hfr.toFixed(1)}`,
    };
  }
  // Poor seeing alone spreads the faintest stars below the detection limit.
  const expectedStarCount =
    baseline.starCount * Math.min(1, baseline.hfr / hfr);
  if (starCount < CLOUD_STAR_RATIO * expectedStarCount) {
    const lossPercent = Math.round(100 * (1 - starCount / baseline.starCount));
    return { cause: 'cloud', reason: `Cloud: ${lossPercent} % fewer stars` };
  }
  return null;
};

/**
 * Judges each light of one target against the best ones of the same filter and exposure.
 * The result has the order of `frames`, with null for an accepted frame.
 */
export const assessFrames = (frames: AssessedFrame[]): (Rejection | null)[] => {
  const rejections = new Map<AssessedFrame, Rejection | null>();
  for (const group of groupBy(frames, getGroupKey).values()) {
    const baseline = computeBaseline(group);
    for (const frame of group)
      rejections.set(frame, assessMeasurement(frame.measurement, baseline));
  }
  return frames.map((frame) => rejections.get(frame) ?? null);
};
