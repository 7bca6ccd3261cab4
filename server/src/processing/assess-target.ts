import { raiseQualityQuestion } from '../approvals/quality-questions.ts';
import type { ServerContext } from '../context.ts';
import {
  listMeasuredLights,
  updateRejection,
} from '../frames/frame-rows.repository.ts';
import { publishFrame } from '../frames/frames.service.ts';
import { assessFrames } from '../imaging/quality/assess-frames.ts';
import { enqueueJob } from '../jobs/job.ts';
import { getRun } from '../runs/runs.repository.ts';
import { UPDATE_STACK_JOB } from './processing-queue.ts';
import { findOrInsertStack } from './stacks.repository.ts';

/** Judges all lights of a target again, since a new one can change what counts as good, and updates its stack. */
export async function assessTarget(
  locked: ServerContext,
  runId: string,
  targetName: string,
): Promise<void> {
  const { database } = locked;
  const run = await getRun(database, runId);
  const { accountId } = run;
  const storedLights = await listMeasuredLights(database, runId, targetName);
  const rejections = assessFrames(storedLights);
  const lights = storedLights.map((light, index) => ({
    ...light,
    rejection: rejections[index] ?? null,
  }));

  const changedLights = lights.filter(
    ({ rejection }, index) =>
      rejection?.cause !== storedLights[index]?.rejection?.cause,
  );
  for (const { id, rejection } of changedLights) {
    await updateRejection(database, id, rejection);
    await publishFrame(locked, accountId, id);
  }

  await raiseQualityQuestion(locked, { run, targetName, lights });
  const stack = await findOrInsertStack(database, {
    accountId,
    runId,
    targetName,
  });
  await enqueueJob(database, UPDATE_STACK_JOB, accountId, {
    stackId: stack.id,
  });
}
