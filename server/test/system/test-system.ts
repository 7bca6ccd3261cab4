import { onTestFinished, vi } from 'vitest';

import { createAdjustableClock } from '../../dev/adjustable-clock.ts';
import { type RigOptions, startSimulatedRig } from '../../dev/simulated-rig.ts';
import type { ServerContext } from '../../src/context.ts';
import { createPool } from '../../src/database/pool.ts';
import { createLogger } from '../../src/logger.ts';
import { parseSettings } from '../../src/settings.ts';
import { allocateClosedPort, getLoopbackUrl } from '../loopback.ts';
import {
  buildAndromedaSequence,
  startSimulatedNight,
  waitForRigState,
} from '../simulated-night.ts';
import { startTcpProxy } from '../tcp-proxy.ts';
import { createTemporaryDirectory } from '../temporary-directory.ts';
import { createTestAccount } from '../test-account.ts';
import { createSequence } from '../test-capture.ts';
import { createTestDatabase } from '../test-database.ts';
import { startTestServer, TEST_START_TIME } from '../test-server.ts';
import { type Program, startProgram } from './start-program.ts';

// A system test starts several processes, and some wait for the server's own timeouts.
vi.setConfig({ testTimeout: 300_000 });

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;

/** The test's own access to what its server processes share. */
type SharedContext = Pick<
  ServerContext,
  'settings' | 'clock' | 'logger' | 'database'
>;

async function createSharedContext(): Promise<SharedContext> {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const settings = parseSettings({
    HOST: '127.0.0.1',
    PORT: String(await allocateClosedPort()),
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '3',
    DATA_DIRECTORY: await createTemporaryDirectory(),
    DISK_RESERVE_GB: '0',
    IMAGING_THREAD_COUNT: '1',
    // Faults make the server log errors.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  });
  const logger = createLogger(settings.logLevel);
  const database = createPool(settings, logger);
  onTestFinished(() => database.end());
  return {
    settings,
    logger,
    database,
    clock: createAdjustableClock(TEST_START_TIME),
  };
}

function killAfterTest(program: Program): Program {
  onTestFinished(program.kill);
  return program;
}

/** Creates an account whose simulated rig reaches the server on `port` through `link`. */
async function attachRig(
  context: SharedContext,
  port: number,
  rigOptions: RigOptions = {},
) {
  const { clock } = context;
  const account = await createTestAccount({
    context,
    url: getLoopbackUrl(port),
  });
  const link = await startTcpProxy(port);
  onTestFinished(link.close);
  const rig = await startSimulatedRig(
    { context, serverUrl: link.url, accountId: account.id },
    { timeScale: Infinity, ...rigOptions },
  );
  onTestFinished(rig.close);
  const { simulator, stateDirectory } = rig;

  return {
    context,
    account,
    link,
    rig,
    simulator,
    /** Replaces the rig's in-process connector with a process that can be killed. */
    startConnectorProcess: async () => {
      await rig.stopConnector();
      await waitForRigState(account, 'offline');
      const program = killAfterTest(
        await startProgram('connector', clock, {
          stateDirectory,
          ninaUrl: simulator.url,
        }),
      );
      await waitForRigState(account, 'online');
      return program;
    },
  };
}

/** Starts the server, the connector and the simulator in the test's process. Everything ends with the test. */
export async function startTestSystem(rigOptions?: RigOptions) {
  const server = await startTestServer();
  onTestFinished(server.close);
  return attachRig(server.context, server.port, rigOptions);
}

/** As `startTestSystem`, but with the server in a child process. */
export async function startProcessSystem() {
  const context = await createSharedContext();
  const { settings, clock } = context;
  const startServerProcess = async (port = settings.port) =>
    killAfterTest(await startProgram('server', clock, { ...settings, port }));
  const serverProcess = await startServerProcess();
  return {
    ...(await attachRig(context, settings.port)),
    serverProcess,
    startServerProcess,
  };
}

/** Sends a sequence of `frameCount` exposures, which last until the test releases them. */
export async function startNight(
  { account, simulator }: TestSystem,
  frameCount: number,
) {
  const sequence = buildAndromedaSequence([
    { filter: 'L', exposureSec: 60, count: frameCount, gain: 100 },
  ]);
  return startSimulatedNight(
    account,
    simulator,
    await createSequence(account, sequence),
  );
}
