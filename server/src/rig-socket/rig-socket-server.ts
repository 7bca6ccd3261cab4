import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { getBearerToken } from '../http/bearer-token.ts';
import {
  MAX_SOCKET_MESSAGE_BYTES,
  RIG_SOCKET_PATH,
} from '../rig-protocol/messages.schemas.ts';
import { authenticateRig } from '../rigs/pairing.service.ts';
import { type RigIdentity, serveRigConnection } from './rig-connection.ts';

/** Accepts connectors' sockets on `httpServer`. The returned function closes them and waits until that is stored. */
export function startRigSocketServer(
  context: ServerContext,
  httpServer: Server,
): () => Promise<void> {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: RIG_SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  const connections = new Set<Promise<void>>();

  function addConnection(identity: RigIdentity, socket: WebSocket): void {
    const connection = serveRigConnection(context, identity, socket)
      .catch((error: unknown) =>
        context.logger.warn(
          { err: error, accountId: identity.accountId },
          'Storing a rig disconnection failed',
        ),
      )
      .finally(() => connections.delete(connection));
    connections.add(connection);
  }

  async function handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    stream.on('error', () => stream.destroy());
    try {
      const rigToken = getBearerToken(request);
      const { accountId } = await authenticateRig(context, rigToken);
      socketServer.handleUpgrade(request, stream, head, (socket) =>
        addConnection({ accountId, rigToken }, socket),
      );
    } catch (error) {
      const status = error instanceof ApiError ? error.status : 500;
      context.logger.info({ err: error, status }, 'Refused a rig socket');
      stream.end(
        `HTTP/1.1 ${status} ${String(STATUS_CODES[status])}\r\nConnection: close\r\n\r\n`,
        () => stream.destroy(),
      );
    }
  }

  httpServer.on(
    'upgrade',
    (request, stream, head) => void handleUpgrade(request, stream, head),
  );

  return async () => {
    socketServer.close();
    for (const socket of socketServer.clients) socket.terminate();
    await Promise.all(connections);
  };
}
