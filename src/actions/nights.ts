import { queryOptions, useQuery } from '@tanstack/react-query';

import { getNight } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const currentNightQuery = queryOptions({
  queryKey: ['nights', 'current'],
  queryFn: ({ signal }) => unwrapResponse(getNight({ signal })),
});

export const nightCacheUpdates: CacheUpdates = {
  changed: {
    night: (queryClient, night) =>
      setRecord(queryClient, currentNightQuery.queryKey, night),
  },
};

export const useNight = () => useQuery(currentNightQuery);
