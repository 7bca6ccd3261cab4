import { useCallback, useEffect, useState } from 'react';

import { useIsOffline } from '@/stores/connection.store';

const MAX_PENDING_COUNT = 2;

/** Longer than the pause between two keystrokes. */
const DEBOUNCE_MS = 300;

const useIsStable = (value: string) => {
  const [stableValue, setStableValue] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setStableValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return value === stableValue;
};

/**
 * Loads the thumbnails of `objectIds` from the top, a few at a time, once the list stops changing.
 * The server renders each on first request, and a whole list per keystroke would take the
 * connections that the search needs.
 */
export const useThumbnailQueue = (objectIds: string[]) => {
  const isOffline = useIsOffline();
  const maxPendingCount = useIsStable(objectIds.join()) ? MAX_PENDING_COUNT : 0;
  const [settledIds, setSettledIds] = useState<ReadonlySet<string>>(new Set());
  const settleThumbnail = useCallback(
    (objectId: string) =>
      setSettledIds((ids) =>
        ids.has(objectId) ? ids : new Set(ids).add(objectId),
      ),
    [],
  );

  // Offline, one thumbnail that is not cached must not delay those that are.
  const queuedIds = isOffline
    ? []
    : objectIds
        .filter((objectId) => !settledIds.has(objectId))
        .slice(maxPendingCount);
  return { queuedIds, settleThumbnail };
};
