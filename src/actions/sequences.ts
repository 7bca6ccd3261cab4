import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  checkSequence,
  createSequence,
  deleteSequence,
  listSequences,
  sendSequence,
  updateSequence,
} from '@/api/sdk.gen';
import type { DevelopLevel, Sequence, SequenceInput } from '@/api/types.gen';
import {
  createNewestFirstComparator,
  removeRecord,
  upsertRecord,
} from '@/helpers/record-lists';
import { MINUTE_MS } from '@/helpers/time-units';
import { unwrapResponse } from '@/services/http-client.service';
import {
  TRANSIENT_QUERY_OPTIONS,
  updateQueries,
} from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';
import { useCommand } from './commands';
import { useIsRigReachable } from './rig';

/** The check waits for N.I.N.A. to load and validate the sequence. */
const CHECK_TIMEOUT_MS = MINUTE_MS;

const sequencesQuery = queryOptions({
  queryKey: ['sequences', 'list'],
  queryFn: ({ signal }) => unwrapResponse(listSequences({ signal })),
});

const compareSequences = createNewestFirstComparator<Sequence>(
  ({ updatedAt }) => updatedAt,
);

const storeSequence = (queryClient: QueryClient, sequence: Sequence) => {
  if (sequence.origin === 'rig') return;
  updateQueries(queryClient, sequencesQuery.queryKey, (sequences) =>
    upsertRecord(sequences, sequence, compareSequences),
  );
};

const evictSequence = (queryClient: QueryClient, id: string) =>
  updateQueries(queryClient, sequencesQuery.queryKey, (sequences) =>
    removeRecord(sequences, id),
  );

export const sequenceCacheUpdates: CacheUpdates = {
  changed: { sequence: storeSequence },
  deleted: { sequence: evictSequence },
};

export const useSequences = () => useQuery(sequencesQuery);

/** Replaces the sequence with `id`, or creates one without it. */
export const useSaveSequence = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: SequenceInput & { id?: string }) =>
      unwrapResponse(
        id ? updateSequence({ path: { id }, body }) : createSequence({ body }),
      ),
    onSuccess: (sequence) => storeSequence(queryClient, sequence),
  });
};

export const useDeleteSequence = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deleteSequence({ path: { id } }),
    onSuccess: (_response, id) => evictSequence(queryClient, id),
  });
};

/** Checks the rig anew on each mount, and when the rig returns. */
export const useSendChecks = (id: string) => {
  const isRigReachable = useIsRigReachable();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['sequences', 'checks', id],
    queryFn: ({ signal }) =>
      unwrapResponse(
        checkSequence({ path: { id }, timeout: CHECK_TIMEOUT_MS, signal }),
      ),
    enabled: isRigReachable,
    staleTime: 0,
    retry: false,
  });
};

interface SendRequest {
  id: string;
  developLevel: DevelopLevel;
  ignoreIssues: boolean;
}

export const useSendSequence = () =>
  useCommand<SendRequest>({
    type: 'startSequence',
    request: (options, { id, ...body }) =>
      sendSequence({ ...options, path: { id }, body }),
  });
