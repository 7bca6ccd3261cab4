import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import DEV_ACCOUNTS from '../../dev/accounts.json' with { type: 'json' };
import { allocateClosedPort, getLoopbackUrl } from '../test/loopback.ts';
import { createTemporaryDirectory } from '../test/temporary-directory.ts';
import { createApiClient } from '../test/test-account.ts';
import { createSequence, getJson } from '../test/test-capture.ts';
import { createTestDatabase } from '../test/test-database.ts';

/** Its database does not exist, unless `hasTables` asks for one that another server has migrated. */
async function createEnvironment({ hasTables = false } = {}) {
  const database = await createTestDatabase();
  if (!hasTables) await database.drop();
  onTestFinished(database.drop);
  return {
    DATABASE_URL: database.url,
    DATA_DIRECTORY: await createTemporaryDirectory(),
  };
}

function forkStack(environment) {
  const child = fork(new URL('main.ts', import.meta.url), {
    execArgv: ['--import=tsx'],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DEV_SCENARIO: 'idle',
      ...environment,
    },
  });
  const result = Promise.all([
    once(child, 'exit'),
    readText(child.stderr),
  ]).then(([[exitCode], errorText]) => ({ exitCode, errorText }));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, result };
}

async function startStack(environment) {
  const { child, result } = forkStack(environment);
  const [port] = await once(child, 'message');
  const serverUrl = getLoopbackUrl(port);
  const { body: tokens } = await createApiClient(serverUrl)
    .post('/api/auth/login')
    .send(DEV_ACCOUNTS.observer)
    .expect(200);
  const stopStack = () => {
    child.disconnect();
    return result;
  };
  return {
    port,
    observer: { api: createApiClient(serverUrl, tokens.accessToken) },
    stopStack,
  };
}

it('gives the idle observer a rig and one ready sequence', async () => {
  const { observer } = await startStack(await createEnvironment());

  await expect
    .poll(() => getJson(observer, '/api/sequences'))
    .toMatchObject([{ state: 'ready' }]);
  expect(await getJson(observer, '/api/rig')).toMatchObject({
    state: 'online',
  });
  expect(await getJson(observer, '/api/runs')).toMatchObject({ items: [] });
});

it("keeps the observer's data at a second start", async () => {
  const environment = await createEnvironment();
  const firstStack = await startStack(environment);
  await createSequence(firstStack.observer);
  await expect
    .poll(() => getJson(firstStack.observer, '/api/sequences'))
    .toHaveLength(2);
  await firstStack.stopStack();

  const { observer } = await startStack(environment);

  expect(await getJson(observer, '/api/sequences')).toHaveLength(2);
});

it('stops cleanly during the seeding, and then starts another scenario', async () => {
  const environment = await createEnvironment();
  const fullStack = await startStack({ ...environment, DEV_SCENARIO: 'full' });
  await expect
    .poll(async () => (await getJson(fullStack.observer, '/api/runs')).items)
    .not.toEqual([]);

  const result = await fullStack.stopStack();
  const { observer } = await startStack(environment);

  expect(result.exitCode).toBe(0);
  expect(await getJson(observer, '/api/runs')).toMatchObject({ items: [] });
});

it('refuses a database that it did not create', async () => {
  const { result } = forkStack(await createEnvironment({ hasTables: true }));

  expect(await result).toEqual({
    exitCode: 1,
    errorText: expect.stringMatching(/^.*the dev stack did not create.*\n$/),
  });
});

it('reports an unreachable database in one line', async () => {
  const { result } = forkStack({
    DATABASE_URL: `postgres://127.0.0.1:${await allocateClosedPort()}/culmina`,
  });

  expect(await result).toEqual({
    exitCode: 1,
    errorText: expect.stringMatching(/^Cannot connect to PostgreSQL.*\n$/),
  });
});

it('reports a busy port in one line', async () => {
  const environment = await createEnvironment();
  const { port } = await startStack(environment);

  const { result } = forkStack({ ...environment, PORT: String(port) });

  expect(await result).toEqual({
    exitCode: 1,
    errorText: expect.stringMatching(/^Cannot use port.*\n$/),
  });
});
