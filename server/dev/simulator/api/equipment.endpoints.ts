import {
  connectDevice,
  DEVICE_KINDS,
  DEVICE_LABELS,
  disconnectDevice,
  isConnected,
} from '../devices/connection.ts';
import {
  buildDeviceInfo,
  type DeviceInfo,
  getDeviceId,
} from '../devices/device-info.ts';
import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';
import type { Endpoint, Endpoints, RequestParameters } from './endpoint.ts';
import { Refusal } from './envelope.ts';

function parseDeviceKind({ device }: RequestParameters): DeviceKind {
  const kind = DEVICE_KINDS.find((candidate) => candidate === device);
  if (!kind) throw new Refusal(400, 'Invalid equipment');
  return kind;
}

/** Values lag by up to `devicePollingIntervalMs`; a change of connection shows at once. */
function readCachedInfo(rig: Rig, kind: DeviceKind): DeviceInfo {
  const cached = rig.nina.deviceCache.get(kind);
  if (
    cached &&
    performance.now() < cached.expiresAtMs &&
    cached.info.Connected === isConnected(rig, kind)
  )
    return cached.info;

  const info = buildDeviceInfo(rig, kind);
  rig.nina.deviceCache.set(kind, {
    info,
    expiresAtMs: performance.now() + rig.settings.devicePollingIntervalMs,
  });
  return info;
}

const infoEndpoints = DEVICE_KINDS.map((kind): [string, Endpoint] => [
  `/equipment/${kind}/info`,
  (rig) => readCachedInfo(rig, kind),
]);

export const EQUIPMENT_ENDPOINTS: Endpoints = {
  ...Object.fromEntries(infoEndpoints),

  '/equipment/info': (rig) =>
    Object.fromEntries(
      DEVICE_KINDS.map((kind) => [
        DEVICE_LABELS[kind].infoKey,
        readCachedInfo(rig, kind),
      ]),
    ),

  '/equipment/:device/connect': (rig, parameters) => {
    const kind = parseDeviceKind(parameters);
    if (parameters.to && parameters.to !== getDeviceId(kind))
      throw new Error(`No device has the id ${parameters.to}`);
    if (!rig.settings.equipment.devices.includes(kind))
      throw new Refusal(400, 'Invalid Id');

    connectDevice(rig, kind);
    if (!isConnected(rig, kind)) throw new Refusal(400, 'Failed to connect');
    return 'Connected';
  },

  '/equipment/:device/disconnect': (rig, parameters) => {
    disconnectDevice(rig, parseDeviceKind(parameters));
    return 'Disconnected';
  },
};
