import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { getFrame, overrideFrameQuality } from '../frames/frames.service.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import { requestNightEnd } from '../nights/end-night.ts';
import {
  type ApprovalRow,
  findApproval,
  findApprovalRow,
} from './approvals.repository.ts';
import type { Approval } from './approvals.schemas.ts';
import { transitionApproval } from './approvals.service.ts';

/** Throws when the rig cannot be reached, which leaves the question open. */
async function endNight(
  locked: ServerContext,
  { id, accountId }: ApprovalRow,
): Promise<void> {
  const { state, reason } = await requestNightEnd(
    locked,
    accountId,
    `approval:${id}`,
  );
  if (state === 'refused')
    throw new ApiError('conflict', `The night was not ended. ${reason ?? ''}`);
}

/** A frame that the user has since judged singly keeps that status. */
async function acceptFrames(
  locked: ServerContext,
  { accountId, frameIds }: ApprovalRow,
): Promise<void> {
  for (const frameId of frameIds) {
    const { isOverridden } = await getFrame(locked, accountId, frameId);
    if (!isOverridden)
      await overrideFrameQuality(locked, accountId, frameId, 'accepted');
  }
}

export async function answerApproval(
  context: ServerContext,
  accountId: string,
  approvalId: string,
  decision: 'approve' | 'reject',
): Promise<Approval> {
  const answeredApproval = await runWithAccountLock(
    context,
    accountId,
    async (locked) => {
      const approval = requireRecord(
        await findApprovalRow(locked.database, accountId, approvalId),
        'approval',
      );
      const isOverdue = new Date(approval.expiresAt) <= locked.clock.now();
      const hasChanged = await transitionApproval(
        locked,
        approval,
        isOverdue ? 'expire' : decision,
      );
      if (isOverdue || !hasChanged) return null;

      if (decision === 'reject' && approval.kind === 'keepCapturing')
        await endNight(locked, approval);
      if (decision === 'reject' && approval.kind === 'leaveFramesOut')
        await acceptFrames(locked, approval);
      return findApproval(locked.database, accountId, approvalId);
    },
  );
  if (!answeredApproval)
    throw new ApiError('already_decided', 'Already decided');
  return answeredApproval;
}
