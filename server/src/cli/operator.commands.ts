import { Command } from 'commander';

import { findCredentialsByEmail } from '../accounts/accounts.repository.ts';
import { replacePassword } from '../accounts/accounts.service.ts';
import { emailSchema } from '../auth/auth.schemas.ts';
import { generateCode } from '../auth/secrets.ts';
import type { DatabaseContext } from '../context.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { createPool } from '../database/pool.ts';
import { runInTransaction } from '../database/transaction.ts';
import {
  deleteAccessRequest,
  listAccessRequests,
} from '../invitations/invitations.repository.ts';
import {
  createInvitation,
  INVITATION_LIFETIME_DAYS,
} from '../invitations/invitations.service.ts';
import { createLogger } from '../logger.ts';
import { systemClock } from '../rig-protocol/clock.ts';
import { parseSettings } from '../settings.ts';
import { exitOnStartupError, StartupError } from '../startup-error.ts';

const PASSWORD_GROUP_COUNT = 4;

function parseEmail(text: string): string {
  const email = emailSchema.safeParse(text).data;
  if (!email) throw new StartupError(`"${text}" is not an e-mail address.`);
  return email;
}

async function createInvitationText(context: DatabaseContext): Promise<string> {
  return `Invitation code: ${await createInvitation(context)} (single use, valid for ${INVITATION_LIFETIME_DAYS} days)`;
}

async function formatAccessRequests({
  database,
}: DatabaseContext): Promise<string> {
  const accessRequests = await listAccessRequests(database);
  // Quoting keeps a stranger's control characters out of the operator's terminal.
  const lines = accessRequests.map(
    ({ createdAt, email, message }) =>
      `${createdAt}  ${email}  ${JSON.stringify(message)}`,
  );
  return lines.join('\n') || 'No access requests.';
}

async function grantAccess(
  context: DatabaseContext,
  email: string,
): Promise<string> {
  const hasRequest = await deleteAccessRequest(context.database, email);
  if (!hasRequest) throw new StartupError(`No access request from ${email}.`);
  return `${await createInvitationText(context)}\nSend it to ${email}.`;
}

async function resetPassword(
  context: DatabaseContext,
  email: string,
): Promise<string> {
  const account = await findCredentialsByEmail(context.database, email);
  if (!account) throw new StartupError(`No account for ${email}.`);
  const password = generateCode(PASSWORD_GROUP_COUNT);
  await replacePassword(context, account.id, password);
  return `New password: ${password}\nEvery session of ${email} is signed out.`;
}

async function printDatabaseResult(
  execute: (context: DatabaseContext) => Promise<string>,
): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const pool = createPool(settings, createLogger(settings.logLevel));
  try {
    console.log(
      await runInTransaction<DatabaseContext, string>(
        { database: pool, clock: systemClock },
        execute,
      ),
    );
  } finally {
    await pool.end();
  }
}

function runOperatorCommand(
  execute: (context: DatabaseContext) => Promise<string>,
): Promise<void> {
  return printDatabaseResult(execute).catch(exitOnStartupError);
}

export function createOperatorCommands(): Command[] {
  return [
    new Command('invite')
      .description('create an invitation code')
      .action(() => runOperatorCommand(createInvitationText)),
    new Command('list-access-requests')
      .description('list the people who asked for access')
      .action(() => runOperatorCommand(formatAccessRequests)),
    new Command('grant-access')
      .description('turn an access request into an invitation code')
      .argument('<email>')
      .action((email: string) =>
        runOperatorCommand((context) =>
          grantAccess(context, parseEmail(email)),
        ),
      ),
    new Command('reset-password')
      .description('give an account a new random password')
      .argument('<email>')
      .action((email: string) =>
        runOperatorCommand((context) =>
          resetPassword(context, parseEmail(email)),
        ),
      ),
  ];
}
