import { z } from 'zod';

import type { Operations } from '../http/operation.ts';

export const storageUsageSchema = z
  .object({
    originalBytes: z.int(),
    standaloneOriginalBytes: z
      .int()
      .describe(
        'The part of originalBytes in lights and snapshots outside any run',
      ),
    calibrationBytes: z.int(),
    imageBytes: z.int(),
    availableBytes: z
      .int()
      .describe(
        'What the account can still upload, within the disk reserve and its quota',
      ),
    quotaBytes: z.int().nullable(),
    blockedBy: z
      .enum(['disk', 'quota'])
      .nullable()
      .describe('Why uploads wait on the rig'),
  })
  .meta({ id: 'StorageUsage' });

export const storageOperations = {
  getStorageUsage: {
    method: 'get',
    path: '/api/storage',
    summary: "Get the account's storage usage",
    response: storageUsageSchema,
  },
  deleteStandaloneOriginals: {
    method: 'delete',
    path: '/api/storage/standalone-originals',
    summary:
      'Delete the originals of lights and snapshots outside any run; previews stay',
    response: storageUsageSchema,
  },
} satisfies Operations;

export type StorageUsage = z.infer<typeof storageUsageSchema>;
