import { homedir } from 'node:os';
import { join } from 'node:path';

import { Command } from 'commander';

import { systemClock } from '../rig-protocol/clock.ts';
import { DEFAULT_NINA_URL, parseNinaUrl } from './addresses.ts';
import { createConsoleLogger } from './console-logger.ts';
import { importCalibration } from './import-calibration.ts';
import { pairConnector } from './pair-connector.ts';
import { startConnector } from './start-connector.ts';
import { getErrorMessage } from './support/errors.ts';
import { CONNECTOR_VERSION } from './version.ts';

const logger = createConsoleLogger();

const program = new Command('culmina-connector')
  .description('Connects N.I.N.A. on this PC to your Culmina server.')
  .version(CONNECTOR_VERSION)
  .option(
    '--nina-url <url>',
    "address of N.I.N.A.'s Advanced API",
    parseNinaUrl,
    DEFAULT_NINA_URL,
  )
  .option(
    '--state-directory <directory>',
    'where the pairing and the queues are kept',
    join(homedir(), '.culmina-connector'),
  )
  .configureHelp({ showGlobalOptions: true });

function getOptions() {
  return {
    ...program.opts<{ ninaUrl: string; stateDirectory: string }>(),
    clock: systemClock,
    logger,
  };
}

/** The listeners stay: without one, the lock's exit hook ends the process before it has closed. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

async function runConnector(): Promise<void> {
  const connector = await startConnector(getOptions());
  logger.info(
    'The connector is running. Keep this window open; Ctrl+C stops it.',
  );
  const isUnpaired = await Promise.race([
    connector.unpaired.then(() => true),
    waitForStopSignal().then(() => false),
  ]);
  await connector.close();
  if (isUnpaired) {
    throw new Error(
      'This rig was unpaired. Get a new pairing command from Settings in the Culmina app.',
    );
  }
}

program
  .command('run', { isDefault: true })
  .description('connect with the stored pairing')
  .action(runConnector);

program
  .command('pair')
  .description('pair this PC with your account, then keep running')
  .requiredOption('--server <url>', 'address of your Culmina server')
  .requiredOption('--code <code>', 'pairing code from Settings in the app')
  .action(async ({ server, code }: { server: string; code: string }) => {
    await pairConnector({ ...getOptions(), serverUrl: server, code });
    logger.info('Paired. From now on, start the connector without "pair".');
    await runConnector();
  });

program
  .command('import-calibration')
  .description(
    'add existing darks, flats and biases to your calibration library',
  )
  .argument('<directory>', 'searched with its subdirectories')
  .action(async (directory: string) => {
    const { importedCount, skippedCount } = await importCalibration({
      ...getOptions(),
      directory,
    });
    logger.info(`Done: ${importedCount} uploaded, ${skippedCount} skipped.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  program.error(getErrorMessage(error));
}
