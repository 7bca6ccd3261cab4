import { expect, it } from 'vitest';

import {
  computeInputKey,
  MAX_BATCH_LIGHT_COUNT,
  selectBatch,
} from './stack-inputs.ts';

const LIGHTS = Array.from(
  { length: MAX_BATCH_LIGHT_COUNT + 10 },
  (_, index) => ({ id: `light-${index}`, header: { filter: 'L' } }),
);
const INPUTS = { lights: LIGHTS, calibrationFrames: [] };

function buildContents(inputs) {
  return {
    inputKey: computeInputKey(inputs),
    summary: {
      stackedFrameIds: inputs.lights.map(({ id }) => id),
      skippedFrames: [],
    },
  };
}

it('starts a long stack with a bounded batch', () => {
  const batch = selectBatch(INPUTS, null);

  expect(batch).toMatchObject({
    lights: LIGHTS.slice(0, MAX_BATCH_LIGHT_COUNT),
    isComplete: false,
  });
});

it('adds the remaining lights in the next batch', () => {
  const contents = buildContents(selectBatch(INPUTS, null));

  expect(selectBatch(INPUTS, contents)).toMatchObject({
    lights: LIGHTS,
    newLightCount: 10,
    isComplete: true,
  });
});

it('starts again when a stacked light is removed', () => {
  const batch = selectBatch(
    { ...INPUTS, lights: LIGHTS.slice(1) },
    buildContents(INPUTS),
  );

  expect(batch.newLightCount).toBe(MAX_BATCH_LIGHT_COUNT);
});

it.each([
  ['L', MAX_BATCH_LIGHT_COUNT],
  ['Ha', 0],
])('after a new %s flat, stacks %i lights again', (filter, expectedCount) => {
  const calibrationFrames = [
    { id: 'flat', header: { frameType: 'flat', filter } },
  ];

  const batch = selectBatch(
    { ...INPUTS, calibrationFrames },
    buildContents(INPUTS),
  );

  expect(batch.newLightCount).toBe(expectedCount);
});
