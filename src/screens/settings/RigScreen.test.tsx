import {
  buildConnectorStatus,
  buildRig,
  buildUnpairedRig,
} from '@dev/fixtures/rig';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const renderRig = (rig) =>
  renderApp('/rig', {
    responses: {
      'GET /api/rig': rig,
      'DELETE /api/rig': undefined,
      'POST /api/rig/pairing-code': {
        code: 'K7QD-M2XA',
        expiresAt: '2026-10-17T21:42:00Z',
      },
    },
  });

const renderPairingCode = async () => {
  const app = await renderRig(buildUnpairedRig());
  await pressButton('Get a pairing code');
  return app;
};

describe('pairing', () => {
  it('shows the code with its remaining time', async () => {
    await renderPairingCode();

    expect(screen.getByTestId('pairing-code')).toHaveTextContent('K7QD-M2XA');
    expect(screen.getByText('Expires in 1:00')).toBeOnTheScreen();
  });

  it('copies the command with the server and the code', async () => {
    await renderPairingCode();

    await pressButton('Copy pairing command');

    expect(setStringAsync).toHaveBeenCalledWith(
      'node culmina-connector.mjs pair --server "https://culmina.test" --code K7QD-M2XA',
    );
  });

  it('withdraws an expired code', async () => {
    await renderPairingCode();

    await advanceTime(61_000);

    expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
    expect(screen.queryByText('K7QD-M2XA')).toBeNull();
  });

  it('shows the rig as soon as it has paired', async () => {
    const { api } = await renderPairingCode();

    api.emitEvent({ type: 'rig', record: buildRig() });
    await advanceTime();

    expect(screen.getByText('ASTRO-PC')).toBeOnTheScreen();
  });
});

describe('rig status', () => {
  it('shows the upload backlog', async () => {
    await renderRig(
      buildRig({
        connector: buildConnectorStatus({
          backlogFrameCount: 12,
          backlogBytes: 620_000_000,
        }),
      }),
    );

    expect(screen.getByText('12 frames waiting · 620 MB')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'The rig’s computer is not connected'],
    ['ninaUnreachable', 'N.I.N.A. is not answering'],
  ])(
    'names the broken link of a rig that is %s',
    async (state, expectedTitle) => {
      await renderRig(buildRig({ state }));

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it('claims no connection while the phone is offline', async () => {
    const { api } = await renderRig(buildRig());

    api.setReachable(false);
    await advanceTime();

    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/rig');
    await renderApp('/rig', { api });
    api.setResponse('GET /api/rig', buildRig());

    await pressButton('Retry');

    expect(screen.getByText('ASTRO-PC')).toBeOnTheScreen();
  });
});

describe('unpairing', () => {
  it('sends nothing after Cancel', async () => {
    const { api } = await renderRig(buildRig());
    await pressButton('Unpair rig');

    await pressButton('Cancel');

    expect(api.listRequests('DELETE /api/rig')).toEqual([]);
  });

  it('returns to the pairing steps', async () => {
    const { api } = await renderRig(buildRig());
    api.setResponse('GET /api/rig', buildUnpairedRig());
    await pressButton('Unpair rig');

    await pressButton('Unpair');

    expect(
      screen.getByRole('button', { name: 'Get a pairing code' }),
    ).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const { api } = await renderRig(buildRig());
    api.failRoute('DELETE /api/rig');
    await pressButton('Unpair rig');

    await pressButton('Unpair');

    expect(screen.getByText('Couldn’t unpair the rig')).toBeOnTheScreen();
  });
});
