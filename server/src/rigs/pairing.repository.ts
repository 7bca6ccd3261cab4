import {
  type Database,
  executeStatement,
  queryOptionalRow,
} from '../database/queries.ts';

export interface RigOwner {
  accountId: string;
}

export async function upsertPairingCode(
  database: Database,
  accountId: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `insert into pairing_codes (account_id, code_hash, expires_at) values ($1, $2, $3)
     on conflict (account_id) do update set code_hash = $2, expires_at = $3`,
    [accountId, codeHash, expiresAt],
  );
}

export function deleteValidPairingCode(
  database: Database,
  codeHash: Buffer,
  now: Date,
): Promise<RigOwner | null> {
  return queryOptionalRow(
    database,
    'delete from pairing_codes where code_hash = $1 and expires_at > $2 returning account_id',
    [codeHash, now],
  );
}

export async function insertRig(
  database: Database,
  accountId: string,
  tokenHash: Buffer,
  pairedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'insert into rigs (account_id, token_hash, paired_at) values ($1, $2, $3)',
    [accountId, tokenHash, pairedAt],
  );
}

export function findRigOwner(
  database: Database,
  tokenHash: Buffer,
): Promise<RigOwner | null> {
  return queryOptionalRow(
    database,
    'select account_id from rigs where token_hash = $1',
    [tokenHash],
  );
}

export async function deleteRig(
  database: Database,
  accountId: string,
): Promise<void> {
  await executeStatement(database, 'delete from rigs where account_id = $1', [
    accountId,
  ]);
}
