import { hasBlockingApproval } from '../approvals/approvals.repository.ts';
import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import {
  DEVELOP_WORK,
  trackProgress,
} from '../developments/development-progress.ts';
import {
  type DevelopmentRow,
  findActiveDevelopment,
} from '../developments/developments.repository.ts';
import {
  changeDevelopment,
  queueDevelopment,
} from '../developments/developments.service.ts';
import type {
  ProgressListener,
  StackSummary,
} from '../imaging/engine.types.ts';
import { groupBy } from '../imaging/group-by.ts';
import { enqueueJob } from '../jobs/job.ts';
import { hasAllFrames } from '../runs/advance-run.ts';
import { getRun } from '../runs/runs.repository.ts';
import {
  getMasterDirectory,
  getStackDirectory,
} from '../storage/storage-paths.ts';
import { formatCount, joinParts } from '../text/format-text.ts';
import { estimateStackBytes, runWithDiskSpace } from './disk-space.ts';
import {
  DEVELOP_STACK_JOB,
  RENDER_LIVE_STACK_JOB,
  UPDATE_STACK_JOB,
} from './processing-queue.ts';
import { saveStackContents } from './stack-files.ts';
import {
  computeInputKey,
  loadStackInputs,
  selectBatch,
  type StackBatch,
  type StackInputs,
} from './stack-inputs.ts';
import {
  createFinalFailureHandler,
  defineStackJob,
  StepError,
} from './stack-job.ts';
import type { StackRow } from './stacks.repository.ts';

function formatSkippedFrames({ skippedFrames }: StackSummary): string[] {
  return [...groupBy(skippedFrames, ({ reason }) => reason)].map(
    ([reason, frames]) =>
      `${formatCount(frames.length, 'frame')} skipped: ${reason}`,
  );
}

async function stackBatch(
  context: ServerContext,
  stack: StackRow,
  batch: StackBatch,
  onProgress?: ProgressListener,
): Promise<StackSummary> {
  const { settings, imaging } = context;
  const { lights, calibrationFrames, isComplete } = batch;
  const summary = await runWithDiskSpace(
    settings,
    batch.newLightCount > 0 ? estimateStackBytes(lights) : 0,
    () =>
      imaging.updateStack({
        stackDirectory: getStackDirectory(settings, stack),
        masterDirectory: getMasterDirectory(settings, stack.accountId),
        lights,
        calibrationFrames,
        onProgress,
      }),
  );
  await saveStackContents(context, stack, {
    inputKey: computeInputKey(batch),
    summary,
    isComplete,
  });
  return summary;
}

async function stackForDevelopment(
  context: ServerContext,
  stack: StackRow,
  inputs: StackInputs,
  development: DevelopmentRow,
): Promise<void> {
  const { database, clock } = context;
  const payload = { stackId: stack.id };
  const batch = selectBatch(inputs, stack.contents);
  const workload = {
    callWork: Math.max(1, batch.newLightCount),
    laterWork:
      inputs.lights.length -
      batch.lights.length +
      DEVELOP_WORK[development.developLevel],
  };
  const summary = await trackProgress(
    context,
    development,
    workload,
    (onProgress) => stackBatch(context, stack, batch, onProgress),
  );
  if (!batch.isComplete)
    return enqueueJob(database, UPDATE_STACK_JOB, stack.accountId, payload);

  const skippedFrames = formatSkippedFrames(summary);
  if (summary.stackedFrameIds.length === 0)
    throw new StepError(
      joinParts(['No frame could be stacked', ...skippedFrames]),
    );
  await changeDevelopment(context, development, {
    state: 'running',
    stackedAt: clock.now().toISOString(),
    stackMessage: joinParts([...summary.calibrationNotes, ...skippedFrames]),
  });
  await enqueueJob(database, DEVELOP_STACK_JOB, stack.accountId, payload);
}

async function stackDuringCapture(
  context: ServerContext,
  stack: StackRow,
  inputs: StackInputs,
): Promise<void> {
  const batch = selectBatch(inputs, stack.contents);
  if (computeInputKey(batch) !== stack.contents?.inputKey)
    await stackBatch(context, stack, batch);
  const nextJob = batch.isComplete ? RENDER_LIVE_STACK_JOB : UPDATE_STACK_JOB;
  await enqueueJob(context.database, nextJob, stack.accountId, {
    stackId: stack.id,
  });
}

/** An image that the user deleted is not made again unasked. */
function isImageOutdated(
  { imageId, publishedInputKey }: StackRow,
  inputs: StackInputs,
): boolean {
  const wasDeleted = publishedInputKey !== null && imageId === null;
  return (
    !wasDeleted &&
    inputs.lights.length > 0 &&
    computeInputKey(inputs) !== publishedInputKey
  );
}

/** Brings a stack, and after capture its image, up to date with the accepted lights and the calibration library. */
async function updateStack(
  context: ServerContext,
  stack: StackRow,
): Promise<void> {
  const { database } = context;
  if (await hasBlockingApproval(database, stack.runId)) return;
  const run = await getRun(database, stack.runId);
  const development = await findActiveDevelopment(database, stack.id);
  const inputs = await loadStackInputs(context, stack);

  if (development)
    await stackForDevelopment(context, stack, inputs, development);
  else if (!hasAllFrames(run)) await stackDuringCapture(context, stack, inputs);
  else if (isImageOutdated(stack, inputs))
    await runWithAccountLock(context, stack.accountId, (locked) =>
      queueDevelopment(locked, stack),
    );
}

export const updateStackJob = defineStackJob(
  UPDATE_STACK_JOB,
  updateStack,
  createFinalFailureHandler('Stacking'),
);
