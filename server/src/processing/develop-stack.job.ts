import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { updateFlatsQuestion } from '../approvals/flats-question.ts';
import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import {
  DEVELOP_WORK,
  trackProgress,
} from '../developments/development-progress.ts';
import {
  type DevelopmentRow,
  findActiveDevelopment,
} from '../developments/developments.repository.ts';
import { completeDevelopment } from '../developments/developments.service.ts';
import { recordNotice } from '../events/events.service.ts';
import { listDevelopedFiles } from '../images/image-files.ts';
import { type NewImage, upsertImage } from '../images/images.repository.ts';
import type { DevelopResult } from '../imaging/engine.types.ts';
import { enqueueJob } from '../jobs/job.ts';
import { sendNotification } from '../notifications/notifications.service.ts';
import { getRun } from '../runs/runs.repository.ts';
import { deletePath } from '../storage/file-system.ts';
import {
  getImageDirectory,
  getStackDirectory,
} from '../storage/storage-paths.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { formatCount } from '../text/format-text.ts';
import { estimateImageBytes, runWithDiskSpace } from './disk-space.ts';
import {
  DELETE_OLD_IMAGE_FILES_JOB,
  DEVELOP_STACK_JOB,
  RENDER_LIVE_STACK_JOB,
} from './processing-queue.ts';
import { createFinalFailureHandler, defineStackJob } from './stack-job.ts';
import {
  listStackLights,
  type StackRow,
  updatePublishedInputKey,
} from './stacks.repository.ts';

/** Leaves no `outputDirectory` behind when it fails. */
async function writeImageFiles(
  context: ServerContext,
  stack: StackRow,
  development: DevelopmentRow,
  outputDirectory: string,
): Promise<DevelopResult> {
  const { database, settings, imaging } = context;
  const level = development.developLevel;
  const stackDirectory = getStackDirectory(settings, stack);
  const neededBytes = estimateImageBytes(
    await listStackLights(database, stack),
  );
  try {
    return await trackProgress(
      context,
      development,
      { callWork: DEVELOP_WORK[level], laterWork: 0 },
      (onProgress) =>
        runWithDiskSpace(settings, neededBytes, () =>
          imaging.developStack({
            stackDirectory,
            level,
            outputDirectory,
            onProgress,
          }),
        ),
    );
  } catch (error) {
    await deletePath(outputDirectory);
    throw error;
  }
}

async function publishImage(
  locked: ServerContext,
  stack: StackRow,
  image: NewImage,
): Promise<void> {
  const { database, clock } = locked;
  const { accountId, runId } = stack;
  const { id } = await upsertImage(database, accountId, image, clock.now());
  await publishMessage(database, { accountId, topic: 'image', id });
  await publishMessage(database, { accountId, topic: 'storage' });

  const title = `${stack.targetName} is ready`;
  const body = `Your image of ${formatCount(image.frameCount, 'frame')} is in the Gallery.`;
  await recordNotice(locked, accountId, {
    type: 'info',
    summary: title,
    detail: body,
    runId,
  });
  await sendNotification(locked, accountId, {
    cause: 'imageDone',
    title,
    body,
    subjectId: id,
  });
  await updateFlatsQuestion(locked, await getRun(database, runId));

  await enqueueJob(database, DELETE_OLD_IMAGE_FILES_JOB, accountId, {
    stackId: stack.id,
  });
  await enqueueJob(database, RENDER_LIVE_STACK_JOB, accountId, {
    stackId: stack.id,
  });
}

/** Writes a new version of the stack's image, which replaces the old one in a single transaction. */
async function developStack(
  context: ServerContext,
  stack: StackRow,
): Promise<void> {
  const development = await findActiveDevelopment(context.database, stack.id);
  if (!development?.stackedAt || !stack.contents?.isComplete) return;
  const { summary, inputKey } = stack.contents;

  const version = randomUUID();
  const outputDirectory = path.join(
    getImageDirectory(context.settings, stack),
    version,
  );
  const result = await writeImageFiles(
    context,
    stack,
    development,
    outputDirectory,
  );
  const developedAt = context.clock.now().toISOString();
  const image: NewImage = {
    stackId: stack.id,
    version,
    files: await listDevelopedFiles(outputDirectory, result),
    integrationSec: Math.round(summary.integrationSec),
    frameCount: summary.stackedFrameIds.length,
    filters: summary.filters,
    palette: result.palette,
    developLevel: development.developLevel,
    widthPx: result.width,
    heightPx: result.height,
  };

  await runWithAccountLock(context, stack.accountId, async (locked) => {
    await updatePublishedInputKey(locked.database, stack.id, inputKey);
    await publishImage(locked, stack, image);
    await completeDevelopment(locked, stack, { ...development, developedAt });
  });
}

export const developStackJob = defineStackJob(
  DEVELOP_STACK_JOB,
  developStack,
  createFinalFailureHandler('Developing'),
);
