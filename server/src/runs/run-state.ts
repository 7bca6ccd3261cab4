import type { ServerContext } from '../context.ts';
import { recordNotice } from '../events/events.service.ts';
import { applyCaptureToNight } from '../nights/night-outcomes.ts';
import { getRunNight } from '../nights/nights.repository.ts';
import { sendNotification } from '../notifications/notifications.service.ts';
import { transitionSequence } from '../sequences/sequences.service.ts';
import { publishMessages } from '../stream/message-bus.ts';
import { getNextState } from '../transition-table.ts';
import {
  isCaptureFailure,
  RUN_TRANSITIONS,
  type RunTrigger,
} from './run-transitions.ts';
import { getRun, type RunRow, updateRun } from './runs.repository.ts';

/** The night's record describes its latest run, so both are announced. */
export async function publishRun(
  { database }: ServerContext,
  { accountId, id }: Pick<RunRow, 'accountId' | 'id'>,
): Promise<void> {
  await publishMessages(database, [
    { accountId, topic: 'run', id },
    { accountId, topic: 'night' },
  ]);
}

/** Applies `changes` to the stored run and returns the result. */
export async function changeRun(
  locked: ServerContext,
  runId: string,
  changes: Partial<RunRow>,
): Promise<RunRow> {
  const run = { ...(await getRun(locked.database, runId)), ...changes };
  await updateRun(locked.database, run);
  await publishRun(locked, run);
  return run;
}

/** Returns false when `trigger` does not apply in the run's state. */
export async function transitionRun(
  locked: ServerContext,
  runId: string,
  trigger: RunTrigger,
): Promise<boolean> {
  const run = await getRun(locked.database, runId);
  const state = getNextState(RUN_TRANSITIONS, run.state, trigger);
  if (!state) return false;
  await changeRun(locked, runId, {
    state,
    endedAt: state === 'running' ? null : locked.clock.now().toISOString(),
  });
  return true;
}

/** Tells the user, unless the run has failed already. */
export async function failRun(
  locked: ServerContext,
  run: RunRow,
  reason: string,
): Promise<void> {
  if (!(await transitionRun(locked, run.id, 'fail'))) return;
  const title = `${run.name} failed`;
  await recordNotice(locked, run.accountId, {
    type: 'error',
    summary: title,
    detail: reason,
    runId: run.id,
  });
  await sendNotification(locked, run.accountId, {
    cause: 'runFailed',
    title,
    body: reason,
    subjectId: run.id,
  });
}

/** Returns run, night and sequence to the states that the capture gave them, before processing failed. */
export async function clearProcessingFailure(
  locked: ServerContext,
  run: RunRow,
): Promise<void> {
  const { captureState, captureEndedAt } = run;
  if (
    captureState === 'sending' ||
    !captureEndedAt ||
    isCaptureFailure(captureState)
  )
    return;
  const wasStopped = captureState === 'stopped';
  if (!(await transitionRun(locked, run.id, wasStopped ? 'abort' : 'retry')))
    return;

  const night = await getRunNight(locked.database, run);
  if (night.runId !== run.id || night.state !== 'failed') return;
  await applyCaptureToNight(locked, night, {
    state: captureState,
    at: new Date(captureEndedAt),
    message: run.captureMessage,
  });
  await transitionSequence(locked, run, wasStopped ? 'release' : 'complete');
}
