import { getFilterKey } from '../filter-key.ts';
import type {
  FrameHeader,
  FrameMeasurement,
  Rejection,
} from '../frame.types.ts';
import { groupBy } from '../group-by.ts';
import { computeMedian } from '../statistics.ts';

interface AssessedFrame {
  header: Pick<FrameHeader, 'filter' | 'exposureSec'> & Partial<FrameHeader>;
  measurement: FrameMeasurement;
}

/** What a good frame of a group measures. */
interface Baseline {
  starCount: number;
  hfr: number;
  elongation: number;
  starFlux: number;
}

/** Frames within this factor of the best one define a baseline. */
const BASELINE_RANGE_FACTOR = 1.35;

const STARLESS_STAR_RATIO = 0.02;
const CLOUD_STAR_RATIO = 0.5;
const CLOUD_FLUX_RATIO = 0.45;
const MAX_HFR_RATIO = 1.5;
const MAX_ELONGATION_RATIO = 1.25;
/** Stars below this elongation are never trailed, however round the best frame's are. */
const MIN_TRAILED_ELONGATION = 1.4;

function getGroupKey({ header }: AssessedFrame): string {
  return JSON.stringify([
    getFilterKey(header.filter),
    header.exposureSec?.toPrecision(2),
    header.cameraName,
    header.gain,
    header.binning,
    header.width,
    header.height,
  ]);
}

/** The median of the values near the best one, which any number of bad frames leaves unchanged. */
function computeTypicalBest(
  values: number[],
  pickBetter: (first: number, second: number) => number,
  rangeFactor = BASELINE_RANGE_FACTOR,
): number {
  const best = values.reduce(
    (first, second) => pickBetter(first, second),
    values[0] ?? NaN,
  );
  return computeMedian(
    values.filter(
      (value) => value <= best * rangeFactor && value >= best / rangeFactor,
    ),
  );
}

function computeBaseline(frames: AssessedFrame[]): Baseline {
  const measurements = frames.map((frame) => frame.measurement);
  const starCount = computeTypicalBest(
    measurements.map((measurement) => measurement.starCount),
    Math.max,
  );
  // In a clouded frame, noise and clusters of hot pixels dominate the shape.
  const shapes = measurements.filter(
    (measurement) => measurement.starCount >= CLOUD_STAR_RATIO * starCount,
  );
  const hfr = computeTypicalBest(
    shapes.flatMap((shape) => shape.hfr ?? []),
    Math.min,
  );
  const elongation = computeTypicalBest(
    shapes.flatMap((shape) => shape.elongation ?? []),
    Math.min,
    MAX_ELONGATION_RATIO,
  );
  // Blurred stars saturate less, and so measure brighter than sharp ones under the same sky.
  const sharpShapes = shapes.filter(
    (shape) => shape.hfr !== null && shape.hfr <= BASELINE_RANGE_FACTOR * hfr,
  );
  const starFlux = computeTypicalBest(
    sharpShapes.flatMap((shape) => shape.starFlux ?? []),
    Math.max,
  );
  return { starCount, hfr, elongation, starFlux };
}

function formatLoss(ratio: number): string {
  return `${Math.round(100 * (1 - ratio))} %`;
}

function assessShape(
  hfr: number,
  elongation: number,
  baseline: Baseline,
): Rejection | null {
  const hfrRatio = hfr / baseline.hfr;
  const elongationRatio = elongation / baseline.elongation;
  // Strong defocus merges neighboring stars, which makes them look a little elongated too.
  if (
    elongation >= MIN_TRAILED_ELONGATION &&
    elongationRatio > Math.max(MAX_ELONGATION_RATIO, Math.sqrt(hfrRatio))
  ) {
    return {
      cause: 'trailed',
      reason: `Trailed: stars ${elongation.toFixed(1)} times as long as wide`,
    };
  }
  if (hfrRatio > MAX_HFR_RATIO) {
    return {
      cause: 'defocused',
      reason: `Out of focus: HFR ${hfr.toFixed(1)} instead of ${baseline.hfr.toFixed(1)}`,
    };
  }
  return null;
}

function assessTransparency(
  { starCount, starFlux }: FrameMeasurement,
  hfr: number,
  baseline: Baseline,
): Rejection | null {
  const countRatio = starCount / baseline.starCount;
  // Poor seeing alone spreads the faintest stars below the detection limit.
  if (countRatio < CLOUD_STAR_RATIO * Math.min(1, baseline.hfr / hfr)) {
    return {
      cause: 'cloud',
      reason: `Cloud: ${formatLoss(countRatio)} fewer stars`,
    };
  }
  if (starFlux !== null && starFlux < CLOUD_FLUX_RATIO * baseline.starFlux) {
    return {
      cause: 'cloud',
      reason: `Cloud: stars ${formatLoss(starFlux / baseline.starFlux)} fainter`,
    };
  }
  return null;
}

/** Trailing and defocus also hide stars, so they are tested before cloud. */
function assessMeasurement(
  measurement: FrameMeasurement,
  baseline: Baseline,
): Rejection | null {
  const { starCount, hfr, elongation } = measurement;
  if (
    hfr === null ||
    elongation === null ||
    starCount <= STARLESS_STAR_RATIO * baseline.starCount
  ) {
    return { cause: 'starless', reason: 'No stars' };
  }
  return (
    assessShape(hfr, elongation, baseline) ??
    assessTransparency(measurement, hfr, baseline)
  );
}

/**
 * Judges each light of one target against the best ones of the same filter, exposure, size and
 * camera settings. The result has the order of `frames`, with null for an accepted frame.
 */
export function assessFrames(frames: AssessedFrame[]): (Rejection | null)[] {
  const rejections = new Map<AssessedFrame, Rejection | null>();
  for (const group of groupBy(frames, getGroupKey).values()) {
    const baseline = computeBaseline(group);
    for (const frame of group)
      rejections.set(frame, assessMeasurement(frame.measurement, baseline));
  }
  return frames.map((frame) => rejections.get(frame) ?? null);
}
