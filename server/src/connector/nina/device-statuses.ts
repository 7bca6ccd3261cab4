import type { DeviceReading } from '../../rig-protocol/devices.schemas.ts';
import { wrapAngle } from '../sky/coordinates.ts';
import { SECOND_MS } from '../support/time.ts';
import type { DeviceInfo, GuideGraph } from './equipment.schemas.ts';
import {
  getMountPosition,
  getPierSide,
  isMountSlewing,
} from './mount-state.ts';
import { parsePositiveReading, roundReading } from './readings.ts';
import { parseTimestamp } from './timestamps.ts';

export type DeviceStatus<Kind extends DeviceReading['kind']> = NonNullable<
  Extract<DeviceReading, { kind: Kind }>['status']
>;

const MAX_GUIDE_STEP_COUNT = 100;
const UNSUPPORTED_CAMERA_SETTING = -1;
const NO_FLIP_HOURS = 24;

const TRACKING_MODES: Record<string, DeviceStatus<'mount'>['trackingMode']> = {
  Sidereal: 'sidereal',
  Lunar: 'lunar',
  Solar: 'solar',
  King: 'king',
  Custom: 'custom',
};

const GUIDER_STATES: Record<string, DeviceStatus<'guider'>['state']> = {
  Stopped: 'stopped',
  Selected: 'looping',
  Looping: 'looping',
  Calibrating: 'calibrating',
  Guiding: 'guiding',
  LostLock: 'starLost',
  Paused: 'paused',
};

const COVER_STATES: Record<string, DeviceStatus<'flatpanel'>['cover']> = {
  Open: 'open',
  Closed: 'closed',
  NeitherOpenNorClosed: 'moving',
  Error: 'error',
};

export function getCameraStatus(
  camera: DeviceInfo<'camera'>,
  now: Date,
): DeviceStatus<'camera'> {
  const canCool = camera.CanSetTemperature;
  const endTime = camera.IsExposing
    ? parseTimestamp(camera.ExposureEndTime)
    : null;
  const parseCameraSetting = (value: number | null) =>
    value === UNSUPPORTED_CAMERA_SETTING ? null : value;
  return {
    temperatureC: roundReading(camera.Temperature, 1),
    setPointC: canCool ? roundReading(camera.TemperatureSetPoint, 1) : null,
    coolerOn: camera.CoolerOn,
    coolerPowerPercent: canCool ? roundReading(camera.CoolerPower, 0) : null,
    canCool,
    exposing: camera.IsExposing,
    exposureRemainingSec:
      endTime && Math.max(0, (endTime.getTime() - now.getTime()) / SECOND_MS),
    gain: parseCameraSetting(camera.Gain),
    offset: parseCameraSetting(camera.Offset),
    binning: parsePositiveReading(camera.BinX),
  };
}

function getTimeToFlipSec(mount: DeviceInfo<'mount'>): number | null {
  const hours = mount.TimeToMeridianFlip;
  const isFlipAhead =
    mount.TrackingEnabled && hours !== null && hours < NO_FLIP_HOURS;
  return isFlipAhead ? Math.round(hours * 3600) : null;
}

export function getMountStatus(
  mount: DeviceInfo<'mount'>,
  now: Date,
  isFlipping: boolean,
): DeviceStatus<'mount'> {
  const position = getMountPosition(mount, now);
  return {
    raHours: position && wrapAngle(Number(position.raHours.toFixed(5)), 24),
    decDeg: position && roundReading(position.decDeg, 4),
    altDeg: roundReading(mount.Altitude, 1),
    azDeg: roundReading(mount.Azimuth, 1),
    tracking: mount.TrackingEnabled,
    trackingMode: TRACKING_MODES[mount.TrackingMode] ?? null,
    parked: mount.AtPark,
    pierSide: getPierSide(mount),
    slewing: isMountSlewing(mount),
    flipping: isFlipping,
    timeToFlipSec: getTimeToFlipSec(mount),
    canPark: mount.CanPark,
    canSetTracking: mount.CanSetTrackingEnabled,
  };
}

function getGuideSteps(graph: GuideGraph): DeviceStatus<'guider'>['steps'] {
  const arcsecPerPx = parsePositiveReading(graph.RMS?.Scale);
  const convertToArcsec = (distancePx: number | null) =>
    distancePx === null || arcsecPerPx === null
      ? null
      : roundReading(distancePx * arcsecPerPx, 2);
  return graph.GuideSteps.slice(-MAX_GUIDE_STEP_COUNT).map((step) => ({
    raArcsec: convertToArcsec(step.RADistanceRaw),
    decArcsec: convertToArcsec(step.DECDistanceRaw),
    dither: step.Dither !== null,
  }));
}

export function getGuiderStatus(
  { State, RMSError }: DeviceInfo<'guider'>,
  graph: GuideGraph | null,
): DeviceStatus<'guider'> {
  const getRms = (axis: 'Total' | 'RA' | 'Dec') =>
    roundReading(parsePositiveReading(RMSError?.[axis]?.Arcseconds), 2);
  return {
    state: GUIDER_STATES[State] ?? null,
    rmsTotalArcsec: getRms('Total'),
    rmsRaArcsec: getRms('RA'),
    rmsDecArcsec: getRms('Dec'),
    steps: graph ? getGuideSteps(graph) : [],
  };
}

export function getRotatorStatus(
  rotator: DeviceInfo<'rotator'>,
): DeviceStatus<'rotator'> {
  return {
    angleDeg: roundReading(rotator.Position, 2),
    mechanicalAngleDeg: roundReading(rotator.MechanicalPosition, 2),
    synced: rotator.Synced,
    moving: rotator.IsMoving,
  };
}

export function getFlatPanelStatus(
  panel: DeviceInfo<'flatpanel'>,
): DeviceStatus<'flatpanel'> {
  return {
    lightOn: panel.LightOn,
    brightness: panel.Brightness,
    minBrightness: panel.MinBrightness,
    maxBrightness: panel.MaxBrightness,
    cover: COVER_STATES[panel.CoverState] ?? null,
    canSwitchLight: panel.SupportsOnOff,
    canMoveCover: panel.SupportsOpenClose,
  };
}

export function getWeatherStatus(
  weather: DeviceInfo<'weather'>,
): DeviceStatus<'weather'> {
  return {
    cloudCoverPercent: roundReading(weather.CloudCover, 0),
    humidityPercent: roundReading(weather.Humidity, 0),
    temperatureC: roundReading(weather.Temperature, 1),
    dewPointC: roundReading(weather.DewPoint, 1),
    skyTemperatureC: roundReading(weather.SkyTemperature, 1),
    pressureHpa: roundReading(weather.Pressure, 0),
    windSpeedMps: roundReading(weather.WindSpeed, 1),
    windGustMps: roundReading(weather.WindGust, 1),
    skyQualityMag: roundReading(weather.SkyQuality, 2),
  };
}
