import { HttpStatusCode } from 'axios';

import type { ApiError, StreamEvent } from '@/api/types.gen';

import {
  REFRESHED_SESSION_TOKENS,
  SESSION_TOKENS,
} from '../../fixtures/account';
import { registerCommandRoutes } from './command-routes';
import { DEFAULT_RESPONSES } from './default-responses';
import {
  createErrorReply,
  matchRoute,
  type Route,
  type RouteHandler,
  type StandInRequest,
} from './route';
import { createHttpAdapter, createStreamTransport } from './transports';

const INTERNAL_ERROR: ApiError = {
  code: 'internal',
  message: 'The server had a problem.',
};

/** By route: a response body, or a function `(request, pathParams)` that returns one. */
export type StandInResponses = Record<Route, unknown>;

/** An in-process server for screen tests: canned responses, an event stream, and faults on request. */
export const createStandInApi = (responses: StandInResponses = {}) => {
  const handlers = new Map<string, RouteHandler>();
  const requests: StandInRequest[] = [];
  let isReachable = true;
  let isAccessTokenExpired = false;

  const handleRequest = async (request: StandInRequest) => {
    requests.push(request);
    if (!isReachable) return null;
    if (
      isAccessTokenExpired &&
      request.headers.authorization === `Bearer ${SESSION_TOKENS.accessToken}`
    ) {
      return createErrorReply(HttpStatusCode.Unauthorized, {
        code: 'unauthorized',
        message: 'Sign in again.',
      });
    }
    for (const [route, handler] of handlers) {
      const params = matchRoute(route, request);
      if (params) return handler(request, params);
    }
    return createErrorReply(HttpStatusCode.NotFound, {
      code: 'not_found',
      message: 'Not found.',
    });
  };

  const setResponse = (route: Route, body: unknown) => {
    handlers.set(route, async (request, params) => ({
      status: HttpStatusCode.Ok,
      body: typeof body === 'function' ? await body(request, params) : body,
    }));
  };

  const streamTransport = createStreamTransport(handleRequest);
  const commandRoutes = registerCommandRoutes(
    setResponse,
    streamTransport.emitEvent,
  );
  setResponse('POST /api/auth/refresh', REFRESHED_SESSION_TOKENS);
  Object.entries({ ...DEFAULT_RESPONSES, ...responses }).forEach(
    ([route, body]) => setResponse(route as Route, body),
  );

  return {
    ...streamTransport,
    ...commandRoutes,
    handleRequest,
    httpAdapter: createHttpAdapter(handleRequest),
    setResponse,
    failRoute: (
      route: Route,
      status: number = HttpStatusCode.InternalServerError,
      error = INTERNAL_ERROR,
    ) => {
      handlers.set(route, () => createErrorReply(status, error));
    },
    hangRoute: (route: Route) => {
      handlers.set(route, () => new Promise(() => undefined));
    },
    /** Answers 401 until the app has refreshed its tokens. */
    expireAccessToken: () => {
      isAccessTokenExpired = true;
    },
    setReachable: (value: boolean) => {
      isReachable = value;
      if (!isReachable) streamTransport.closeStreams();
    },
    scheduleEvent: (event: StreamEvent, delayMs: number) => {
      setTimeout(() => streamTransport.emitEvent(event), delayMs);
    },
    listRequests: (route: Route) =>
      requests.filter((request) => matchRoute(route, request)),
  };
};

export type StandInApi = ReturnType<typeof createStandInApi>;
