import { beforeAll, beforeEach, expect, it } from 'vitest';

import { createTestObserver, getJson } from '../../test/test-capture.ts';
import { startTestServer } from '../../test/test-server.ts';
import { nightEventSchema } from './events.schemas.ts';

const FLIP = {
  type: 'meridianflip',
  key: 'flip',
  at: '2026-10-10T19:00:00Z',
  payload: { flipped: true, pierSide: 'east', durationSec: 90 },
};
const NOTICE = {
  type: 'info',
  key: 'notice',
  at: '2026-10-10T19:00:00Z',
  summary: 'Camera connected',
  detail: null,
};

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

function reportEvent(report) {
  return observer.rig.api
    .post('/api/connector/events')
    .send(report)
    .expect(204);
}

it('stores a repeated report once', async () => {
  await reportEvent(FLIP);
  await reportEvent(FLIP);

  const { items } = await getJson(observer, '/api/events');

  expect(nightEventSchema.array().parse(items)).toMatchObject([
    {
      summary: 'Meridian flip',
      nightDate: '2026-10-10',
      payload: FLIP.payload,
    },
  ]);
});

it('orders events by instant, whatever their offset', async () => {
  await reportEvent({ ...FLIP, at: '2026-10-09T22:10:00Z' });
  await reportEvent({ ...NOTICE, at: '2026-10-09T23:50:00.1234567+02:00' });

  const { items } = await getJson(observer, '/api/events');

  expect(items.map(({ type }) => type)).toEqual(['meridianflip', 'info']);
});

it('filters by type', async () => {
  await reportEvent(FLIP);
  await reportEvent(NOTICE);

  const { items } = await getJson(observer, '/api/events?type=info');

  expect(items).toMatchObject([{ summary: NOTICE.summary }]);
});

it('pages through events of the same instant without gap or repeat', async () => {
  for (const key of ['a', 'b', 'c', 'd'])
    await reportEvent({ ...NOTICE, key, summary: key });

  const firstPage = await getJson(observer, '/api/events?limit=2');
  const secondPage = await getJson(
    observer,
    `/api/events?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.items, ...secondPage.items]
      .map(({ summary }) => summary)
      .sort(),
  ).toEqual(['a', 'b', 'c', 'd']);
  expect(secondPage.nextCursor).toBeNull();
});

it.each([
  "'",
  '2026-10-10_x',
  '0000-01-01_00000000-0000-4000-8000-000000000000',
])('refuses the cursor %s', async (cursor) => {
  const response = await observer.api.get('/api/events').query({ cursor });

  expect(response.status).toBe(400);
});
