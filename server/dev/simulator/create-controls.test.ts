import { once } from 'node:events';

import { expect, test } from 'vitest';

import { buildSequenceFile } from './sequence-file/build-sequence-file.ts';
import { M31, startTestSimulator } from './test-simulator.ts';

test('applies a new time scale to the exposure in progress', async () => {
  const nina = await startTestSimulator({ timeScale: 1 });
  const frame = nina.takeFrame({ imageType: 'DARK', exposureSec: 3600 });

  nina.setTimeScale(Infinity);

  expect(await frame).toMatchObject({ index: 0 });
});

test('holds a sequence inside a flip that was made due, and flips only once', async () => {
  const nina = await startTestSimulator();
  const listFlipEvents = async () =>
    (await nina.listEventNames()).filter((name) => name.endsWith('FLIP'));
  nina.holdExposures();
  await nina.postAndStart(
    buildSequenceFile({
      ...M31,
      parksAtEnd: false,
      exposures: [{ filter: 'L', exposureSec: 60, count: 3 }],
    }),
  );
  await expect.poll(() => nina.getDeviceInfo('camera').IsExposing).toBe(true);

  nina.makeFlipDue();
  nina.holdMotion();
  nina.resumeExposures();
  await expect.poll(listFlipEvents).toEqual(['MOUNT-BEFORE-FLIP']);
  nina.releaseMotion();
  await nina.waitForSequenceEnd();

  expect(await listFlipEvents()).toEqual([
    'MOUNT-BEFORE-FLIP',
    'MOUNT-AFTER-FLIP',
  ]);
  expect(nina.getDeviceInfo('mount').SideOfPier).toBe('pierEast');
});

test('fails the exposure of a camera that was dropped', async () => {
  const nina = await startTestSimulator();
  const frame = nina.takeFrame();

  nina.dropDevice('camera');

  await expect(frame).rejects.toThrow('Camera download failed');
});

test('keeps serving HTTP after it has dropped the sockets', async () => {
  const nina = await startTestSimulator();
  const { socket } = await nina.openSocket('/v2/socket');

  nina.dropSockets();
  await once(socket, 'close');

  expect(await nina.getResponse('/version/nina')).toBe('3.2.0.9001');
});
