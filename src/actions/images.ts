import {
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  deleteImage,
  getGallerySummary,
  getImage,
  listImages,
} from '@/api/sdk.gen';
import type { FinishedImage } from '@/api/types.gen';
import { getApiError } from '@/helpers/api-error';
import {
  createNewestFirstComparator,
  findPagedRecord,
  flattenPages,
  PAGING_OPTIONS,
  removePagedRecord,
  upsertPagedRecord,
} from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord, updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';
import { useRun } from './runs';

const compareImages = createNewestFirstComparator<FinishedImage>(
  (image) => image.createdAt,
);

const imagesQuery = infiniteQueryOptions({
  ...PAGING_OPTIONS,
  queryKey: ['images', 'list'],
  queryFn: ({ pageParam, signal }) =>
    unwrapResponse(listImages({ query: { cursor: pageParam }, signal })),
  select: flattenPages<FinishedImage>,
});

const gallerySummaryQuery = queryOptions({
  queryKey: ['images', 'summary'],
  queryFn: ({ signal }) => unwrapResponse(getGallerySummary({ signal })),
});

/** Null for an image that has been deleted. */
const fetchImage = (id: string, signal: AbortSignal) =>
  unwrapResponse(getImage({ path: { id }, signal })).catch((error: unknown) => {
    if (getApiError(error)?.code === 'not_found') return null;
    throw error;
  });

const createImageQuery = (id: string) =>
  queryOptions<FinishedImage | null>({
    queryKey: ['images', 'detail', id],
    queryFn: ({ signal }) => fetchImage(id, signal),
  });

const storeImage = (queryClient: QueryClient, image: FinishedImage) => {
  setRecord(queryClient, createImageQuery(image.id).queryKey, image);
  updateQueries(queryClient, imagesQuery.queryKey, (images) =>
    upsertPagedRecord(images, image, compareImages),
  );
  void queryClient.invalidateQueries(gallerySummaryQuery);
};

const evictImage = (queryClient: QueryClient, id: string) => {
  setRecord(queryClient, createImageQuery(id).queryKey, null);
  updateQueries(queryClient, imagesQuery.queryKey, (images) =>
    removePagedRecord(images, id),
  );
  void queryClient.invalidateQueries(gallerySummaryQuery);
};

export const imageCacheUpdates: CacheUpdates = {
  changed: { image: storeImage },
  deleted: { image: evictImage },
};

export const useImages = () => useInfiniteQuery(imagesQuery);

export const useGallerySummary = () => useQuery(gallerySummaryQuery);

/** Starts from the copy in the list, which also serves offline. Its data is null once the image is deleted. */
export const useImage = (id: string) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...createImageQuery(id),
    initialData: () => {
      const images = queryClient.getQueryData(imagesQuery.queryKey);
      return findPagedRecord(images, id);
    },
    staleTime: 0,
  });
};

/** Those images of the run that have loaded. */
export const useRunImages = (runId: string) => {
  const imageIds = useRun(runId).data?.imageIds ?? [];
  return useQueries({
    queries: imageIds.map(createImageQuery),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
};

/** `onDeleted` also runs when the stream's event has already unmounted the caller. */
export const useDeleteImage = (id: string, onDeleted: () => void) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteImage({ path: { id } }),
    onSuccess: () => {
      evictImage(queryClient, id);
      onDeleted();
    },
  });
};
