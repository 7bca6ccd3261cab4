import { describe, expect, it } from 'vitest';

import { buildPlan, startTestConnector } from '../../../test/test-connector.ts';
import { sequenceTreeSchema } from '../nina/sequence.schemas.ts';
import { getSequenceActivity } from './sequence-activity.ts';

const UNSAFE = { safetymonitor: { IsSafe: false } };

describe('getSequenceActivity', () => {
  it.each([
    ['a wait for dusk', true, { TargetTime: '2026-10-10T20:20:00+02:00' }, {}],
    ['a wait for a time span', true, { Delay: 3600 }, {}],
    [
      'a wait for an altitude that is not yet known',
      true,
      { CurrentAltitude: 'NaN' },
      {},
    ],
    ['a wait for safe conditions', true, {}, UNSAFE],
    [
      'the pause before a flip',
      true,
      { TimeToFlip: 24 },
      { mount: { TrackingEnabled: false } },
    ],
    ['a flip', false, { TimeToFlip: 0 }, { mount: { TrackingEnabled: true } }],
    ['an autofocus run', false, {}, {}],
    ['a dark in unsafe conditions', false, { ExposureTime: 300 }, UNSAFE],
  ])(
    'gives %s isWaiting %s',
    (_description, expectedIsWaiting, keys, equipment) => {
      const instruction = { Name: 'Anweisung', Status: 'RUNNING', ...keys };
      const tree = sequenceTreeSchema.parse([
        {},
        { Items: [] },
        { Items: [instruction] },
        { Items: [] },
      ]);

      expect(getSequenceActivity(tree, equipment).isWaiting).toBe(
        expectedIsWaiting,
      );
    },
  );
});

it.each([
  ['Slew, center and rotate', false, 20],
  ['Wait for Altitude', true, 80],
])(
  'reports "%s" with isWaiting %s',
  async (activity, isWaiting, minAltitudeDeg) => {
    const rig = await startTestConnector({ skipsWaits: false });
    rig.nina.holdMotion();

    await rig.startPlan(buildPlan({ minAltitudeDeg }));

    await expect
      .poll(() => rig.server.captures.at(-1))
      .toMatchObject({ activity, isWaiting });
  },
);
