import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { endNight, getNight, listNights, stopCapture } from '@/api/sdk.gen';
import type { NightState } from '@/api/types.gen';
import { flattenPages, PAGING_OPTIONS } from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';
import { useCommand } from './commands';

const SEQUENCE_RUNNING_STATES: NightState[] = [
  'planned',
  'running',
  'paused',
  'ending',
];

const currentNightQuery = queryOptions({
  queryKey: ['nights', 'current'],
  queryFn: ({ signal }) => unwrapResponse(getNight({ signal })),
});

const nightListQuery = infiniteQueryOptions({
  ...PAGING_OPTIONS,
  queryKey: ['nights', 'list'],
  queryFn: ({ pageParam, signal }) =>
    unwrapResponse(listNights({ query: { cursor: pageParam }, signal })),
  select: flattenPages,
  // No stream event carries a night summary.
  staleTime: 0,
});

export const nightCacheUpdates: CacheUpdates = {
  changed: {
    night: (queryClient, night) =>
      setRecord(queryClient, currentNightQuery.queryKey, night),
  },
};

export const useNight = () => useQuery(currentNightQuery);

/** The nights that have frames, newest first. */
export const useNightList = () => useInfiniteQuery(nightListQuery);

export const useIsSequenceRunning = () =>
  useQuery({
    ...currentNightQuery,
    select: (night) => SEQUENCE_RUNNING_STATES.includes(night.state),
  }).data ?? false;

export const useStopCapture = () =>
  useCommand({
    type: 'stopCapture',
    request: (options) => stopCapture(options),
  });

export const useEndNight = () =>
  useCommand({ type: 'endNight', request: (options) => endNight(options) });
