import { beforeAll, beforeEach, expect, it } from 'vitest';

import { waitForRigState } from '../../test/simulated-night.ts';
import {
  advanceClock,
  createTestObserver,
  getJson,
  listNotificationCauses,
  reportCapture,
  startRun,
} from '../../test/test-capture.ts';
import { ONLINE_STATUS } from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.ts';
import { notificationSchema } from './notifications.schemas.ts';

let server;
let run;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  server.context.settings.notificationsEnabled = true;
  run = await startRun(await createTestObserver(server));
});

function listNotifications(query = '') {
  return getJson(run, `/api/notifications${query}`);
}

function advancePastGracePeriod() {
  return advanceClock(run, 20 * SECOND_MS);
}

async function observeRigState(expectedState) {
  await waitForRigState(run, expectedState);
  await advanceClock(run, 0);
}

function reportNinaProblem(ninaProblem) {
  run.rig.sendMessage({
    type: 'status',
    status: { ...ONLINE_STATUS, ninaProblem },
  });
  return observeRigState(ninaProblem ? 'ninaUnreachable' : 'online');
}

it('notifies about a failed run, with its cause', async () => {
  await reportCapture(run, 'failed', { message: 'The camera disconnected.' });

  expect(
    notificationSchema
      .strict()
      .array()
      .parse(await listNotifications()),
  ).toMatchObject([
    {
      number: 1,
      cause: 'runFailed',
      title: 'Heart Nebula failed',
      body: 'The camera disconnected.',
      subjectId: run.runId,
    },
  ]);
});

it('lists only what follows afterNumber', async () => {
  await reportCapture(run, 'failed');
  await reportCapture({ ...run, runId: undefined }, 'ended');

  expect(await listNotifications('?afterNumber=1')).toMatchObject([
    { number: 2, cause: 'nightOver' },
  ]);
});

it('stores nothing when notifications are disabled', async () => {
  server.context.settings.notificationsEnabled = false;

  await reportCapture(run, 'failed');

  expect(await listNotifications()).toEqual([]);
});

it('notifies once about a rig that goes silent during a run', async () => {
  run.rig.socket.close();
  await observeRigState('offline');

  await advancePastGracePeriod();
  await advanceClock(run, HOUR_MS);

  expect(await listNotifications()).toMatchObject([
    { cause: 'rigProblem', title: 'Rig not reachable' },
  ]);
});

it('stays quiet about a rig that returns at once', async () => {
  await reportNinaProblem('Connection refused');
  await reportNinaProblem(null);

  await advancePastGracePeriod();

  expect(await listNotifications()).toEqual([]);
});

it('notifies again about a second outage', async () => {
  await reportNinaProblem('Connection refused');
  await advancePastGracePeriod();
  await reportNinaProblem(null);

  await reportNinaProblem('Connection refused');
  await advancePastGracePeriod();

  expect(await listNotificationCauses(run)).toEqual([
    'rigProblem',
    'rigProblem',
  ]);
});

it('notifies about an exposure that never ends', async () => {
  await reportCapture(run, 'running', { exposureSec: 300 });

  await advanceClock(run, 21 * MINUTE_MS);
  await advancePastGracePeriod();

  expect(await listNotifications()).toMatchObject([
    { title: 'Capture has stalled' },
  ]);
});

it('notifies about a centering that never ends', async () => {
  await reportCapture(run, 'running', { activity: 'Slew and center' });

  await advanceClock(run, 31 * MINUTE_MS);
  await advancePastGracePeriod();

  expect(await listNotifications()).toMatchObject([
    {
      title: 'Capture has stalled',
      body: 'Heart Nebula has been at “Slew and center” for more than 30 minutes.',
    },
  ]);
});

it.each([
  [
    'the sequence waits for darkness',
    { activity: 'Wait for Time', isWaiting: true },
  ],
  ['a scheduler plugin runs no instruction', { activity: null }],
])('stays quiet while %s', async (_situation, fields) => {
  await reportCapture(run, 'running', fields);

  await advanceClock(run, 3 * HOUR_MS);
  await advancePastGracePeriod();

  expect(await listNotifications()).toEqual([]);
});

it('tells the user that a finished sequence left the mount unparked', async () => {
  await reportCapture(run, 'finished');

  expect(await listNotifications()).toContainEqual(
    expect.objectContaining({
      cause: 'nightOver',
      body: expect.stringContaining('did not park the mount'),
    }),
  );
});
