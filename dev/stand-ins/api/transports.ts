import { type AxiosAdapter, AxiosError, HttpStatusCode } from 'axios';

import type { StreamEvent } from '@/api/types.gen';

import type { StandInReply, StandInRequest } from './route';

/** Resolves with null when the server cannot be reached. */
type RequestHandler = (request: StandInRequest) => Promise<StandInReply | null>;

const HEARTBEAT_INTERVAL_MS = 15_000;

export const createRequest = (
  method: string,
  url: URL,
  headers: object,
  body?: string,
): StandInRequest => ({
  method: method.toUpperCase(),
  origin: url.origin,
  path: url.pathname,
  query: Object.fromEntries(url.searchParams),
  headers: Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  ),
  body: body ? JSON.parse(body) : undefined,
});

export const createHttpAdapter =
  (handleRequest: RequestHandler): AxiosAdapter =>
  async (config) => {
    const url = new URL(config.url ?? '', config.baseURL);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), config.timeout);
    });
    const reply = await Promise.race([
      handleRequest(
        createRequest(
          config.method ?? 'GET',
          url,
          config.headers.toJSON(),
          config.data,
        ),
      ),
      timeout,
    ]);
    clearTimeout(timer);
    if (!reply)
      throw new AxiosError(
        `No reply from ${url.href}`,
        AxiosError.ERR_NETWORK,
        config,
      );

    const response = {
      status: reply.status,
      statusText: '',
      headers: {},
      data: JSON.stringify(reply.body),
      config,
    };
    if (reply.status < HttpStatusCode.BadRequest) return response;
    throw new AxiosError(
      `${url.href} returned status ${reply.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };

export const createStreamTransport = (handleRequest: RequestHandler) => {
  const connections = new Set<{
    sendEvent: (event: StreamEvent) => void;
    closeConnection: () => void;
  }>();

  const openConnection = (signal: AbortSignal) =>
    new ReadableStream<Uint8Array>({
      start: (controller) => {
        const sendEvent = (event: StreamEvent) =>
          controller.enqueue(
            new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`),
          );
        const sendHeartbeat = () =>
          sendEvent({
            type: 'heartbeat',
            serverTime: new Date().toISOString(),
          });
        const heartbeatTimer = setInterval(
          sendHeartbeat,
          HEARTBEAT_INTERVAL_MS,
        );
        const closeConnection = () => {
          clearInterval(heartbeatTimer);
          if (connections.delete(connection)) controller.close();
        };
        const connection = { sendEvent, closeConnection };

        connections.add(connection);
        signal.addEventListener('abort', closeConnection);
        sendHeartbeat();
      },
    });

  const fetchStream = async (
    url: string,
    { headers, signal }: { headers: object; signal: AbortSignal },
  ) => {
    const reply = await handleRequest(
      createRequest('GET', new URL(url), headers),
    );
    if (!reply || signal.aborted) throw new TypeError(`No reply from ${url}`);
    return {
      status: reply.status,
      body: reply.status === HttpStatusCode.Ok ? openConnection(signal) : null,
    };
  };

  return {
    fetchStream,
    emitEvent: (event: StreamEvent) =>
      connections.forEach(({ sendEvent }) => sendEvent(event)),
    closeStreams: () =>
      connections.forEach(({ closeConnection }) => closeConnection()),
    countOpenStreams: () => connections.size,
  };
};
