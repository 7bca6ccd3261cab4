import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';

interface DeviceLabels {
  /** Key in `/equipment/info`. */
  infoKey: string;
  eventPrefix: string;
  /** Subject of `… not connected`. */
  subject: string;
}

export const DEVICE_LABELS: Record<DeviceKind, DeviceLabels> = {
  camera: { infoKey: 'Camera', eventPrefix: 'CAMERA', subject: 'Camera' },
  dome: { infoKey: 'Dome', eventPrefix: 'DOME', subject: 'Dome' },
  filterwheel: {
    infoKey: 'FilterWheel',
    eventPrefix: 'FILTERWHEEL',
    subject: 'Filterwheel',
  },
  flatdevice: {
    infoKey: 'FlatDevice',
    eventPrefix: 'FLAT',
    subject: 'Flatdevice',
  },
  focuser: { infoKey: 'Focuser', eventPrefix: 'FOCUSER', subject: 'Focuser' },
  guider: { infoKey: 'Guider', eventPrefix: 'GUIDER', subject: 'Guider' },
  mount: { infoKey: 'Mount', eventPrefix: 'MOUNT', subject: 'Mount' },
  rotator: { infoKey: 'Rotator', eventPrefix: 'ROTATOR', subject: 'Rotator' },
  safetymonitor: {
    infoKey: 'SafetyMonitor',
    eventPrefix: 'SAFETY',
    subject: 'Safety monitor',
  },
  switch: { infoKey: 'Switch', eventPrefix: 'SWITCH', subject: 'Switch' },
  weather: {
    infoKey: 'WeatherData',
    eventPrefix: 'WEATHER',
    subject: 'Weather',
  },
};

export const DEVICE_KINDS = Object.keys(DEVICE_LABELS) as DeviceKind[];

export function isConnected(rig: Rig, kind: DeviceKind): boolean {
  return rig.connectedDevices.has(kind);
}

/** Returns `<Device> not connected` for each of `kinds` that is disconnected. */
export function listConnectionIssues(
  rig: Rig,
  ...kinds: DeviceKind[]
): string[] {
  return kinds
    .filter((kind) => !isConnected(rig, kind))
    .map((kind) => `${DEVICE_LABELS[kind].subject} not connected`);
}

export function disconnectDevice(rig: Rig, kind: DeviceKind): void {
  rig.connectedDevices.delete(kind);
  emitEvent(rig, `${DEVICE_LABELS[kind].eventPrefix}-DISCONNECTED`);
}

/** Disconnects first, as N.I.N.A. does even for a device that is not connected. */
export function connectDevice(rig: Rig, kind: DeviceKind): void {
  disconnectDevice(rig, kind);
  if (rig.faults.failsConnect) return;

  rig.connectedDevices.add(kind);
  emitEvent(rig, `${DEVICE_LABELS[kind].eventPrefix}-CONNECTED`);
}
