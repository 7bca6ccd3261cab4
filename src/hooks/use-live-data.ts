import { useEffect } from 'react';

import { applyStreamEvent } from '@/actions/cache-updates';
import { refetchAllQueries } from '@/services/query-cache.service';
import { useServices } from '@/services/services-context';
import { getAccountKey, useSessionStore } from '@/stores/session.store';

import { useIsForeground } from './use-is-foreground';

/** Feeds the query cache from the event stream while the app is on screen, and persists it. */
export const useLiveData = () => {
  const { adapters, queryClient, eventStream, cachePersistence } =
    useServices();
  const accountKey = useSessionStore(
    ({ session }) => session && getAccountKey(session),
  );
  const isForeground = useIsForeground();

  useEffect(
    () =>
      accountKey ? cachePersistence.persistChanges(accountKey) : undefined,
    [accountKey, cachePersistence],
  );

  useEffect(() => {
    if (accountKey && !isForeground)
      void cachePersistence.saveCache(accountKey);
  }, [accountKey, isForeground, cachePersistence]);

  useEffect(() => {
    if (!accountKey || !isForeground) return undefined;

    const unsubscribeFromStream = eventStream.addListener({
      onOpen: () => void refetchAllQueries(queryClient),
      onEvent: (event) => applyStreamEvent(queryClient, event),
    });
    // A socket on the previous network would stay silent until the heartbeat timeout.
    const unsubscribeFromNetwork = adapters.network.addChangeListener(
      eventStream.openConnection,
    );
    eventStream.openConnection();

    return () => {
      eventStream.closeConnection();
      unsubscribeFromNetwork();
      unsubscribeFromStream();
    };
  }, [accountKey, isForeground, adapters, queryClient, eventStream]);
};
