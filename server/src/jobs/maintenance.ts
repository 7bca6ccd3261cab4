import { expireOverdueApprovals } from '../approvals/approvals.service.ts';
import { deleteExpiredSessions } from '../auth/auth.service.ts';
import { restackWithNewCalibration } from '../calibration/calibration.service.ts';
import { settleOverdueCommands } from '../commands/commands.service.ts';
import type { ServerContext } from '../context.ts';
import { failOverdueNights } from '../nights/end-night.ts';
import { publishNightRollovers } from '../nights/nights.service.ts';
import { deleteIdleStacks } from '../processing/cleanup.jobs.ts';
import { disconnectSilentRigs } from '../rigs/rigs.service.ts';
import { notifyRigOutages } from '../runs/rig-outages.ts';

/** Enforces the deadlines stored in the database. Safe to run in several processes at once. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  await disconnectSilentRigs(context);
  await settleOverdueCommands(context);
  await expireOverdueApprovals(context);
  await failOverdueNights(context);
  await publishNightRollovers(context);
  await notifyRigOutages(context);
  await restackWithNewCalibration(context);
  await deleteIdleStacks(context);
  await deleteExpiredSessions(context);
}
