import type { SequenceInput } from '../../src/sequences/sequences.schemas.ts';
import { DEFAULT_GAIN } from '../simulator/devices/camera.ts';
import type { ExposurePlan } from '../simulator/simulator.types.ts';
import { EXPOSURE_SEC } from './schedule.ts';
import type { Showpiece } from './showpieces.ts';

export const COOLING_TEMP_C = -10;

/** Every target has the same rotation, so that one set of flats matches all of them. */
export const ROTATION_DEG = 325;

export function listExposures(
  { filters }: Showpiece,
  framesPerFilter: number,
): ExposurePlan[] {
  return filters.map((filter) => ({
    filter,
    exposureSec: EXPOSURE_SEC,
    count: framesPerFilter,
  }));
}

export function formatSequenceName({ name, palette }: Showpiece): string {
  return `${name} ${palette}`;
}

export function buildSequence(
  target: Showpiece,
  exposures: ExposurePlan[],
): SequenceInput {
  return {
    name: formatSequenceName(target),
    state: 'ready',
    targets: [
      {
        objectId: target.id,
        name: target.name,
        centerRa: target.raHours,
        centerDec: target.decDeg,
        rotationDeg: ROTATION_DEG,
        exposures: exposures.map(({ filter, exposureSec, count }) => ({
          filter,
          exposureSec,
          count,
          gain: DEFAULT_GAIN,
        })),
      },
    ],
    options: {
      coolingTempC: COOLING_TEMP_C,
      ditherEveryFrames: 1,
      autofocus: true,
      minAltitudeDeg: 15,
      endTime: null,
    },
  };
}
