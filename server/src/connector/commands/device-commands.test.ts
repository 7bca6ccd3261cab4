import { describe, expect, it } from 'vitest';

import { M31 } from '../../../dev/simulator/test-simulator.ts';
import { startTestConnector } from '../../../test/test-connector.ts';

describe('device commands', () => {
  it.each([
    [{ type: 'coolCamera', setPointC: 0 }, 'camera', { coolerOn: true }],
    [
      { type: 'moveFocuser', position: 1234 },
      'focuser',
      { position: 1234, moving: false },
    ],
    [{ type: 'changeFilter', filterId: 4 }, 'filterwheel', { filterId: 4 }],
    [{ type: 'moveRotator', angleDeg: 330 }, 'rotator', { angleDeg: 330 }],
    [{ type: 'setFlatLight', lightOn: true }, 'flatpanel', { lightOn: true }],
    [
      { type: 'setFlatBrightness', brightness: 100 },
      'flatpanel',
      { brightness: 100 },
    ],
    [
      { type: 'setFlatCover', cover: 'closed' },
      'flatpanel',
      { cover: 'closed' },
    ],
  ])(
    'confirms %o through a stale device cache',
    async (request, kind, expectedStatus) => {
      const rig = await startTestConnector({ devicePollingIntervalMs: 200 });

      const status = await rig.runCommand(request);

      expect(status).toEqual({ state: 'succeeded' });
      expect(rig.getDevice(kind).status).toMatchObject(expectedStatus);
    },
  );

  it('sends a set point of 0 as 0', async () => {
    const rig = await startTestConnector();

    await rig.runCommand({ type: 'coolCamera', setPointC: 0 });

    expect(
      rig.nina.getRequests('/equipment/camera/cool')[0].query.temperature,
    ).toBe('0');
  });

  it('warms the camera until the cooler is off', async () => {
    const rig = await startTestConnector();
    await rig.runCommand({ type: 'coolCamera', setPointC: -10 });

    const status = await rig.runCommand({ type: 'warmCamera' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.getDevice('camera').status.coolerOn).toBe(false);
  });

  it('disconnects and connects the flat panel', async () => {
    const rig = await startTestConnector();

    const disconnect = await rig.runCommand({
      type: 'disconnectDevice',
      kind: 'flatpanel',
    });
    const connect = await rig.runCommand({
      type: 'connectDevice',
      kind: 'flatpanel',
    });

    expect([disconnect.state, connect.state]).toEqual([
      'succeeded',
      'succeeded',
    ]);
  });

  it('leaves a connected device alone when asked to connect it', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand({
      type: 'connectDevice',
      kind: 'mount',
    });

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.getRequests('/equipment/mount/connect')).toEqual([]);
  });

  it('shows the curve and the result of an autofocus', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand({ type: 'runAutofocus' });

    expect(status).toEqual({ state: 'succeeded' });
    await expect
      .poll(() => rig.getDevice('focuser').status.autofocusResult)
      .not.toBeNull();
    await expect
      .poll(() => rig.getDevice('focuser').status.autofocusPoints.length)
      .toBeGreaterThan(4);
  });

  it('fails an autofocus that ends without any event', async () => {
    const rig = await startTestConnector({
      timings: { autofocusIdleTimeoutMs: 200, deviceIdleTimeoutMs: 200 },
    });
    rig.nina.setFaults({ failsAutofocus: true });

    const status = await rig.runCommand({ type: 'runAutofocus' });

    expect(status.state).toBe('failed');
  });

  it('shows the guide steps between a start and a stop', async () => {
    const rig = await startTestConnector();
    await rig.runCommand({ type: 'slew', ...M31 });

    const start = await rig.runCommand({ type: 'startGuiding' });
    await expect
      .poll(() => rig.getDevice('guider').status.steps.length)
      .toBeGreaterThan(0);
    const stop = await rig.runCommand({ type: 'stopGuiding' });

    expect([start.state, stop.state]).toEqual(['succeeded', 'succeeded']);
  });

  it('fails when N.I.N.A. says "Guiding started" and the guider does not guide', async () => {
    const rig = await startTestConnector({
      timings: { deviceIdleTimeoutMs: 200 },
    });
    rig.nina.setFaults({ failsGuiding: true });

    const status = await rig.runCommand({ type: 'startGuiding' });

    expect(status.state).toBe('failed');
  });
});
