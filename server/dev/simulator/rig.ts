import { EventEmitter } from 'node:events';

import lookUpTimeZone from '@photostructure/tz-lookup';

import {
  createRandomGenerator,
  type RandomGenerator,
} from '../../src/math/random.ts';
import type { PathOverride } from './api/create-api.ts';
import { type CameraState, createCameraState } from './devices/camera.ts';
import type { FilterWheelState } from './devices/filter-wheel.ts';
import type { FlatPanelState } from './devices/flat-panel.ts';
import { createFocuserState, type FocuserState } from './devices/focuser.ts';
import { createGuiderState, type GuiderState } from './devices/guider.ts';
import { createMountState, type MountState } from './devices/mount-state.ts';
import type { DomeState } from './devices/observatory.ts';
import type { RotatorState } from './devices/rotator.ts';
import type { ReplayFile } from './images/frames-directory.ts';
import { createNinaProcess, type NinaProcess } from './nina-process.ts';
import type {
  DeviceKind,
  Faults,
  LoggedRequest,
  PolarError,
  SavedFrame,
  SimulatorSettings,
  SkyState,
} from './simulator.types.ts';
import { Gate } from './time/gate.ts';
import { getRigTime } from './time/rig-time.ts';

const RANDOM_SEED = 1888;

export type SocketPath = '/v2/socket' | '/v2/tppa';

/** The state of the simulation. All but `nina` outlasts a restart, as hardware and weather do. */
export interface Rig {
  settings: SimulatorSettings;
  timeZone: string;
  nina: NinaProcess;
  /** Carries the `Response` of each message to broadcast. */
  sockets: EventEmitter<Record<SocketPath, [unknown]>>;
  getRandom: RandomGenerator;

  faults: Partial<Faults>;
  pathOverrides: Map<string, PathOverride>;
  sky: SkyState;
  isSafe: boolean;
  polarError: PolarError;
  motionGate: Gate;
  /** A permit is called with the frame of the exposure that it released. */
  exposureGate: Gate<(frame: Promise<SavedFrame>) => void>;

  connectedDevices: Set<DeviceKind>;
  camera: CameraState;
  mount: MountState;
  focuser: FocuserState;
  filterWheel: FilterWheelState;
  guider: GuiderState;
  rotator: RotatorState;
  flatPanel: FlatPanelState;
  dome: DomeState;

  /** Files that have not been replayed yet; null when frames are synthetic. */
  replayFiles: ReplayFile[] | null;
  savedFrames: SavedFrame[];
  requests: LoggedRequest[];
}

export function createRig(
  settings: SimulatorSettings,
  replayFiles: ReplayFile[] | null,
): Rig {
  const timeZone = lookUpTimeZone(
    settings.site.latitudeDeg,
    settings.site.longitudeDeg,
  );
  const startedAt = getRigTime({ settings, timeZone });
  return {
    settings,
    timeZone,
    nina: createNinaProcess(startedAt),
    sockets: new EventEmitter(),
    getRandom: createRandomGenerator(RANDOM_SEED),
    faults: {},
    pathOverrides: new Map(),
    sky: {
      transparency: 1,
      isTrailed: false,
      isDefocused: false,
      hasSatellite: false,
    },
    isSafe: true,
    polarError: { altitudeDeg: 0.1, azimuthDeg: -0.06 },
    motionGate: new Gate(),
    exposureGate: new Gate(),
    connectedDevices: new Set(settings.equipment.devices),
    camera: createCameraState(startedAt),
    mount: createMountState(settings),
    focuser: createFocuserState(startedAt),
    filterWheel: { position: 0, isMoving: false },
    guider: createGuiderState(),
    rotator: { mechanicalDeg: 0, syncOffsetDeg: null, isMoving: false },
    flatPanel: {
      coverState: settings.equipment.hasFlatCover ? 'Open' : 'NotPresent',
      isLightOn: false,
      brightness: 0,
    },
    dome: { isShutterOpen: true, isParked: false, isFollowing: false },
    replayFiles,
    savedFrames: [],
    requests: [],
  };
}
