import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import {
  createAuthorizationHeader,
  getAccountKey,
  useSession,
} from '@/stores/session.store';

/** The image source for a media URL. Its cache key is per account and survives token rotation. */
export const useMediaSource = (url: string | null): ImageSource | null => {
  const session = useSession();

  return useMemo(() => {
    if (!session || !url) return null;
    return {
      uri: session.serverUrl + url,
      headers: createAuthorizationHeader(session),
      cacheKey: getAccountKey(session) + url,
    };
  }, [session, url]);
};
