import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  getPolarAlignment,
  startPolarAlignment,
  stopPolarAlignment,
} from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';
import { useCommand } from './commands';

const polarAlignmentQuery = queryOptions({
  queryKey: ['polarAlignment'],
  queryFn: ({ signal }) => unwrapResponse(getPolarAlignment({ signal })),
});

export const polarAlignmentCacheUpdates: CacheUpdates = {
  changed: {
    polarAlignment: (queryClient, alignment) =>
      setRecord(queryClient, polarAlignmentQuery.queryKey, alignment),
  },
};

export const usePolarAlignment = () => useQuery(polarAlignmentQuery);

export const useStartPolarAlignment = () =>
  useCommand({
    type: 'startPolarAlignment',
    request: (options) => startPolarAlignment(options),
  });

export const useStopPolarAlignment = () =>
  useCommand({
    type: 'stopPolarAlignment',
    request: (options) => stopPolarAlignment(options),
  });
