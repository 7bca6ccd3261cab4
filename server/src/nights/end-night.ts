import type { Command } from '../commands/commands.schemas.ts';
import { issueCommand, runOncePerKey } from '../commands/commands.service.ts';
import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { COMMAND_COMPLETION_TIMEOUTS_MS } from '../rig-protocol/timeouts.ts';
import { applyCaptureChange } from '../runs/capture-changes.ts';
import { listCapturingRuns } from '../runs/runs.repository.ts';
import { addMilliseconds, MINUTE_MS } from '../time.ts';
import { applyEndProgress, type CaptureChange } from './night-outcomes.ts';
import { listOverdueNights, type NightRow } from './nights.repository.ts';
import { getCurrentNight, transitionNight } from './nights.service.ts';

/** Longer than the connector's own timeout, whose report names the cause. */
const END_TIMEOUT_MS = COMMAND_COMPLETION_TIMEOUTS_MS.endNight + MINUTE_MS;

export function requestNightEnd(
  context: ServerContext,
  accountId: string,
  idempotencyKey: string,
): Promise<Command> {
  const key = { accountId, idempotencyKey };
  return runOncePerKey(context, key, async (locked) => {
    const command = await issueCommand(locked, {
      ...key,
      request: { type: 'endNight' },
    });
    const night = await getCurrentNight(locked, accountId);
    if (command.state === 'pending' && night.state !== 'ending')
      await transitionNight(locked, night, 'beginEnd', {
        notice: null,
        endSteps: [],
        endedAt: null,
      });
    return command;
  });
}

async function failUnconfirmedEnd(
  locked: ServerContext,
  night: NightRow,
): Promise<void> {
  const change: CaptureChange = {
    state: 'unconfirmed',
    at: locked.clock.now(),
    message:
      'The rig did not confirm the end of the night. Check that the mount is parked.',
  };
  const runs = await listCapturingRuns(locked.database, night.accountId);
  const run = runs.find(({ nightId }) => nightId === night.id);
  if (run) await applyCaptureChange(locked, run, change);
  else await applyEndProgress(locked, night, change);
}

export async function failOverdueNights(context: ServerContext): Promise<void> {
  const silentSince = addMilliseconds(context.clock.now(), -END_TIMEOUT_MS);
  for (const candidate of await listOverdueNights(
    context.database,
    silentSince,
  )) {
    await runWithAccountLock(context, candidate.accountId, async (locked) => {
      const nights = await listOverdueNights(locked.database, silentSince);
      const night = nights.find(({ id }) => id === candidate.id);
      if (night) await failUnconfirmedEnd(locked, night);
    });
  }
}
