import { readFile, truncate } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { buildSequenceFile } from '../sequence-file/build-sequence-file.ts';
import { M31, startTestSimulator } from '../test-simulator.ts';

async function createFramesDirectory(requests) {
  const source = await startTestSimulator({
    equipment: { sensorWidthPx: 64, sensorHeightPx: 48 },
  });
  for (const request of requests)
    await source.takeFrame({ targetName: 'M 27', ...request });
  return {
    framesDirectory: source.imageDirectory,
    frames: source.getSavedFrames(),
  };
}

function readFiles(frames) {
  return Promise.all(frames.map((frame) => readFile(frame.path, 'base64')));
}

test('takes the plan and the equipment from the files', async () => {
  const { framesDirectory } = await createFramesDirectory([
    { filter: 'Ha' },
    { filter: 'Ha' },
    { filter: 'OIII', exposureSec: 30 },
  ]);

  const nina = await startTestSimulator({ framesDirectory });

  expect(nina.replayPlan).toEqual({
    targetName: 'M 27',
    exposures: [
      { filter: 'Ha', exposureSec: 60, count: 2 },
      { filter: 'OIII', exposureSec: 30, count: 1 },
    ],
  });
  expect(nina.getDeviceInfo('camera')).toMatchObject({ XSize: 64, YSize: 48 });
  expect(nina.getDeviceInfo('filterwheel').AvailableFilters).toMatchObject([
    { Name: 'Ha' },
    { Name: 'OIII' },
  ]);
});

test('saves the calibration frames first and each light once, unchanged', async () => {
  const { framesDirectory, frames } = await createFramesDirectory([
    {},
    {},
    { imageType: 'DARK' },
  ]);
  const nina = await startTestSimulator({ framesDirectory });

  await nina.postAndStart(
    buildSequenceFile({
      ...M31,
      exposures: [{ filter: 'L', exposureSec: 60, count: 50 }],
    }),
  );
  await nina.waitForSequenceEnd();

  expect(await readFiles(nina.getSavedFrames())).toEqual(
    await readFiles([frames[2], frames[0], frames[1]]),
  );
  expect(nina.getDeviceInfo('mount').AtPark).toBe(true);
});

test('replays a truncated light after the readable ones', async () => {
  const { framesDirectory, frames } = await createFramesDirectory([{}, {}]);
  await truncate(frames[0].path, 100);
  const nina = await startTestSimulator({ framesDirectory });

  await nina.postAndStart(buildSequenceFile({ ...M31, ...nina.replayPlan }));
  await nina.waitForSequenceEnd();

  expect(await readFiles(nina.getSavedFrames())).toEqual(
    await readFiles(frames.toReversed()),
  );
});

test('refuses to start on a directory without lights', async () => {
  const { framesDirectory } = await createFramesDirectory([
    { imageType: 'BIAS' },
  ]);

  await expect(startTestSimulator({ framesDirectory })).rejects.toThrow(
    'contains no light frame',
  );
});
