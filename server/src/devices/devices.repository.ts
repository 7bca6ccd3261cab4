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

export async function upsertDevice(
  database: Database,
  accountId: string,
  reading: DeviceReading,
  updatedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `insert into devices (account_id, kind, name, connected, status, updated_at) values ($1, $2, $3, $4, $5, $6)
     on conflict (account_id, kind) do update set name = $3, connected = $4, status = $5, updated_at = $6`,
    [
      accountId,
      reading.kind,
      reading.name,
      reading.connected,
      reading.status,
      updatedAt,
    ],
  );
}
