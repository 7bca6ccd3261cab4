import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';
import type { WebSocket } from 'ws';

import { hashToken } from '../auth/secrets.ts';
import { claimCommand } from '../commands/commands.repository.ts';
import type { ServerContext } from '../context.ts';
import {
  CLOSE_CODES,
  type ConnectorMessage,
  connectorMessageSchema,
  type ServerMessage,
} from '../rig-protocol/messages.schemas.ts';
import {
  COMMAND_DELIVERY_TIMEOUT_MS,
  SOCKET_IDLE_TIMEOUT_MS,
} from '../rig-protocol/timeouts.ts';
import { findConnectionByToken } from '../rigs/rigs.repository.ts';
import { connectRig, disconnectRig } from '../rigs/rigs.service.ts';
import type { BusMessage } from '../stream/message-bus.ts';
import { saveConnectorMessage } from './connector-messages.ts';
import { createUptimeEstimator } from './uptime-estimator.ts';

/** A connector that sends faster than the database stores is disconnected at this backlog. */
const MAX_PENDING_MESSAGE_COUNT = 200;

export interface RigIdentity {
  accountId: string;
  rigToken: string;
}

/** An invalid message is dropped, so that one odd reading does not cut off the rig's commands. */
function parseConnectorMessage(
  { logger }: ServerContext,
  data: Buffer,
): ConnectorMessage | null {
  try {
    return connectorMessageSchema.parse(JSON.parse(data.toString()));
  } catch (error) {
    logger.warn({ err: error }, 'Dropped an invalid connector message');
    return null;
  }
}

/** Stores the connector's messages and delivers its commands. Resolves once `socket` has closed. */
export async function serveRigConnection(
  context: ServerContext,
  { accountId, rigToken }: RigIdentity,
  socket: WebSocket,
): Promise<void> {
  const connection = { accountId, connectionId: randomUUID() };
  const uptimeEstimator = createUptimeEstimator();
  const runInOrder = pLimit(1);
  const idleTimer = setTimeout(
    () => socket.terminate(),
    SOCKET_IDLE_TIMEOUT_MS,
  );

  function sendMessage(message: ServerMessage): void {
    socket.send(JSON.stringify(message));
  }

  /** The connector reconnects and sends its whole state again. */
  function terminateOnError(error: unknown): void {
    context.logger.warn(
      { err: error, accountId },
      'Closing a rig socket after an error',
    );
    socket.terminate();
  }

  async function deliverCommand(commandId: string): Promise<void> {
    const uptimeMs = uptimeEstimator.estimateUptimeMs();
    const command = await claimCommand(context.database, connection, commandId);
    if (!command) return;
    const expiresAtUptimeMs =
      uptimeMs - command.ageMs + COMMAND_DELIVERY_TIMEOUT_MS;
    sendMessage({
      type: 'command',
      commandId,
      expiresAtUptimeMs,
      request: command.request,
    });
  }

  /** Asks the database, because the bus message may be older than this connection. */
  async function closeIfSuperseded(): Promise<void> {
    const current = await findConnectionByToken(
      context.database,
      hashToken(rigToken),
    );
    if (!current) socket.close(CLOSE_CODES.unpaired);
    else if (current.connectionId !== connection.connectionId)
      socket.close(CLOSE_CODES.replaced);
  }

  function handleBusMessage({ topic, id }: BusMessage): void {
    if (topic === 'commandIssued' && id)
      deliverCommand(id).catch(terminateOnError);
    if (topic === 'rigConnectionChanged')
      runInOrder(closeIfSuperseded).catch(terminateOnError);
  }

  function handleSocketMessage(data: Buffer): void {
    const message = parseConnectorMessage(context, data);
    if (!message || socket.readyState !== socket.OPEN) return;
    if (message.type === 'heartbeat') {
      idleTimer.refresh();
      uptimeEstimator.addSample(message.uptimeMs);
      sendMessage({ type: 'heartbeat' });
    }
    runInOrder(() => saveConnectorMessage(context, connection, message)).catch(
      terminateOnError,
    );
    if (runInOrder.pendingCount > MAX_PENDING_MESSAGE_COUNT) socket.terminate();
  }

  const unsubscribe = context.bus.subscribe(accountId, {
    onMessage: handleBusMessage,
    onInterrupt: () => socket.terminate(),
  });
  runInOrder(() => connectRig(context, connection)).catch(terminateOnError);
  socket.on('message', handleSocketMessage).on('error', terminateOnError);

  await new Promise((resolve) => socket.once('close', resolve));
  unsubscribe();
  clearTimeout(idleTimer);
  await runInOrder(() => disconnectRig(context, connection));
}
