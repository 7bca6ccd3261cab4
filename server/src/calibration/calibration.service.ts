import type { DatabaseContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { runInTransaction } from '../database/transaction.ts';
import { requireRecord } from '../http/api-error.ts';
import { enqueueJob } from '../jobs/job.ts';
import {
  DELETE_CALIBRATION_FILES_JOB,
  UPDATE_STACK_JOB,
} from '../processing/processing-queue.ts';
import { changeFrameBytes } from '../storage/storage.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.ts';
import {
  addToCalibrationSets,
  deleteCalibrationSetRow,
  deleteSettledCalibrationChanges,
  getCalibrationLibrary,
  listRecalibratedStacks,
  upsertCalibrationChange,
} from './calibration.repository.ts';
import type { CalibrationLibrary } from './calibration.schemas.ts';

/** A series of flats leads to one restack, this long after its last frame. */
export const RESTACK_DEBOUNCE_MS = MINUTE_MS;

/** Older images are developed with new calibration frames only on request. */
const MAX_RESTACK_AGE_MS = 24 * HOUR_MS;

async function recordLibraryChange(
  { database, clock }: DatabaseContext,
  accountId: string,
): Promise<void> {
  await upsertCalibrationChange(database, accountId, clock.now());
  await publishMessage(database, { accountId, topic: 'calibration' });
  await publishMessage(database, { accountId, topic: 'storage' });
}

export async function addFrameToLibrary(
  locked: DatabaseContext,
  accountId: string,
  frameId: string,
): Promise<void> {
  await addToCalibrationSets(locked.database, [frameId]);
  await recordLibraryChange(locked, accountId);
}

/** Recent images that used the set are developed again without it. */
export function deleteCalibrationSet(
  context: DatabaseContext,
  accountId: string,
  setId: string,
): Promise<CalibrationLibrary> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { sizeBytes } = requireRecord(
      await deleteCalibrationSetRow(locked.database, accountId, setId),
      'calibration set',
    );
    await changeFrameBytes(locked, accountId, -sizeBytes);
    await enqueueJob(
      locked.database,
      DELETE_CALIBRATION_FILES_JOB,
      accountId,
      {},
    );
    await recordLibraryChange(locked, accountId);
    return getCalibrationLibrary(locked.database, accountId);
  });
}

/** The job restacks only when the frames that match the stack's lights have changed. */
export function restackWithNewCalibration(
  context: DatabaseContext,
): Promise<void> {
  const now = context.clock.now();
  return runInTransaction(context, async ({ database }) => {
    for (const { accountId } of await deleteSettledCalibrationChanges(
      database,
      addMilliseconds(now, -RESTACK_DEBOUNCE_MS),
    )) {
      const stacks = await listRecalibratedStacks(
        database,
        accountId,
        addMilliseconds(now, -MAX_RESTACK_AGE_MS),
        now,
      );
      for (const { id } of stacks)
        await enqueueJob(database, UPDATE_STACK_JOB, accountId, {
          stackId: id,
        });
    }
  });
}
