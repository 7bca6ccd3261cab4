import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type pg from 'pg';

import { getDatabaseUrl, runWithAdminConnection } from '../dev/dev-database.ts';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../src/database/migrate.ts';

const TEMPLATE_NAME = 'culmina_test_template';

interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

async function hashMigrations(): Promise<string> {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort())
    hash.update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  return hash.digest('hex');
}

/** Rebuilds the template unless its comment holds the hash of the current migrations. */
async function updateTemplate(client: pg.Client): Promise<void> {
  const migrationsHash = await hashMigrations();
  const { rowCount } = await client.query(
    "select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2",
    [TEMPLATE_NAME, migrationsHash],
  );
  if (rowCount) return;

  await client.query(`drop database if exists ${TEMPLATE_NAME}`);
  await client.query(
    `create database ${TEMPLATE_NAME} template template0 encoding 'UTF8'`,
  );
  await migrateDatabase(getDatabaseUrl(TEMPLATE_NAME));
  await client.query(
    `comment on database ${TEMPLATE_NAME} is '${migrationsHash}'`,
  );
}

/** Creates an empty, migrated database by cloning a template. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `culmina_test_${randomUUID().replaceAll('-', '')}`;
  await runWithAdminConnection(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [
      TEMPLATE_NAME,
    ]);
    await updateTemplate(client);
    await client.query(
      `create database ${databaseName} template ${TEMPLATE_NAME}`,
    );
  });
  return {
    url: getDatabaseUrl(databaseName),
    drop: async () => {
      await runWithAdminConnection((client) =>
        client.query(`drop database if exists ${databaseName} with (force)`),
      );
    },
  };
}
