import type { Plane } from '../frame.types.ts';
import { averagePixels, subtractPixels } from '../pixel-math.ts';
import { computeMedian, computeQuantile } from '../statistics.ts';
import { fitSkySurface, type SkyMesh } from './fit-sky-surface.ts';
import { dilateMesh, filterMeshMedian } from './plane-filters.ts';

const PLANE_DEGREE = 1;
const VIGNETTING_DEGREE = 2;
const MODERATE_DEGREE = 4;
const DETECTION_DEGREE = 8;
const FLEXIBLE_DEGREE = 12;

const MAX_SPARSE_OBJECT_SHARE = 0.12;
const MIN_FILLED_OBJECT_SHARE = 0.3;
const OBJECT_THRESHOLD_SIGMA = 2;
/** A strong, irregular gradient leaves residuals of this share of its range. */
const FIT_ERROR_SHARE = 0.05;
/** In a filled field, a degree must shrink the spread of the dark cells to this share. */
const MAX_SPREAD_RATIO = 0.35;
/** A surface fits the border if the residuals there spread by less than this. */
const MAX_BORDER_SPREAD_SIGMA = 3;
/** Vignetting varies along the border by over half of its height; a smooth object by less. */
const MAX_OBJECT_BORDER_RATIO = 0.45;
const CENTER_QUANTILE = 0.85;

type QuantileRange = [lower: number, upper: number];
const ALL_CELLS: QuantileRange = [0.02, 0.98];
const DARK_CELLS: QuantileRange = [0.03, 0.3];

/**
 * Returns the sky surface of each band's mesh. An object in any band is spared in all, and
 * the more of the field objects cover, the lower the degree, so that it cannot absorb them.
 */
export function modelSky(meshes: SkyMesh[]): Float32Array[] {
  const detections = meshes.map(detectObjectCells);
  const objectCells = averagePixels(
    detections.map((detection) => detection.objectCells),
  );
  const objectShare =
    objectCells.filter((value) => value > 0).length / objectCells.length;
  if (objectShare >= MIN_FILLED_OBJECT_SHARE) {
    const degree = selectDegreeByDarkCells(meshes);
    return meshes.map((mesh) => fitSkySurface(mesh, degree));
  }
  const objectMask = dilateMesh({ ...meshes[0]!, pixels: objectCells }).pixels;
  const maxDegree =
    objectShare < MAX_SPARSE_OBJECT_SHARE ? FLEXIBLE_DEGREE : MODERATE_DEGREE;
  const requiredDegrees = meshes.map((mesh) =>
    selectDegreeByBorder(mesh, objectMask),
  );
  const degree = Math.min(maxDegree, Math.max(...requiredDegrees));
  return meshes.map((mesh, index) => {
    const { cellNoise } =
      degree === FLEXIBLE_DEGREE ? detections[index]! : mesh;
    return fitSkySurface({ ...mesh, cellNoise }, degree, objectMask);
  });
}

/** Marks with 1 the cells that stand above even a flexible surface, whose error joins the noise. */
function detectObjectCells(mesh: SkyMesh): {
  objectCells: Float32Array;
  cellNoise: number;
} {
  const flexibleSurface = fitSkySurface(mesh, DETECTION_DEGREE);
  const irregularity = subtractPixels(
    flexibleSurface,
    fitSkySurface(mesh, VIGNETTING_DEGREE),
  );
  const cellNoise = Math.max(
    mesh.cellNoise,
    FIT_ERROR_SHARE * measureSpread(irregularity, ALL_CELLS),
  );
  const objectCells = computeResiduals(mesh, flexibleSurface).map((residual) =>
    residual > OBJECT_THRESHOLD_SIGMA * cellNoise ? 1 : 0,
  );
  return { objectCells, cellNoise };
}

/**
 * The lowest degree that fits the border. Light pollution, vignetting and amplifier glow all
 * reach the border, so what is left within it is a faint or smooth object.
 */
function selectDegreeByBorder(mesh: SkyMesh, objectMask: Float32Array): number {
  const maxNoiseSpread = MAX_BORDER_SPREAD_SIGMA * mesh.cellNoise;
  const planeFit = measureBorderFit(mesh, PLANE_DEGREE, objectMask);
  if (
    planeFit.borderSpread <
    Math.max(maxNoiseSpread, MAX_OBJECT_BORDER_RATIO * planeFit.centerHeight)
  ) {
    return PLANE_DEGREE;
  }
  const { borderSpread } = measureBorderFit(mesh, MODERATE_DEGREE, objectMask);
  return borderSpread < maxNoiseSpread ? MODERATE_DEGREE : FLEXIBLE_DEGREE;
}

/** `centerHeight` leaves out detected objects, which need no further protection. */
function measureBorderFit(
  mesh: SkyMesh,
  degree: number,
  objectMask: Float32Array,
): { borderSpread: number; centerHeight: number } {
  const { width, height } = mesh;
  const residuals = computeResiduals(
    mesh,
    fitSkySurface(mesh, degree, objectMask),
  );
  const border = residuals.filter(
    (_, cell) =>
      [0, width - 1].includes(cell % width) ||
      [0, height - 1].includes(Math.floor(cell / width)),
  );
  const unmasked = residuals.filter((_, cell) => objectMask[cell] === 0);
  return {
    borderSpread: measureSpread(border, ALL_CELLS),
    centerHeight:
      computeQuantile(unmasked, CENTER_QUANTILE) - computeMedian(border),
  };
}

/** The highest degree, up to that of vignetting, that is clearly better than the one below. */
function selectDegreeByDarkCells(meshes: SkyMesh[]): number {
  const spreads = Array.from({ length: VIGNETTING_DEGREE + 1 }, (_, degree) =>
    meshes.reduce((sum, mesh) => {
      const residuals = subtractPixels(
        mesh.pixels,
        fitSkySurface(mesh, degree),
      );
      return sum + measureSpread(residuals, DARK_CELLS) / mesh.cellNoise;
    }, 0),
  );
  return spreads.findLastIndex(
    (spread, degree) =>
      degree === 0 || spread < MAX_SPREAD_RATIO * spreads[degree - 1]!,
  );
}

/** The median filter removes single cells that a bright star raises. */
function computeResiduals(mesh: Plane, surface: Float32Array): Float32Array {
  return filterMeshMedian({
    ...mesh,
    pixels: subtractPixels(mesh.pixels, surface),
  }).pixels;
}

function measureSpread(
  values: Float32Array,
  [lower, upper]: QuantileRange,
): number {
  return computeQuantile(values, upper) - computeQuantile(values, lower);
}
