import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings.ts';

export const CONNECTION_TIMEOUT_MS = 30_000;

/** Makes rows JSON-ready: timestamps and dates as ISO 8601 text, bigint and numeric as numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) =>
    new Date(text).toISOString(),
  );
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  return typeParsers;
}

export function createPool(settings: Settings, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // Without both listeners, a dropped connection ends the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
