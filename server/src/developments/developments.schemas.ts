import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { fractionSchema } from '../rig-protocol/values.schemas.ts';

export const developLevelSchema = z
  .enum(['quick', 'standard', 'full'])
  .meta({ id: 'DevelopLevel' });

export const developmentSchema = z
  .object({
    id: z.uuid(),
    runId: z.uuid(),
    imageId: z
      .uuid()
      .nullable()
      .describe('The image that it replaces or has made'),
    targetName: z.string(),
    developLevel: developLevelSchema,
    stage: z.enum(['stacking', 'developing']),
    message: z
      .string()
      .nullable()
      .describe('The current activity, or the cause of a failure'),
    progress: fractionSchema,
    etaSec: z.int().nullable(),
    state: z.enum(['queued', 'running', 'done', 'failed']),
  })
  .meta({ id: 'Development' });

export const developmentOperations = {
  listActiveDevelopments: {
    method: 'get',
    path: '/api/developments',
    summary: 'List queued and running developments',
    response: z.array(developmentSchema),
  },
} satisfies Operations;

export type Development = z.infer<typeof developmentSchema>;
