import { beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { getLoopbackUrl } from '../../test/loopback.ts';
import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import { getJson, postCommand } from '../../test/test-capture.ts';
import { connectTestRig, pairTestRig } from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { startServer } from '../server.ts';
import {
  saveCommandStatus,
  settleOverdueCommands,
} from './commands.service.ts';

let account;
let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  account = await createTestAccount(server);
});

function getCommand({ id }) {
  return getJson(account, `/api/commands/${id}`);
}

async function deliverCommand(rig, path, { body, idempotencyKey } = {}) {
  const command = await postCommand(account, path, body, idempotencyKey);
  await waitUntil(() =>
    rig.receivedCommands.some(({ commandId }) => commandId === command.id),
  );
  return command;
}

async function settleAtAge({ id }, age) {
  await server.context.database.query(
    'update commands set issued_at = now() - $2::interval where id = $1',
    [id, age],
  );
  await settleOverdueCommands(server.context);
}

function getReceivedTypes(rig) {
  return rig.receivedCommands.map(({ request }) => request.type);
}

it('relays the centre and rotation of a framing', async () => {
  const rig = await connectTestRig(account);
  const body = {
    objectId: 'M31',
    centerRa: 0.712,
    centerDec: 41.269,
    rotationDeg: 0,
    fovWidthDeg: 3,
    fovHeightDeg: 2,
  };

  await deliverCommand(rig, '/api/framing/slew', { body });

  expect(rig.receivedCommands[0].request).toEqual({
    type: 'slewAndCenter',
    targetName: 'M31',
    raHours: 0.712,
    decDeg: 41.269,
    rotationDeg: 0,
  });
});

it('sends one command for a repeated idempotency key', async () => {
  const rig = await connectTestRig(account);
  const options = { idempotencyKey: 'double tap' };

  await Promise.all([
    deliverCommand(rig, '/api/mount/park', options),
    deliverCommand(rig, '/api/mount/park', options),
  ]);
  await deliverCommand(rig, '/api/mount/abort');

  expect(getReceivedTypes(rig)).toEqual(['park', 'abortSlew']);
});

it("keeps N.I.N.A.'s refusal verbatim", async () => {
  const rig = await connectTestRig(account);
  const command = await deliverCommand(rig, '/api/mount/flip');
  const status = { state: 'refused', source: 'nina', reason: 'Mount parked' };

  rig.sendMessage({ type: 'commandStatus', commandId: command.id, status });

  await expect.poll(() => getCommand(command)).toMatchObject(status);
});

it('refuses a command at once while the rig is offline', async () => {
  await pairTestRig(account);

  const command = await postCommand(account, '/api/mount/park');

  expect(command).toMatchObject({
    state: 'refused',
    source: 'culmina',
    reason: 'The rig is not reachable.',
  });
});

it('does not deliver a refused command when the rig returns', async () => {
  await postCommand(account, '/api/mount/park');

  const rig = await connectTestRig(account);
  await deliverCommand(rig, '/api/mount/abort');

  expect(getReceivedTypes(rig)).toEqual(['abortSlew']);
});

it('marks a delivered command as unknown when the rig never accepts it', async () => {
  const command = await deliverCommand(
    await connectTestRig(account),
    '/api/mount/park',
  );

  await settleAtAge(command, '1 minute');

  expect((await getCommand(command)).state).toBe('unknown');
});

it('keeps an accepted command running until its own timeout', async () => {
  const command = await deliverCommand(
    await connectTestRig(account),
    '/api/mount/park',
  );
  await saveCommandStatus(server.context, account.id, command.id, {
    state: 'running',
  });

  await settleAtAge(command, '1 minute');

  expect((await getCommand(command)).state).toBe('running');
});

it('replaces unknown with an outcome that arrives late', async () => {
  const command = await deliverCommand(
    await connectTestRig(account),
    '/api/mount/park',
  );
  await settleAtAge(command, '1 minute');

  await saveCommandStatus(server.context, account.id, command.id, {
    state: 'succeeded',
  });

  expect(await getCommand(command)).toMatchObject({
    state: 'succeeded',
    reason: null,
  });
});

it('lets a phone on one server process control a rig on another', async () => {
  const otherServer = await startServer(server.context);
  onTestFinished(otherServer.close);
  const serverUrl = getLoopbackUrl(otherServer.port);
  const rig = await connectTestRig({
    ...account,
    serverUrl,
    api: createApiClient(serverUrl, account.tokens.accessToken),
  });
  const stream = await openTestStream(account);

  const command = await deliverCommand(rig, '/api/mount/park');
  rig.sendMessage({
    type: 'commandStatus',
    commandId: command.id,
    status: { state: 'succeeded' },
  });

  await expect
    .poll(() => stream.getRecords('command').at(-1))
    .toMatchObject({ id: command.id, state: 'succeeded' });
});
