import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createPairingCode, getRig, unpairRig } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';
import { useIsOffline } from '@/stores/connection.store';

import type { CacheUpdates } from './cache-updates.types';

const rigQuery = queryOptions({
  queryKey: ['rig'],
  queryFn: ({ signal }) => unwrapResponse(getRig({ signal })),
});

export const rigCacheUpdates: CacheUpdates = {
  changed: {
    rig: (queryClient, rig) => setRecord(queryClient, rigQuery.queryKey, rig),
  },
};

export const useRig = () => useQuery(rigQuery);

/** Whether readings are current and commands can be sent: phone, server and N.I.N.A. are all connected. */
export const useIsRigReachable = () => {
  const isOffline = useIsOffline();
  const { data: rigState } = useQuery({
    ...rigQuery,
    select: (rig) => rig.state,
  });
  return !isOffline && rigState === 'online';
};

export const useCreatePairingCode = () =>
  useMutation({ mutationFn: () => unwrapResponse(createPairingCode()) });

export const useUnpairRig = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unpairRig(),
    onSuccess: () => queryClient.invalidateQueries(rigQuery),
  });
};
