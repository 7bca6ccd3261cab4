import {
  type DeviceReading,
  deviceReadingSchema,
} from '../../rig-protocol/devices.schemas.ts';
import { sanitizeName } from '../support/text.ts';
import {
  type DeviceStatus,
  getCameraStatus,
  getFlatPanelStatus,
  getGuiderStatus,
  getMountStatus,
  getRotatorStatus,
  getWeatherStatus,
} from './device-statuses.ts';
import type { Equipment, GuideGraph } from './equipment.schemas.ts';
import { roundReading } from './readings.ts';

export const MAX_FILTER_COUNT = 64;

/** `eventPrefix` names the device in `<X>-CONNECTED` and `<X>-DISCONNECTED`. */
export const DEVICES = [
  { kind: 'camera', label: 'Camera', eventPrefix: 'CAMERA' },
  { kind: 'mount', label: 'Mount', eventPrefix: 'MOUNT' },
  { kind: 'focuser', label: 'Focuser', eventPrefix: 'FOCUSER' },
  { kind: 'filterwheel', label: 'Filter wheel', eventPrefix: 'FILTERWHEEL' },
  { kind: 'guider', label: 'Guider', eventPrefix: 'GUIDER' },
  { kind: 'rotator', label: 'Rotator', eventPrefix: 'ROTATOR' },
  { kind: 'flatpanel', label: 'Flat panel', eventPrefix: 'FLAT' },
  { kind: 'safetymonitor', label: 'Safety monitor', eventPrefix: 'SAFETY' },
  { kind: 'weather', label: 'Weather station', eventPrefix: 'WEATHER' },
  { kind: 'dome', label: 'Dome', eventPrefix: 'DOME' },
] as const;

const SHUTTER_OPEN_STATES: Record<string, boolean> = {
  ShutterOpen: true,
  ShutterClosed: false,
};

export type AutofocusStatus = Pick<
  DeviceStatus<'focuser'>,
  'autofocusing' | 'autofocusPoints' | 'autofocusResult'
>;

/** What the readings need beyond `/equipment/info`. */
interface ReadingContext {
  now: Date;
  isFlipping: boolean;
  autofocus: AutofocusStatus;
  guideGraph: GuideGraph | null;
  /** By kind. A disconnected device without an entry is not part of the rig. */
  deviceNames: Record<string, string>;
}

function getStatuses(
  equipment: Equipment,
  { now, isFlipping, autofocus, guideGraph }: ReadingContext,
): { [Kind in keyof Equipment]: DeviceStatus<Kind> | null } {
  const { camera, mount, focuser, filterwheel, guider } = equipment;
  const { rotator, flatpanel, safetymonitor, weather, dome } = equipment;
  return {
    camera: camera && getCameraStatus(camera, now),
    mount: mount && getMountStatus(mount, now, isFlipping),
    focuser: focuser && {
      position: focuser.Position,
      temperatureC: roundReading(focuser.Temperature, 1),
      moving: focuser.IsMoving || focuser.IsSettling,
      ...autofocus,
    },
    filterwheel: filterwheel && {
      filterId: filterwheel.SelectedFilter?.Id ?? null,
      filters: filterwheel.AvailableFilters.slice(0, MAX_FILTER_COUNT).map(
        ({ Id, Name }) => ({
          id: Id,
          name: sanitizeName(Name) ?? `Slot ${Id + 1}`,
        }),
      ),
      moving: filterwheel.IsMoving,
    },
    guider: guider && getGuiderStatus(guider, guideGraph),
    rotator: rotator && getRotatorStatus(rotator),
    flatpanel: flatpanel && getFlatPanelStatus(flatpanel),
    safetymonitor: safetymonitor && { safe: safetymonitor.IsSafe },
    weather: weather && getWeatherStatus(weather),
    dome: dome && {
      shutterOpen: SHUTTER_OPEN_STATES[dome.ShutterStatus] ?? null,
    },
  };
}

export function getDeviceReadings(
  equipment: Equipment,
  context: ReadingContext,
): DeviceReading[] {
  const statuses = getStatuses(equipment, context);
  return DEVICES.flatMap(({ kind, label }) => {
    const name = equipment[kind]?.Name ?? context.deviceNames[kind];
    if (name === undefined) return [];
    return deviceReadingSchema.parse({
      kind,
      name: sanitizeName(name) ?? label,
      connected: equipment[kind] !== null,
      status: statuses[kind],
    });
  });
}
