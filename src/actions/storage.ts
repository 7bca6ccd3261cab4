import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { deleteStandaloneOriginals, getStorageUsage } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const storageUsageQuery = queryOptions({
  queryKey: ['storage'],
  queryFn: ({ signal }) => unwrapResponse(getStorageUsage({ signal })),
});

export const storageCacheUpdates: CacheUpdates = {
  changed: {
    storage: (queryClient, usage) =>
      setRecord(queryClient, storageUsageQuery.queryKey, usage),
  },
};

export const useStorageUsage = () => useQuery(storageUsageQuery);

export const useDeleteStandaloneOriginals = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(deleteStandaloneOriginals()),
    onSuccess: (usage) =>
      setRecord(queryClient, storageUsageQuery.queryKey, usage),
  });
};
