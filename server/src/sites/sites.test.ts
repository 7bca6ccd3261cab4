import { beforeAll, expect, it } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { adoptRigSite } from './sites.service.ts';

const SITE = { lat: 48, lon: 11, elevationM: 520, source: 'manual' };
const RIG_SITE = { lat: 33, lon: -116, elevationM: 1200 };

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

it('derives the time zone from the coordinates', async () => {
  const { api } = await createTestAccount(server);

  const response = await api.put('/api/site').send(SITE);

  expect(response.body.site.timeZone).toBe('Europe/Berlin');
});

it('stores longitude 0 as 0', async () => {
  const { api } = await createTestAccount(server);

  await api.put('/api/site').send({ ...SITE, lon: 0 });

  expect((await api.get('/api/site')).body.site.lon).toBe(0);
});

it('names the field and its limit when the latitude is out of range', async () => {
  const { api } = await createTestAccount(server);

  const response = await api.put('/api/site').send({ ...SITE, lat: 91 });

  expect(response.body.message).toMatch(/^lat: .*90/);
});

it("adopts the rig's site when the account has none", async () => {
  const { api, id } = await createTestAccount(server);

  await adoptRigSite(server.context, id, RIG_SITE);

  expect((await api.get('/api/site')).body.site).toMatchObject({
    ...RIG_SITE,
    source: 'rig',
  });
});

it("keeps the user's site when the rig reports another", async () => {
  const { api, id } = await createTestAccount(server);
  await api.put('/api/site').send(SITE);

  await adoptRigSite(server.context, id, RIG_SITE);

  expect((await api.get('/api/site')).body.site).toMatchObject(SITE);
});
