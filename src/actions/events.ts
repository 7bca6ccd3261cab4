import {
  infiniteQueryOptions,
  type QueryClient,
  useInfiniteQuery,
} from '@tanstack/react-query';

import { listEvents } from '@/api/sdk.gen';
import type { EventType, NightEvent } from '@/api/types.gen';
import {
  createNewestFirstComparator,
  flattenPages,
  PAGING_OPTIONS,
  upsertPagedRecord,
} from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

export type EventFilter = EventType | 'all';

const compareEvents = createNewestFirstComparator<NightEvent>(
  (event) => event.at,
);

const createEventListQuery = (filter: EventFilter) =>
  infiniteQueryOptions({
    ...PAGING_OPTIONS,
    queryKey: ['events', 'list', filter],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        listEvents({
          query: {
            type: filter === 'all' ? undefined : filter,
            cursor: pageParam,
          },
          signal,
        }),
      ),
    select: flattenPages<NightEvent>,
  });

const storeEvent = (queryClient: QueryClient, event: NightEvent) => {
  for (const filter of ['all', event.type] as const) {
    updateQueries(
      queryClient,
      createEventListQuery(filter).queryKey,
      (events) => upsertPagedRecord(events, event, compareEvents),
    );
  }
};

export const eventCacheUpdates: CacheUpdates = {
  changed: { event: storeEvent },
};

/** The events of all nights, newest first. */
export const useEvents = (filter: EventFilter) =>
  useInfiniteQuery(createEventListQuery(filter));
