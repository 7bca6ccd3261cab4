import { finished } from 'node:stream';

import { createSession as createSseSession } from 'better-sse';
import type { Request, Response } from 'express';
import pLimit from 'p-limit';

import type { Session } from '../auth/auth.service.ts';
import type { ServerContext } from '../context.ts';
import type { BusMessage } from './message-bus.ts';
import { RECORD_LOADERS } from './record-loaders.ts';
import { recordTypeSchema, type StreamEvent } from './stream.schemas.ts';

const HEARTBEAT_INTERVAL_MS = 15_000;

/** A phone that falls this far behind is disconnected, and refetches when it returns. */
const MAX_BUFFERED_BYTES = 4 * 1024 ** 2;

async function loadStreamEvent(
  context: ServerContext,
  { accountId, topic, id = '', record: publishedRecord }: BusMessage,
): Promise<StreamEvent | null> {
  const type = recordTypeSchema.safeParse(topic).data;
  if (!type) return null;
  const record =
    publishedRecord ?? (await RECORD_LOADERS[type](context, accountId, id));
  return record
    ? ({ type, record } as StreamEvent)
    : { type: 'deleted', recordType: type, id };
}

/**
 * Streams the account's changed records in order. Whenever an event may have been
 * missed the stream closes, because the app refetches after it reconnects.
 */
export function openEventStream(
  context: ServerContext,
  { accountId, sessionId }: Session,
  request: Request,
  response: Response,
): void {
  const sseSessionCreation = createSseSession(request, response, {
    keepAlive: null,
    retry: null,
  });
  const runInOrder = pLimit(1);
  const closeStream = () => void response.destroy();

  function sendEvent(
    loadEvent: () => StreamEvent | Promise<StreamEvent | null>,
  ): void {
    runInOrder(async () => {
      const sseSession = await sseSessionCreation;
      const event = await loadEvent();
      if (event && sseSession.isConnected) sseSession.push(event);
      if (response.writableLength > MAX_BUFFERED_BYTES) closeStream();
    }).catch((error: unknown) => {
      context.logger.warn(
        { err: error },
        'Closing an event stream after a failed event',
      );
      closeStream();
    });
  }

  function sendHeartbeat(): void {
    sendEvent(() => ({
      type: 'heartbeat',
      serverTime: context.clock.now().toISOString(),
    }));
  }

  function handleMessage(message: BusMessage): void {
    if (message.topic === 'sessionEnded' && message.id === sessionId)
      closeStream();
    else sendEvent(() => loadStreamEvent(context, message));
  }

  const unsubscribe = context.bus.subscribe(accountId, {
    onMessage: handleMessage,
    onInterrupt: closeStream,
  });
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  sendHeartbeat();

  finished(response, () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
    runInOrder.clearQueue();
  });
}
