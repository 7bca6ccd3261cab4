import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import type { Night } from '../nights/nights.schemas.ts';
import { changeRun } from '../runs/run-state.ts';
import { getRun } from '../runs/runs.repository.ts';
import { replaceFile } from '../storage/file-system.ts';
import {
  getLiveStackPath,
  getStackDirectory,
} from '../storage/storage-paths.ts';
import { RENDER_LIVE_STACK_JOB } from './processing-queue.ts';
import { defineStackJob } from './stack-job.ts';
import { findLatestTargetName, type StackRow } from './stacks.repository.ts';

function buildLiveStackRecord({
  runId,
  contents,
}: StackRow): Night['liveStack'] {
  if (!contents || contents.summary.stackedFrameIds.length === 0) return null;
  return {
    imageUrl: `/api/runs/${runId}/live-stack?version=${contents.inputKey}`,
    frameCount: contents.summary.stackedFrameIds.length,
    integrationSec: contents.summary.integrationSec,
  };
}

/** A run's live stack shows the target of its latest accepted light. */
async function renderLiveStack(
  context: ServerContext,
  stack: StackRow,
): Promise<void> {
  const { database, settings, imaging } = context;
  const run = await getRun(database, stack.runId);
  const liveTargetName =
    (await findLatestTargetName(database, run.id)) ?? stack.targetName;
  const liveStack = buildLiveStackRecord(stack);
  if (
    liveTargetName !== stack.targetName ||
    liveStack?.imageUrl === run.liveStack?.imageUrl
  )
    return;

  if (liveStack)
    await replaceFile(getLiveStackPath(settings, run), (outputPath) =>
      imaging.renderLiveStack({
        stackDirectory: getStackDirectory(settings, stack),
        outputPath,
      }),
    );
  await runWithAccountLock(context, run.accountId, (locked) =>
    changeRun(locked, run.id, { liveStack }),
  );
}

export const renderLiveStackJob = defineStackJob(
  RENDER_LIVE_STACK_JOB,
  renderLiveStack,
);
