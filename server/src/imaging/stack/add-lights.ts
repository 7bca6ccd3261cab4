import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import type { PreparedMasters } from '../calibration/master-cache.ts';
import type { StackSummary } from '../engine.types.ts';
import { countSamples, isFailure } from '../frame-samples.ts';
import { splitRange } from '../split-range.ts';
import type { WorkerPool } from '../worker-pool.ts';
import { type AlignedFrame, TILE_HEIGHT_PX } from './accumulate-strip.ts';
import type { LoadedLight } from './load-light.ts';
import {
  ACCUMULATOR_EXTENSION,
  describeAccumulator,
  type FilterStack,
  type Reference,
} from './manifest.ts';
import { type PlannedLight, toProcessedFrame } from './plan-update.ts';

/** The state of one update, which all of its filters share. */
export interface StackUpdate {
  pool: WorkerPool;
  stackDirectory: string;
  masters: PreparedMasters;
  /** Receives finished work, in lights or fractions of one. */
  onWorkDone: (lightCount: number) => void;
  reference: Reference | null;
  /** Not stored, so that the next update tries these files again. */
  unreadableFrames: StackSummary['skippedFrames'];
}

interface BatchEntry {
  light: PlannedLight;
  loaded: LoadedLight;
}

/** Share of the time per light that reading, calibration and star detection take. */
const LOAD_WORK_SHARE = 0.35;

async function loadBatch(
  update: StackUpdate,
  lights: PlannedLight[],
  arrays: Float32Array[],
): Promise<BatchEntry[]> {
  const tasks = lights.map(({ calibration, ...light }, index) => {
    const offsetPath = update.masters.getPath(calibration.offsetKey);
    return {
      light,
      samples: arrays[index]!.subarray(0, countSamples(light.header)),
      offsetPath,
      hasDark: calibration.hasDark && offsetPath !== null,
      flatPath: update.masters.getPath(calibration.flatKey),
    };
  });
  const results = await update.pool.runTasks('loadLight', tasks, () =>
    update.onWorkDone(LOAD_WORK_SHARE),
  );

  return lights.flatMap((light, index) => {
    const loaded = results[index]!;
    if (!isFailure(loaded)) return { light, loaded };
    update.unreadableFrames.push({ id: light.id, reason: loaded.reason });
    return [];
  });
}

function createReference({
  light: { id, header },
  loaded,
}: BatchEntry): Reference {
  return {
    frameId: id,
    width: header.width,
    height: header.height,
    isBottomUp: header.isBottomUp,
    stars: loaded.stars.map(({ x, y }) => ({ x, y })),
  };
}

/** Aligns `entries` in parallel and records each outcome in `stack`. */
async function alignEntries(
  pool: WorkerPool,
  reference: Reference,
  stack: FilterStack,
  entries: BatchEntry[],
): Promise<AlignedFrame[]> {
  const tasks = entries.map(({ loaded }) => ({
    light: loaded,
    reference,
    baseline: stack.baseline,
  }));
  const alignments = await pool.runTasks('alignLight', tasks);

  return entries.flatMap(({ light, loaded }, index) => {
    const alignment = alignments[index]!;
    if (isFailure(alignment)) {
      stack.unalignedFrames.push({
        ...toProcessedFrame(light),
        reason: alignment.reason,
      });
      return [];
    }
    const { transform, normalization, photometry } = alignment;
    const exposureSec = light.header.exposureSec ?? 0;
    stack.baseline ??= photometry;
    stack.frames.push({
      ...toProcessedFrame(light),
      weight: normalization.weight,
      exposureSec,
    });
    return {
      frameNumber: stack.frames.length,
      source: loaded.source,
      transform,
      normalization,
    };
  });
}

async function alignBatch(
  update: StackUpdate,
  stack: FilterStack,
  entries: BatchEntry[],
): Promise<AlignedFrame[]> {
  const queue: BatchEntry[] = [];
  for (const entry of entries) {
    if (entry.loaded.stars.length > 0) queue.push(entry);
    else
      stack.unalignedFrames.push({
        ...toProcessedFrame(entry.light),
        reason: 'Could not be aligned: no stars',
      });
  }

  const frames: AlignedFrame[] = [];
  while (queue.length > 0) {
    update.reference ??= createReference(queue[0]!);
    // The first frame of a filter goes alone, because the others are normalized against it.
    const nextEntries = queue.splice(0, stack.baseline ? queue.length : 1);
    frames.push(
      ...(await alignEntries(
        update.pool,
        update.reference,
        stack,
        nextEntries,
      )),
    );
  }
  return frames;
}

async function addBatch(
  update: StackUpdate,
  stack: FilterStack,
  fileName: string,
  lights: PlannedLight[],
  arrays: Float32Array[],
): Promise<void> {
  const frames = await alignBatch(
    update,
    stack,
    await loadBatch(update, lights, arrays),
  );
  const remainingWork = (1 - LOAD_WORK_SHARE) * lights.length;
  if (frames.length === 0) {
    update.onWorkDone(remainingWork);
    return;
  }

  const accumulator = describeAccumulator(update.reference!, stack);
  const inputPath =
    stack.fileName && join(update.stackDirectory, stack.fileName);
  const outputPath = join(update.stackDirectory, fileName);
  const strips = splitRange(accumulator.height, TILE_HEIGHT_PX);
  await update.pool.runTasks(
    'accumulateStrip',
    strips.map((rows) => ({
      accumulator,
      rows,
      frames,
      inputPath,
      outputPath,
    })),
    () => update.onWorkDone(remainingWork / strips.length),
  );
  stack.fileName = fileName;
}

/** Adds `lights` to `stack` in a new accumulator file, leaving the stored one as it is. */
export async function addLights(
  update: StackUpdate,
  stack: FilterStack,
  lights: PlannedLight[],
): Promise<void> {
  const length = Math.max(...lights.map(({ header }) => countSamples(header)));
  const fileName = `${randomUUID()}${ACCUMULATOR_EXTENSION}`;
  const file = await open(join(update.stackDirectory, fileName), 'wx');
  try {
    const queue = [...lights];
    while (queue.length > 0) {
      await update.pool.withSharedArrays({ length }, (arrays) =>
        addBatch(
          update,
          stack,
          fileName,
          queue.splice(0, arrays.length),
          arrays,
        ),
      );
    }
    await file.datasync();
  } finally {
    await file.close();
  }
}
