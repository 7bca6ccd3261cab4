import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';
import { UNSET_TIMESTAMP } from '../time/rig-time.ts';
import { describeCamera } from './camera.ts';
import { isConnected } from './connection.ts';
import { describeFilterWheel, listFilters } from './filter-wheel.ts';
import { describeFlatPanel } from './flat-panel.ts';
import { describeFocuser } from './focuser.ts';
import { describeGuider } from './guider-info.ts';
import { describeMount } from './mount-info.ts';
import { describeDome, describeWeather } from './observatory.ts';
import { describeRotator } from './rotator.ts';

export type DeviceInfo = Record<string, unknown>;

const DESCRIBERS: Record<
  DeviceKind,
  (rig: Rig) => DeviceInfo & { Name: string }
> = {
  camera: describeCamera,
  dome: describeDome,
  filterwheel: describeFilterWheel,
  flatdevice: describeFlatPanel,
  focuser: describeFocuser,
  guider: describeGuider,
  mount: describeMount,
  rotator: describeRotator,
  safetymonitor: (rig) => ({
    Name: 'Simulated safety monitor',
    IsSafe: rig.isSafe,
  }),
  switch: () => ({
    Name: 'Simulated switch hub',
    WritableSwitches: [],
    ReadonlySwitches: [],
  }),
  weather: describeWeather,
};

/** Fields that a disconnected device reports as something other than 0 or false. */
const DISCONNECTED_DESCRIBERS: Partial<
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

export function describeDevice(rig: Rig, kind: DeviceKind): DeviceInfo {
  const info = DESCRIBERS[kind](rig);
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
    ...DISCONNECTED_DESCRIBERS[kind]?.(rig),
    Connected: false,
  };
}
