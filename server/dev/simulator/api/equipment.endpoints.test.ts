import { expect, test } from 'vitest';

import { startTestSimulator } from '../test-simulator.ts';

test('reports a disconnected device as zeros and "NaN" without a name', async () => {
  const nina = await startTestSimulator();

  nina.dropDevice('focuser');

  const { Focuser } = await nina.getResponse('/equipment/info');
  expect(Focuser).toMatchObject({
    Connected: false,
    Position: 0,
    Temperature: 'NaN',
  });
  expect(Focuser).not.toHaveProperty('Name');
});

test('disconnects a device before it connects it', async () => {
  const nina = await startTestSimulator();

  await nina.getResponse('/equipment/flatdevice/connect');

  expect(await nina.listEventNames()).toEqual([
    'FLAT-DISCONNECTED',
    'FLAT-CONNECTED',
  ]);
});

test.each([
  ['dome/connect', 400, 'Invalid Id'],
  ['spectrograph/connect', 400, 'Invalid equipment'],
  ['camera/connect?to=other', 500, 'Unknown error'],
])(
  'answers %s with %i %s',
  async (command, expectedStatusCode, expectedError) => {
    const nina = await startTestSimulator();

    expect(await nina.getEnvelope(`/equipment/${command}`)).toMatchObject({
      StatusCode: expectedStatusCode,
      Error: expectedError,
    });
  },
);

test('repeats stale values within the polling interval', async () => {
  const nina = await startTestSimulator({ devicePollingIntervalMs: 600_000 });
  await nina.getResponse('/equipment/info');

  await nina.getResponse('/equipment/mount/tracking?mode=0');

  expect(nina.getDeviceInfo('mount').TrackingEnabled).toBe(true);
  expect(await nina.getResponse('/equipment/mount/info')).toMatchObject({
    TrackingEnabled: false,
  });
});
