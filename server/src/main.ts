import { hasAccounts } from './accounts/accounts.repository.ts';
import { createInvitation } from './invitations/invitations.service.ts';
import { createLogger } from './logger.ts';
import { systemClock } from './rig-protocol/clock.ts';
import { startServer } from './server.ts';
import { parseSettings } from './settings.ts';
import { waitForShutdownSignal } from './shutdown-signal.ts';
import { exitOnStartupError } from './startup-error.ts';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({ settings, clock: systemClock, logger });
  logger.info({ host: settings.host, port: server.port }, 'Server started');

  if (!(await hasAccounts(server.context.database))) {
    console.log(
      `Create the first account in the app with the invitation code ${await createInvitation(server.context)}`,
    );
  }

  await waitForShutdownSignal();
  logger.info('Shutting down');
  await server.close();
}

await main().catch(exitOnStartupError);
