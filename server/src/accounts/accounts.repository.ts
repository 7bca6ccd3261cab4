import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
} from '../database/queries.ts';
import type { Account } from './accounts.schemas.ts';

interface StoredCredentials {
  id: string;
  passwordHash: string;
}

/** Returns null when `email` is taken. */
export function insertAccount(
  database: Database,
  email: string,
  passwordHash: string,
  createdAt: Date,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    'insert into accounts (email, password_hash, created_at) values ($1, $2, $3) on conflict do nothing returning id',
    [email, passwordHash, createdAt],
  );
}

export function getAccount(
  database: Database,
  accountId: string,
): Promise<Account> {
  return queryRow(
    database,
    'select id, email, created_at from accounts where id = $1',
    [accountId],
  );
}

export function getCredentials(
  database: Database,
  accountId: string,
): Promise<StoredCredentials> {
  return queryRow(
    database,
    'select id, password_hash from accounts where id = $1',
    [accountId],
  );
}

export function findCredentialsByEmail(
  database: Database,
  email: string,
): Promise<StoredCredentials | null> {
  return queryOptionalRow(
    database,
    'select id, password_hash from accounts where email = $1',
    [email],
  );
}

export async function hasAccounts(database: Database): Promise<boolean> {
  return (
    (await queryOptionalRow(database, 'select id from accounts limit 1')) !==
    null
  );
}

export async function updatePasswordHash(
  database: Database,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await executeStatement(
    database,
    'update accounts set password_hash = $2 where id = $1',
    [accountId, passwordHash],
  );
}

export async function deleteAccountRows(
  database: Database,
  accountId: string,
): Promise<void> {
  await executeStatement(database, 'delete from accounts where id = $1', [
    accountId,
  ]);
}
