import { migrateDatabase, runWithConnection } from '../src/database/migrate.ts';
import { StartupError } from '../src/startup-error.ts';
import { runWithAdminConnection } from './dev-database.ts';

async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  await runWithAdminConnection(async (client) => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [databaseName],
    );
    if (rowCount) return;
    try {
      await client.query(
        `create database ${client.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    } catch (error) {
      throw new StartupError(
        `Cannot create the database ${databaseName} (${(error as Error).message}). Create it yourself, or change DATABASE_URL.`,
      );
    }
  });
}

/**
 * Creates and migrates the dev database, and marks it with the schema `dev_stack`.
 * Refuses an unmarked database that has tables, so that test logins never reach real data.
 */
export async function claimDevDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  await createDatabaseIfMissing(databaseName);
  await runWithConnection(databaseUrl, async (client) => {
    const { rowCount: foreignTableCount } = await client.query(
      "select from pg_stat_user_tables where to_regnamespace('dev_stack') is null",
    );
    if (foreignTableCount)
      throw new StartupError(
        `The database ${databaseName} has tables that the dev stack did not create. Set DATABASE_URL to a new or empty database.`,
      );

    await client.query('create schema if not exists dev_stack');
    await migrateDatabase(databaseUrl);
    await client.query(
      `create table if not exists dev_stack.seeded_accounts (
         account_id uuid primary key references accounts on delete cascade,
         scenario text not null
       )`,
    );
  });
}
