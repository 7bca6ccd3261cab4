import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { developImage, listActiveDevelopments } from '@/api/sdk.gen';
import type { DevelopLevel, Development } from '@/api/types.gen';
import { removeRecord, upsertRecord } from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const activeDevelopmentsQuery = queryOptions({
  queryKey: ['developments', 'active'],
  queryFn: ({ signal }) => unwrapResponse(listActiveDevelopments({ signal })),
});

const isDevelopmentActive = ({ state }: Development) =>
  state === 'queued' || state === 'running';

export const developmentCacheUpdates: CacheUpdates = {
  changed: {
    development: (queryClient, development) =>
      updateQueries(
        queryClient,
        activeDevelopmentsQuery.queryKey,
        (developments) =>
          isDevelopmentActive(development)
            ? upsertRecord(developments, development)
            : removeRecord(developments, development.id),
      ),
  },
};

export const useActiveDevelopments = () => useQuery(activeDevelopmentsQuery);

export const useDevelopImage = (id: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (developLevel: DevelopLevel) =>
      developImage({ path: { id }, body: { developLevel } }),
    // The reply can be older than the stream's events: storing it could restore a finished development.
    onSuccess: () => queryClient.invalidateQueries(activeDevelopmentsQuery),
  });
};
