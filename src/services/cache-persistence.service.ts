import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  Query,
  QueryCacheNotifyEvent,
  QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/helpers/app-version';
import { DAY_MS } from '@/helpers/time-units';
import { useConnectionStore } from '@/stores/connection.store';
import { getSession } from '@/stores/session.store';

import {
  createCacheSerializer,
  deserializeCache,
} from './cache-serializer.service';

const STORAGE_KEY = 'query-cache';
const MAX_AGE_MS = 30 * DAY_MS;
const WRITE_INTERVAL_MS = 3000;

const shouldPersistQuery = ({ state, meta }: Query) =>
  state.data !== undefined && !meta?.isTransient;

/** The stream updates a volatile query every few seconds all night, so those updates wait for the next write. */
const requiresWrite = (event: QueryCacheNotifyEvent) =>
  event.type === 'updated' &&
  event.action.type === 'success' &&
  shouldPersistQuery(event.query) &&
  !(event.action.manual && event.query.meta?.isVolatile);

/** Keeps a bounded copy of the query cache on the phone, for a cold start without a network. */
export const createCachePersistence = (queryClient: QueryClient) => {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: createCacheSerializer(),
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // A throttled write can fall due after sign-out.
      setItem: (key, value) => getSession() && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const createOptions = (accountKey: string) => ({
    queryClient,
    persister,
    buster: `${APP_VERSION} ${accountKey}`,
  });
  const saveCache = (accountKey: string) =>
    persistQueryClientSave({
      ...createOptions(accountKey),
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    });

  return {
    restoreCache: async (accountKey: string) => {
      // The library deletes a copy that it cannot read; the app then starts without one.
      await Promise.allSettled([
        persistQueryClientRestore({
          ...createOptions(accountKey),
          maxAge: MAX_AGE_MS,
        }),
      ]);
      const updateTimesMs = queryClient
        .getQueryCache()
        .getAll()
        .map((query) => query.state.dataUpdatedAt);
      if (updateTimesMs.length > 0)
        useConnectionStore.setState({
          lastContactMs: Math.max(...updateTimesMs),
        });
    },
    saveCache,
    /** Saves the cache when its data changes. Returns the unsubscribe function. */
    persistChanges: (accountKey: string) =>
      queryClient.getQueryCache().subscribe((event) => {
        if (requiresWrite(event)) void saveCache(accountKey);
      }),
    deleteCache: () => persister.removeClient(),
  };
};
