import type {
  FrameFile,
  FrameHeader,
  FrameMeasurement,
  MeasuredFrame,
} from './frame.types.ts';

export type DevelopLevel = 'quick' | 'standard' | 'full';

export interface Progress {
  /** User-facing, for example "Removing gradient". */
  label: string;
  /** Completed share of the call's work, 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: Progress) => void;

export type FrameInspection =
  | { isReadable: true; header: FrameHeader; measurement: FrameMeasurement }
  | { isReadable: false; reason: string };

export interface PreviewRequest {
  framePath: string;
  outputPath: string;
  /** Longest edge in pixels; full resolution when omitted. */
  maxSizePx?: number;
}

export interface StackRequest {
  /** Holds the state of one target's stack between calls. */
  stackDirectory: string;
  /** Cache of combined calibration masters, shared by an account's stacks. */
  masterDirectory: string;
  /** Every accepted light of the target, in capture order. */
  lights: MeasuredFrame[];
  calibrationFrames: FrameFile[];
  onProgress?: ProgressListener;
}

export interface StackSummary {
  stackedFrameIds: string[];
  /** Lights that could not be read or aligned, each with a user-facing reason. */
  skippedFrames: { id: string; reason: string }[];
  integrationSec: number;
  /** Filter labels; empty for unfiltered frames. */
  filters: string[];
  /** User-facing lines: the calibration frames used, or why none matched. */
  calibrationNotes: string[];
  /** True when the camera has flats, but some lights match none of them. */
  hasUnmatchedFlats: boolean;
}

export interface LiveStackRequest {
  stackDirectory: string;
  outputPath: string;
}

export interface DevelopRequest {
  stackDirectory: string;
  level: DevelopLevel;
  /** Receives image.jpg, thumbnail.jpg, image.tif and the linear masters. */
  outputDirectory: string;
  onProgress?: ProgressListener;
}

export type Palette = 'colour' | 'mono' | 'RGB' | 'LRGB' | 'SHO' | 'HOO';

export interface DevelopResult {
  width: number;
  height: number;
  palette: Palette;
  masters: { filter: string | null; fileName: string }[];
}

/** The pixel pipeline. Every method does its pixel work in worker threads. */
export interface ImagingEngine {
  inspectFrame: (framePath: string) => Promise<FrameInspection>;
  /** Writes one frame as a stretched JPEG. */
  renderPreview: (request: PreviewRequest) => Promise<void>;
  /**
   * Brings the stored stack up to date with `lights`. Only new lights are read,
   * unless a light was removed or the matching calibration changed. An interrupted
   * call can be repeated. Calls on one `stackDirectory` must not overlap.
   */
  updateStack: (request: StackRequest) => Promise<StackSummary>;
  /** Writes the stored stack as a screen-sized JPEG. */
  renderLiveStack: (request: LiveStackRequest) => Promise<void>;
  /** Starts the thread of `developStack` in advance, so that its start-up overlaps other work. */
  prepareDevelopment: () => Promise<void>;
  developStack: (request: DevelopRequest) => Promise<DevelopResult>;
  close: () => Promise<void>;
}
