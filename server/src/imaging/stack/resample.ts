import type { Patch } from '../patch.ts';

/** Equally spaced positions in a patch, with the normalization to apply along them. */
export interface Line {
  x: number;
  y: number;
  stepX: number;
  stepY: number;
  pixelCount: number;
  scale: number;
  /** By channel: the offset at the first position, and its change per step. */
  offsets: Float64Array;
  offsetSteps: Float64Array;
}

/** Bilinear interpolation, which cannot ring around bright stars. */
export function resampleMonoLine(
  { samples, width }: Patch,
  line: Line,
  output: Float32Array,
): void {
  const { stepX, stepY, pixelCount, scale } = line;
  const offsetStep = line.offsetSteps[0]!;
  let { x, y } = line;
  let offset = line.offsets[0]!;

  for (
    let index = 0;
    index < pixelCount;
    index++, x += stepX, y += stepY, offset += offsetStep
  ) {
    const column = x | 0;
    const row = y | 0;
    const upperIndex = row * width + column;
    const upperLeft = samples[upperIndex]!;
    const lowerLeft = samples[upperIndex + width]!;
    const upper =
      upperLeft + (samples[upperIndex + 1]! - upperLeft) * (x - column);
    const lower =
      lowerLeft + (samples[upperIndex + width + 1]! - lowerLeft) * (x - column);
    output[index] = offset + scale * (upper + (lower - upper) * (y - row));
  }
}

export function resampleColorLine(
  { samples, width }: Patch,
  line: Line,
  output: Float32Array,
): void {
  const { stepX, stepY, pixelCount, scale, offsets, offsetSteps } = line;
  const redStep = offsetSteps[0]!;
  const greenStep = offsetSteps[1]!;
  const blueStep = offsetSteps[2]!;
  let redOffset = offsets[0]!;
  let greenOffset = offsets[1]!;
  let blueOffset = offsets[2]!;
  let { x, y } = line;

  for (
    let index = 0;
    index < 3 * pixelCount;
    index += 3, x += stepX, y += stepY
  ) {
    const column = x | 0;
    const row = y | 0;
    const upper = 3 * (row * width + column);
    const lower = upper + 3 * width;
    const lowerWeight = scale * (y - row);
    const lowerRight = lowerWeight * (x - column);
    const lowerLeft = lowerWeight - lowerRight;
    const upperRight = (scale - lowerWeight) * (x - column);
    const upperLeft = scale - lowerWeight - upperRight;

    output[index] =
      redOffset +
      (upperLeft * samples[upper]! + upperRight * samples[upper + 3]!) +
      (lowerLeft * samples[lower]! + lowerRight * samples[lower + 3]!);
    output[index + 1] =
      greenOffset +
      (upperLeft * samples[upper + 1]! + upperRight * samples[upper + 4]!) +
      (lowerLeft * samples[lower + 1]! + lowerRight * samples[lower + 4]!);
    output[index + 2] =
      blueOffset +
      (upperLeft * samples[upper + 2]! + upperRight * samples[upper + 5]!) +
      (lowerLeft * samples[lower + 2]! + lowerRight * samples[lower + 5]!);
    redOffset += redStep;
    greenOffset += greenStep;
    blueOffset += blueStep;
  }
}
