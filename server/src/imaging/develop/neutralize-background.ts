import { averagePixels } from '../pixel-math.ts';
import { computeMedian, computeQuantile } from '../statistics.ts';
import { listPlanes } from './composite.ts';
import type { Composite } from './develop.types.ts';
import { measureSkyMesh } from './measure-plane.ts';
import { blurPlane } from './plane-filters.ts';

/** The darkest share of the field counts as sky, which also holds where a nebula fills it. */
const SKY_AREA_SHARE = 0.2;

/** Subtracts from each band its level in the same sky cells, so that the sky is 0 in all. */
export function neutralizeBackground(composite: Composite): void {
  const planes = listPlanes(composite);
  const meshes = planes.map(measureSkyMesh);
  const brightness = blurPlane(
    {
      ...meshes[0]!,
      pixels: averagePixels(meshes.map(({ pixels }) => pixels)),
    },
    1,
  ).pixels;
  const maxSkyBrightness = computeQuantile(brightness, SKY_AREA_SHARE);
  planes.forEach(({ pixels }, index) => {
    const skyCells = meshes[index]!.pixels.filter(
      (_, cell) => brightness[cell]! <= maxSkyBrightness,
    );
    subtractLevel(pixels, computeMedian(skyCells));
  });
}

function subtractLevel(pixels: Float32Array, level: number): void {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index]! -= level;
  }
}
