import { expect, test } from 'vitest';

import { buildSequenceFile } from './sequence-file/build-sequence-file.ts';
import { M31, startTestSimulator } from './test-simulator.ts';

test('wraps a response in the five-key envelope', async () => {
  const nina = await startTestSimulator();

  expect(await nina.getEnvelope('/version')).toEqual({
    Response: '2.2.15.2',
    Error: '',
    StatusCode: 200,
    Success: true,
    Type: 'API',
  });
});

test('reports the time in the zone of the site, with seven fractional digits', async () => {
  const nina = await startTestSimulator({
    clock: { now: () => new Date('2026-10-10T20:00:00.125Z') },
  });

  expect(await nina.getResponse('/time')).toBe(
    '2026-10-10T22:00:00.1250000+02:00',
  );
});

test.each([
  ['/unknown', 404],
  ['/application/logs', 400],
  ['/equipment/mount/slew?ra=north', 400],
  ['/sequence/skip', 400],
])(
  'answers %s with an HTML page and status %i',
  async (apiPath, expectedStatus) => {
    const nina = await startTestSimulator();

    const response = await nina.fetchApi(apiPath);

    expect(response.status).toBe(expectedStatus);
    expect(await response.text()).toContain('<html>');
  },
);

test('completes the horizon at 0° and 360°', async () => {
  const nina = await startTestSimulator({
    horizon: [
      { azimuthDeg: 180, altitudeDeg: 30 },
      { azimuthDeg: 20, altitudeDeg: 10 },
    ],
  });

  expect(await nina.getResponse('/profile/horizon')).toEqual({
    Azimuths: [0, 20, 180, 360],
    Altitudes: [10, 10, 30, 10],
  });
});

test('refuses an overridden path with HTTP 200 and does not run it', async () => {
  const nina = await startTestSimulator();
  nina.refusePath('/equipment/mount/slew', 'Mount parked');

  const response = await nina.fetchApi('/equipment/mount/slew?ra=10&dec=20');

  expect(response.status).toBe(200);
  expect(await response.json()).toMatchObject({
    Success: false,
    StatusCode: 409,
    Error: 'Mount parked',
    Response: '',
  });
  expect(nina.getLastSlewTarget()).toBeNull();
  expect(nina.getRequests()).toEqual([
    {
      method: 'GET',
      path: '/equipment/mount/slew',
      query: { ra: '10', dec: '20' },
    },
  ]);
});

test('runs a hanging command and never answers it', async () => {
  const nina = await startTestSimulator();
  nina.hangPath('/equipment/mount/park', { isExecuted: true });

  const outcome = nina.fetchApi('/equipment/mount/park').catch(() => 'dropped');
  await expect.poll(() => nina.getDeviceInfo('mount').AtPark).toBe(true);
  await nina.close();

  expect(await outcome).toBe('dropped');
});

test('forgets its histories and its sequence in a restart, while the mount tracks on', async () => {
  const nina = await startTestSimulator();
  const firstStart = await nina.getResponse('/application-start');
  nina.holdExposures();
  await nina.postAndStart(
    buildSequenceFile({
      ...M31,
      exposures: [{ filter: 'L', exposureSec: 60, count: 5 }],
    }),
  );
  await nina.releaseExposure();

  await nina.restart();

  await expect.poll(() => nina.getResponse('/event-history')).toEqual([]);
  expect(await nina.getResponse('/application-start')).not.toBe(firstStart);
  expect(await nina.getResponse('/image-history?count=true')).toBe(0);
  expect(nina.isSequenceRunning()).toBe(false);
  expect(nina.getLoadedSequenceText()).toBeNull();
  expect(nina.getDeviceInfo('mount').TrackingEnabled).toBe(true);
});
