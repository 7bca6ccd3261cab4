import { buildSkyImage } from '@dev/fixtures/catalog';
import { buildDevices, buildMount } from '@dev/fixtures/devices';
import { buildRunningNight } from '@dev/fixtures/nights';
import { buildUnpairedRig } from '@dev/fixtures/rig';
import { buildSequence, buildSequenceTarget } from '@dev/fixtures/sequences';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { answerDialog } from '@dev/testing/answer-dialog';
import { performGesture, setViewportSize } from '@dev/testing/gestures';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillFields, pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

const SLEW_TITLE = 'Slew and centre on Andromeda Galaxy?';
const SLEW_ROUTE = 'POST /api/framing/slew';
const IMAGE_ROUTE = 'GET /api/sky-image';

const createApi = (responses) =>
  createStandInApi({
    'GET /api/devices': buildDevices(),
    [IMAGE_ROUTE]: buildSkyImage(),
    ...responses,
  });

/** Shows the sky at 92.5 points per degree, with the frame's centre at (195, 300). */
const renderFraming = async (
  api = createApi(),
  url = '/framing?objectId=M31',
) => {
  const app = await renderApp(url, { api });
  await setViewportSize('framing-viewport', { width: 390, height: 600 });
  return app;
};

const dragFrame = (x, y, translationX, translationY) =>
  performGesture(
    'framing-drag',
    { x, y, translationX: 0, translationY: 0 },
    { x: x + translationX, y: y + translationY, translationX, translationY },
  );

const performAccessibilityAction = async (label, actionName) => {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
};

const confirmSlew = async () => {
  await pressButton('Slew & centre');
  await answerDialog(SLEW_TITLE, 'Slew');
};

describe('the frame', () => {
  it('starts on the object with the rig’s field', async () => {
    await renderFraming();

    expect(screen.getByText('3.4° × 2.2°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Centre RA: 00h 42m 44s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dec: +41° 16′ 09″')).toBeOnTheScreen();
  });

  it('moves by the drag times the image scale', async () => {
    await renderFraming();

    await dragFrame(195, 300, 0, -92.5);

    expect(screen.getByLabelText(/^Dec: \+42° 16′/)).toBeOnTheScreen();
  });

  it('moves by a screen reader’s action', async () => {
    await renderFraming();

    await performAccessibilityAction('Your frame on the sky', 'Move east');

    expect(screen.getByLabelText(/^Centre RA: 00h 43m/)).toBeOnTheScreen();
  });

  it('returns to the object', async () => {
    await renderFraming();
    await dragFrame(195, 300, 60, 60);

    await pressButton('Centre on Andromeda Galaxy');

    expect(screen.getByLabelText('Dec: +41° 16′ 09″')).toBeOnTheScreen();
  });

  it.each([
    ['its handle', () => dragFrame(195, 160, -140, 140), '90°'],
    [
      'two fingers',
      () =>
        performGesture(
          'framing-rotation',
          { rotation: 0 },
          { rotation: Math.PI / 6 },
        ),
      '330°',
    ],
    [
      'the ruler',
      () =>
        performGesture(
          'rotation-ruler',
          { translationX: 0 },
          { translationX: -175 },
        ),
      '50°',
    ],
    ['a step button', () => pressButton('Decrease rotation'), '359°'],
    [
      'a screen reader’s swipe',
      () => performAccessibilityAction('Rotation', 'increment'),
      '1°',
    ],
  ])('rotates by %s', async (_control, rotateFrame, expectedAngle) => {
    await renderFraming();

    await rotateFrame();

    expect(
      screen.getByLabelText(`Rotation: ${expectedAngle}`),
    ).toBeOnTheScreen();
  });
});

describe('the sky image', () => {
  it.each([
    ['Illustration', {}],
    ['Photo: NOIRLab', { kind: 'photograph', credits: ['NOIRLab'] }],
  ])('is captioned "%s"', async (caption, overrides) => {
    await renderFraming(createApi({ [IMAGE_ROUTE]: buildSkyImage(overrides) }));

    fireEvent(screen.getByLabelText('Sky image'), 'load', { nativeEvent: {} });

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it('is requested anew when the view leaves it', async () => {
    const { api } = await renderFraming();

    await dragFrame(195, 300, 0, 185);

    expect(
      api
        .listRequests(IMAGE_ROUTE)
        .map(({ query }) => Math.round(query.decDeg)),
    ).toEqual([41, 39]);
  });

  it('gets a finer scale bar after a pinch', async () => {
    await renderFraming();

    await performGesture('framing-pinch', { scale: 1 }, { scale: 2 });

    expect(screen.getByLabelText('Scale: 30′')).toBeOnTheScreen();
  });

  it('can be retried after a failed download', async () => {
    await renderFraming();
    fireEvent(screen.getByLabelText('Sky image'), 'error', { nativeEvent: {} });

    await pressButton(/Couldn’t load the sky image/);

    expect(screen.getByLabelText('Sky image')).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const api = createApi();
    api.failRoute(IMAGE_ROUTE, 500);
    await renderFraming(api);
    await advanceTime(10_000);
    api.setResponse(IMAGE_ROUTE, buildSkyImage());

    await pressButton(/Couldn’t load the sky image/);

    expect(screen.getByLabelText('Sky image')).toBeOnTheScreen();
  });
});

describe('Slew & centre', () => {
  it('sends the centre, and a rotation of −30° as 330°', async () => {
    const { api } = await renderFraming();
    await dragFrame(195, 300, 0, -92.5);
    await performGesture(
      'rotation-ruler',
      { translationX: 0 },
      { translationX: 105 },
    );

    await confirmSlew();

    expect(api.listRequests(SLEW_ROUTE).map(({ body }) => body)).toEqual([
      {
        objectId: 'M31',
        centerRa: expect.closeTo(0.7123, 3),
        centerDec: expect.closeTo(42.269),
        rotationDeg: 330,
        fovWidthDeg: expect.closeTo(3.364),
        fovHeightDeg: expect.closeTo(2.249),
      },
    ]);
  });

  it('sends nothing after Cancel', async () => {
    const { api } = await renderFraming();

    await pressButton('Slew & centre');
    await answerDialog(SLEW_TITLE, 'Cancel');

    expect(api.listRequests(SLEW_ROUTE)).toEqual([]);
  });

  it('stays in progress until the rig confirms it', async () => {
    await renderFraming();

    await confirmSlew();

    expect(screen.getByRole('button', { name: 'Centring…' })).toBeBusy();
  });

  it('reports that the target is centred', async () => {
    const { api } = await renderFraming();
    await confirmSlew();

    api.settleCommand();
    await advanceTime();

    expect(screen.getByText('Andromeda Galaxy is centred')).toBeOnTheScreen();
  });

  it('can be aborted', async () => {
    const { api } = await renderFraming();
    await confirmSlew();

    await pressButton('Abort slew');

    expect(api.listRequests('POST /api/mount/abort')).toHaveLength(1);
  });

  it('shows the reason of a refusal', async () => {
    const { api } = await renderFraming();
    await confirmSlew();

    api.refuseCommand('Mount parked');
    await advanceTime();

    expect(screen.getByText('Mount parked')).toBeOnTheScreen();
  });

  it('says that it only centres without a rotator', async () => {
    await renderFraming(createApi({ 'GET /api/devices': [buildMount()] }));

    expect(screen.getByText(/the rig only centres/)).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { api } = await renderFraming();

    api.setReachable(false);
    await advanceTime(2000);

    expect(
      screen.getByRole('button', { name: 'Slew & centre' }),
    ).toBeDisabled();
  });
});

describe('Save to sequence', () => {
  it('saves the centre and rotation', async () => {
    const { api } = await renderFraming(
      createApi({ 'POST /api/sequences': buildSequence() }),
    );
    await dragFrame(195, 300, 0, -92.5);
    await pressButton('Increase rotation');

    await pressButton('Save to sequence');
    await pressButton('New sequence');

    expect(
      api.listRequests('POST /api/sequences')[0].body.targets,
    ).toMatchObject([
      { objectId: 'M31', centerDec: expect.closeTo(42.269), rotationDeg: 1 },
    ]);
  });

  it('returns a changed framing to the sequence editor', async () => {
    const sequence = buildSequence();
    const { getPathname } = await renderApp(`/sequences/${sequence.id}`, {
      api: createApi({ 'GET /api/sequences': [sequence] }),
    });
    await pressButton(/^Frame /);
    await pressButton('Increase rotation');

    await pressButton('Save to sequence');

    expect(getPathname()).toBe(`/sequences/${sequence.id}`);
    expect(screen.getByText(/51°/)).toBeOnTheScreen();
  });
});

describe('without an object', () => {
  it('starts from the framing of the current target', async () => {
    const night = buildRunningNight({ targetId: 'M31' });
    const sequence = buildSequence({
      id: night.sequenceId,
      targets: [buildSequenceTarget({ rotationDeg: 125 })],
    });

    await renderFraming(
      createApi({ 'GET /api/night': night, 'GET /api/sequences': [sequence] }),
      '/framing',
    );

    expect(screen.getByText('Framing · M31')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rotation: 125°')).toBeOnTheScreen();
  });

  it('offers a picker while no sequence runs', async () => {
    await renderApp('/framing', { api: createApi() });

    await pressButton('Choose a target');
    await fillFields({ 'Search the catalogue': 'M45' });
    await pressButton(/Pleiades/);

    expect(screen.getByText('Framing · M45')).toBeOnTheScreen();
  });
});

describe('without a rig', () => {
  it('asks for focal length and sensor size', async () => {
    await renderApp('/framing?objectId=M31', {
      api: createApi({ 'GET /api/rig': buildUnpairedRig() }),
    });

    await pressButton('Enter your optics');
    await fillFields({
      'Focal length': '500',
      'Sensor width': '36',
      'Sensor height': '24',
    });
    await pressButton('Save field');

    expect(
      screen.getByRole('button', {
        name: 'Change your field of view, 4.1° × 2.7°',
      }),
    ).toBeOnTheScreen();
  });
});

it('reports a failed rig request instead of asking for optics', async () => {
  const api = createApi();
  api.failRoute('GET /api/rig');

  await renderApp('/framing?objectId=M31', { api });

  expect(screen.getByText('Couldn’t load your optics')).toBeOnTheScreen();
});
