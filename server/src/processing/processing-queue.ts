/** The types of the processing jobs, apart from their handlers so that any service can enqueue them. */
import { z } from 'zod';

import type { Database } from '../database/queries.ts';
import { enqueueJob } from '../jobs/job.ts';
import { listRunStacks } from './stacks.repository.ts';

const stackPayloadSchema = z.object({ stackId: z.uuid() });

export const INSPECT_FRAME_JOB = {
  name: 'inspectFrame',
  payloadSchema: z.object({ frameId: z.uuid() }),
};
export const UPDATE_STACK_JOB = {
  name: 'updateStack',
  payloadSchema: stackPayloadSchema,
};
export const DEVELOP_STACK_JOB = {
  name: 'developStack',
  payloadSchema: stackPayloadSchema,
};
export const RENDER_LIVE_STACK_JOB = {
  name: 'renderLiveStack',
  payloadSchema: stackPayloadSchema,
};
export const DELETE_STACK_FILES_JOB = {
  name: 'deleteStackFiles',
  payloadSchema: stackPayloadSchema,
};
export const DELETE_OLD_IMAGE_FILES_JOB = {
  name: 'deleteOldImageFiles',
  payloadSchema: stackPayloadSchema,
};
export const DELETE_ORIGINALS_JOB = {
  name: 'deleteOriginals',
  payloadSchema: z.object({ runId: z.uuid().nullable() }),
};
export const DELETE_CALIBRATION_FILES_JOB = {
  name: 'deleteCalibrationFiles',
  payloadSchema: z.object({}),
};

export async function enqueueRunStacks(
  database: Database,
  runId: string,
): Promise<void> {
  for (const { id, accountId } of await listRunStacks(database, runId))
    await enqueueJob(database, UPDATE_STACK_JOB, accountId, { stackId: id });
}
