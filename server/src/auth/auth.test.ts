import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { createInvitation } from '../invitations/invitations.service.ts';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  REFRESH_TOKEN_LIFETIME_MS,
} from './auth.service.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function postPublic(path, body) {
  return createApiClient(server.url).post(path).send(body);
}

function postRegistration(fields) {
  return postPublic('/api/auth/register', {
    email: `${randomUUID()}@example.org`,
    password: 'a long password',
    ...fields,
  });
}

function postRefresh({ refreshToken }) {
  return postPublic('/api/auth/refresh', { refreshToken });
}

function getAccount({ accessToken }) {
  return createApiClient(server.url, accessToken).get('/api/account');
}

describe('registration', () => {
  it('signs the new account in', async () => {
    const invitationCode = await createInvitation(server.context);

    const { body: tokens } = await postRegistration({
      email: 'new@example.org',
      invitationCode,
    });

    expect((await getAccount(tokens)).body).toMatchObject({
      id: tokens.userId,
      email: 'new@example.org',
    });
  });

  it('accepts a code typed in lower case with spaces', async () => {
    const code = await createInvitation(server.context);

    const response = await postRegistration({
      invitationCode: code.toLowerCase().replaceAll('-', ' '),
    });

    expect(response.status).toBe(200);
  });

  it('refuses a used code', async () => {
    const invitationCode = await createInvitation(server.context);
    await postRegistration({ invitationCode });

    const response = await postRegistration({ invitationCode });

    expect(response.body.code).toBe('invalid_code');
  });

  it('keeps the code valid when the e-mail address is taken', async () => {
    const { email } = await createTestAccount(server);
    const invitationCode = await createInvitation(server.context);

    const response = await postRegistration({ email, invitationCode });

    expect(response.body.code).toBe('email_taken');
    expect((await postRegistration({ invitationCode })).status).toBe(200);
  });
});

describe('login', () => {
  it('ignores capitals and spaces around the e-mail address', async () => {
    const { id, email, password } = await createTestAccount(server);

    const response = await postPublic('/api/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(response.body.userId).toBe(id);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createTestAccount(server);

    const wrongPassword = await postPublic('/api/auth/login', {
      email,
      password: 'wrong',
    });
    const unknownAddress = await postPublic('/api/auth/login', {
      email: 'unknown@example.org',
      password: 'wrong',
    });

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});

describe('refresh', () => {
  it('replaces an expired access token', async () => {
    const { tokens } = await createTestAccount(server);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
    await getAccount(tokens).expect(401);

    const { body: newTokens } = await postRefresh(tokens);

    expect((await getAccount(newTokens)).status).toBe(200);
  });

  it('can be repeated when its reply was lost', async () => {
    const { tokens } = await createTestAccount(server);
    await postRefresh(tokens);

    const { body: newTokens } = await postRefresh(tokens);

    expect((await getAccount(newTokens)).status).toBe(200);
  });

  it('refuses the old token once the new ones are in use', async () => {
    const { tokens } = await createTestAccount(server);
    await getAccount((await postRefresh(tokens)).body);

    expect((await postRefresh(tokens)).status).toBe(401);
  });

  it('refuses an expired refresh token', async () => {
    const { tokens } = await createTestAccount(server);

    server.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

    expect((await postRefresh(tokens)).status).toBe(401);
  });
});

describe('logout', () => {
  it('revokes both tokens', async () => {
    const { api, tokens } = await createTestAccount(server);

    await api.post('/api/auth/logout');

    expect((await getAccount(tokens)).status).toBe(401);
    expect((await postRefresh(tokens)).status).toBe(401);
  });

  it("closes the session's event stream", async () => {
    const account = await createTestAccount(server);
    const stream = await openTestStream(account);

    await account.api.post('/api/auth/logout');

    await expect.poll(stream.isClosed).toBe(true);
  });
});
