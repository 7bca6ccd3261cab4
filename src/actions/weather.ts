import { queryOptions, useQuery } from '@tanstack/react-query';

import { getWeather } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const weatherQuery = queryOptions({
  queryKey: ['weather'],
  queryFn: ({ signal }) => unwrapResponse(getWeather({ signal })),
});

export const weatherCacheUpdates: CacheUpdates = {
  changed: {
    weather: (queryClient, weather) =>
      setRecord(queryClient, weatherQuery.queryKey, weather),
  },
};

export const useWeather = () => useQuery(weatherQuery);
