import type { ServerContext } from '../context.ts';
import type { DeviceReading } from '../rig-protocol/devices.schemas.ts';
import { publishMessages } from '../stream/message-bus.ts';
import { recordCloudCover } from '../weather/weather.service.ts';
import { upsertDevices } from './devices.repository.ts';

export async function saveDeviceReadings(
  context: ServerContext,
  accountId: string,
  readings: DeviceReading[],
): Promise<void> {
  const { database, clock } = context;
  await upsertDevices(database, accountId, readings, clock.now());
  await publishMessages(
    database,
    readings.map(({ kind }) => ({ accountId, topic: 'device', id: kind })),
  );
  for (const reading of readings)
    await recordCloudCover(context, accountId, reading);
}
