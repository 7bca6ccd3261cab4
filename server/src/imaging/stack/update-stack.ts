import { mkdir } from 'node:fs/promises';

import {
  countUncachedFrames,
  prepareMasters,
} from '../calibration/master-cache.ts';
import type {
  ProgressListener,
  StackRequest,
  StackSummary,
} from '../engine.types.ts';
import type { WorkerPool } from '../worker-pool.ts';
import { addLights, type StackUpdate } from './add-lights.ts';
import {
  type Manifest,
  readManifest,
  removeUnusedAccumulators,
  sumExposureSec,
  writeManifest,
} from './manifest.ts';
import {
  type PlannedLight,
  planRestack,
  planUpdate,
  selectReferenceLight,
  type UpdatePlan,
} from './plan-update.ts';

type UpdateContext = Omit<StackUpdate, 'reference' | 'unreadableFrames'>;

interface UpdateResult {
  manifest: Manifest;
  unreadableFrames: StackUpdate['unreadableFrames'];
}

/** The time to combine one calibration frame over the time to stack one light. */
const CALIBRATION_FRAME_WORK = 0.25;

function createProgressReporter(
  totalWork: number,
  onProgress?: ProgressListener,
) {
  let doneWork = 0;
  return (label: string, work: number): void => {
    doneWork += work;
    onProgress?.({ label, fraction: Math.min(1, doneWork / totalWork) });
  };
}

async function executePlan(
  context: UpdateContext,
  plan: UpdatePlan,
): Promise<UpdateResult> {
  const update: StackUpdate = {
    ...context,
    reference: plan.reference,
    unreadableFrames: [],
  };
  for (const { stack, pendingLights } of plan.filters) {
    if (pendingLights.length > 0) await addLights(update, stack, pendingLights);
  }
  return {
    manifest: {
      reference: update.reference,
      filterStacks: plan.filters.map(({ stack }) => stack),
    },
    unreadableFrames: update.unreadableFrames,
  };
}

function countStackedFrames({ manifest }: UpdateResult): number {
  return manifest.filterStacks.flatMap(({ frames }) => frames).length;
}

/**
 * A reference that most lights do not match shows another field, as after a late slew.
 * Only a light that `plan` adds can replace it, so each light is tried at most once.
 */
function findReplacementReference(
  result: UpdateResult,
  plan: UpdatePlan,
): PlannedLight | undefined {
  const unalignedIds = new Set(
    result.manifest.filterStacks.flatMap(({ unalignedFrames }) =>
      unalignedFrames.map(({ id }) => id),
    ),
  );
  const candidates = plan.filters
    .flatMap(({ pendingLights }) => pendingLights)
    .filter(
      ({ id, measurement }) =>
        unalignedIds.has(id) && measurement.starCount > 0,
    );
  return unalignedIds.size > countStackedFrames(result)
    ? selectReferenceLight(candidates)
    : undefined;
}

async function stackLights(
  context: UpdateContext,
  plan: UpdatePlan,
  lights: PlannedLight[],
): Promise<UpdateResult> {
  await mkdir(context.stackDirectory, { recursive: true });
  try {
    let result = await executePlan(context, plan);
    const replacement = findReplacementReference(result, plan);
    if (replacement) {
      const restacked = await executePlan(
        context,
        planRestack(lights, replacement),
      );
      if (countStackedFrames(restacked) > countStackedFrames(result))
        result = restacked;
    }
    await writeManifest(context.stackDirectory, result.manifest);
    return result;
  } finally {
    await removeUnusedAccumulators(context.stackDirectory);
  }
}

function summarizeResult({
  manifest: { filterStacks },
  unreadableFrames,
}: UpdateResult) {
  const frames = filterStacks.flatMap((stack) => stack.frames);
  const unalignedFrames = filterStacks.flatMap(
    (stack) => stack.unalignedFrames,
  );
  return {
    stackedFrameIds: frames.map(({ id }) => id),
    skippedFrames: [
      ...unreadableFrames,
      ...unalignedFrames.map(({ id, reason }) => ({ id, reason })),
    ],
    integrationSec: sumExposureSec(frames),
    filters: filterStacks
      .filter((stack) => stack.frames.length > 0)
      .flatMap(({ filter }) => filter ?? []),
  };
}

/** Implements `ImagingEngine.updateStack`. Runs on the main thread, and only directs the workers. */
export async function updateStack(
  pool: WorkerPool,
  request: StackRequest,
): Promise<StackSummary> {
  const { stackDirectory, masterDirectory } = request;
  const calibrationPlan = await pool.runTask('planCalibration', {
    lights: request.lights,
    library: request.calibrationFrames,
  });
  const lights = request.lights.map((light, index) => ({
    ...light,
    calibration: calibrationPlan.calibrations[index]!,
  }));
  const plan = planUpdate(await readManifest(stackDirectory), lights);

  const calibrationWork =
    CALIBRATION_FRAME_WORK *
    (await countUncachedFrames(masterDirectory, calibrationPlan.masters));
  const lightWork = plan.filters.flatMap(
    ({ pendingLights }) => pendingLights,
  ).length;
  const reportWork = createProgressReporter(
    calibrationWork + lightWork,
    request.onProgress,
  );

  const masters = await prepareMasters(
    pool,
    masterDirectory,
    calibrationPlan.masters,
    () => reportWork('Combining calibration frames', CALIBRATION_FRAME_WORK),
  );
  const onWorkDone = (lightCount: number) =>
    reportWork('Aligning and stacking', lightCount);
  const result = await stackLights(
    { pool, stackDirectory, masters, onWorkDone },
    plan,
    lights,
  );

  return {
    ...summarizeResult(result),
    calibrationNotes: [...calibrationPlan.notes, ...masters.notes],
    hasUnmatchedFlats: calibrationPlan.hasUnmatchedFlats,
  };
}
