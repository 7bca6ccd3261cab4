import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  createTestObserver,
  getNight,
  getRun,
  listNotificationCauses,
  postCommand,
  reportCapture,
  settleCommand,
  startRun,
} from '../../test/test-capture.ts';
import { startTestServer, TEST_START_TIME } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';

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
