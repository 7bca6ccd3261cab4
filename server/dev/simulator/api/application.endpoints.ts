import { z } from 'zod';

import {
  FOCAL_RATIO,
  NINA_VERSION,
  TELESCOPE_NAME,
} from '../default-settings.ts';
import { getDeviceId } from '../devices/device-info.ts';
import { listFilters } from '../devices/filter-wheel.ts';
import { FLIP_SETTINGS } from '../devices/meridian-flip.ts';
import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';
import { getHorizonProfile } from '../sky/coordinates.ts';
import { formatTimestamp, getRigTime } from '../time/rig-time.ts';
import {
  booleanParameter,
  type Endpoints,
  parseParameters,
} from './endpoint.ts';

const PROFILE_IDENTITY = {
  Name: 'Simulated rig',
  Id: '00000000-0000-4000-8000-000000001888',
};

function buildProfile(rig: Rig) {
  const { site, equipment, imageDirectory } = rig.settings;
  const getSelectedId = (kind: DeviceKind, noneId = 'No_Device') =>
    equipment.devices.includes(kind) ? getDeviceId(kind) : noneId;
  return {
    ...PROFILE_IDENTITY,
    ApplicationSettings: {
      DevicePollingInterval: rig.settings.devicePollingIntervalMs / 1000,
    },
    AstrometrySettings: {
      Latitude: site.latitudeDeg,
      Longitude: site.longitudeDeg,
      Elevation: site.elevationM,
    },
    TelescopeSettings: {
      Id: getSelectedId('mount'),
      Name: TELESCOPE_NAME,
      FocalLength: equipment.focalLengthMm,
      FocalRatio: Number.isNaN(equipment.focalLengthMm) ? NaN : FOCAL_RATIO,
    },
    CameraSettings: {
      Id: getSelectedId('camera'),
      PixelSize: equipment.pixelSizeUm,
    },
    FilterWheelSettings: {
      Id: getSelectedId('filterwheel'),
      FilterWheelFilters: listFilters(rig).map(({ Name, Id }) => ({
        Name,
        Position: Id,
        FocusOffset: 0,
      })),
    },
    FocuserSettings: { Id: getSelectedId('focuser') },
    GuiderSettings: { GuiderName: getSelectedId('guider', 'No_Guider') },
    RotatorSettings: { Id: getSelectedId('rotator') },
    FlatDeviceSettings: { Id: getSelectedId('flatdevice') },
    SafetyMonitorSettings: { Id: getSelectedId('safetymonitor') },
    DomeSettings: { Id: getSelectedId('dome') },
    // A real profile holds secrets too, which a client must neither forward nor log.
    WeatherDataSettings: {
      Id: getSelectedId('weather'),
      OpenWeatherMapAPIKey: 'simulated-secret',
    },
    ImageFileSettings: {
      FilePath: imageDirectory,
      FileType: 'FITS',
      FITSCompressionType: 'NONE',
      FITSAddFzExtension: true,
      FITSUseLegacyWriter: true,
    },
    MeridianFlipSettings: FLIP_SETTINGS,
  };
}

export const APPLICATION_ENDPOINTS: Endpoints = {
  '/version': (rig) => rig.settings.pluginVersion,
  '/version/nina': () => NINA_VERSION,
  '/time': (rig) => formatTimestamp(getRigTime(rig)),
  '/application-start': (rig) => formatTimestamp(rig.nina.startedAt),
  '/application/plugins': (rig) => rig.settings.plugins,
  '/plugin/settings': () => ({
    AccessControlHeaderEnabled: true,
    ShouldCreateThumbnails: true,
  }),
  '/event-history': (rig) => rig.nina.events,

  '/application/logs': (rig, parameters) => {
    const { lineCount, level } = parseParameters(parameters, {
      lineCount: z.coerce.number().int(),
      level: z.string().optional(),
    });
    return rig.nina.logLines
      .filter((line) => !level || line.Level === level)
      .reverse()
      .slice(0, lineCount);
  },

  '/profile/show': (rig, parameters) => {
    const { active } = parseParameters(parameters, {
      active: booleanParameter,
    });
    return active
      ? buildProfile(rig)
      : [{ ...PROFILE_IDENTITY, IsActive: true }];
  },

  '/profile/horizon': (rig) => {
    const points = getHorizonProfile(rig.settings);
    return {
      Altitudes: points.map((point) => point.altitudeDeg),
      Azimuths: points.map((point) => point.azimuthDeg),
    };
  },
};
