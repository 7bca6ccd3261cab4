import { expireRunApprovals } from '../approvals/approvals.service.ts';
import type { DatabaseContext, ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import type { Page } from '../database/pagination.ts';
import {
  type DevelopmentRow,
  listRunDevelopments,
} from '../developments/developments.repository.ts';
import { queueDevelopment } from '../developments/developments.service.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import { getImageFileUrl, THUMBNAIL_FILE_NAME } from '../images/image-files.ts';
import { listRunStacks } from '../processing/stacks.repository.ts';
import { deleteOriginals } from '../storage/storage.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { hasAllFrames } from './advance-run.ts';
import {
  findRunDetails,
  listRunDetails,
  type RunDetails,
} from './run-records.repository.ts';
import { publishRun } from './run-state.ts';
import { buildRunSteps } from './run-steps.ts';
import { findRun, isCapturing, updateRunTotals } from './runs.repository.ts';
import type { Run } from './runs.schemas.ts';

/** Returns the user-facing reason why `run` cannot be developed now, or null. */
function findDevelopRefusal(
  run: RunDetails,
  developments: DevelopmentRow[],
): string | null {
  if (developments.some(({ isActive }) => isActive))
    return 'This run is already being developed.';
  if (isCapturing(run) && run.isRigOnline)
    return 'This run is still capturing. It is developed when capture ends.';
  return run.hasLights
    ? null
    : 'This run has no accepted frames whose originals are on the server.';
}

function buildRunRecord(
  run: RunDetails,
  allDevelopments: DevelopmentRow[],
): Run {
  const developments = allDevelopments.filter(({ runId }) => runId === run.id);
  const [firstImage] = run.images;
  return {
    id: run.id,
    sequenceId: run.sequenceId,
    nightId: run.nightId,
    nightDate: run.nightDate,
    name: run.name,
    developLevel: run.developLevel,
    state: run.state,
    steps: buildRunSteps(run, developments),
    startedAt: run.startedAt,
    endedAt: run.endedAt,
    frameCount: run.frameCount,
    acceptedFrameCount: run.acceptedFrameCount,
    integrationSec: run.integrationSec,
    medianHfr: run.medianHfr,
    originalBytes: run.originalBytes,
    thumbUrl: firstImage
      ? getImageFileUrl(firstImage, THUMBNAIL_FILE_NAME)
      : (run.liveStack?.imageUrl ?? null),
    imageIds: run.images.map(({ id }) => id),
    canDevelop: findDevelopRefusal(run, developments) === null,
  };
}

export async function findRunRecord(
  { database }: DatabaseContext,
  accountId: string,
  runId: string,
): Promise<Run | null> {
  const run = await findRunDetails(database, accountId, runId);
  return (
    run && buildRunRecord(run, await listRunDevelopments(database, [runId]))
  );
}

export async function getRunRecord(
  context: DatabaseContext,
  accountId: string,
  runId: string,
): Promise<Run> {
  return requireRecord(await findRunRecord(context, accountId, runId), 'run');
}

export async function listRunRecords(
  { database }: DatabaseContext,
  accountId: string,
  query: PageQuery,
): Promise<Page<Run>> {
  const { items, nextCursor } = await listRunDetails(
    database,
    accountId,
    query,
  );
  const developments = await listRunDevelopments(
    database,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((run) => buildRunRecord(run, developments)),
    nextCursor,
  };
}

/** Develops the targets whose development failed or, when none did, every target. */
export function developRun(
  context: ServerContext,
  accountId: string,
  runId: string,
): Promise<Run> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const run = requireRecord(
      await findRunDetails(locked.database, accountId, runId),
      'run',
    );
    const refusal = findDevelopRefusal(
      run,
      await listRunDevelopments(locked.database, [runId]),
    );
    if (refusal) throw new ApiError('conflict', refusal);

    await expireRunApprovals(locked, run, 'keepCapturing');
    const stacks = (await listRunStacks(locked.database, runId)).filter(
      ({ hasLights }) => hasLights,
    );
    const failedStacks = stacks.filter(
      ({ developmentState }) => developmentState === 'failed',
    );
    for (const stack of failedStacks.length > 0 ? failedStacks : stacks)
      await queueDevelopment(locked, stack);
    return getRunRecord(locked, accountId, runId);
  });
}

export function deleteRunOriginals(
  context: ServerContext,
  accountId: string,
  runId: string,
): Promise<Run> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { database } = locked;
    const run = requireRecord(await findRun(database, accountId, runId), 'run');
    const stacks = await listRunStacks(database, runId);
    if (!hasAllFrames(run) || stacks.some(({ isDeveloping }) => isDeveloping))
      throw new ApiError(
        'conflict',
        'This run still needs its originals. Delete them when it has finished.',
      );

    await deleteOriginals(locked, { accountId, runId });
    await publishRun(locked, await updateRunTotals(database, runId));
    for (const { imageId } of stacks)
      if (imageId)
        await publishMessage(database, {
          accountId,
          topic: 'image',
          id: imageId,
        });
    return getRunRecord(locked, accountId, runId);
  });
}
