import type { Plane } from '../frame.types.ts';
import { subtractMesh } from '../mesh.ts';
import { subtractPixels } from '../pixel-math.ts';
import { computeRobustSigma } from '../statistics.ts';
import { listPlanes } from './composite.ts';
import type { Composite } from './develop.types.ts';
import type { SkyMesh } from './fit-sky-surface.ts';
import { measureNoise, measureSkyMesh } from './measure-plane.ts';
import { blurPlane } from './plane-filters.ts';
import { modelSky } from './sky-model.ts';

/** Bounds of a cell's noise, as shares of the pixel noise. */
const MIN_CELL_NOISE_SHARE = 0.05;
const MAX_CELL_NOISE_SHARE = 0.25;
/** Share of white noise that remains once one blur scale is subtracted. */
const HIGH_PASS_NOISE_GAIN = 0.8;

/** Subtracts light pollution, residual vignetting and amplifier glow from each band. */
export function removeGradient(composite: Composite): void {
  const planes = listPlanes(composite);
  const meshes = planes.map(measureMeshWithNoise);
  modelSky(meshes).forEach((pixels, index) =>
    subtractMesh(planes[index]!, { ...meshes[index]!, pixels }),
  );
}

/** Faint stars and correlated pixels add to a cell's noise, so it is measured between cells. */
function measureMeshWithNoise(plane: Plane): SkyMesh {
  const mesh = measureSkyMesh(plane);
  const pixelNoise = measureNoise(plane);
  const sigma = computeRobustSigma(
    subtractPixels(mesh.pixels, blurPlane(mesh, 1).pixels),
  );
  const noiseShare = sigma / HIGH_PASS_NOISE_GAIN / pixelNoise;
  return {
    ...mesh,
    cellNoise:
      pixelNoise *
      Math.min(
        MAX_CELL_NOISE_SHARE,
        Math.max(MIN_CELL_NOISE_SHARE, noiseShare),
      ),
  };
}
