import { type Accumulator, getRecordLayout } from './accumulator.ts';

/** Some consecutive rows of an accumulator. */
export interface Band extends Accumulator {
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

/** Rows beyond a band that influence which of its samples are rejected. */
export const REJECTION_MARGIN_PX = GROWTH_RADIUS_PX + 1;

const readLuminance = (
  records: Float32Array,
  field: number,
  channelCount: number,
): number =>
  channelCount === 1
    ? records[field]!
    : (records[field]! + records[field + 1]! + records[field + 2]!) * (1 / 3);

const measureLocalRange = (
  { records, width, height, channelCount }: Band,
  x: number,
  y: number,
): number => {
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
};

/** Also marks the neighbors that hold the same frame: the faint edges and gaps of a trail. */
const markOutlier = (
  { records, width, height, channelCount }: Band,
  mask: Uint8Array,
  x: number,
  y: number,
): void => {
  const { recordLength, heldFrameField } = getRecordLayout(channelCount);
  const heldFrame = records[(y * width + x) * recordLength + heldFrameField];
  const right = Math.min(width - 1, x + GROWTH_RADIUS_PX);
  const bottom = Math.min(height - 1, y + GROWTH_RADIUS_PX);
  for (let row = Math.max(0, y - GROWTH_RADIUS_PX); row <= bottom; row++) {
    for (
      let column = Math.max(0, x - GROWTH_RADIUS_PX);
      column <= right;
      column++
    ) {
      const pixel = row * width + column;
      if (records[pixel * recordLength + heldFrameField] === heldFrame)
        mask[pixel] = 1;
    }
  }
};

const markRowOutliers = (band: Band, mask: Uint8Array, y: number): void => {
  const { records, width, channelCount, weights, skyLevel } = band;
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
    const limitSquared =
      REJECTION_THRESHOLD_SIGMA *
      REJECTION_THRESHOLD_SIGMA *
      (1 + heldWeight * meanVariance);
    if (deviation * deviation * heldWeight <= limitSquared) continue;

    const excess = deviation - Math.sqrt(limitSquared / heldWeight);
    const contrast =
      measureLocalRange(band, x, y) -
      NOISE_RANGE_SIGMA * Math.sqrt(meanVariance);
    const tolerance =
      CONTRAST_TOLERANCE * Math.max(0, contrast) +
      SIGNAL_TOLERANCE * Math.max(0, mean - skyLevel);
    if (excess > tolerance) markOutlier(band, mask, x, y);
  }
};

/** Per pixel, 1 where the held sample is an outlier: a satellite, a cosmic ray or a hot pixel. */
export const findOutliers = (band: Band): Uint8Array => {
  const mask = new Uint8Array(band.width * band.height);
  for (let y = 0; y < band.height; y++) markRowOutliers(band, mask, y);
  return mask;
};
