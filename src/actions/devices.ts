import { queryOptions, useQuery } from '@tanstack/react-query';

import { listDevices, sendDeviceCommand } from '@/api/sdk.gen';
import type { Device, DeviceCommand, DeviceKind } from '@/api/types.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { updateQueries } from '@/services/query-cache.service';

import type { CacheUpdates } from './cache-updates.types';
import { useCommand } from './commands';

export type DeviceOfKind<Kind extends Device['kind']> = Extract<
  Device,
  { kind: Kind }
>;

const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: ({ signal }) => unwrapResponse(listDevices({ signal })),
  meta: { isVolatile: true },
});

const removeDevice = (devices: Device[], kind: string) =>
  devices.filter((device) => device.kind !== kind);

export const deviceCacheUpdates: CacheUpdates = {
  changed: {
    device: (queryClient, device) =>
      updateQueries(queryClient, devicesQuery.queryKey, (devices) => [
        ...removeDevice(devices, device.kind),
        device,
      ]),
  },
  deleted: {
    device: (queryClient, kind) =>
      updateQueries(queryClient, devicesQuery.queryKey, (devices) =>
        removeDevice(devices, kind),
      ),
  },
};

/** The latest reading of each device of the rig, in no particular order. */
export const useDevices = () => useQuery(devicesQuery);

/** The latest reading of one device; readings of the others cause no render. */
export const useDevice = <Kind extends Device['kind']>(kind: Kind) =>
  useQuery({
    ...devicesQuery,
    select: (devices) =>
      devices.find(
        (device): device is DeviceOfKind<Kind> => device.kind === kind,
      ),
  }).data;

type CommandParameters<Type extends DeviceCommand['type']> = Omit<
  Extract<DeviceCommand, { type: Type }>,
  'type' | 'kind'
>;

/** `kind` is the device of connectDevice and disconnectDevice. */
export const useDeviceCommand = <Type extends DeviceCommand['type']>(
  type: Type,
  kind?: DeviceKind,
) =>
  useCommand({
    type,
    kind,
    request: (options, parameters: CommandParameters<Type>) =>
      sendDeviceCommand({
        ...options,
        body: { ...parameters, type, kind } as DeviceCommand,
      }),
  });
