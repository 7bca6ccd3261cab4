import { beforeAll, expect, it } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';

let api;

beforeAll(async () => {
  const server = await startTestServer();
  ({ api } = await createTestAccount(server));
  return server.close;
});

it('returns the same object by search and by id', async () => {
  const search = await api.get('/api/catalog').query({ q: 'Flying Bat' });
  const lookup = await api.get('/api/catalog/Sh2-129').expect(200);

  expect(search.body[0]).toEqual(lookup.body);
});

it('returns no results for an empty query', async () => {
  const response = await api.get('/api/catalog?q=');

  expect(response.body).toEqual([]);
});

it('rejects a query of 10,000 characters', async () => {
  const response = await api
    .get('/api/catalog')
    .query({ q: 'm'.repeat(10_000) });

  expect(response.status).toBe(400);
});

it('answers 404 for an unknown id', async () => {
  const response = await api.get('/api/catalog/M111');

  expect(response.status).toBe(404);
});
