import { addFrameToLibrary } from '../calibration/calibration.service.ts';
import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { recordNotice } from '../events/events.service.ts';
import { renderPreviewFromOriginal } from '../frames/frame-images.ts';
import {
  findFrameRow,
  findReportedTargetName,
  type FrameRow,
  updateInspectedFrame,
} from '../frames/frame-rows.repository.ts';
import {
  isSkyFrame,
  publishFrame,
  registerSkyFrame,
} from '../frames/frames.service.ts';
import type { FrameInspection } from '../imaging/engine.types.ts';
import { assessFrames } from '../imaging/quality/assess-frames.ts';
import { defineJob } from '../jobs/job.ts';
import { advanceRun } from '../runs/advance-run.ts';
import { deletePath } from '../storage/file-system.ts';
import { changeFrameBytes } from '../storage/storage.service.ts';
import { getFramePath } from '../storage/storage-paths.ts';
import { updateUploadState } from '../uploads/uploads.repository.ts';
import { assessTarget } from './assess-target.ts';
import { INSPECT_FRAME_JOB } from './processing-queue.ts';

const FAILED_INSPECTION: FrameInspection = {
  isReadable: false,
  reason: 'The server could not process this file.',
};

/** What the rig reported takes precedence; the file fills the gaps. A file of no known type is a light. */
function mergeInspection(
  frame: FrameRow,
  inspection: FrameInspection,
): FrameRow {
  if (!inspection.isReadable)
    return {
      ...frame,
      frameType: frame.frameType ?? 'light',
      rejection: { cause: 'unreadable', reason: inspection.reason },
    };

  const { header, measurement } = inspection;
  const frameType = frame.frameType ?? header.frameType ?? 'light';
  return {
    ...frame,
    frameType,
    measurement,
    header: {
      ...header,
      frameType: frameType === 'snapshot' ? 'light' : frameType,
      filter: header.filter ?? frame.filter,
      exposureSec: header.exposureSec ?? frame.exposureSec,
    },
    rejection: assessFrames([inspection])[0] ?? null,
    filter: frame.filter ?? header.filter,
    exposureSec: frame.exposureSec ?? header.exposureSec,
    hfr: frame.hfr ?? measurement.hfr,
    stars: frame.stars ?? measurement.starCount,
    sensorTempC: frame.sensorTempC ?? header.sensorTempC,
    focusPos: frame.focusPos ?? header.focusPos,
  };
}

/** Registers a file that was found on disk, and returns its target. */
async function registerFoundFrame(
  locked: ServerContext,
  frame: FrameRow,
): Promise<string | null> {
  const headerName = frame.header?.targetName ?? null;
  const reportedName =
    frame.runId &&
    (await findReportedTargetName(locked.database, frame.runId, headerName));
  return registerSkyFrame(locked, {
    ...frame,
    targetName: reportedName ?? frame.targetName ?? headerName,
  });
}

async function saveSkyFrame(
  locked: ServerContext,
  frame: FrameRow,
): Promise<void> {
  const targetName = frame.nightId
    ? frame.targetName
    : await registerFoundFrame(locked, frame);
  await publishFrame(locked, frame.accountId, frame.id);
  if (frame.frameType === 'light' && frame.runId && targetName)
    await assessTarget(locked, frame.runId, targetName);
}

/** Deletes the server's copy of a file that is of no use to the calibration library. */
async function discardFile(
  locked: ServerContext,
  frame: FrameRow,
): Promise<void> {
  const { id, accountId, runId, fileName, header, rejection } = frame;
  await updateUploadState(locked.database, id, 'deleted');
  await changeFrameBytes(locked, accountId, -frame.sizeBytes);
  await recordNotice(locked, accountId, {
    type: 'error',
    summary: `${fileName} was not added to the calibration library`,
    detail: header
      ? 'The file is not a dark, flat or bias.'
      : (rejection?.reason ?? null),
    runId,
  });
  await deletePath(getFramePath(locked.settings, frame, 'original'));
}

function saveInspectedFrame(
  context: ServerContext,
  frame: FrameRow,
): Promise<void> {
  return runWithAccountLock(context, frame.accountId, async (locked) => {
    await updateInspectedFrame(locked.database, frame);
    if (isSkyFrame(frame)) await saveSkyFrame(locked, frame);
    else if (frame.header && frame.header.frameType !== 'light')
      await addFrameToLibrary(locked, frame.accountId, frame.id);
    else await discardFile(locked, frame);
    if (frame.runId) await advanceRun(locked, frame.runId);
  });
}

/** Renders the preview meanwhile, unless only the inspection can tell whether the file is a sky frame. */
async function inspectOriginal(
  context: ServerContext,
  storedFrame: FrameRow,
): Promise<FrameRow> {
  const startPreview = (frame: FrameRow) =>
    isSkyFrame(frame) ? renderPreviewFromOriginal(context, frame) : null;
  const earlyPreview = startPreview(storedFrame);
  const inspection = await context.imaging.inspectFrame(
    getFramePath(context.settings, storedFrame, 'original'),
  );
  const frame = mergeInspection(storedFrame, inspection);
  const hasPreview = await (earlyPreview ?? startPreview(frame));
  return { ...frame, hasPreview: hasPreview ?? false };
}

export const inspectFrameJob = defineJob({
  ...INSPECT_FRAME_JOB,
  execute: async (context, accountId, { frameId }) => {
    const storedFrame = await findFrameRow(
      context.database,
      accountId,
      frameId,
    );
    if (!storedFrame || storedFrame.isInspected) return;
    await saveInspectedFrame(
      context,
      await inspectOriginal(context, storedFrame),
    );
  },
  handleFinalFailure: async (context, accountId, { frameId }) => {
    const frame = await findFrameRow(context.database, accountId, frameId);
    if (frame && !frame.isInspected)
      await saveInspectedFrame(
        context,
        mergeInspection(frame, FAILED_INSPECTION),
      );
  },
});
