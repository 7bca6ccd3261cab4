import { readdir } from 'node:fs/promises';

import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';

import {
  captureFrames,
  createTestObserver,
  finishRun,
  getJson,
  getNight,
  getRun,
  listNotificationCauses,
  startRun,
  waitForJobs,
} from '../../test/test-capture.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { getAccountDirectory } from '../accounts/account-directory.ts';
import { developmentSchema } from '../developments/developments.schemas.ts';
import * as fileSystem from '../storage/file-system.ts';
import { finishedImageSchema } from './images.schemas.ts';

const TARGET_NAME = "../C/2025 Barnard's";

let server;
let run;
let image;

beforeAll(async () => {
  server = await startTestServer({ settings: { logLevel: 'silent' } });
  return server.close;
});

beforeEach(async () => {
  run = await startRun(await createTestObserver(server));
  await captureFrames(run, 2, { targetName: TARGET_NAME });
  await finishRun(run);
  [image] = (await getJson(run, '/api/images')).items;
});

afterEach(() => vi.restoreAllMocks());

function getImage() {
  return getJson(run, `/api/images/${image.id}`);
}

async function developAgain(developLevel) {
  await run.api
    .post(`/api/images/${image.id}/develop`)
    .send({ developLevel })
    .expect(200);
  await waitForJobs(run);
}

async function countStoredVersions() {
  const names = await readdir(
    getAccountDirectory(server.context.settings, run.id),
    { recursive: true },
  );
  return names.filter((name) => name.endsWith('image.jpg')).length;
}

async function rejectLatestFrame() {
  const [frame] = (await getJson(run, '/api/frames')).items;
  await run.api
    .put(`/api/frames/${frame.id}/quality`)
    .send({ qualityStatus: 'rejected' })
    .expect(200);
  await waitForJobs(run);
}

describe('a published image', () => {
  it('has its metadata, with the target as typed', async () => {
    expect(finishedImageSchema.strict().parse(image)).toMatchObject({
      target: TARGET_NAME,
      nightDate: '2026-10-10',
      integrationSec: 240,
      filters: ['L'],
      developLevel: 'quick',
      canDevelop: true,
    });
    expect(await getJson(run, '/api/gallery')).toEqual({
      imageCount: 1,
      integrationSec: 240,
    });
  });

  it('is announced after the end of the night', async () => {
    expect(await listNotificationCauses(run)).toEqual([
      'nightOver',
      'imageDone',
    ]);
  });

  it('offers its downloads under safe names', async () => {
    const responses = await Promise.all(
      image.downloads.map(({ url }) => run.api.head(url).expect(200)),
    );

    expect(image.downloads.map(({ fileName }) => fileName)).toEqual([
      'C-2025-Barnards-2026-10-10.jpg',
      'C-2025-Barnards-2026-10-10.tif',
      'C-2025-Barnards-2026-10-10-L.fits',
    ]);
    expect(
      responses.map(({ headers }) => Number(headers['content-length'])),
    ).toEqual(image.downloads.map(({ sizeBytes }) => sizeBytes));
  });

  it('serves only the file names that it lists', async () => {
    const response = await run.api.get(
      image.fullUrl.replace('image.jpg', encodeURIComponent('./image.jpg')),
    );

    expect(response.status).toBe(404);
  });

  it('is developed again when the user rejects one of its frames', async () => {
    await rejectLatestFrame();

    expect((await getImage()).frameCount).toBe(1);
  });

  it('is developed again when a late frame arrives', async () => {
    await captureFrames(run, 1, { targetName: TARGET_NAME });

    expect((await getImage()).frameCount).toBe(3);
  });

  it('is deleted with its files, and stays deleted', async () => {
    await run.api.delete(`/api/images/${image.id}`).expect(204);
    await rejectLatestFrame();

    expect((await getRun(run)).imageIds).toEqual([]);
    expect(await countStoredVersions()).toBe(0);
  });
});

describe('developing again', () => {
  it('replaces the image under new URLs', async () => {
    await developAgain('full');

    const newImage = await getImage();
    expect(newImage.developLevel).toBe('full');
    expect(newImage.fullUrl).not.toBe(image.fullUrl);
    expect(await countStoredVersions()).toBe(1);
  });

  it('streams progress that only grows', async () => {
    const stream = await openTestStream(run);

    await developAgain('standard');

    await expect
      .poll(() => stream.getRecords('development').at(-1))
      .toMatchObject({ state: 'done', progress: 1, imageId: image.id });
    const progressValues = developmentSchema
      .strict()
      .array()
      .parse(stream.getRecords('development'))
      .map(({ progress }) => progress);
    expect(progressValues).toEqual(
      progressValues.toSorted((first, second) => first - second),
    );
  });

  it('fails on a full disk, says so and keeps the old image', async () => {
    vi.spyOn(fileSystem, 'getFreeDiskBytes').mockResolvedValue(0);

    await developAgain('full');

    const { state, steps } = await getRun(run);
    expect(state).toBe('failed');
    expect(steps.slice(3)).toMatchObject([
      { state: 'done' },
      {
        state: 'failed',
        message: "The server's disk is full: 1 MB needed, 0 MB free.",
      },
      { state: 'skipped' },
    ]);
    expect(await getImage()).toEqual({
      ...image,
      failureMessage: expect.stringContaining('disk is full'),
    });
    expect((await run.api.get(image.fullUrl)).status).toBe(200);
  });

  it('can be retried after the disk filled', async () => {
    vi.spyOn(server.context.imaging, 'developStack').mockRejectedValueOnce(
      new Error('ENOSPC: no space left on device'),
    );
    await developAgain('full');

    await run.api.post(`/api/runs/${run.runId}/develop`).expect(200);
    await waitForJobs(run);

    expect((await getImage()).developLevel).toBe('full');
    expect((await getRun(run)).state).toBe('done');
    expect((await getNight(run)).state).toBe('ended');
    expect((await listNotificationCauses(run)).slice(-2)).toEqual([
      'runFailed',
      'imageDone',
    ]);
  });

  it('still makes the image when a worker dies during the stack', async () => {
    vi.spyOn(server.context.imaging, 'updateStack').mockRejectedValueOnce(
      new Error('worker exited with code: 1'),
    );

    await developAgain('standard');

    expect((await getImage()).developLevel).toBe('standard');
  });

  it('fails its step after a lasting error', async () => {
    vi.spyOn(server.context.imaging, 'updateStack').mockRejectedValue(
      new Error('worker exited with code: 1'),
    );

    await developAgain('standard');

    expect((await getRun(run)).steps[3]).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('Stacking failed'),
    });
    expect(await getJson(run, '/api/developments')).toEqual([]);
  });
});
