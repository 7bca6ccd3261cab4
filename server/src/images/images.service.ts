import path from 'node:path';

import type { DatabaseContext, ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import type { Page } from '../database/pagination.ts';
import {
  findActiveDevelopment,
  findDevelopment,
} from '../developments/developments.repository.ts';
import type { Development } from '../developments/developments.schemas.ts';
import { queueDevelopment } from '../developments/developments.service.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import type { DevelopLevel } from '../imaging/engine.types.ts';
import { enqueueJob } from '../jobs/job.ts';
import { DELETE_OLD_IMAGE_FILES_JOB } from '../processing/processing-queue.ts';
import { findStack } from '../processing/stacks.repository.ts';
import { getImageDirectory } from '../storage/storage-paths.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  createDownloadName,
  getImageFileUrl,
  JPEG_FILE_NAME,
  THUMBNAIL_FILE_NAME,
} from './image-files.ts';
import {
  deleteImageRow,
  findImageRow,
  type ImageRow,
  listImageRows,
} from './images.repository.ts';
import type { FinishedImage } from './images.schemas.ts';

function buildImageRecord(row: ImageRow): FinishedImage {
  const { stackId, version, files, ...image } = row;
  return {
    ...image,
    thumbUrl: getImageFileUrl(row, THUMBNAIL_FILE_NAME),
    fullUrl: getImageFileUrl(row, JPEG_FILE_NAME),
    downloads: files.map((file) => ({
      format: file.format,
      filter: file.filter,
      sizeBytes: file.sizeBytes,
      fileName: createDownloadName(image, file),
      url: getImageFileUrl(row, file.name),
    })),
  };
}

export async function findImage(
  { database }: DatabaseContext,
  accountId: string,
  imageId: string,
): Promise<FinishedImage | null> {
  const image = await findImageRow(database, accountId, imageId);
  return image && buildImageRecord(image);
}

export async function listImages(
  { database }: DatabaseContext,
  accountId: string,
  query: PageQuery,
): Promise<Page<FinishedImage>> {
  const { items, nextCursor } = await listImageRows(database, accountId, query);
  return { items: items.map(buildImageRecord), nextCursor };
}

async function requireIdleImage(
  { database }: DatabaseContext,
  accountId: string,
  imageId: string,
): Promise<ImageRow> {
  const image = requireRecord(
    await findImageRow(database, accountId, imageId),
    'image',
  );
  if (await findActiveDevelopment(database, image.stackId))
    throw new ApiError(
      'conflict',
      'This image is being developed. Try again when it has finished.',
    );
  return image;
}

export function developImage(
  context: ServerContext,
  accountId: string,
  imageId: string,
  developLevel: DevelopLevel,
): Promise<Development> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { stackId } = await requireIdleImage(locked, accountId, imageId);
    const stack = await findStack(locked.database, stackId);
    if (!stack?.hasLights)
      throw new ApiError(
        'conflict',
        'This image has no accepted frames whose originals are on the server.',
      );
    const developmentId = await queueDevelopment(locked, stack, developLevel);
    return requireRecord(
      await findDevelopment(locked.database, accountId, developmentId),
      'development',
    );
  });
}

export function deleteImage(
  context: ServerContext,
  accountId: string,
  imageId: string,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { database } = locked;
    const { stackId, runId } = await requireIdleImage(
      locked,
      accountId,
      imageId,
    );
    await deleteImageRow(database, imageId);
    await enqueueJob(database, DELETE_OLD_IMAGE_FILES_JOB, accountId, {
      stackId,
    });
    await publishMessage(database, { accountId, topic: 'image', id: imageId });
    await publishMessage(database, { accountId, topic: 'run', id: runId });
    await publishMessage(database, { accountId, topic: 'storage' });
  });
}

/** Only a file that the image's current version lists has a path. */
export async function getImageFilePath(
  { database, settings }: ServerContext,
  accountId: string,
  { id, version, name }: { id: string; version: string; name: string },
): Promise<string> {
  const image = requireRecord(
    await findImageRow(database, accountId, id),
    'image',
  );
  const fileNames = [
    THUMBNAIL_FILE_NAME,
    ...image.files.map((file) => file.name),
  ];
  if (version !== image.version || !fileNames.includes(name))
    throw new ApiError('not_found', 'This file does not exist.');
  return path.join(
    getImageDirectory(settings, { accountId, id: image.stackId }),
    version,
    name,
  );
}
