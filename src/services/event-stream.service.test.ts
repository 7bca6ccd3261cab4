import { REFRESHED_SESSION_TOKENS, SESSION } from '@dev/fixtures/account';
import { buildSite } from '@dev/fixtures/site';
import { FIXTURE_NOW } from '@dev/fixtures/values';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';

import { getNowMs, useConnectionStore } from '@/stores/connection.store';
import { useSessionStore } from '@/stores/session.store';

import { createEventStream } from './event-stream.service';

const SITE_EVENT = {
  type: 'site',
  record: { site: buildSite({ name: 'Sternwarte Höfingen' }) },
};

const isOffline = () => useConnectionStore.getState().isOffline;

const encodeEvent = (event) =>
  new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);

/** A server that sends `chunks` and then stays silent. */
const createSilentFetch = (chunks) => async () => ({
  status: 200,
  body: new ReadableStream({
    start: (controller) => chunks.forEach((chunk) => controller.enqueue(chunk)),
  }),
});

const openStream = async (fetchStream) => {
  const sessionService = {
    refreshTokens: async () => ({ ...SESSION, ...REFRESHED_SESSION_TOKENS }),
  };
  const listener = { onOpen: jest.fn(), onEvent: jest.fn() };
  const stream = createEventStream({ fetchStream, sessionService });
  stream.addListener(listener);
  stream.openConnection();
  await jest.advanceTimersByTimeAsync(0);
  return { stream, ...listener };
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIXTURE_NOW) });
  useSessionStore.setState({ session: SESSION });
});

describe('event stream', () => {
  it('reassembles an event that arrives byte by byte', async () => {
    const chunks = Array.from(encodeEvent(SITE_EVENT), (byte) =>
      Uint8Array.of(byte),
    );

    const { onEvent } = await openStream(createSilentFetch(chunks));

    expect(onEvent.mock.calls).toEqual([[SITE_EVENT]]);
  });

  it('skips an event type of a newer server', async () => {
    const { onEvent } = await openStream(
      createSilentFetch([
        encodeEvent({ type: 'comet' }),
        encodeEvent(SITE_EVENT),
      ]),
    );

    expect(onEvent.mock.calls).toEqual([[SITE_EVENT]]);
  });

  it('reconnects after 1, 2, 5, 10 and then every 30 s', async () => {
    const attemptTimesSec = [];
    await openStream(async () => {
      attemptTimesSec.push((Date.now() - Date.parse(FIXTURE_NOW)) / 1000);
      throw new TypeError('Network request failed');
    });

    await jest.advanceTimersByTimeAsync(80_000);

    expect(attemptTimesSec).toEqual([0, 1, 3, 8, 18, 48, 78]);
  });

  it('restarts the backoff after a successful connection', async () => {
    const api = createStandInApi();
    api.setReachable(false);
    const { onOpen } = await openStream(api.fetchStream);
    await jest.advanceTimersByTimeAsync(20_000);
    api.setReachable(true);
    await jest.advanceTimersByTimeAsync(30_000);

    api.closeStreams();
    await jest.advanceTimersByTimeAsync(1001);

    expect(onOpen).toHaveBeenCalledTimes(2);
  });

  it('keeps one connection while heartbeats arrive', async () => {
    const api = createStandInApi();
    await openStream(api.fetchStream);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(api.listRequests('GET /api/stream')).toHaveLength(1);
  });

  it('goes offline when the heartbeats stop', async () => {
    await openStream(
      createSilentFetch([
        encodeEvent({ type: 'heartbeat', serverTime: FIXTURE_NOW }),
      ]),
    );

    await jest.advanceTimersByTimeAsync(35_000);

    expect(useConnectionStore.getState()).toMatchObject({
      isOffline: true,
      lastContactMs: Date.parse(FIXTURE_NOW),
    });
  });

  it('goes offline when the server accepts the connection but never answers', async () => {
    const api = createStandInApi();
    api.hangRoute('GET /api/stream');
    await openStream(api.fetchStream);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(isOffline()).toBe(true);
  });

  it('refreshes an expired token without going offline', async () => {
    const api = createStandInApi();
    api.expireAccessToken();

    const { onOpen } = await openStream(api.fetchStream);

    expect(onOpen).toHaveBeenCalledTimes(1);
    expect(isOffline()).toBe(false);
  });

  it('neither reconnects nor goes offline after close', async () => {
    const api = createStandInApi();
    const { stream } = await openStream(api.fetchStream);

    stream.closeConnection();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.countOpenStreams()).toBe(0);
    expect(isOffline()).toBe(false);
  });

  it('adopts the clock of the server', async () => {
    const serverTime = '2026-10-17T21:51:00.000Z';

    await openStream(
      createSilentFetch([encodeEvent({ type: 'heartbeat', serverTime })]),
    );

    expect(getNowMs()).toBe(Date.parse(serverTime));
  });
});
