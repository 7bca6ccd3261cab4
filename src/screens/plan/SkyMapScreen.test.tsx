import { buildDevices, buildMount } from '@dev/fixtures/devices';
import { buildRunningNight } from '@dev/fixtures/nights';
import { buildSequence, buildSequenceTarget } from '@dev/fixtures/sequences';
import { createFakeOrientationSensor } from '@dev/stand-ins/fake-orientation-sensor';
import { performGesture, setViewportSize } from '@dev/testing/gestures';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { changeAppState, pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const renderSkyMap = async (responses, adapters) => {
  const app = await renderApp('/sky-map', {
    responses: { 'GET /api/devices': buildDevices(), ...responses },
    adapters,
  });
  await setViewportSize('sky-map-viewport', { width: 390, height: 844 });
  return app;
};

const getFollowSwitch = () =>
  screen.getByRole('switch', { name: 'Follow phone' });

describe('the sky map', () => {
  it('asks for a site when there is none', async () => {
    const { getPathname } = await renderApp('/sky-map', {
      responses: { 'GET /api/site': { site: null } },
    });

    await pressButton('Set your site');

    expect(getPathname()).toBe('/site');
  });

  it('keeps the screen awake', async () => {
    await renderSkyMap();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('lists the target of a ready sequence first', async () => {
    const targets = [
      buildSequenceTarget({ objectId: 'NGC1003', name: 'NGC 1003' }),
    ];

    await renderSkyMap({ 'GET /api/sequences': [buildSequence({ targets })] });

    expect(
      screen.getByLabelText('Map of the sky').props.accessibilityActions[0]
        .label,
    ).toBe('Open NGC 1003');
  });

  it('opens a target by a screen reader’s action', async () => {
    const { getPathname } = await renderSkyMap();
    const map = screen.getByLabelText('Map of the sky');
    const action = map.props.accessibilityActions.find(
      ({ label }) => label === 'Open M31',
    );

    fireEvent(map, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });
    await advanceTime();

    expect(getPathname()).toBe('/objects/M31');
  });
});

describe('the card', () => {
  it('opens the object that the telescope points at', async () => {
    const { getPathname } = await renderSkyMap();

    await pressButton(/Telescope is here · 66°\sup/);

    expect(getPathname()).toBe('/objects/IC1805');
  });

  it('names the target as the running sequence does', async () => {
    await renderSkyMap({
      'GET /api/night': buildRunningNight({ targetName: 'Melotte 15' }),
    });

    expect(screen.getByText('Melotte 15')).toBeOnTheScreen();
  });

  it('names no target while the mount is parked', async () => {
    await renderSkyMap({
      'GET /api/devices': [buildMount({ parked: true, tracking: false })],
    });

    expect(screen.getByText(/^Parked/)).toBeOnTheScreen();
    expect(screen.queryByText('Heart Nebula')).toBeNull();
  });

  it('suggests a target without a mount', async () => {
    await renderSkyMap({ 'GET /api/devices': [] });

    expect(screen.getByText(/^Good tonight/)).toBeOnTheScreen();
  });

  it('keeps the map and the last known position while offline', async () => {
    const { api } = await renderSkyMap();

    api.setReachable(false);
    await advanceTime(2000);

    expect(screen.getByLabelText('Map of the sky')).toBeOnTheScreen();
    expect(screen.getByText(/^Last known position/)).toBeOnTheScreen();
  });
});

describe('Follow phone', () => {
  it('starts on, with the sensors running', async () => {
    const { adapters } = await renderSkyMap();

    expect(getFollowSwitch()).toBeChecked();
    expect(adapters.orientation.isWatched()).toBe(true);
  });

  it('turns itself off without sensors', async () => {
    await renderSkyMap(
      {},
      { orientation: createFakeOrientationSensor({ isAvailable: false }) },
    );

    expect(getFollowSwitch()).not.toBeChecked();
    expect(screen.getByText(/No motion sensors/)).toBeOnTheScreen();
  });

  it('turns off when the map is dragged', async () => {
    await renderSkyMap();

    await performGesture('sky-drag', { translationX: 0 }, { translationX: 80 });

    expect(getFollowSwitch()).not.toBeChecked();
  });

  it.each([
    ['it is switched off', () => pressButton('Follow phone', 'switch')],
    [
      'the map turns to the telescope',
      () => pressButton('Show Heart Nebula on the map'),
    ],
    ['another screen covers the map', () => pressButton(/Telescope is here/)],
    ['the app is in the background', () => changeAppState('background')],
  ])('stops the sensors when %s', async (_cause, performAction) => {
    const { adapters } = await renderSkyMap();

    await performAction();

    expect(adapters.orientation.isWatched()).toBe(false);
  });
});
