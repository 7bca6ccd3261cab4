import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';

import {
  createPhotographDirectory,
  PHOTOGRAPH_CREDIT,
  PHOTOGRAPHED_FIELD,
  readColor,
} from '../../test/sky-images.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createSkyImageStore } from './sky-image-store.ts';

let server;
let api;
let store;

beforeAll(async () => {
  const skyImageDirectory = await createPhotographDirectory();
  server = await startTestServer({ settings: { skyImageDirectory } });
  store = server.context.skyImages;
  ({ api } = await createTestAccount(server));
  return () =>
    Promise.all([server.close(), rm(skyImageDirectory, { recursive: true })]);
});

function describeField(fieldOverrides) {
  return api
    .get('/api/sky-image')
    .query({ ...PHOTOGRAPHED_FIELD, ...fieldOverrides });
}

it('describes a photographed field with its credit', async () => {
  const response = await describeField();

  expect(response.body).toMatchObject({
    kind: 'photograph',
    credits: [PHOTOGRAPH_CREDIT],
  });
});

it.each([
  ['without a photograph', { raHours: 12 }],
  ['too narrow for its photograph', { fieldDeg: 0.05 }],
])(
  'describes a field %s as an illustration',
  async (_description, fieldOverrides) => {
    const response = await describeField(fieldOverrides);

    expect(response.body).toMatchObject({ kind: 'illustration', credits: [] });
  },
);

it('credits a photograph at the edge of an illustration', async () => {
  const response = await describeField({ decDeg: 0.8 });

  expect(response.body).toMatchObject({
    kind: 'illustration',
    credits: [PHOTOGRAPH_CREDIT],
  });
});

it('serves the described image as a cacheable JPEG', async () => {
  const { imageUrl } = (await describeField()).body;

  const response = await api
    .get(imageUrl)
    .expect('Content-Type', 'image/jpeg')
    .expect('Cache-Control', /immutable/);

  expect((await readColor(response.body, 64, 64)).green).toBeGreaterThan(150);
});

it('serves a repeated request from the disk cache', async () => {
  const field = { ...PHOTOGRAPHED_FIELD, raHours: 3 };
  const cachedPath = await store.getImagePath({
    accountId: 'any',
    field,
    isCancelled: () => false,
  });
  await writeFile(cachedPath, 'cached');

  const response = await api.get('/api/sky-image.jpg').query(field);

  expect(response.body.toString()).toBe('cached');
});

it('does not render a request that was cancelled while it waited', async () => {
  const request = {
    accountId: 'any',
    field: { ...PHOTOGRAPHED_FIELD, raHours: 4 },
    isCancelled: () => true,
  };

  expect(await store.getImagePath(request)).toBeNull();
});

it('ends a render without an error when the store closes', async () => {
  const ownStore = await createSkyImageStore(
    server.context.settings,
    server.clock,
  );
  const imagePath = ownStore.getImagePath({
    accountId: 'any',
    field: { ...PHOTOGRAPHED_FIELD, raHours: 5 },
    isCancelled: () => false,
  });
  await once(process, 'worker');

  await ownStore.close();

  expect(await imagePath).toBeNull();
});

it("serves an object's thumbnail", async () => {
  const response = await api.get('/api/catalog/M51/thumbnail');

  expect(await sharp(response.body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 320,
    height: 320,
  });
});

it('answers 404 for the thumbnail of an unknown object', async () => {
  const response = await api.get('/api/catalog/..%2Fx/thumbnail');

  expect(response.status).toBe(404);
});

it.each([
  ['sizePx', 5000],
  ['fieldDeg', 0],
  ['decDeg', 91],
  ['raHours', 'NaN'],
])('rejects %s=%s and names the parameter', async (parameterName, value) => {
  const response = await api
    .get('/api/sky-image.jpg')
    .query({ ...PHOTOGRAPHED_FIELD, [parameterName]: value })
    .expect(400);

  expect(response.body.message).toContain(parameterName);
});

it('names SKY_IMAGE_DIRECTORY when the directory has no index', async () => {
  const { settings } = server.context;
  const skyImageDirectory = path.join(settings.dataDirectory, 'missing');

  await expect(
    createSkyImageStore({ ...settings, skyImageDirectory }, server.clock),
  ).rejects.toThrow(/textures\.json.*SKY_IMAGE_DIRECTORY/);
});
