import { clampValue } from '@/helpers/clamp-value';

/** Keeps a value that is a multiple of the step from being rounded outwards by floating-point error. */
const ROUNDING_TOLERANCE = 1e-9;
const STEPS_PER_DECADE = 5;

export interface PlotSize {
  width: number;
  height: number;
}

export interface AxisRange {
  min: number;
  max: number;
}

/** The position of `value` on the axis, from 0 to 1; the centre when the range is empty. */
export const getAxisFraction = (value: number, { min, max }: AxisRange) =>
  max > min ? clampValue((value - min) / (max - min), 0, 1) : 0.5;

export const getPlotY = (
  value: number,
  range: AxisRange,
  { height }: PlotSize,
) => (1 - getAxisFraction(value, range)) * height;

/** A range with round limits, at least `minStep` apart, around `values`, which must not be empty. */
export const computeAxisRange = (
  values: number[],
  minStep: number,
): AxisRange => {
  const lowest = values.reduce((first, second) => Math.min(first, second));
  const highest = values.reduce((first, second) => Math.max(first, second));
  const step = Math.max(
    minStep,
    10 ** Math.floor(Math.log10(highest - lowest)) / STEPS_PER_DECADE,
  );
  const min = Math.floor(lowest / step + ROUNDING_TOLERANCE) * step;
  const max = Math.ceil(highest / step - ROUNDING_TOLERANCE) * step;
  if (max > min) return { min, max };
  return { min: min === 0 ? 0 : min - step, max: max + step };
};
