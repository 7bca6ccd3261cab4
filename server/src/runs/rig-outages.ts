import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { recordNotice } from '../events/events.service.ts';
import { sendNotification } from '../notifications/notifications.service.ts';
import {
  addMilliseconds,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../time.ts';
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
const STALL_TIMEOUT_MS = 15 * MINUTE_MS;

/** After this long the run is developed, and its night stops being current. A later report resumes it. */
const OUTAGE_TIMEOUT_MS = 12 * HOUR_MS;

const NO_OUTAGE = { outageStartedAt: null, isOutageNotified: false };

function describeOutage(
  cause: OutageCause,
  runName: string,
): { title: string; body: string } {
  switch (cause) {
    case 'offline':
      return {
        title: 'Rig not reachable',
        body: `The rig went silent during ${runName}. N.I.N.A. may still be capturing.`,
      };
    case 'ninaUnreachable':
      return {
        title: 'Rig not reachable',
        body: `N.I.N.A. stopped answering during ${runName}. Check the rig and its mount.`,
      };
    case 'stalled':
      return {
        title: 'Capture has stalled',
        body: `The next frame of ${runName} is more than ${STALL_TIMEOUT_MS / MINUTE_MS} minutes late.`,
      };
  }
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
    const run = await changeRun(locked, runId, NO_OUTAGE);
    await applyCaptureChange(locked, run, {
      state: 'unconfirmed',
      at: locked.clock.now(),
      message: `The rig has not reported for ${OUTAGE_TIMEOUT_MS / HOUR_MS} hours.`,
    });
  } else if (
    getElapsedMs(locked.clock, outageStartedAt) >= OUTAGE_GRACE_PERIOD_MS
  ) {
    const { title, body } = describeOutage(cause, outage.name);
    await changeRun(locked, runId, { isOutageNotified: true });
    await recordNotice(locked, accountId, {
      type: 'error',
      summary: title,
      detail: body,
      runId,
    });
    await sendNotification(locked, accountId, {
      cause: 'rigProblem',
      title,
      body,
      subjectId: null,
    });
  }
}

/** Notifies once per outage of a rig that goes silent or stalls during a run. */
export async function notifyRigOutages(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const cutoffs = {
    stallCutoff: addMilliseconds(now, -STALL_TIMEOUT_MS),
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
