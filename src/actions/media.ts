import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';
import { createAuthorizationHeader, getSession } from '@/stores/session.store';

/** Downloads a media URL and opens the share sheet for it. */
export const useShareMedia = () => {
  const { adapters, sessionService } = useServices();

  return useMutation({
    mutationFn: async ({
      url,
      fileName,
    }: {
      url: string;
      fileName: string;
    }) => {
      await sessionService.refreshExpiredTokens();
      const session = getSession();
      if (!session) throw new Error(`Downloading ${url} requires a session`);
      await adapters.fileSharing.shareFile({
        url: session.serverUrl + url,
        headers: createAuthorizationHeader(session),
        fileName,
      });
    },
  });
};
