import type {
  Band,
  Composite,
  Master,
} from '../src/imaging/develop/develop.types.ts';
import { computeMedian } from '../src/imaging/statistics.ts';
import { createRandomGenerator, sampleGaussian } from '../src/math/random.ts';

export const SCENE_SIZE_PX = 240;
export const SCENE_CENTER_PX = SCENE_SIZE_PX / 2;
export const SCENE_NOISE = 0.001;
const STAR_SPACING_PX = 40;
const STAR_SIGMA_PX = 1.5;

type LightFunction = (x: number, y: number) => number;

/** Samples `getLight` on the square scene and adds seeded Gaussian noise. */
export function renderScene(getLight: LightFunction, seed = 1): Float32Array {
  const getRandom = createRandomGenerator(seed);
  return new Float32Array(SCENE_SIZE_PX ** 2).map(
    (_, index) =>
      getLight(index % SCENE_SIZE_PX, Math.floor(index / SCENE_SIZE_PX)) +
      SCENE_NOISE * sampleGaussian(getRandom),
  );
}

/** Stars at 20, 60, … 220 on both axes, whose peaks rise from 0.05 to 0.3 by column. */
export function getStarLight(x: number, y: number): number {
  const distancePx = Math.hypot(
    (x % STAR_SPACING_PX) - STAR_SPACING_PX / 2,
    (y % STAR_SPACING_PX) - STAR_SPACING_PX / 2,
  );
  return (
    0.05 *
    Math.ceil(x / STAR_SPACING_PX) *
    evaluateGaussian(distancePx, STAR_SIGMA_PX)
  );
}

/** A centered Gaussian with a peak of 1. */
export function getNebulaLight(x: number, y: number, sigmaPx: number): number {
  return evaluateGaussian(
    Math.hypot(x - SCENE_CENTER_PX, y - SCENE_CENTER_PX),
    sigmaPx,
  );
}

export function getScenePixel(
  pixels: Float32Array,
  x: number,
  y: number,
): number {
  return pixels[y * SCENE_SIZE_PX + x] ?? NaN;
}

/** Median of the 9 × 9 pixels around a position. */
export function measureSceneLevel(
  pixels: Float32Array,
  x: number,
  y: number,
): number {
  const offsets = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
  return computeMedian(
    offsets.flatMap((offsetY) =>
      offsets.map((offsetX) => getScenePixel(pixels, x + offsetX, y + offsetY)),
    ),
  );
}

export function createSceneComposite(
  bands: Partial<Record<Band, Float32Array>>,
): Composite {
  return {
    width: SCENE_SIZE_PX,
    height: SCENE_SIZE_PX,
    bands: new Map(Object.entries(bands) as [Band, Float32Array][]),
  };
}

export function createSceneMaster(
  filter: string | null,
  planes: Float32Array[],
): Master {
  return {
    filter,
    image: { width: SCENE_SIZE_PX, height: SCENE_SIZE_PX, planes },
    coverage: new Uint8Array(SCENE_SIZE_PX ** 2).fill(10),
    integrationSec: 600,
  };
}

function evaluateGaussian(distancePx: number, sigmaPx: number): number {
  return Math.exp(-0.5 * (distancePx / sigmaPx) ** 2);
}
