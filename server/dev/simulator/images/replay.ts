import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readFrame } from '../../../src/imaging/formats/read-frame.ts';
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

/** Returns the next file of `imageType`; a light must also have the current filter. */
export function findReplayFile(
  rig: Rig,
  imageType: ImageType,
): ReplayFile | undefined {
  const hasCurrentFilter = ({ filter }: ReplayFile) =>
    filter === null || filter === getFilterName(rig);
  return rig.replayFiles?.find(
    (file) =>
      file.imageType === imageType &&
      (imageType !== 'LIGHT' || hasCurrentFilter(file)),
  );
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

/** The file's own exposure, filter and camera settings replace those of `exposure`. */
export async function captureReplayFrame(
  file: ReplayFile,
  exposure: FinishedExposure,
): Promise<CapturedFrame> {
  const { header, image } = await readFrame(file.path);
  const measurement =
    file.imageType === 'LIGHT'
      ? measureFrame(image, header.bayerPattern !== null)
      : null;
  return {
    exposure: {
      ...exposure,
      imageType: file.imageType,
      exposureSec: file.exposureSec,
      filter: file.filter,
      gain: header.gain ?? UNKNOWN_SETTING,
      offset: header.offset ?? UNKNOWN_SETTING,
      sensorTempC: header.sensorTempC ?? NaN,
    },
    bytes: await readFile(file.path),
    extension:
      SAVED_EXTENSIONS[path.extname(file.path).toLowerCase()] ?? '.fits',
    pixelsAdu: new Uint16Array(
      image.planes[0]?.map((value) => Math.round(value * FULL_SCALE_ADU)) ?? [],
    ),
    starCount: measurement?.starCount ?? 0,
    hfrPx: measurement?.hfr ?? 0,
  };
}
