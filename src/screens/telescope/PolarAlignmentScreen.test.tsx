import { buildDevices, buildMount } from '@dev/fixtures/devices';
import {
  buildAdjustingAlignment,
  buildPolarAlignment,
} from '@dev/fixtures/polar-alignment';
import { buildRig, buildRigProfile } from '@dev/fixtures/rig';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const renderAlignment = (alignment = buildPolarAlignment(), responses = {}) =>
  renderApp('/polar-alignment', {
    responses: {
      'GET /api/mount/polar-alignment': alignment,
      'GET /api/devices': buildDevices(),
      ...responses,
    },
  });

it('keeps the screen awake', async () => {
  await renderAlignment();

  expect(useKeepAwake).toHaveBeenCalled();
});

it('starts after a confirmation and follows the three points', async () => {
  const { api } = await renderAlignment();

  await pressButton('Start alignment');
  await answerDialog('Start polar alignment?', 'Start');
  api.emitEvent({
    type: 'polarAlignment',
    record: buildPolarAlignment({ state: 'measuring', measuredPointCount: 1 }),
  });
  await advanceTime();

  expect(api.commands).toMatchObject([{ type: 'startPolarAlignment' }]);
  expect(screen.getByText('Point 2 of 3')).toBeVisible();
});

it.each(['down', 'up'] as const)(
  'says to move 6′ %s when the rig does',
  async (altitudeDirection) => {
    await renderAlignment(
      buildAdjustingAlignment({ altitudeErrorArcmin: 6, altitudeDirection }),
    );

    expect(
      screen.getByLabelText(`Altitude: 6′ 00″, move ${altitudeDirection}`),
    ).toBeVisible();
    expect(screen.getByLabelText('Azimuth: 4′ 12″, move left')).toBeVisible();
  },
);

it('calls an error of 5° far from aligned', async () => {
  await renderAlignment(
    buildAdjustingAlignment({
      altitudeErrorArcmin: 300,
      altitudeDirection: 'up',
      totalErrorArcmin: 300,
    }),
  );

  expect(screen.getByText('Far from aligned')).toBeVisible();
  expect(screen.getByLabelText('Altitude: 5° 00′, move up')).toBeVisible();
});

it('replaces the arrows once the mount is aligned', async () => {
  await renderAlignment(
    buildAdjustingAlignment({
      azimuthErrorArcmin: 0.3,
      altitudeErrorArcmin: 0.4,
      totalErrorArcmin: 0.5,
    }),
  );

  expect(screen.getByLabelText('Total error · aligned: 30″')).toBeVisible();
  expect(screen.queryByText(/move/)).toBeNull();
});

it('finishes after a confirmation', async () => {
  const { api } = await renderAlignment(buildAdjustingAlignment());

  await pressButton('Finish');
  await answerDialog('Finish polar alignment?', 'Finish');

  expect(api.commands).toMatchObject([{ type: 'stopPolarAlignment' }]);
});

it('shows the cause of a failure and what is not ready', async () => {
  await renderAlignment(
    buildPolarAlignment({
      state: 'failed',
      message: 'No answer from N.I.N.A.',
    }),
    { 'GET /api/devices': buildDevices(buildMount({ parked: true })) },
  );

  expect(screen.getByText('No answer from N.I.N.A.')).toBeVisible();
  expect(screen.getByText('Unpark it first')).toBeVisible();
});

it('names the missing plugin instead of offering a start', async () => {
  await renderAlignment(undefined, {
    'GET /api/rig': buildRig({
      profile: buildRigProfile({ hasPolarAlignmentPlugin: false }),
    }),
  });

  expect(screen.getByText(/install Three Point Polar Alignment/)).toBeVisible();
  expect(screen.queryByText('Start alignment')).toBeNull();
});
