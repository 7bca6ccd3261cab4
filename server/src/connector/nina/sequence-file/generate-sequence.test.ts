import { describe, expect, it } from 'vitest';

import { startTestSimulator } from '../../../../dev/simulator/test-simulator.ts';
import {
  buildPlan,
  buildTarget,
  createNinaClient,
} from '../../../../test/test-connector.ts';
import {
  fetchEquipment,
  fetchSequenceTree,
  fetchUtcOffsetMinutes,
} from '../nina-queries.ts';
import { findActiveNode } from '../sequence-tree.ts';
import { isPlanLoaded } from './check-sequence.ts';
import { generatePlanSequence } from './generate-sequence.ts';
import { buildCoordinates } from './sequence-nodes.ts';

/** At 20:20 on the test night it is 29° high and sinking; by dawn it has risen to 51°. */
const M81 = { centerRa: 9.926, centerDec: 69.065 };
const M42 = { centerRa: 5.588, centerDec: -5.39 };

function buildHourlyPlan(overrides) {
  return buildPlan({
    targets: [
      buildTarget({
        centerDec: 80,
        exposures: [{ filter: 'L', exposureSec: 3600, count: 14, gain: null }],
      }),
    ],
    ...overrides,
  });
}

async function prepareSequence(
  plan,
  {
    lat = 48,
    time = '2026-10-10T20:00:00Z',
    horizon = [],
    skipsWaits = true,
  } = {},
) {
  const nina = await startTestSimulator({
    site: { latitudeDeg: lat, longitudeDeg: 11, elevationM: 0 },
    horizon,
    skipsWaits,
    onExposureEnd: ({ exposureSec }) =>
      nina.clock.advanceTime(exposureSec * 1000),
  });
  nina.clock.setTime(new Date(time));
  const client = createNinaClient(nina);
  const text = generatePlanSequence(plan, {
    equipment: await fetchEquipment(client),
    site: { lat, lon: 11, elevationM: 0 },
    hasCustomHorizon: horizon.length > 0,
    now: nina.clock.now(),
    utcOffsetMinutes: await fetchUtcOffsetMinutes(client),
  });
  return { nina, client, text };
}

async function runSequence(plan, options) {
  const { nina, text } = await prepareSequence(plan, options);
  await nina.postAndStart(text);
  await nina.waitForSequenceEnd();
  return nina;
}

async function waitForInstruction(client, name) {
  await expect
    .poll(async () => findActiveNode(await fetchSequenceTree(client))?.Name)
    .toBe(name);
}

describe('generatePlanSequence', () => {
  it('takes each frame once, also under a custom horizon', async () => {
    const horizon = [0, 360].map((azimuthDeg) => ({
      azimuthDeg,
      altitudeDeg: 15,
    }));

    const nina = await runSequence(buildPlan(), { horizon });

    expect(nina.getSavedFrames()).toHaveLength(2);
  });

  it('leaves the mount parked, the cover closed and the cooler off', async () => {
    const nina = await runSequence(buildPlan());

    expect(nina.getDeviceInfo('mount').AtPark).toBe(true);
    expect(nina.getDeviceInfo('flatdevice').CoverState).toBe('Closed');
    expect(nina.getDeviceInfo('camera').CoolerOn).toBe(false);
  });

  it('takes no frame that would end after dawn', async () => {
    const nina = await runSequence(buildHourlyPlan());

    expect(nina.getSavedFrames()).toHaveLength(7);
  });

  it('takes no frame that would end after the end time', async () => {
    const nina = await runSequence(
      buildHourlyPlan({ endAt: '2026-10-10T23:30:00Z' }),
    );

    expect(nina.getSavedFrames()).toHaveLength(3);
  });

  it('captures until dawn when the end time is after sunrise', async () => {
    const nina = await runSequence(
      buildHourlyPlan({ endAt: '2026-10-11T07:00:00Z' }),
    );

    expect(nina.getSavedFrames()).toHaveLength(7);
  });

  it.each([
    [52, '2026-06-21T22:30:00Z'],
    [59, '2026-06-21T22:30:00Z'],
    [63, '2026-06-21T22:30:00Z'],
    [70, '2026-06-21T22:30:00Z'],
    [70, '2026-12-21T20:00:00Z'],
    [78, '2026-12-21T20:00:00Z'],
    [89, '2026-12-21T20:00:00Z'],
  ])('captures at latitude %d at %s', async (lat, time) => {
    const nina = await runSequence(
      buildPlan({ targets: [buildTarget({ centerDec: 80 })] }),
      { lat, time },
    );

    expect(nina.getSavedFrames()).toHaveLength(2);
  });

  it('waits for dusk before it cools or unparks when it is sent by day', async () => {
    const { text } = await prepareSequence(buildPlan(), {
      time: '2026-10-10T13:00:00Z',
    });

    expect(text).toMatch(
      /WaitForTime.*\.DuskProvider.*CoolCamera.*\.DawnProvider.*UnparkScope/,
    );
  });

  it.each([
    ['dusk', '2026-10-10T13:00:00Z', 'Wait for Time'],
    ['the next target to rise', '2026-10-10T20:00:00Z', 'Wait for Altitude'],
  ])(
    'stops tracking while it waits for %s, when nothing would flip the mount',
    async (_subject, time, instructionName) => {
      const plan = buildPlan({ targets: [buildTarget(), buildTarget(M42)] });
      const { nina, client, text } = await prepareSequence(plan, {
        time,
        skipsWaits: false,
      });
      await nina.getEnvelope('/equipment/mount/tracking?mode=0');

      await nina.postAndStart(text);

      await waitForInstruction(client, instructionName);
      expect(nina.getDeviceInfo('mount').TrackingEnabled).toBe(false);
      expect(nina.getDeviceInfo('guider').State).toBe('Stopped');
    },
  );

  it('captures a target that is still sinking at dusk and rises before dawn', async () => {
    const plan = buildPlan({ targets: [buildTarget(M81)], minAltitudeDeg: 35 });
    const { nina, client, text } = await prepareSequence(plan, {
      time: '2026-10-10T18:30:00Z',
      skipsWaits: false,
    });
    await nina.postAndStart(text);
    await waitForInstruction(client, 'Wait for Altitude');

    nina.clock.setTime(new Date('2026-10-11T02:00:00Z'));
    await nina.waitForSequenceEnd();

    expect(nina.getSavedFrames()).toHaveLength(2);
  });

  it('skips a target that has set for the night', async () => {
    const plan = buildPlan({
      targets: [buildTarget({ centerRa: 16, centerDec: 0 })],
    });

    const nina = await runSequence(plan, { skipsWaits: false });

    expect(nina.getSavedFrames()).toEqual([]);
  });

  it.each([-0.01328, -5.3911])(
    'keeps the sign of declination %d°',
    async (centerDec) => {
      const nina = await runSequence(
        buildPlan({ targets: [buildTarget({ centerRa: 23, centerDec })] }),
      );

      expect(nina.getLastSlewTarget().decDeg).toBeCloseTo(centerDec, 6);
    },
  );

  it('writes a set point, gain and rotation of 0 as 0', async () => {
    const target = buildTarget({
      rotationDeg: 0,
      exposures: [{ filter: null, exposureSec: 5, count: 1, gain: 0 }],
    });

    const { text } = await prepareSequence(
      buildPlan({ coolingTempC: 0, targets: [target] }),
    );

    expect(text).toMatch(/"Temperature":0,.*"PositionAngle":0,.*"Gain":0,/);
  });
});

describe('buildCoordinates', () => {
  it('carries seconds that round up to 60', () => {
    expect(
      buildCoordinates({ raHours: 23.9999999999, decDeg: 41.9999999999 }),
    ).toMatchObject({
      RAHours: 0,
      RAMinutes: 0,
      RASeconds: 0,
      DecDegrees: 42,
      DecMinutes: 0,
      DecSeconds: 0,
    });
  });
});

describe('isPlanLoaded', () => {
  it.each([
    'ParkScope',
    'MeridianFlipTrigger',
    'TimeCondition',
    'SmartExposure',
  ])('notices a lost %s behind "Sequence updated"', async (typeName) => {
    const { nina, client, text } = await prepareSequence(buildPlan());

    const reply = await nina.getEnvelope(
      '/sequence/load',
      text.replace(typeName, 'Misspelled'),
    );

    expect(reply.Response).toBe('Sequence updated');
    expect(isPlanLoaded(buildPlan(), await fetchSequenceTree(client))).toBe(
      false,
    );
  });
});
