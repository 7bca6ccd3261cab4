import type { Plane } from '../frame.types.ts';
import { subtractMesh } from '../mesh.ts';
import { computeQuantile, computeRobustStatistics } from '../statistics.ts';
import { listPlanes } from './composite.ts';
import type { Composite } from './develop.types.ts';
import { fitSkySurface, type SkyMesh } from './fit-sky-surface.ts';
import { measureNoise, measureSkyMesh } from './measure-plane.ts';
import { averagePixels } from './pixel-math.ts';
import { blurPlane, dilateMesh, filterMeshMedian } from './plane-filters.ts';

/** The more of the field objects cover, the stiffer the surface, so that it cannot absorb them. */
const DEGREES_BY_OBJECT_SHARE = [
  { maxObjectShare: 0.12, degree: 12 },
  { maxObjectShare: 0.3, degree: 4 },
];
const DETECTION_DEGREE = 8;
const VIGNETTING_DEGREE = 2;
const OBJECT_THRESHOLD_SIGMA = 2;
/** A strong, irregular gradient leaves residuals of this share of its range; they are no objects. */
const FIT_ERROR_SHARE = 0.1;
/** In a field full of nebulosity, a degree must shrink the dark cells' spread to this share. */
const MAX_SPREAD_RATIO = 0.35;
/** Bounds of a cell's noise, as shares of the pixel noise. */
const MIN_CELL_NOISE_SHARE = 0.05;
const MAX_CELL_NOISE_SHARE = 0.25;

type QuantileRange = [lower: number, upper: number];
const ALL_CELLS: QuantileRange = [0.02, 0.98];
const DARK_CELLS: QuantileRange = [0.03, 0.3];

/** Subtracts a model of the sky from each band. An object in any band is spared in all. */
export function removeGradient(composite: Composite): void {
  const planes = listPlanes(composite);
  const meshes = planes.map(measureMeshWithNoise);
  const objects = {
    ...meshes[0]!,
    pixels: averagePixels(meshes.map(detectObjectCells)),
  };
  const objectShare =
    objects.pixels.filter((value) => value > 0).length / objects.pixels.length;
  const model = DEGREES_BY_OBJECT_SHARE.find(
    ({ maxObjectShare }) => objectShare < maxObjectShare,
  );
  const degree = model?.degree ?? selectStiffDegree(meshes);
  const objectMask = model && dilateMesh(objects).pixels;
  meshes.forEach((mesh, index) => {
    subtractMesh(planes[index]!, {
      ...mesh,
      pixels: fitSkySurface(mesh, degree, objectMask),
    });
  });
}

/** Faint stars and correlated pixels add to a cell's noise, so it is measured between cells. */
function measureMeshWithNoise(plane: Plane): SkyMesh {
  const mesh = measureSkyMesh(plane);
  const pixelNoise = measureNoise(plane);
  const { sigma } = computeRobustStatistics(
    subtractCells(mesh.pixels, blurPlane(mesh, 1).pixels),
  );
  const noiseShare = Math.min(
    MAX_CELL_NOISE_SHARE,
    Math.max(MIN_CELL_NOISE_SHARE, sigma / 0.8 / pixelNoise),
  );
  return { ...mesh, cellNoise: noiseShare * pixelNoise };
}

/** Returns 1 for cells that stand above even a flexible surface, and 0 for the others. */
function detectObjectCells(mesh: SkyMesh): Float32Array {
  const flexibleSurface = fitSkySurface(mesh, DETECTION_DEGREE);
  const irregularity = subtractCells(
    flexibleSurface,
    fitSkySurface(mesh, VIGNETTING_DEGREE),
  );
  const threshold = Math.max(
    OBJECT_THRESHOLD_SIGMA * mesh.cellNoise,
    FIT_ERROR_SHARE * measureSpread(irregularity, ALL_CELLS),
  );
  const residuals = filterMeshMedian({
    ...mesh,
    pixels: subtractCells(mesh.pixels, flexibleSurface),
  });
  return residuals.pixels.map((residual) => (residual > threshold ? 1 : 0));
}

/** The highest degree, up to that of vignetting, that is clearly better than the one below. */
function selectStiffDegree(meshes: SkyMesh[]): number {
  const spreads = Array.from({ length: VIGNETTING_DEGREE + 1 }, (_, degree) =>
    meshes.reduce((sum, mesh) => {
      const residuals = subtractCells(mesh.pixels, fitSkySurface(mesh, degree));
      return sum + measureSpread(residuals, DARK_CELLS) / mesh.cellNoise;
    }, 0),
  );
  return spreads.findLastIndex(
    (spread, degree) =>
      degree === 0 || spread < MAX_SPREAD_RATIO * spreads[degree - 1]!,
  );
}

function subtractCells(
  minuend: Float32Array,
  subtrahend: Float32Array,
): Float32Array {
  return minuend.map((value, cell) => value - subtrahend[cell]!);
}

function measureSpread(
  values: Float32Array,
  [lower, upper]: QuantileRange,
): number {
  return computeQuantile(values, upper) - computeQuantile(values, lower);
}
