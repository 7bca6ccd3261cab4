import { expect, it } from 'vitest';

import { waitForCommandEnd, waitForRigState } from '../simulated-night.ts';
import {
  getJson,
  listNotificationCauses,
  postCommand,
} from '../test-capture.ts';
import { expectIntactRun } from './expectations.ts';
import { startNight, startTestSystem } from './test-system.ts';

/** Its frames are larger than the first chunk of an upload. */
const LARGE_SENSOR = { sensorWidthPx: 900, sensorHeightPx: 600 };

it('completes an upload during which the connector is killed', async () => {
  const system = await startTestSystem({ equipment: LARGE_SENSOR });
  const night = await startNight(system, 4);
  await night.captureFrames(1);
  const connectorProcess = await system.startConnectorProcess();
  const secondChunk = system.link.stallAt(/\?offset=[1-9]/);
  await night.exposeFrames(1);
  await secondChunk;

  await connectorProcess.kill();
  await night.exposeFrames(1);
  await system.startConnectorProcess();
  await night.exposeFrames(1);

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'done' });
  await expectIntactRun(system, 4);
});

it('does not repeat a command during which the connector is killed', async () => {
  const system = await startTestSystem();
  const { account, simulator } = system;
  const connectorProcess = await system.startConnectorProcess();
  const night = await startNight(system, 4);
  await night.captureFrames(2);
  simulator.hangPath('/sequence/stop');
  const stop = await postCommand(account, '/api/night/stop');
  await expect
    .poll(() => simulator.getRequests('/sequence/stop'))
    .toHaveLength(1);

  await connectorProcess.kill();
  simulator.restorePath('/sequence/stop');
  await system.startConnectorProcess();

  expect(await waitForCommandEnd(account, stop)).toMatchObject({
    state: 'unknown',
  });
  await night.exposeFrames(2);
  await expectIntactRun(system, 4);
  expect(simulator.getRequests('/sequence/stop')).toHaveLength(1);
});

it('uploads 20 queued frames after a disconnection, and drops a Stop sent offline', async () => {
  const system = await startTestSystem();
  const night = await startNight(system, 24);
  await night.captureFrames(2);

  system.link.disconnect();
  await waitForRigState(system.account, 'offline');
  const stop = await postCommand(system.account, '/api/night/stop');
  await night.exposeFrames(20);
  system.link.reconnect();
  await night.captureFrames(1);
  await night.exposeFrames(1);

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'done' });
  await expectIntactRun(system, 24);
  expect(stop.state).toBe('refused');
  expect(system.simulator.getRequests('/sequence/stop')).toEqual([]);
});

it('drops a command that a stalled link delivers late', async () => {
  const system = await startTestSystem();
  const { account } = system;
  const night = await startNight(system, 4);
  await night.captureFrames(2);
  const stall = system.link.stallAt(/stopCapture/);
  const stop = await postCommand(account, '/api/night/stop');
  const resumeForwarding = await stall;
  await waitForCommandEnd(account, stop);

  resumeForwarding();

  await expect
    .poll(
      async () => (await getJson(account, `/api/commands/${stop.id}`)).state,
    )
    .toBe('failed');
  await night.exposeFrames(2);
  await expectIntactRun(system, 4);
  expect(system.simulator.getRequests('/sequence/stop')).toEqual([]);
});

it('fails the run when N.I.N.A. restarts, and develops its frames', async () => {
  const system = await startTestSystem();
  const night = await startNight(system, 10);
  await night.exposeFrames(3);

  await system.simulator.restart();

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'failed' });
  await expectIntactRun(system, 3);
});

it('finds the frames on disk when N.I.N.A. restarts while the connector is down', async () => {
  const system = await startTestSystem();
  const connectorProcess = await system.startConnectorProcess();
  const night = await startNight(system, 10);
  await night.captureFrames(2);

  await connectorProcess.kill();
  await night.exposeFrames(3);
  await system.simulator.restart();
  await system.startConnectorProcess();

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'failed' });
  await expectIntactRun(system, 5);
});

it('notifies once when N.I.N.A. exits during a run, and develops the earlier frames', async () => {
  const system = await startTestSystem();
  const { account } = system;
  const night = await startNight(system, 10);
  await night.captureFrames(3);

  await system.simulator.close();

  await waitForRigState(account, 'ninaUnreachable');
  await expect
    .poll(() => getJson(account, '/api/notifications'))
    .toMatchObject([{ title: 'Rig not reachable' }]);
  await account.api.post(`/api/runs/${night.runId}/develop`).expect(200);
  await expectIntactRun(system, 3);
  expect((await listNotificationCauses(account)).sort()).toEqual([
    'imageDone',
    'rigProblem',
  ]);
});
