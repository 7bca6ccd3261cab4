import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { deleteCalibrationSet, getCalibrationLibrary } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const calibrationQuery = queryOptions({
  queryKey: ['calibration'],
  queryFn: ({ signal }) => unwrapResponse(getCalibrationLibrary({ signal })),
  select: (library) => library.sets,
});

export const calibrationCacheUpdates: CacheUpdates = {
  changed: {
    calibration: (queryClient, library) =>
      setRecord(queryClient, calibrationQuery.queryKey, library),
  },
};

export const useCalibrationSets = () => useQuery(calibrationQuery);

export const useDeleteCalibrationSet = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(deleteCalibrationSet({ path: { id } })),
    onSuccess: (library) =>
      setRecord(queryClient, calibrationQuery.queryKey, library),
  });
};
