import { z } from 'zod';
import { create } from 'zustand';

export const sessionSchema = z.object({
  serverUrl: z.string(),
  mode: z.enum(['hosted', 'self']),
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
  expiresAt: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;
export type ServerChoice = Pick<Session, 'serverUrl' | 'mode'>;

interface SessionState {
  session: Session | null;
  /** Whether the server, and not the user, ended the previous session. */
  hasExpired: boolean;
}

/** Written only by the session service, which mirrors it in secure storage. */
export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
}));

export const useSession = () => useSessionStore((state) => state.session);

export const getSession = () => useSessionStore.getState().session;

export const createAuthorizationHeader = ({ accessToken }: Session) => ({
  Authorization: `Bearer ${accessToken}`,
});

/** Identifies an account across servers. */
export const getAccountKey = ({ userId, serverUrl }: Session) =>
  `${userId}@${serverUrl}`;
