/** Files are deleted by jobs, so that a deletion never overlaps processing and survives a restart. */
import type { DatabaseContext } from '../context.ts';
import { deleteOtherVersions } from '../images/image-files.ts';
import { defineJob, enqueueJob } from '../jobs/job.ts';
import { deletePath } from '../storage/file-system.ts';
import { getFramePath, getImageDirectory } from '../storage/storage-paths.ts';
import { addMilliseconds, HOUR_MS } from '../time.ts';
import { listDeletedOriginals } from '../uploads/uploads.repository.ts';
import {
  DELETE_OLD_IMAGE_FILES_JOB,
  DELETE_ORIGINALS_JOB,
  DELETE_STACK_FILES_JOB,
} from './processing-queue.ts';
import { deleteStackFiles } from './stack-files.ts';
import { defineStackJob } from './stack-job.ts';
import { listIdleStacks, listRunStacks } from './stacks.repository.ts';

/** For this long, developing again needs no restack. */
export const STACK_RETENTION_MS = 48 * HOUR_MS;

export const deleteOriginalsJob = defineJob({
  ...DELETE_ORIGINALS_JOB,
  execute: async (context, _accountId, { runId }) => {
    for (const frame of await listDeletedOriginals(context.database, runId)) {
      await deletePath(getFramePath(context.settings, frame, 'original'));
      await deletePath(getFramePath(context.settings, frame, 'full'));
    }
    for (const stack of await listRunStacks(context.database, runId))
      await deleteStackFiles(context, stack);
  },
});

export const deleteOldImageFilesJob = defineStackJob(
  DELETE_OLD_IMAGE_FILES_JOB,
  ({ settings }, stack) =>
    deleteOtherVersions(getImageDirectory(settings, stack), stack.imageVersion),
);

export const deleteStackFilesJob = defineStackJob(
  DELETE_STACK_FILES_JOB,
  async (context, stack) => {
    if (!stack.isDeveloping) await deleteStackFiles(context, stack);
  },
);

export async function deleteIdleStacks({
  database,
  clock,
}: DatabaseContext): Promise<void> {
  for (const { id, accountId } of await listIdleStacks(
    database,
    addMilliseconds(clock.now(), -STACK_RETENTION_MS),
  ))
    await enqueueJob(database, DELETE_STACK_FILES_JOB, accountId, {
      stackId: id,
    });
}
