import { buildFlipEvent } from '@dev/fixtures/events';
import {
  buildCloudyFrame,
  buildFrame,
  buildFrameResponses,
  buildFrames,
} from '@dev/fixtures/frames';
import { buildConnectorStatus, buildRig } from '@dev/fixtures/rig';
import {
  createId,
  FIXTURE_NIGHT_DATE,
  FIXTURE_NIGHT_ID,
} from '@dev/fixtures/values';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Frame } from '@/api/types.gen';

const renderFrames = (frames: Frame[], responses = {}) =>
  renderApp('/frames', {
    responses: { ...buildFrameResponses(frames), ...responses },
  });

const listRowNumbers = () =>
  screen
    .getAllByText(/^Frame [\d,]+ ·/)
    .map(({ props }) => props.children.split(' ')[1]);

it('shows five charts with the latest values, and a row per frame', async () => {
  await renderFrames([buildCloudyFrame({ number: 37 }), buildFrame()]);

  for (const label of [
    'HFR: 2.14 px',
    'Stars: 1,482',
    'Guiding RMS: 0.62″',
    'Sensor temperature: −10.0 °C',
    'Focus position: 12,480',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText('1 accepted · 1 flagged')).toBeVisible();
  expect(screen.getByText('HFR 2.14 · 1,482 stars · 0.62″')).toBeOnTheScreen();
  expect(screen.getByText('Cloud: 68 % fewer stars')).toBeOnTheScreen();
});

it('lists each frame once after the stream drops and repeats one', async () => {
  const frames = buildFrames(3);
  const seventhFrame = buildFrame({ number: 7 });
  const { api } = await renderFrames(frames);

  api.setReachable(false);
  await advanceTime();
  frames.push(...buildFrames(6).slice(3), seventhFrame);
  api.setReachable(true);
  await advanceTime(1000);
  api.emitEvent({ type: 'frame', record: seventhFrame });
  api.emitEvent({ type: 'frame', record: buildFrame({ number: 8 }) });
  await advanceTime();

  expect(listRowNumbers().sort().join('')).toBe('12345678');
  expect(screen.getByLabelText('HFR chart of 8 frames')).toBeVisible();
});

it('renders only the first rows of a long night, and charts all of it', async () => {
  await renderFrames(buildFrames(2000));

  expect(listRowNumbers().length).toBeLessThan(30);
  expect(screen.getByLabelText('HFR chart of 2,000 frames')).toBeVisible();
});

describe('selecting a frame in the charts', () => {
  const cloudyFrame = buildCloudyFrame({ number: 37 });
  const selectPreviousFrame = () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

  it('shows its values in all charts', async () => {
    await renderFrames([cloudyFrame, buildFrame()]);

    selectPreviousFrame();

    expect(screen.getByLabelText('HFR: 2.78 px')).toBeVisible();
    expect(screen.getByLabelText('Stars: 474')).toBeVisible();
  });

  it('offers to open it', async () => {
    const { getPathname } = await renderFrames([cloudyFrame, buildFrame()]);
    selectPreviousFrame();

    await pressButton('Open frame 37');

    expect(getPathname()).toBe(`/frames/${cloudyFrame.id}`);
  });
});

it('limits the charts and rows to one filter, also for new frames', async () => {
  const { api } = await renderFrames([
    buildFrame({ number: 1, filter: 'OIII', stars: 300 }),
    buildFrame({ number: 2 }),
  ]);

  await pressButton('OIII');
  api.emitEvent({ type: 'frame', record: buildFrame({ number: 3 }) });
  await advanceTime();

  expect(listRowNumbers()).toEqual(['1']);
  expect(screen.getByLabelText('Stars: 300')).toBeVisible();
});

it('has no filter selector and no guiding chart for an unguided colour camera', async () => {
  await renderFrames([buildFrame({ filter: null, guidingRmsArcsec: null })]);

  expect(screen.queryByText('All filters')).toBeNull();
  expect(screen.getByLabelText('Guiding RMS: –')).toBeVisible();
  expect(screen.queryByLabelText(/Guiding RMS chart/)).toBeNull();
});

it('marks a flip when its event arrives', async () => {
  const { api } = await renderFrames([
    buildFrame({ number: 37 }),
    buildFrame(),
  ]);

  api.emitEvent({
    type: 'event',
    record: buildFlipEvent({ at: '2026-10-17T21:36:00Z' }),
  });
  await advanceTime();

  expect(screen.getByText('Flip')).toBeVisible();
});

it('shows an earlier night on request', async () => {
  const earlierNight = {
    id: createId(),
    date: '2026-10-14',
    targetName: 'M33',
    frameCount: 1,
  };
  await renderFrames(
    [buildFrame({ number: 5, nightId: earlierNight.id }), buildFrame()],
    {
      'GET /api/nights': {
        items: [
          { ...earlierNight, id: FIXTURE_NIGHT_ID, date: FIXTURE_NIGHT_DATE },
          earlierNight,
        ],
        nextCursor: null,
      },
    },
  );

  await pressButton(/Night of 17 October/);
  await pressButton('Night of 14 October', 'radio');

  expect(listRowNumbers()).toEqual(['5']);
});

it('opens the night that a link names', async () => {
  const nightId = createId();

  await renderApp(`/frames?nightId=${nightId}`, {
    responses: buildFrameResponses([
      buildFrame({ number: 5, nightId }),
      buildFrame(),
    ]),
  });

  expect(listRowNumbers()).toEqual(['5']);
});

it('shows the upload backlog of a slow link', async () => {
  const connector = buildConnectorStatus({
    backlogFrameCount: 12,
    backlogBytes: 6.2e8,
  });

  await renderFrames([buildFrame()], {
    'GET /api/rig': buildRig({ connector }),
  });

  expect(screen.getByText('12 originals still on the rig')).toBeVisible();
});

it('points to Plan without frames', async () => {
  await renderFrames([]);

  expect(screen.getByRole('button', { name: 'Plan a target' })).toBeVisible();
});
