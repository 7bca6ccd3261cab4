import { beforeAll, expect, it } from 'vitest';

import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import { connectTestRig } from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createLogger } from '../logger.ts';
import { MAX_ATTEMPT_COUNT } from './rate-limit.ts';

const logLines = [];
let server;
let api;

beforeAll(async () => {
  const logger = createLogger('debug', {
    write: (line) => logLines.push(line),
  });
  server = await startTestServer({
    logger,
    settings: { accessRequestsEnabled: true },
  });
  api = createApiClient(server.url);
  return server.close;
});

it('identifies itself without a token', async () => {
  const response = await api.get('/api/health');

  expect(response.body).toMatchObject({
    service: 'culmina',
    apiVersion: 1,
    accessRequestsEnabled: true,
  });
});

it('answers an unknown path with a JSON error', async () => {
  expect((await api.get('/api/unknown')).body.code).toBe('not_found');
});

it('answers malformed JSON with 400', async () => {
  const response = await api
    .post('/api/auth/refresh')
    .type('json')
    .send('{"refreshToken":');

  expect(response.status).toBe(400);
});

it('answers an oversized body with 413', async () => {
  const response = await api
    .post('/api/auth/refresh')
    .send({ refreshToken: 'x'.repeat(1_000_000) });

  expect(response.status).toBe(413);
});

it('refuses a NUL character, which PostgreSQL cannot store', async () => {
  const account = await createTestAccount(server);

  const response = await account.api
    .put('/api/site')
    .send({ lat: 48, lon: 11, elevationM: 0, source: 'gps', name: 'a\0b' });

  expect(response.body.message).toBe('name: Contains an invalid character');
});

it('logs no password or token', async () => {
  const account = await createTestAccount(server);

  const { body: tokens } = await api
    .post('/api/auth/login')
    .send({ email: account.email, password: account.password });
  await api
    .post('/api/auth/login')
    .type('json')
    .send(`{"password":"${account.password}"`);
  const { rigToken } = await connectTestRig(account);

  const log = logLines.join('');
  const secrets = [
    account.password,
    account.tokens.accessToken,
    tokens.refreshToken,
    rigToken,
  ];
  expect(log).toContain('/api/auth/login');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

it.each([
  ['/api/auth/login', { email: 'unknown@example.org', password: 'wrong' }],
  [
    '/api/auth/register',
    {
      email: 'unknown@example.org',
      password: 'a long password',
      invitationCode: 'wrong',
    },
  ],
  ['/api/connector/pair', { code: 'wrong' }],
  ['/api/access-requests', { email: 'unknown@example.org' }],
])('limits attempts on %s', async (path, body) => {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++)
    await api.post(path).send(body);

  const response = await api.post(path).send(body);

  expect(response.status).toBe(429);
});
