import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import type { ServerContext } from './context.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createPool } from './database/pool.ts';
import { createApp } from './http/app.ts';
import { createImagingEngine } from './imaging/engine.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { runMaintenance } from './jobs/maintenance.ts';
import { startPeriodicTask } from './jobs/periodic-task.ts';
import type { Clock } from './rig-protocol/clock.ts';
import { startRigSocketServer } from './rig-socket/rig-socket-server.ts';
import type { Settings } from './settings.ts';
import { createSkyImageStore } from './sky-image/sky-image-store.ts';
import { StartupError } from './startup-error.ts';
import { startMessageBus } from './stream/message-bus.ts';

/** Time that requests in progress get to finish at shutdown. */
const SHUTDOWN_TIMEOUT_MS = 5000;

/** Longer than the idle timeouts of usual clients and proxies, so that they never reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 310_000;

interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting work, then waits for requests and jobs in progress. */
  close: () => Promise<void>;
}

async function startListening(
  httpServer: Server,
  { host, port }: Settings,
): Promise<number> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${(error as Error).message}). Check HOST and PORT.`,
    );
  }
  return (httpServer.address() as AddressInfo).port;
}

async function stopListening(httpServer: Server): Promise<void> {
  const timer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

/** Migrates the database and starts the API, the rig socket, the job runner and maintenance. */
export async function startServer({
  settings,
  clock,
  logger,
  middleware = [],
}: ServerOptions): Promise<RunningServer> {
  const skyImages = await createSkyImageStore(settings, clock);
  await migrateDatabase(settings.databaseUrl);
  const pool = createPool(settings, logger);
  const bus = await startMessageBus(settings.databaseUrl, logger);
  const imaging = createImagingEngine({
    threadCount: settings.imagingThreadCount,
  });
  const context: ServerContext = {
    settings,
    clock,
    logger,
    database: pool,
    bus,
    imaging,
    skyImages,
  };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, middleware),
  );
  const stopRigSocketServer = startRigSocketServer(context, httpServer);
  const port = await startListening(httpServer, settings);
  const stopJobRunner = await startJobRunner(context);
  const stopMaintenance = startPeriodicTask(logger, () =>
    runMaintenance(context),
  );

  return {
    port,
    context,
    close: async () => {
      // Closing the bus ends the event streams, which would otherwise hold the HTTP server open.
      await Promise.all([
        stopListening(httpServer),
        bus.close(),
        stopRigSocketServer(),
        stopMaintenance(),
        stopJobRunner(),
      ]);
      await Promise.all([imaging.close(), skyImages.close()]);
      await pool.end();
    },
  };
}
