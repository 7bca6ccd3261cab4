import { HttpStatusCode } from 'axios';
import { createParser } from 'eventsource-parser';

import type { OpenEventStreamData, StreamEvent } from '@/api/types.gen';
import { zStreamEvent } from '@/api/zod.gen';
import {
  createAuthorizationHeader,
  getSession,
  type Session,
} from '@/stores/session.store';

import type { SessionService } from './session.service';

export type StreamFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export interface StreamSource {
  fetchStream: StreamFetch;
  sessionService: Pick<SessionService, 'refreshTokens'>;
}

const STREAM_PATH: OpenEventStreamData['url'] = '/api/stream';

const openStream = async (
  { fetchStream, sessionService }: StreamSource,
  signal: AbortSignal,
) => {
  const requestStream = (session: Session | null) => {
    if (!session) throw new Error('The event stream requires a session');
    const headers = {
      Accept: 'text/event-stream',
      ...createAuthorizationHeader(session),
    };
    return fetchStream(session.serverUrl + STREAM_PATH, { headers, signal });
  };

  const session = getSession();
  let response = await requestStream(session);
  if (session && response.status === HttpStatusCode.Unauthorized) {
    response = await requestStream(await sessionService.refreshTokens(session));
  }
  if (response.status !== HttpStatusCode.Ok || !response.body) {
    throw new Error(`GET ${STREAM_PATH} returned status ${response.status}`);
  }
  return response.body.getReader();
};

/** Reads one connection to its end. Skips events that this version of the app does not know. */
export const readEventStream = async (
  source: StreamSource,
  signal: AbortSignal,
  onEvent: (event: StreamEvent) => void,
) => {
  const reader = await openStream(source, signal);
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: (message) => {
      const { data: event } = zStreamEvent.safeParse(JSON.parse(message.data));
      if (event) onEvent(event);
    },
  });

  let chunk = await reader.read();
  while (!chunk.done && !signal.aborted) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    chunk = await reader.read();
  }
};
