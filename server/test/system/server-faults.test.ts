import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect, it } from 'vitest';

import { waitForCommandEnd, waitForRecord } from '../simulated-night.ts';
import { expectIntactRun } from './expectations.ts';
import { startNight, startProcessSystem } from './test-system.ts';

/** Captures two frames, waits until they are stacked, and makes the next stack fail. */
async function startNightWithStackFault(system, fault) {
  const { child } = system.serverProcess;
  const night = await startNight(system, 5);
  await night.exposeFrames(2);
  await waitForRecord(
    system.account,
    '/api/night',
    ({ liveStack }) => liveStack?.frameCount === 2,
  );
  child.send(fault);
  await once(child, 'message');
  return night;
}

it('loses no frame when the server is killed in mid-run', async () => {
  const system = await startProcessSystem();
  const night = await startNight(system, 8);
  await night.captureFrames(2);
  const uploadReply = system.link.stallAt(/"isComplete":true/);
  await night.exposeFrames(1);
  await uploadReply;

  system.link.disconnect();
  await system.serverProcess.kill();
  system.link.reconnect();
  await night.exposeFrames(3);
  await system.startServerProcess();
  await night.exposeFrames(2);

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'done' });
  await expectIntactRun(system, 8);
});

it('runs a command once when the server is killed during it and the phone repeats it', async () => {
  const system = await startProcessSystem();
  const { account, simulator } = system;
  const idempotencyKey = randomUUID();
  const requestPark = () =>
    account.api
      .post('/api/mount/park')
      .set('idempotency-key', idempotencyKey)
      .expect(200);
  const night = await startNight(system, 8);
  await night.captureFrames(3);
  simulator.holdMotion();
  await requestPark();
  await expect
    .poll(() => simulator.getRequests('/equipment/mount/park'))
    .toHaveLength(1);

  await system.serverProcess.kill();
  simulator.releaseMotion();
  await system.startServerProcess();
  const { body: repeatedCommand } = await requestPark();

  expect(await waitForCommandEnd(account, repeatedCommand)).toMatchObject({
    state: 'succeeded',
  });
  expect(simulator.getRequests('/equipment/mount/park')).toHaveLength(1);
  await expectIntactRun(system, 3);
});

it('loses no frame when the database connections drop during each upload', async () => {
  const system = await startProcessSystem();
  const night = await startNight(system, 8);
  await night.captureFrames(2);

  for (let index = 0; index < 4; index++) {
    const uploadReply = system.link.stallAt(/"isComplete":true/);
    await night.exposeFrames(1);
    (await uploadReply)();
    await system.context.database.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  }
  await night.exposeFrames(2);

  expect(await night.waitForRunEnd()).toMatchObject({ state: 'done' });
  await expectIntactRun(system, 8);
});

it('finishes a stack whose worker thread is killed', async () => {
  const system = await startProcessSystem();
  const night = await startNightWithStackFault(system, 'killThreads');
  const faultReport = once(system.serverProcess.child, 'message');

  await night.exposeFrames(3);

  expect(await faultReport).toContain('stackFailed');
  await expectIntactRun(system, 5);
});

it('finishes a stack whose worker process is killed', async () => {
  const system = await startProcessSystem();
  const night = await startNightWithStackFault(system, 'killProcess');

  await night.exposeFrames(3);
  await system.serverProcess.exited;
  await system.startServerProcess();

  await expectIntactRun(system, 5);
});
