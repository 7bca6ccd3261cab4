/** Driven by openapi.json, so that every new operation is checked without being listed here. */
import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import openApiDocument from '../openapi.json' with { type: 'json' };
import { createApiClient } from './test-account.ts';
import {
  captureFrames,
  completeRun,
  createSequence,
  createTestObserver,
  getJson,
  postCommand,
  READY_SEQUENCE,
  reportCapture,
  settleCommand,
  startRun,
} from './test-capture.ts';
import {
  CLOUD_TRANSPARENCY,
  computeSha256,
  createFrameFile,
  reportFrame,
} from './test-frames.ts';
import { startTestServer } from './test-server.ts';
import { openTestStream } from './test-stream.ts';

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(
      ([method, { operationId, security, requestBody }]) => ({
        path,
        method,
        operationId,
        mediaType:
          Object.keys(requestBody?.content ?? {})[0] ?? 'application/json',
        securityScheme: Object.keys(security[0] ?? {})[0],
      }),
    ),
);
const PROTECTED_OPERATIONS = OPERATIONS.filter(
  ({ securityScheme }) => securityScheme,
);
const RECORD_OPERATIONS = PROTECTED_OPERATIONS.filter(
  ({ path }) => path.includes('{') && !path.startsWith('/api/catalog/'),
);
const LIST_PATHS = PROTECTED_OPERATIONS.filter(
  ({ method, path }) =>
    method === 'get' && !/\{|stream|catalog|sky-image/.test(path),
).map(({ path }) => path);

const BODIES_BY_OPERATION_ID = {
  answerApproval: { decision: 'approve' },
  appendUpload: Buffer.from('chunk'),
  cancelUpload: { reason: 'The file is gone.' },
  developImage: { developLevel: 'full' },
  overrideFrameQuality: { qualityStatus: 'rejected' },
  sendSequence: { developLevel: 'quick' },
  updateSequence: READY_SEQUENCE,
};

const PRIVATE_TEXT = 'Private observatory';

let server;
let owner;
let ownerRun;
let ownerIds;
let other;
let otherStream;

/** Gives the owner one record of every kind, and returns their ids by path segment. */
async function createOwnerRecords() {
  await owner.api.put('/api/site').send({
    lat: 48,
    lon: 11,
    elevationM: 0,
    source: 'manual',
    name: PRIVATE_TEXT,
  });
  await owner.api
    .put('/api/weather')
    .send({ hours: [{ at: '2026-10-10T22:00:00Z', cloudCoverPercent: 10 }] });
  owner.rig.sendMessage({
    type: 'devices',
    devices: [
      { kind: 'camera', name: PRIVATE_TEXT, connected: false, status: null },
    ],
  });
  await captureFrames(owner, 1, { frameType: 'dark' });
  const finishedRun = await completeRun(owner);

  ownerRun = await startRun(finishedRun);
  for (const transparency of [1, CLOUD_TRANSPARENCY, 1])
    await captureFrames(ownerRun, 1, { transparency });
  const pendingFile = await createFrameFile({ seed: 1000 });
  await reportFrame(owner.rig, pendingFile);

  const [image] = (await getJson(owner, '/api/images')).items;
  const [approval] = await getJson(owner, '/api/approvals');
  return {
    approvals: approval.id,
    calibration: (await getJson(owner, '/api/calibration')).sets[0].id,
    commands: ownerRun.commandId,
    files: image.fullUrl.split('/').at(-2),
    frames: approval.context.frame.id,
    images: image.id,
    nights: (await getJson(owner, '/api/night')).id,
    runs: ownerRun.runId,
    sequences: await createSequence(owner),
    uploads: computeSha256(pendingFile),
  };
}

function sendOperation(api, { method, path, operationId, mediaType }) {
  const url = path
    .replace('{size}', 'thumbnail')
    .replace('{name}', 'image.jpg')
    .replace('{objectId}', 'M31')
    .replaceAll(
      /(\w+)\/\{\w+\}/g,
      (_match, segment) => `${segment}/${ownerIds[segment]}`,
    );
  return api[method](url)
    .query({ offset: 0 })
    .type(mediaType)
    .set('Idempotency-Key', randomUUID())
    .send(BODIES_BY_OPERATION_ID[operationId]);
}

function getClient(observer, { securityScheme }) {
  return securityScheme === 'rigToken' ? observer.rig.api : observer.api;
}

function findOwnerValues(body) {
  const text = JSON.stringify(body);
  return [owner.id, PRIVATE_TEXT, ...Object.values(ownerIds)].filter((value) =>
    text.includes(value),
  );
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestObserver(server);
  other = await createTestObserver(server);
  otherStream = await openTestStream(other);
  ownerIds = await createOwnerRecords();
  return server.close;
});

describe('authentication', () => {
  it('leaves only these operations public', () => {
    const publicOperations = OPERATIONS.filter(
      ({ securityScheme }) => !securityScheme,
    );

    expect(
      publicOperations.map(({ operationId }) => operationId).sort(),
    ).toEqual([
      'createSession',
      'downloadConnector',
      'getHealth',
      'pairRig',
      'refreshSession',
      'registerAccount',
      'requestAccess',
    ]);
  });

  it.each(PROTECTED_OPERATIONS)(
    '$operationId refuses a missing token',
    async (operation) => {
      const response = await sendOperation(
        createApiClient(server.url),
        operation,
      );

      expect(response.status).toBe(401);
    },
  );

  it.each(PROTECTED_OPERATIONS)(
    '$operationId refuses the other kind of token',
    async (operation) => {
      const api =
        operation.securityScheme === 'rigToken' ? owner.api : owner.rig.api;

      expect((await sendOperation(api, operation)).status).toBe(401);
    },
  );
});

describe('isolation of accounts', () => {
  it.each(RECORD_OPERATIONS.filter(({ method }) => method === 'get'))(
    "$operationId finds the caller's own record",
    async (operation) => {
      expect(
        (await sendOperation(getClient(owner, operation), operation)).status,
      ).toBe(200);
    },
  );

  it.each(RECORD_OPERATIONS)(
    "$operationId does not find another account's record",
    async (operation) => {
      expect(
        (await sendOperation(getClient(other, operation), operation)).status,
      ).toBe(404);
    },
  );

  it.each(LIST_PATHS)('%s shows nothing of another account', async (path) => {
    expect(findOwnerValues(await getJson(other, path))).toEqual([]);
  });

  it.each([
    ['/api/calibration', { sets: [] }],
    ['/api/gallery', { imageCount: 0 }],
    ['/api/storage', { originalBytes: 0 }],
    ['/api/weather', { hours: [] }],
  ])('%s counts nothing of another account', async (path, expectedBody) => {
    expect(await getJson(owner, path)).not.toMatchObject(expectedBody);
    expect(await getJson(other, path)).toMatchObject(expectedBody);
  });

  it('streams no record of another account', () => {
    expect(findOwnerValues(otherStream.events)).toEqual([]);
  });

  it("delivers no command to another account's rig", () => {
    expect(other.rig.receivedCommands).toEqual([]);
  });

  it("ignores a status for another account's command", async () => {
    const command = await postCommand(owner, '/api/mount/park');
    const ownCommand = await postCommand(other, '/api/mount/park');

    other.rig.sendMessage({
      type: 'commandStatus',
      commandId: command.id,
      status: { state: 'succeeded' },
    });
    await settleCommand(other, ownCommand.id, { state: 'succeeded' });

    expect((await getJson(owner, `/api/commands/${command.id}`)).state).toBe(
      'pending',
    );
  });

  it("leaves a run unchanged when another account's rig names it", async () => {
    const runPath = `/api/runs/${ownerRun.runId}`;
    const expectedRun = await getJson(owner, runPath);
    const foreignRun = { ...other, runId: ownerRun.runId };

    await Promise.allSettled([
      captureFrames(foreignRun, 1),
      reportCapture(foreignRun, 'failed'),
    ]);

    expect(await getJson(owner, runPath)).toEqual(expectedRun);
  });
});
