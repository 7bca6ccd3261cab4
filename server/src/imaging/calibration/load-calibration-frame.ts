import type { FrameFile, LinearImage, Plane } from '../frame.types.ts';
import {
  type FrameFailure,
  isFailure,
  readFrameInto,
} from '../frame-samples.ts';
import { estimateNoise, samplePlane, selectQuantile } from '../statistics.ts';
import { subtractOffset } from './apply-masters.ts';

interface LoadCalibrationFrameTask {
  frame: FrameFile;
  /** Receives the pixels. */
  samples: Float32Array;
  /** Null for a dark or a bias. */
  flat: { isMosaic: boolean; offsetPath: string | null } | null;
}

const LEVEL_SAMPLE_STEP_PX = 8;
const MIN_FLAT_SIGNAL_TO_NOISE = 5;
const SATURATION_LEVEL = 0.98;
const SATURATION_QUANTILE = 0.9;
const SATURATION_SAMPLE_COUNT = 2000;

/** The mean of each of the four sites of a Bayer cell, in storage order. */
function measureSiteLevels({ pixels, width, height }: Plane): number[] {
  return [0, 1, width, width + 1].map((siteOffset) => {
    let sum = 0;
    let count = 0;
    for (let y = 0; y < height - 1; y += LEVEL_SAMPLE_STEP_PX) {
      for (let x = 0; x < width - 1; x += LEVEL_SAMPLE_STEP_PX, count++)
        sum += pixels[y * width + x + siteOffset]!;
    }
    return sum / count;
  });
}

function divideBySiteLevels(
  { pixels, width, height }: Plane,
  levels: number[],
): void {
  const gains = new Float64Array(levels.map((level) => 1 / level));
  for (let y = 0; y < height; y++) {
    const firstSite = 2 * (y & 1);
    for (let x = 0, index = y * width; x < width; x++, index++)
      pixels[index]! *= gains[firstSite + (x & 1)]!;
  }
}

/** Scales each color to a mean of 1, so that the color of the flat panel does not tint the lights. */
function normalizeFlat(
  { width, height, planes }: LinearImage,
  isMosaic: boolean,
): FrameFailure | null {
  for (const pixels of planes) {
    const plane = { pixels, width, height };
    const siteLevels = measureSiteLevels(plane);
    const meanLevel =
      siteLevels.reduce((sum, level) => sum + level) / siteLevels.length;
    const hasSignal =
      meanLevel > MIN_FLAT_SIGNAL_TO_NOISE * estimateNoise(pixels, width);
    if (!hasSignal || Math.min(...siteLevels) <= 0)
      return { reason: 'Underexposed' };
    divideBySiteLevels(
      plane,
      isMosaic ? siteLevels : siteLevels.map(() => meanLevel),
    );
  }
  return null;
}

function isSaturated(samples: Float32Array): boolean {
  return (
    selectQuantile(
      samplePlane(samples, SATURATION_SAMPLE_COUNT),
      SATURATION_QUANTILE,
    ) > SATURATION_LEVEL
  );
}

/** Reads a calibration frame, ready to be combined with others, and returns its noise. */
export async function loadCalibrationFrame({
  frame,
  samples,
  flat,
}: LoadCalibrationFrameTask): Promise<{ noise: number } | FrameFailure> {
  const image = await readFrameInto(frame, samples);
  if (isFailure(image)) return image;

  if (flat) {
    // Other programs scale a master flat to a peak or a mean of 1.
    if (!frame.header.isMaster && isSaturated(samples))
      return { reason: 'Overexposed' };
    if (flat.offsetPath) subtractOffset(samples, flat.offsetPath);
    const failure = normalizeFlat(image, flat.isMosaic);
    if (failure) return failure;
  }
  return { noise: estimateNoise(samples, image.width) };
}
