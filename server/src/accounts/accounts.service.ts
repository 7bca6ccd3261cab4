import { endAllSessions, type Session } from '../auth/auth.service.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import type { DatabaseContext, ServerContext } from '../context.ts';
import { runInTransaction } from '../database/transaction.ts';
import { ApiError } from '../http/api-error.ts';
import { enqueueJob } from '../jobs/job.ts';
import { unpairRig } from '../rigs/pairing.service.ts';
import { deleteAccountDirectoryJob } from './account-directory.ts';
import {
  deleteAccountRows,
  getCredentials,
  updatePasswordHash,
} from './accounts.repository.ts';
import type { PasswordChange } from './accounts.schemas.ts';

async function requirePassword(
  { database }: DatabaseContext,
  accountId: string,
  password: string,
): Promise<void> {
  const { passwordHash } = await getCredentials(database, accountId);
  const isPasswordValid = await verifyPassword(passwordHash, password);
  if (!isPasswordValid)
    throw new ApiError('wrong_password', 'This is not your current password.');
}

/** Sets `password` and ends every session but `excludedSessionId`. */
export async function replacePassword(
  context: DatabaseContext,
  accountId: string,
  password: string,
  excludedSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runInTransaction(context, async (transaction) => {
    await updatePasswordHash(transaction.database, accountId, passwordHash);
    await endAllSessions(transaction, accountId, excludedSessionId);
  });
}

export async function changePassword(
  context: DatabaseContext,
  { accountId, sessionId }: Session,
  change: PasswordChange,
): Promise<void> {
  await requirePassword(context, accountId, change.currentPassword);
  await replacePassword(context, accountId, change.newPassword, sessionId);
}

export async function deleteAccount(
  context: ServerContext,
  accountId: string,
  password: string,
): Promise<void> {
  await requirePassword(context, accountId, password);
  await runInTransaction(context, async (transaction) => {
    await endAllSessions(transaction, accountId);
    await unpairRig(transaction, accountId);
    await deleteAccountRows(transaction.database, accountId);
    await enqueueJob(
      transaction.database,
      deleteAccountDirectoryJob,
      accountId,
      {},
    );
  });
}
