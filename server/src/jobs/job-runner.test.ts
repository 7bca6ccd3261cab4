import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server.ts';
import { deleteAccountDirectoryJob } from '../accounts/account-directory.ts';
import { queryRows } from '../database/queries.ts';
import { runInTransaction } from '../database/transaction.ts';
import { enqueueJob } from './job.ts';

let context;

beforeEach(async () => {
  const server = await startTestServer({ settings: { logLevel: 'silent' } });
  context = server.context;
  return server.close;
});

function listJobs() {
  return queryRows(context.database, 'select id from graphile_worker.jobs');
}

it('completes a job although the connection drops while its outcome is stored', async () => {
  await context.database.query(`
    create sequence deletion_number;
    create function drop_first_connection() returns trigger language plpgsql as $$
      begin
        if nextval('deletion_number') = 1 then perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); end if;
        return old;
      end $$;
    create trigger drop_connection before delete on graphile_worker._private_jobs
      for each row execute function drop_first_connection()`);

  await enqueueJob(
    context.database,
    deleteAccountDirectoryJob,
    randomUUID(),
    {},
  );

  await expect.poll(listJobs).toEqual([]);
});

it('runs a job that was locked for this process but never reached it', async () => {
  await runInTransaction(context, async ({ database }) => {
    await enqueueJob(database, deleteAccountDirectoryJob, randomUUID(), {});
    await database.query(
      "update graphile_worker._private_jobs set locked_by = (select id from job_pools), locked_at = now() - interval '1 minute'",
    );
  });

  await expect.poll(listJobs).toEqual([]);
});
