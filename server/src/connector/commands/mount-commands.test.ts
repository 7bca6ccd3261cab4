import { describe, expect, it } from 'vitest';

import { M31 } from '../../../dev/simulator/test-simulator.ts';
import { startTestConnector } from '../../../test/test-connector.ts';

const SLEW = { type: 'slew', ...M31 };
const CENTER = { type: 'slewAndCenter', ...M31, rotationDeg: 0 };
const SLEW_PATH = '/equipment/mount/slew';

describe('slew', () => {
  it('sends J2000 degrees, and counts a mount that reports JNOW as arrived', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand(SLEW);

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.getRequests(SLEW_PATH)[0].query).toEqual({
      ra: '10.684800',
      dec: '41.269100',
    });
    expect(rig.nina.getDeviceInfo('mount').Declination).toBeCloseTo(41.4167, 1);
    expect(rig.getDevice('mount').status.decDeg).toBeCloseTo(41.2691, 1);
  });

  it('stays in progress for as long as the mount moves', async () => {
    const rig = await startTestConnector({
      timings: { deviceIdleTimeoutMs: 200 },
    });
    rig.nina.holdMotion();

    const slew = rig.sendCommand(SLEW);
    await expect
      .poll(() => rig.nina.getRequests('/equipment/info').length)
      .toBeGreaterThan(12);
    const statusInMotion = slew.getStatus();
    rig.nina.releaseMotion();

    expect(statusInMotion).toEqual({ state: 'running' });
    expect(await slew.waitForResult()).toEqual({ state: 'succeeded' });
  });

  it("passes on N.I.N.A.'s refusal verbatim, although its HTTP status is 200", async () => {
    const rig = await startTestConnector({ equipment: { startsParked: true } });

    const status = await rig.runCommand(SLEW);

    expect(status).toEqual({
      state: 'refused',
      source: 'nina',
      reason: 'Mount parked',
    });
  });

  it('sends an unanswered request only once, and calls the result unknown', async () => {
    const rig = await startTestConnector({
      timings: { ninaRequestTimeoutMs: 3000 },
    });
    rig.nina.hangPath(SLEW_PATH);

    const status = await rig.runCommand(SLEW);

    expect(status.state).toBe('unknown');
    expect(rig.nina.getRequests(SLEW_PATH)).toHaveLength(1);
  });

  it("fails with the driver's reason when the mount ignores an accepted slew", async () => {
    const rig = await startTestConnector({
      timings: { deviceIdleTimeoutMs: 200 },
    });
    rig.nina.setFaults({ rejectsSlew: true });

    const status = await rig.runCommand(SLEW);

    expect(status.state).toBe('failed');
    expect(status.reason).toMatch(
      /^The mount did not reach M31\. N\.I\.N\.A\.'s log says: .+/,
    );
  });

  it('is unknown when N.I.N.A. exits during the motion', async () => {
    const rig = await startTestConnector();
    rig.nina.holdMotion();
    const slew = rig.sendCommand(SLEW);
    await rig.waitForRequest(SLEW_PATH);

    await rig.nina.close();

    expect((await slew.waitForResult()).state).toBe('unknown');
  });
});

describe('slewAndCenter', () => {
  it('succeeds although N.I.N.A. answers "Slew failed", and sends rotation 0 as 0', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand(CENTER);

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.getLastSlewTarget()).toMatchObject({
      decDeg: 41.2691,
      rotationDeg: 0,
    });
  });

  it('only centers without a rotator', async () => {
    const rig = await startTestConnector({
      equipment: { devices: ['camera', 'mount'] },
    });

    const status = await rig.runCommand({ ...CENTER, rotationDeg: 330 });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.getLastSlewTarget().rotationDeg).toBeNull();
  });

  it('fails when plate solving fails', async () => {
    const rig = await startTestConnector();
    rig.nina.setFaults({ failsPlateSolve: true });

    const status = await rig.runCommand(CENTER);

    expect(status).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('could not centre M31'),
    });
  });
});

describe('abortSlew', () => {
  it.each([SLEW, CENTER])(
    'stops the mount and settles a $type',
    async (request) => {
      const rig = await startTestConnector();
      rig.nina.holdMotion();
      const slew = rig.sendCommand(request);
      await expect.poll(() => rig.getDevice('mount').status.slewing).toBe(true);

      const status = await rig.runCommand({ type: 'abortSlew' });

      expect(status).toEqual({ state: 'succeeded' });
      expect(slew.getStatus()).toMatchObject({
        state: 'failed',
        reason: 'Stopped by Abort slew.',
      });
    },
  );
});

describe('setTracking', () => {
  it('sends mode 0 for on and mode 4 for off', async () => {
    const rig = await startTestConnector();

    await rig.runCommand({ type: 'setTracking', tracking: true });
    const status = await rig.runCommand({
      type: 'setTracking',
      tracking: false,
    });

    expect(status).toEqual({ state: 'succeeded' });
    expect(
      rig.nina
        .getRequests('/equipment/mount/tracking')
        .map(({ query }) => query.mode),
    ).toEqual(['0', '4']);
  });

  it('fails after a soft failure, which has status 200 and no error text', async () => {
    const rig = await startTestConnector({
      timings: { deviceIdleTimeoutMs: 200 },
    });
    rig.nina.setFaults({ rejectsTracking: true });

    const status = await rig.runCommand({
      type: 'setTracking',
      tracking: true,
    });

    expect(status).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('Tracking did not start.'),
    });
  });
});

describe('park and unpark', () => {
  it('shows no motion for a driver that reports parked and slewing', async () => {
    const rig = await startTestConnector();
    rig.nina.setFaults({ reportsSlewingWhenParked: true });

    const status = await rig.runCommand({ type: 'park' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.getDevice('mount').status).toMatchObject({
      parked: true,
      slewing: false,
    });
  });

  it('fails when MOUNT-PARKED arrives but the mount is not parked', async () => {
    const rig = await startTestConnector({
      timings: { deviceIdleTimeoutMs: 200 },
    });
    rig.nina.setFaults({ rejectsPark: true });

    const status = await rig.runCommand({ type: 'park' });

    expect(status).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('The mount did not park.'),
    });
  });

  it('accepts a standstill from a mount that cannot park', async () => {
    const rig = await startTestConnector({ equipment: { canPark: false } });
    await rig.runCommand(SLEW);

    const status = await rig.runCommand({ type: 'park' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.getDevice('mount').status.tracking).toBe(false);
  });

  it('unparks', async () => {
    const rig = await startTestConnector({ equipment: { startsParked: true } });

    const status = await rig.runCommand({ type: 'unpark' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.getDevice('mount').status.parked).toBe(false);
  });
});

describe('flip', () => {
  it('succeeds by the side of the pier, without any flip event', async () => {
    const rig = await startTestConnector();
    await rig.runCommand(SLEW);
    rig.nina.makeFlipDue();

    const status = await rig.runCommand({ type: 'flip' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.getDevice('mount').status.pierSide).toBe('east');
  });

  it('fails when N.I.N.A. says "Flipping" and nothing moves', async () => {
    const rig = await startTestConnector();
    await rig.runCommand(SLEW);

    const status = await rig.runCommand({ type: 'flip' });

    expect(status).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('No flip is required'),
    });
  });
});
