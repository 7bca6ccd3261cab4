import { once } from 'node:events';
import { createServer } from 'node:net';

import { StartupError } from '../src/startup-error.ts';
import type { DevSettings } from './dev-settings.ts';
import { LOOPBACK_HOST } from './simulator/api/start-server.ts';

async function checkPort(
  host: string,
  port: number,
  settingName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot use port ${port} (${(error as Error).message}). Stop the program that uses it, or set ${settingName}.`,
    );
  }
  await once(server.close(), 'close');
}

/** Throws a StartupError for a busy port, before anything is changed under a dev stack that already runs. */
export async function checkPorts({
  server,
  simulatorPort,
}: DevSettings): Promise<void> {
  await checkPort(server.host, server.port, 'PORT');
  await checkPort(LOOPBACK_HOST, simulatorPort, 'NINA_SIMULATOR_PORT');
}
