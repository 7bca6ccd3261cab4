import { basename, join, relative, resolve, sep } from 'node:path';

import type { Logger } from 'pino';

import { MAX_ORIGINAL_BYTES } from '../rig-protocol/reports.schemas.ts';
import { readKeywords } from './frames/file-header.ts';
import { buildFileReport } from './frames/frame-reports.ts';
import {
  isDevelopableFile,
  listFilePaths,
  statImageFile,
} from './frames/image-files.ts';
import { ServerClient } from './server/server-client.ts';
import { uploadFile } from './server/upload-file.ts';
import { readPairing } from './state/pairing-file.ts';
import { DEFAULT_TIMINGS } from './timings.ts';

/** In order of precedence: a dark flat is a dark. */
const FRAME_TYPE_PATTERNS = [
  ['dark', /dark/i],
  ['flat', /flat/i],
  ['bias', /bias|^(offsets?|zero)$/i],
  ['light', /light|object|science/i],
] as const;

interface ImportOptions {
  directory: string;
  stateDirectory: string;
  logger: Logger;
}

/** The first of `labels` that names a frame type decides. */
function findFrameType(labels: string[]) {
  for (const label of labels) {
    const match = FRAME_TYPE_PATTERNS.find(([, pattern]) =>
      pattern.test(label),
    );
    if (match) return match[0];
  }
  return null;
}

/** Resolves with false for a file that is no calibration frame. */
async function importFile(
  server: ServerClient,
  path: string,
  directory: string,
): Promise<boolean> {
  const file = await statImageFile(path);
  if (!file || file.sizeBytes === 0 || file.sizeBytes > MAX_ORIGINAL_BYTES)
    return false;
  const keywords = await readKeywords(path);
  const pathNames = join(
    basename(resolve(directory)),
    relative(directory, path),
  ).split(sep);
  const frameType = findFrameType([
    keywords.get('IMAGETYP') ?? '',
    ...pathNames.reverse(),
  ]);
  if (frameType === null || frameType === 'light') return false;

  const report = await buildFileReport(file, keywords);
  await server.sendReport('frames', {
    ...report,
    frameType,
    isCalibrationImport: true,
  });
  await uploadFile(server, { ...file, sha256: report.sha256 });
  return true;
}

/**
 * Uploads the darks, flats and biases below a directory. It only reads the state directory, so a
 * connector may be running. The server knows what it has, so a repeated import resumes.
 */
export async function importCalibration(options: ImportOptions) {
  const { directory, stateDirectory, logger } = options;
  const pairing = await readPairing(stateDirectory);
  const server = new ServerClient({
    ...pairing,
    timeoutMs: DEFAULT_TIMINGS.serverRequestTimeoutMs,
  });
  const paths = (await listFilePaths(resolve(directory)))
    .filter(isDevelopableFile)
    .sort();
  if (paths.length === 0)
    throw new Error(`There are no FITS or XISF files in ${directory}.`);

  let importedCount = 0;
  for (const [index, path] of paths.entries()) {
    const isImported = await importFile(server, path, directory);
    if (isImported) importedCount += 1;
    const result = isImported
      ? 'uploaded'
      : 'skipped (not a usable dark, flat or bias)';
    logger.info(
      `${index + 1}/${paths.length} ${relative(directory, path)}: ${result}`,
    );
  }
  return { importedCount, skippedCount: paths.length - importedCount };
}
