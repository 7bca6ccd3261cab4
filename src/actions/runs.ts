import {
  infiniteQueryOptions,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { deleteRunOriginals, listRuns } from '@/api/sdk.gen';
import type { Run } from '@/api/types.gen';
import {
  createNewestFirstComparator,
  flattenPages,
  PAGING_OPTIONS,
  upsertPagedRecord,
} from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const compareRuns = createNewestFirstComparator((run: Run) => run.startedAt);

const runsQuery = infiniteQueryOptions({
  ...PAGING_OPTIONS,
  queryKey: ['runs', 'list'],
  queryFn: ({ pageParam, signal }) =>
    unwrapResponse(listRuns({ query: { cursor: pageParam }, signal })),
  select: flattenPages<Run>,
});

const storeRun = (queryClient: QueryClient, run: Run) =>
  updateQueries(queryClient, runsQuery.queryKey, (runs) =>
    upsertPagedRecord(runs, run, compareRuns),
  );

export const runCacheUpdates: CacheUpdates = { changed: { run: storeRun } };

export const useRuns = () => useInfiniteQuery(runsQuery);

export const useDeleteRunOriginals = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(deleteRunOriginals({ path: { id } })),
    onSuccess: (run) => storeRun(queryClient, run),
  });
};
