import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import { beforeAll, describe, expect, it } from 'vitest';

import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import { connectTestRig } from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { getAccountDirectory } from './account-directory.ts';

const newPassword = 'another long password';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function postLogin(email, password) {
  return createApiClient(server.url)
    .post('/api/auth/login')
    .send({ email, password });
}

describe('password change', () => {
  it('replaces the password', async () => {
    const { api, email, password } = await createTestAccount(server);

    await api
      .post('/api/account/password')
      .send({ currentPassword: password, newPassword });

    expect((await postLogin(email, password)).status).toBe(401);
    expect((await postLogin(email, newPassword)).status).toBe(200);
  });

  it('signs out only the other sessions', async () => {
    const { api, email, password } = await createTestAccount(server);
    const otherApi = createApiClient(
      server.url,
      (await postLogin(email, password)).body.accessToken,
    );

    await api
      .post('/api/account/password')
      .send({ currentPassword: password, newPassword });

    expect((await otherApi.get('/api/account')).status).toBe(401);
    expect((await api.get('/api/account')).status).toBe(200);
  });

  it('needs the current password', async () => {
    const { api } = await createTestAccount(server);

    const response = await api
      .post('/api/account/password')
      .send({ currentPassword: 'wrong', newPassword });

    expect(response.body.code).toBe('wrong_password');
  });
});

describe('account deletion', () => {
  it('needs the password', async () => {
    const { api } = await createTestAccount(server);

    const response = await api
      .post('/api/account/delete')
      .send({ password: 'wrong' });

    expect(response.body.code).toBe('wrong_password');
  });

  it('removes the login', async () => {
    const { api, email, password } = await createTestAccount(server);

    await api.post('/api/account/delete').send({ password });

    expect((await postLogin(email, password)).status).toBe(401);
  });

  it("deletes the account's files", async () => {
    const { api, id, password } = await createTestAccount(server);
    const accountDirectory = getAccountDirectory(server.context.settings, id);
    await mkdir(accountDirectory, { recursive: true });

    await api.post('/api/account/delete').send({ password });

    await expect.poll(() => existsSync(accountDirectory)).toBe(false);
  });

  it("closes the rig's socket", async () => {
    const account = await createTestAccount(server);
    const { socket } = await connectTestRig(account);

    await account.api
      .post('/api/account/delete')
      .send({ password: account.password });

    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });
});

it('refuses an access request unless the operator enabled them', async () => {
  const response = await createApiClient(server.url)
    .post('/api/access-requests')
    .send({ email: 'new@example.org' });

  expect(response.body.message).toBe(
    'This server does not take access requests.',
  );
});
