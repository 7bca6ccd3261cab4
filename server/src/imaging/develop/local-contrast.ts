import type { Plane } from '../frame.types.ts';
import { subtractMesh } from '../mesh.ts';
import { measureStarlessMesh } from './measure-plane.ts';
import { computeSmoothstep } from './pixel-math.ts';
import { blurPlane } from './plane-filters.ts';
import { SKY_BRIGHTNESS } from './tone-curve.ts';

const STRUCTURE_SCALE_COUNT = 1;
const SURROUND_SCALE_COUNT = 4;
const CONTRAST_STRENGTH = 2.5;
/** Display value above which an object gets the full effect. */
const OBJECT_BRIGHTNESS = 0.2;

/**
 * Strengthens medium-sized structure in a stretched plane. The structure is measured without
 * stars and its effect vanishes at the sky level and at white, so nothing rings or clips.
 */
export function enhanceLocalContrast(plane: Plane): void {
  const starless = measureStarlessMesh(plane);
  const structure = blurPlane(starless, STRUCTURE_SCALE_COUNT).pixels;
  const surround = blurPlane(starless, SURROUND_SCALE_COUNT).pixels;
  const deficits = structure.map(
    (value, cell) =>
      (surround[cell]! - value) *
      computeSmoothstep(value, SKY_BRIGHTNESS, OBJECT_BRIGHTNESS),
  );
  const { pixels } = plane;
  const contrasts = new Float32Array(pixels.length);
  subtractMesh(
    { ...plane, pixels: contrasts },
    { ...starless, pixels: deficits },
  );
  for (let index = 0; index < pixels.length; index++) {
    const value = pixels[index]!;
    if (value > SKY_BRIGHTNESS) {
      const gain = CONTRAST_STRENGTH * contrasts[index]!;
      pixels[index] =
        value +
        (gain / (1 + Math.abs(gain))) * (value - SKY_BRIGHTNESS) * (1 - value);
    }
  }
}
