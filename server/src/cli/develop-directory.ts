import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type {
  DevelopLevel,
  DevelopResult,
  ImagingEngine,
  ProgressListener,
} from '../imaging/engine.types.ts';
import type { FrameFile, MeasuredFrame } from '../imaging/frame.types.ts';
import { assessFrames } from '../imaging/quality/assess-frames.ts';
import { findFrames } from './find-frames.ts';

interface DirectoryRequest {
  inputDirectory: string;
  outputDirectory: string;
  /** Receives the calibration masters and the stack. */
  workDirectory: string;
  level: DevelopLevel;
  onProgress?: ProgressListener;
}

interface FrameReport {
  /** Relative to the input directory. */
  file: string;
  qualityStatus: 'accepted' | 'rejected';
  rejectionReason: string | null;
}

export interface DirectoryResult extends DevelopResult {
  frames: FrameReport[];
  calibrationNotes: string[];
}

/** Where each stage starts and ends on the progress bar. */
const STAGE_FRACTIONS = {
  quality: { start: 0, end: 0.15 },
  stack: { start: 0.15, end: 0.8 },
  develop: { start: 0.8, end: 1 },
};

function scaleProgress(
  { start, end }: { start: number; end: number },
  onProgress?: ProgressListener,
): ProgressListener {
  return ({ label, fraction }) =>
    onProgress?.({ label, fraction: start + (end - start) * fraction });
}

async function checkQuality(
  engine: ImagingEngine,
  lights: FrameFile[],
  onProgress: ProgressListener,
) {
  const rejectionReasons = new Map<string, string>();
  let inspectedCount = 0;
  const measureLight = async (light: FrameFile): Promise<MeasuredFrame[]> => {
    const inspection = await engine.inspectFrame(light.path);
    onProgress({
      label: 'Checking frames',
      fraction: ++inspectedCount / lights.length,
    });
    if (inspection.isReadable)
      return [{ ...light, measurement: inspection.measurement }];
    rejectionReasons.set(light.id, inspection.reason);
    return [];
  };

  const measuredLights = (await Promise.all(lights.map(measureLight))).flat();
  const rejections = assessFrames(measuredLights);
  measuredLights.forEach(({ id }, index) => {
    const rejection = rejections[index];
    if (rejection) rejectionReasons.set(id, rejection.reason);
  });
  return {
    acceptedLights: measuredLights.filter(
      ({ id }) => !rejectionReasons.has(id),
    ),
    rejectionReasons,
  };
}

function buildFrameReport(
  file: string,
  rejectionReason: string | null = null,
): FrameReport {
  return {
    file,
    qualityStatus: rejectionReason === null ? 'accepted' : 'rejected',
    rejectionReason,
  };
}

/** Turns the frames below a directory into one finished image, with a report on every light. */
export async function developDirectory(
  engine: ImagingEngine,
  {
    inputDirectory,
    outputDirectory,
    workDirectory,
    level,
    onProgress,
  }: DirectoryRequest,
): Promise<DirectoryResult> {
  const { frames, unreadableFiles } = await findFrames(inputDirectory);
  const lights = frames.filter(({ header }) => header.frameType === 'light');
  const lightFiles = [
    ...lights,
    ...unreadableFiles.filter(({ frameType }) => frameType === 'light'),
  ];
  if (lightFiles.length === 0)
    throw new Error(`No FITS or XISF light frames below ${inputDirectory}`);
  await mkdir(outputDirectory, { recursive: true });

  const { acceptedLights, rejectionReasons } = await checkQuality(
    engine,
    lights,
    scaleProgress(STAGE_FRACTIONS.quality, onProgress),
  );
  const stackDirectory = join(workDirectory, 'stack');
  const [stack] = await Promise.all([
    engine.updateStack({
      stackDirectory,
      masterDirectory: join(workDirectory, 'masters'),
      lights: acceptedLights,
      calibrationFrames: frames.filter(
        ({ header }) => header.frameType !== 'light',
      ),
      onProgress: scaleProgress(STAGE_FRACTIONS.stack, onProgress),
    }),
    engine.prepareDevelopment(),
  ]);
  for (const { id, reason } of [...unreadableFiles, ...stack.skippedFrames])
    rejectionReasons.set(id, reason);

  const unreadableNotes = unreadableFiles
    .filter(({ frameType }) => frameType !== 'light')
    .map(({ id, reason }) => `Left out ${id}: ${reason}`);
  const report = {
    frames: lightFiles.map(({ id }) =>
      buildFrameReport(id, rejectionReasons.get(id)),
    ),
    calibrationNotes: [...stack.calibrationNotes, ...unreadableNotes],
  };
  const reportPath = join(outputDirectory, 'report.json');
  await writeFile(reportPath, `${JSON.stringify(report, null, 2)}\n`);
  if (stack.stackedFrameIds.length === 0) {
    throw new Error(
      `Every light frame was rejected; ${reportPath} has the reasons`,
    );
  }

  const developed = await engine.developStack({
    stackDirectory,
    level,
    outputDirectory,
    onProgress: scaleProgress(STAGE_FRACTIONS.develop, onProgress),
  });
  return { ...developed, ...report };
}
