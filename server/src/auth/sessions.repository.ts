import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';

export interface StoredTokens {
  accessTokenHash: Buffer;
  accessExpiresAt: Date;
  refreshTokenHash: Buffer;
  refreshExpiresAt: Date;
}

interface SessionRow {
  sessionId: string;
  accountId: string;
  hasPreviousRefreshToken: boolean;
}

export async function insertSession(
  database: Database,
  accountId: string,
  tokens: StoredTokens,
): Promise<void> {
  await executeStatement(
    database,
    `insert into sessions (account_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
     values ($1, $2, $3, $4, $5)`,
    [
      accountId,
      tokens.accessTokenHash,
      tokens.accessExpiresAt,
      tokens.refreshTokenHash,
      tokens.refreshExpiresAt,
    ],
  );
}

export function findSession(
  database: Database,
  accessTokenHash: Buffer,
  now: Date,
): Promise<SessionRow | null> {
  return queryOptionalRow(
    database,
    `select id as session_id, account_id, previous_refresh_token_hash is not null as has_previous_refresh_token
     from sessions where access_token_hash = $1 and access_expires_at > $2`,
    [accessTokenHash, now],
  );
}

export function rotateSessionTokens(
  database: Database,
  presentedTokenHash: Buffer,
  tokens: StoredTokens,
  now: Date,
): Promise<{ accountId: string } | null> {
  return queryOptionalRow(
    database,
    `update sessions
     set previous_refresh_token_hash = $1, access_token_hash = $3, access_expires_at = $4,
       refresh_token_hash = $5, refresh_expires_at = $6
     where $1 in (refresh_token_hash, previous_refresh_token_hash) and refresh_expires_at > $2
     returning account_id`,
    [
      presentedTokenHash,
      now,
      tokens.accessTokenHash,
      tokens.accessExpiresAt,
      tokens.refreshTokenHash,
      tokens.refreshExpiresAt,
    ],
  );
}

export async function revokePreviousRefreshToken(
  database: Database,
  accessTokenHash: Buffer,
): Promise<void> {
  await executeStatement(
    database,
    'update sessions set previous_refresh_token_hash = null where access_token_hash = $1',
    [accessTokenHash],
  );
}

export async function listSessionIds(
  database: Database,
  accountId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'select id from sessions where account_id = $1',
    [accountId],
  );
  return rows.map((row) => row.id);
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await executeStatement(database, 'delete from sessions where id = $1', [
    sessionId,
  ]);
}

export async function deleteSessionsExpiredBefore(
  database: Database,
  time: Date,
): Promise<void> {
  await executeStatement(
    database,
    'delete from sessions where refresh_expires_at < $1',
    [time],
  );
}
