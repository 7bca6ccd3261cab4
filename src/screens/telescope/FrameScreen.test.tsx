import {
  buildCloudyFrame,
  buildFrame,
  buildFrameResponses,
  buildFrames,
} from '@dev/fixtures/frames';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Frame } from '@/api/types.gen';

const QUALITY_ROUTE = 'PUT /api/frames/{id}/quality';

const renderFrame = (frame: Frame, frames = [frame], search = '') =>
  renderApp(`/frames/${frame.id}${search}`, {
    responses: buildFrameResponses(frames),
  });

const getPicture = () => screen.getByLabelText('Picture of frame 38');

it('tells a reading of 0 from a missing one', async () => {
  await renderFrame(buildFrame({ gain: 0, sensorTempC: 0, focusPos: null }));

  for (const label of ['Gain: 0', 'Sensor: 0.0 °C', 'Focus: –']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('loads the full resolution only once the user zooms', async () => {
  await renderFrame(buildFrame());
  expect(getPicture().props.source[0].uri).toMatch(/preview$/);

  fireEvent(getPicture(), 'pinchStart');

  expect(getPicture().props.source[0].uri).toMatch(/full$/);
});

it('steps back to the first frame of the night', async () => {
  const frame = buildFrame({ number: 2 });
  await renderFrame(frame, [...buildFrames(1), frame]);
  expect(screen.getByRole('button', { name: 'Next frame' })).toBeDisabled();

  await pressButton('Previous frame');

  expect(screen.getByRole('heading', { name: 'Frame 1' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous frame' })).toBeDisabled();
});

it('skips the frames of other filters when opened for one filter', async () => {
  const frame = buildFrame({ number: 1 });
  await renderFrame(
    frame,
    [
      frame,
      buildFrame({ number: 2, filter: 'OIII' }),
      buildFrame({ number: 3 }),
    ],
    '?filter=Ha',
  );

  await pressButton('Next frame');

  expect(screen.getByRole('heading', { name: 'Frame 3' })).toBeVisible();
});

it.each([
  { name: 'Accept', frame: buildCloudyFrame(), qualityStatus: 'accepted' },
  { name: 'Leave out', frame: buildFrame(), qualityStatus: 'rejected' },
  {
    name: /automatic check/,
    frame: buildFrame({ isOverridden: true }),
    qualityStatus: null,
  },
])(
  'sends qualityStatus $qualityStatus for $name, and shows the reply',
  async ({ name, frame, qualityStatus }) => {
    const { api } = await renderFrame(frame);
    api.setResponse(
      QUALITY_ROUTE,
      buildCloudyFrame({ id: frame.id, rejectionReason: 'Trailed stars' }),
    );

    await pressButton(name);

    expect(api.listRequests(QUALITY_ROUTE)).toMatchObject([
      { body: { qualityStatus } },
    ]);
    expect(screen.getByText('Trailed stars')).toBeVisible();
  },
);

it('shows why an override failed, and keeps the status', async () => {
  const { api } = await renderFrame(buildCloudyFrame());
  api.failRoute(QUALITY_ROUTE, 409, {
    code: 'conflict',
    message: 'The original was deleted.',
  });

  await pressButton('Accept');

  expect(screen.getByText('The original was deleted.')).toBeVisible();
  expect(screen.getByText('Cloud: 68 % fewer stars')).toBeVisible();
});

it('opens a listed frame while offline', async () => {
  const { api } = await renderApp('/frames', {
    responses: buildFrameResponses(buildFrames(2)),
  });
  api.setReachable(false);
  await advanceTime(2000);

  await pressButton(/^Frame 1/);

  expect(screen.getByLabelText('Elongation: 1.08')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Leave out' })).toBeDisabled();
});
