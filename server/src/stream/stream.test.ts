import { beforeAll, expect, it } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { runInTransaction } from '../database/transaction.ts';
import { publishMessage } from './message-bus.ts';

const SITE = { lat: 48, lon: 11, elevationM: 520, source: 'manual' };

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function dropListenConnection() {
  return server.context.database.query(
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query = 'listen culmina'",
  );
}

/** Returns the site events that a new stream delivers for one change. */
async function streamSiteChange(account) {
  const stream = await openTestStream(account);
  await account.api.put('/api/site').send(SITE);
  await waitUntil(
    () => stream.isClosed() || stream.getRecords('site').length > 0,
  );
  return stream.getRecords('site');
}

it("starts with a heartbeat that carries the server's time", async () => {
  const stream = await openTestStream(await createTestAccount(server));

  await expect
    .poll(() => stream.events[0])
    .toEqual({
      type: 'heartbeat',
      serverTime: expect.stringMatching(/^2026-10-10T20:/),
    });
});

it('carries the changed record', async () => {
  const account = await createTestAccount(server);

  expect(await streamSiteChange(account)).toMatchObject([{ site: SITE }]);
});

it('omits a change that was rolled back', async () => {
  const account = await createTestAccount(server);
  const stream = await openTestStream(account);

  const failedChange = runInTransaction(
    server.context,
    async ({ database }) => {
      await publishMessage(database, { accountId: account.id, topic: 'rig' });
      throw new Error('rollback');
    },
  );
  await expect(failedChange).rejects.toThrow('rollback');
  await account.api.put('/api/site').send(SITE);
  await waitUntil(() => stream.getRecords('site').length > 0);

  expect(stream.getRecords('rig')).toEqual([]);
});

it('closes when the LISTEN connection is lost, and works again after it returns', async () => {
  const account = await createTestAccount(server);
  const stream = await openTestStream(account);

  await dropListenConnection();

  await expect.poll(stream.isClosed).toBe(true);
  await expect.poll(() => streamSiteChange(account)).toHaveLength(1);
});
