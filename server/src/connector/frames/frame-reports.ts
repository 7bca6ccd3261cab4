import { basename } from 'node:path';

import { computeFileSha256 } from '../../rig-protocol/file-content.ts';
import {
  type FrameReport,
  frameReportSchema,
  MAX_PREVIEW_BASE64_LENGTH,
} from '../../rig-protocol/reports.schemas.ts';
import type { ImageEntry } from '../nina/history.schemas.ts';
import { parseGuidingRms, parsePositiveReading } from '../nina/readings.ts';
import { parseTimestamp } from '../nina/timestamps.ts';
import { sanitizeName } from '../support/text.ts';
import { getNumericKeyword, type Keywords } from './file-header.ts';
import { type ImageFile } from './image-files.ts';

const FRAME_TYPES: Record<string, FrameReport['frameType']> = {
  LIGHT: 'light',
  SNAPSHOT: 'snapshot',
  DARK: 'dark',
  DARKFLAT: 'dark',
  FLAT: 'flat',
  BIAS: 'bias',
};

export function isSkyFrame({ ImageType }: ImageEntry): boolean {
  return ImageType === 'LIGHT' || ImageType === 'SNAPSHOT';
}

/** Describes a frame from its file alone. */
export async function buildFileReport(
  file: ImageFile,
  keywords: Keywords,
): Promise<FrameReport> {
  const focusPos = getNumericKeyword(keywords, 'FOCPOS');
  return {
    sha256: await computeFileSha256(file.path),
    sizeBytes: file.sizeBytes,
    fileName: basename(file.path),
    frameType: null,
    isCalibrationImport: false,
    runId: null,
    at: new Date(file.modifiedAtMs).toISOString(),
    targetName: sanitizeName(keywords.get('OBJECT') ?? ''),
    filter: sanitizeName(keywords.get('FILTER') ?? ''),
    exposureSec: getNumericKeyword(keywords, 'EXPTIME'),
    hfr: null,
    stars: null,
    guidingRmsArcsec: null,
    sensorTempC: getNumericKeyword(keywords, 'CCD-TEMP'),
    focusPos: frameReportSchema.shape.focusPos.catch(null).parse(focusPos),
    previewJpegBase64: null,
  };
}

/** Adds what only N.I.N.A.'s image history knows. */
export function addHistoryEntry(
  report: FrameReport,
  entry: ImageEntry,
  previewJpeg: Buffer | null,
): FrameReport {
  const preview = previewJpeg?.toString('base64');
  return {
    ...report,
    frameType: FRAME_TYPES[entry.ImageType] ?? null,
    at: parseTimestamp(entry.Date)?.toISOString() ?? report.at,
    targetName: sanitizeName(entry.TargetName),
    filter: sanitizeName(entry.Filter),
    exposureSec: entry.ExposureTime,
    hfr: parsePositiveReading(entry.HFR),
    stars: frameReportSchema.shape.stars.catch(null).parse(entry.Stars),
    guidingRmsArcsec: parseGuidingRms(entry.RmsText),
    sensorTempC: entry.Temperature,
    previewJpegBase64:
      preview && preview.length <= MAX_PREVIEW_BASE64_LENGTH ? preview : null,
  };
}
