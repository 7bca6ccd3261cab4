import {
  createRandomGenerator,
  type RandomGenerator,
  sampleGaussian,
} from '../../math/random.ts';
import { getPixelScaleRad, getRadiusRad, type SkyView } from './projection.ts';
import type { Star } from './star.ts';
import {
  getDotProduct,
  getLength,
  RADIANS_PER_DEGREE,
  scaleVector,
  toVector,
  type Vector,
} from './vector.ts';

/** The star catalogue ends at this magnitude, and generated stars continue from it. */
export const CATALOG_LIMIT_MAG = 8;
/** Stars per steradian brighter than CATALOG_LIMIT_MAG, in the galactic plane. */
const CATALOG_LIMIT_DENSITY = 2.5 / RADIANS_PER_DEGREE ** 2;
const COUNT_RATIO_PER_MAG = 2.3;
const GALACTIC_POLE = toVector({ raHours: 12.8573, decDeg: 27.1283 });
const POLE_DENSITY_RATIO = 0.3;
/** Sine of the galactic latitude at which the excess of the disc falls to 1/e. */
const DISC_SCALE_HEIGHT = 0.25;
const CANDIDATES_PER_CELL = 32;
const GIANT_FRACTION = 0.3;

/** The magnitude down to which `view` holds about `starCount` stars. */
export function getLimitingMag(view: SkyView, starCount: number): number {
  const areaSteradians =
    view.widthPx * view.heightPx * getPixelScaleRad(view) ** 2;
  const catalogStarCount =
    areaSteradians * CATALOG_LIMIT_DENSITY * getRelativeDensity(view.center);
  return (
    CATALOG_LIMIT_MAG +
    Math.log(starCount / catalogStarCount) / Math.log(COUNT_RATIO_PER_MAG)
  );
}

/**
 * Generates the stars in and around `view` that are fainter than the catalogue. Each magnitude has
 * its own seeded grid of cubic cells, so a star is the same in every view, also at the poles.
 */
export function generateFaintStars(view: SkyView, limitingMag: number): Star[] {
  const stars: Star[] = [];
  for (let mag = CATALOG_LIMIT_MAG; mag < limitingMag; mag++) {
    const density =
      CATALOG_LIMIT_DENSITY *
      (COUNT_RATIO_PER_MAG - 1) *
      COUNT_RATIO_PER_MAG ** (mag - CATALOG_LIMIT_MAG);
    const cellSize = Math.sqrt(CANDIDATES_PER_CELL / density);
    for (const cell of listCells(view, cellSize))
      stars.push(...generateCellStars(cell, cellSize, mag));
  }
  return stars.filter((star) => star.mag <= limitingMag);
}

/** Integer coordinates of the cells around the view that touch the shell of the unit sphere. */
function listCells(view: SkyView, cellSize: number): Vector[] {
  const cellReach = (1 + Math.sqrt(3)) / 2;
  const radiusCells = getRadiusRad(view) / cellSize + 1;
  const center = scaleVector(view.center, 1 / cellSize);
  const cells: Vector[] = [];
  for (
    let x = Math.ceil(center.x - radiusCells);
    x <= center.x + radiusCells;
    x++
  ) {
    for (
      let y = Math.ceil(center.y - radiusCells);
      y <= center.y + radiusCells;
      y++
    ) {
      for (
        let z = Math.ceil(center.z - radiusCells);
        z <= center.z + radiusCells;
        z++
      ) {
        if (Math.abs(getLength({ x, y, z }) - 1 / cellSize) < cellReach)
          cells.push({ x, y, z });
      }
    }
  }
  return cells;
}

/** Keeps the candidates within a shell one cell thick, which makes their density on the sky uniform. */
function generateCellStars(
  cell: Vector,
  cellSize: number,
  brightestMag: number,
): Star[] {
  const getRandom = createRandomGenerator(brightestMag, cell.x, cell.y, cell.z);
  const stars: Star[] = [];
  for (let index = 0; index < CANDIDATES_PER_CELL; index++) {
    const position = {
      x: cell.x + getRandom() - 0.5,
      y: cell.y + getRandom() - 0.5,
      z: cell.z + getRandom() - 0.5,
    };
    const distanceCells = getLength(position);
    if (Math.abs(distanceCells - 1 / cellSize) > 0.5) continue;
    const direction = scaleVector(position, 1 / distanceCells);
    if (getRandom() > getRelativeDensity(direction)) continue;
    stars.push({
      direction,
      mag: brightestMag + getRandom(),
      colorIndex: sampleColorIndex(getRandom),
    });
  }
  return stars;
}

function getRelativeDensity(direction: Vector): number {
  const discExcess = Math.exp(
    -Math.abs(getDotProduct(direction, GALACTIC_POLE)) / DISC_SCALE_HEIGHT,
  );
  return POLE_DENSITY_RATIO + (1 - POLE_DENSITY_RATIO) * discExcess;
}

/** Field stars are a mixture of orange giants and white main-sequence stars. */
export function sampleColorIndex(getRandom: RandomGenerator): number {
  const meanColorIndex = getRandom() < GIANT_FRACTION ? 1.2 : 0.45;
  return meanColorIndex + 0.25 * sampleGaussian(getRandom);
}
