import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { Approval } from './approvals.schemas.ts';

export interface ApprovalRow extends Approval {
  accountId: string;
  /** The frames that the question is about. */
  frameIds: string[];
}

export type NewApproval = Pick<
  ApprovalRow,
  'kind' | 'question' | 'context' | 'frameIds'
>;

const SELECT_APPROVALS = `
  select id, run_id, kind, question, context, is_blocking, state, created_at, expires_at, answered_at
  from approvals where account_id = $1`;

export function insertApproval(
  database: Database,
  approval: NewApproval & Pick<ApprovalRow, 'accountId' | 'runId'>,
  createdAt: Date,
  expiresAt: Date,
): Promise<ApprovalRow> {
  const { accountId, runId, kind, question, context, frameIds } = approval;
  return queryRow(
    database,
    `insert into approvals (account_id, run_id, kind, question, context, frame_ids, created_at, expires_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning *`,
    [accountId, runId, kind, question, context, frameIds, createdAt, expiresAt],
  );
}

export function findApproval(
  database: Database,
  accountId: string,
  approvalId: string,
): Promise<Approval | null> {
  return queryOptionalRow(database, `${SELECT_APPROVALS} and id = $2`, [
    accountId,
    approvalId,
  ]);
}

export function findApprovalRow(
  database: Database,
  accountId: string,
  approvalId: string,
): Promise<ApprovalRow | null> {
  return queryOptionalRow(
    database,
    'select * from approvals where account_id = $1 and id = $2',
    [accountId, approvalId],
  );
}

export function listPendingApprovals(
  database: Database,
  accountId: string,
): Promise<Approval[]> {
  return queryRows(
    database,
    `${SELECT_APPROVALS} and state = 'pending' order by created_at`,
    [accountId],
  );
}

export function listRunApprovals(
  database: Database,
  runId: string,
  kind: Approval['kind'],
): Promise<ApprovalRow[]> {
  return queryRows(
    database,
    'select * from approvals where run_id = $1 and kind = $2',
    [runId, kind],
  );
}

export async function hasBlockingApproval(
  database: Database,
  runId: string,
): Promise<boolean> {
  const approval = await queryOptionalRow(
    database,
    `select id from approvals where run_id = $1 and is_blocking and state = 'pending'`,
    [runId],
  );
  return approval !== null;
}

export function listOverdueApprovals(
  database: Database,
  now: Date,
): Promise<Pick<ApprovalRow, 'id' | 'accountId'>[]> {
  return queryRows(
    database,
    `select id, account_id from approvals where state = 'pending' and expires_at <= $1`,
    [now],
  );
}

export async function updateApprovalState(
  database: Database,
  approvalId: string,
  state: Approval['state'],
  answeredAt: Date | null,
): Promise<void> {
  await executeStatement(
    database,
    'update approvals set state = $2, answered_at = $3 where id = $1',
    [approvalId, state, answeredAt],
  );
}
