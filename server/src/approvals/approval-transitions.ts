import type { TransitionTable } from '../transition-table.ts';
import type { Approval } from './approvals.schemas.ts';

export type ApprovalTrigger = 'approve' | 'reject' | 'expire';

export const APPROVAL_TRANSITIONS: TransitionTable<
  Approval['state'],
  ApprovalTrigger
> = {
  approve: { from: ['pending'], to: 'approved' },
  reject: { from: ['pending'], to: 'rejected' },
  expire: { from: ['pending'], to: 'expired' },
};
