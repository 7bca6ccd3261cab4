import { z } from 'zod';

import type { Operations } from '../http/operation.ts';

const healthSchema = z
  .object({
    service: z.literal('culmina'),
    version: z.string(),
    apiVersion: z
      .int()
      .describe('Grows when the API gains something that an app may depend on'),
    notificationsEnabled: z.boolean(),
    accessRequestsEnabled: z.boolean(),
  })
  .meta({ id: 'Health' });

export const healthOperations = {
  getHealth: {
    method: 'get',
    path: '/api/health',
    summary: 'Identify the server and its features',
    access: 'public',
    response: healthSchema,
  },
} satisfies Operations;
