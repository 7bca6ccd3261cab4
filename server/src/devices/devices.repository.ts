import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import type { DeviceReading } from '../rig-protocol/devices.schemas.ts';
import type { Device } from './devices.schemas.ts';

const SELECT_DEVICES =
  'select kind, name, connected, status, updated_at from devices where account_id = $1';

export function listDevices(
  database: Database,
  accountId: string,
): Promise<Device[]> {
  return queryRows(database, `${SELECT_DEVICES} order by kind`, [accountId]);
}

export function findDevice(
  database: Database,
  accountId: string,
  kind: string,
): Promise<Device | null> {
  return queryOptionalRow(database, `${SELECT_DEVICES} and kind = $2`, [
    accountId,
    kind,
  ]);
}

/** Of several readings of one kind, the last is stored. */
export async function upsertDevices(
  database: Database,
  accountId: string,
  readings: DeviceReading[],
  updatedAt: Date,
): Promise<void> {
  const readingsByKind = new Map(
    readings.map((reading) => [reading.kind, reading]),
  );
  await executeStatement(
    database,
    `insert into devices (account_id, kind, name, connected, status, updated_at)
     select $1, kind, name, connected, status, $3 from json_populate_recordset(null::devices, $2)
     on conflict (account_id, kind) do update
     set name = excluded.name, connected = excluded.connected, status = excluded.status, updated_at = $3`,
    [accountId, JSON.stringify([...readingsByKind.values()]), updatedAt],
  );
}
