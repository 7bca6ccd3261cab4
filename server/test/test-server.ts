import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import {
  type AdjustableClock,
  createAdjustableClock,
} from '../dev/adjustable-clock.ts';
import { createLogger } from '../src/logger.ts';
import { type RunningServer, startServer } from '../src/server.ts';
import { parseSettings, type Settings } from '../src/settings.ts';
import { createTestDatabase } from './test-database.ts';

/** A dark autumn evening at latitude 48, longitude 11. */
export const TEST_START_TIME = new Date('2026-10-10T20:00:00Z');

export interface TestServerOptions {
  settings?: Partial<Settings>;
  startTime?: Date;
  logger?: Logger;
  middleware?: RequestHandler[];
}

export interface TestServer extends RunningServer {
  url: string;
  clock: AdjustableClock;
}

/** Starts the real server on loopback, with a database and a data directory that `close` deletes. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'culmina-test-'));
  const defaultSettings = parseSettings({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    DATA_DIRECTORY: dataDirectory,
    DISK_RESERVE_GB: '0',
    HOST: '127.0.0.1',
    PORT: '0',
    IMAGING_THREAD_COUNT: '1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  });
  const settings = { ...defaultSettings, ...options.settings };
  const clock = createAdjustableClock(options.startTime ?? TEST_START_TIME);
  const logger = options.logger ?? createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    clock,
    logger,
    middleware: options.middleware,
  });

  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    clock,
    close: async () => {
      await server.close();
      await database.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
