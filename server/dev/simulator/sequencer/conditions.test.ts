import { expect, test } from 'vitest';

import { DEFAULT_DEVICES } from '../default-settings.ts';
import { buildTargetContainer } from '../sequence-file/build-sequence-file.ts';
import { buildNode, serializeSequence } from '../sequence-file/file-nodes.ts';
import { formatSequencerType } from '../sequence-file/type-names.ts';
import { M31, runTestSequence, startTestSimulator } from '../test-simulator.ts';

const HOUR_SEC = 3600;
const AFTERNOON_CLOCK = { now: () => new Date('2026-10-10T13:00:00Z') };

function buildTimeNode(typeName, provider) {
  return buildNode(typeName, {
    SelectedProvider: {
      $type: formatSequencerType(
        `Utility.DateTimeProvider.${provider}Provider`,
      ),
    },
  });
}

function buildHourlyExposures(condition) {
  return buildTargetContainer(
    M31,
    [
      buildNode('SequenceItem.Imaging.TakeExposure', {
        ImageType: 'DARK',
        ExposureTime: HOUR_SEC,
      }),
    ],
    [condition],
  );
}

const UNTIL_DAWN = buildTimeNode('Conditions.TimeCondition', 'Dawn');

test.each([
  ['until the next exposure would outlast dawn at 05:46', UNTIL_DAWN, 7],
  [
    'until 01:30 on the next day',
    buildNode('Conditions.TimeCondition', { Hours: 1, Minutes: 30 }),
    3,
  ],
  [
    'while the target rises or is above 70°',
    buildNode('Conditions.AltitudeCondition', { Data: { Offset: 70 } }),
    5,
  ],
  [
    'not at all for a target below the horizon limit',
    buildNode('Conditions.AboveHorizonCondition', { Data: { Offset: 70 } }),
    0,
  ],
])(
  'repeats from 22:00 %s',
  async (_description, condition, expectedFrameCount) => {
    const nina = await startTestSimulator({
      onExposureEnd: () => nina.clock.advanceTime(HOUR_SEC * 1000),
    });

    await nina.postAndStart(
      serializeSequence({ targets: [buildHourlyExposures(condition)] }),
    );
    await nina.waitForSequenceEnd();

    expect(nina.getSavedFrames()).toHaveLength(expectedFrameCount);
  },
);

test('counts dawn as past until sunset', async () => {
  const nina = await runTestSequence(
    { targets: [buildHourlyExposures(UNTIL_DAWN)] },
    { clock: AFTERNOON_CLOCK },
  );

  expect(nina.getSavedFrames()).toHaveLength(0);
});

test('runs a container once at any hour with ignoresSkyConditions', async () => {
  const nina = await runTestSequence(
    { targets: [buildHourlyExposures(UNTIL_DAWN)] },
    { clock: AFTERNOON_CLOCK, ignoresSkyConditions: true },
  );

  expect(nina.getSavedFrames()).toHaveLength(1);
});

test('fails a dawn condition on a night without astronomical darkness', async () => {
  const nina = await runTestSequence(
    { targets: [buildHourlyExposures(UNTIL_DAWN)] },
    {
      site: { latitudeDeg: 55, longitudeDeg: 11, elevationM: 0 },
      clock: { now: () => new Date('2026-06-21T23:00:00Z') },
    },
  );

  const [, , targets] = await nina.getResponse('/sequence/state');
  expect(targets.Items[0]).toMatchObject({
    Conditions: [{ Status: 'FAILED', Issues: [expect.any(String)] }],
    Items: [{ Status: 'SKIPPED' }],
  });
});

test('interrupts the exposure when the safety monitor turns unsafe', async () => {
  const nina = await startTestSimulator({
    equipment: { devices: [...DEFAULT_DEVICES, 'safetymonitor'] },
  });
  nina.holdExposures();
  await nina.postAndStart(
    serializeSequence({
      targets: [
        buildHourlyExposures(buildNode('Conditions.SafetyMonitorCondition')),
      ],
    }),
  );
  const wasExposing = nina.getDeviceInfo('camera').IsExposing;

  nina.setSafety(false);
  await nina.waitForSequenceEnd();

  expect(wasExposing).toBe(true);
  expect(await nina.listEventNames()).toEqual([
    'SEQUENCE-STARTING',
    'SAFETY-CHANGED',
    'SEQUENCE-FINISHED',
  ]);
});

test('waits for dusk by the clock unless waits are skipped', async () => {
  const nina = await startTestSimulator({ skipsWaits: false });
  nina.clock.setTime(AFTERNOON_CLOCK.now());
  await nina.postAndStart(
    serializeSequence({
      start: [buildTimeNode('SequenceItem.Utility.WaitForTime', 'Dusk')],
    }),
  );
  const [, startArea] = await nina.getResponse('/sequence/json');

  nina.clock.advanceTime(6 * HOUR_SEC * 1000);

  expect(startArea.Items).toMatchObject([
    {
      Status: 'RUNNING',
      TargetTime: expect.stringMatching(/^2026-10-10T20:(19|20)/),
    },
  ]);
  await expect.poll(nina.isSequenceRunning).toBe(false);
});
