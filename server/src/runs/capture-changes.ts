import { expireRunApprovals } from '../approvals/approvals.service.ts';
import type { ServerContext } from '../context.ts';
import { recordNotice } from '../events/events.service.ts';
import {
  announceNightEnd,
  announceUnparkedFinish,
  applyCaptureToNight,
  type CaptureChange,
} from '../nights/night-outcomes.ts';
import { getRunNight } from '../nights/nights.repository.ts';
import type { SequenceTrigger } from '../sequences/sequence-transitions.ts';
import { transitionSequence } from '../sequences/sequences.service.ts';
import { getNextState } from '../transition-table.ts';
import { advanceRun } from './advance-run.ts';
import { changeRun, failRun, transitionRun } from './run-state.ts';
import {
  CAPTURE_TRANSITIONS,
  type CaptureTrigger,
  isCaptureFailure,
} from './run-transitions.ts';
import {
  isCapturing,
  listCapturingRuns,
  type RunRow,
} from './runs.repository.ts';

const SEQUENCE_TRIGGERS: Record<CaptureTrigger, SequenceTrigger> = {
  running: 'start',
  ending: 'start',
  ended: 'complete',
  finished: 'complete',
  stopped: 'release',
  refused: 'release',
  failed: 'fail',
  unconfirmed: 'fail',
};

const EVENT_SUMMARIES: Partial<Record<CaptureTrigger, string>> = {
  running: 'Sequence started',
  finished: 'Sequence finished',
  stopped: 'Sequence stopped',
};

/** Leaves the night alone while another of its runs is capturing. */
export async function updateRunNight(
  locked: ServerContext,
  run: RunRow,
  change: CaptureChange,
): Promise<void> {
  const capturingRuns = await listCapturingRuns(locked.database, run.accountId);
  if (
    capturingRuns.some(
      ({ id, nightId, captureState }) =>
        id !== run.id && nightId === run.nightId && captureState !== 'sending',
    )
  )
    return;

  const night = { ...(await getRunNight(locked.database, run)), runId: run.id };
  const hasChanged = await applyCaptureToNight(locked, night, change);
  if (!hasChanged) return;
  if (change.state === 'ended') await announceNightEnd(locked, night, change);
  if (change.state === 'finished') await announceUnparkedFinish(locked, night);
}

async function updateRunState(
  locked: ServerContext,
  run: RunRow,
  { state, at, message }: CaptureChange,
): Promise<void> {
  if (state === 'refused') await transitionRun(locked, run.id, 'fail');
  else if (isCaptureFailure(state))
    await failRun(locked, run, message ?? 'The sequence failed in N.I.N.A.');
  else
    await transitionRun(
      locked,
      run.id,
      state === 'stopped' ? 'abort' : 'retry',
    );

  const summary = EVENT_SUMMARIES[state];
  if (summary)
    await recordNotice(locked, run.accountId, {
      type: 'info',
      summary,
      detail: message ?? run.name,
      runId: run.id,
      at,
    });
}

/** Moves a run's capture to `change.state`, and with it the run, its sequence and its night. */
export async function applyCaptureChange(
  locked: ServerContext,
  previousRun: RunRow,
  change: CaptureChange,
): Promise<void> {
  const captureState = getNextState(
    CAPTURE_TRANSITIONS,
    previousRun.captureState,
    change.state,
  );
  if (!captureState) return;

  const earliestTimeMs = Date.parse(
    previousRun.captureStartedAt ?? previousRun.startedAt,
  );
  const changedAt = new Date(
    Math.max(change.at.getTime(), earliestTimeMs),
  ).toISOString();
  const isUnderWay = isCapturing({ captureState });
  const run = await changeRun(locked, previousRun.id, {
    captureState,
    captureMessage: change.message,
    captureStartedAt:
      previousRun.captureStartedAt ?? (isUnderWay ? changedAt : null),
    captureEndedAt: isUnderWay ? null : changedAt,
    qualityCheckedAt: null,
  });

  await updateRunState(locked, run, change);
  await transitionSequence(locked, run, SEQUENCE_TRIGGERS[change.state]);
  await updateRunNight(locked, run, change);
  if (captureState !== 'running')
    await expireRunApprovals(locked, run, 'keepCapturing');
  await advanceRun(locked, run.id);
}
