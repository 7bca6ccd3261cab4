import { useCallback, useState } from 'react';

import { useIsOffline } from '@/stores/connection.store';

const MAX_PENDING_COUNT = 2;

/**
 * Loads the thumbnails of `objectIds` from the top, a few at a time. The server renders each on first
 * request, and a whole list per keystroke would take the connections that the search needs.
 */
export const useThumbnailQueue = (objectIds: string[]) => {
  const isOffline = useIsOffline();
  const [loadedIds, setLoadedIds] = useState<ReadonlySet<string>>(new Set());
  const markLoaded = useCallback(
    (objectId: string) =>
      setLoadedIds((ids) =>
        ids.has(objectId) ? ids : new Set(ids).add(objectId),
      ),
    [],
  );

  // Offline, one thumbnail that is not cached must not delay those that are.
  const queuedIds = isOffline
    ? []
    : objectIds
        .filter((objectId) => !loadedIds.has(objectId))
        .slice(MAX_PENDING_COUNT);
  return { queuedIds, markLoaded };
};
