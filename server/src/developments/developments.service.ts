import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import type { DevelopLevel } from '../imaging/engine.types.ts';
import { enqueueJob } from '../jobs/job.ts';
import { getRunNight } from '../nights/nights.repository.ts';
import { transitionNight } from '../nights/nights.service.ts';
import { UPDATE_STACK_JOB } from '../processing/processing-queue.ts';
import {
  listRunStacks,
  type StackRow,
} from '../processing/stacks.repository.ts';
import {
  clearProcessingFailure,
  failRun,
  publishRun,
  transitionRun,
} from '../runs/run-state.ts';
import { getRun, isCapturing } from '../runs/runs.repository.ts';
import { transitionSequence } from '../sequences/sequences.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  type DevelopmentRow,
  findActiveDevelopment,
  insertDevelopment,
  updateDevelopment,
} from './developments.repository.ts';

/** A development's start and end also change `canDevelop` of its run and its image. */
async function publishOwners(
  locked: ServerContext,
  { accountId, runId, imageId }: StackRow,
): Promise<void> {
  await publishRun(locked, { accountId, id: runId });
  if (imageId)
    await publishMessage(locked.database, {
      accountId,
      topic: 'image',
      id: imageId,
    });
}

/** Only the account's jobs, which run one at a time, change an active development. */
export async function changeDevelopment(
  { database }: ServerContext,
  development: DevelopmentRow,
  changes: Partial<DevelopmentRow>,
): Promise<void> {
  await updateDevelopment(database, { ...development, ...changes });
  await publishMessage(database, {
    accountId: development.accountId,
    topic: 'development',
    id: development.id,
  });
}

/** Returns the id of the new development, or of the one that is already active. */
export async function queueDevelopment(
  locked: ServerContext,
  stack: StackRow,
  developLevel: DevelopLevel = stack.developLevel,
): Promise<string> {
  const { database, clock } = locked;
  const { id: stackId, accountId, runId } = stack;
  const activeDevelopment = await findActiveDevelopment(database, stackId);
  await enqueueJob(database, UPDATE_STACK_JOB, accountId, { stackId });
  if (activeDevelopment) return activeDevelopment.id;

  const { id } = await insertDevelopment(
    database,
    { accountId, stackId, developLevel },
    clock.now(),
  );
  await publishMessage(database, { accountId, topic: 'development', id });
  await publishOwners(locked, stack);
  const stacks = await listRunStacks(database, runId);
  if (
    !stacks.some(
      ({ developmentState, hasLights }) =>
        developmentState === 'failed' && hasLights,
    )
  )
    await clearProcessingFailure(locked, await getRun(database, runId));
  return id;
}

/** The run is done with its last development. */
export async function completeDevelopment(
  locked: ServerContext,
  stack: StackRow,
  development: DevelopmentRow,
): Promise<void> {
  const endedAt = locked.clock.now().toISOString();
  await changeDevelopment(locked, development, {
    state: 'done',
    message: null,
    progress: 1,
    etaSec: null,
    endedAt,
  });
  await publishOwners(locked, stack);

  const run = await getRun(locked.database, stack.runId);
  const stacks = await listRunStacks(locked.database, run.id);
  if (run.qualityCheckedAt && !stacks.some(({ isDeveloping }) => isDeveloping))
    await transitionRun(locked, run.id, 'publish');
}

/** Fails the stack's active development, if it has one, and with it a run that is no longer capturing. */
export function failDevelopment(
  context: ServerContext,
  stack: StackRow,
  message: string,
): Promise<void> {
  return runWithAccountLock(context, stack.accountId, async (locked) => {
    const { database, clock } = locked;
    const development = await findActiveDevelopment(database, stack.id);
    if (!development) return;
    await changeDevelopment(locked, development, {
      state: 'failed',
      message,
      etaSec: null,
      endedAt: clock.now().toISOString(),
    });
    await publishOwners(locked, stack);

    const run = await getRun(database, stack.runId);
    if (isCapturing(run)) return;
    await failRun(locked, run, message);
    const night = await getRunNight(database, run);
    if (night.runId !== run.id) return;
    await transitionNight(locked, night, 'fail', { notice: message });
    await transitionSequence(locked, run, 'fail');
  });
}
