import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';
import { UNSET_TIMESTAMP } from '../time/rig-time.ts';
import { buildCameraInfo } from './camera.ts';
import { isConnected } from './connection.ts';
import { buildFilterWheelInfo, listFilters } from './filter-wheel.ts';
import { buildFlatPanelInfo } from './flat-panel.ts';
import { buildFocuserInfo } from './focuser.ts';
import { buildGuiderInfo } from './guider-info.ts';
import { buildMountInfo } from './mount-info.ts';
import { buildDomeInfo, buildWeatherInfo } from './observatory.ts';
import { buildRotatorInfo } from './rotator.ts';

export type DeviceInfo = Record<string, unknown>;

const INFO_BUILDERS: Record<
  DeviceKind,
  (rig: Rig) => DeviceInfo & { Name: string }
> = {
  camera: buildCameraInfo,
  dome: buildDomeInfo,
  filterwheel: buildFilterWheelInfo,
  flatdevice: buildFlatPanelInfo,
  focuser: buildFocuserInfo,
  guider: buildGuiderInfo,
  mount: buildMountInfo,
  rotator: buildRotatorInfo,
  safetymonitor: (rig) => ({
    Name: 'Simulated safety monitor',
    IsSafe: rig.isSafe,
  }),
  switch: () => ({
    Name: 'Simulated switch hub',
    WritableSwitches: [],
    ReadonlySwitches: [],
  }),
  weather: buildWeatherInfo,
};

/** Fields that a disconnected device reports as something other than 0 or false. */
const DISCONNECTED_INFO_BUILDERS: Partial<
  Record<DeviceKind, (rig: Rig) => DeviceInfo>
> = {
  camera: () => ({
    Temperature: NaN,
    CoolerPower: NaN,
    CameraState: 'NoState',
    SensorType: 'Monochrome',
    ExposureEndTime: UNSET_TIMESTAMP,
  }),
  dome: () => ({ ShutterStatus: 'ShutterNone', Azimuth: NaN }),
  filterwheel: (rig) => ({ AvailableFilters: listFilters(rig) }),
  flatdevice: () => ({ CoverState: 'Unknown' }),
  focuser: () => ({ Temperature: NaN }),
  mount: () => ({
    Altitude: NaN,
    Azimuth: NaN,
    SideOfPier: 'pierUnknown',
    EquatorialSystem: 'JNOW',
    TrackingRate: {},
    UTCDate: UNSET_TIMESTAMP,
  }),
};

function clearReadings(info: DeviceInfo, emptyNumber: number): DeviceInfo {
  const cleared: DeviceInfo = {};
  for (const [key, value] of Object.entries(info)) {
    if (typeof value === 'number') cleared[key] = emptyNumber;
    if (typeof value === 'boolean') cleared[key] = false;
  }
  return cleared;
}

export function getDeviceId(kind: DeviceKind): string {
  return `Simulator.${kind}`;
}

export function buildDeviceInfo(rig: Rig, kind: DeviceKind): DeviceInfo {
  const info = INFO_BUILDERS[kind](rig);
  if (isConnected(rig, kind)) {
    return {
      ...info,
      SupportedActions: [],
      Connected: true,
      DisplayName: info.Name,
      DeviceId: getDeviceId(kind),
    };
  }
  return {
    ...clearReadings(info, kind === 'weather' ? NaN : 0),
    ...DISCONNECTED_INFO_BUILDERS[kind]?.(rig),
    Connected: false,
  };
}
