import { expect, test } from 'vitest';

import { HOUR_MS } from '../../../src/time.ts';
import { startTestSimulator } from '../test-simulator.ts';

const SLEW_TO_M31 = '/equipment/mount/slew?ra=10.6848&dec=41.2691';

test.each([
  ['JNOW', 0.7368, 41.416],
  ['J2000', 0.7123, 41.269],
])(
  'takes J2000 degrees and reports hours in the epoch %s',
  async (mountEpoch, expectedRaHours, expectedDecDeg) => {
    const nina = await startTestSimulator({ equipment: { mountEpoch } });

    await nina.getResponse(`${SLEW_TO_M31}&waitForResult=true`);

    expect(await nina.getResponse('/equipment/mount/info')).toMatchObject({
      RightAscension: expect.closeTo(expectedRaHours, 3),
      Declination: expect.closeTo(expectedDecDeg, 2),
      EquatorialSystem: mountEpoch,
      SideOfPier: 'pierWest',
      TrackingEnabled: true,
    });
  },
);

test('slews below the horizon without a refusal', async () => {
  const nina = await startTestSimulator();

  const response = await nina.getResponse(
    '/equipment/mount/slew?dec=-80&waitForResult=true',
  );

  expect(response).toBe('Slew finished');
  expect(nina.getDeviceInfo('mount').Altitude).toBeLessThan(0);
});

test('says "Slew finished" and only logs the error when the driver rejects a slew', async () => {
  const nina = await startTestSimulator();
  nina.setFaults({ rejectsSlew: true });

  const response = await nina.getResponse(`${SLEW_TO_M31}&waitForResult=true`);

  expect(response).toBe('Slew finished');
  expect(nina.getDeviceInfo('mount').Declination).toBe(90);
  expect(
    await nina.getResponse('/application/logs?lineCount=9&level=ERROR'),
  ).toHaveLength(1);
});

test('says "Slew failed" after a centering that succeeded', async () => {
  const nina = await startTestSimulator();

  const envelope = await nina.getEnvelope(
    `${SLEW_TO_M31}&rotate=true&rotationAngle=330&waitForResult=true`,
  );

  const [newestLine] = await nina.getResponse('/application/logs?lineCount=1');
  expect(envelope).toMatchObject({
    Success: false,
    StatusCode: 200,
    Error: '',
    Response: 'Slew failed',
  });
  expect(newestLine.Message).toBe(
    `Platesolve successful: Coordinates: RA: 00:42:44; Dec: 41° 16' 09"; Epoch: J2000 - Position Angle: 330.00`,
  );
});

test('answers 500 after ten failed solves under cloud', async () => {
  const nina = await startTestSimulator();
  nina.setSky({ transparency: 0 });

  const envelope = await nina.getEnvelope(
    `${SLEW_TO_M31}&center=true&waitForResult=true`,
  );

  expect(envelope).toMatchObject({ StatusCode: 500, Error: 'Unknown error' });
  expect(await nina.listEventNames()).toEqual(
    Array(10).fill('ERROR-PLATESOLVE'),
  );
});

test('ends a held slew short of its target on slew/stop', async () => {
  const nina = await startTestSimulator();
  nina.holdMotion();
  await nina.getResponse(SLEW_TO_M31);
  const duringSlew = nina.getDeviceInfo('mount');

  await nina.getResponse('/equipment/mount/slew/stop');

  expect(duringSlew).toMatchObject({
    Slewing: true,
    TargetCoordinates: { Epoch: 'JNOW' },
  });
  expect(nina.getDeviceInfo('mount')).toMatchObject({
    Slewing: false,
    Declination: 90,
  });
});

test('parks during a slew', async () => {
  const nina = await startTestSimulator();
  nina.holdMotion();
  await nina.getResponse(SLEW_TO_M31);

  await nina.getResponse('/equipment/mount/park');
  nina.releaseMotion();

  await expect
    .poll(() => nina.getDeviceInfo('mount'))
    .toMatchObject({
      AtPark: true,
      TrackingEnabled: false,
      TimeToMeridianFlip: 24,
    });
});

test('sends MOUNT-PARKED although the driver rejects the park', async () => {
  const nina = await startTestSimulator();
  nina.setFaults({ rejectsPark: true });

  await nina.getResponse('/equipment/mount/park');

  expect(await nina.listEventNames()).toEqual(['MOUNT-PARKED']);
  expect(nina.getDeviceInfo('mount').AtPark).toBe(false);
});

test('stops a mount that cannot park near the pole', async () => {
  const nina = await startTestSimulator({ equipment: { canPark: false } });
  await nina.getResponse(`${SLEW_TO_M31}&waitForResult=true`);

  await nina.getResponse('/equipment/mount/park');

  await expect
    .poll(() => nina.getDeviceInfo('mount'))
    .toMatchObject({ AtPark: false, TrackingEnabled: false, Declination: 89 });
});

test.each(['slew', 'tracking', 'home', 'flip'])(
  'refuses %s while parked',
  async (command) => {
    const nina = await startTestSimulator({
      equipment: { startsParked: true },
    });

    expect(await nina.getEnvelope(`/equipment/mount/${command}`)).toMatchObject(
      { StatusCode: 409, Error: 'Mount parked' },
    );
  },
);

test('only switches tracking on when no flip is required', async () => {
  const nina = await startTestSimulator();
  await nina.getResponse(`${SLEW_TO_M31}&waitForResult=true`);
  await nina.getResponse('/equipment/mount/tracking?mode=4');

  const response = await nina.getResponse('/equipment/mount/flip');

  expect(response).toBe('Flipping');
  expect(nina.getDeviceInfo('mount')).toMatchObject({
    SideOfPier: 'pierWest',
    TrackingEnabled: true,
    Slewing: false,
  });
});

test('flips past the meridian without any event', async () => {
  const nina = await startTestSimulator();
  await nina.getResponse(`${SLEW_TO_M31}&waitForResult=true`);
  nina.clock.advanceTime(3 * HOUR_MS);

  await nina.getResponse('/equipment/mount/flip');

  await expect
    .poll(() => nina.getDeviceInfo('mount').SideOfPier)
    .toBe('pierEast');
  expect(await nina.listEventNames()).toEqual([]);
});
