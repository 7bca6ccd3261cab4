import { readFrame } from './formats/read-frame.ts';
import { UnreadableFrameError } from './formats/unreadable-frame-error.ts';
import type { FrameFile, FrameHeader, LinearImage } from './frame.types.ts';

/** Why a frame was left out, in the user's words. */
export interface FrameFailure {
  reason: string;
}

export function isFailure(result: object): result is FrameFailure {
  return 'reason' in result;
}

export function countSamples({
  width,
  height,
  channelCount,
}: FrameHeader): number {
  return width * height * channelCount;
}

/** Turns an unreadable file into a value, because an error loses its class between threads. */
export async function catchUnreadable<Result>(
  operation: Promise<Result>,
): Promise<Result | FrameFailure> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof UnreadableFrameError) return { reason: error.message };
    throw error;
  }
}

/** Decodes `frame` into `samples`, plane after plane. The returned planes are views of `samples`. */
export async function readFrameInto(
  { path, header }: Omit<FrameFile, 'id'>,
  samples: Float32Array,
): Promise<LinearImage | FrameFailure> {
  const frame = await catchUnreadable(
    readFrame(path, (sampleCount, channelIndex) => {
      if (
        sampleCount !== header.width * header.height ||
        channelIndex >= header.channelCount
      ) {
        throw new UnreadableFrameError(
          'The file has changed since it was checked',
        );
      }
      return samples.subarray(
        channelIndex * sampleCount,
        (channelIndex + 1) * sampleCount,
      );
    }),
  );
  return isFailure(frame) ? frame : frame.image;
}
