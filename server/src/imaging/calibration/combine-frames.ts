/** Per-sample statistics of the frames combined so far. */
export interface Combination {
  sums: Float32Array;
  minima: Float32Array;
  maxima: Float32Array;
}

const REJECTION_THRESHOLD_SIGMA = 4;
const MIN_REJECTION_FRAME_COUNT = 3;

function addFrame(
  { sums, minima, maxima }: Combination,
  samples: Float32Array,
): void {
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index]!;
    const minimum = minima[index]!;
    const maximum = maxima[index]!;
    sums[index]! += value;
    // Branch-free minimum and maximum: a comparison of noise would often be mispredicted.
    minima[index] = (minimum + value - Math.abs(minimum - value)) / 2;
    maxima[index] = (maximum + value + Math.abs(maximum - value)) / 2;
  }
}

export function addToCombination({
  combination,
  frames,
  isEmpty,
}: {
  combination: Combination;
  frames: Float32Array[];
  isEmpty: boolean;
}): void {
  frames.forEach((samples, frameIndex) => {
    if (isEmpty && frameIndex === 0) {
      for (const array of [
        combination.sums,
        combination.minima,
        combination.maxima,
      ])
        array.set(samples);
    } else {
      addFrame(combination, samples);
    }
  });
}

/**
 * Replaces `sums` by the mean. The lowest and the highest value of a sample are left out
 * where one of them is an outlier, such as a cosmic ray or a star in a sky flat.
 */
export function finishCombination({
  combination: { sums, minima, maxima },
  frameCount,
  noise,
}: {
  combination: Combination;
  frameCount: number;
  noise: number;
}): void {
  const canReject = frameCount >= MIN_REJECTION_FRAME_COUNT;
  const limit = REJECTION_THRESHOLD_SIGMA * noise;
  for (let index = 0; index < sums.length; index++) {
    const sum = sums[index]!;
    const minimum = minima[index]!;
    const maximum = maxima[index]!;
    const trimmedMean = (sum - minimum - maximum) / (frameCount - 2);
    const hasOutlier =
      canReject &&
      (maximum - trimmedMean > limit || trimmedMean - minimum > limit);
    sums[index] = hasOutlier ? trimmedMean : sum / frameCount;
  }
}
