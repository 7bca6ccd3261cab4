import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  answerApproval,
  getApproval,
  listPendingApprovals,
} from '@/api/sdk.gen';
import type { AnswerApprovalData, Approval } from '@/api/types.gen';
import { getApiError } from '@/helpers/api-error';
import { removeRecord, upsertRecord } from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { setRecord, updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

export type Decision = AnswerApprovalData['body']['decision'];

const pendingApprovalsQuery = queryOptions({
  queryKey: ['approvals', 'pending'],
  queryFn: ({ signal }) => unwrapResponse(listPendingApprovals({ signal })),
});

const createApprovalQuery = (id: string) =>
  queryOptions({
    queryKey: ['approvals', 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(getApproval({ path: { id }, signal })),
  });

const storeApproval = (queryClient: QueryClient, approval: Approval) => {
  setRecord(queryClient, createApprovalQuery(approval.id).queryKey, approval);
  updateQueries(queryClient, pendingApprovalsQuery.queryKey, (approvals) =>
    approval.state === 'pending'
      ? upsertRecord(approvals, approval)
      : removeRecord(approvals, approval.id),
  );
};

export const approvalCacheUpdates: CacheUpdates = {
  changed: { approval: storeApproval },
};

export const isAlreadyDecidedError = (error: unknown) =>
  getApiError(error)?.code === 'already_decided';

export const usePendingApprovals = () => useQuery(pendingApprovalsQuery);

/** Starts from the copy in the pending list, and refetches in case that list is outdated. */
export const useApproval = (id: string) => {
  const queryClient = useQueryClient();
  return useQuery({
    ...createApprovalQuery(id),
    initialData: () =>
      queryClient
        .getQueryData(pendingApprovalsQuery.queryKey)
        ?.find((approval) => approval.id === id),
    staleTime: 0,
  });
};

export const useAnswerApproval = (id: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision: Decision) =>
      unwrapResponse(answerApproval({ path: { id }, body: { decision } })),
    onSuccess: (approval) => storeApproval(queryClient, approval),
    onError: (error) => {
      if (!isAlreadyDecidedError(error)) return;
      updateQueries(queryClient, pendingApprovalsQuery.queryKey, (approvals) =>
        removeRecord(approvals, id),
      );
      void queryClient.invalidateQueries(createApprovalQuery(id));
    },
  });
};
