import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  createSequence,
  createTestObserver,
  getNight,
  READY_SEQUENCE,
  reportCapture,
  startRun,
} from '../../test/test-capture.ts';
import { reportFrame } from '../../test/test-frames.ts';
import { startTestServer, TEST_START_TIME } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { HOUR_MS } from '../time.ts';
import { nightSchema } from './nights.schemas.ts';

const SITE = { lat: 48, lon: 11, elevationM: 0, source: 'manual' };

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  observer = await createTestObserver(server);
});

describe('the current night', () => {
  it('is idle and without a run on a new account', async () => {
    const night = nightSchema.strict().parse(await getNight(observer));

    expect(night).toMatchObject({
      date: '2026-10-10',
      state: 'idle',
      runId: null,
    });
  });

  it("follows the site's time zone", async () => {
    await observer.api
      .put('/api/site')
      .send({ lat: 33, lon: -116, elevationM: 0, source: 'manual' });

    await advanceClock(observer, 16.5 * HOUR_MS);

    expect((await getNight(observer)).date).toBe('2026-10-10');
  });

  it('shows the progress that the rig reports', async () => {
    const run = await startRun(observer);

    await reportCapture(run, 'running', {
      at: '2026-10-10T20:00:00Z',
      targetName: 'Heart Nebula',
      progress: 0.4,
      plannedFrameCount: 10,
      remainingExposureSec: 720,
    });

    expect(await getNight(run)).toMatchObject({
      state: 'running',
      targetId: 'IC 1805',
      sequenceProgress: 0.4,
      plannedFrameCount: 10,
      estimatedEndAt: '2026-10-10T20:12:00.000Z',
    });
  });

  it("is streamed when the site's noon starts a new one", async () => {
    await getNight(observer);
    await observer.api.put('/api/site').send(SITE);
    await getNight(observer);
    const stream = await openTestStream(observer);

    await advanceClock(observer, 14 * HOUR_MS);

    await expect
      .poll(() => stream.getRecords('night').at(-1))
      .toMatchObject({ date: '2026-10-11', state: 'idle' });
  });

  it('stays current past noon while it is capturing', async () => {
    const run = await startRun(observer);

    await advanceClock(run, 17 * HOUR_MS);

    expect(await getNight(run)).toMatchObject({
      date: '2026-10-10',
      state: 'running',
    });
  });

  it('is not changed by a late report about the night before', async () => {
    const run = await startRun(observer);
    await advanceClock(run, 17 * HOUR_MS);

    await reportCapture(run, 'ended', { at: '2026-10-11T04:00:00Z' });

    expect(await getNight(run)).toMatchObject({
      date: '2026-10-11',
      state: 'idle',
      runId: null,
    });
  });

  it("moves on with a run's first frame of the next night", async () => {
    const run = await startRun(observer);
    await advanceClock(run, 24 * HOUR_MS);

    await reportFrame(run.rig, Buffer.from('frame'), {
      runId: run.runId,
      at: '2026-10-11T20:00:00Z',
    });

    expect(await getNight(run)).toMatchObject({
      date: '2026-10-11',
      state: 'running',
      runId: run.runId,
      frameCount: 1,
    });
  });
});

describe('the estimated end', () => {
  beforeEach(() => observer.api.put('/api/site').send(SITE));

  it.each([
    ['dawn', null, /^2026-10-11T03:4[4-8]/],
    ['dawn before a later end time', '07:00', /^2026-10-11T03:4[4-8]/],
    ['an end time before dawn', '02:00', /^2026-10-11T00:00/],
  ])('is limited by %s', async (_limit, endTime, expectedPattern) => {
    const options = { ...READY_SEQUENCE.options, endTime };
    const run = await startRun(
      observer,
      await createSequence(observer, { options }),
    );

    await reportCapture(run, 'running', { remainingExposureSec: 20 * 3600 });

    expect((await getNight(run)).estimatedEndAt).toMatch(expectedPattern);
  });

  it('follows a sequence that captures past dawn', async () => {
    const run = await startRun(observer);

    await reportCapture(run, 'running', {
      at: '2026-10-11T04:00:00Z',
      remainingExposureSec: 600,
    });

    expect((await getNight(run)).estimatedEndAt).toBe(
      '2026-10-11T04:10:00.000Z',
    );
  });

  it('is unknown while the sequence waits', async () => {
    const run = await startRun(observer);

    await reportCapture(run, 'running', {
      isWaiting: true,
      remainingExposureSec: 600,
    });

    expect((await getNight(run)).estimatedEndAt).toBeNull();
  });
});
