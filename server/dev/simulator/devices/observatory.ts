import type { DateTime } from 'luxon';

import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { getRigTime } from '../time/rig-time.ts';
import { isConnected } from './connection.ts';

const MEAN_TEMPERATURE_C = 8;
const TEMPERATURE_AMPLITUDE_C = 4;
const WARMEST_HOUR = 17;
const CLEAR_SKY_COOLING_C = 28;
const MIN_TRANSPARENCY_FOR_STARS = 0.05;

export interface DomeState {
  isShutterOpen: boolean;
  isParked: boolean;
  isFollowing: boolean;
}

/** Falls through the night, which makes the focus drift. */
export function getAirTemperatureC(localTime: DateTime): number {
  const phaseRad =
    ((localTime.hour + localTime.minute / 60 - WARMEST_HOUR) / 24) *
    2 *
    Math.PI;
  return (
    Math.round(
      (MEAN_TEMPERATURE_C + TEMPERATURE_AMPLITUDE_C * Math.cos(phaseRad)) * 10,
    ) / 10
  );
}

export function areStarsVisible(rig: Rig): boolean {
  return rig.sky.transparency >= MIN_TRANSPARENCY_FOR_STARS;
}

export function setSafety(rig: Rig, isSafe: boolean): void {
  const hasChanged = rig.isSafe !== isSafe;
  rig.isSafe = isSafe;
  if (hasChanged && isConnected(rig, 'safetymonitor'))
    emitEvent(rig, 'SAFETY-CHANGED', { IsSafe: isSafe });
}

export function buildWeatherInfo(rig: Rig) {
  const temperatureC = getAirTemperatureC(getRigTime(rig));
  return {
    Name: 'Simulated weather station',
    AveragePeriod: 0,
    CloudCover: Math.round((1 - rig.sky.transparency) * 100),
    DewPoint: -1.5,
    Humidity: 54,
    Pressure: 948.2,
    RainRate: 0,
    SkyBrightness: NaN,
    SkyQuality: NaN,
    SkyTemperature: Math.round(
      temperatureC - CLEAR_SKY_COOLING_C * rig.sky.transparency,
    ),
    StarFWHM: NaN,
    Temperature: temperatureC,
    WindDirection: 250,
    WindGust: 2.6,
    WindSpeed: 1.2,
  };
}

export function buildDomeInfo({ dome }: Rig) {
  return {
    Name: 'Simulated dome',
    ShutterStatus: dome.isShutterOpen ? 'ShutterOpen' : 'ShutterClosed',
    IsFollowing: dome.isFollowing,
    AtPark: dome.isParked,
    Slewing: false,
    Azimuth: 180,
    CanSetShutter: true,
    CanPark: true,
    CanFindHome: true,
  };
}
