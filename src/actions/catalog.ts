import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  describeSkyImage,
  getCatalogObject,
  searchCatalog,
} from '@/api/sdk.gen';
import type { CatalogObject, DescribeSkyImageData } from '@/api/types.gen';
import {
  BUNDLED_TARGETS,
  searchBundledTargets,
} from '@/helpers/bundled-targets';
import { unwrapResponse } from '@/services/http-client.service';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-cache.service';
import { useIsOffline } from '@/stores/connection.store';
import { usePlanningStore } from '@/stores/planning.store';

export const MAX_QUERY_LENGTH = 100;

const MAX_RESULT_COUNT = 15;

export const getObjectThumbnailUrl = (objectId: string) =>
  `/api/catalog/${encodeURIComponent(objectId)}/thumbnail`;

/** Matches among the bundled targets at once; the server's, which cover the whole catalogue, then lead. */
export const useCatalogSearch = (query: string) => {
  const isOffline = useIsOffline();
  const {
    data: serverObjects,
    isLoading,
    isError,
    refetch,
  } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['catalog', 'search', query],
    queryFn: ({ signal }) =>
      unwrapResponse(searchCatalog({ query: { q: query }, signal })),
    enabled: !isOffline,
  });

  const objects = useMemo(() => {
    const matches: CatalogObject[] = [
      ...(serverObjects ?? []),
      ...searchBundledTargets(query),
    ];
    return [
      ...new Map(matches.map((object) => [object.id, object])).values(),
    ].slice(0, MAX_RESULT_COUNT);
  }, [query, serverObjects]);

  return {
    objects,
    isLoading,
    isBundledOnly: !serverObjects && (isOffline || isError),
    refetch,
  };
};

/** A bundled or recent object needs no request. */
export const useCatalogObject = (objectId: string) => {
  const recentObjects = usePlanningStore((state) => state.recentObjects);
  const localObject = [...BUNDLED_TARGETS, ...recentObjects].find(
    ({ id }) => id === objectId,
  );

  return useQuery<CatalogObject>({
    queryKey: ['catalog', 'object', objectId],
    queryFn: ({ signal }) =>
      unwrapResponse(getCatalogObject({ path: { objectId }, signal })),
    initialData: localObject,
    enabled: !localObject,
  });
};

/** The address, kind and credits of the sky image of a square `field`. */
export const useSkyImage = (field: DescribeSkyImageData['query']) =>
  useQuery({
    queryKey: ['catalog', 'sky-image', field],
    queryFn: ({ signal }) =>
      unwrapResponse(describeSkyImage({ query: field, signal })),
  });
