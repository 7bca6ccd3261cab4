import path from 'node:path';

import { expect, test } from 'vitest';

import { readFrameHeader } from '../../../src/imaging/formats/read-frame.ts';
import { startTestSimulator } from '../test-simulator.ts';

const FIXED_CLOCK = { now: () => new Date('2026-10-10T23:30:00Z') };

test('saves a frame under the date of its evening, whatever the target is called', async () => {
  const nina = await startTestSimulator({ clock: FIXED_CLOCK });

  const frame = await nina.takeFrame({
    targetName: '../C/2025 A6',
    filter: 'Ha',
    exposureSec: 120,
  });

  expect(frame.path).toBe(
    path.join(
      nina.imageDirectory,
      '2026-10-10',
      'LIGHT',
      '2026-10-11_01-30-00_Ha_8.00_120.00s_0000.fits',
    ),
  );
});

test('writes the exposure and the devices into the header', async () => {
  const nina = await startTestSimulator({
    clock: FIXED_CLOCK,
    equipment: { bayerPattern: 'RGGB' },
  });

  const frame = await nina.takeFrame({
    imageType: 'SNAPSHOT',
    targetName: "Barnard's Loop",
    exposureSec: 120,
    gain: 0,
  });

  expect(await readFrameHeader(frame.path)).toMatchObject({
    width: 160,
    frameType: 'light',
    bayerPattern: 'RGGB',
    targetName: "Barnard's Loop",
    observedAt: '2026-10-10T23:28:00.000Z',
    gain: 0,
    focusPos: nina.getDeviceInfo('focuser').Position,
  });
});

test('stamps a frame after onExposureEnd has advanced the clock', async () => {
  const nina = await startTestSimulator({
    onExposureEnd: ({ exposureSec }) =>
      nina.clock.advanceTime(exposureSec * 1000),
  });

  await nina.takeFrame({ imageType: 'DARK', exposureSec: 3600 });

  expect(await nina.getResponse('/image-history')).toMatchObject([
    { Date: expect.stringContaining('2026-10-10T23:0') },
  ]);
});

test('counts fewer stars under cloud', async () => {
  const nina = await startTestSimulator();
  await nina.takeFrame();

  nina.setSky({ transparency: 0.2 });
  await nina.takeFrame();

  const [clear, clouded] = await nina.getResponse('/image-history?all=true');
  expect(clouded.Stars).toBeLessThan(clear.Stars * 0.7);
});
