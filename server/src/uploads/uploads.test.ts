import { once } from 'node:events';
import { appendFile, readFile, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import { beforeAll, beforeEach, expect, it } from 'vitest';

import { createTestObserver, getJson } from '../../test/test-capture.ts';
import {
  computeSha256,
  getUploadPath,
  reportFrame,
  uploadChunk,
} from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { MAX_UPLOAD_CHUNK_BYTES } from '../rig-protocol/reports.schemas.ts';
import { getFramePath } from '../storage/storage-paths.ts';

const FILE = Buffer.from('0123456789');
const FIRST_CHUNK = FILE.subarray(0, 4);

let server;
let observer;
let rig;
let originalPath;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
  ({ rig } = observer);
  originalPath = getFramePath(
    server.context.settings,
    { accountId: observer.id, sha256: computeSha256(FILE) },
    'original',
  );
  await reportFrame(rig, FILE);
});

async function getStatus() {
  return (await rig.api.get(getUploadPath(FILE))).body;
}

it('resumes at the stored offset', async () => {
  await uploadChunk(rig, FILE, 0, FIRST_CHUNK);

  const response = await uploadChunk(
    rig,
    FILE,
    (await getStatus()).receivedBytes,
  );

  expect(response.body).toEqual({ receivedBytes: 10, isComplete: true });
  expect(await readFile(originalPath)).toEqual(FILE);
});

it('drops bytes that were written but never acknowledged', async () => {
  await uploadChunk(rig, FILE, 0, FIRST_CHUNK);
  await appendFile(originalPath, 'unacknowledged');

  await uploadChunk(rig, FILE, 4);

  expect(await readFile(originalPath)).toEqual(FILE);
});

it('starts again when the partial file is gone', async () => {
  await uploadChunk(rig, FILE, 0, FIRST_CHUNK);

  await rm(originalPath);

  expect((await getStatus()).receivedBytes).toBe(0);
});

it('stores nothing of an aborted chunk', async () => {
  const request = createRequest(
    `${server.url}${getUploadPath(FILE)}?offset=0`,
    {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${rig.rigToken}`,
        'content-type': 'application/octet-stream',
        'content-length': FILE.length,
      },
    },
  );

  request.write(FIRST_CHUNK, () => request.destroy());
  await once(request, 'error');

  expect(await getStatus()).toEqual({ receivedBytes: 0, isComplete: false });
});

it('accepts only one of two simultaneous chunks', async () => {
  const responses = await Promise.all([
    uploadChunk(rig, FILE, 0, FIRST_CHUNK),
    uploadChunk(rig, FILE, 0, FIRST_CHUNK),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await getStatus()).receivedBytes).toBe(4);
});

it('starts again after a checksum mismatch', async () => {
  await uploadChunk(rig, FILE, 0, Buffer.from('xxxx'));

  const response = await uploadChunk(rig, FILE, 4);

  expect(response.status).toBe(422);
  expect(await getStatus()).toEqual({ receivedBytes: 0, isComplete: false });
});

it('never changes or recounts a stored original', async () => {
  await uploadChunk(rig, FILE);

  await uploadChunk(rig, FILE, 0, Buffer.from('xxxxxxxxxx')).expect(200);

  expect(await readFile(originalPath)).toEqual(FILE);
  expect((await getJson(observer, '/api/storage')).originalBytes).toBe(
    FILE.length,
  );
});

it.each([
  ['at a wrong offset', 409, () => uploadChunk(rig, FILE, 4)],
  [
    'beyond the reported size',
    413,
    () => uploadChunk(rig, FILE, 0, Buffer.alloc(11)),
  ],
  [
    'above the chunk limit',
    413,
    () => uploadChunk(rig, FILE, 0, Buffer.alloc(MAX_UPLOAD_CHUNK_BYTES + 1)),
  ],
  [
    'of a file that was not reported',
    404,
    () => uploadChunk(rig, Buffer.from('other')),
  ],
  [
    'of another media type',
    400,
    () => rig.api.patch(`${getUploadPath(FILE)}?offset=0`).send({}),
  ],
])(
  'refuses a chunk %s with status %i',
  async (_problem, expectedStatus, sendChunk) => {
    expect((await sendChunk()).status).toBe(expectedStatus);
  },
);
