import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { StandInApi } from '../../dev/stand-ins/api/stand-in-api.ts';
import type { TestServerOptions } from '../../server/test/test-server.ts';
import { createRequest, FIXTURE_NOW } from './dev-modules.ts';

type Middleware = NonNullable<TestServerOptions['middleware']>[number];

const REAL_SERVER_PATH_PATTERN = /^\/api\/(auth|catalog|sky-image)/;
const SERVER_TIME_PATTERN = /(?<="serverTime":")[^"]+/;

/** Each heartbeat sets the app's clock back to FIXTURE_NOW. */
async function forwardEventStream(
  api: StandInApi,
  url: URL,
  response: ServerResponse,
) {
  const connection = new AbortController();
  response.on('close', () => connection.abort());
  const { status, body } = await api.fetchStream(url.href, {
    headers: {},
    signal: connection.signal,
  });
  response.writeHead(status, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store',
  });
  await body?.pipeTo(
    new WritableStream({
      write: (chunk) => {
        response.write(
          new TextDecoder()
            .decode(chunk)
            .replace(SERVER_TIME_PATTERN, FIXTURE_NOW),
        );
      },
    }),
  );
  response.end();
}

/** Answers from `api`, and leaves sessions, the catalog and sky images to the real server. */
export function createStandInMiddleware(api: StandInApi): Middleware {
  return async (request, response, next) => {
    if (REAL_SERVER_PATH_PATTERN.test(request.path)) return next();
    const url = new URL(request.url, `http://${request.host}`);
    if (url.pathname === '/api/stream')
      return forwardEventStream(api, url, response);

    const reply = await api.handleRequest(
      createRequest(request.method, url, request.headers, await text(request)),
    );
    if (reply)
      response
        .status(reply.status)
        .set('Cache-Control', 'no-store')
        .json(reply.body);
    else response.destroy();
  };
}
