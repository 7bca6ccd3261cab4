import type { DateTime } from 'luxon';
import createLimiter, { type LimitFunction } from 'p-limit';

import type { Rig } from '../rig.ts';
import { formatTimestamp } from '../time/rig-time.ts';
import { interpolateValue, waitSimulatedTime } from '../time/simulated-time.ts';

export const DEFAULT_GAIN = 100;
export const DEFAULT_OFFSET = 50;
export const ELECTRONS_PER_ADU = 1;
export const READOUT_MODE = 'Default';

const UNCOOLED_TEMPERATURE_C = 8;
const MIN_RAMP_DURATION_SEC = 60;
const COOLER_PERCENT_PER_C = 2.4;

export interface CameraState {
  temperatureC: number;
  setPointC: number;
  isCoolerOn: boolean;
  isExposing: boolean;
  exposureEndsAt: DateTime;
  queueSave: LimitFunction;
}

export function createCameraState(startedAt: DateTime): CameraState {
  return {
    temperatureC: UNCOOLED_TEMPERATURE_C,
    setPointC: UNCOOLED_TEMPERATURE_C,
    isCoolerOn: false,
    isExposing: false,
    exposureEndsAt: startedAt,
    queueSave: createLimiter(1),
  };
}

async function rampTemperature(
  rig: Rig,
  targetC: number,
  durationMin: number,
  signal: AbortSignal,
): Promise<void> {
  const { camera } = rig;
  const startC = camera.temperatureC;
  camera.setPointC = targetC;
  await waitSimulatedTime(
    rig,
    Math.max(durationMin * 60, MIN_RAMP_DURATION_SEC),
    signal,
    (fraction) => {
      camera.temperatureC =
        Math.round(interpolateValue(startC, targetC, fraction) * 10) / 10;
    },
  );
}

export async function coolSensor(
  rig: Rig,
  targetC: number,
  durationMin: number,
  signal: AbortSignal,
): Promise<void> {
  rig.camera.isCoolerOn = true;
  await rampTemperature(rig, targetC, durationMin, signal);
}

export async function warmSensor(
  rig: Rig,
  durationMin: number,
  signal: AbortSignal,
): Promise<void> {
  await rampTemperature(rig, UNCOOLED_TEMPERATURE_C, durationMin, signal);
  rig.camera.isCoolerOn = false;
}

export function buildCoolerInfo({ camera, settings }: Rig) {
  if (!settings.equipment.hasCooler) {
    return {
      CanSetTemperature: false,
      CoolerOn: false,
      Temperature: NaN,
      TemperatureSetPoint: NaN,
      CoolerPower: NaN,
    };
  }
  const powerPercent = Math.round(
    (UNCOOLED_TEMPERATURE_C - camera.temperatureC) * COOLER_PERCENT_PER_C,
  );
  return {
    CanSetTemperature: true,
    CoolerOn: camera.isCoolerOn,
    Temperature: camera.temperatureC,
    TemperatureSetPoint: camera.setPointC,
    CoolerPower: Math.min(Math.max(powerPercent, 0), 100),
  };
}

export function buildBinningMode(binning: number) {
  return { Name: `${binning}x${binning}`, X: binning, Y: binning };
}

export function buildCameraInfo(rig: Rig) {
  const { camera } = rig;
  const { equipment } = rig.settings;
  return {
    ...buildCoolerInfo(rig),
    Name: equipment.cameraName,
    // N.I.N.A. reports 0 here whatever the set point is.
    TargetTemp: 0,
    AtTargetTemp: camera.temperatureC === camera.setPointC,
    IsExposing: camera.isExposing,
    ExposureEndTime: formatTimestamp(camera.exposureEndsAt),
    CameraState: camera.isExposing ? 'Exposing' : 'Idle',
    XSize: equipment.sensorWidthPx,
    YSize: equipment.sensorHeightPx,
    PixelSize: equipment.pixelSizeUm,
    SensorType: equipment.bayerPattern ?? 'Monochrome',
    BayerOffsetX: 0,
    BayerOffsetY: 0,
    BitDepth: 16,
    BinX: 1,
    BinY: 1,
    BinningModes: [1, 2].map(buildBinningMode),
    CanGetGain: true,
    CanSetGain: true,
    Gain: DEFAULT_GAIN,
    DefaultGain: DEFAULT_GAIN,
    GainMin: 0,
    GainMax: 500,
    Gains: [],
    ElectronsPerADU: ELECTRONS_PER_ADU,
    CanSetOffset: true,
    Offset: DEFAULT_OFFSET,
    DefaultOffset: DEFAULT_OFFSET,
    OffsetMin: 0,
    OffsetMax: 200,
    ReadoutModes: [READOUT_MODE],
    ReadoutMode: 0,
    ExposureMin: 0.0001,
    ExposureMax: 3600,
    HasShutter: false,
  };
}
