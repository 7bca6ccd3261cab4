import type { AccessRequest } from '../accounts/accounts.schemas.ts';
import { generateCode, hashCode } from '../auth/secrets.ts';
import type { DatabaseContext, ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { addMilliseconds, DAY_MS } from '../time.ts';
import {
  deleteValidInvitation,
  insertAccessRequest,
  insertInvitation,
} from './invitations.repository.ts';

export const INVITATION_LIFETIME_DAYS = 14;

const INVITATION_CODE_GROUP_COUNT = 3;

/** Returns a single-use invitation code. Only its hash is stored. */
export async function createInvitation({
  database,
  clock,
}: DatabaseContext): Promise<string> {
  const code = generateCode(INVITATION_CODE_GROUP_COUNT);
  const expiresAt = addMilliseconds(
    clock.now(),
    INVITATION_LIFETIME_DAYS * DAY_MS,
  );
  await insertInvitation(database, hashCode(code), expiresAt);
  return code;
}

export async function redeemInvitation(
  { database, clock }: DatabaseContext,
  code: string,
): Promise<void> {
  const isValid = await deleteValidInvitation(
    database,
    hashCode(code),
    clock.now(),
  );
  if (!isValid)
    throw new ApiError(
      'invalid_code',
      'This invitation code is wrong, used or expired.',
    );
}

export async function requestAccess(
  { database, clock, settings }: ServerContext,
  accessRequest: AccessRequest,
): Promise<void> {
  if (!settings.accessRequestsEnabled)
    throw new ApiError(
      'not_found',
      'This server does not take access requests.',
    );
  await insertAccessRequest(database, accessRequest, clock.now());
}
