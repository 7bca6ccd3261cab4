import { deleteExpiredSessions } from '../auth/auth.service.ts';
import { settleOverdueCommands } from '../commands/commands.service.ts';
import type { ServerContext } from '../context.ts';
import { disconnectSilentRigs } from '../rigs/rigs.service.ts';

/** Enforces the deadlines stored in the database. Safe to run in several processes at once. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  await disconnectSilentRigs(context);
  await settleOverdueCommands(context);
  await deleteExpiredSessions(context);
}
