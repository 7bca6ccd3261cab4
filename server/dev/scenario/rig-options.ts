import { DEFAULT_TIMINGS } from '../../src/connector/timings.ts';
import type { DevSettings } from '../dev-settings.ts';
import type { RigOptions } from '../simulated-rig.ts';
import { DEFAULT_DEVICES } from '../simulator/default-settings.ts';
import { buildSequenceFile } from '../simulator/sequence-file/build-sequence-file.ts';
import type { Schedule } from './schedule.ts';
import { listExposures } from './sequences.ts';
import type { Showpiece } from './showpieces.ts';

/** Simulated seconds per real second: the idle scenario's sequence takes about a minute. */
const IDLE_TIME_SCALE = 120;

const SAVED_SEQUENCE_COUNT = 2;
const SAVED_FRAMES_PER_FILTER = 3;

/** An APS-C field of 2.5° × 1.7°, with few pixels so that the seeding is quick. */
const EQUIPMENT: RigOptions['equipment'] = {
  devices: [...DEFAULT_DEVICES, 'weather', 'safetymonitor'],
  sensorWidthPx: 1170,
  sensorHeightPx: 780,
  pixelSizeUm: 20,
  focalLengthMm: 530,
};

const HORIZON_ALTITUDES_DEG = [14, 12, 8, 6, 9, 5, 4, 7, 11, 9, 12, 15];

function buildSavedSequence(target: Showpiece): [name: string, text: string] {
  const { name, raHours, decDeg } = target;
  const exposures = listExposures(target, SAVED_FRAMES_PER_FILTER);
  return [
    `${name} first look`,
    buildSequenceFile({ targetName: name, raHours, decDeg, exposures }),
  ];
}

function createSeedingOptions(spareTargets: Showpiece[]): RigOptions {
  return {
    savedSequences: Object.fromEntries(
      spareTargets.slice(-SAVED_SEQUENCE_COUNT).map(buildSavedSequence),
    ),
    timeScale: Infinity,
  };
}

export function createRigOptions(
  settings: DevSettings,
  { site, spareTargets }: Schedule,
): RigOptions {
  return {
    site,
    horizon: HORIZON_ALTITUDES_DEG.map((altitudeDeg, index) => ({
      azimuthDeg: (360 * index) / HORIZON_ALTITUDES_DEG.length,
      altitudeDeg,
    })),
    equipment: EQUIPMENT,
    port: settings.simulatorPort,
    framesDirectory: settings.framesDirectory,
    photographDirectory: settings.server.skyImageDirectory,
    // The stack may run for longer than the site's night, and a sent sequence should still capture.
    ignoresSkyConditions: true,
    ...(settings.scenario === 'full'
      ? createSeedingOptions(spareTargets)
      : { timeScale: IDLE_TIME_SCALE, timings: DEFAULT_TIMINGS }),
  };
}
