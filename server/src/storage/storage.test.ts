import { readdir } from 'node:fs/promises';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  captureFrames,
  completeRun,
  createTestObserver,
  getJson,
  getRun,
  startRun,
  waitForJobs,
} from '../../test/test-capture.ts';
import {
  getUploadPath,
  reportFrame,
  uploadChunk,
} from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { getAccountDirectory } from '../accounts/account-directory.ts';
import { STACK_RETENTION_MS } from '../processing/cleanup.jobs.ts';

const FILE = Buffer.alloc(100);

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function setLimits(limits) {
  return Object.assign(server.context.settings, {
    accountQuotaBytes: null,
    diskReserveBytes: 0,
    ...limits,
  });
}

function listFiles() {
  return readdir(getAccountDirectory(server.context.settings, observer.id), {
    recursive: true,
  });
}

beforeEach(async () => {
  setLimits({});
  observer = await createTestObserver(server);
});

describe.each([
  ['quota', { accountQuotaBytes: FILE.length - 1 }],
  ['disk', { diskReserveBytes: Number.MAX_SAFE_INTEGER }],
])('at the %s limit', (blockedBy, limits) => {
  beforeEach(async () => {
    setLimits(limits);
    await reportFrame(observer.rig, FILE);
  });

  it('uploads wait, and the user is told once', async () => {
    await observer.rig.api.get(getUploadPath(FILE)).expect(507);
    await uploadChunk(observer.rig, FILE).expect(507);

    expect(await getJson(observer, '/api/storage')).toMatchObject({
      blockedBy,
      originalBytes: 0,
    });
    expect(await getJson(observer, '/api/notifications')).toMatchObject([
      { title: 'Uploads are waiting' },
    ]);
  });

  it('uploads resume once there is space', async () => {
    await uploadChunk(observer.rig, FILE).expect(507);
    setLimits({});

    await uploadChunk(observer.rig, FILE).expect(200);

    expect(await getJson(observer, '/api/storage')).toMatchObject({
      blockedBy: null,
      originalBytes: FILE.length,
    });
  });
});

describe("deleting a run's originals", () => {
  it('frees their space', async () => {
    const run = await completeRun(observer, 2);

    const response = await run.api.delete(`/api/runs/${run.runId}/originals`);
    await waitForJobs(run);

    expect(response.body).toMatchObject({
      originalBytes: 0,
      canDevelop: false,
      acceptedFrameCount: 2,
    });
    expect((await getJson(run, '/api/storage')).originalBytes).toBe(0);
    expect(await listFiles()).not.toContainEqual(
      expect.stringMatching(/original$|^stacks./),
    );
  });

  it('keeps previews and images', async () => {
    const run = await completeRun(observer, 1);

    await run.api.delete(`/api/runs/${run.runId}/originals`);
    await waitForJobs(run);

    const [frame] = (await getJson(run, '/api/frames')).items;
    const [image] = (await getJson(run, '/api/images')).items;
    expect((await run.api.get(frame.imageUrl)).status).toBe(200);
    expect((await run.api.get(image.fullUrl)).status).toBe(200);
    expect(image.canDevelop).toBe(false);
  });

  it('is refused during the run', async () => {
    const run = await startRun(observer);

    const response = await run.api.delete(`/api/runs/${run.runId}/originals`);

    expect(response.status).toBe(409);
  });
});

describe('the originals outside any run', () => {
  let run;

  beforeEach(async () => {
    run = await completeRun(observer, 1);
    await captureFrames(run, 1, { report: { runId: null } });
    await captureFrames(run, 1, {
      report: { runId: null, frameType: 'snapshot' },
    });
    await captureFrames(run, 1, { frameType: 'dark', report: { runId: null } });
  });

  it('are counted apart from runs and calibration frames', async () => {
    const usage = await getJson(run, '/api/storage');

    expect(usage.standaloneOriginalBytes).toBe(
      2 * (await getRun(run)).originalBytes,
    );
  });

  it('are deleted without those of runs and calibration frames', async () => {
    const response = await run.api.delete('/api/storage/standalone-originals');
    await waitForJobs(run);

    expect(response.body).toMatchObject({
      standaloneOriginalBytes: 0,
      originalBytes: (await getRun(run)).originalBytes,
    });
    expect(
      (await listFiles()).filter((name) => name.endsWith('original')),
    ).toHaveLength(2);
  });
});

describe('an idle stack', () => {
  it('counts as used storage until it is deleted', async () => {
    const run = await completeRun(observer, 1);
    const previousUsage = await getJson(run, '/api/storage');

    await advanceClock(run, STACK_RETENTION_MS + 1);

    expect((await getJson(run, '/api/storage')).imageBytes).toBeLessThan(
      previousUsage.imageBytes,
    );
    expect(await listFiles()).not.toContainEqual(
      expect.stringMatching(/^stacks./),
    );
  });

  it('is rebuilt for the next development', async () => {
    const run = await completeRun(observer, 1);
    const previousRun = await getRun(run);
    await advanceClock(run, STACK_RETENTION_MS + 1);

    await run.api.post(`/api/runs/${run.runId}/develop`).expect(200);
    await waitForJobs(run);

    expect(await getRun(run)).toMatchObject({
      state: 'done',
      thumbUrl: expect.not.stringContaining(previousRun.thumbUrl),
    });
  });
});
