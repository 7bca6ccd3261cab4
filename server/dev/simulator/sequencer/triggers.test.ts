import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { HOUR_MS } from '../../../src/time.ts';
import {
  buildSequenceFile,
  buildSmartExposure,
} from '../sequence-file/build-sequence-file.ts';
import { buildNode, buildTrigger } from '../sequence-file/file-nodes.ts';
import { M31, runTestSequence, startTestSimulator } from '../test-simulator.ts';

async function listEventsMatching(nina, pattern) {
  return (await nina.listEventNames()).filter((name) => pattern.test(name));
}

test('flips and dithers between two frames once the target has passed the meridian', async () => {
  const nina = await startTestSimulator({
    onExposureEnd: () => nina.clock.advanceTime(3 * HOUR_MS),
  });

  await nina.postAndStart(
    buildSequenceFile({
      ...M31,
      exposures: [{ filter: 'L', exposureSec: 60, count: 2 }],
    }),
  );
  await nina.waitForSequenceEnd();

  const [before, after] = await Promise.all(
    nina.getSavedFrames().map((frame) => readFile(frame.path, 'latin1')),
  );
  const [flipSolve] = await nina.getResponse('/application/logs?lineCount=1');
  expect(await listEventsMatching(nina, /SAVE|FLIP|DITHER/)).toEqual([
    'IMAGE-SAVE',
    'MOUNT-BEFORE-FLIP',
    'MOUNT-AFTER-FLIP',
    'GUIDER-DITHER',
    'IMAGE-SAVE',
  ]);
  expect(
    [before, after].map((file) => /PIERSIDE= '(\w+)/.exec(file)[1]),
  ).toEqual(['West', 'East']);
  expect(flipSolve.Message).toContain('Position Angle: 180.00');
});

test.each([
  [
    'runs its runner',
    [buildNode('SequenceItem.Autofocus.RunAutofocus')],
    ['IMAGE-SAVE', 'AUTOFOCUS-FINISHED', 'IMAGE-SAVE'],
  ],
  ['does nothing with an empty runner', [], ['IMAGE-SAVE', 'IMAGE-SAVE']],
])(
  'the trigger for a filter change %s',
  async (_description, runnerItems, expectedEvents) => {
    const nina = await runTestSequence({
      triggers: [
        buildTrigger(
          buildNode('Trigger.Autofocus.AutofocusAfterFilterChange'),
          runnerItems,
        ),
      ],
      targets: ['R', 'G'].map((filter) =>
        buildSmartExposure({ filter, exposureSec: 60, count: 1 }),
      ),
    });

    expect(await listEventsMatching(nina, /SAVE|AUTOFOCUS-FINISHED/)).toEqual(
      expectedEvents,
    );
  },
);
