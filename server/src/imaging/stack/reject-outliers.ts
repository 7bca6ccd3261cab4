import { type Accumulator, getRecordLayout } from './accumulator.ts';

/** Some consecutive rows of an accumulator. */
export interface Strip extends Accumulator {
  records: Float32Array;
}

const REJECTION_THRESHOLD_SIGMA = 2.75;
/** Seeing and subpixel shifts change a star by up to this share of the contrast around a pixel. */
const CONTRAST_TOLERANCE = 0.6;
/** The range of nine neighboring means that noise alone explains. */
const NOISE_RANGE_SIGMA = 3;
/** Covers the photon noise and the normalization error of bright objects. */
const SIGNAL_TOLERANCE = 0.03;
const GROWTH_RADIUS_PX = 2;
/** A weaker sample is an outlier too if its frame is high all around it, as on a faint trail. */
const CLUSTER_SEED_SIGMA = 1.6;
const CLUSTER_SUM_SIGMA = 21;
/** A frame with a smaller share of the weight cannot make so faint a trail visible. */
const MIN_CLUSTER_WEIGHT_SHARE = 0.05;

/** Rows beyond a strip that influence which of its samples are rejected. */
export const REJECTION_MARGIN_PX = 2 * GROWTH_RADIUS_PX;

function readLuminance(
  records: Float32Array,
  field: number,
  channelCount: number,
): number {
  return channelCount === 1
    ? records[field]!
    : (records[field]! + records[field + 1]! + records[field + 2]!) * (1 / 3);
}

function measureLocalRange(
  { records, width, height, channelCount }: Strip,
  x: number,
  y: number,
): number {
  const { recordLength, weightSumField, sumField } =
    getRecordLayout(channelCount);
  const right = Math.min(width - 1, x + 1);
  const bottom = Math.min(height - 1, y + 1);
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let row = Math.max(0, y - 1); row <= bottom; row++) {
    for (let column = Math.max(0, x - 1); column <= right; column++) {
      const record = (row * width + column) * recordLength;
      const weightSum = records[record + weightSumField]!;
      if (weightSum === 0) continue;
      const mean =
        readLuminance(records, record + sumField, channelCount) / weightSum;
      minimum = Math.min(minimum, mean);
      maximum = Math.max(maximum, mean);
    }
  }
  return maximum - minimum;
}

/** The pixels around (`x`, `y`) that hold the same frame: on a trail, its faint edges and gaps. */
function findCluster(
  { records, width, height, channelCount }: Strip,
  x: number,
  y: number,
): number[] {
  const { recordLength, heldFrameField } = getRecordLayout(channelCount);
  const heldFrame = records[(y * width + x) * recordLength + heldFrameField];
  const right = Math.min(width - 1, x + GROWTH_RADIUS_PX);
  const bottom = Math.min(height - 1, y + GROWTH_RADIUS_PX);
  const pixels: number[] = [];
  for (let row = Math.max(0, y - GROWTH_RADIUS_PX); row <= bottom; row++) {
    for (
      let column = Math.max(0, x - GROWTH_RADIUS_PX);
      column <= right;
      column++
    ) {
      const pixel = row * width + column;
      if (records[pixel * recordLength + heldFrameField] === heldFrame)
        pixels.push(pixel);
    }
  }
  return pixels;
}

/** How far the held samples of `pixels` exceed the means of the other samples, in total. */
function sumDeviations(
  { records, channelCount }: Strip,
  pixels: number[],
): number {
  const { recordLength, weightSumField, sumField, heldValueField } =
    getRecordLayout(channelCount);
  let sum = 0;
  for (const pixel of pixels) {
    const record = pixel * recordLength;
    const weightSum = records[record + weightSumField]!;
    if (weightSum === 0) continue;
    const mean =
      readLuminance(records, record + sumField, channelCount) / weightSum;
    sum += readLuminance(records, record + heldValueField, channelCount) - mean;
  }
  return sum;
}

function markRowOutliers(strip: Strip, mask: Uint8Array, y: number): void {
  const { records, width, channelCount, weights, skyLevel } = strip;
  const {
    recordLength,
    weightSumField,
    heldFrameField,
    sumField,
    heldValueField,
  } = getRecordLayout(channelCount);
  for (
    let x = 0, record = y * width * recordLength;
    x < width;
    x++, record += recordLength
  ) {
    const weightSum = records[record + weightSumField]!;
    if (weightSum === 0) continue;
    const meanVariance = 1 / weightSum;
    const mean =
      readLuminance(records, record + sumField, channelCount) * meanVariance;
    const deviation =
      readLuminance(records, record + heldValueField, channelCount) - mean;
    const heldWeight = weights[records[record + heldFrameField]! | 0]!;
    const sigma = Math.sqrt(meanVariance + 1 / heldWeight);
    const isFaintTrailVisible =
      heldWeight > MIN_CLUSTER_WEIGHT_SHARE * weightSum;
    const seedLimit =
      (isFaintTrailVisible ? CLUSTER_SEED_SIGMA : REJECTION_THRESHOLD_SIGMA) *
      sigma;
    if (deviation <= seedLimit) continue;

    const contrast =
      measureLocalRange(strip, x, y) -
      NOISE_RANGE_SIGMA * Math.sqrt(meanVariance);
    const excess =
      deviation -
      CONTRAST_TOLERANCE * Math.max(0, contrast) -
      SIGNAL_TOLERANCE * Math.max(0, mean - skyLevel);
    if (excess <= seedLimit) continue;

    const cluster = findCluster(strip, x, y);
    if (
      excess > REJECTION_THRESHOLD_SIGMA * sigma ||
      sumDeviations(strip, cluster) > CLUSTER_SUM_SIGMA * sigma
    ) {
      for (const pixel of cluster) mask[pixel] = 1;
    }
  }
}

/** Per pixel, 1 where the held sample is an outlier: a satellite, a cosmic ray or a hot pixel. */
export function findOutliers(strip: Strip): Uint8Array {
  const mask = new Uint8Array(strip.width * strip.height);
  for (let y = 0; y < strip.height; y++) markRowOutliers(strip, mask, y);
  return mask;
}
