import type { DatabaseContext, ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { ApiError } from '../http/api-error.ts';
import { enqueueJob } from '../jobs/job.ts';
import { announceRigProblem } from '../notifications/notifications.service.ts';
import { DELETE_ORIGINALS_JOB } from '../processing/processing-queue.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  markOriginalsDeleted,
  type OriginalScope,
} from '../uploads/uploads.repository.ts';
import { getFreeDiskBytes } from './file-system.ts';
import {
  addFrameBytes,
  getStoredUsage,
  updateBlockedBy,
} from './storage.repository.ts';
import type { StorageUsage } from './storage.schemas.ts';

const BLOCK_MESSAGES = {
  disk: "The server's disk is almost full. Frames wait on the rig until there is space.",
  quota:
    "Your storage is full. Frames wait on the rig until you delete a run's originals.",
};

/** Infinity without a quota. */
function getRemainingQuotaBytes(
  usage: Omit<StorageUsage, 'availableBytes'>,
): number {
  return (
    (usage.quotaBytes ?? Infinity) -
    usage.originalBytes -
    usage.calibrationBytes -
    usage.imageBytes
  );
}

export async function getStorageUsage(
  { database, settings }: ServerContext,
  accountId: string,
): Promise<StorageUsage> {
  const usage = {
    ...(await getStoredUsage(database, accountId)),
    quotaBytes: settings.accountQuotaBytes,
  };
  const remainingDiskBytes =
    (await getFreeDiskBytes(settings.dataDirectory)) -
    settings.diskReserveBytes;
  return {
    ...usage,
    availableBytes: Math.max(
      0,
      Math.min(remainingDiskBytes, getRemainingQuotaBytes(usage)),
    ),
  };
}

export async function changeFrameBytes(
  { database }: DatabaseContext,
  accountId: string,
  changeBytes: number,
): Promise<void> {
  await addFrameBytes(database, accountId, changeBytes);
  await publishMessage(database, { accountId, topic: 'storage' });
}

/** Previews stay. */
export async function deleteOriginals(
  locked: DatabaseContext,
  scope: OriginalScope,
): Promise<void> {
  const { accountId, runId } = scope;
  const sizeBytes = await markOriginalsDeleted(locked.database, scope);
  await changeFrameBytes(locked, accountId, -sizeBytes);
  await enqueueJob(locked.database, DELETE_ORIGINALS_JOB, accountId, { runId });
}

export function deleteStandaloneOriginals(
  context: ServerContext,
  accountId: string,
): Promise<StorageUsage> {
  return runWithAccountLock(context, accountId, async (locked) => {
    await deleteOriginals(locked, { accountId, runId: null });
    return getStorageUsage(locked, accountId);
  });
}

function saveBlockedBy(
  context: ServerContext,
  accountId: string,
  blockedBy: StorageUsage['blockedBy'],
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    if (!(await updateBlockedBy(locked.database, accountId, blockedBy))) return;
    await publishMessage(locked.database, { accountId, topic: 'storage' });
    if (!blockedBy) return;

    await announceRigProblem(locked, accountId, {
      title: 'Uploads are waiting',
      body: BLOCK_MESSAGES[blockedBy],
      runId: null,
    });
  });
}

/** Throws storage_full unless a file of `sizeBytes` fits. The user is told when uploads start to wait. */
export async function requireUploadSpace(
  context: ServerContext,
  accountId: string,
  sizeBytes: number,
): Promise<void> {
  const usage = await getStorageUsage(context, accountId);
  const limit = sizeBytes > getRemainingQuotaBytes(usage) ? 'quota' : 'disk';
  const blockedBy = sizeBytes > usage.availableBytes ? limit : null;
  if (blockedBy !== usage.blockedBy)
    await saveBlockedBy(context, accountId, blockedBy);
  if (blockedBy) throw new ApiError('storage_full', BLOCK_MESSAGES[blockedBy]);
}
