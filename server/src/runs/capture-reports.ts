import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { requireRecord } from '../http/api-error.ts';
import {
  applyEndProgress,
  type CaptureChange,
} from '../nights/night-outcomes.ts';
import { findActiveNight, getRunNight } from '../nights/nights.repository.ts';
import { findPlannedEnd, getNightAt } from '../nights/nights.service.ts';
import type { CaptureReport } from '../rig-protocol/reports.schemas.ts';
import {
  insertSequence,
  markSequenceSent,
} from '../sequences/sequences.repository.ts';
import { clampToPresent } from '../time.ts';
import { applyCaptureChange, updateRunNight } from './capture-changes.ts';
import { changeRun } from './run-state.ts';
import {
  findRun,
  insertRun,
  isCapturing,
  listCapturingRuns,
  type RunRow,
} from './runs.repository.ts';

const UNNAMED_RUN = 'N.I.N.A. sequence';

/** Throws not_found when `runId` belongs to another account. */
async function createRigRun(
  locked: ServerContext,
  accountId: string,
  runId: string,
  startedAt: Date,
): Promise<RunRow> {
  const night = await getNightAt(locked, accountId, startedAt);
  const sequence = await insertSequence(
    locked.database,
    accountId,
    { name: UNNAMED_RUN, origin: 'rig', state: 'sent' },
    startedAt,
  );
  const run = requireRecord(
    await insertRun(locked.database, {
      id: runId,
      accountId,
      sequenceId: sequence.id,
      nightId: night.id,
      name: UNNAMED_RUN,
      developLevel: 'standard',
      targets: [],
      plannedEndAt: await findPlannedEnd(locked, accountId, startedAt, null),
      startedAt: startedAt.toISOString(),
    }),
    'run',
  );
  await markSequenceSent(locked.database, run);
  return run;
}

/** Reports arrive in order, so a reported run that is still open when another sequence begins will get no outcome. */
async function closeReplacedRuns(
  locked: ServerContext,
  accountId: string,
  at: Date,
): Promise<void> {
  for (const run of await listCapturingRuns(locked.database, accountId)) {
    if (run.latestReport)
      await applyCaptureChange(locked, run, {
        state: 'stopped',
        at,
        message: 'Another sequence was started on the rig.',
      });
  }
}

/** The target and the progress outlast a report that lacks them, as during the end instructions. */
function storeReport(
  locked: ServerContext,
  run: RunRow,
  report: CaptureReport,
): Promise<RunRow> {
  const previousReport = run.latestReport;
  return changeRun(locked, run.id, {
    name: run.name === UNNAMED_RUN ? (report.targetName ?? run.name) : run.name,
    activeAt: locked.clock.now().toISOString(),
    latestReport: {
      ...report,
      targetName: report.targetName ?? previousReport?.targetName ?? null,
      progress: report.progress ?? previousReport?.progress ?? null,
      plannedFrameCount:
        report.plannedFrameCount ?? previousReport?.plannedFrameCount ?? null,
    },
  });
}

async function applyRunReport(
  locked: ServerContext,
  storedRun: RunRow,
  report: CaptureReport,
  change: CaptureChange,
): Promise<void> {
  if (!isCapturing(storedRun) && storedRun.captureState !== 'unconfirmed')
    return;
  if (!storedRun.latestReport)
    await closeReplacedRuns(locked, storedRun.accountId, change.at);

  const run = await storeReport(locked, storedRun, report);
  if (run.captureState !== report.state)
    return applyCaptureChange(locked, run, change);

  const night = await getRunNight(locked.database, run);
  if (report.state === 'ending' || night.runId !== run.id)
    await updateRunNight(locked, run, change);
}

export function saveCaptureReport(
  context: ServerContext,
  accountId: string,
  report: CaptureReport,
): Promise<void> {
  const { runId, state, message, endSteps } = report;
  const change = {
    state,
    message,
    endSteps,
    at: clampToPresent(context.clock, report.at),
  };
  return runWithAccountLock(context, accountId, async (locked) => {
    if (runId) {
      const run =
        (await findRun(locked.database, accountId, runId)) ??
        (await createRigRun(locked, accountId, runId, change.at));
      return applyRunReport(locked, run, report, change);
    }

    await closeReplacedRuns(locked, accountId, change.at);
    // A night that is active but not ending belongs to a later send than this end-only sequence.
    const activeNight = await findActiveNight(locked.database, accountId);
    if (activeNight && activeNight.state !== 'ending') return;
    await applyEndProgress(
      locked,
      activeNight ?? (await getNightAt(locked, accountId, change.at)),
      change,
    );
  });
}
