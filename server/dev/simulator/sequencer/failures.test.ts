import { expect, test } from 'vitest';

import { buildTargetContainer } from '../sequence-file/build-sequence-file.ts';
import { buildNode, buildTrigger } from '../sequence-file/file-nodes.ts';
import { SEND_ERROR_TRIGGER_TYPE } from '../sequence-file/type-names.ts';
import { M31, runTestSequence } from '../test-simulator.ts';

const TAKE_BIAS = buildNode('SequenceItem.Imaging.TakeExposure', {
  ImageType: 'BIAS',
});

function buildFailingItem(properties) {
  return buildNode('SequenceItem.Dome.ParkDome', properties);
}

test.each([
  [0, 2, true],
  [1, 1, true],
  [2, 0, false],
  [3, 0, true],
])(
  'ErrorBehavior %i leaves %i of two exposures, and parks: %s',
  async (ErrorBehavior, expectedFrameCount, expectedAtPark) => {
    const nina = await runTestSequence({
      targets: [
        buildTargetContainer(M31, [
          buildFailingItem({ ErrorBehavior }),
          TAKE_BIAS,
        ]),
        TAKE_BIAS,
      ],
      end: [buildNode('SequenceItem.Telescope.ParkScope')],
    });

    expect(nina.getSavedFrames()).toHaveLength(expectedFrameCount);
    expect(nina.getDeviceInfo('mount').AtPark).toBe(expectedAtPark);
  },
);

test('finishes a container whose child failed, without a failure event', async () => {
  const nina = await runTestSequence({ end: [buildFailingItem()] });

  expect((await nina.getResponse('/sequence/state'))[3]).toMatchObject({
    Status: 'FINISHED',
    Items: [{ Status: 'FAILED', Issues: ['Dome not connected'] }],
  });
  expect(await nina.listEventNames()).toEqual([
    'SEQUENCE-STARTING',
    'SEQUENCE-FINISHED',
  ]);
});

test('sends one failure event per attempt when the root has SendErrorTrigger', async () => {
  const nina = await runTestSequence(
    {
      triggers: [buildTrigger({ $type: SEND_ERROR_TRIGGER_TYPE })],
      targets: [buildNode('SequenceItem.Telescope.FindHome', { Attempts: 2 })],
    },
    { equipment: { startsParked: true } },
  );

  const expectedEvent = {
    Event: 'SEQUENCE-ENTITY-FAILED',
    Entity: 'Find Home',
    Error: 'Telescope is parked',
  };
  expect((await nina.getResponse('/event-history')).slice(1, -1)).toMatchObject(
    [expectedEvent, expectedEvent],
  );
});
