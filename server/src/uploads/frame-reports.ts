import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { saveReportedPreview } from '../frames/frame-images.ts';
import {
  findFrameByChecksum,
  insertFrame,
} from '../frames/frame-rows.repository.ts';
import { isSkyFrame, registerSkyFrame } from '../frames/frames.service.ts';
import type { FrameReport } from '../rig-protocol/reports.schemas.ts';
import { advanceRun } from '../runs/advance-run.ts';
import {
  findRun,
  findRunCapturingAt,
  type RunRow,
  updateRun,
} from '../runs/runs.repository.ts';

/** A `runId` that is not the account's counts as none. A file found on disk joins the run of its time. */
async function findReportedRun(
  { database }: ServerContext,
  accountId: string,
  report: FrameReport,
): Promise<RunRow | null> {
  if (report.runId) return findRun(database, accountId, report.runId);
  const wasFoundOnDisk =
    report.frameType === null && !report.isCalibrationImport;
  return wasFoundOnDisk
    ? findRunCapturingAt(database, accountId, new Date(report.at))
    : null;
}

/** Stores a frame once per checksum. */
export async function saveFrameReport(
  context: ServerContext,
  accountId: string,
  report: FrameReport,
): Promise<void> {
  const { sha256 } = report;
  if (await findFrameByChecksum(context.database, accountId, sha256)) return;
  const preview = isSkyFrame(report) ? report.previewJpegBase64 : null;
  const hasThumbnail =
    preview !== null &&
    (await saveReportedPreview(context, { accountId, sha256 }, preview));

  await runWithAccountLock(context, accountId, async (locked) => {
    const run = await findReportedRun(locked, accountId, report);
    const frame = await insertFrame(
      locked.database,
      accountId,
      { ...report, runId: run?.id ?? null },
      hasThumbnail,
    );
    if (!frame) return;
    if (run)
      await updateRun(locked.database, {
        ...run,
        activeAt: locked.clock.now().toISOString(),
      });
    if (isSkyFrame(frame)) await registerSkyFrame(locked, frame);
    if (run) await advanceRun(locked, run.id);
  });
}
