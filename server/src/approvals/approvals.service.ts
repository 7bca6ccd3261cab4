import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { recordEvent } from '../events/events.service.ts';
import { getRunNight } from '../nights/nights.repository.ts';
import { transitionNight } from '../nights/nights.service.ts';
import { sendNotification } from '../notifications/notifications.service.ts';
import { enqueueRunStacks } from '../processing/processing-queue.ts';
import { getRun, isCapturing, type RunRow } from '../runs/runs.repository.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.ts';
import { getNextState } from '../transition-table.ts';
import {
  APPROVAL_TRANSITIONS,
  type ApprovalTrigger,
} from './approval-transitions.ts';
import {
  type ApprovalRow,
  findApprovalRow,
  insertApproval,
  listOverdueApprovals,
  listRunApprovals,
  type NewApproval,
  updateApprovalState,
} from './approvals.repository.ts';
import type { Approval } from './approvals.schemas.ts';

const TIMEOUT_DURING_CAPTURE_MS = 30 * MINUTE_MS;
const TIMEOUT_AFTER_CAPTURE_MS = 12 * HOUR_MS;

const OUTCOME_DETAILS: Record<
  Approval['kind'],
  Record<ApprovalTrigger, string>
> = {
  keepCapturing: {
    approve: 'Approved: capture continues',
    reject: 'Rejected: the night ends',
    expire: 'No answer',
  },
  leaveFramesOut: {
    approve: 'Approved: left out',
    reject: 'Rejected: added to the stack',
    expire: 'No answer: left out',
  },
  developWithoutFlats: {
    approve: 'Approved: the image stays as it is',
    reject: 'Rejected: developed again when flats arrive',
    expire: 'No answer',
  },
};

async function announceApproval(
  locked: ServerContext,
  { id, accountId, question }: ApprovalRow,
  detail: string,
): Promise<void> {
  await publishMessage(locked.database, { accountId, topic: 'approval', id });
  await recordEvent(locked, accountId, {
    type: 'approval',
    at: locked.clock.now(),
    summary: question,
    payload: { approvalId: id, detail },
  });
}

export async function raiseApproval(
  locked: ServerContext,
  run: RunRow,
  newApproval: NewApproval,
): Promise<void> {
  const { database, clock } = locked;
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(
    createdAt,
    isCapturing(run) ? TIMEOUT_DURING_CAPTURE_MS : TIMEOUT_AFTER_CAPTURE_MS,
  );
  const approval = await insertApproval(
    database,
    { ...newApproval, accountId: run.accountId, runId: run.id },
    createdAt,
    expiresAt,
  );

  const { detail } = approval.context;
  await announceApproval(locked, approval, detail);
  await sendNotification(locked, run.accountId, {
    cause: 'approval',
    title: approval.question,
    body: detail,
    subjectId: approval.id,
  });
  if (approval.isBlocking)
    await transitionNight(locked, await getRunNight(database, run), 'pause');
}

/** Returns false when `approval` is already decided. */
export async function transitionApproval(
  locked: ServerContext,
  approval: ApprovalRow,
  trigger: ApprovalTrigger,
): Promise<boolean> {
  const { database, clock } = locked;
  const state = getNextState(APPROVAL_TRANSITIONS, approval.state, trigger);
  if (!state) return false;

  await updateApprovalState(
    database,
    approval.id,
    state,
    trigger === 'expire' ? null : clock.now(),
  );
  await announceApproval(
    locked,
    approval,
    OUTCOME_DETAILS[approval.kind][trigger],
  );
  if (approval.isBlocking) {
    const run = await getRun(database, approval.runId);
    await transitionNight(locked, await getRunNight(database, run), 'resume');
    await enqueueRunStacks(database, run.id);
  }
  return true;
}

/** Expires, before their deadline, questions whose answer no longer matters. */
export async function expireRunApprovals(
  locked: ServerContext,
  run: RunRow,
  kind: Approval['kind'],
): Promise<void> {
  for (const approval of await listRunApprovals(locked.database, run.id, kind))
    await transitionApproval(locked, approval, 'expire');
}

export async function expireOverdueApprovals(
  context: ServerContext,
): Promise<void> {
  for (const { id, accountId } of await listOverdueApprovals(
    context.database,
    context.clock.now(),
  )) {
    await runWithAccountLock(context, accountId, async (locked) => {
      const approval = await findApprovalRow(locked.database, accountId, id);
      if (approval) await transitionApproval(locked, approval, 'expire');
    });
  }
}
