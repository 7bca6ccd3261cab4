/** Files are deleted by jobs, so that a deletion never overlaps processing and survives a restart. */
import { listDeletedCalibrationFrames } from '../calibration/calibration.repository.ts';
import type { DatabaseContext } from '../context.ts';
import { deleteFrameRow } from '../frames/frame-rows.repository.ts';
import { deleteOtherVersions } from '../images/image-files.ts';
import { defineJob, enqueueJob } from '../jobs/job.ts';
import { deletePath } from '../storage/file-system.ts';
import { getFramePath, getImageDirectory } from '../storage/storage-paths.ts';
import { addMilliseconds, HOUR_MS } from '../time.ts';
import { listDeletedOriginals } from '../uploads/uploads.repository.ts';
import {
  DELETE_CALIBRATION_FILES_JOB,
  DELETE_OLD_IMAGE_FILES_JOB,
  DELETE_ORIGINALS_JOB,
  DELETE_STACK_FILES_JOB,
} from './processing-queue.ts';
import { deleteMasters, deleteStackFiles } from './stack-files.ts';
import { defineStackJob } from './stack-job.ts';
import { listIdleStacks, listRunStacks } from './stacks.repository.ts';

/** For this long, developing again needs no restack. */
export const STACK_RETENTION_MS = 48 * HOUR_MS;

export const deleteOriginalsJob = defineJob({
  ...DELETE_ORIGINALS_JOB,
  execute: async (context, accountId, { runId }) => {
    for (const frame of await listDeletedOriginals(context.database, {
      accountId,
      runId,
    })) {
      await deletePath(getFramePath(context.settings, frame, 'original'));
      await deletePath(getFramePath(context.settings, frame, 'full'));
    }
    if (!runId) return;
    for (const stack of await listRunStacks(context.database, runId))
      await deleteStackFiles(context, stack);
  },
});

/** A row goes after its file, and from then on the frame can be imported again. */
export const deleteCalibrationFilesJob = defineJob({
  ...DELETE_CALIBRATION_FILES_JOB,
  execute: async (context, accountId) => {
    const { database, settings } = context;
    for (const frame of await listDeletedCalibrationFrames(
      database,
      accountId,
    )) {
      await deletePath(getFramePath(settings, frame, 'original'));
      await deleteFrameRow(database, frame.id);
    }
    await deleteMasters(context, accountId);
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
