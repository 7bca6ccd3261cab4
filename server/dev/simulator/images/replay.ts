import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readFrame } from '../../../src/imaging/formats/read-frame.ts';
import {
  catchUnreadable,
  isFailure,
} from '../../../src/imaging/frame-samples.ts';
import { measureFrame } from '../../../src/imaging/stars/measure-frame.ts';
import { getFilterName } from '../devices/filter-wheel.ts';
import type { Rig } from '../rig.ts';
import type { ImageType } from '../simulator.types.ts';
import type { CapturedFrame, FinishedExposure } from './exposure.types.ts';
import type { ReplayFile } from './frames-directory.ts';

const FULL_SCALE_ADU = 65_535;
/** N.I.N.A.'s gain and offset for a camera that reports none. */
const UNKNOWN_SETTING = -1;

/** N.I.N.A. names every other frame `.fits`. */
const SAVED_EXTENSIONS: Record<string, string> = {
  '.xisf': '.xisf',
  '.fz': '.fits.fz',
};

/** Returns the next file of `imageType` that has the current filter, or else no filter. */
export function findReplayFile(
  rig: Rig,
  imageType: ImageType,
): ReplayFile | undefined {
  const findWithFilter = (filter: string | null) =>
    rig.replayFiles?.find(
      (file) => file.imageType === imageType && file.header.filter === filter,
    );
  return findWithFilter(getFilterName(rig)) ?? findWithFilter(null);
}

export function hasReplayedAllLights(rig: Rig): boolean {
  return (
    rig.replayFiles?.every(({ imageType }) => imageType !== 'LIGHT') ?? false
  );
}

/** Removes the next file of `imageType` from the queue, and with a light every calibration file. */
export function dequeueReplayFiles(
  rig: Rig,
  queue: ReplayFile[],
  imageType: ImageType,
) {
  const file = findReplayFile(rig, imageType);
  if (!file)
    throw new Error(
      `framesDirectory has no ${imageType} frame left for filter ${String(getFilterName(rig))}`,
    );

  const calibrationFiles =
    imageType === 'LIGHT'
      ? queue.filter((other) => other.imageType !== 'LIGHT')
      : [];
  rig.replayFiles = queue.filter(
    (other) => other !== file && !calibrationFiles.includes(other),
  );
  return { file, calibrationFiles };
}

async function measureReplayFile({
  path: filePath,
  header,
  imageType,
}: ReplayFile) {
  const frame = await catchUnreadable(readFrame(filePath));
  if (isFailure(frame))
    return { pixelsAdu: Uint16Array.of(0), starCount: 0, hfrPx: 0 };

  const measurement =
    imageType === 'LIGHT'
      ? measureFrame(frame.image, header.bayerPattern !== null)
      : null;
  const samplesAdu = frame.image.planes[0]?.map((value) =>
    Math.round(value * FULL_SCALE_ADU),
  );
  return {
    pixelsAdu: new Uint16Array(samplesAdu ?? []),
    starCount: measurement?.starCount ?? 0,
    hfrPx: measurement?.hfr ?? 0,
  };
}

/** The file's own exposure, filter and camera settings replace those of `exposure`. */
export async function captureReplayFrame(
  file: ReplayFile,
  exposure: FinishedExposure,
): Promise<CapturedFrame> {
  const { header } = file;
  return {
    ...(await measureReplayFile(file)),
    exposure: {
      ...exposure,
      imageType: file.imageType,
      exposureSec: file.exposureSec,
      filter: header.filter,
      gain: header.gain ?? UNKNOWN_SETTING,
      offset: header.offset ?? UNKNOWN_SETTING,
      sensorTempC: header.sensorTempC ?? NaN,
    },
    bytes: await readFile(file.path),
    extension:
      SAVED_EXTENSIONS[path.extname(file.path).toLowerCase()] ?? '.fits',
  };
}
