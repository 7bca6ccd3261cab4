import { computeSmoothstep } from '../../math/interpolation.ts';
import type { Plane } from '../frame.types.ts';
import { subtractStarless } from './measure-plane.ts';
import { SKY_BRIGHTNESS } from './tone-curve.ts';

const SURROUND_SCALE_COUNT = 3;
const CONTRAST_STRENGTH = 4;
/** Detail far above this display difference is a star, and gains little. */
const MAX_DETAIL = 0.16;
/** Display value of a surround that gets the full effect. */
const OBJECT_BRIGHTNESS = 0.22;

/**
 * Strengthens structure in the objects of a stretched plane. Each pixel is compared with a
 * starless surround, so stars get no dark rings; the effect vanishes at the sky and at white.
 */
export function enhanceLocalContrast(plane: Plane): void {
  const { pixels } = plane;
  const details = subtractStarless(plane, SURROUND_SCALE_COUNT);
  for (let index = 0; index < pixels.length; index++) {
    const value = pixels[index]!;
    const detail = details[index]!;
    const objectWeight = computeSmoothstep(
      value - detail,
      SKY_BRIGHTNESS,
      OBJECT_BRIGHTNESS,
    );
    const midtoneWeight = Math.max(0, value - SKY_BRIGHTNESS) * (1 - value);
    const limitedDetail =
      detail / (1 + (detail * detail) / (MAX_DETAIL * MAX_DETAIL));
    pixels[index] =
      value + CONTRAST_STRENGTH * objectWeight * midtoneWeight * limitedDetail;
  }
}
