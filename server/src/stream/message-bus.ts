/** Carries messages between server processes, on PostgreSQL's LISTEN and NOTIFY. */
import { EventEmitter } from 'node:events';

import pg from 'pg';
import type { Logger } from 'pino';

import { CONNECTION_TIMEOUT_MS } from '../database/pool.ts';
import { type Database, executeStatement } from '../database/queries.ts';
import type { RecordEvent, RecordType } from './stream.schemas.ts';

const CHANNEL = 'culmina';
const RECONNECT_DELAY_MS = 500;
const INTERRUPTION = Symbol('interruption');

/** PostgreSQL's limit for the payload of NOTIFY. */
const MAX_PAYLOAD_BYTES = 7999;

export interface BusMessage {
  accountId: string;
  /** A record type announces that the record `id` changed or was deleted. */
  topic: RecordType | 'sessionEnded' | 'commandIssued' | 'rigConnectionChanged';
  /** Omitted for a record of which the account has only one. */
  id?: string;
  /** Saves each subscriber a query. Dropped from a message that would exceed MAX_PAYLOAD_BYTES. */
  record?: RecordEvent['record'];
}

interface BusSubscriber {
  onMessage: (message: BusMessage) => void;
  /** Called when messages may be missed: the LISTEN connection is down, or the bus has closed. */
  onInterrupt: () => void;
}

export interface MessageBus {
  /** Returns the function that ends the subscription. */
  subscribe: (accountId: string, subscriber: BusSubscriber) => () => void;
  close: () => Promise<void>;
}

export function encodeMessage(message: BusMessage): string {
  const payload = JSON.stringify(message);
  return Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES
    ? JSON.stringify({ ...message, record: undefined })
    : payload;
}

/** Builds the select that publishes `placeholder`, an array of encoded messages, in order. */
export function buildPublishSql(placeholder: string): string {
  return `select pg_notify('${CHANNEL}', unnest(${placeholder}::text[]))`;
}

/** Inside a transaction, `messages` are delivered at commit. */
export async function publishMessages(
  database: Database,
  messages: BusMessage[],
): Promise<void> {
  await executeStatement(database, buildPublishSql('$1'), [
    messages.map(encodeMessage),
  ]);
}

export function publishMessage(
  database: Database,
  message: BusMessage,
): Promise<void> {
  return publishMessages(database, [message]);
}

export async function startMessageBus(
  databaseUrl: string,
  logger: Logger,
): Promise<MessageBus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let isListening = false;
  let isClosed = false;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logConnectionError(error: unknown): void {
    logger.warn({ err: error }, 'LISTEN connection failed');
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    const message = JSON.parse(payload) as BusMessage;
    emitter.emit(message.accountId, message);
  }

  function handleConnectionEnd(): void {
    isListening = false;
    emitter.emit(INTERRUPTION);
    if (!isClosed)
      reconnectTimer = setTimeout(
        () => void startListening().catch(logConnectionError),
        RECONNECT_DELAY_MS,
      );
  }

  async function startListening(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client
      .on('error', logConnectionError)
      .on('notification', handleNotification)
      .once('end', handleConnectionEnd);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    isListening = true;
  }

  await startListening();
  return {
    subscribe: (accountId, { onMessage, onInterrupt }) => {
      emitter.on(accountId, onMessage).on(INTERRUPTION, onInterrupt);
      if (!isListening) setImmediate(onInterrupt);
      return () =>
        emitter.off(accountId, onMessage).off(INTERRUPTION, onInterrupt);
    },
    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
