import { readFloats } from '../float-file.ts';
import type { LinearImage } from '../frame.types.ts';
import { createScratchArray } from '../scratch-array.ts';
import { splitRange } from '../split-range.ts';
import {
  type Accumulator,
  FIRST_SUM_FIELD,
  getRecordLength,
  HELD_FRAME_FIELD,
  WEIGHT_SUM_FIELD,
} from './accumulator.ts';
import {
  type Band,
  findOutliers,
  REJECTION_MARGIN_PX,
} from './reject-outliers.ts';

interface ResolvedStack {
  /** 0 where no frame covers the pixel. */
  image: LinearImage;
  /** Share of the total weight that covers each pixel, from 0 to 255. */
  coverage: Uint8Array;
}

const BAND_HEIGHT_PX = 96;
const FULL_COVERAGE = 255;

const getRecordArray = createScratchArray();

/** Writes the weighted means from `firstPixel` of `band` on, until `planes` are full. */
const writeMeans = (
  band: Band,
  firstPixel: number,
  planes: Float32Array[],
  coverage: Uint8Array,
): void => {
  const { records, channelCount, weights } = band;
  const recordLength = getRecordLength(channelCount);
  const outlierMask = findOutliers(band);
  const coveragePerWeight =
    (FULL_COVERAGE - 1) / weights.reduce((sum, weight) => sum + weight);

  for (let index = 0; index < coverage.length; index++) {
    const record = (firstPixel + index) * recordLength;
    const weightSum = records[record + WEIGHT_SUM_FIELD]!;
    const heldWeight = weights[records[record + HELD_FRAME_FIELD]! | 0]!;
    if (heldWeight === 0) continue;
    coverage[index] = 1.5 + (weightSum + heldWeight) * coveragePerWeight;

    const acceptedWeight = outlierMask[firstPixel + index] ? 0 : heldWeight;
    const inverseWeight = 1 / (weightSum + acceptedWeight);
    for (let channel = 0; channel < channelCount; channel++) {
      const sumField = record + FIRST_SUM_FIELD + channel;
      planes[channel]![index] =
        (records[sumField]! +
          acceptedWeight * records[sumField + channelCount]!) *
        inverseWeight;
    }
  }
};

/** Reads the accumulator at `path` as a linear image. The cost does not depend on the frame count. */
export const resolveAccumulator = (
  accumulator: Accumulator,
  path: string,
): ResolvedStack => {
  const { width, height, channelCount } = accumulator;
  const rowLength = width * getRecordLength(channelCount);
  const planes = Array.from(
    { length: channelCount },
    () => new Float32Array(width * height),
  );
  const coverage = new Uint8Array(width * height);

  for (const { start, end } of splitRange(height, BAND_HEIGHT_PX)) {
    const top = Math.max(0, start - REJECTION_MARGIN_PX);
    const bandHeight = Math.min(height, end + REJECTION_MARGIN_PX) - top;
    const records = getRecordArray(bandHeight * rowLength);
    readFloats(path, records, top * rowLength);
    writeMeans(
      { ...accumulator, height: bandHeight, records },
      (start - top) * width,
      planes.map((plane) => plane.subarray(start * width, end * width)),
      coverage.subarray(start * width, end * width),
    );
  }
  return { image: { width, height, planes }, coverage };
};
