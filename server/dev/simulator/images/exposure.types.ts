import type { DateTime } from 'luxon';

import type { EquatorialCoordinates, ImageType } from '../simulator.types.ts';

/** J2000; `rotationDeg` is the planned position angle. */
export interface ExposureTarget extends EquatorialCoordinates {
  name: string;
  rotationDeg: number;
}

export interface ExposureSettings {
  imageType: ImageType;
  exposureSec: number;
  gain: number;
  offset: number;
  binning: number;
  target: ExposureTarget | null;
}

export interface FinishedExposure extends ExposureSettings {
  endedAt: DateTime;
  filter: string | null;
  /** NaN when unknown. */
  sensorTempC: number;
}

/** A synthetic or replayed frame that is ready to be saved. */
export interface CapturedFrame {
  exposure: FinishedExposure;
  bytes: Buffer;
  extension: string;
  pixelsAdu: Uint16Array;
  starCount: number;
  hfrPx: number;
}
