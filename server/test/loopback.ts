import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

import { LOOPBACK_HOST } from '../dev/simulator/api/start-server.ts';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Makes `server` listen on a free loopback port, and returns that port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns a loopback port on which nothing listens. */
export async function allocateClosedPort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}
