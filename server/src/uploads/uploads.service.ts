import { existsSync } from 'node:fs';

import type { ServerContext } from '../context.ts';
import { acquireLock, runWithAccountLock } from '../database/account-lock.ts';
import { runInTransaction } from '../database/transaction.ts';
import {
  findFrameByChecksum,
  type FrameRow,
} from '../frames/frame-rows.repository.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import { enqueueJob } from '../jobs/job.ts';
import { INSPECT_FRAME_JOB } from '../processing/processing-queue.ts';
import { computeFileSha256 } from '../rig-protocol/file-content.ts';
import type { UploadStatus } from '../rig-protocol/reports.schemas.ts';
import { deletePath } from '../storage/file-system.ts';
import {
  changeFrameBytes,
  requireUploadSpace,
} from '../storage/storage.service.ts';
import { type FrameKey, getFramePath } from '../storage/storage-paths.ts';
import { cancelUploads } from './cancel-uploads.ts';
import { writeChunk } from './original-file.ts';
import {
  updateReceivedBytes,
  updateUploadState,
} from './uploads.repository.ts';

interface Chunk {
  offset: number;
  content: Buffer;
}

async function requireUpload(
  { database }: ServerContext,
  { accountId, sha256 }: FrameKey,
): Promise<FrameRow> {
  return requireRecord(
    await findFrameByChecksum(database, accountId, sha256),
    'upload',
  );
}

/** Waits for a chunk that another request is storing, then returns the upload's current row. */
async function lockUpload(
  transaction: ServerContext,
  key: FrameKey,
): Promise<FrameRow> {
  await acquireLock(transaction.database, key.accountId + key.sha256);
  return requireUpload(transaction, key);
}

/** An upload whose partial file is gone, as after a restored backup, starts again. */
function getUploadStatus(
  { settings }: ServerContext,
  frame: FrameRow,
): UploadStatus {
  if (frame.uploadState === 'stored' || frame.uploadState === 'deleted')
    return { receivedBytes: frame.sizeBytes, isComplete: true };
  const hasPartialFile = existsSync(getFramePath(settings, frame, 'original'));
  return {
    receivedBytes: hasPartialFile ? frame.receivedBytes : 0,
    isComplete: false,
  };
}

export async function getUpload(
  context: ServerContext,
  key: FrameKey,
): Promise<UploadStatus> {
  const frame = await requireUpload(context, key);
  const status = getUploadStatus(context, frame);
  if (!status.isComplete)
    await requireUploadSpace(context, key.accountId, frame.sizeBytes);
  return status;
}

function validateChunk(
  { offset, content }: Chunk,
  receivedBytes: number,
  sizeBytes: number,
): void {
  if (offset !== receivedBytes)
    throw new ApiError(
      'conflict',
      `offset is ${offset}, expected ${receivedBytes}.`,
    );
  if (offset + content.length > sizeBytes)
    throw new ApiError(
      'too_large',
      `The chunk ends at byte ${offset + content.length}, beyond sizeBytes ${sizeBytes}.`,
    );
}

function completeUpload(
  context: ServerContext,
  { id, accountId, sizeBytes }: FrameRow,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    await updateUploadState(locked.database, id, 'stored');
    await changeFrameBytes(locked, accountId, sizeBytes);
    await enqueueJob(locked.database, INSPECT_FRAME_JOB, accountId, {
      frameId: id,
    });
  });
}

/** Returns null after a checksum mismatch, which restarts the upload. */
async function storeChunk(
  transaction: ServerContext,
  key: FrameKey,
  chunk: Chunk,
): Promise<UploadStatus | null> {
  const frame = await lockUpload(transaction, key);
  const status = getUploadStatus(transaction, frame);
  if (status.isComplete) return status;
  validateChunk(chunk, status.receivedBytes, frame.sizeBytes);

  const filePath = getFramePath(transaction.settings, frame, 'original');
  await writeChunk(filePath, chunk.offset, chunk.content);
  const receivedBytes = chunk.offset + chunk.content.length;
  if (receivedBytes < frame.sizeBytes) {
    await updateReceivedBytes(transaction.database, frame.id, receivedBytes);
    return { receivedBytes, isComplete: false };
  }
  if ((await computeFileSha256(filePath)) !== frame.sha256) {
    await updateReceivedBytes(transaction.database, frame.id, 0);
    return null;
  }
  await completeUpload(transaction, frame);
  return { receivedBytes, isComplete: true };
}

export async function appendUpload(
  context: ServerContext,
  key: FrameKey,
  chunk: Chunk,
): Promise<UploadStatus> {
  const previousStatus = await getUpload(context, key);
  if (previousStatus.isComplete) return previousStatus;
  const status = await runInTransaction(context, (transaction) =>
    storeChunk(transaction, key, chunk),
  );
  if (!status)
    throw new ApiError(
      'checksum_mismatch',
      `The uploaded file does not have sha256 ${key.sha256}.`,
    );
  return status;
}

export function cancelUpload(
  context: ServerContext,
  key: FrameKey,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const frame = await lockUpload(transaction, key);
    if (frame.uploadState !== 'pending') return;
    await deletePath(getFramePath(context.settings, frame, 'original'));
    await cancelUploads(transaction, key.accountId, {
      sha256: key.sha256,
      reason,
    });
  });
}
