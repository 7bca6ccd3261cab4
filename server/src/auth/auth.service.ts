import {
  findCredentialsByEmail,
  insertAccount,
} from '../accounts/accounts.repository.ts';
import type { DatabaseContext } from '../context.ts';
import { runInTransaction } from '../database/transaction.ts';
import { ApiError } from '../http/api-error.ts';
import { redeemInvitation } from '../invitations/invitations.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time.ts';
import type {
  Credentials,
  Registration,
  SessionTokens,
} from './auth.schemas.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { generateToken, hashToken } from './secrets.ts';
import {
  deleteSession,
  deleteSessionsExpiredBefore,
  findSession,
  insertSession,
  listSessionIds,
  revokePreviousRefreshToken,
  rotateSessionTokens,
  type StoredTokens,
} from './sessions.repository.ts';

export const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

const SESSION_EXPIRED_MESSAGE = 'Your session has expired. Sign in again.';

export interface Session {
  accountId: string;
  sessionId: string;
}

function generateSessionTokens(now: Date): {
  issuedTokens: Omit<SessionTokens, 'userId'>;
  storedTokens: StoredTokens;
} {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const accessExpiresAt = addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS);
  return {
    issuedTokens: {
      accessToken,
      refreshToken,
      expiresAt: accessExpiresAt.toISOString(),
    },
    storedTokens: {
      accessTokenHash: hashToken(accessToken),
      accessExpiresAt,
      refreshTokenHash: hashToken(refreshToken),
      refreshExpiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
    },
  };
}

async function startSession(
  { database, clock }: DatabaseContext,
  accountId: string,
): Promise<SessionTokens> {
  const { issuedTokens, storedTokens } = generateSessionTokens(clock.now());
  await insertSession(database, accountId, storedTokens);
  return { ...issuedTokens, userId: accountId };
}

export async function registerAccount(
  context: DatabaseContext,
  { email, password, invitationCode }: Registration,
): Promise<SessionTokens> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async (transaction) => {
    await redeemInvitation(transaction, invitationCode);
    const account = await insertAccount(
      transaction.database,
      email,
      passwordHash,
      context.clock.now(),
    );
    if (!account)
      throw new ApiError(
        'email_taken',
        'This e-mail address already has an account.',
      );
    return startSession(transaction, account.id);
  });
}

export async function createSession(
  context: DatabaseContext,
  { email, password }: Credentials,
): Promise<SessionTokens> {
  const account = await findCredentialsByEmail(context.database, email);
  const isPasswordValid = await verifyPassword(
    account?.passwordHash ?? null,
    password,
  );
  if (!account || !isPasswordValid)
    throw new ApiError('invalid_credentials', 'Wrong e-mail or password.');
  return startSession(context, account.id);
}

export async function refreshSession(
  { database, clock }: DatabaseContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const { issuedTokens, storedTokens } = generateSessionTokens(clock.now());
  const session = await rotateSessionTokens(
    database,
    hashToken(refreshToken),
    storedTokens,
    clock.now(),
  );
  if (!session) throw new ApiError('unauthorized', SESSION_EXPIRED_MESSAGE);
  return { ...issuedTokens, userId: session.accountId };
}

export async function authenticateSession(
  { database, clock }: DatabaseContext,
  accessToken: string,
): Promise<Session> {
  const accessTokenHash = hashToken(accessToken);
  const session = await findSession(database, accessTokenHash, clock.now());
  if (!session) throw new ApiError('unauthorized', SESSION_EXPIRED_MESSAGE);

  // Use of the new access token proves that the reply to the refresh arrived.
  if (session.hasPreviousRefreshToken)
    await revokePreviousRefreshToken(database, accessTokenHash);
  return { accountId: session.accountId, sessionId: session.sessionId };
}

/** Revokes the session's tokens and closes its event stream in every process. */
export async function endSession(
  { database }: DatabaseContext,
  { accountId, sessionId }: Session,
): Promise<void> {
  await deleteSession(database, sessionId);
  await publishMessage(database, {
    accountId,
    topic: 'sessionEnded',
    id: sessionId,
  });
}

export async function endAllSessions(
  context: DatabaseContext,
  accountId: string,
  excludedSessionId?: string,
): Promise<void> {
  for (const sessionId of await listSessionIds(context.database, accountId)) {
    if (sessionId !== excludedSessionId)
      await endSession(context, { accountId, sessionId });
  }
}

export function deleteExpiredSessions({
  database,
  clock,
}: DatabaseContext): Promise<void> {
  return deleteSessionsExpiredBefore(database, clock.now());
}
