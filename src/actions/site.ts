import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getSite, saveSite } from '@/api/sdk.gen';
import type { SiteInput, SiteSetting } from '@/api/types.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const PHONE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const siteQuery = queryOptions({
  queryKey: ['site'],
  queryFn: ({ signal }) => unwrapResponse(getSite({ signal })),
  select: (setting) => setting.site,
});

const storeSite = (queryClient: QueryClient, setting: SiteSetting) =>
  setRecord(queryClient, siteQuery.queryKey, setting);

export const siteCacheUpdates: CacheUpdates = { changed: { site: storeSite } };

/** The observing site; its data is null until one is set. */
export const useSite = () => useQuery(siteQuery);

/** The zone in which the app shows every time: the site's, or the phone's while there is no site. */
export const useTimeZone = () => useSite().data?.timeZone ?? PHONE_TIME_ZONE;

export const useSaveSite = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (site: SiteInput) => unwrapResponse(saveSite({ body: site })),
    onSuccess: (setting) => storeSite(queryClient, setting),
  });
};
