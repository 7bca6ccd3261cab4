import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeMedian, samplePlane } from '../../../src/imaging/statistics.ts';
import { TELESCOPE_NAME } from '../default-settings.ts';
import { sampleGuidingRmsPx } from '../devices/guider.ts';
import { formatRmsText } from '../devices/guider-info.ts';
import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { SavedFrame } from '../simulator.types.ts';
import { formatTimestamp } from '../time/rig-time.ts';
import type { CapturedFrame } from './exposure.types.ts';

const STATISTICS_SAMPLE_COUNT = 10_000;
const RELATIVE_HFR_SPREAD = 0.11;
const NO_STAR_DETECTION = { Stars: -1, HFR: 0, HFRStDev: NaN };

export interface HistoryImage {
  path: string;
  entry: { ImageType: string; Filter: string; HFR: number };
}

/** Estimates from a sample, because a pass over every pixel would slow each simulated frame. */
function computePixelStatistics(pixelsAdu: Uint16Array) {
  const samples = samplePlane(pixelsAdu, STATISTICS_SAMPLE_COUNT);
  const mean = samples.reduce((sum, value) => sum + value, 0) / samples.length;
  const variance =
    samples.reduce((sum, value) => sum + (value - mean) ** 2, 0) /
    samples.length;
  return {
    StDev: Math.sqrt(variance),
    Mean: mean,
    Median: computeMedian(samples),
    Min: Math.min(...samples),
    Max: Math.max(...samples),
  };
}

function getStarStatistics({ exposure, starCount, hfrPx }: CapturedFrame) {
  if (exposure.imageType !== 'LIGHT' && exposure.imageType !== 'SNAPSHOT')
    return NO_STAR_DETECTION;
  return {
    Stars: starCount,
    HFR: hfrPx,
    HFRStDev: hfrPx * RELATIVE_HFR_SPREAD,
  };
}

function createHistoryEntry(rig: Rig, frame: CapturedFrame, filePath: string) {
  const { exposure } = frame;
  const { equipment } = rig.settings;
  return {
    ExposureTime: exposure.exposureSec,
    ImageType: exposure.imageType,
    Filter: exposure.filter ?? '',
    RmsText: formatRmsText(rig, sampleGuidingRmsPx(rig)),
    Temperature: exposure.sensorTempC,
    CameraName: equipment.cameraName,
    TargetName: exposure.target?.name.replace(/[^ -~]/gu, '?') ?? '',
    Gain: exposure.gain,
    Offset: exposure.offset,
    Date: formatTimestamp(exposure.endedAt),
    TelescopeName: TELESCOPE_NAME,
    FocalLength: equipment.focalLengthMm,
    ...computePixelStatistics(frame.pixelsAdu),
    ...getStarStatistics(frame),
    IsBayered: equipment.bayerPattern !== null,
    Filename: path.basename(filePath),
  };
}

/** Follows N.I.N.A.'s default file pattern, which does not contain the target's name. */
function buildFilePath(
  rig: Rig,
  { exposure, extension }: CapturedFrame,
): string {
  const nameParts = [
    exposure.endedAt.toFormat('yyyy-MM-dd_HH-mm-ss'),
    exposure.filter?.replace(/[\\/:*?"<>|]/g, '_') ?? '',
    Number.isNaN(exposure.sensorTempC) ? '' : exposure.sensorTempC.toFixed(2),
    `${exposure.exposureSec.toFixed(2)}s`,
    String(rig.savedFrames.length).padStart(4, '0'),
  ];
  const nightDate = exposure.endedAt
    .minus({ hours: 12 })
    .toFormat('yyyy-MM-dd');
  return path.join(
    rig.settings.imageDirectory,
    nightDate,
    exposure.imageType,
    nameParts.join('_') + extension,
  );
}

/** Writes the file, whose modification time follows the rig's clock, and then announces it. */
export async function saveFrame(
  rig: Rig,
  frame: CapturedFrame,
): Promise<SavedFrame> {
  const filePath = buildFilePath(rig, frame);
  const savedAt = frame.exposure.endedAt.toJSDate();
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, frame.bytes);
  await utimes(filePath, savedAt, savedAt);

  const entry = createHistoryEntry(rig, frame, filePath);
  const savedFrame = { index: rig.nina.images.length, path: filePath };
  rig.nina.images.push({ path: filePath, entry });
  rig.savedFrames.push(savedFrame);
  rig.sockets.emit('/v2/socket', { Event: 'IMAGE-PREPARED' });
  emitEvent(rig, 'IMAGE-SAVE', { ImageStatistics: entry }, {});
  return savedFrame;
}
