import { expect, it } from 'vitest';

import { getDatabaseUrl } from '../../dev/dev-database.ts';
import { StartupError } from '../startup-error.ts';
import { migrateDatabase } from './migrate.ts';

it('reports an unusable database as one message that names the setting', async () => {
  const migration = migrateDatabase(getDatabaseUrl('culmina_missing'));

  await expect(migration).rejects.toBeInstanceOf(StartupError);
  await expect(migration).rejects.toThrow(
    /^Cannot connect to PostgreSQL at .*DATABASE_URL/,
  );
});
