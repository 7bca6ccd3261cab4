import type { AccessRequest } from '../accounts/accounts.schemas.ts';
import {
  type Database,
  executeStatement,
  queryRows,
} from '../database/queries.ts';

export async function insertInvitation(
  database: Database,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'insert into invitations (code_hash, expires_at) values ($1, $2)',
    [codeHash, expiresAt],
  );
}

/** Returns false when no unexpired invitation has `codeHash`. */
export async function deleteValidInvitation(
  database: Database,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'delete from invitations where code_hash = $1 and expires_at > $2',
    [codeHash, now],
  );
  return rowCount > 0;
}

export async function insertAccessRequest(
  database: Database,
  { email, message }: AccessRequest,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'insert into access_requests (email, message, created_at) values ($1, $2, $3) on conflict do nothing',
    [email, message, createdAt],
  );
}

export function listAccessRequests(
  database: Database,
): Promise<(AccessRequest & { createdAt: string })[]> {
  return queryRows(
    database,
    'select email, message, created_at from access_requests order by created_at',
  );
}

/** Returns false when `email` has no request. */
export async function deleteAccessRequest(
  database: Database,
  email: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'delete from access_requests where email = $1',
    [email],
  );
  return rowCount > 0;
}
