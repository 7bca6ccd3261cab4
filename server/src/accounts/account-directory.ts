import { rm } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { defineJob } from '../jobs/job.ts';
import type { Settings } from '../settings.ts';

/** Every file of an account is below this directory. */
export function getAccountDirectory(
  settings: Settings,
  accountId: string,
): string {
  return path.join(settings.dataDirectory, 'accounts', accountId);
}

/** As a job, the deletion follows any job of the account that is still writing files. */
export const deleteAccountDirectoryJob = defineJob({
  name: 'deleteAccountDirectory',
  payloadSchema: z.object({}),
  execute: ({ settings }, accountId) =>
    rm(getAccountDirectory(settings, accountId), {
      recursive: true,
      force: true,
    }),
});
