import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import type { SessionTokens } from '../src/auth/auth.schemas.ts';
import { registerAccount } from '../src/auth/auth.service.ts';
import type { DatabaseContext } from '../src/context.ts';
import { createInvitation } from '../src/invitations/invitations.service.ts';

export type ApiClient = ReturnType<typeof supertest.agent>;

/** What the helpers need of a server, which may run in another process. */
export interface ServerAccess {
  context: DatabaseContext;
  url: string;
}

export interface TestAccount {
  id: string;
  email: string;
  password: string;
  tokens: SessionTokens;
  serverUrl: string;
  /** Sends requests with the account's access token. */
  api: ApiClient;
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const client = supertest.agent(serverUrl);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

export async function createTestAccount({
  context,
  url,
}: ServerAccess): Promise<TestAccount> {
  const email = `${randomUUID()}@example.org`;
  const password = randomUUID();
  const tokens = await registerAccount(context, {
    email,
    password,
    invitationCode: await createInvitation(context),
  });
  return {
    id: tokens.userId,
    email,
    password,
    tokens,
    serverUrl: url,
    api: createApiClient(url, tokens.accessToken),
  };
}
