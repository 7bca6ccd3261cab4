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
  restore: () => Promise<void>;
  start: (session: Session) => Promise<void>;
  /** Forgets the tokens and everything cached for the account. */
  end: () => Promise<void>;
  /**
   * Replaces the tokens of `staleSession`; concurrent callers share one request.
   * Resolves with null if that session is over, and rejects if the server gave no verdict.
   */
  refresh: (staleSession: Session) => Promise<Session | null>;
  /** For requests that cannot see their status code. Never rejects. */
  refreshIfExpired: () => Promise<void>;
}

export const createSessionService = (
  secureStorage: SecureStorage,
  clearAccountData: () => Promise<unknown>,
): SessionService => {
  let pendingRefresh: Promise<void> | null = null;

  const storeSession = async (session: Session) => {
    // The old refresh token dies once the new tokens are used, so they reach the disk first.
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

  const refresh = async (staleSession: Session) => {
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
    restore: async () => {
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
    start: storeSession,
    end: () => endSession(false),
    refresh,
    refreshIfExpired: async () => {
      const session = getSession();
      if (session && Date.parse(session.expiresAt) <= getNowMs())
        await Promise.allSettled([refresh(session)]);
    },
  };
};
