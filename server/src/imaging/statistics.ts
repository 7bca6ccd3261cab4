const MAD_TO_SIGMA = 1.4826;
const DEFAULT_SAMPLE_COUNT = 50_000;
const GOLDEN_RATIO_FRACTION = 0.6180339887498949;

/** Even, so that both pixels of a difference have the same Bayer color. */
const NOISE_LAG_PX = 2;
const NOISE_SAMPLE_COUNT = 20_000;
const NOISE_CLIP_QUANTILE = 0.9;
/** Puts the clipping limit at 4 sigma for Gaussian noise. */
const NOISE_CLIP_FACTOR = 2.43;

type FloatArray = Float32Array | Float64Array;

/** Quickselect: afterwards no value before `rank` is larger and none after it is smaller. */
function partitionAtRank(values: FloatArray, rank: number): void {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const pivot = values[rank]!;
    let left = low;
    let right = high;
    while (left <= right) {
      while (values[left]! < pivot) left++;
      while (values[right]! > pivot) right--;
      if (left > right) break;
      const swapped = values[left]!;
      values[left++] = values[right]!;
      values[right--] = swapped;
    }
    if (right < rank) low = left;
    if (rank < left) high = right;
  }
}

/** Interpolated quantile in linear time. Reorders `values`; NaN when it is empty. */
export function selectQuantile(values: FloatArray, fraction: number): number {
  if (values.length === 0) return NaN;
  const position = fraction * (values.length - 1);
  const rank = Math.floor(position);
  partitionAtRank(values, rank);
  const lower = values[rank]!;
  if (position === rank) return lower;

  let upper = Infinity;
  for (let index = rank + 1; index < values.length; index++) {
    if (values[index]! < upper) upper = values[index]!;
  }
  return lower + (upper - lower) * (position - rank);
}

export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  return selectQuantile(new Float64Array(values), fraction);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

/** The median absolute deviation, scaled to a Gaussian standard deviation. */
export function computeRobustSigma(values: ArrayLike<number>): number {
  const copy = new Float64Array(values);
  const median = selectQuantile(copy, 0.5);
  const deviations = copy.map((value) => Math.abs(value - median));
  return MAD_TO_SIGMA * selectQuantile(deviations, 0.5);
}

/** One index in each interval of `step`, jittered so that it cannot alias with rows or Bayer cells. */
function getSampleIndex(sampleNumber: number, step: number): number {
  const phase = sampleNumber * GOLDEN_RATIO_FRACTION;
  return Math.floor((sampleNumber + phase - Math.floor(phase)) * step);
}

/** A deterministic, evenly spread sample of `plane`. */
export function samplePlane(
  plane: Float32Array | Uint16Array,
  maxSampleCount = DEFAULT_SAMPLE_COUNT,
): Float32Array {
  const samples = new Float32Array(Math.min(plane.length, maxSampleCount));
  const step = plane.length / samples.length;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = plane[getSampleIndex(index, step)]!;
  }
  return samples;
}

/**
 * Standard deviation of one pixel, from absolute differences of pixel pairs. A clipped
 * root mean square is used because the MAD of integer data moves in whole steps.
 */
function estimateNoiseFromDifferences(differences: number[]): number {
  const limit =
    NOISE_CLIP_FACTOR * computeQuantile(differences, NOISE_CLIP_QUANTILE);
  let squareSum = 0;
  let count = 0;
  for (const difference of differences) {
    if (difference > limit) continue;
    squareSum += difference * difference;
    count++;
  }
  return count === 0 ? 0 : Math.sqrt(squareSum / (2 * count));
}

/** Standard deviation of the sky. Gradients, nebulae, stars and zero-filled borders do not count. */
export function estimateNoise(plane: Float32Array, width: number): number {
  const sampleCount = Math.min(plane.length, NOISE_SAMPLE_COUNT);
  const step = plane.length / sampleCount;
  const differences: number[] = [];
  for (let sampleNumber = 0; sampleNumber < sampleCount; sampleNumber++) {
    const index = getSampleIndex(sampleNumber, step);
    if (index % width < NOISE_LAG_PX) continue;
    const value = plane[index]!;
    const neighbor = plane[index - NOISE_LAG_PX]!;
    if (value !== 0 || neighbor !== 0)
      differences.push(Math.abs(value - neighbor));
  }
  return estimateNoiseFromDifferences(differences);
}
