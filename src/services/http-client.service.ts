import axios, {
  type AxiosAdapter,
  HttpStatusCode,
  type InternalAxiosRequestConfig,
} from 'axios';

import { client } from '@/api/client.gen';
import { getResponseStatus } from '@/helpers/api-error';
import {
  createAuthorizationHeader,
  getSession,
  type Session,
} from '@/stores/session.store';

import type { Adapters } from './adapters';
import type { SessionService } from './session.service';

const REQUEST_TIMEOUT_MS = 15_000;

/** Wraps a transport so that it addresses the session's server, and refreshes once on 401. */
const createSessionAdapter = (
  httpAdapter: Adapters['httpAdapter'],
  sessionService: SessionService,
): AxiosAdapter => {
  const sendRequest = (
    request: InternalAxiosRequestConfig,
    session: Session | null,
  ) =>
    axios.getAdapter(httpAdapter)({ ...request, baseURL: session?.serverUrl });

  return async (request) => {
    const session = getSession();
    try {
      return await sendRequest(request, session);
    } catch (error) {
      const isTokenRejected =
        getResponseStatus(error) === HttpStatusCode.Unauthorized &&
        request.headers.has('Authorization');
      const refreshedSession =
        session && isTokenRejected
          ? await sessionService.refreshTokens(session)
          : null;
      if (!refreshedSession) throw error;
      request.headers.set(createAuthorizationHeader(refreshedSession));
      return sendRequest(request, refreshedSession);
    }
  };
};

/** Connects the generated SDK to the session. Before sign-in, a call passes its own `baseURL`. */
export const configureHttpClient = (
  httpAdapter: Adapters['httpAdapter'],
  sessionService: SessionService,
) => {
  client.setConfig({
    adapter: createSessionAdapter(httpAdapter, sessionService),
    auth: () => getSession()?.accessToken,
    timeout: REQUEST_TIMEOUT_MS,
  });
};

/** The validated body of an SDK call. */
export const unwrapResponse = async <Body>(request: Promise<{ data: Body }>) =>
  (await request).data;
