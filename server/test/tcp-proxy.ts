import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

import { LOOPBACK_HOST } from '../dev/simulator/api/start-server.ts';
import { getLoopbackUrl, listenOnFreePort } from './loopback.ts';

export interface TcpProxy {
  url: string;
  /** Destroys every connection, and each new one until `reconnect`. */
  disconnect: () => void;
  reconnect: () => void;
  /**
   * Stops forwarding on the next connection that carries text matching `pattern`.
   * Resolves at that moment, with a function that resumes the forwarding.
   */
  stallAt: (pattern: RegExp) => Promise<() => void>;
  close: () => Promise<void>;
}

interface StallRequest {
  pattern: RegExp;
  onStall: (resumeForwarding: () => void) => void;
}

/** Starts a loopback proxy to `targetPort`: a network link that a test can break. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const clients = new Set<Socket>();
  let isConnected = true;
  let stallRequest: StallRequest | null = null;

  const createStallFilter = () =>
    new Transform({
      transform: (chunk: Buffer, _encoding, callback) => {
        const forwardChunk = () => callback(null, chunk);
        if (stallRequest?.pattern.test(chunk.toString('latin1'))) {
          stallRequest.onStall(forwardChunk);
          stallRequest = null;
        } else forwardChunk();
      },
    });
  const server = createServer({ noDelay: true }, (client) => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    clients.add(client);
    const target = connect({
      port: targetPort,
      host: LOOPBACK_HOST,
      noDelay: true,
    });
    pipeline(
      client,
      createStallFilter(),
      target,
      createStallFilter(),
      client,
      () => clients.delete(client),
    );
  });
  const disconnectClients = () => {
    isConnected = false;
    for (const client of clients) client.destroy();
  };

  return {
    url: getLoopbackUrl(await listenOnFreePort(server)),
    disconnect: disconnectClients,
    reconnect: () => {
      isConnected = true;
    },
    stallAt: (pattern) =>
      new Promise((onStall) => {
        stallRequest = { pattern, onStall };
      }),
    close: async () => {
      disconnectClients();
      await once(server.close(), 'close');
    },
  };
}
