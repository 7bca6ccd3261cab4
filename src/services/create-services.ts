import { clearCommandRequests } from '@/stores/commands.store';
import { resetConnection } from '@/stores/connection.store';
import { resetPlanning } from '@/stores/planning.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { getAccountKey, getSession } from '@/stores/session.store';

import type { Adapters } from './adapters';
import { createCachePersistence } from './cache-persistence.service';
import { createEventStream } from './event-stream.service';
import { configureHttpClient } from './http-client.service';
import { clearImageCache } from './image-cache.service';
import { createNotificationFeed } from './notification-feed.service';
import { createQueryClient } from './query-cache.service';
import { createSessionService } from './session.service';

/** Builds the app's long-lived objects on the given adapters. */
export const createServices = (adapters: Adapters) => {
  const queryClient = createQueryClient();
  const cachePersistence = createCachePersistence(queryClient);
  const sessionService = createSessionService(
    adapters.secureStorage,
    clearAccountData,
  );
  const eventStream = createEventStream({
    fetchStream: adapters.fetchStream,
    sessionService,
  });
  const notificationFeed = createNotificationFeed(
    eventStream,
    restoreStateOnce,
  );
  const pushGateway = adapters.createPushGateway(notificationFeed);
  let restoration: Promise<void> | undefined;

  async function restoreState() {
    await Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      sessionService.restoreSession(),
    ]);
    const session = getSession();
    if (session) await cachePersistence.restoreCache(getAccountKey(session));
  }

  /** Loads the preferences, the session and the cache, for the app or for the background task. */
  function restoreStateOnce() {
    restoration ??= restoreState();
    return restoration;
  }

  async function clearAccountData() {
    eventStream.closeConnection();
    queryClient.clear();
    clearCommandRequests();
    resetConnection();
    resetPlanning();
    await Promise.all([
      cachePersistence.deleteCache(),
      notificationFeed.resetCursor(),
      pushGateway.unregister(),
      clearImageCache(),
    ]);
    adapters.fileSharing.deleteDownloads();
  }

  configureHttpClient(adapters.httpAdapter, sessionService);

  return {
    adapters,
    queryClient,
    cachePersistence,
    sessionService,
    eventStream,
    pushGateway,
    restoreStateOnce,
  };
};

export type Services = ReturnType<typeof createServices>;
