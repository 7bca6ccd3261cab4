import { expect, test } from 'vitest';

import {
  buildSequenceFile,
  buildSmartExposure,
  buildTargetContainer,
} from '../sequence-file/build-sequence-file.ts';
import { serializeNode } from '../sequence-file/file-nodes.ts';
import { M31, startTestSimulator } from '../test-simulator.ts';

const EXPOSURES = { filter: 'Ha', exposureSec: 60, count: 3 };
const SEQUENCE_TEXT = buildSequenceFile({ ...M31, exposures: [EXPOSURES] });
const TARGET_TEXT = serializeNode(
  buildTargetContainer(M31, [buildSmartExposure(EXPOSURES)]),
);

async function startAndTakeFirstFrame() {
  const nina = await startTestSimulator();
  nina.holdExposures();
  await nina.postAndStart(SEQUENCE_TEXT);
  await nina.releaseExposure();
  await expect.poll(() => nina.getDeviceInfo('camera').IsExposing).toBe(true);
  return nina;
}

async function getAreaStatuses(nina) {
  return (await nina.getResponse('/sequence/json'))
    .slice(1)
    .map(({ Status }) => Status);
}

test('shows a smart exposure as a leaf with its counters', async () => {
  const nina = await startAndTakeFirstFrame();

  const [, , targets] = await nina.getResponse('/sequence/json');

  expect(targets.Items[0].Name).toBe('M31_Container');
  expect(targets.Items[0].Items.at(-1)).toMatchObject({
    Name: 'Smart Exposure',
    Status: 'RUNNING',
    Iterations: 3,
    CompletedIterations: 1,
    ExposureTime: 60,
    Filter: 'Ha',
  });
});

test('refuses a load and a start while running', async () => {
  const nina = await startAndTakeFirstFrame();

  expect(await nina.getEnvelope('/sequence/load', SEQUENCE_TEXT)).toMatchObject(
    { StatusCode: 400, Error: 'Sequence is already running' },
  );
  expect(await nina.getEnvelope('/sequence/start')).toMatchObject({
    StatusCode: 409,
    Error: 'Sequence is already running',
  });
});

test('stops without running the end area', async () => {
  const nina = await startAndTakeFirstFrame();

  await nina.getResponse('/sequence/stop');
  await nina.waitForSequenceEnd();

  expect(await getAreaStatuses(nina)).toEqual([
    'FINISHED',
    'CREATED',
    'CREATED',
  ]);
  expect((await nina.listEventNames()).at(-1)).toBe('SEQUENCE-FINISHED');
  expect(nina.getDeviceInfo('mount')).toMatchObject({
    AtPark: false,
    TrackingEnabled: true,
  });
});

test('resumes after a stop without repeating finished work', async () => {
  const nina = await startAndTakeFirstFrame();
  await nina.getResponse('/sequence/stop');
  await nina.waitForSequenceEnd();
  nina.resumeExposures();

  await nina.getResponse('/sequence/start');
  await nina.waitForSequenceEnd();

  expect(nina.getSavedFrames()).toHaveLength(3);
  expect(
    (await nina.listEventNames()).filter((name) => name === 'MOUNT-CENTER'),
  ).toHaveLength(1);
});

test('runs a finished sequence again only after a reset', async () => {
  const nina = await startTestSimulator();
  await nina.postAndStart(SEQUENCE_TEXT);
  await nina.waitForSequenceEnd();

  for (const command of ['start', 'reset', 'start']) {
    await nina.getResponse(`/sequence/${command}`);
    await nina.waitForSequenceEnd();
  }

  expect(nina.getSavedFrames()).toHaveLength(6);
});

test('cancels the exposure and parks on a skip to the end', async () => {
  const nina = await startAndTakeFirstFrame();

  await nina.getResponse('/sequence/skip?type=ToEnd');
  await nina.waitForSequenceEnd();

  expect(await getAreaStatuses(nina)).toEqual([
    'SKIPPED',
    'SKIPPED',
    'FINISHED',
  ]);
  expect(nina.getSavedFrames()).toHaveLength(1);
  expect(nina.getDeviceInfo('mount').AtPark).toBe(true);
});

test('says started while a validation dialog blocks the sequence', async () => {
  const nina = await startTestSimulator();
  nina.dropDevice('guider');
  await nina.getEnvelope('/sequence/load', SEQUENCE_TEXT);

  const response = await nina.getResponse('/sequence/start');
  const wasDialogOpen = nina.isValidationDialogOpen();
  nina.answerValidationDialog(false);
  await nina.waitForSequenceEnd();

  expect([response, wasDialogOpen]).toEqual(['Sequence started', true]);
  expect(await nina.listEventNames()).toEqual([
    'GUIDER-DISCONNECTED',
    'SEQUENCE-STARTING',
    'SEQUENCE-FINISHED',
  ]);
  expect(await getAreaStatuses(nina)).toEqual([
    'CREATED',
    'CREATED',
    'CREATED',
  ]);
});

test('wraps a saved target in a root', async () => {
  const nina = await startTestSimulator({
    savedSequences: { 'Targets/M31': TARGET_TEXT },
  });

  nina.startSavedSequence('Targets/M31');
  await nina.waitForSequenceEnd();

  expect(await nina.getResponse('/sequence/list-available')).toEqual([
    'Targets/M31',
  ]);
  expect(await nina.getResponse('/sequence/json')).toMatchObject([
    {},
    { Items: [] },
    { Items: [{ Status: 'FINISHED' }] },
    { Items: [] },
  ]);
});

test.each([
  ['broken JSON', '{'],
  ['a file without a root', TARGET_TEXT],
])('answers 500 to %s', async (_description, text) => {
  const nina = await startTestSimulator();

  expect(await nina.getEnvelope('/sequence/load', text)).toMatchObject({
    StatusCode: 500,
    Error: 'Unknown error',
  });
});
