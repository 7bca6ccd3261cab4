import { extname, win32 } from 'node:path';

import type { FrameReport } from '../../rig-protocol/reports.schemas.ts';
import type { Capture, CaptureState } from '../capture/capture-state.ts';
import type { Runtime } from '../connector.types.ts';
import type { HistoryCursors } from '../monitors/history-cursors.ts';
import type { ImageEntry } from '../nina/history.schemas.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import { fetchImageHistory, fetchPreviewJpeg } from '../nina/nina-queries.ts';
import type { Outbox } from '../server/outbox.ts';
import type { StateFile } from '../state/state-file.ts';
import { getErrorMessage } from '../support/errors.ts';
import { sanitizeMessage } from '../support/text.ts';
import { HOUR_MS } from '../support/time.ts';
import { findUnreportedFiles } from './directory-scan.ts';
import { readKeywords } from './file-header.ts';
import {
  addHistoryEntry,
  buildFileReport,
  isSkyFrame,
} from './frame-reports.ts';
import type { ImageDirectory } from './image-directory.ts';
import { getFormatProblem, type ImageFile } from './image-files.ts';
import { restoreTargetName } from './target-names.ts';

/** Older frames of a backlog get their picture from the original. */
const MAX_PREVIEWS_PER_BATCH = 5;

/** A file written this long after the last sign of a run belongs to another night. */
const MAX_RUN_SILENCE_MS = 16 * HOUR_MS;

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  outbox: Outbox;
  directory: ImageDirectory;
  cursors: StateFile<HistoryCursors>;
  captureState: StateFile<CaptureState>;
}

function isFileOfCapture(
  { modifiedAtMs }: ImageFile,
  capture: Capture,
): boolean {
  return (
    modifiedAtMs >= capture.startedAtMs &&
    modifiedAtMs < Date.parse(capture.report.at) + MAX_RUN_SILENCE_MS
  );
}

/** Reports each saved frame once, from N.I.N.A.'s history or, failing that, from the disk. */
export class FrameCollector {
  /** True while the disk may hold a frame that the history will not deliver. */
  isScanNeeded = true;

  /** The target of the newest light frame of each run. */
  readonly targetNamesByRun = new Map<string | null, string | null>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Reports the new frames of the history, up to the first one saved at or after `endTimeMs`. */
  async collectFrames(endTimeMs = Infinity): Promise<void> {
    const { nina, directory, cursors } = this.dependencies;
    const entries = await fetchImageHistory(nina, cursors.value.imageIndex);
    const findFile = directory.createFileFinder();
    for (const [batchIndex, entry] of entries.entries()) {
      const savedAtMs = Date.parse(entry.Date);
      if (savedAtMs >= endTimeMs) return;
      const file = await findFile(win32.basename(entry.Filename), savedAtMs);
      const hasPreview =
        isSkyFrame(entry) &&
        entries.length - batchIndex <= MAX_PREVIEWS_PER_BATCH;
      await this.collectFrame(entry, file, hasPreview);
      await cursors.update({ imageIndex: cursors.value.imageIndex + 1 });
    }
  }

  /** Reports the files on disk that the history, if N.I.N.A. is running, does not list. */
  async scanDirectory({
    isNinaRunning,
  }: {
    isNinaRunning: boolean;
  }): Promise<void> {
    const { runtime, nina, directory, cursors, captureState } =
      this.dependencies;
    const { files, hasIncompleteFiles } = await findUnreportedFiles(
      runtime,
      directory,
    );
    const entries =
      isNinaRunning && files.length > 0
        ? await fetchImageHistory(nina, cursors.value.imageIndex)
        : [];
    const listedNames = new Set(
      entries.map((entry) => win32.basename(entry.Filename)),
    );

    const { capture } = captureState.value;
    let isComplete = !hasIncompleteFiles;
    for (const file of files) {
      runtime.signal.throwIfAborted();
      if (listedNames.has(win32.basename(file.path))) continue;
      const report = await this.readFileReport(file);
      if (!report) {
        isComplete = false;
        continue;
      }
      await this.reportFrame(
        report,
        file,
        capture && isFileOfCapture(file, capture) ? capture : null,
      );
    }
    this.isScanNeeded = !isComplete;
  }

  private async collectFrame(
    entry: ImageEntry,
    file: ImageFile | null,
    hasPreview: boolean,
  ): Promise<void> {
    const { runtime, cursors, captureState } = this.dependencies;
    runtime.signal.throwIfAborted();
    const { imageIndex } = cursors.value;
    const [report, previewJpeg] = await Promise.all([
      file && this.readFileReport(file),
      file && hasPreview ? this.fetchPreview(imageIndex) : null,
    ]);
    if (!file || !report) {
      this.isScanNeeded = true;
      await this.reportProblem(
        `missing/${imageIndex}`,
        'A frame could not be read',
        `The connector cannot read ${entry.Filename} in N.I.N.A.'s image folder. It must run on the same PC as N.I.N.A., and files must stay there until they are uploaded.`,
      );
      return;
    }

    await this.reportFrame(
      addHistoryEntry(report, entry, previewJpeg),
      file,
      captureState.value.capture,
    );
    const formatProblem = getFormatProblem(file.path);
    if (formatProblem) {
      await this.reportProblem(
        `format/${extname(file.path)}`,
        'These frames cannot be developed',
        formatProblem,
      );
    }
  }

  /** A locked or vanished file must not hold up the frames after it; a later scan tries again. */
  private async readFileReport(file: ImageFile): Promise<FrameReport | null> {
    const { logger } = this.dependencies.runtime;
    try {
      return await buildFileReport(file, await readKeywords(file.path));
    } catch (error) {
      logger.warn(`Cannot read ${file.path}: ${getErrorMessage(error)}`);
      return null;
    }
  }

  private async fetchPreview(imageIndex: number): Promise<Buffer | null> {
    const { runtime, nina } = this.dependencies;
    try {
      return await fetchPreviewJpeg(nina, imageIndex);
    } catch (error) {
      runtime.logger.warn(
        `No preview of image ${imageIndex}. ${getErrorMessage(error)}`,
      );
      return null;
    }
  }

  private async reportFrame(
    report: FrameReport,
    file: ImageFile,
    capture: Capture | null,
  ): Promise<void> {
    const { outbox, directory } = this.dependencies;
    const runId = capture?.report.runId ?? null;
    const targetName = restoreTargetName(
      report.targetName,
      capture?.targetNames ?? [],
    );
    await outbox.reportFrame({ ...report, runId, targetName }, file.path);
    await directory.markReported(file);
    if (runId && report.frameType === 'light')
      this.targetNamesByRun.set(runId, targetName);
  }

  private reportProblem(
    subject: string,
    summary: string,
    detail: string,
  ): Promise<void> {
    const { runtime, outbox, cursors } = this.dependencies;
    return outbox.reportEvent({
      type: 'error',
      key: `${cursors.value.applicationStart}/${subject}`,
      at: runtime.clock.now().toISOString(),
      summary,
      detail: sanitizeMessage(detail),
    });
  }
}
