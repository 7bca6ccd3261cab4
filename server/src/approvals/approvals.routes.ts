import { requireRecord } from '../http/api-error.ts';
import { defineRoutes } from '../http/route.ts';
import { answerApproval } from './answer-approval.ts';
import { findApproval, listPendingApprovals } from './approvals.repository.ts';
import { approvalOperations } from './approvals.schemas.ts';

export const approvalRoutes = defineRoutes(approvalOperations, {
  listPendingApprovals: ({ database }, { accountId }) =>
    listPendingApprovals(database, accountId),
  getApproval: async ({ database }, { accountId, params }) =>
    requireRecord(
      await findApproval(database, accountId, params.id),
      'approval',
    ),
  answerApproval: (context, { accountId, params, body }) =>
    answerApproval(context, accountId, params.id, body.decision),
});
