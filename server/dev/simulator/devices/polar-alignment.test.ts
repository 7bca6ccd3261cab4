import { expect, test } from 'vitest';

import { startTestSimulator } from '../test-simulator.ts';

test('reports the error in degrees after three solved points', async () => {
  const nina = await startTestSimulator();
  const { socket, responses } = await nina.openSocket('/v2/tppa');
  nina.setPolarError({ altitudeDeg: 0.3, azimuthDeg: -0.4 });

  socket.send(
    JSON.stringify({ Action: 'start-alignment', AlignmentTolerance: 60 }),
  );

  await expect
    .poll(() => responses.at(-1))
    .toEqual({ AltitudeError: 0.3, AzimuthError: -0.4, TotalError: 0.5 });
  expect(
    responses.filter(({ Status }) => Status === 'Solving image...'),
  ).toHaveLength(3);
});

test('echoes the start and moves nothing when the plugin is missing', async () => {
  const nina = await startTestSimulator({ plugins: [] });
  const { socket, responses } = await nina.openSocket('/v2/tppa');

  socket.send('start-alignment');

  await expect.poll(() => responses).toEqual(['started procedure']);
  expect(nina.getDeviceInfo('mount').AtHome).toBe(true);
});

test('drops a message that has a field of the wrong type', async () => {
  const nina = await startTestSimulator();
  const { socket, responses } = await nina.openSocket('/v2/tppa');

  socket.send(JSON.stringify({ Action: 'start-alignment', Gain: 1.5 }));
  socket.send('stop-alignment');

  await expect.poll(() => responses).toEqual(['stopped procedure']);
});
