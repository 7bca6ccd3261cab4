import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/helpers/app-version';
import { DAY_MS } from '@/helpers/time-units';
import { useConnectionStore } from '@/stores/connection.store';
import { getSession } from '@/stores/session.store';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const STORAGE_KEY = 'query-cache';
const MAX_AGE_MS = 30 * DAY_MS;
const WRITE_INTERVAL_MS = 3000;
/** Android cannot read an AsyncStorage value of more than about 2 MB. */
const MAX_CHARACTER_COUNT = 1_500_000;
const MAX_PAGE_COUNT = 4;

const isPagedList = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const trimPages = (data: unknown) =>
  isPagedList(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;

/** A restored query shows its data, even if its latest fetch failed, and counts as outdated. */
const prepareQuery = ({ state, ...query }: PersistedQuery): PersistedQuery => ({
  ...query,
  state: {
    ...state,
    data: trimPages(state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/** Keeps the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
const serializeWithinLimit = (client: PersistedClient) => {
  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const queries: PersistedQuery[] = [];
  let characterCount = 0;

  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

const shouldPersistQuery = ({ state, meta }: Query) =>
  state.data !== undefined && !meta?.isTransient;

/** Keeps a bounded copy of the query cache on the phone, for a cold start without a network. */
export const createCachePersistence = (queryClient: QueryClient) => {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeWithinLimit,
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

  return {
    restore: async (accountKey: string) => {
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
    /** Writes each change of the cache. Returns the unsubscribe function. */
    subscribe: (accountKey: string) =>
      persistQueryClientSubscribe({
        ...createOptions(accountKey),
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }),
    clear: () => persister.removeClient(),
  };
};
