import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import { handleAlignmentMessage } from '../devices/polar-alignment.ts';
import type { Rig, SocketPath } from '../rig.ts';
import { createApi } from './create-api.ts';
import { serializeEnvelope } from './envelope.ts';

export const LOOPBACK_HOST = '127.0.0.1';

const SOCKET_PATHS: SocketPath[] = ['/v2/socket', '/v2/tppa'];

interface RunningServer {
  port: number;
  dropSockets: () => void;
  close: () => Promise<void>;
}

function attachSocket(rig: Rig, path: SocketPath, socket: WebSocket): void {
  const sendMessage = (response: unknown) =>
    socket.send(serializeEnvelope(response, 'Socket'));
  rig.sockets.on(path, sendMessage);
  socket.on('close', () => rig.sockets.off(path, sendMessage));
  socket.on('error', () => socket.terminate());
  if (path === '/v2/tppa')
    socket.on('message', (message: Buffer) =>
      handleAlignmentMessage(rig, message.toString()),
    );
}

export async function startServer(
  rig: Rig,
  port: number,
): Promise<RunningServer> {
  const server = createServer(createApi(rig));
  const socketServer = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, stream, head) => {
    const path = SOCKET_PATHS.find((candidate) => candidate === request.url);
    if (path)
      socketServer.handleUpgrade(request, stream, head, (socket) =>
        attachSocket(rig, path, socket),
      );
    else stream.destroy();
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const closed = once(server, 'close');
  const dropSockets = () =>
    socketServer.clients.forEach((socket) => socket.terminate());
  return {
    port: (server.address() as AddressInfo).port,
    dropSockets,
    close: async () => {
      server.close().closeAllConnections();
      dropSockets();
      await closed;
    },
  };
}
