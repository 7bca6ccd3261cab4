import { type Database, executeStatement } from './queries.ts';
import { runInTransaction } from './transaction.ts';

/** Waits for the lock named `key`, and holds it until the transaction ends. */
export async function acquireLock(
  database: Database,
  key: string,
): Promise<void> {
  await executeStatement(
    database,
    'select pg_advisory_xact_lock(hashtextextended($1, 0))',
    [key],
  );
}

/**
 * Runs `execute` in a transaction that holds the account's lock, which serializes its state changes
 * across processes. A function whose first parameter is named `locked` must be called inside it.
 */
export function runWithAccountLock<
  Context extends { database: Database },
  Result,
>(
  context: Context,
  accountId: string,
  execute: (locked: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await acquireLock(transaction.database, accountId);
    return execute(transaction);
  });
}
