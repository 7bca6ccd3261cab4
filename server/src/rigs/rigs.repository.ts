import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import type { ConnectorStatus } from '../rig-protocol/messages.schemas.ts';
import type { PolarAlignment } from '../rig-protocol/polar-alignment.schemas.ts';
import type { RigProfile } from '../rig-protocol/profile.schemas.ts';
import type { Rig } from './rigs.schemas.ts';

export interface RigConnection {
  accountId: string;
  connectionId: string;
}

export function findRig(
  database: Database,
  accountId: string,
): Promise<Rig | null> {
  return queryOptionalRow(
    database,
    'select state, paired_at, last_contact_at, connector, profile from rigs where account_id = $1',
    [accountId],
  );
}

export async function findPolarAlignment(
  database: Database,
  accountId: string,
): Promise<PolarAlignment | null> {
  const row = await queryOptionalRow<{ polarAlignment: PolarAlignment | null }>(
    database,
    'select polar_alignment from rigs where account_id = $1',
    [accountId],
  );
  return row?.polarAlignment ?? null;
}

/** Returns null when `tokenHash` has been revoked. */
export function findConnectionByToken(
  database: Database,
  tokenHash: Buffer,
): Promise<{ connectionId: string | null } | null> {
  return queryOptionalRow(
    database,
    'select connection_id from rigs where token_hash = $1',
    [tokenHash],
  );
}

export async function setConnection(
  database: Database,
  { accountId, connectionId }: RigConnection,
): Promise<void> {
  await executeStatement(
    database,
    'update rigs set connection_id = $2, heartbeat_at = now() where account_id = $1',
    [accountId, connectionId],
  );
}

/** Returns false when the connection is no longer the rig's current one. */
export async function recordHeartbeat(
  database: Database,
  { accountId, connectionId }: RigConnection,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `update rigs
     set heartbeat_at = now(), last_contact_at = case when state = 'online' then $3 else last_contact_at end
     where account_id = $1 and connection_id = $2`,
    [accountId, connectionId, now],
  );
  return rowCount > 0;
}

/** Has no effect when a newer connection has replaced this one. */
export async function clearConnection(
  database: Database,
  { accountId, connectionId }: RigConnection,
): Promise<void> {
  await executeStatement(
    database,
    'update rigs set connection_id = null where account_id = $1 and connection_id = $2',
    [accountId, connectionId],
  );
}

export function listSilentConnections(
  database: Database,
  timeoutMs: number,
): Promise<RigConnection[]> {
  return queryRows(
    database,
    `select account_id, connection_id from rigs
     where connection_id is not null and heartbeat_at < now() - $1 * interval '1 millisecond'`,
    [timeoutMs],
  );
}

export async function updateConnectorStatus(
  database: Database,
  accountId: string,
  status: ConnectorStatus,
): Promise<void> {
  await executeStatement(
    database,
    'update rigs set connector = $2 where account_id = $1',
    [accountId, status],
  );
}

export async function updateProfile(
  database: Database,
  accountId: string,
  profile: RigProfile,
): Promise<void> {
  await executeStatement(
    database,
    'update rigs set profile = $2 where account_id = $1',
    [accountId, profile],
  );
}

export async function updatePolarAlignment(
  database: Database,
  accountId: string,
  polarAlignment: PolarAlignment,
): Promise<void> {
  await executeStatement(
    database,
    'update rigs set polar_alignment = $2 where account_id = $1',
    [accountId, polarAlignment],
  );
}
