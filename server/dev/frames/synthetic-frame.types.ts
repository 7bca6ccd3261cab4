import type { BayerPattern, FrameType } from '../../src/imaging/frame.types.ts';

export interface SyntheticSensor {
  widthPx: number;
  heightPx: number;
  pixelScaleArcsec: number;
  bayerPattern: BayerPattern | null;
  /** Seeds the fixed pattern: hot pixels, bias structure and dust shadows. */
  seed: number;
}

export interface SkyConditions {
  /** 1 is a clear sky, 0 opaque cloud. */
  transparency: number;
  hfrPx: number;
  /** Length of the star trails caused by a tracking error. */
  trailLengthPx: number;
  hasSatelliteTrail: boolean;
}

export interface SyntheticFrameRequest {
  sensor: SyntheticSensor;
  frameType: FrameType;
  /** J2000 centre; `rotationDeg` is the position angle of the top edge, east of north. */
  pointing: { raHours: number; decDeg: number; rotationDeg: number };
  /** L, R, G, B, Ha, OIII or SII; any other name passes all light. */
  filter: string | null;
  exposureSec: number;
  conditions: SkyConditions;
  /** Seeds the noise of this exposure. */
  seed: number;
  /** Directory of sky photographs, which replace the object models where they cover the field. */
  photographDirectory?: string | null;
}

export interface SyntheticFrame {
  /** Row-major, top row first. */
  pixels: Uint16Array;
  /** Number of stars that stand out from the noise. */
  starCount: number;
}
