import {
  buildNinaSequence,
  buildSendCheck,
  buildSequence,
} from '@dev/fixtures/sequences';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const CHECK_ROUTE = 'POST /api/sequences/{id}/check';
const SEND_ROUTE = 'POST /api/sequences/{id}/send';

const sequence = buildSequence();
const ninaSequence = buildNinaSequence('Dome night');

const openSendSheet = async (checks = [buildSendCheck()]) => {
  const { api } = await renderApp('/plan', {
    responses: {
      'GET /api/sequences': [sequence, ninaSequence],
      [CHECK_ROUTE]: checks,
    },
  });
  await pressButton('Send Andromeda');
  return api;
};

const confirmSend = async (buttonName = 'Send to N.I.N.A.') => {
  await pressButton(buttonName);
  await pressButton('Start sequence');
};

const getSendButton = () =>
  screen.getByRole('button', { name: 'Send to N.I.N.A.' });

describe('SendSheet', () => {
  it("shows the estimated end and the rig's checks", async () => {
    await openSendSheet();

    expect(
      screen.getByText('100 × 180 s · done about 05:02'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Camera, mount and guider are connected'),
    ).toBeOnTheScreen();
  });

  it('names the action and the target before it sends', async () => {
    const api = await openSendSheet();

    await pressButton('Send to N.I.N.A.');

    expect(
      screen.getByText(/will slew to Andromeda Galaxy and capture/),
    ).toBeOnTheScreen();
    expect(api.listRequests(SEND_ROUTE)).toEqual([]);
  });

  it('sends the chosen develop level', async () => {
    const api = await openSendSheet();

    await pressButton('Full', 'radio');
    await confirmSend();

    expect(api.listRequests(SEND_ROUTE)).toMatchObject([
      { body: { developLevel: 'full', ignoreIssues: false } },
    ]);
  });

  it.each([
    ['sent', 'Sent'],
    ['running', 'Running'],
  ])('shows the state %s in the list', async (state, expectedLabel) => {
    const api = await openSendSheet();
    await confirmSend();

    api.emitEvent({ type: 'sequence', record: { ...sequence, state } });
    await advanceTime();

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows a refusal verbatim and does not retry', async () => {
    const api = await openSendSheet();
    await confirmSend();

    api.refuseCommand('Sequence is already running');
    await advanceTime();

    expect(screen.getByText('Sequence is already running')).toBeOnTheScreen();
    expect(api.listRequests(SEND_ROUTE)).toHaveLength(1);
  });

  it('waits for the checks', async () => {
    await openSendSheet(() => new Promise(() => undefined));

    expect(screen.getByText('Checking the rig…')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('does not send while a check blocks', async () => {
    await openSendSheet([
      buildSendCheck({ status: 'blocked', message: 'Camera is not connected' }),
    ]);

    expect(getSendButton()).toBeDisabled();
  });

  it('allows sending once a repeated check passes', async () => {
    const api = await openSendSheet([buildSendCheck({ status: 'blocked' })]);
    api.setResponse(CHECK_ROUTE, [buildSendCheck()]);

    await pressButton('Check again');

    expect(getSendButton()).toBeEnabled();
  });

  it("overrides N.I.N.A.'s validation issues only through Send anyway", async () => {
    const api = await openSendSheet([
      buildSendCheck({
        subject: 'validation',
        status: 'warning',
        message: 'Focuser not connected',
      }),
    ]);

    await confirmSend('Send anyway');

    expect(api.listRequests(SEND_ROUTE)).toMatchObject([
      { body: { ignoreIssues: true } },
    ]);
  });

  it('offers the sequences saved in N.I.N.A. when a dome is connected', async () => {
    const api = await openSendSheet((_request, { id }) =>
      id === sequence.id
        ? [buildSendCheck({ subject: 'dome', status: 'warning' })]
        : [],
    );

    await pressButton('Send Dome night instead');
    await confirmSend();

    expect(api.listRequests(SEND_ROUTE)).toMatchObject([
      { path: `/api/sequences/${ninaSequence.id}/send` },
    ]);
  });

  it('disables sending when the phone goes offline', async () => {
    const api = await openSendSheet();

    api.setReachable(false);
    await advanceTime();

    expect(getSendButton()).toBeDisabled();
  });
});
