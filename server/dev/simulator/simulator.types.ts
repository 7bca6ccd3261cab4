import type { BayerPattern } from '../../src/imaging/frame.types.ts';
import type { Clock } from '../../src/rig-protocol/clock.ts';

/** Device names as they appear in `/equipment/<device>/`. */
export type DeviceKind =
  | 'camera'
  | 'mount'
  | 'focuser'
  | 'filterwheel'
  | 'guider'
  | 'rotator'
  | 'flatdevice'
  | 'weather'
  | 'safetymonitor'
  | 'dome'
  | 'switch';

export type ImageType = 'LIGHT' | 'FLAT' | 'DARK' | 'BIAS' | 'SNAPSHOT';

export interface SimulatedSite {
  latitudeDeg: number;
  /** East is positive. */
  longitudeDeg: number;
  elevationM: number;
}

export interface HorizonPoint {
  azimuthDeg: number;
  altitudeDeg: number;
}

export interface EquatorialCoordinates {
  raHours: number;
  decDeg: number;
}

export interface EquipmentSettings {
  /** The devices of the profile. They start connected; connecting any other gives `Invalid Id`. */
  devices: DeviceKind[];
  cameraName: string;
  sensorWidthPx: number;
  sensorHeightPx: number;
  pixelSizeUm: number;
  /** Null for a mono sensor. */
  bayerPattern: BayerPattern | null;
  hasCooler: boolean;
  /** NaN for a profile in which it was never set. */
  focalLengthMm: number;
  filters: string[];
  mountEpoch: 'JNOW' | 'J2000';
  canPark: boolean;
  startsParked: boolean;
  hasFlatCover: boolean;
}

interface CompletedExposure {
  /** Index that the frame will have in the image history. */
  imageIndex: number;
  imageType: ImageType;
  exposureSec: number;
  targetName: string;
}

export interface SimulatorSettings {
  /** `ImageFileSettings.FilePath` of the profile; created when missing. */
  imageDirectory: string;
  /** Names synthetic frames; their content is FITS regardless. */
  imageFileExtension: string;
  /** 0 takes a free port. */
  port: number;
  clock: Clock;
  /** Simulated seconds per real second; `Infinity` removes every delay. */
  timeScale: number;
  /** The rig's time zone is derived from it. */
  site: SimulatedSite;
  horizon: HorizonPoint[];
  equipment: EquipmentSettings;
  /** Replays the files below this directory in place of synthetic frames. */
  framesDirectory: string | null;
  /** Sky photographs (`SKY_IMAGE_DIRECTORY`) from which synthetic frames take their objects. */
  photographDirectory: string | null;
  /** Text of each sequence file, by the name that `/sequence/list-available` gives. */
  savedSequences: Record<string, string>;
  /** Plugin directory names. Polar alignment needs `Three Point Polar Alignment`. */
  plugins: string[];
  pluginVersion: string;
  /** UI language: changes `RmsText` and the names of instructions. */
  locale: 'en' | 'de';
  /** Instructions that wait for a time or an altitude finish at once. */
  skipsWaits: boolean;
  /** Containers run as if they had no time or altitude condition. */
  ignoresSkyConditions: boolean;
  /** Real time for which the API repeats a device's last values. N.I.N.A.'s own default is 2000. */
  devicePollingIntervalMs: number;
  /** Awaited after each exposure, before its frame is rendered and gets its timestamps. */
  onExposureEnd: (exposure: CompletedExposure) => void | Promise<void>;
}

export type SimulatorOptions = Pick<SimulatorSettings, 'imageDirectory'> &
  Partial<Omit<SimulatorSettings, 'equipment'>> & {
    equipment?: Partial<EquipmentSettings>;
  };

/** Failures of a driver or of N.I.N.A. itself, most of which its replies hide. */
export interface Faults {
  rejectsSlew: boolean;
  rejectsPark: boolean;
  rejectsUnpark: boolean;
  rejectsFlip: boolean;
  rejectsTracking: boolean;
  reportsSlewingWhenParked: boolean;
  failsPlateSolve: boolean;
  failsAutofocus: boolean;
  failsGuiding: boolean;
  failsConnect: boolean;
  /** `/sequence/state` answers with an empty body. */
  failsSequenceState: boolean;
  /** `/sequence/*` answers `Sequence is not initialized`, as shortly after launch. */
  isSequencerInitializing: boolean;
}

export interface SkyState {
  /** 1 is a clear sky, 0 opaque cloud. Below 0.05, plate solves, autofocus and guiding fail. */
  transparency: number;
  isTrailed: boolean;
  isDefocused: boolean;
  hasSatellite: boolean;
}

/** Signs as on the `/v2/tppa` socket. */
export interface PolarError {
  altitudeDeg: number;
  azimuthDeg: number;
}

export interface FrameRequest {
  imageType?: ImageType;
  exposureSec?: number;
  /** Moves the filter wheel first. */
  filter?: string;
  targetName?: string;
  gain?: number;
  offset?: number;
  binning?: number;
}

export interface SavedFrame {
  /** Index in the image history. */
  index: number;
  path: string;
}

/** J2000; `rotationDeg` is null unless a rotation was requested. */
export interface SlewTarget extends EquatorialCoordinates {
  rotationDeg: number | null;
}

export interface LoggedRequest {
  method: string;
  /** Relative to `/v2/api`, for example `/equipment/mount/park`. */
  path: string;
  query: Record<string, string>;
}

export interface ExposurePlan {
  /** Null leaves the filter wheel where it is. */
  filter: string | null;
  exposureSec: number;
  count: number;
  imageType?: ImageType;
}

/** The lights of a frames directory, as the target of a sequence that captures each one once. */
export interface ReplayPlan {
  targetName: string;
  exposures: ExposurePlan[];
}

export interface Simulator {
  /** `http://127.0.0.1:<port>`, without `/v2/api`. */
  url: string;
  port: number;
  replayPlan: ReplayPlan | null;
  /** Ends N.I.N.A.: cancels its work and drops every connection. Safe to call twice. */
  close: () => Promise<void>;
  /** Starts N.I.N.A. again on the same port, with empty histories and no sequence. */
  restart: () => Promise<void>;
  dropSockets: () => void;
  /** Sends `response` on `/v2/socket` without adding it to the event history. */
  sendSocketMessage: (response: unknown) => void;

  setTimeScale: (timeScale: number) => void;
  /** Simulated duration of every slew, park and flip. */
  setSlewDuration: (durationSec: number) => void;
  /** Mount, focuser, filter wheel, rotator and cover keep moving until `releaseMotion`. */
  holdMotion: () => void;
  releaseMotion: () => void;
  /** A sequence's exposures last until they are released. */
  holdExposures: () => void;
  /** Lets the current or next exposure finish, and resolves once its frame is saved. */
  releaseExposure: () => Promise<SavedFrame>;
  resumeExposures: () => void;

  /** Answers `path` with a refusal envelope (default `StatusCode` 409) without running it. */
  refusePath: (path: string, error: string, statusCode?: number) => void;
  /** Leaves requests for `path` unanswered; with `isExecuted` the command still runs. */
  hangPath: (path: string, options?: { isExecuted: boolean }) => void;
  /** Answers `path` with an HTML error page, as when N.I.N.A. cannot serialize the response. */
  breakPath: (path: string) => void;
  restorePath: (path: string) => void;
  setFaults: (faults: Partial<Faults>) => void;
  setSky: (sky: Partial<SkyState>) => void;
  setSafety: (isSafe: boolean) => void;
  setPolarError: (error: PolarError) => void;
  dropDevice: (kind: DeviceKind) => void;
  connectDevice: (kind: DeviceKind) => void;
  /** Makes the next flip trigger or flip command change the pier side, whatever the hour angle. */
  makeFlipDue: () => void;

  /** Takes a frame outside a sequence; `holdExposures` does not affect it. */
  takeFrame: (request?: FrameRequest) => Promise<SavedFrame>;
  /** Loads and starts a saved sequence as a user at the rig's PC does. */
  startSavedSequence: (name: string) => void;
  waitForSequenceEnd: () => Promise<void>;
  answerValidationDialog: (isAccepted: boolean) => void;

  getRequests: (path?: string) => LoggedRequest[];
  getLoadedSequenceText: () => string | null;
  getLastSlewTarget: () => SlewTarget | null;
  /** The `Response` of `/equipment/<kind>/info`. */
  getDeviceInfo: (kind: DeviceKind) => Record<string, unknown>;
  getSavedFrames: () => SavedFrame[];
  isSequenceRunning: () => boolean;
  isValidationDialogOpen: () => boolean;
}
