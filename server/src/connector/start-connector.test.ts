import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { RIG_TOKEN } from '../../test/fake-rig-server.ts';
import { startTestConnector } from '../../test/test-connector.ts';
import { startConnector } from './start-connector.ts';

describe('startConnector', () => {
  it('opens its connection with a heartbeat', async () => {
    const rig = await startTestConnector();

    expect(rig.server.messages[0].type).toBe('heartbeat');
    expect(rig.getStatus()).toMatchObject({
      ninaProblem: null,
      backlogFrameCount: 0,
    });
  });

  it('reports the site, optics and filters, with longitude 0 as 0', async () => {
    const rig = await startTestConnector({
      site: { latitudeDeg: 51.5, longitudeDeg: 0, elevationM: 40 },
    });

    expect(rig.listMessages('profile').at(-1).profile).toMatchObject({
      site: { lat: 51.5, lon: 0, elevationM: 40 },
      optics: { focalLengthMm: 400, sensorWidthPx: 160, isColorSensor: false },
      filters: ['L', 'R', 'G', 'B', 'Ha', 'OIII', 'SII'],
      hasPolarAlignmentPlugin: true,
    });
  });

  it('remembers the sensor size while the camera is disconnected', async () => {
    const rig = await startTestConnector();
    await rig.stopProcess();
    rig.nina.dropDevice('camera');
    rig.server.messages.length = 0;

    await rig.startProcess();

    expect(
      rig.listMessages('profile').at(-1).profile.optics.sensorWidthPx,
    ).toBe(160);
  });

  it('sends an unchanged device only once', async () => {
    const rig = await startTestConnector();

    await expect
      .poll(() => rig.nina.getRequests('/equipment/info').length)
      .toBeGreaterThan(5);

    const readings = rig
      .listMessages('devices')
      .flatMap(({ devices }) => devices);
    expect(readings.filter(({ kind }) => kind === 'rotator')).toHaveLength(1);
  });

  it('gives null for "NaN"', async () => {
    const rig = await startTestConnector({ equipment: { hasCooler: false } });

    expect(rig.getDevice('camera').status).toMatchObject({
      temperatureC: null,
      setPointC: null,
      canCool: false,
    });
  });

  it('keeps only the name of a device that disconnects', async () => {
    const rig = await startTestConnector();
    const { name } = rig.getDevice('focuser');

    rig.nina.dropDevice('focuser');

    await expect
      .poll(() => rig.getDevice('focuser'))
      .toEqual({ kind: 'focuser', name, connected: false, status: null });
  });

  it('leaves out the devices that the profile has no driver for', async () => {
    const rig = await startTestConnector({
      equipment: { devices: ['camera', 'mount'] },
    });

    expect(
      rig.listMessages('devices')[0].devices.map(({ kind }) => kind),
    ).toEqual(['camera', 'mount']);
  });

  it('names the plugin version that it needs', async () => {
    const rig = await startTestConnector({ pluginVersion: '2.2.9.0' });

    expect(rig.getStatus().ninaProblem).toMatch(
      /version 2\.2\.9\.0\. Update it to 2\.2\.15\.0/,
    );
  });

  it('reports that N.I.N.A. is gone, and that it is back', async () => {
    const rig = await startTestConnector();

    await rig.nina.close();
    await expect
      .poll(() => rig.getStatus().ninaProblem)
      .toMatch(/does not answer/);
    await rig.nina.restart();

    await expect.poll(() => rig.getStatus().ninaProblem).toBeNull();
  });

  it('sends every device again after a reconnect', async () => {
    const rig = await startTestConnector();
    rig.server.messages.length = 0;

    rig.server.closeSockets();

    await expect.poll(() => rig.getDevice('rotator')?.connected).toBe(true);
  });

  it('notices a token that was revoked while it was offline', async () => {
    const rig = await startTestConnector();

    rig.server.isTokenRevoked = true;
    rig.server.closeSockets();

    await expect(rig.unpaired).resolves.toBeUndefined();
  });

  it('keeps the token in an owner-only file and out of the log', async () => {
    const rig = await startTestConnector();

    const { mode } = await stat(
      join(rig.options.stateDirectory, 'pairing.json'),
    );

    expect(mode & 0o777).toBe(0o600);
    expect(rig.logLines.join()).not.toContain(RIG_TOKEN);
  });

  it('refuses a second instance in one state directory', async () => {
    const rig = await startTestConnector();

    await expect(startConnector(rig.options)).rejects.toThrow(
      'Another connector is already running',
    );
  });
});
