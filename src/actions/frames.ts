import {
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getFrame,
  getFrameSeries,
  listFrames,
  overrideFrameQuality,
} from '@/api/sdk.gen';
import type {
  Frame,
  NightEvent,
  OverrideFrameQualityData,
} from '@/api/types.gen';
import { zFramePoint } from '@/api/zod.gen';
import { createFrameTimeline } from '@/helpers/frame-timeline';
import {
  createNewestFirstComparator,
  findPagedRecord,
  flattenPages,
  type PagedList,
  PAGING_OPTIONS,
  upsertPagedRecord,
  upsertRecord,
} from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord, updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const FRAME_LISTS_KEY = ['frames', 'list'];

const compareFrames = createNewestFirstComparator<Frame>((frame) => frame.at);

const latestFrameQuery = queryOptions({
  queryKey: ['frames', 'latest'],
  queryFn: async ({ signal }) => {
    const { items } = await unwrapResponse(
      listFrames({ query: { limit: 1 }, signal }),
    );
    return items[0] ?? null;
  },
});

const createFrameListQuery = (nightId: string, filter: string | null) =>
  infiniteQueryOptions({
    ...PAGING_OPTIONS,
    queryKey: [...FRAME_LISTS_KEY, nightId, filter],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        listFrames({
          query: { nightId, filter: filter ?? undefined, cursor: pageParam },
          signal,
        }),
      ),
    select: flattenPages,
  });

const createFrameSeriesQuery = (nightId: string | undefined) =>
  queryOptions({
    queryKey: ['frames', 'series', nightId],
    queryFn: nightId
      ? ({ signal }) =>
          unwrapResponse(getFrameSeries({ path: { id: nightId }, signal }))
      : skipToken,
    select: createFrameTimeline,
  });

const createFrameQuery = (id: string) =>
  queryOptions({
    queryKey: ['frames', 'detail', id],
    queryFn: ({ signal }) => unwrapResponse(getFrame({ path: { id }, signal })),
  });

const storeFrame = (queryClient: QueryClient, frame: Frame) => {
  setRecord(queryClient, createFrameQuery(frame.id).queryKey, frame);
  updateQueries(queryClient, latestFrameQuery.queryKey, (latestFrame) =>
    latestFrame && compareFrames(latestFrame, frame) < 0 ? latestFrame : frame,
  );
  updateQueries(
    queryClient,
    createFrameSeriesQuery(frame.nightId).queryKey,
    (series) => ({
      ...series,
      points: upsertRecord(series.points, zFramePoint.parse(frame)),
    }),
  );
  for (const filter of new Set([null, frame.filter])) {
    updateQueries(
      queryClient,
      createFrameListQuery(frame.nightId, filter).queryKey,
      (list) => upsertPagedRecord(list, frame, compareFrames),
    );
  }
};

const storeMarker = (
  queryClient: QueryClient,
  { id, nightId, at, type }: NightEvent,
) => {
  if (type !== 'autofocus' && type !== 'meridianflip') return;
  updateQueries(
    queryClient,
    createFrameSeriesQuery(nightId).queryKey,
    (series) => ({
      ...series,
      markers: upsertRecord(series.markers, { id, at, type }),
    }),
  );
};

export const frameCacheUpdates: CacheUpdates = {
  changed: { frame: storeFrame, event: storeMarker },
};

const findCachedFrame = (queryClient: QueryClient, id: string) => {
  const latestFrame = queryClient.getQueryData(latestFrameQuery.queryKey);
  if (latestFrame?.id === id) return latestFrame;
  return queryClient
    .getQueriesData<PagedList<Frame>>({ queryKey: FRAME_LISTS_KEY })
    .map(([, list]) => findPagedRecord(list, id))
    .find(Boolean);
};

/** The newest frame of any night; its data is null until there is one. */
export const useLatestFrame = () => useQuery(latestFrameQuery);

/** The frames of a night, newest first; those of every filter when `filter` is null. */
export const useFrameList = (nightId: string, filter: string | null) =>
  useInfiniteQuery(createFrameListQuery(nightId, filter));

export const useFrameTimeline = (nightId: string | undefined) =>
  useQuery(createFrameSeriesQuery(nightId));

/** Loads a night's charts and first rows ahead of use, so that Frames opens at once, and also offline. */
export const useFramePrefetch = (nightId: string | undefined) => {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!nightId) return;
    void queryClient.prefetchQuery(createFrameSeriesQuery(nightId));
    void queryClient.prefetchInfiniteQuery(createFrameListQuery(nightId, null));
  }, [queryClient, nightId]);
};

/** Starts from the copy in a cached list, which also serves offline, and refetches in case that list is outdated. */
export const useFrame = (id: string) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...createFrameQuery(id),
    initialData: () => findCachedFrame(queryClient, id),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
};

export const useOverrideFrameQuality = (id: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: OverrideFrameQualityData['body']) =>
      unwrapResponse(overrideFrameQuality({ path: { id }, body })),
    onSuccess: (frame) => storeFrame(queryClient, frame),
  });
};
