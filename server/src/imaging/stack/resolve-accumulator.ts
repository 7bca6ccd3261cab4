import { readFloats } from '../float-file.ts';
import type { LinearImage } from '../frame.types.ts';
import { createScratchArray } from '../scratch-array.ts';
import { splitRange } from '../split-range.ts';
import { type Accumulator, getRecordLayout } from './accumulator.ts';
import {
  findOutliers,
  REJECTION_MARGIN_PX,
  type Strip,
} from './reject-outliers.ts';

interface ResolvedStack {
  /** 0 where no frame covers the pixel. */
  image: LinearImage;
  /** Share of the total weight that covers each pixel, from 0 to 255. */
  coverage: Uint8Array;
}

const STRIP_HEIGHT_PX = 96;
const FULL_COVERAGE = 255;

const getRecordArray = createScratchArray();

/** Fills one row of `planes` and `coverage` from the records that start at `firstPixel` of `strip`. */
function resolveRow(
  strip: Strip,
  outlierMask: Uint8Array,
  firstPixel: number,
  {
    planes,
    coverage,
    totalWeight,
  }: { planes: Float32Array[]; coverage: Uint8Array; totalWeight: number },
): void {
  const { records, channelCount, weights } = strip;
  const {
    recordLength,
    weightSumField,
    heldFrameField,
    sumField,
    heldValueField,
  } = getRecordLayout(channelCount);
  const coveragePerWeight = (FULL_COVERAGE - 1) / totalWeight;
  const first = planes[0]!;
  const [, second = first, third = first] = planes;

  for (
    let x = 0, record = firstPixel * recordLength;
    x < coverage.length;
    x++, record += recordLength
  ) {
    const weightSum = records[record + weightSumField]!;
    const heldWeight = weights[records[record + heldFrameField]! | 0]!;
    if (heldWeight === 0) continue;
    coverage[x] = 1 + (weightSum + heldWeight) * coveragePerWeight;

    const acceptedWeight = outlierMask[firstPixel + x] ? 0 : heldWeight;
    const sumFactor = 1 / (weightSum + acceptedWeight);
    const heldFactor = acceptedWeight * sumFactor;
    const sum = record + sumField;
    const held = record + heldValueField;
    first[x] = sumFactor * records[sum]! + heldFactor * records[held]!;
    if (channelCount === 1) continue;
    second[x] = sumFactor * records[sum + 1]! + heldFactor * records[held + 1]!;
    third[x] = sumFactor * records[sum + 2]! + heldFactor * records[held + 2]!;
  }
}

/** Reads the accumulator at `path` as a linear image. The cost does not depend on the frame count. */
export function resolveAccumulator(
  accumulator: Accumulator,
  path: string,
): ResolvedStack {
  const { width, height, channelCount, weights, skyLevel } = accumulator;
  const rowLength = width * getRecordLayout(channelCount).recordLength;
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const planes = Array.from(
    { length: channelCount },
    () => new Float32Array(width * height),
  );
  const coverage = new Uint8Array(width * height);

  for (const { start, end } of splitRange(height, STRIP_HEIGHT_PX)) {
    const top = Math.max(0, start - REJECTION_MARGIN_PX);
    const stripHeight = Math.min(height, end + REJECTION_MARGIN_PX) - top;
    const records = getRecordArray(stripHeight * rowLength);
    readFloats(path, records, top * rowLength);
    const strip = {
      width,
      height: stripHeight,
      channelCount,
      weights,
      skyLevel,
      records,
    };
    const outlierMask = findOutliers(strip);

    for (let y = start; y < end; y++) {
      resolveRow(strip, outlierMask, (y - top) * width, {
        planes: planes.map((plane) =>
          plane.subarray(y * width, (y + 1) * width),
        ),
        coverage: coverage.subarray(y * width, (y + 1) * width),
        totalWeight,
      });
    }
  }
  return { image: { width, height, planes }, coverage };
}
