import type { DateTime } from 'luxon';

import { DEGREES_PER_HOUR } from '../../../src/sky-image/render/vector.ts';
import { DAY_MS } from '../../../src/time.ts';
import {
  FOCAL_RATIO,
  NINA_VERSION,
  TELESCOPE_NAME,
} from '../default-settings.ts';
import {
  buildCoolerInfo,
  ELECTRONS_PER_ADU,
  READOUT_MODE,
} from '../devices/camera.ts';
import { isConnected } from '../devices/connection.ts';
import { buildFilterWheelInfo } from '../devices/filter-wheel.ts';
import { buildFocuserInfo } from '../devices/focuser.ts';
import { buildMountInfo } from '../devices/mount-info.ts';
import { getJ2000Position } from '../devices/mount-state.ts';
import { buildWeatherInfo } from '../devices/observatory.ts';
import { buildRotatorInfo } from '../devices/rotator.ts';
import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';
import { formatFitsDegrees, formatHours } from '../sky/angles.ts';
import { formatTimestampWithoutOffset } from '../time/rig-time.ts';
import type { FinishedExposure } from './exposure.types.ts';

const UNIX_EPOCH_MJD = 40_587;

type Keywords = Record<string, string | number | boolean | null>;

function getModifiedJulianDate(time: DateTime): number {
  return UNIX_EPOCH_MJD + time.toMillis() / DAY_MS;
}

function buildExposureKeywords({
  imageType,
  exposureSec,
  endedAt,
  target,
}: FinishedExposure): Keywords {
  const start = endedAt.minus({ seconds: exposureSec });
  const midpoint = endedAt.minus({ seconds: exposureSec / 2 });
  return {
    IMAGETYP: imageType === 'SNAPSHOT' ? 'LIGHT' : imageType,
    EXPOSURE: exposureSec,
    EXPTIME: exposureSec,
    'DATE-LOC': formatTimestampWithoutOffset(start),
    'DATE-OBS': formatTimestampWithoutOffset(start.toUTC()),
    'DATE-AVG': formatTimestampWithoutOffset(midpoint.toUTC()),
    'MJD-OBS': getModifiedJulianDate(start),
    'MJD-AVG': getModifiedJulianDate(midpoint),
    ...(target && {
      OBJECT: target.name,
      OBJCTRA: formatHours(target.raHours, ' '),
      OBJCTDEC: formatFitsDegrees(target.decDeg),
      OBJCTROT: target.rotationDeg,
    }),
  };
}

function buildCameraKeywords(rig: Rig, exposure: FinishedExposure): Keywords {
  const { cameraName, pixelSizeUm, bayerPattern } = rig.settings.equipment;
  return {
    INSTRUME: cameraName,
    XBINNING: exposure.binning,
    YBINNING: exposure.binning,
    GAIN: exposure.gain,
    OFFSET: exposure.offset,
    EGAIN: ELECTRONS_PER_ADU,
    XPIXSZ: pixelSizeUm * exposure.binning,
    YPIXSZ: pixelSizeUm * exposure.binning,
    'SET-TEMP': buildCoolerInfo(rig).TemperatureSetPoint,
    'CCD-TEMP': exposure.sensorTempC,
    READOUTM: READOUT_MODE,
    ...(bayerPattern && { BAYERPAT: bayerPattern, XBAYROFF: 0, YBAYROFF: 0 }),
  };
}

function buildMountKeywords(rig: Rig): Keywords {
  const { raHours, decDeg } = getJ2000Position(rig);
  const { Altitude, Azimuth, SideOfPier } = buildMountInfo(rig);
  return {
    RA: raHours * DEGREES_PER_HOUR,
    DEC: decDeg,
    CENTALT: Altitude,
    CENTAZ: Azimuth,
    PIERSIDE: SideOfPier === 'pierEast' ? 'East' : 'West',
  };
}

function buildDeviceKeywords(rig: Rig, exposure: FinishedExposure): Keywords {
  const keepIfConnected = (kind: DeviceKind, keywords: Keywords) =>
    isConnected(rig, kind) ? keywords : {};
  const focuser = buildFocuserInfo(rig);
  const rotator = buildRotatorInfo(rig);
  const weather = buildWeatherInfo(rig);
  return {
    ...keepIfConnected('mount', buildMountKeywords(rig)),
    ...keepIfConnected('filterwheel', {
      FWHEEL: buildFilterWheelInfo(rig).Name,
      FILTER: exposure.filter,
    }),
    ...keepIfConnected('focuser', {
      FOCNAME: focuser.Name,
      FOCPOS: focuser.Position,
      FOCUSPOS: focuser.Position,
      FOCTEMP: focuser.Temperature,
      FOCUSTEM: focuser.Temperature,
    }),
    ...keepIfConnected('rotator', {
      ROTNAME: rotator.Name,
      ROTATOR: rotator.MechanicalPosition,
      ROTATANG: rotator.MechanicalPosition,
    }),
    ...keepIfConnected('weather', {
      CLOUDCVR: weather.CloudCover,
      HUMIDITY: weather.Humidity,
      DEWPOINT: weather.DewPoint,
      AMBTEMP: weather.Temperature,
    }),
  };
}

/** Like N.I.N.A., writes no HFR, star count, guiding RMS or WCS. */
export function buildFitsKeywords(
  rig: Rig,
  exposure: FinishedExposure,
): Keywords {
  const { site, equipment } = rig.settings;
  return {
    BSCALE: null,
    EXTEND: true,
    ...buildExposureKeywords(exposure),
    ...buildCameraKeywords(rig, exposure),
    ...buildDeviceKeywords(rig, exposure),
    TELESCOP: TELESCOPE_NAME,
    FOCALLEN: equipment.focalLengthMm,
    FOCRATIO: FOCAL_RATIO,
    SITELAT: site.latitudeDeg,
    SITELONG: site.longitudeDeg,
    SITEELEV: site.elevationM,
    ROWORDER: 'TOP-DOWN',
    EQUINOX: 2000,
    SWCREATE: `N.I.N.A. ${NINA_VERSION} (x64)`,
  };
}
