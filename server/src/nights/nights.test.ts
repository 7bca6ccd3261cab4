import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  createSequence,
  createTestObserver,
  getJson,
  getRun,
  listNotificationCauses,
  postCommand,
  READY_SEQUENCE,
  reportCapture,
  settleCommand,
  startRun,
} from '../../test/test-capture.ts';
import { reportFrame } from '../../test/test-frames.ts';
import { startTestServer, TEST_START_TIME } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';
import { nightSchema } from './nights.schemas.ts';

const SITE = { lat: 48, lon: 11, elevationM: 0, source: 'manual' };
const PARK_STEPS = [{ name: 'Park Scope', state: 'running' }];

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

const getNight = (account) => getJson(account, '/api/night');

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

describe('End night', () => {
  it('makes the night ending at once', async () => {
    const run = await startRun(observer);

    await postCommand(run, '/api/night/end');
    await reportCapture(run, 'running');

    expect((await getNight(run)).state).toBe('ending');
  });

  it('shows the end steps as the rig confirms them', async () => {
    const run = await startRun(observer);
    await reportCapture(run, 'ending');

    await reportCapture(run, 'ending', { endSteps: PARK_STEPS });

    expect(await getNight(run)).toMatchObject({
      state: 'ending',
      endSteps: PARK_STEPS,
    });
  });

  it('ends a night without a run, and notifies once', async () => {
    await postCommand(observer, '/api/night/end');

    await reportCapture(observer, 'ended');
    await reportCapture(observer, 'ended');

    expect((await getNight(observer)).state).toBe('ended');
    expect(await listNotificationCauses(observer)).toEqual(['nightOver']);
  });

  it('fails the night when the mount does not park', async () => {
    await postCommand(observer, '/api/night/end');

    await reportCapture(observer, 'failed', {
      message: 'The mount did not park.',
    });

    expect(await getNight(observer)).toMatchObject({
      state: 'failed',
      notice: 'The mount did not park.',
    });
  });

  it('leaves the night running when the command fails before the end instructions', async () => {
    const run = await startRun(observer);
    const command = await postCommand(run, '/api/night/end');

    await settleCommand(run, command.id, {
      state: 'failed',
      reason: 'N.I.N.A. did not answer.',
    });

    expect(await getNight(run)).toMatchObject({
      state: 'running',
      notice: 'The night was not ended. N.I.N.A. did not answer.',
    });
  });

  it('fails night and run when the end is not confirmed in time', async () => {
    const run = await startRun(observer);
    await reportCapture(run, 'ending');

    await advanceClock(run, 32 * MINUTE_MS);

    expect((await getNight(run)).state).toBe('failed');
    expect((await getRun(run)).state).toBe('failed');
  });

  it('accepts a confirmation that arrives after the timeout', async () => {
    const run = await startRun(observer);
    await reportCapture(run, 'ending');
    await advanceClock(run, 2 * HOUR_MS);

    await reportCapture(run, 'ended');

    expect(await getNight(run)).toMatchObject({ state: 'ended', notice: null });
  });
});

it('says after Stop that the mount is not parked', async () => {
  const run = await startRun(observer);

  const command = await postCommand(run, '/api/night/stop');
  await reportCapture(run, 'stopped');

  expect(command.type).toBe('stopCapture');
  expect(await getNight(run)).toMatchObject({
    state: 'idle',
    notice: expect.stringContaining('does not park'),
  });
});

it.each(['stopped', 'finished'])(
  "warns that the mount is not parked beside the rig's message for a %s sequence",
  async (state) => {
    const run = await startRun(observer);

    await reportCapture(run, state, { message: 'Run Autofocus failed.' });

    const { notice } = await getNight(run);
    expect(notice).toContain('Run Autofocus failed.');
    expect(notice).toMatch(/park(ing)? the mount/);
  },
);

it('drops that warning once the user has parked', async () => {
  const run = await startRun(observer);
  await reportCapture(run, 'stopped');
  const command = await postCommand(run, '/api/mount/park');

  await settleCommand(run, command.id, { state: 'succeeded' });

  expect(await getNight(run)).toMatchObject({ state: 'idle', notice: null });
});
