import type { z } from 'zod';

import {
  type DeviceKind,
  deviceKindSchema,
} from '../../rig-protocol/devices.schemas.ts';
import {
  type RigProfile,
  rigProfileSchema,
} from '../../rig-protocol/profile.schemas.ts';
import { sanitizeName } from '../support/text.ts';
import { MAX_FILTER_COUNT } from './device-readings.ts';
import type { DeviceInfo, Equipment } from './equipment.schemas.ts';
import type { NinaHorizon, NinaProfile } from './profile.schemas.ts';
import { parsePositiveReading } from './readings.ts';

const MAX_HORIZON_POINT_COUNT = 3601;
const NO_DRIVER_IDS = ['No_Device', 'No_Guider'];

export const sensorSchema = rigProfileSchema.shape.optics.omit({
  focalLengthMm: true,
  focalRatio: true,
});

type Sensor = z.infer<typeof sensorSchema>;

export const UNKNOWN_SENSOR: Sensor = {
  cameraName: null,
  pixelSizeUm: null,
  sensorWidthPx: null,
  sensorHeightPx: null,
  isColorSensor: null,
};

interface ProfileSources {
  profile: NinaProfile;
  horizon: NinaHorizon;
  sensor: Sensor;
  mount: Equipment['mount'];
  hasPolarAlignmentPlugin: boolean;
}

export function getSensor(camera: DeviceInfo<'camera'>): Sensor {
  return {
    cameraName: sanitizeName(camera.Name),
    pixelSizeUm: parsePositiveReading(camera.PixelSize),
    sensorWidthPx: parsePositiveReading(camera.XSize),
    sensorHeightPx: parsePositiveReading(camera.YSize),
    isColorSensor: camera.SensorType
      ? camera.SensorType !== 'Monochrome'
      : null,
  };
}

/** Latitude and longitude are both 0 until the user sets them. */
function parseSite(
  lat: number | null,
  lon: number | null,
  elevationM: number | null,
): RigProfile['site'] {
  if (lat === 0 && lon === 0) return null;
  const site = { lat, lon, elevationM: elevationM ?? 0 };
  return rigProfileSchema.shape.site.safeParse(site).data ?? null;
}

function parseHorizon({
  Azimuths,
  Altitudes,
}: NinaHorizon): RigProfile['horizon'] {
  const stride = Math.ceil(Azimuths.length / MAX_HORIZON_POINT_COUNT);
  return Azimuths.flatMap((azDeg, index) => {
    const altDeg = Altitudes[index] ?? null;
    return azDeg === null || altDeg === null || index % stride !== 0
      ? []
      : [{ azDeg, altDeg }];
  });
}

export function buildRigProfile(sources: ProfileSources): RigProfile {
  const { profile, horizon, sensor, mount, hasPolarAlignmentPlugin } = sources;
  const { Latitude, Longitude, Elevation } = profile.AstrometrySettings;
  const filterNames = profile.FilterWheelSettings.FilterWheelFilters.flatMap(
    (filter) => sanitizeName(filter.Name) ?? [],
  );
  return {
    site:
      parseSite(Latitude, Longitude, Elevation) ??
      (mount &&
        parseSite(
          mount.SiteLatitude,
          mount.SiteLongitude,
          mount.SiteElevation,
        )),
    horizon: parseHorizon(horizon),
    optics: {
      focalLengthMm: parsePositiveReading(
        profile.TelescopeSettings.FocalLength,
      ),
      focalRatio: parsePositiveReading(profile.TelescopeSettings.FocalRatio),
      ...sensor,
    },
    filters: filterNames.slice(0, MAX_FILTER_COUNT),
    hasPolarAlignmentPlugin,
  };
}

/** The devices that N.I.N.A. can connect, because the user has chosen a driver for them. */
export function listSelectedDevices(profile: NinaProfile): DeviceKind[] {
  const driverIds: Record<DeviceKind, string | undefined> = {
    camera: profile.CameraSettings?.Id,
    mount: profile.TelescopeSettings.Id,
    focuser: profile.FocuserSettings?.Id,
    filterwheel: profile.FilterWheelSettings.Id,
    guider: profile.GuiderSettings?.GuiderName,
    rotator: profile.RotatorSettings?.Id,
    flatpanel: profile.FlatDeviceSettings?.Id,
  };
  return deviceKindSchema.options.filter(
    (kind) => !NO_DRIVER_IDS.includes(driverIds[kind] ?? ''),
  );
}
