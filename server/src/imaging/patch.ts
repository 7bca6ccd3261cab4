import type { FrameHeader, Region } from './frame.types.ts';

/** A decoded frame whose planes follow one another in `samples`. */
export interface SourceFrame extends Pick<
  FrameHeader,
  'width' | 'height' | 'channelCount' | 'bayerPattern'
> {
  samples: Float32Array;
  /** Standard deviation of the sky. */
  noise: number;
}

/** A region of a frame with interleaved channels, small enough to stay in the CPU cache. */
export interface Patch extends Region {
  samples: Float32Array;
}

/** Reflects about the first and last pixel, which preserves the Bayer phase. */
function mirrorIndex(index: number, length: number): number {
  const reflected = index < length ? Math.abs(index) : 2 * (length - 1) - index;
  return Math.max(0, Math.min(length - 1, reflected));
}

/** Copies `region`, which may reach beyond the frame, into `output` with interleaved channels. */
export function copyRegion(
  frame: SourceFrame,
  region: Region,
  output: Float32Array,
): void {
  const { samples, width, height, channelCount } = frame;
  const { left, top } = region;
  const right = left + region.width;
  const isContiguous = channelCount === 1 && left >= 0 && right <= width;

  for (let channel = 0; channel < channelCount; channel++) {
    for (let row = 0; row < region.height; row++) {
      const rowStart =
        (channel * height + mirrorIndex(top + row, height)) * width;
      let outputIndex = row * region.width * channelCount + channel;
      if (isContiguous) {
        output.set(
          samples.subarray(rowStart + left, rowStart + right),
          outputIndex,
        );
        continue;
      }
      for (let x = left; x < right; x++, outputIndex += channelCount) {
        output[outputIndex] = samples[rowStart + mirrorIndex(x, width)]!;
      }
    }
  }
}
