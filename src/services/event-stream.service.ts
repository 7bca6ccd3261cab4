import type { StreamEvent } from '@/api/types.gen';
import { getNowMs, useConnectionStore } from '@/stores/connection.store';

import {
  readEventStream,
  type StreamSource,
} from './event-stream-reader.service';

const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 10_000];
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** Two of the server's 15 s heartbeats, and a margin. */
const HEARTBEAT_TIMEOUT_MS = 35_000;
/** A smaller change of the clock offset is network jitter. */
const CLOCK_TOLERANCE_MS = 2000;

interface StreamListener {
  /** Events that were sent before this moment are lost; refetch instead. */
  onOpen: () => void;
  onEvent: (event: StreamEvent) => void;
}

export interface EventStream {
  /** Connects now, replacing any connection, and reconnects until `closeConnection`. */
  openConnection: () => void;
  closeConnection: () => void;
  /** Returns the unsubscribe function. */
  addListener: (listener: StreamListener) => () => void;
}

const recordContact = (event: StreamEvent) => {
  if (
    event.type === 'heartbeat' &&
    Math.abs(Date.parse(event.serverTime) - getNowMs()) > CLOCK_TOLERANCE_MS
  ) {
    useConnectionStore.setState({
      clockOffsetMs: Date.parse(event.serverTime) - Date.now(),
    });
  }
  useConnectionStore.setState({ lastContactMs: getNowMs() });
};

export const createEventStream = (source: StreamSource): EventStream => {
  const listeners = new Set<StreamListener>();
  let connection: AbortController | undefined;
  // The watchdog while connected, and the backoff while not.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const restartTimer = (onTimeout: () => void, delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
  };

  const closeConnection = () => {
    clearTimeout(timer);
    connection?.abort();
  };

  const handleOpen = () => {
    failureCount = 0;
    useConnectionStore.setState(({ connectionCount }) => ({
      isOffline: false,
      connectionCount: connectionCount + 1,
    }));
    listeners.forEach((listener) => listener.onOpen());
  };

  const handleDrop = () => {
    closeConnection();
    useConnectionStore.setState({ isOffline: true });
    restartTimer(
      openConnection,
      RECONNECT_DELAYS_MS[failureCount] ?? MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
  };

  const openConnection = () => {
    closeConnection();
    connection = new AbortController();
    const { signal } = connection;
    let hasOpened = false;

    const handleEvent = (event: StreamEvent) => {
      restartTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
      recordContact(event);
      if (!hasOpened) handleOpen();
      hasOpened = true;
      listeners.forEach((listener) => listener.onEvent(event));
    };
    const handleEnd = () => {
      if (!signal.aborted) handleDrop();
    };

    restartTimer(handleDrop, CONNECT_TIMEOUT_MS);
    readEventStream(source, signal, handleEvent).then(handleEnd, handleEnd);
  };

  return {
    openConnection,
    closeConnection,
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
