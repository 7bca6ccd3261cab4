import { expect, it, onTestFinished } from 'vitest';

import { allocateClosedPort, getLoopbackUrl } from '../loopback.ts';
import { SAVED_SEQUENCES } from '../saved-sequences.ts';
import { CLOUDY_SKY, waitForCommandEnd } from '../simulated-night.ts';
import { createApiClient } from '../test-account.ts';
import {
  getJson,
  listNotificationCauses,
  postCommand,
} from '../test-capture.ts';
import { openTestStream } from '../test-stream.ts';
import { expectIntactRun, waitForImage } from './expectations.ts';
import {
  startNight,
  startProcessSystem,
  startTestSystem,
} from './test-system.ts';

it('takes a sequence from Send, across a flip, to an image and a parked mount', async () => {
  const system = await startTestSystem();
  const { account, simulator } = system;
  const night = await startNight(system, 6);

  await night.captureFrames(2);
  simulator.makeFlipDue();
  await night.captureFrames(4);

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'done' });
  await expectIntactRun(system, 6);
  expect(simulator.getDeviceInfo('mount').AtPark).toBe(true);
  expect((await listNotificationCauses(account)).sort()).toEqual([
    'imageDone',
    'nightOver',
  ]);
  await expect
    .poll(async () =>
      (await getJson(account, '/api/events')).items.map(({ type }) => type),
    )
    .toEqual(expect.arrayContaining(['platesolve', 'meridianflip', 'frame']));
});

it('ends the night when "Keep capturing?" is rejected, and develops the clear frames', async () => {
  const system = await startTestSystem();
  const { account, simulator } = system;
  const night = await startNight(system, 20);
  await night.captureFrames(3);
  await night.captureFrames(5, CLOUDY_SKY);
  const [approval] = await getJson(account, '/api/approvals');

  await account.api
    .post(`/api/approvals/${approval.id}`)
    .send({ decision: 'reject' })
    .expect(200);

  expect(await night.waitForRunEnd()).toMatchObject({
    state: 'done',
    frameCount: 8,
  });
  expect((await waitForImage(system)).image.frameCount).toBe(3);
  expect(simulator.getDeviceInfo('mount').AtPark).toBe(true);
});

it("makes an image of a sequence that is started at the rig's PC", async () => {
  const system = await startTestSystem({ savedSequences: SAVED_SEQUENCES });

  system.simulator.startSavedSequence('Parking');

  expect((await waitForImage(system)).image).toMatchObject({
    frameCount: 2,
    developLevel: 'standard',
  });
});

it('lets a phone on one server process control a rig on another', async () => {
  const system = await startProcessSystem();
  const phonePort = await allocateClosedPort();
  await system.startServerProcess(phonePort);
  const serverUrl = getLoopbackUrl(phonePort);
  const phone = {
    ...system.account,
    serverUrl,
    api: createApiClient(serverUrl, system.account.tokens.accessToken),
  };
  const stream = await openTestStream(phone);
  onTestFinished(stream.close);

  const night = await startNight({ ...system, account: phone }, 10);
  const lastFrame = await night.captureFrames(3);
  const park = await waitForCommandEnd(
    phone,
    await postCommand(phone, '/api/mount/park'),
  );

  expect(park.state).toBe('succeeded');
  expect(system.simulator.getRequests('/equipment/mount/park')).toHaveLength(1);
  await expect.poll(() => stream.getRecords('frame')).toContainEqual(lastFrame);
  await expectIntactRun({ ...system, account: phone }, 3);
});
