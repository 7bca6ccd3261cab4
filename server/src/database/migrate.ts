import { fileURLToPath } from 'node:url';

import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

import { StartupError } from '../startup-error.ts';
import { CONNECTION_TIMEOUT_MS } from './pool.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Calls `execute` with a connection of its own. Throws a StartupError when `databaseUrl` is not reachable. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  execute: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). ` +
        'Start PostgreSQL, or set DATABASE_URL.',
    );
  }
  try {
    return await execute(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    await client.query(
      "select pg_advisory_lock(hashtext('culmina migrations'))",
    );
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      log: () => undefined,
    });
    await runJobQueueMigrations({ connectionString: databaseUrl });
  });
}
