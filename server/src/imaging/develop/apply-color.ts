import { computeSmoothstep } from '../../math/interpolation.ts';
import type { ColorPixels } from './composite.ts';
import { SKY_BRIGHTNESS } from './tone-curve.ts';

/** Display values between which saturation moves from the sky's to the objects' to the cores'. */
const OBJECT_BRIGHTNESS = 0.18;
const CORE_START_BRIGHTNESS = 0.3;
const CORE_BRIGHTNESS = 0.95;
/** Chroma approaches, and never exceeds, this share of the distance to black. */
const MAX_SATURATION = 0.62;

/** Factors on the linear color ratios. */
export interface Saturation {
  sky: number;
  objects: number;
  cores: number;
}

/**
 * Replaces linear `colors` with display values that have the stretched `luminance` and the
 * linear color ratios, so that stars and bright nebulae keep their hue.
 */
export function applyColorRatios(
  [red, green, blue]: ColorPixels,
  luminance: Float32Array,
  pedestal: number,
  saturation: Saturation,
): void {
  for (let index = 0; index < luminance.length; index++) {
    const brightness = luminance[index]!;
    const mean = (red[index]! + green[index]! + blue[index]!) / 3;
    const redChroma = red[index]! - mean;
    const greenChroma = green[index]! - mean;
    const blueChroma = blue[index]! - mean;
    const ratioGain =
      getSaturation(brightness, saturation) / (Math.max(0, mean) + pedestal);

    const shadowLoad =
      (ratioGain * Math.min(redChroma, greenChroma, blueChroma)) /
      MAX_SATURATION;
    const gain =
      (brightness * ratioGain) / Math.sqrt(1 + shadowLoad * shadowLoad);
    // A color that would exceed white is darkened instead of clipped.
    const excess = gain * Math.max(redChroma, greenChroma, blueChroma);
    const headroom = 1 - brightness + Number.EPSILON;
    const base =
      brightness -
      excess +
      (excess * headroom) / Math.sqrt(excess * excess + headroom * headroom);

    red[index] = base + gain * redChroma;
    green[index] = base + gain * greenChroma;
    blue[index] = base + gain * blueChroma;
  }
}

/** Nothing in the sky is green: limits green to the larger of red and blue, which spares teal. */
export function removeGreenCast([red, green, blue]: ColorPixels): void {
  for (let index = 0; index < green.length; index++) {
    green[index] = Math.min(green[index]!, Math.max(red[index]!, blue[index]!));
  }
}

function getSaturation(
  brightness: number,
  { sky, objects, cores }: Saturation,
): number {
  return brightness < CORE_START_BRIGHTNESS
    ? sky +
        (objects - sky) *
          computeSmoothstep(brightness, SKY_BRIGHTNESS, OBJECT_BRIGHTNESS)
    : objects +
        (cores - objects) *
          computeSmoothstep(brightness, CORE_START_BRIGHTNESS, CORE_BRIGHTNESS);
}
