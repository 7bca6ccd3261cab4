/** The dev stack: the server, the N.I.N.A. simulator and a connector, with the test accounts and their scenario. */
import { once } from 'node:events';

import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { waitForShutdownSignal } from '../src/shutdown-signal.ts';
import { exitOnStartupError } from '../src/startup-error.ts';
import { formatBanner } from './banner.ts';
import { checkPorts } from './check-ports.ts';
import { claimDevDatabase } from './claim-database.ts';
import { connectorBundler } from './connector-bundler.ts';
import { parseDevSettings } from './dev-settings.ts';
import { previewCors } from './preview-cors.ts';
import { openScenario } from './scenario/open-scenario.ts';
import { runScenario } from './scenario/run-scenario.ts';
import { createScenarioClock } from './scenario/scenario-clock.ts';

async function main(): Promise<void> {
  const settings = parseDevSettings(process.env);
  await checkPorts(settings);
  await claimDevDatabase(settings.server.databaseUrl);

  // The IPC channel exists when the root project's `npm run dev` is the parent, and closes with it.
  const shutdownRequest = Promise.race([
    waitForShutdownSignal(),
    once(process, 'disconnect'),
  ]);
  const clock = createScenarioClock();
  const server = await startServer({
    settings: settings.server,
    clock,
    logger: createLogger(settings.server.logLevel),
    middleware: [previewCors, connectorBundler, clock.middleware],
  });
  const scenario = await openScenario(server, clock, settings);
  console.log(formatBanner(server, scenario.rig.simulator.url));
  process.send?.(server.port);

  await Promise.race([
    shutdownRequest,
    runScenario(scenario).then(() => shutdownRequest),
  ]);
  await scenario.rig.close();
  await server.close();
  // An interrupted seeding may still be waiting.
  process.exit();
}

await main().catch(exitOnStartupError);
