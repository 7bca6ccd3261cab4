import { Command } from 'commander';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';

import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createOperatorCommands } from './operator.commands.ts';

const CODE_PATTERN = /[0-9A-Z]{4}(-[0-9A-Z]{4})+/;

let server;
let api;

beforeAll(async () => {
  server = await startTestServer({ settings: { accessRequestsEnabled: true } });
  api = createApiClient(server.url);
  vi.stubEnv('DATABASE_URL', server.context.settings.databaseUrl);
  return server.close;
});

afterEach(() => vi.restoreAllMocks());

async function runCommand(...commandArguments) {
  const logSpy = vi.spyOn(console, 'log').mockReturnValue();
  const program = new Command();
  for (const command of createOperatorCommands()) program.addCommand(command);
  await program.parseAsync(commandArguments, { from: 'user' });
  return logSpy.mock.lastCall[0];
}

function registerWithOutput(email, output) {
  const [invitationCode] = CODE_PATTERN.exec(output);
  return api
    .post('/api/auth/register')
    .send({ email, password: 'a long password', invitationCode });
}

it('prints an invitation code that creates an account', async () => {
  const output = await runCommand('invite');

  expect((await registerWithOutput('invited@example.org', output)).status).toBe(
    200,
  );
});

it('lists an access request with its control characters escaped', async () => {
  await api
    .post('/api/access-requests')
    .send({ email: 'listed@example.org', message: 'Hello\u001b[2J' });

  const output = await runCommand('list-access-requests');

  expect(output).toContain(String.raw`listed@example.org  "Hello\u001b[2J"`);
});

it('turns an access request into an invitation code', async () => {
  await api.post('/api/access-requests').send({ email: 'granted@example.org' });

  const output = await runCommand('grant-access', 'Granted@example.org');

  expect((await registerWithOutput('granted@example.org', output)).status).toBe(
    200,
  );
  expect(await runCommand('list-access-requests')).not.toContain(
    'granted@example.org',
  );
});

it('prints a new password that signs in', async () => {
  const { email } = await createTestAccount(server);

  const [password] = CODE_PATTERN.exec(
    await runCommand('reset-password', email),
  );

  expect(
    (await api.post('/api/auth/login').send({ email, password })).status,
  ).toBe(200);
});

it('ends existing sessions at a password reset', async () => {
  const account = await createTestAccount(server);

  await runCommand('reset-password', account.email);

  expect((await account.api.get('/api/account')).status).toBe(401);
});
