import { isDeepStrictEqual } from 'node:util';

import type { Runtime } from '../connector.types.ts';
import { getErrorMessage } from '../support/errors.ts';
import { HOUR_MS } from '../support/time.ts';
import { waitForDelay } from '../support/trigger.ts';
import {
  getMinSizeBytes,
  isProcessedImage,
  type Keywords,
  readKeywords,
} from './file-header.ts';
import type { ImageDirectory } from './image-directory.ts';
import { type ImageFile, statImageFile } from './image-files.ts';

/** An incomplete file that is older than this was cut off by a crash and will not grow. */
const MAX_WRITE_DURATION_MS = HOUR_MS;

interface ScanResult {
  files: ImageFile[];
  hasIncompleteFiles: boolean;
}

function getAgeMs({ clock }: Runtime, file: ImageFile): number {
  return clock.now().getTime() - file.modifiedAtMs;
}

/** Resolves with null while the file is locked, growing or shorter than its header says. */
async function readKeywordsIfComplete(
  runtime: Runtime,
  file: ImageFile,
): Promise<Keywords | null> {
  try {
    const keywords = await readKeywords(file.path);
    const isUnchanged = isDeepStrictEqual(await statImageFile(file.path), file);
    return isUnchanged && file.sizeBytes >= getMinSizeBytes(keywords)
      ? keywords
      : null;
  } catch (error) {
    runtime.logger.warn(`Cannot read ${file.path}: ${getErrorMessage(error)}`);
    return null;
  }
}

/** Finds the complete camera frames on disk that have not been reported, oldest first. */
export async function findUnreportedFiles(
  runtime: Runtime,
  directory: ImageDirectory,
): Promise<ScanResult> {
  const { settleDelayMs } = runtime.timings;
  const newFiles = await directory.listNewFiles();
  if (newFiles.some((file) => getAgeMs(runtime, file) < settleDelayMs)) {
    await waitForDelay(settleDelayMs, runtime.signal);
  }

  const result: ScanResult = { files: [], hasIncompleteFiles: false };
  for (const file of newFiles) {
    const keywords = await readKeywordsIfComplete(runtime, file);
    if (!keywords) {
      result.hasIncompleteFiles ||=
        getAgeMs(runtime, file) < MAX_WRITE_DURATION_MS;
    } else if (!isProcessedImage(keywords)) {
      result.files.push(file);
    }
  }
  return result;
}
