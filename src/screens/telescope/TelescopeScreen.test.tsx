import {
  buildDevices,
  buildDisconnectedDevice,
  buildMount,
  buildRotator,
  buildSafetyMonitor,
  buildWeatherStation,
} from '@dev/fixtures/devices';
import {
  buildCloudyFrame,
  buildFrame,
  buildFrameResponses,
} from '@dev/fixtures/frames';
import {
  buildIdleNight,
  buildLiveStack,
  buildRunningNight,
} from '@dev/fixtures/nights';
import { buildRig, buildUnpairedRig } from '@dev/fixtures/rig';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

const END_NIGHT_TITLE = 'End the night on Heart Nebula?';

const latestFrame = buildFrame();

const renderTelescope = (responses = {}) =>
  renderApp('/telescope', {
    responses: {
      'GET /api/night': buildRunningNight(),
      'GET /api/devices': buildDevices(),
      ...buildFrameResponses([latestFrame]),
      ...responses,
    },
  });

describe('latest frame', () => {
  it('shows the metrics', async () => {
    await renderTelescope();

    expect(screen.getByText('Frame 38 · 23:39 · Ha')).toBeVisible();
    for (const label of [
      'HFR: 2.14 px',
      'Stars: 1,482',
      'Guiding: 0.62″',
      'Exposure: 300 s',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('counts down to the next frame', async () => {
    await renderTelescope();

    await advanceTime(3000);

    expect(screen.getByText('Next in 2:45')).toBeVisible();
  });

  it('shows a new frame without a request', async () => {
    const { api } = await renderTelescope();
    const requestCount = api.listRequests('GET /api/frames').length;

    api.emitEvent({ type: 'frame', record: buildCloudyFrame({ number: 39 }) });
    await advanceTime();

    expect(screen.getByLabelText('Stars: 474')).toBeVisible();
    expect(screen.getByText('Cloud: 68 % fewer stars')).toBeVisible();
    expect(api.listRequests('GET /api/frames')).toHaveLength(requestCount);
  });

  it('keeps the previous picture until the new one has loaded', async () => {
    const { api } = await renderTelescope();
    const nextFrame = buildFrame({ number: 39 });
    fireEvent(screen.UNSAFE_getByType(Image), 'load');

    api.emitEvent({ type: 'frame', record: nextFrame });
    await advanceTime();

    expect(
      screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri),
    ).toEqual([
      expect.stringContaining(latestFrame.id),
      expect.stringContaining(nextFrame.id),
    ]);
  });

  it('keeps the newer frame when an older one with a later local time arrives', async () => {
    const { api } = await renderTelescope();

    api.emitEvent({
      type: 'frame',
      record: buildFrame({ number: 39, at: '2026-10-17T22:10:00Z' }),
    });
    api.emitEvent({
      type: 'frame',
      record: buildFrame({
        number: 40,
        at: '2026-10-17T23:50:00.1234567+02:00',
      }),
    });
    await advanceTime();

    expect(screen.getByText('Frame 39 · 00:10 · Ha')).toBeVisible();
  });

  it('replaces the empty state with the first frame', async () => {
    const { api } = await renderTelescope(buildFrameResponses([]));
    expect(screen.getByText('Waiting for the first frame')).toBeVisible();

    api.emitEvent({
      type: 'frame',
      record: buildFrame({ guidingRmsArcsec: null }),
    });
    await advanceTime();

    expect(screen.getByLabelText('Guiding: –')).toBeVisible();
  });
});

describe('Stop sequence and End night', () => {
  it('warns that Stop does not park', async () => {
    await renderTelescope();

    await pressButton('Stop sequence');

    expect(screen.getByText(/does not park/)).toBeOnTheScreen();
  });

  it('sends Stop and keeps End night on offer', async () => {
    const { api } = await renderTelescope();

    await pressButton('Stop sequence');
    await answerDialog('Stop the sequence on Heart Nebula?', 'Stop');

    expect(api.commands).toMatchObject([{ type: 'stopCapture' }]);
    expect(screen.getByRole('button', { name: 'End night' })).toBeEnabled();
  });

  it('says what End night does', async () => {
    await renderTelescope();

    await pressButton('End night');

    expect(
      screen.getByText(
        'N.I.N.A. stops capturing, parks the mount and warms the camera. Your 36 good frames are developed.',
      ),
    ).toBeOnTheScreen();
  });

  it('sends nothing when End night is cancelled', async () => {
    const { api } = await renderTelescope();

    await pressButton('End night');
    await answerDialog(END_NIGHT_TITLE, 'Cancel');

    expect(api.commands).toEqual([]);
  });

  it.each([
    { mount: { parked: false, tracking: false }, expectedCount: 1 },
    { mount: { parked: true, tracking: false }, expectedCount: 0 },
    { mount: { canPark: false, tracking: true }, expectedCount: 1 },
    { mount: { canPark: false, tracking: false }, expectedCount: 0 },
  ])(
    'offers End night $expectedCount times without a sequence for $mount',
    async ({ mount, expectedCount }) => {
      await renderTelescope({
        'GET /api/night': buildIdleNight(),
        'GET /api/devices': [buildMount(mount)],
      });

      expect(screen.queryAllByText('End night')).toHaveLength(expectedCount);
      expect(screen.queryByText('Stop sequence')).toBeNull();
    },
  );

  it('shows the steps as the rig confirms them', async () => {
    const { api } = await renderTelescope();

    api.emitEvent({
      type: 'night',
      record: buildRunningNight({
        state: 'ending',
        endSteps: [
          { name: 'Stop guiding', state: 'done' },
          { name: 'Park', state: 'running' },
          { name: 'Warm camera', state: 'pending' },
        ],
      }),
    });
    await advanceTime();

    for (const label of [
      'Stop guiding: Done',
      'Park: In progress',
      'Warm camera: Waiting',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('reports a failure when the mount never parks', async () => {
    const { api } = await renderTelescope();
    const reason = 'The mount did not park.';
    await pressButton('End night');
    await answerDialog(END_NIGHT_TITLE, 'End night');

    api.settleCommand({ state: 'failed', source: 'culmina', reason });
    api.emitEvent({
      type: 'night',
      record: buildRunningNight({
        state: 'failed',
        notice: reason,
        endSteps: [{ name: 'Park', state: 'failed' }],
      }),
    });
    await advanceTime();

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByLabelText('Park: Failed')).toBeVisible();
    expect(screen.queryByText('The night has ended')).toBeNull();
  });
});

describe('devices', () => {
  it('summarises each device and counts the connected ones', async () => {
    await renderTelescope({
      'GET /api/devices': buildDevices(buildDisconnectedDevice(buildRotator())),
    });

    for (const text of [
      '6 of 7 connected',
      '−10.0 °C · cooler 41 %',
      'Tracking · alt 65°',
      '12,480 · 6.2 °C',
      'Ha',
      'Guiding · RMS 0.62″',
      'Not connected',
      'Light off · cover open',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByText('Conditions')).toBeNull();
  });

  it('shows the safety monitor and the weather of a rig that has them', async () => {
    await renderTelescope({
      'GET /api/devices': [
        buildSafetyMonitor({ safe: false }),
        buildWeatherStation(),
      ],
    });

    expect(screen.getByText('Unsafe to observe')).toBeVisible();
    expect(screen.getByLabelText('Humidity: 71 %')).toBeVisible();
    expect(screen.getByLabelText('Gusts: –')).toBeVisible();
  });

  it('loads the devices on Retry after an error', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/devices');
    await renderApp('/telescope', { api });
    api.setResponse('GET /api/devices', buildDevices());

    await pressButton('Retry');

    expect(screen.getByText('7 of 7 connected')).toBeVisible();
  });
});

describe('connection', () => {
  it('keeps the frame and disables commands while offline', async () => {
    const { api } = await renderTelescope();

    api.setReachable(false);
    await advanceTime(2000);

    expect(screen.getByLabelText('HFR: 2.14 px')).toBeVisible();
    expect(screen.getByRole('button', { name: 'End night' })).toBeDisabled();
  });

  it('stops the countdown and disables commands while the rig is not reachable', async () => {
    await renderTelescope({ 'GET /api/rig': buildRig({ state: 'offline' }) });

    expect(screen.getByText(/Rig not reachable/)).toBeVisible();
    expect(screen.queryByText(/Next in/)).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Stop sequence' }),
    ).toBeDisabled();
  });

  it('leads to pairing without a rig', async () => {
    const { getPathname } = await renderTelescope({
      'GET /api/rig': buildUnpairedRig(),
    });

    await pressButton('Pair your rig');

    expect(getPathname()).toBe('/rig');
  });
});

describe('landscape', () => {
  const portraitWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }),
  );
  afterAll(() => Dimensions.set({ window: portraitWindow }));

  it('opens the live stack from its thumbnail', async () => {
    const { getPathname } = await renderTelescope({
      'GET /api/night': buildRunningNight({ liveStack: buildLiveStack() }),
    });

    await pressButton('Open the live stack');

    expect(getPathname()).toBe('/live-stack');
  });

  it('adds the guiding graph and keeps the controls', async () => {
    await renderTelescope();

    expect(screen.getByLabelText('Guiding graph')).toBeVisible();
    expect(screen.getByLabelText('Next frame: 2:48')).toBeVisible();
    expect(screen.getByRole('button', { name: 'End night' })).toBeEnabled();
  });
});
