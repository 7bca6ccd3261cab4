import { WebSocket } from 'ws';

import {
  CLOSE_CODES,
  type ConnectorMessage,
  MAX_SOCKET_MESSAGE_BYTES,
  RIG_SOCKET_PATH,
  type ServerMessage,
  serverMessageSchema,
} from '../../rig-protocol/messages.schemas.ts';
import { SOCKET_IDLE_TIMEOUT_MS } from '../../rig-protocol/timeouts.ts';
import type { Runtime } from '../connector.types.ts';
import type { Pairing } from '../state/pairing-file.ts';
import { getErrorMessage } from '../support/errors.ts';
import { waitForDelay } from '../support/trigger.ts';
import { createJsonSocket } from '../support/web-socket.ts';
import { retryUntilClosed } from './retry.ts';

export type CommandMessage = Extract<ServerMessage, { type: 'command' }>;

interface SocketHandlers {
  onOpen: () => void;
  onCommand: (message: CommandMessage) => void;
  onUnpaired: () => void;
}

/** The connection that carries commands and current state. It reconnects by itself. */
export class ServerSocket {
  private socket: WebSocket | null = null;
  private isUnpaired = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly pairing: Pairing,
  ) {}

  /** Drops the message while disconnected: `onOpen` sends the current state again. */
  sendMessage(message: ConnectorMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  async maintainConnection(handlers: SocketHandlers): Promise<void> {
    const { signal, timings } = this.runtime;
    while (!signal.aborted) {
      await retryUntilClosed(this.runtime, 'Connecting to the server', () =>
        this.runConnection(handlers),
      );
      if (this.isUnpaired) {
        handlers.onUnpaired();
        return;
      }
      await waitForDelay(timings.minRetryDelayMs, signal);
    }
  }

  private async runConnection(handlers: SocketHandlers): Promise<void> {
    const { logger, signal, timings } = this.runtime;
    const { serverUrl, rigToken } = this.pairing;
    const { socket, closed } = createJsonSocket(serverUrl + RIG_SOCKET_PATH, {
      headers: { authorization: `Bearer ${rigToken}` },
      handshakeTimeout: SOCKET_IDLE_TIMEOUT_MS,
      maxPayload: MAX_SOCKET_MESSAGE_BYTES,
      closeSignal: signal,
      onMessage: (message) => this.handleMessage(message, handlers),
    });
    this.socket = socket;
    socket.on('unexpected-response', (_request, { statusCode }) => {
      this.isUnpaired = statusCode === 401;
      socket.terminate();
    });
    socket.on('open', () => {
      logger.info(`Connected to ${serverUrl}.`);
      this.startHeartbeats(socket);
      handlers.onOpen();
    });

    const { code, error } = await closed;
    this.isUnpaired ||= code === CLOSE_CODES.unpaired;
    if (error && !this.isUnpaired) throw new Error(getErrorMessage(error));
    if (code === CLOSE_CODES.replaced) {
      logger.warn("Another connector is using this rig's pairing.");
      await waitForDelay(timings.maxRetryDelayMs, signal);
    }
  }

  private handleMessage(content: unknown, handlers: SocketHandlers): void {
    const message = serverMessageSchema.safeParse(content).data;
    if (!message) {
      this.runtime.logger.warn(
        'Ignored an unknown message from the server. Update the connector.',
      );
    } else if (message.type === 'command') {
      handlers.onCommand(message);
    }
  }

  private startHeartbeats(socket: WebSocket): void {
    const sendHeartbeat = () =>
      this.sendMessage({ type: 'heartbeat', uptimeMs: performance.now() });
    const heartbeatTimer = setInterval(
      sendHeartbeat,
      this.runtime.timings.heartbeatIntervalMs,
    );
    const idleTimer = setTimeout(
      () => socket.terminate(),
      SOCKET_IDLE_TIMEOUT_MS,
    );
    socket.on('message', () => idleTimer.refresh());
    socket.on('close', () => {
      clearInterval(heartbeatTimer);
      clearTimeout(idleTimer);
    });
    sendHeartbeat();
  }
}
