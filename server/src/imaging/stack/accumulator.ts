/**
 * The accumulator of a filter is a file with one record of 32-bit floats per reference pixel:
 *
 *   weight sum | held frame number | weighted sum per channel | held value per channel
 *
 * The brightest sample so far is held apart from the sums. Whether it is an outlier is decided
 * only when the stack is read, against all other samples, so arrival order does not matter.
 */
export interface Accumulator {
  width: number;
  height: number;
  channelCount: number;
  /** By frame number, which starts at 1. Number 0 means no frame and has weight 0. */
  weights: Float64Array;
  skyLevel: number;
}

const WEIGHT_SUM_FIELD = 0;
const HELD_FRAME_FIELD = 1;
const FIRST_SUM_FIELD = 2;
const MONO_RECORD_LENGTH = 4;
const COLOR_RECORD_LENGTH = 8;

/** A function, because V8 reloads an exported constant on each use, which slows pixel loops. */
export function getRecordLayout(channelCount: number) {
  return {
    recordLength: channelCount === 1 ? MONO_RECORD_LENGTH : COLOR_RECORD_LENGTH,
    weightSumField: WEIGHT_SUM_FIELD,
    heldFrameField: HELD_FRAME_FIELD,
    sumField: FIRST_SUM_FIELD,
    heldValueField: FIRST_SUM_FIELD + channelCount,
  };
}

const ATTENUATION_THRESHOLD_SIGMA = 4;

/**
 * The factor on the weight of a sample that deviates from the mean although it is not the held
 * one: a second satellite or a cold pixel. The tolerance includes the mean's distance from the
 * sky, which spares stars and stops an early outlier from excluding every later sample.
 */
function computeAttenuation(
  deviation: number,
  variance: number,
  signal: number,
): number {
  const ratio =
    (ATTENUATION_THRESHOLD_SIGMA * Math.sqrt(variance) + Math.abs(signal)) /
    deviation;
  return Math.min(1, ratio * ratio * ratio * ratio);
}

/** A run of consecutive pixels of one frame, normalized and in the reference's geometry. */
export interface Span {
  /** Interleaved channels. */
  samples: Float32Array;
  pixelCount: number;
  /** Index in `records` of the first pixel. */
  firstPixel: number;
  frameNumber: number;
}

export function addMonoSpan(
  { weights, skyLevel }: Accumulator,
  records: Float32Array,
  span: Span,
): void {
  const { samples, pixelCount, frameNumber } = span;
  const recordLength = MONO_RECORD_LENGTH;
  const frameWeight = weights[frameNumber]!;

  for (
    let index = 0, record = span.firstPixel * recordLength;
    index < pixelCount;
    index++, record += recordLength
  ) {
    const sumField = record + FIRST_SUM_FIELD;
    const heldFrame = records[record + HELD_FRAME_FIELD]! | 0;
    const held = records[sumField + 1]!;
    let value = samples[index]!;
    let weight = frameWeight;
    if (value > held || heldFrame === 0) {
      records[record + HELD_FRAME_FIELD] = frameNumber;
      records[sumField + 1] = value;
      value = held;
      weight = weights[heldFrame]!;
    }

    const weightSum = records[record + WEIGHT_SUM_FIELD]!;
    const sum = records[sumField]!;
    const mean = weightSum > 0 ? sum / weightSum : value;
    const deviation = value - mean;
    if (
      deviation * deviation * weight >
      ATTENUATION_THRESHOLD_SIGMA * ATTENUATION_THRESHOLD_SIGMA
    ) {
      weight *= computeAttenuation(
        deviation,
        1 / weight + 1 / weightSum,
        mean - skyLevel,
      );
    }
    records[record + WEIGHT_SUM_FIELD] = weightSum + weight;
    records[sumField] = sum + weight * value;
  }
}

/** As `addMonoSpan`, judging the three channels together by their mean so that no color is left behind. */
export function addColorSpan(
  { weights, skyLevel }: Accumulator,
  records: Float32Array,
  span: Span,
): void {
  const { samples, pixelCount, frameNumber } = span;
  const recordLength = COLOR_RECORD_LENGTH;
  const frameWeight = weights[frameNumber]!;

  for (
    let index = 0, record = span.firstPixel * recordLength;
    index < 3 * pixelCount;
    index += 3, record += recordLength
  ) {
    const sumField = record + FIRST_SUM_FIELD;
    const heldFrame = records[record + HELD_FRAME_FIELD]! | 0;
    const heldRed = records[sumField + 3]!;
    const heldGreen = records[sumField + 4]!;
    const heldBlue = records[sumField + 5]!;
    let red = samples[index]!;
    let green = samples[index + 1]!;
    let blue = samples[index + 2]!;
    let weight = frameWeight;
    if (
      red + green + blue > heldRed + heldGreen + heldBlue ||
      heldFrame === 0
    ) {
      records[record + HELD_FRAME_FIELD] = frameNumber;
      records[sumField + 3] = red;
      records[sumField + 4] = green;
      records[sumField + 5] = blue;
      red = heldRed;
      green = heldGreen;
      blue = heldBlue;
      weight = weights[heldFrame]!;
    }

    const weightSum = records[record + WEIGHT_SUM_FIELD]!;
    const redSum = records[sumField]!;
    const greenSum = records[sumField + 1]!;
    const blueSum = records[sumField + 2]!;
    const luminance = (red + green + blue) * (1 / 3);
    const mean =
      weightSum > 0
        ? (redSum + greenSum + blueSum) / (3 * weightSum)
        : luminance;
    const deviation = luminance - mean;
    if (
      deviation * deviation * weight >
      ATTENUATION_THRESHOLD_SIGMA * ATTENUATION_THRESHOLD_SIGMA
    ) {
      weight *= computeAttenuation(
        deviation,
        1 / weight + 1 / weightSum,
        mean - skyLevel,
      );
    }
    records[record + WEIGHT_SUM_FIELD] = weightSum + weight;
    records[sumField] = redSum + weight * red;
    records[sumField + 1] = greenSum + weight * green;
    records[sumField + 2] = blueSum + weight * blue;
  }
}
