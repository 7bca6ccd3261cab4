import type { ServerContext } from '../context.ts';
import type { DeviceReading } from '../rig-protocol/devices.schemas.ts';
import { recordCloudCover } from '../weather/weather.service.ts';
import { upsertAndPublishDevices } from './devices.repository.ts';

/** Of several readings of one kind, the last is stored. */
export async function saveDeviceReadings(
  context: ServerContext,
  accountId: string,
  readings: DeviceReading[],
): Promise<void> {
  const updatedAt = context.clock.now().toISOString();
  const devicesByKind = new Map(
    readings.map((reading) => [reading.kind, { ...reading, updatedAt }]),
  );
  await upsertAndPublishDevices(context.database, accountId, [
    ...devicesByKind.values(),
  ]);
  for (const reading of readings)
    await recordCloudCover(context, accountId, reading);
}
