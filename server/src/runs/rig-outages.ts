import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { recordNotice } from '../events/events.service.ts';
import { announceRigProblem } from '../notifications/notifications.service.ts';
import {
  addMilliseconds,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../time.ts';
import { cancelUploads } from '../uploads/cancel-uploads.ts';
import { applyCaptureChange } from './capture-changes.ts';
import {
  listOutageChanges,
  type OutageCause,
  type OutageChange,
} from './rig-outages.repository.ts';
import { changeRun } from './run-state.ts';

/** Lets a connector reconnect unnoticed. With the socket's idle timeout it stays below one minute. */
const OUTAGE_GRACE_PERIOD_MS = 18 * SECOND_MS;

/** Allows for a download, a dither, an autofocus run and a flip after the exposure. */
const EXPOSURE_TIMEOUT_MS = 15 * MINUTE_MS;
/** N.I.N.A.'s default retries let a centering last for 20 minutes. */
const INSTRUCTION_TIMEOUT_MS = 30 * MINUTE_MS;

/** After this long the run is developed, and its night stops being current. A later report resumes it. */
const OUTAGE_TIMEOUT_MS = 12 * HOUR_MS;

const NO_OUTAGE = { outageStartedAt: null, isOutageNotified: false };

function formatStallMessage({ name, latestReport }: OutageChange): string {
  return latestReport?.activity && latestReport.exposureSec === null
    ? `${name} has been at “${latestReport.activity}” for more than ${INSTRUCTION_TIMEOUT_MS / MINUTE_MS} minutes.`
    : `The next frame of ${name} is more than ${EXPOSURE_TIMEOUT_MS / MINUTE_MS} minutes late.`;
}

function formatOutageMessage(
  cause: OutageCause,
  outage: OutageChange,
): { title: string; body: string } {
  switch (cause) {
    case 'offline':
      return {
        title: 'Rig not reachable',
        body: `The rig went silent during ${outage.name}. N.I.N.A. may still be capturing.`,
      };
    case 'ninaUnreachable':
      return {
        title: 'Rig not reachable',
        body: `N.I.N.A. stopped answering during ${outage.name}. Check the rig and its mount.`,
      };
    case 'stalled':
      return {
        title: 'Capture has stalled',
        body: formatStallMessage(outage),
      };
  }
}

/** Stops waiting for the run's outcome and, when the connector is offline, for its originals. */
async function abandonRun(
  locked: ServerContext,
  { id, accountId, cause }: OutageChange,
): Promise<void> {
  const message = `The rig has not reported for ${OUTAGE_TIMEOUT_MS / HOUR_MS} hours.`;
  if (cause === 'offline')
    await cancelUploads(locked, accountId, { sha256: null, reason: message });
  const run = await changeRun(locked, id, NO_OUTAGE);
  await applyCaptureChange(locked, run, {
    state: 'unconfirmed',
    at: locked.clock.now(),
    message,
  });
}

async function applyOutageChange(
  locked: ServerContext,
  outage: OutageChange,
): Promise<void> {
  const { id: runId, accountId, cause, outageStartedAt } = outage;
  if (!cause) {
    await changeRun(locked, runId, NO_OUTAGE);
    if (outage.isOutageNotified)
      await recordNotice(locked, accountId, {
        type: 'info',
        summary: 'The rig is reporting again',
        detail: null,
        runId,
      });
  } else if (!outageStartedAt) {
    await changeRun(locked, runId, {
      outageStartedAt: locked.clock.now().toISOString(),
    });
  } else if (outage.isOutageNotified) {
    await abandonRun(locked, outage);
  } else if (
    getElapsedMs(locked.clock, outageStartedAt) >= OUTAGE_GRACE_PERIOD_MS
  ) {
    await changeRun(locked, runId, { isOutageNotified: true });
    await announceRigProblem(locked, accountId, {
      ...formatOutageMessage(cause, outage),
      runId,
    });
  }
}

/** Notifies once per outage of a rig that goes silent or stalls during a run. */
export async function notifyRigOutages(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const cutoffs = {
    exposureCutoff: addMilliseconds(now, -EXPOSURE_TIMEOUT_MS),
    instructionCutoff: addMilliseconds(now, -INSTRUCTION_TIMEOUT_MS),
    timeoutCutoff: addMilliseconds(now, -OUTAGE_TIMEOUT_MS),
  };
  for (const { accountId } of await listOutageChanges(
    context.database,
    cutoffs,
    null,
  )) {
    await runWithAccountLock(context, accountId, async (locked) => {
      for (const outage of await listOutageChanges(
        locked.database,
        cutoffs,
        accountId,
      ))
        await applyOutageChange(locked, outage);
    });
  }
}
