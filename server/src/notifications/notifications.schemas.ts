import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    number: z.int().describe('Grows with each notification'),
    cause: z.enum([
      'approval',
      'imageDone',
      'runFailed',
      'nightOver',
      'rigProblem',
    ]),
    title: z.string(),
    body: z.string(),
    subjectId: z
      .uuid()
      .nullable()
      .describe('The approval, image, run or night; null for rigProblem'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AccountNotification' });

export const notificationOperations = {
  listNotifications: {
    method: 'get',
    path: '/api/notifications',
    summary: 'List the latest 50 notifications, oldest first',
    query: z.object({ afterNumber: z.coerce.number().int().min(0).default(0) }),
    response: z.array(notificationSchema),
  },
} satisfies Operations;

export type AccountNotification = z.infer<typeof notificationSchema>;
