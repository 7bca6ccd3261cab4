import { REFRESHED_SESSION_TOKENS, SESSION } from '@dev/fixtures/account';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import { ZodError } from 'zod';

import { getHealth, getRig } from '@/api/sdk.gen';
import { getSession, useSessionStore } from '@/stores/session.store';

import { configureHttpClient } from './http-client.service';
import { createSessionService, SESSION_STORAGE_KEY } from './session.service';

const REFRESH_ROUTE = 'POST /api/auth/refresh';

const startSession = async () => {
  const api = createStandInApi();
  const secureStorage = createMemoryStorage();
  const sessionService = createSessionService(
    secureStorage,
    async () => undefined,
  );
  configureHttpClient(api.httpAdapter, sessionService);
  await sessionService.startSession(SESSION);
  return { api, secureStorage, sessionService };
};

beforeEach(() => jest.useFakeTimers());

describe('HTTP client', () => {
  it('sends the bearer token to the server of the session', async () => {
    const { api } = await startSession();

    await getRig();

    expect(api.listRequests('GET /api/rig')).toMatchObject([
      {
        origin: SESSION.serverUrl,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  it('sends no token to a public operation', async () => {
    const { api } = await startSession();

    await getHealth();

    expect(api.listRequests('GET /api/health')[0].headers).not.toHaveProperty(
      'authorization',
    );
  });

  it('rejects a response that breaks the contract', async () => {
    const { api } = await startSession();
    api.setResponse('GET /api/rig', { state: 'exploded' });

    await expect(getRig()).rejects.toBeInstanceOf(ZodError);
  });

  it('refreshes once for five requests that get 401 together', async () => {
    const { api } = await startSession();
    api.expireAccessToken();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => getRig()),
    );

    expect(responses.map(({ status }) => status)).toEqual([
      200, 200, 200, 200, 200,
    ]);
    expect(api.listRequests(REFRESH_ROUTE)).toMatchObject([
      { body: { refreshToken: 'refresh-token' } },
    ]);
  });

  it('stores the rotated tokens', async () => {
    const { api, secureStorage } = await startSession();
    api.expireAccessToken();

    await getRig();

    expect(
      JSON.parse(await secureStorage.getItem(SESSION_STORAGE_KEY)),
    ).toEqual({ ...SESSION, ...REFRESHED_SESSION_TOKENS });
  });

  it('repeats a request only once', async () => {
    const { api } = await startSession();
    api.failRoute('GET /api/rig', 401);

    await expect(getRig()).rejects.toMatchObject({ status: 401 });
    expect(api.listRequests('GET /api/rig')).toHaveLength(2);
  });

  it('ends the session when the server rejects the refresh token', async () => {
    const { api, secureStorage } = await startSession();
    api.expireAccessToken();
    api.failRoute(REFRESH_ROUTE, 401);

    await Promise.allSettled([getRig()]);

    expect(useSessionStore.getState()).toEqual({
      session: null,
      hasExpired: true,
    });
    expect(await secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });

  it.each(['hangRoute', 'failRoute'])(
    'stays signed in after %s on the refresh',
    async (faultName) => {
      const { api } = await startSession();
      api.expireAccessToken();
      api[faultName](REFRESH_ROUTE);

      const [request] = await Promise.allSettled([
        getRig(),
        jest.advanceTimersByTimeAsync(20_000),
      ]);

      expect(request.status).toBe('rejected');
      expect(getSession()).toEqual(SESSION);
    },
  );

  it('stays signed out when a refresh completes after sign-out', async () => {
    const { api, sessionService } = await startSession();
    api.expireAccessToken();
    api.setResponse(REFRESH_ROUTE, () =>
      sessionService.endSession().then(() => REFRESHED_SESSION_TOKENS),
    );

    await Promise.allSettled([getRig()]);

    expect(getSession()).toBeNull();
  });

  it('never repeats a request for another account', async () => {
    const { api, sessionService } = await startSession();
    const otherSession = {
      ...SESSION,
      accessToken: 'other-token',
      serverUrl: 'https://other.culmina.test',
    };
    api.expireAccessToken();
    api.setResponse(REFRESH_ROUTE, () =>
      sessionService
        .startSession(otherSession)
        .then(() => REFRESHED_SESSION_TOKENS),
    );

    await Promise.allSettled([getRig()]);

    expect(api.listRequests('GET /api/rig')).toHaveLength(1);
  });
});
