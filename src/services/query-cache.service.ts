import {
  type DataTag,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { isNetworkError } from '@/helpers/api-error';
import { DAY_MS, MINUTE_MS } from '@/helpers/time-units';
import { useConnectionStore } from '@/stores/connection.store';

/** A key from queryOptions, which carries its data type, or a plain key. */
type TypedQueryKey<Data> = DataTag<QueryKey, Data, Error> | QueryKey;

/** Spread into the options of a query that is of no use offline, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 5 * MINUTE_MS,
  meta: { isTransient: true },
};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // The event stream keeps data current, and each reconnect invalidates it.
        staleTime: Infinity,
        gcTime: DAY_MS,
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount === 0 &&
          isNetworkError(error) &&
          !useConnectionStore.getState().isOffline,
      },
      // A mutation fails at once when offline; it must never wait in a queue.
      mutations: { networkMode: 'always' },
    },
  });

const updateQuery = <Data>(
  queryClient: QueryClient,
  query: Query,
  getData: (data: Data | undefined) => Data | undefined,
) => {
  const applyUpdate = () => {
    const { isInvalidated } = query.state;
    queryClient.setQueryData<Data>(query.queryKey, getData);
    // The query stays invalidated, because it may have missed other events while disconnected.
    if (isInvalidated) query.invalidate();
  };

  applyUpdate();
  // A response in flight may predate the update, and would overwrite it.
  if (query.state.fetchStatus !== 'idle')
    query.promise?.then(applyUpdate, () => undefined);
};

/** Replaces the data of the query with exactly this key, if the cache has that query. */
export const setRecord = <Data>(
  queryClient: QueryClient,
  queryKey: TypedQueryKey<Data>,
  record: NoInfer<Data>,
) => {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query) updateQuery(queryClient, query, () => record);
};

/**
 * Updates every loaded query whose key starts with `queryKey`.
 * `updateData` must be idempotent: it runs again on a response that was in flight.
 */
export const updateQueries = <Data>(
  queryClient: QueryClient,
  queryKey: TypedQueryKey<Data>,
  updateData: (data: NoInfer<Data>, queryKey: QueryKey) => NoInfer<Data>,
) => {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery<Data>(queryClient, query, (data) =>
      data === undefined ? undefined : updateData(data, query.queryKey),
    );
  }
};

/** Refetches what is on screen, and marks the rest for a refetch on its next use. */
export const refetchAllQueries = async (queryClient: QueryClient) => {
  // Invalidation alone would reuse a first fetch that is still in flight.
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
};
