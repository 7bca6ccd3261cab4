import { queryOptions, useQuery } from '@tanstack/react-query';

import { listPendingApprovals } from '@/api/sdk.gen';
import { removeRecord, upsertRecord } from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import { updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';

const pendingApprovalsQuery = queryOptions({
  queryKey: ['approvals', 'pending'],
  queryFn: ({ signal }) => unwrapResponse(listPendingApprovals({ signal })),
});

export const approvalCacheUpdates: CacheUpdates = {
  changed: {
    approval: (queryClient, approval) =>
      updateQueries(queryClient, pendingApprovalsQuery.queryKey, (approvals) =>
        approval.state === 'pending'
          ? upsertRecord(approvals, approval)
          : removeRecord(approvals, approval.id),
      ),
  },
};

export const usePendingApprovals = () => useQuery(pendingApprovalsQuery);
