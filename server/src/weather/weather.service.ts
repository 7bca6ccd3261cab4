import type { DatabaseContext } from '../context.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Clock } from '../rig-protocol/clock.ts';
import type { DeviceReading } from '../rig-protocol/devices.schemas.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, HOUR_MS } from '../time.ts';
import {
  addCloudSample,
  deleteCloudHoursBefore,
  listCloudHours,
  replaceForecastHours,
} from './weather.repository.ts';
import {
  cloudCoverSchema,
  type ForecastHour,
  type Weather,
} from './weather.schemas.ts';

/** Covers a whole night, which runs from noon to noon. */
const HISTORY_MS = 25 * HOUR_MS;

export async function getWeather(
  { database, clock }: DatabaseContext,
  accountId: string,
): Promise<Weather> {
  return {
    hours: await listCloudHours(database, accountId, getHistoryStart(clock)),
  };
}

export function saveForecast(
  context: DatabaseContext,
  accountId: string,
  hours: ForecastHour[],
): Promise<Weather> {
  return runInTransaction(context, async (transaction) => {
    await replaceForecastHours(transaction.database, accountId, hours);
    await publishMessage(transaction.database, { accountId, topic: 'weather' });
    return getWeather(transaction, accountId);
  });
}

/** Records the cloud cover of a weather device's reading. Other readings and invalid values are ignored. */
export async function recordCloudCover(
  { database, clock }: DatabaseContext,
  accountId: string,
  reading: DeviceReading,
): Promise<void> {
  if (reading.kind !== 'weather') return;
  const cloudCoverPercent = cloudCoverSchema.safeParse(
    reading.status?.cloudCoverPercent,
  ).data;
  if (cloudCoverPercent === undefined) return;

  const hasChanged = await addCloudSample(
    database,
    accountId,
    clock.now(),
    cloudCoverPercent,
  );
  if (!hasChanged) return;
  await deleteCloudHoursBefore(database, accountId, getHistoryStart(clock));
  await publishMessage(database, { accountId, topic: 'weather' });
}

function getHistoryStart(clock: Clock): Date {
  return addMilliseconds(clock.now(), -HISTORY_MS);
}
