import { buildCommand } from '@dev/fixtures/commands';
import { buildRig } from '@dev/fixtures/rig';
import { advanceTime, renderAppHook } from '@dev/testing/render-app';
import { act } from '@testing-library/react-native';

import { requestPark } from '@/api/sdk.gen';

import { useCommand } from './commands';

const PARK_ROUTE = 'POST /api/mount/park';

const renderParkCommand = async (responses) => {
  const onSuccess = jest.fn();
  const { api, result } = await renderAppHook(
    () =>
      useCommand({
        type: 'park',
        request: (options) => requestPark(options),
        onSuccess,
      }),
    { responses },
  );
  const sendCommand = async () => {
    act(() => result.current.sendCommand());
    await advanceTime();
  };
  return { api, result, onSuccess, sendCommand };
};

describe('useCommand', () => {
  it('sends one command for a double tap', async () => {
    const { api, result } = await renderParkCommand();

    act(() => {
      result.current.sendCommand();
      result.current.sendCommand();
    });
    await advanceTime();

    expect(api.listRequests(PARK_ROUTE)).toHaveLength(1);
  });

  it('gives each command its own idempotency key', async () => {
    const { api, sendCommand } = await renderParkCommand();
    await sendCommand();
    api.settleCommand();
    await advanceTime();

    await sendCommand();

    const keys = api
      .listRequests(PARK_ROUTE)
      .map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys).size).toBe(2);
  });

  it('stays in progress through 40 s of motion', async () => {
    const { api, result, sendCommand } = await renderParkCommand();
    await sendCommand();

    api.settleCommand({ state: 'running' });
    await advanceTime(40_000);

    expect(result.current.isRunning).toBe(true);
  });

  it('reports success once the device confirms', async () => {
    const { api, result, onSuccess, sendCommand } = await renderParkCommand();
    await sendCommand();

    api.settleCommand();
    await advanceTime();

    expect(result.current).toMatchObject({ isRunning: false, failure: null });
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });

  it('shows a refusal verbatim with its source, and does not retry', async () => {
    const { api, result, sendCommand } = await renderParkCommand();
    await sendCommand();

    api.refuseCommand('Mount not connected');
    await advanceTime(60_000);

    expect(result.current.failure).toEqual({
      title: 'N.I.N.A. refused the park',
      reason: 'Mount not connected',
    });
    expect(api.listRequests(PARK_ROUTE)).toHaveLength(1);
  });

  it('clears a refusal when it is dismissed', async () => {
    const { result, sendCommand } = await renderParkCommand({
      [PARK_ROUTE]: buildCommand({ state: 'refused' }),
    });
    await sendCommand();

    act(() => result.current.dismissFailure());

    expect(result.current.failure).toBeNull();
  });

  it('keeps a final state that arrived before the HTTP reply', async () => {
    const command = buildCommand();
    const { api, result, sendCommand } = await renderParkCommand({
      [PARK_ROUTE]: () =>
        new Promise((resolve) => setTimeout(() => resolve(command), 500)),
    });
    api.scheduleEvent(
      {
        type: 'command',
        record: { ...command, state: 'failed', reason: 'AtPark stayed false' },
      },
      100,
    );

    await sendCommand();
    await advanceTime(500);

    expect(result.current).toMatchObject({
      isRunning: false,
      failure: { title: 'The park failed', reason: 'AtPark stayed false' },
    });
  });

  it('calls a command without a reply unconfirmed, and does not retry', async () => {
    const { api, result, sendCommand } = await renderParkCommand();
    api.hangRoute(PARK_ROUTE);

    await sendCommand();
    await advanceTime(60_000);

    expect(result.current.failure.title).toBe('The park was not confirmed');
    expect(api.listRequests(PARK_ROUTE)).toHaveLength(1);
  });

  it('learns an outcome that it missed while offline', async () => {
    const { api, result, sendCommand } = await renderParkCommand();
    await sendCommand();

    api.closeStreams();
    api.refuseCommand('A flip is under way.', 'culmina');
    await advanceTime(2000);

    expect(result.current.failure).toEqual({
      title: 'Culmina refused the park',
      reason: 'A flip is under way.',
    });
  });

  it('shows the progress of a command from another phone', async () => {
    const { api, result } = await renderParkCommand();

    api.emitEvent({
      type: 'command',
      record: buildCommand({ state: 'running' }),
    });
    await advanceTime();

    expect(result.current.isRunning).toBe(true);
  });

  it('sends nothing while the rig is not reachable', async () => {
    const { api, result, sendCommand } = await renderParkCommand({
      'GET /api/rig': buildRig({ state: 'ninaUnreachable' }),
    });

    await sendCommand();

    expect(result.current.isDisabled).toBe(true);
    expect(api.listRequests(PARK_ROUTE)).toEqual([]);
  });

  it('reports a command that was confirmed after the connection dropped', async () => {
    const { api, result, sendCommand } = await renderParkCommand();
    api.setReachable(false);
    await advanceTime();

    await sendCommand();

    expect(result.current.failure.title).toBe('The park was not sent');
  });

  it('does not queue a command while offline', async () => {
    const { api, sendCommand } = await renderParkCommand();
    api.setReachable(false);
    await advanceTime();

    await sendCommand();
    api.setReachable(true);
    await advanceTime(5000);

    expect(api.listRequests(PARK_ROUTE)).toEqual([]);
  });
});
