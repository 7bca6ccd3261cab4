import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import {
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

const END_NIGHT = { type: 'endNight' };

/** Makes every write to the queues and to the journal of reported files fail, as a full disk does. */
async function blockQueueWrites({ options: { stateDirectory } }) {
  const outboxName = (await readdir(stateDirectory)).find((name) =>
    name.startsWith('outbox-'),
  );
  await rm(join(stateDirectory, outboxName), { recursive: true });
  await mkdir(join(stateDirectory, 'reported-files.txt'));
}

it('stops the sequence before Park although the status tree is unreadable', async () => {
  const rig = await startCapturingConnector();
  rig.nina.refusePath('/sequence/json', 'Unknown error', 500);

  await rig.runCommand({ type: 'park' });

  expect(rig.nina.isSequenceRunning()).toBe(false);
});

it('confirms End night although the status tree is unreadable', async () => {
  const rig = await startCapturingConnector();
  rig.nina.breakPath('/sequence/json');

  const status = await rig.runCommand(END_NIGHT);

  expect(status).toEqual({ state: 'succeeded' });
  expect(await rig.waitForOutcome()).toMatchObject({
    state: 'ended',
    runId: rig.runId,
  });
});

it('confirms End night although an autofocus report is unreadable', async () => {
  const rig = await startTestConnector();
  rig.nina.breakPath('/equipment/focuser/last-af');
  await rig.nina.getEnvelope('/equipment/focuser/auto-focus');
  await rig.waitForRequest('/equipment/focuser/last-af');

  expect(await rig.runCommand(END_NIGHT)).toEqual({ state: 'succeeded' });
});

it('confirms End night although the image directory is unreadable', async () => {
  const rig = await startTestConnector();
  await rig.stopProcess();
  await rm(rig.nina.imageDirectory, { recursive: true });
  await writeFile(rig.nina.imageDirectory, 'not a directory');
  await rig.startProcess();

  expect(await rig.runCommand(END_NIGHT)).toEqual({ state: 'succeeded' });
});

it("reports frames and confirms End night although the rig's disk is full", async () => {
  const rig = await startTestConnector();
  await blockQueueWrites(rig);
  await rig.nina.takeFrame();

  expect(await rig.runCommand(END_NIGHT)).toEqual({ state: 'succeeded' });
  await expect.poll(() => rig.server.uploads.size).toBe(1);
});

it('reports a failed park although N.I.N.A. refused a Stop earlier in the run', async () => {
  const rig = await startCapturingConnector();
  rig.nina.refusePath('/sequence/stop', 'Unknown error', 500);
  await rig.runCommand({ type: 'stopCapture' });
  rig.nina.setFaults({ rejectsPark: true });

  rig.nina.resumeExposures();

  expect(await rig.waitForOutcome()).toMatchObject({
    state: 'failed',
    message: 'The mount did not park. Check the telescope.',
  });
});
