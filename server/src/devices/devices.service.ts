import type { ServerContext } from '../context.ts';
import type { DeviceReading } from '../rig-protocol/devices.schemas.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { recordCloudCover } from '../weather/weather.service.ts';
import { upsertDevice } from './devices.repository.ts';

export async function saveDeviceReadings(
  context: ServerContext,
  accountId: string,
  readings: DeviceReading[],
): Promise<void> {
  for (const reading of readings) {
    await upsertDevice(
      context.database,
      accountId,
      reading,
      context.clock.now(),
    );
    await publishMessage(context.database, {
      accountId,
      topic: 'device',
      id: reading.kind,
    });
    await recordCloudCover(context, accountId, reading);
  }
}
