import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import {
  applyEndProgress,
  type CaptureChange,
} from '../nights/night-outcomes.ts';
import { findActiveNight } from '../nights/nights.repository.ts';
import {
  clearUnparkedNotice,
  transitionNight,
} from '../nights/nights.service.ts';
import type {
  CommandRequest,
  CommandStatus,
} from '../rig-protocol/commands.schemas.ts';
import { applyCaptureChange } from './capture-changes.ts';
import type { CaptureTrigger } from './run-transitions.ts';
import { findRun, listCapturingRuns } from './runs.repository.ts';

type OutcomeState = Exclude<CommandStatus['state'], 'running'>;

interface Outcome extends Omit<CaptureChange, 'state'> {
  state: OutcomeState;
}

const START_TRIGGERS: Record<OutcomeState, CaptureTrigger> = {
  succeeded: 'running',
  refused: 'refused',
  failed: 'failed',
  unknown: 'unconfirmed',
};

/** A capture report, which may arrive first, takes precedence over the command's outcome. */
async function applyStartOutcome(
  locked: ServerContext,
  accountId: string,
  runId: string,
  outcome: Outcome,
): Promise<void> {
  const run = await findRun(locked.database, accountId, runId);
  if (run && !run.latestReport)
    await applyCaptureChange(locked, run, {
      ...outcome,
      state: START_TRIGGERS[outcome.state],
    });
}

/** The outcome of a run that has reached its end instructions arrives as a capture report. */
async function applyEndOutcome(
  locked: ServerContext,
  accountId: string,
  outcome: Outcome,
): Promise<void> {
  const night = await findActiveNight(locked.database, accountId);
  if (night?.state !== 'ending' || outcome.state === 'succeeded') return;

  const runs = await listCapturingRuns(locked.database, accountId);
  if (runs.length === 0)
    await applyEndProgress(locked, night, { ...outcome, state: 'failed' });
  else if (runs.some(({ captureState }) => captureState === 'running'))
    await transitionNight(locked, night, 'cancelEnd', {
      notice: `The night was not ended. ${outcome.message ?? ''}`.trim(),
    });
}

/** Applies the status of a command that starts a sequence, ends the night or parks. */
export async function applyCommandStatus(
  context: ServerContext,
  accountId: string,
  request: CommandRequest,
  { state, reason }: CommandStatus,
): Promise<void> {
  if (state === 'running') return;
  const outcome = { state, message: reason ?? null, at: context.clock.now() };
  if (request.type === 'startSequence')
    await runWithAccountLock(context, accountId, (locked) =>
      applyStartOutcome(locked, accountId, request.runId, outcome),
    );
  if (request.type === 'endNight')
    await runWithAccountLock(context, accountId, (locked) =>
      applyEndOutcome(locked, accountId, outcome),
    );
  if (request.type === 'park' && state === 'succeeded')
    await runWithAccountLock(context, accountId, (locked) =>
      clearUnparkedNotice(locked, accountId),
    );
}
