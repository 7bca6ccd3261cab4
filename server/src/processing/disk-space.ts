import { getFilterKey } from '../imaging/filter-key.ts';
import type { FrameHeader } from '../imaging/frame.types.ts';
import type { Settings } from '../settings.ts';
import { getFreeDiskBytes } from '../storage/file-system.ts';
import { formatBytes } from '../text/format-text.ts';
import { StepError } from './stack-job.ts';

type Light = { header: FrameHeader };

/** A 16-bit RGB TIFF and a JPEG. */
const PICTURE_BYTES_PER_PIXEL = 7;

/** The stored stack of a filter is at most this many times as large as its linear master. */
const STACK_SIZE_FACTOR = 4;

/** One 32-bit linear master per filter. */
function estimateMasterBytes(lights: Light[]): number {
  const headers = new Map(
    lights.map(({ header }) => [getFilterKey(header.filter), header]),
  );
  const sampleCounts = [...headers.values()].map(
    ({ width, height, bayerPattern, channelCount }) =>
      width * height * (bayerPattern ? 3 : channelCount),
  );
  return (
    sampleCounts.reduce((sum, sampleCount) => sum + sampleCount, 0) *
    Float32Array.BYTES_PER_ELEMENT
  );
}

export function estimateStackBytes(lights: Light[]): number {
  return STACK_SIZE_FACTOR * estimateMasterBytes(lights);
}

export function estimateImageBytes(lights: Light[]): number {
  const { width = 0, height = 0 } = lights[0]?.header ?? {};
  return width * height * PICTURE_BYTES_PER_PIXEL + estimateMasterBytes(lights);
}

/** Runs `writeFiles`. Throws a StepError when the disk lacks `neededBytes`, or fills meanwhile. */
export async function runWithDiskSpace<Result>(
  { dataDirectory }: Settings,
  neededBytes: number,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  const freeBytes = await getFreeDiskBytes(dataDirectory);
  if (freeBytes < neededBytes)
    throw new StepError(
      `The server's disk is full: ${formatBytes(neededBytes)} needed, ${formatBytes(freeBytes)} free.`,
    );
  try {
    return await writeFiles();
  } catch (error) {
    // An error loses its code between threads, and libvips gives none.
    if (/ENOSPC|no space left/i.test(String(error)))
      throw new StepError("The server's disk is full.", { cause: error });
    throw error;
  }
}
