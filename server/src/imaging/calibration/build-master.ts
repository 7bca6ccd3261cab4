import writeFileAtomic from 'write-file-atomic';

import { countSamples, isFailure } from '../frame-samples.ts';
import { type Range, splitRange } from '../split-range.ts';
import { computeMedian } from '../statistics.ts';
import type { WorkerPool } from '../worker-pool.ts';
import type { Combination } from './combine-frames.ts';
import type { MasterDefinition } from './plan-calibration.ts';

interface MasterRequest {
  definition: MasterDefinition;
  offsetPath: string | null;
  outputPath: string;
  onFrameRead: () => void;
}

export interface MasterReport {
  /** 0 when no frame was usable, in which case no file is written. */
  frameCount: number;
  /** User-facing, one for each frame that was left out. */
  failureReasons: string[];
}

const COMBINATION_ARRAY_COUNT = 3;
const CHUNK_LENGTH = 1_000_000;

function sliceCombination(
  arrays: Float32Array[],
  { start, end }: Range,
): Combination {
  return {
    sums: arrays[0]!.subarray(start, end),
    minima: arrays[1]!.subarray(start, end),
    maxima: arrays[2]!.subarray(start, end),
  };
}

async function combineFrames(
  pool: WorkerPool,
  {
    definition: { frames, type, isMosaic },
    offsetPath,
    onFrameRead,
  }: MasterRequest,
  arrays: Float32Array[],
  chunks: Range[],
) {
  const frameArrays = arrays.slice(COMBINATION_ARRAY_COUNT);
  const flat = type === 'flat' ? { isMosaic, offsetPath } : null;
  const noises: number[] = [];
  const failureReasons: string[] = [];

  for (const batch of splitRange(frames.length, frameArrays.length)) {
    const tasks = frames
      .slice(batch.start, batch.end)
      .map((frame, index) => ({ frame, samples: frameArrays[index]!, flat }));
    const results = await pool.runTasks(
      'loadCalibrationFrame',
      tasks,
      onFrameRead,
    );
    const loadedTasks = tasks.filter((_, index) => !isFailure(results[index]!));
    await pool.runTasks(
      'addToCombination',
      chunks.map((chunk) => ({
        combination: sliceCombination(arrays, chunk),
        frames: loadedTasks.map(({ samples }) =>
          samples.subarray(chunk.start, chunk.end),
        ),
        isEmpty: noises.length === 0,
      })),
    );
    for (const result of results) {
      if (isFailure(result)) failureReasons.push(result.reason);
      else noises.push(result.noise);
    }
  }
  return { noises, failureReasons };
}

/** Combines the frames of `definition` with outlier rejection into a file of raw 32-bit floats. */
export function buildMaster(
  pool: WorkerPool,
  request: MasterRequest,
): Promise<MasterReport> {
  const length = countSamples(request.definition.frames[0]!.header);
  const chunks = splitRange(length, CHUNK_LENGTH);

  return pool.withSharedArrays(
    { length, extraCount: COMBINATION_ARRAY_COUNT },
    async (arrays) => {
      const { noises, failureReasons } = await combineFrames(
        pool,
        request,
        arrays,
        chunks,
      );
      const frameCount = noises.length;
      if (frameCount > 0) {
        const noise = computeMedian(noises);
        await pool.runTasks(
          'finishCombination',
          chunks.map((chunk) => ({
            combination: sliceCombination(arrays, chunk),
            frameCount,
            noise,
          })),
        );
        const { buffer, byteOffset, byteLength } = sliceCombination(arrays, {
          start: 0,
          end: length,
        }).sums;
        await writeFileAtomic(
          request.outputPath,
          Buffer.from(buffer, byteOffset, byteLength),
        );
      }
      return { frameCount, failureReasons };
    },
  );
}
