import { type Database, executeStatement } from './queries.ts';
import { runInTransaction } from './transaction.ts';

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
    await executeStatement(
      transaction.database,
      'select pg_advisory_xact_lock(hashtextextended($1, 0))',
      [accountId],
    );
    return execute(transaction);
  });
}
