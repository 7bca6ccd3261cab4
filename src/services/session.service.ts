import { HttpStatusCode } from 'axios';

import { refreshSession } from '@/api/sdk.gen';
import { getResponseStatus } from '@/helpers/api-error';
import { getNowMs } from '@/stores/connection.store';
import { updatePreferences } from '@/stores/preferences.store';
import {
  getAccountKey,
  getSession,
  type Session,
  sessionSchema,
  useSessionStore,
} from '@/stores/session.store';

import type { SecureStorage } from './secure-storage.service';

export const SESSION_STORAGE_KEY = 'session';

export interface SessionService {
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Deletes the tokens and everything cached for the account. */
  endSession: () => Promise<void>;
  /**
   * Replaces the tokens of `staleSession`; concurrent callers share one request.
   * Resolves with null if that session is over, and rejects on any other failure.
   */
  refreshTokens: (staleSession: Session) => Promise<Session | null>;
  /** For requests that cannot see their status code. Never rejects. */
  refreshExpiredTokens: () => Promise<void>;
}

export const createSessionService = (
  secureStorage: SecureStorage,
  clearAccountData: () => Promise<unknown>,
): SessionService => {
  let pendingRefresh: Promise<void> | null = null;

  const storeSession = async (session: Session) => {
    // Using the new tokens revokes the old refresh token, so they are persisted first.
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    useSessionStore.setState({ session, hasExpired: false });
  };

  const endSession = async (hasExpired: boolean) => {
    const session = getSession();
    if (session)
      updatePreferences({
        lastServer: { serverUrl: session.serverUrl, mode: session.mode },
      });
    useSessionStore.setState({ session: null, hasExpired });
    await Promise.all([
      secureStorage.removeItem(SESSION_STORAGE_KEY),
      clearAccountData(),
    ]);
  };

  const rotateTokens = async (session: Session) => {
    try {
      const { data: tokens } = await refreshSession({
        body: { refreshToken: session.refreshToken },
      });
      if (getSession() === session)
        await storeSession({ ...session, ...tokens });
    } catch (error) {
      if (getResponseStatus(error) !== HttpStatusCode.Unauthorized) throw error;
      if (getSession() === session) await endSession(true);
    }
  };

  const refreshTokens = async (staleSession: Session) => {
    if (getSession()?.accessToken === staleSession.accessToken) {
      pendingRefresh ??= rotateTokens(staleSession).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    const session = getSession();
    return session && getAccountKey(session) === getAccountKey(staleSession)
      ? session
      : null;
  };

  return {
    restoreSession: async () => {
      try {
        const storedSession = await secureStorage.getItem(SESSION_STORAGE_KEY);
        useSessionStore.setState({
          session: storedSession
            ? sessionSchema.parse(JSON.parse(storedSession))
            : null,
        });
      } catch {
        // The entry stays, because a keychain that is locked now can be read at the next start.
        useSessionStore.setState({ session: null, hasExpired: true });
      }
    },
    startSession: storeSession,
    endSession: () => endSession(false),
    refreshTokens,
    refreshExpiredTokens: async () => {
      const session = getSession();
      if (session && Date.parse(session.expiresAt) <= getNowMs())
        await Promise.allSettled([refreshTokens(session)]);
    },
  };
};
