import { beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import { pairTestRig } from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import { saveDeviceReadings } from '../devices/devices.service.ts';

const CURRENT_HOUR = '2026-10-10T20:00:00.000Z';
const NEXT_HOUR = '2026-10-10T21:00:00.000Z';

let server;
let account;

beforeAll(async () => {
  server = await startTestServer({ startTime: new Date(CURRENT_HOUR) });
  return server.close;
});

beforeEach(async () => {
  account = await createTestAccount(server);
  await pairTestRig(account);
});

function putForecast(...entries) {
  return account.api.put('/api/weather').send({
    hours: entries.map(([at, cloudCoverPercent]) => ({
      at,
      cloudCoverPercent,
    })),
  });
}

function reportCloudCover(cloudCoverPercent) {
  return saveDeviceReadings(server.context, account.id, [
    {
      kind: 'weather',
      name: 'Cloud sensor',
      connected: true,
      status: { cloudCoverPercent },
    },
  ]);
}

async function getHours({ api } = account) {
  return (await api.get('/api/weather').expect(200)).body.hours;
}

it('has no hours without a forecast or a weather device', async () => {
  expect(await getHours()).toEqual([]);
});

it('lists a forecast oldest first, with a clear hour as 0', async () => {
  await putForecast([NEXT_HOUR, 40], [CURRENT_HOUR, 0]);

  expect(await getHours()).toEqual([
    { at: CURRENT_HOUR, cloudCoverPercent: 0, source: 'forecast' },
    { at: NEXT_HOUR, cloudCoverPercent: 40, source: 'forecast' },
  ]);
});

it('replaces the whole previous forecast', async () => {
  await putForecast([CURRENT_HOUR, 10], [NEXT_HOUR, 40]);

  await putForecast([NEXT_HOUR, 70]);

  expect(await getHours()).toMatchObject([
    { at: NEXT_HOUR, cloudCoverPercent: 70 },
  ]);
});

it('averages entries that fall in one UTC hour, whatever their offsets', async () => {
  await putForecast(
    ['2026-10-10T22:00:00+02:00', 10],
    ['2026-10-11T02:00:00+05:30', 30],
  );

  expect(await getHours()).toMatchObject([
    { at: CURRENT_HOUR, cloudCoverPercent: 20 },
  ]);
});

it('accepts simultaneous forecasts', async () => {
  const responses = await Promise.all(
    [10, 20, 30].map((percent) => putForecast([NEXT_HOUR, percent])),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});

it.each([
  ['cover above 100 %', [NEXT_HOUR, 101]],
  ['a time without an offset', ['2026-10-10T21:00:00', 10]],
])(
  'rejects %s and keeps the previous forecast',
  async (_description, entry) => {
    await putForecast([NEXT_HOUR, 40]);

    await putForecast(entry).expect(400);

    expect(await getHours()).toMatchObject([{ cloudCoverPercent: 40 }]);
  },
);

it("prefers the mean of the rig's readings to the forecast for that hour", async () => {
  await reportCloudCover(0);
  await reportCloudCover(30);

  await putForecast([CURRENT_HOUR, 90], [NEXT_HOUR, 40]);

  expect(await getHours()).toEqual([
    { at: CURRENT_HOUR, cloudCoverPercent: 15, source: 'rig' },
    { at: NEXT_HOUR, cloudCoverPercent: 40, source: 'forecast' },
  ]);
});

it.each([null, -1, 255])(
  'ignores a rig reading of %s',
  async (cloudCoverPercent) => {
    await reportCloudCover(cloudCoverPercent);

    expect(await getHours()).toEqual([]);
  },
);

it('omits hours from before the last day', async () => {
  await putForecast(['2026-10-09T12:00:00Z', 10], ['2026-10-09T22:00:00Z', 20]);

  expect(await getHours()).toMatchObject([{ cloudCoverPercent: 20 }]);
});

it("does not show one account's forecast to another", async () => {
  const otherAccount = await createTestAccount(server);

  await putForecast([NEXT_HOUR, 40]);

  expect(await getHours(otherAccount)).toEqual([]);
});

it.each([
  ['forecast', () => putForecast([CURRENT_HOUR, 40])],
  ['rig', () => reportCloudCover(40)],
])('streams a change from the %s', async (source, changeWeather) => {
  const stream = await openTestStream(account);
  onTestFinished(stream.close);

  await changeWeather();

  await expect
    .poll(() => stream.getRecords('weather'))
    .toEqual([
      { hours: [{ at: CURRENT_HOUR, cloudCoverPercent: 40, source }] },
    ]);
});
