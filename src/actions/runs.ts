import {
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  deleteRunOriginals,
  developRun,
  getRun,
  listRuns,
} from '@/api/sdk.gen';
import type { Run } from '@/api/types.gen';
import {
  createNewestFirstComparator,
  findPagedRecord,
  flattenPages,
  PAGING_OPTIONS,
  upsertPagedRecord,
} from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord, updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const compareRuns = createNewestFirstComparator((run: Run) => run.startedAt);

const runsQuery = infiniteQueryOptions({
  ...PAGING_OPTIONS,
  queryKey: ['runs', 'list'],
  queryFn: ({ pageParam, signal }) =>
    unwrapResponse(listRuns({ query: { cursor: pageParam }, signal })),
  select: flattenPages<Run>,
});

const createRunQuery = (id: string) =>
  queryOptions({
    queryKey: ['runs', 'detail', id],
    queryFn: ({ signal }) => unwrapResponse(getRun({ path: { id }, signal })),
  });

const storeRun = (queryClient: QueryClient, run: Run) => {
  setRecord(queryClient, createRunQuery(run.id).queryKey, run);
  updateQueries(queryClient, runsQuery.queryKey, (runs) =>
    upsertPagedRecord(runs, run, compareRuns),
  );
};

export const runCacheUpdates: CacheUpdates = { changed: { run: storeRun } };

export const useRuns = () => useInfiniteQuery(runsQuery);

/** Starts from the copy in the list, which also serves offline, and refetches in case that list is outdated. */
export const useRun = (id: string) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...createRunQuery(id),
    initialData: () => {
      const runs = queryClient.getQueryData(runsQuery.queryKey);
      return findPagedRecord(runs, id);
    },
    staleTime: 0,
  });
};

export const useDevelopRun = (id: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => developRun({ path: { id } }),
    // The reply can be older than the stream's events, so it is not stored.
    onSuccess: () => queryClient.invalidateQueries(createRunQuery(id)),
  });
};

export const useDeleteRunOriginals = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(deleteRunOriginals({ path: { id } })),
    onSuccess: (run) => storeRun(queryClient, run),
  });
};
