import { z } from 'zod';

import { frameSchema } from '../frames/frames.schemas.ts';
import { idParamsSchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

const approvalFrameSchema = frameSchema
  .pick({
    id: true,
    number: true,
    thumbUrl: true,
    hfr: true,
    stars: true,
    guidingRmsArcsec: true,
  })
  .meta({ id: 'ApprovalFrame' });

export const approvalSchema = z
  .object({
    id: z.uuid(),
    runId: z.uuid(),
    kind: z.enum(['keepCapturing', 'leaveFramesOut', 'developWithoutFlats']),
    question: z.string(),
    context: z.object({
      targetName: z.string(),
      detail: z
        .string()
        .describe('One or two sentences on why the question is asked'),
      frame: approvalFrameSchema
        .nullable()
        .describe('The latest frame in question'),
      typicalFrame: approvalFrameSchema
        .nullable()
        .describe('An accepted frame to compare it with'),
    }),
    isBlocking: z.boolean(),
    state: z.enum(['pending', 'approved', 'rejected', 'expired']),
    createdAt: timestampSchema,
    expiresAt: timestampSchema.describe('Expiry has the effect of approving'),
    answeredAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Approval' });

export const approvalOperations = {
  listPendingApprovals: {
    method: 'get',
    path: '/api/approvals',
    summary: 'List pending approvals, oldest first',
    response: z.array(approvalSchema),
  },
  getApproval: {
    method: 'get',
    path: '/api/approvals/{id}',
    summary: 'Get an approval',
    params: idParamsSchema,
    response: approvalSchema,
  },
  answerApproval: {
    method: 'post',
    path: '/api/approvals/{id}',
    summary: 'Answer an approval; 409 when it is already decided',
    params: idParamsSchema,
    body: z.object({ decision: z.enum(['approve', 'reject']) }),
    response: approvalSchema,
  },
} satisfies Operations;

export type Approval = z.infer<typeof approvalSchema>;
