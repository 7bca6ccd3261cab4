import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import { buildPublishSql, encodeMessage } from '../stream/message-bus.ts';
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

/** Stores and publishes `devices`, which must differ in kind, in one statement: this is the server's most frequent write. */
export async function upsertAndPublishDevices(
  database: Database,
  accountId: string,
  devices: Device[],
): Promise<void> {
  const messages = devices.map((record) =>
    encodeMessage({ accountId, topic: 'device', id: record.kind, record }),
  );
  await executeStatement(
    database,
    `with stored as (
       insert into devices (account_id, kind, name, connected, status, updated_at)
       select $1, * from json_to_recordset($2)
         as device (kind text, name text, connected boolean, status json, "updatedAt" timestamptz)
       on conflict (account_id, kind) do update
       set name = excluded.name, connected = excluded.connected, status = excluded.status, updated_at = excluded.updated_at
     )
     ${buildPublishSql('$3')}`,
    [accountId, JSON.stringify(devices), messages],
  );
}
