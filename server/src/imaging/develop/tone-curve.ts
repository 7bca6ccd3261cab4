import type { Plane } from '../frame.types.ts';
import { averagePixels, findMaximum } from '../pixel-math.ts';
import { computeQuantile } from '../statistics.ts';
import { measureStarlessMesh } from './measure-plane.ts';

/** Display value of the sky: dark, with room for its noise below. */
export const SKY_BRIGHTNESS = 0.08;

/** Upper limits of the display value at quantiles of the starless image. */
const BRIGHTNESS_LIMITS = [
  { quantile: 0.5, maxBrightness: 0.22 },
  { quantile: 0.9, maxBrightness: 0.48 },
  { quantile: 1, maxBrightness: 0.95 },
];
/** The same limit among the cells of objects, for a galaxy too small to move the others. */
const OBJECT_BRIGHTNESS_LIMIT = { quantile: 0.75, maxBrightness: 0.48 };
const MIN_OBJECT_SIGMA = 2;
/** The brightest extended object stays below this, if a softer shoulder can achieve it. */
const HIGHLIGHT_BRIGHTNESS = 0.86;
/** 1 is the midtones transfer function; toward 0 the curve becomes logarithmic. */
const SHOULDERS = [0.7, 0.5, 0.35, 0.2, 0.1];
const SLOPE_REDUCTION_FACTOR = 0.95;
/** An image without stars or objects is not stretched to white. */
const MIN_WHITE_SIGMA = 100;
/** Values this many pedestals below the sky are black. */
const SHADOW_DEPTH = 6;
const TABLE_INTERVAL_COUNT = 16_384;

export interface StretchStrength {
  /** Standard deviation of the stretched sky, as a share of white. */
  displayNoise: number;
  /** Signal well above the sky is stretched this many times more than the sky's noise. */
  objectGain: number;
}

/** Maps linear values, with the sky at 0, to display values from 0 to 1. */
interface ToneCurve {
  /** Derivative at the sky level, before normalization to `whiteLevel`. */
  slope: number;
  objectGain: number;
  shoulder: number;
  whiteLevel: number;
}

/**
 * Chooses the strongest stretch that shows `noise` at no more than `displayNoise`, keeps a
 * field of nebulosity dark, and leaves detail in the brightest object.
 */
export function fitToneCurve(
  planes: Plane[],
  noise: number,
  { displayNoise, objectGain }: StretchStrength,
): ToneCurve {
  const starless = averagePixels(
    planes.map((plane) => measureStarlessMesh(plane).pixels),
  );
  const whiteLevel = Math.max(
    MIN_WHITE_SIGMA * noise,
    ...planes.map(({ pixels }) => findMaximum(pixels)),
  );
  const limits = listLevelLimits(starless, noise);
  const curves = SHOULDERS.map((shoulder) => {
    const curve = {
      slope: displayNoise / noise,
      objectGain,
      shoulder,
      whiteLevel,
    };
    while (
      curve.slope * whiteLevel > 1 &&
      limits.some(
        ({ level, maxBrightness }) =>
          evaluateCurve(curve, level) > maxBrightness,
      )
    ) {
      curve.slope *= SLOPE_REDUCTION_FACTOR;
    }
    return curve;
  });
  const highlightLevel = findMaximum(starless);
  return (
    curves.find(
      (curve) => evaluateCurve(curve, highlightLevel) <= HIGHLIGHT_BRIGHTNESS,
    ) ?? curves.at(-1)!
  );
}

function listLevelLimits(
  starless: Float32Array,
  noise: number,
): { level: number; maxBrightness: number }[] {
  const objectCells = starless.filter(
    (level) => level > MIN_OBJECT_SIGMA * noise,
  );
  return [
    ...BRIGHTNESS_LIMITS.map((limit) => ({ ...limit, cells: starless })),
    { ...OBJECT_BRIGHTNESS_LIMIT, cells: objectCells },
  ]
    .filter(({ cells }) => cells.length > 0)
    .map(({ cells, quantile, maxBrightness }) => ({
      level: computeQuantile(cells, quantile),
      maxBrightness,
    }));
}

/** The linear value that the sky would have if the curve were a straight line through black. */
export function getPedestal({ slope }: ToneCurve): number {
  return SKY_BRIGHTNESS / slope;
}

/** Applies `curve` in place, through a table whose square-root spacing resolves the shadows. */
export function applyToneCurve(pixels: Float32Array, curve: ToneCurve): void {
  const blackLevel = -SHADOW_DEPTH * getPedestal(curve);
  const range = curve.whiteLevel - blackLevel;
  const table = Float32Array.from(
    { length: TABLE_INTERVAL_COUNT + 2 },
    (_, index) =>
      Math.min(
        1,
        evaluateCurve(
          curve,
          blackLevel + range * (index / TABLE_INTERVAL_COUNT) ** 2,
        ),
      ),
  );
  const inverseRange = 1 / range;
  for (let index = 0; index < pixels.length; index++) {
    let share = (pixels[index]! - blackLevel) * inverseRange;
    if (share < 0) share = 0;
    if (share > 1) share = 1;
    const position = Math.sqrt(share) * TABLE_INTERVAL_COUNT;
    const entry = position | 0;
    pixels[index] =
      table[entry]! + (table[entry + 1]! - table[entry]!) * (position - entry);
  }
}

/** A generalized hyperbolic stretch above the sky, and an exponential toe that never clips below. */
function evaluateCurve(curve: ToneCurve, value: number): number {
  if (value <= 0) {
    return SKY_BRIGHTNESS * Math.exp(value / getPedestal(curve));
  }
  return (
    SKY_BRIGHTNESS +
    ((1 - SKY_BRIGHTNESS) * compressSignal(curve, value)) /
      compressSignal(curve, curve.whiteLevel)
  );
}

function compressSignal(
  { slope, objectGain, shoulder }: ToneCurve,
  value: number,
): number {
  const signal = slope * value;
  const gain = 1 + ((objectGain - 1) * signal) / (signal + SKY_BRIGHTNESS);
  return (
    1 - (1 + (gain * signal) / (shoulder * (1 - SKY_BRIGHTNESS))) ** -shoulder
  );
}
