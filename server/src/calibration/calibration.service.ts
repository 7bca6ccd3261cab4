import type { DatabaseContext } from '../context.ts';
import { runInTransaction } from '../database/transaction.ts';
import { enqueueJob } from '../jobs/job.ts';
import { UPDATE_STACK_JOB } from '../processing/processing-queue.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.ts';
import {
  addToCalibrationSets,
  deleteSettledCalibrationChanges,
  listRecalibratedStacks,
  upsertCalibrationChange,
} from './calibration.repository.ts';

/** A series of flats leads to one restack, this long after its last frame. */
export const RESTACK_DEBOUNCE_MS = MINUTE_MS;

/** Older images are developed with new calibration frames only on request. */
const MAX_RESTACK_AGE_MS = 24 * HOUR_MS;

export async function addFrameToLibrary(
  { database, clock }: DatabaseContext,
  accountId: string,
  frameId: string,
): Promise<void> {
  await addToCalibrationSets(database, [frameId]);
  await upsertCalibrationChange(database, accountId, clock.now());
  await publishMessage(database, { accountId, topic: 'calibration' });
  await publishMessage(database, { accountId, topic: 'storage' });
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
