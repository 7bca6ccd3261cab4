import {
  buildCamera,
  buildDisconnectedDevice,
  buildFilterWheel,
  buildFlatPanel,
  buildFocuser,
  buildGuider,
  buildRotator,
  FOCUS_POINTS,
} from '@dev/fixtures/devices';
import type { StandInApi } from '@dev/stand-ins/api/stand-in-api';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import type { Device } from '@/api/types.gen';

const renderDevice = (device: Device) =>
  renderApp(`/devices/${device.kind}`, {
    responses: { 'GET /api/devices': [device] },
  });

const listCommandBodies = (api: StandInApi) =>
  api.listRequests('POST /api/devices/commands').map(({ body }) => body);

it.each([
  {
    device: buildCamera(),
    name: 'Warm up',
    title: 'Warm the camera?',
    answer: 'Warm up',
    expected: { type: 'warmCamera' },
  },
  {
    device: buildFocuser(),
    name: 'Run autofocus',
    title: 'Run autofocus?',
    answer: 'Run',
    expected: { type: 'runAutofocus' },
  },
  {
    device: buildFilterWheel(),
    name: 'Change to L',
    title: 'Change the filter to L?',
    answer: 'Change',
    expected: { type: 'changeFilter', filterId: 0 },
  },
  {
    device: buildGuider({ state: 'stopped' }),
    name: 'Start guiding',
    title: 'Start guiding?',
    answer: 'Start',
    expected: { type: 'startGuiding' },
  },
  {
    device: buildGuider(),
    name: 'Stop guiding',
    title: 'Stop guiding?',
    answer: 'Stop',
    expected: { type: 'stopGuiding' },
  },
  {
    device: buildFlatPanel(),
    name: 'Close cover',
    title: 'Close the cover?',
    answer: 'Close cover',
    expected: { type: 'setFlatCover', cover: 'closed' },
  },
  {
    device: buildRotator(),
    name: 'Disconnect',
    title: 'Disconnect the rotator?',
    answer: 'Disconnect',
    expected: { type: 'disconnectDevice', kind: 'rotator' },
  },
])(
  'sends $expected.type after "$title"',
  async ({ device, name, title, answer, expected }) => {
    const { api } = await renderDevice(device);

    await pressButton(name);
    await answerDialog(title, answer);

    expect(listCommandBodies(api)).toEqual([expected]);
  },
);

describe('connection', () => {
  it('connects a disconnected device, then shows its readings', async () => {
    const { api } = await renderDevice(buildDisconnectedDevice(buildFocuser()));

    await pressButton('Connect');
    api.emitEvent({ type: 'device', record: buildFocuser() });
    await advanceTime();

    expect(listCommandBodies(api)).toEqual([
      { type: 'connectDevice', kind: 'focuser' },
    ]);
    expect(screen.getByLabelText('Position: 12,480')).toBeVisible();
  });

  it('has no controls for a device that the rig lacks', async () => {
    await renderApp('/devices/guider');

    expect(screen.getByText('No guider')).toBeVisible();
    expect(screen.queryByText('Connect')).toBeNull();
  });

  it('redirects an unknown kind to the tab', async () => {
    const { getPathname } = await renderApp('/devices/dome');

    expect(getPathname()).toBe('/telescope');
  });
});

describe('camera', () => {
  it.each([
    ['0', 0],
    ['−12,5', -12.5],
  ])('sends the set point typed as %s', async (text, setPointC) => {
    const { api } = await renderDevice(buildCamera());

    await fillField('New set point', text);
    await pressButton('Cool');

    expect(listCommandBodies(api)).toEqual([{ type: 'coolCamera', setPointC }]);
  });

  it.each(['', '-80'])(
    'names the range for the set point "%s"',
    async (text) => {
      const { api } = await renderDevice(buildCamera());

      await fillField('New set point', text);
      await pressButton('Cool');

      expect(screen.getByText('Enter a number from −50 to 30')).toBeVisible();
      expect(api.commands).toEqual([]);
    },
  );

  it('shows a dash and no cooling controls without a thermometer or cooler', async () => {
    await renderDevice(
      buildCamera({ temperatureC: null, canCool: false, coolerOn: false }),
    );

    expect(screen.getByLabelText('Sensor temperature: –')).toBeVisible();
    expect(screen.queryByText(/^(Cool|Warm up)$/)).toBeNull();
  });
});

describe('focuser', () => {
  it('adds up steps from the current position', async () => {
    const { api } = await renderDevice(buildFocuser());

    await pressButton('+100');
    await pressButton('−10');
    await pressButton('Move');
    await answerDialog('Move the focuser to 12,570?', 'Move');

    expect(listCommandBodies(api)).toEqual([
      { type: 'moveFocuser', position: 12570 },
    ]);
  });

  it('follows the position again once a move has arrived', async () => {
    const { api } = await renderDevice(buildFocuser());
    await pressButton('+100');
    await pressButton('Move');
    await answerDialog('Move the focuser to 12,580?', 'Move');

    for (const position of [12580, 12300]) {
      api.emitEvent({ type: 'device', record: buildFocuser({ position }) });
      await advanceTime();
    }

    expect(screen.getByLabelText('New position')).toHaveDisplayValue('12300');
  });

  it('draws the curve while autofocus runs', async () => {
    const { api } = await renderDevice(buildFocuser());

    api.emitEvent({
      type: 'device',
      record: buildFocuser({
        autofocusing: true,
        autofocusPoints: FOCUS_POINTS.slice(0, 3),
      }),
    });
    await advanceTime();

    expect(
      screen.getByLabelText('Autofocus curve with 3 points'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Run autofocus' })).toBeBusy();
  });
});

describe('rotator', () => {
  it.each(['0', '360'])('sends an angle of %s° as 0', async (text) => {
    const { api } = await renderDevice(buildRotator());

    await fillField('New angle', text);
    await pressButton('Rotate');
    await answerDialog(`Rotate the camera to ${text}.0°?`, 'Rotate');

    expect(listCommandBodies(api)).toEqual([
      { type: 'moveRotator', angleDeg: 0 },
    ]);
  });

  it('wraps a step below 0°', async () => {
    await renderDevice(buildRotator({ angleDeg: 32.5 }));

    await pressButton('−90°');

    expect(screen.getByLabelText('New angle')).toHaveDisplayValue('302.5');
  });
});

describe('flat panel', () => {
  it('switches the light', async () => {
    const { api } = await renderDevice(buildFlatPanel());

    await pressButton('Light', 'switch');

    expect(listCommandBodies(api)).toEqual([
      { type: 'setFlatLight', lightOn: true },
    ]);
  });

  it('sets the brightness of a preset', async () => {
    const { api } = await renderDevice(buildFlatPanel());

    await pressButton('100 %');
    await pressButton('Set brightness');

    expect(listCommandBodies(api)).toEqual([
      { type: 'setFlatBrightness', brightness: 255 },
    ]);
  });

  it('has no cover control without a motor', async () => {
    await renderDevice(buildFlatPanel({ canMoveCover: false, cover: null }));

    expect(screen.getByLabelText('Cover: –')).toBeVisible();
    expect(screen.queryByText(/^(Open|Close) cover$/)).toBeNull();
  });
});
