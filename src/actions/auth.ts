import { useMutation } from '@tanstack/react-query';

import {
  createSession,
  deleteSession,
  registerAccount,
  requestAccess,
} from '@/api/sdk.gen';
import type { AccessRequest, Credentials } from '@/api/types.gen';
import { probeServer } from '@/services/server-probe.service';
import { useServices } from '@/services/services-context';
import type { ServerChoice } from '@/stores/session.store';

const SIGN_OUT_TIMEOUT_MS = 3000;

interface SignInInput {
  server: ServerChoice;
  credentials: Credentials;
  /** Creates the account first. */
  invitationCode?: string;
}

export const useSignIn = () => {
  const { sessionService } = useServices();

  return useMutation({
    mutationFn: async ({
      server,
      credentials,
      invitationCode,
    }: SignInInput) => {
      const baseURL = server.serverUrl;
      await probeServer(baseURL);
      const { data: tokens } = invitationCode
        ? await registerAccount({
            baseURL,
            body: { ...credentials, invitationCode },
          })
        : await createSession({ baseURL, body: credentials });
      await sessionService.startSession({ ...tokens, ...server });
    },
  });
};

export const useRequestAccess = () =>
  useMutation({
    mutationFn: ({
      serverUrl,
      ...body
    }: AccessRequest & { serverUrl: string }) =>
      requestAccess({ baseURL: serverUrl, body }),
  });

export const useSignOut = () => {
  const { sessionService, eventStream } = useServices();

  return useMutation({
    mutationFn: async () => {
      eventStream.closeConnection();
      // The local session ends even if this request fails.
      await Promise.allSettled([
        deleteSession({ timeout: SIGN_OUT_TIMEOUT_MS }),
      ]);
      await sessionService.endSession();
    },
  });
};
