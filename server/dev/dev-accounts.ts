import DEV_ACCOUNTS from '../../dev/accounts.json' with { type: 'json' };
import { findCredentialsByEmail } from '../src/accounts/accounts.repository.ts';
import {
  deleteAccount,
  replacePassword,
} from '../src/accounts/accounts.service.ts';
import type { Credentials } from '../src/auth/auth.schemas.ts';
import { registerAccount } from '../src/auth/auth.service.ts';
import type { ServerContext } from '../src/context.ts';
import { executeStatement, queryOptionalRow } from '../src/database/queries.ts';
import { createInvitation } from '../src/invitations/invitations.service.ts';
import type { DevSettings } from './dev-settings.ts';

type ScenarioChoice = Pick<DevSettings, 'scenario' | 'framesDirectory'>;

interface ObserverAccount {
  accountId: string;
  /** True when an earlier start completed the scenario's seeding. */
  isSeeded: boolean;
}

/** Null for a replay, which needs a new account each time: the server stores a file only once. */
function getReusableScenario({
  scenario,
  framesDirectory,
}: ScenarioChoice): string | null {
  return framesDirectory ? null : scenario;
}

async function createAccount(
  context: ServerContext,
  credentials: Credentials,
): Promise<string> {
  const invitationCode = await createInvitation(context);
  return (await registerAccount(context, { ...credentials, invitationCode }))
    .userId;
}

/** Creates the accounts that are missing. An `observer` with another or an incomplete scenario is replaced. */
export async function prepareDevAccounts(
  context: ServerContext,
  choice: ScenarioChoice,
): Promise<ObserverAccount> {
  const { observer, empty } = DEV_ACCOUNTS;
  if (!(await findCredentialsByEmail(context.database, empty.email)))
    await createAccount(context, empty);

  const account = await findCredentialsByEmail(
    context.database,
    observer.email,
  );
  if (account) {
    const seededAccount = await queryOptionalRow(
      context.database,
      'select account_id from dev_stack.seeded_accounts where account_id = $1 and scenario = $2',
      [account.id, getReusableScenario(choice)],
    );
    if (seededAccount) return { accountId: account.id, isSeeded: true };
    await replacePassword(context, account.id, observer.password);
    await deleteAccount(context, account.id, observer.password);
  }
  return { accountId: await createAccount(context, observer), isSeeded: false };
}

export async function markAccountSeeded(
  { database }: ServerContext,
  accountId: string,
  choice: ScenarioChoice,
): Promise<void> {
  const scenario = getReusableScenario(choice);
  if (!scenario) return;
  await executeStatement(
    database,
    'insert into dev_stack.seeded_accounts values ($1, $2) on conflict do nothing',
    [accountId, scenario],
  );
}
