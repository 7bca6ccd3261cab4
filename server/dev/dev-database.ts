import type pg from 'pg';

import { runWithConnection } from '../src/database/migrate.ts';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/culmina_dev';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Returns the address of `databaseName` on the PostgreSQL server of DEV_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Calls `execute` with a connection from which other databases can be created and dropped. */
export function runWithAdminConnection<Result>(
  execute: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(getDatabaseUrl('postgres'), execute);
}
