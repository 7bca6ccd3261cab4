import type { ServerContext } from '../context.ts';
import { queueDevelopment } from '../developments/developments.service.ts';
import { enqueueRunStacks } from '../processing/processing-queue.ts';
import { listRunStacks } from '../processing/stacks.repository.ts';
import { changeRun, failRun, publishRun, transitionRun } from './run-state.ts';
import { NO_ACCEPTED_FRAMES_MESSAGE } from './run-steps.ts';
import {
  isCapturing,
  type RunRow,
  updateRunTotals,
} from './runs.repository.ts';

/** True once capture is over and every original has arrived and been checked. */
export function hasAllFrames(run: RunRow): boolean {
  return !isCapturing(run) && run.pendingFrameCount === 0;
}

async function startDevelopments(
  locked: ServerContext,
  run: RunRow,
): Promise<void> {
  await changeRun(locked, run.id, {
    qualityCheckedAt: locked.clock.now().toISOString(),
  });
  const stacks = (await listRunStacks(locked.database, run.id)).filter(
    ({ hasLights }) => hasLights,
  );
  for (const stack of stacks) await queueDevelopment(locked, stack);

  if (stacks.length > 0 || run.state !== 'running') return;
  // The rig gives a message when something other than the user ended the capture.
  const failure =
    run.frameCount > 0 ? NO_ACCEPTED_FRAMES_MESSAGE : run.captureMessage;
  if (failure) await failRun(locked, run, failure);
  else await transitionRun(locked, run.id, 'abort');
}

/** Follows any change to a run's capture or frames: updates its totals, and develops it once it has all frames. */
export async function advanceRun(
  locked: ServerContext,
  runId: string,
): Promise<void> {
  const run = await updateRunTotals(locked.database, runId);
  await publishRun(locked, run);
  if (!hasAllFrames(run)) return;
  if (run.qualityCheckedAt) await enqueueRunStacks(locked.database, run.id);
  else await startDevelopments(locked, run);
}
