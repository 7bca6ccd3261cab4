import pg from 'pg';

import type { Database } from './queries.ts';

/**
 * Calls `execute` with a copy of `context` whose `database` is a transaction, or joins the
 * transaction that `context` is already in. Changes are published and jobs start at commit.
 */
export async function runInTransaction<
  Context extends { database: Database },
  Result,
>(
  context: Context,
  execute: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (!(context.database instanceof pg.Pool)) return execute(context);

  const client = await context.database.connect();
  try {
    await client.query('begin');
    const result = await execute({ ...context, database: client });
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
