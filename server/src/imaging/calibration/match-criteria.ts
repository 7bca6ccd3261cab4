import { getFilterKey } from '../filter-key.ts';
import type { FrameHeader, FrameType } from '../frame.types.ts';

export type CalibrationType = Exclude<FrameType, 'light'>;

interface Criterion {
  readValue: (header: Partial<FrameHeader>) => unknown;
  /** Returns a user-facing description of the difference, or null when the frames agree. */
  compareFrames: (
    candidate: FrameHeader,
    target: Partial<FrameHeader>,
  ) => string | null;
}

const EXPOSURE_TOLERANCE_RATIO = 0.02;
const TEMPERATURE_TOLERANCE_C = 2.5;
const ROTATOR_TOLERANCE_DEG = 1;

interface CriterionDefinition<Value> {
  label: string;
  readValue: (header: Partial<FrameHeader>) => Value | null | undefined;
  isMatch?: (actual: Value, expected: Value) => boolean;
  formatValue?: (value: Value) => string;
}

function defineCriterion<Value>({
  label,
  readValue,
  isMatch = (actual, expected) => actual === expected,
  formatValue = String,
}: CriterionDefinition<Value>): Criterion {
  return {
    readValue,
    compareFrames: (candidate, target) => {
      const actual = readValue(candidate) ?? null;
      const expected = readValue(target) ?? null;
      if (actual === null || expected === null || isMatch(actual, expected))
        return null;
      return `${label} ${formatValue(actual)} instead of ${formatValue(expected)}`;
    },
  };
}

function isSameName(actual: string, expected: string): boolean {
  return actual.trim().toLowerCase() === expected.trim().toLowerCase();
}

export const CAMERA_CRITERION = defineCriterion({
  label: 'camera',
  readValue: (header) => header.cameraName,
  isMatch: isSameName,
});

const SENSOR_CRITERIA = [
  CAMERA_CRITERION,
  defineCriterion({
    label: 'size',
    readValue: ({ width, height }) =>
      width && height ? `${width} × ${height}` : null,
  }),
  defineCriterion({
    label: 'channel count',
    readValue: (header) => header.channelCount,
  }),
  defineCriterion({ label: 'binning', readValue: (header) => header.binning }),
];

const BIAS_CRITERIA = [
  ...SENSOR_CRITERIA,
  defineCriterion({ label: 'gain', readValue: (header) => header.gain }),
  defineCriterion({ label: 'offset', readValue: (header) => header.offset }),
  defineCriterion({
    label: 'readout mode',
    readValue: (header) => header.readoutMode,
    isMatch: isSameName,
  }),
];

const CRITERIA: Record<CalibrationType, Criterion[]> = {
  bias: BIAS_CRITERIA,
  dark: [
    ...BIAS_CRITERIA,
    defineCriterion({
      label: 'exposure',
      readValue: (header) => header.exposureSec,
      isMatch: (actual, expected) =>
        Math.abs(actual - expected) <= EXPOSURE_TOLERANCE_RATIO * expected,
      formatValue: (exposureSec) => `${exposureSec} s`,
    }),
    defineCriterion({
      label: 'temperature',
      readValue: (header) => header.sensorTempC,
      // Rounding lets lights whose temperature drifts by tenths of a degree share one master.
      isMatch: (actual, expected) =>
        Math.abs(actual - Math.round(expected)) <= TEMPERATURE_TOLERANCE_C,
      formatValue: (temperatureC) => `${Math.round(temperatureC)} °C`,
    }),
  ],
  flat: [
    ...SENSOR_CRITERIA,
    defineCriterion({
      label: 'filter',
      readValue: (header) => header.filter,
      isMatch: (actual, expected) =>
        getFilterKey(actual) === getFilterKey(expected),
    }),
    defineCriterion({
      label: 'rotator position',
      readValue: (header) => header.rotatorDeg,
      isMatch: (actual, expected) => {
        const differenceDeg = Math.abs(actual - expected) % 360;
        return (
          Math.min(differenceDeg, 360 - differenceDeg) <= ROTATOR_TOLERANCE_DEG
        );
      },
      formatValue: (rotatorDeg) => `${rotatorDeg.toFixed(1)}°`,
    }),
  ],
};

/** The user-facing reasons why `candidate` cannot calibrate `target`. An absent keyword gives none. */
export function listMismatches(
  type: CalibrationType,
  candidate: FrameHeader,
  target: Partial<FrameHeader>,
): string[] {
  return CRITERIA[type]
    .map(({ compareFrames }) => compareFrames(candidate, target))
    .filter((mismatch) => mismatch !== null);
}

/** Targets with equal keys have the same mismatches with every candidate of `type`. */
export function getCriteriaKey(
  type: CalibrationType,
  target: Partial<FrameHeader>,
): string {
  return JSON.stringify(
    CRITERIA[type].map(({ readValue }) => readValue(target)),
  );
}
