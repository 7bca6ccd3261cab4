import sharp from 'sharp';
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
  startRun,
  waitForJobs,
} from '../../test/test-capture.ts';
import {
  CLOUD_TRANSPARENCY,
  createFrameFile,
  deliverFrame,
  reportFrame,
} from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { frameSchema } from './frames.schemas.ts';

const FILE = Buffer.from('first file');
const OTHER_FILE = Buffer.from('second file');

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer({
    startTime: new Date('2026-12-10T08:00:00Z'),
  });
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

afterEach(() => vi.restoreAllMocks());

async function listFrames(query = '') {
  return (await getJson(observer, `/api/frames${query}`)).items;
}

function overrideQuality(frame, qualityStatus) {
  return observer.api
    .put(`/api/frames/${frame.id}/quality`)
    .send({ qualityStatus });
}

async function createJpegBase64(width, height) {
  const jpeg = await sharp({
    create: { width, height, channels: 3, background: 'gray' },
  })
    .jpeg()
    .toBuffer();
  return jpeg.toString('base64');
}

async function getImageWidth(url) {
  const response = await observer.api.get(url).expect(200);
  return (await sharp(response.body).metadata()).width;
}

describe('a frame report', () => {
  it('reaches the stream before the original is uploaded', async () => {
    const stream = await openTestStream(observer);

    await reportFrame(observer.rig, FILE, { hfr: 2.14, stars: 1482 });

    await expect
      .poll(() => stream.getRecords('event'))
      .toMatchObject([{ summary: 'Frame 1 captured', payload: { hfr: 2.14 } }]);
    expect(
      frameSchema.strict().array().parse(stream.getRecords('frame')),
    ).toMatchObject([
      {
        number: 1,
        hfr: 2.14,
        stars: 1482,
        guidingRmsArcsec: null,
        qualityStatus: 'pending',
      },
    ]);
  });

  it('is stored once, however often it is sent', async () => {
    await Promise.all(
      [FILE, FILE, FILE].map((file) => reportFrame(observer.rig, file)),
    );
    await reportFrame(observer.rig, OTHER_FILE);

    expect((await listFrames()).map(({ number }) => number).sort()).toEqual([
      1, 2,
    ]);
  });

  it('gets a thumbnail from its preview', async () => {
    await reportFrame(observer.rig, FILE, {
      previewJpegBase64: await createJpegBase64(1200, 800),
    });

    const [frame] = await listFrames();

    expect(await getImageWidth(frame.thumbUrl)).toBe(400);
    expect(frame.imageUrl).toBe(frame.thumbUrl);
  });

  it.each([
    ['is no JPEG', async () => btoa('<svg/>')],
    [
      'is truncated',
      async () => (await createJpegBase64(100, 100)).slice(0, 100),
    ],
    ['has too many pixels', () => createJpegBase64(6000, 5100)],
  ])('is kept when its preview %s', async (_problem, createPreview) => {
    await reportFrame(observer.rig, FILE, {
      previewJpegBase64: await createPreview(),
    });

    expect(await listFrames()).toMatchObject([{ thumbUrl: null }]);
  });

  it("does not join another account's run", async () => {
    const otherRun = await startRun(await createTestObserver(server));

    await reportFrame(observer.rig, FILE, { runId: otherRun.runId });

    expect((await getRun(otherRun)).frameCount).toBe(0);
    expect(await listFrames()).toMatchObject([{ runId: null }]);
  });
});

describe('lists', () => {
  it('group frames on both sides of local midnight into one night', async () => {
    await observer.api
      .put('/api/site')
      .send({ lat: 41.9, lon: -87.6, elevationM: 0, source: 'manual' });
    await reportFrame(observer.rig, FILE, { at: '2026-12-10T05:50:00Z' });
    await reportFrame(observer.rig, OTHER_FILE, { at: '2026-12-10T06:10:00Z' });

    const { items } = await getJson(observer, '/api/nights');

    expect(items).toMatchObject([{ date: '2026-12-09', frameCount: 2 }]);
  });

  it('keep both frames of the repeated hour in order', async () => {
    await reportFrame(observer.rig, FILE, { at: '2026-10-25T02:30:00+01:00' });
    await reportFrame(observer.rig, OTHER_FILE, {
      at: '2026-10-25T02:30:00+02:00',
    });
    const [{ nightId }] = await listFrames();

    const { points } = await getJson(observer, `/api/nights/${nightId}/series`);

    expect(points.map(({ at }) => at)).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
  });

  it('select a filter in any letter case', async () => {
    await reportFrame(observer.rig, FILE, { filter: 'HA' });
    await reportFrame(observer.rig, OTHER_FILE, { filter: 'OIII' });

    expect(await listFrames('?filter=Ha')).toMatchObject([{ filter: 'HA' }]);
  });
});

describe('an original', () => {
  it('gives a file found on disk its run, target, metrics and preview', async () => {
    const targetName = 'η Carinae';
    const run = await startRun(observer);
    await captureFrames(run, 1, { targetName });

    await deliverFrame(
      run.rig,
      await createFrameFile({ seed: 100, targetName }),
      { frameType: null, at: server.clock.now().toISOString() },
    );
    await waitForJobs(run);

    const [frame] = await listFrames();
    expect(frame).toMatchObject({
      number: 2,
      runId: run.runId,
      targetName,
      filter: 'L',
      hfr: expect.closeTo(1.6, 0),
      qualityStatus: 'accepted',
    });
    expect(await getImageWidth(frame.thumbUrl)).toBe(240);
  });

  it("replaces the rig's small preview under a new URL", async () => {
    await captureFrames(observer, 1, {
      report: { previewJpegBase64: await createJpegBase64(24, 18) },
    });

    const [frame] = await listFrames();

    expect(await getImageWidth(frame.imageUrl)).toBe(240);
    expect(await getImageWidth(frame.thumbUrl)).toBe(24);
  });

  it('is rendered at full resolution once', async () => {
    await captureFrames(observer, 1);
    const [frame] = await listFrames();
    const renderPreview = vi.spyOn(server.context.imaging, 'renderPreview');

    const widths = await Promise.all([
      getImageWidth(frame.fullUrl),
      getImageWidth(frame.fullUrl),
    ]);

    expect(widths).toEqual([240, 240]);
    expect(renderPreview).toHaveBeenCalledOnce();
  });

  it('is rejected with its cause when unreadable, and the run goes on', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 1);
    await deliverFrame(run.rig, FILE, {
      runId: run.runId,
      at: server.clock.now().toISOString(),
    });

    const record = await finishRun(run);

    expect(record).toMatchObject({ state: 'done', acceptedFrameCount: 1 });
    expect((await listFrames())[0]).toMatchObject({
      rejectionCause: 'unreadable',
      rejectionReason: expect.stringContaining('FITS'),
      fullUrl: null,
    });
  });

  it('cannot be accepted when unreadable', async () => {
    await deliverFrame(observer.rig, FILE);
    await waitForJobs(observer);

    const response = await overrideQuality((await listFrames())[0], 'accepted');

    expect(response.status).toBe(409);
  });
});

describe('the quality check', () => {
  let run;
  let cloudyFrame;

  beforeEach(async () => {
    run = await startRun(observer);
    await captureFrames(run, 1, { transparency: CLOUD_TRANSPARENCY });
    await captureFrames(run, 1);
    [, cloudyFrame] = await listFrames();
  });

  it('rejects an earlier frame once a better one arrives', async () => {
    const { liveStack } = await getNight(run);

    expect(cloudyFrame).toMatchObject({
      qualityStatus: 'rejected',
      rejectionCause: 'cloud',
    });
    expect(liveStack).toMatchObject({ frameCount: 1, integrationSec: 120 });
    expect(await getImageWidth(liveStack.imageUrl)).toBeGreaterThan(200);
  });

  it("keeps the user's override when more frames arrive", async () => {
    await overrideQuality(cloudyFrame, 'accepted');

    await captureFrames(run, 1);

    expect(await getJson(run, `/api/frames/${cloudyFrame.id}`)).toMatchObject({
      qualityStatus: 'accepted',
      isOverridden: true,
      rejectionReason: null,
    });
    expect((await getNight(run)).liveStack.frameCount).toBe(3);
  });

  it('applies again when the override is removed', async () => {
    await overrideQuality(cloudyFrame, 'accepted');

    const response = await overrideQuality(cloudyFrame, null);

    expect(response.body).toEqual(cloudyFrame);
  });
});
