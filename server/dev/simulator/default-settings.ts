import { systemClock } from '../../src/rig-protocol/clock.ts';
import type {
  DeviceKind,
  EquipmentSettings,
  SimulatorOptions,
  SimulatorSettings,
} from './simulator.types.ts';

export const NINA_VERSION = '3.2.0.9001';
export const POLAR_ALIGNMENT_PLUGIN = 'Three Point Polar Alignment';
export const TELESCOPE_NAME = 'Simulated refractor';
export const FOCAL_RATIO = 5;

export const DEFAULT_DEVICES: DeviceKind[] = [
  'camera',
  'mount',
  'focuser',
  'filterwheel',
  'guider',
  'rotator',
  'flatdevice',
];

export const DEFAULT_EQUIPMENT: EquipmentSettings = {
  devices: DEFAULT_DEVICES,
  cameraName: 'Simulated camera',
  sensorWidthPx: 320,
  sensorHeightPx: 240,
  pixelSizeUm: 15,
  bayerPattern: null,
  hasCooler: true,
  focalLengthMm: 400,
  filters: ['L', 'R', 'G', 'B', 'Ha', 'OIII', 'SII'],
  mountEpoch: 'JNOW',
  canPark: true,
  startsParked: false,
  hasFlatCover: true,
};

export function applyDefaultSettings(
  options: SimulatorOptions,
): SimulatorSettings {
  return {
    imageFileExtension: '.fits',
    port: 0,
    clock: systemClock,
    timeScale: 1000,
    site: { latitudeDeg: 48, longitudeDeg: 11, elevationM: 600 },
    horizon: [],
    framesDirectory: null,
    photographDirectory: null,
    savedSequences: {},
    plugins: ['Advanced API', POLAR_ALIGNMENT_PLUGIN],
    pluginVersion: '2.2.15.2',
    locale: 'en',
    skipsWaits: true,
    ignoresSkyConditions: false,
    devicePollingIntervalMs: 0,
    onExposureEnd: () => undefined,
    ...options,
    equipment: { ...DEFAULT_EQUIPMENT, ...options.equipment },
  };
}
