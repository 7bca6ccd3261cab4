export type FrameType = 'light' | 'dark' | 'flat' | 'bias';

export type BayerPattern = 'RGGB' | 'BGGR' | 'GRBG' | 'GBRG';

/** The keywords of a FITS or XISF file that processing uses. An absent keyword is null. */
export interface FrameHeader {
  width: number;
  height: number;
  channelCount: 1 | 3;
  /** Pattern of the top-left 2 × 2 cell in storage order, after ROWORDER and Bayer offsets. */
  bayerPattern: BayerPattern | null;
  /** True when the first stored row is the bottom row of the picture. */
  isBottomUp: boolean;
  frameType: FrameType | null;
  /** True for a calibration frame that is already a combination of several. */
  isMaster: boolean;
  targetName: string | null;
  /** Trimmed; null when absent or empty. */
  filter: string | null;
  exposureSec: number | null;
  /** Start of the exposure, ISO 8601 in UTC. */
  observedAt: string | null;
  cameraName: string | null;
  binning: number | null;
  gain: number | null;
  offset: number | null;
  readoutMode: string | null;
  sensorTempC: number | null;
  focusPos: number | null;
  /** Mechanical rotator position. */
  rotatorDeg: number | null;
}

/** Row-major planes in storage order, scaled so that full scale is 1. */
export interface LinearImage {
  width: number;
  height: number;
  /** One plane (mono or Bayer mosaic), or red, green and blue. */
  planes: Float32Array[];
}

/** One row-major channel. */
export interface Plane {
  width: number;
  height: number;
  pixels: Float32Array;
}

/** Column and row in storage order; integers are pixel centers. */
export interface Point {
  x: number;
  y: number;
}

export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface FrameMeasurement {
  starCount: number;
  /** Median half-flux radius in pixels; null without stars. */
  hfr: number | null;
  /** Median ratio of major to minor axis; null without stars. */
  elongation: number | null;
  /** Geometric mean flux of the brightest stars, which follows transparency; null with few stars. */
  starFlux: number | null;
  /** Median sky level, as a fraction of full scale. */
  background: number;
  /** Standard deviation of the sky, as a fraction of full scale. */
  noise: number;
}

export type RejectionCause =
  'cloud' | 'trailed' | 'defocused' | 'starless' | 'unreadable';

export interface Rejection {
  cause: RejectionCause;
  /** User-facing, for example "Cloud: 68 % fewer stars". */
  reason: string;
}

export interface FrameFile {
  /** Stable identifier of the file's content. */
  id: string;
  path: string;
  header: FrameHeader;
}

export interface MeasuredFrame extends FrameFile {
  measurement: FrameMeasurement;
}
