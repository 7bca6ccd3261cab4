import type { DatabaseContext, ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { insertEvent, listChartMarkers } from '../events/events.repository.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import { assignFrameNight } from '../nights/frame-night.ts';
import { findNight } from '../nights/nights.repository.ts';
import { enqueueRunStacks } from '../processing/processing-queue.ts';
import { advanceRun } from '../runs/advance-run.ts';
import { getRun } from '../runs/runs.repository.ts';
import { publishMessages } from '../stream/message-bus.ts';
import {
  addFrameToNight,
  type FrameRow,
  type OverrideStatus,
  updateOverrideStatus,
} from './frame-rows.repository.ts';
import { findFrame, listFramePoints } from './frames.repository.ts';
import type { Frame, FrameSeries } from './frames.schemas.ts';

/** True for the frames that the app lists. */
export function isSkyFrame({
  frameType,
  isCalibrationImport,
}: Pick<FrameRow, 'frameType' | 'isCalibrationImport'>): boolean {
  return (
    !isCalibrationImport && (frameType === 'light' || frameType === 'snapshot')
  );
}

/** A frame's event shows the frame's current state, so both are announced. */
export async function publishFrame(
  { database }: DatabaseContext,
  accountId: string,
  id: string,
): Promise<void> {
  await publishMessages(database, [
    { accountId, topic: 'frame', id },
    { accountId, topic: 'event', id },
  ]);
}

/** Adds a sky frame to its night and to the timeline. Returns the target that it belongs to. */
export async function registerSkyFrame(
  locked: ServerContext,
  frame: FrameRow,
): Promise<string | null> {
  const { id, accountId, runId, at } = frame;
  const run = runId ? await getRun(locked.database, runId) : null;
  const night = await assignFrameNight(locked, accountId, at, run);
  const targetName =
    frame.targetName ?? run?.latestReport?.targetName ?? run?.name ?? null;
  await addFrameToNight(locked.database, id, night.id, targetName);
  await insertEvent(locked.database, accountId, night.id, {
    id,
    type: 'frame',
    at: new Date(at),
  });
  await publishFrame(locked, accountId, id);
  return targetName;
}

export async function getFrame(
  { database }: DatabaseContext,
  accountId: string,
  frameId: string,
): Promise<Frame> {
  return requireRecord(await findFrame(database, accountId, frameId), 'frame');
}

export async function getFrameSeries(
  { database }: DatabaseContext,
  accountId: string,
  nightId: string,
): Promise<FrameSeries> {
  requireRecord(await findNight(database, accountId, nightId), 'night');
  return {
    points: await listFramePoints(database, nightId),
    markers: await listChartMarkers(database, nightId),
  };
}

export function overrideFrameQuality(
  context: ServerContext,
  accountId: string,
  frameId: string,
  overrideStatus: OverrideStatus,
): Promise<Frame> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { runId, rejectionCause } = await getFrame(
      locked,
      accountId,
      frameId,
    );
    if (overrideStatus === 'accepted' && rejectionCause === 'unreadable')
      throw new ApiError(
        'conflict',
        'This frame cannot be accepted, because its file cannot be read.',
      );

    await updateOverrideStatus(locked.database, frameId, overrideStatus);
    await publishFrame(locked, accountId, frameId);
    if (runId) {
      await advanceRun(locked, runId);
      await enqueueRunStacks(locked.database, runId);
    }
    return getFrame(locked, accountId, frameId);
  });
}
