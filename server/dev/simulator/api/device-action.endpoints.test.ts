import { expect, test } from 'vitest';

import { startTestSimulator } from '../test-simulator.ts';

test.each([
  [
    'camera',
    'cool?temperature=-10&minutes=-1',
    {
      Temperature: -10,
      TemperatureSetPoint: -10,
      CoolerOn: true,
      TargetTemp: 0,
    },
  ],
  ['focuser', 'move?position=9000', { Position: 9000, IsMoving: false }],
  [
    'filterwheel',
    'change-filter?filterId=4',
    { SelectedFilter: { Name: 'Ha', Id: 4 } },
  ],
  ['rotator', 'move?position=330', { Position: 330, Synced: false }],
  ['flatdevice', 'set-cover?closed=true', { CoverState: 'Closed' }],
  ['flatdevice', 'set-light?on=true', { LightOn: true }],
  ['flatdevice', 'set-brightness?brightness=9999', { Brightness: 4096 }],
])('runs %s/%s', async (device, command, expectedInfo) => {
  const nina = await startTestSimulator();

  await nina.getResponse(`/equipment/${device}/${command}`);

  await expect
    .poll(() => nina.getResponse(`/equipment/${device}/info`))
    .toMatchObject(expectedInfo);
});

test('refuses to cool a camera without a cooler', async () => {
  const nina = await startTestSimulator({ equipment: { hasCooler: false } });

  expect(await nina.getEnvelope('/equipment/camera/cool')).toMatchObject({
    StatusCode: 409,
    Error: 'Camera has no temperature control',
  });
});

test('names the filters in the live event but not in the history', async () => {
  const nina = await startTestSimulator();
  const { responses } = await nina.openSocket('/v2/socket');

  await nina.getResponse('/equipment/filterwheel/change-filter?filterId=1');

  await expect
    .poll(() => responses)
    .toEqual([
      {
        Event: 'FILTERWHEEL-CHANGED',
        Previous: { Name: 'L', Id: 0 },
        New: { Name: 'R', Id: 1 },
      },
    ]);
  expect(await nina.getResponse('/event-history')).toMatchObject([
    { Time: expect.any(String), New: { Name: [], Id: [] } },
  ]);
});

test('focuses at the minimum of its curve', async () => {
  const nina = await startTestSimulator();
  await nina.getResponse('/equipment/focuser/move?position=12000');

  await nina.getResponse('/equipment/focuser/auto-focus');
  await expect.poll(nina.listEventNames).toContain('AUTOFOCUS-FINISHED');

  const { MeasurePoints, CalculatedFocusPoint } = await nina.getResponse(
    '/equipment/focuser/last-af',
  );
  const [sharpestPoint] = MeasurePoints.toSorted(
    (first, second) => first.Value - second.Value,
  );
  expect(MeasurePoints).toHaveLength(9);
  expect(CalculatedFocusPoint.Position).toBe(sharpestPoint.Position);
  expect(nina.getDeviceInfo('focuser').Position).toBe(sharpestPoint.Position);
});

test('says "Autofocus started" inside the refusal for a disconnected focuser', async () => {
  const nina = await startTestSimulator();
  nina.dropDevice('focuser');

  expect(await nina.getEnvelope('/equipment/focuser/auto-focus')).toMatchObject(
    {
      StatusCode: 409,
      Error: 'Focuser not connected',
      Response: 'Autofocus started',
    },
  );
});

test('says "Guiding started" although no guide star was found', async () => {
  const nina = await startTestSimulator();
  nina.setFaults({ failsGuiding: true });

  const response = await nina.getResponse('/equipment/guider/start');

  expect(response).toBe('Guiding started');
  expect(nina.getDeviceInfo('guider').State).toBe('Looping');
});

test('keeps the latest hundred guide steps', async () => {
  const nina = await startTestSimulator();
  await nina.getResponse('/equipment/guider/start');

  nina.clock.advanceTime(600_000);

  const { GuideSteps, RMS } = await nina.getResponse('/equipment/guider/graph');
  expect(GuideSteps).toHaveLength(100);
  expect(GuideSteps[0].Dither).toBe('NaN');
  expect(RMS.Total).toBeCloseTo(0.28, 1);
});
