import { describe, expect, it } from 'vitest';

import { M31 } from '../../../dev/simulator/test-simulator.ts';
import {
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

const M42 = { targetName: 'M42', raHours: 5.588, decDeg: -5.39 };

describe('guards', () => {
  it('refuses a slew below the horizon, which N.I.N.A. would carry out', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand({ type: 'slew', ...M42 });

    expect(status).toEqual({
      state: 'refused',
      source: 'culmina',
      reason: 'M42 is 20° below your horizon.',
    });
    expect(rig.nina.getRequests('/equipment/mount/slew')).toEqual([]);
  });

  it('refuses to move or disconnect a device during a sequence', async () => {
    const rig = await startCapturingConnector();
    const requests = [
      { type: 'slew', ...M31 },
      { type: 'changeFilter', filterId: 2 },
      { type: 'disconnectDevice', kind: 'camera' },
    ];

    const statuses = await Promise.all(requests.map(rig.runCommand));

    const refusal = {
      state: 'refused',
      source: 'culmina',
      reason: 'A sequence is running. Stop it first.',
    };
    expect(statuses).toEqual([refusal, refusal, refusal]);
  });

  it('refuses Park during a meridian flip', async () => {
    const rig = await startCapturingConnector();
    rig.nina.makeFlipDue();
    rig.nina.holdMotion();
    await rig.nina.releaseExposure();
    await expect.poll(() => rig.getDevice('mount').status.flipping).toBe(true);

    const status = await rig.runCommand({ type: 'park' });

    expect(status).toMatchObject({
      state: 'refused',
      source: 'culmina',
      reason: expect.stringContaining('flip'),
    });
    expect(rig.nina.isSequenceRunning()).toBe(true);
  });

  it('refuses a second slew while the first is under way', async () => {
    const rig = await startTestConnector();
    rig.nina.holdMotion();
    rig.sendCommand({ type: 'slew', ...M31 });

    const status = await rig.runCommand({ type: 'slew', ...M31 });

    expect(status).toMatchObject({
      state: 'refused',
      reason: expect.stringContaining('still moving'),
    });
  });
});
