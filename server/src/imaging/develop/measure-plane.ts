import type { Plane } from '../frame.types.ts';
import { measureCellMedians, subtractMesh } from '../mesh.ts';
import { estimateNoise } from '../statistics.ts';
import { blurPlane, dilateMesh, erodeMesh } from './plane-filters.ts';

/** Keeps ratios finite for an image without noise. */
const MIN_NOISE = 1e-7;

interface MeshLayout {
  /** Cells along the longer edge. */
  cellCount: number;
  minCellSizePx: number;
  maxSamplesPerAxis: number;
}

const SKY_LAYOUT: MeshLayout = {
  cellCount: 48,
  minCellSizePx: 8,
  maxSamplesPerAxis: 16,
};
const STARLESS_LAYOUT: MeshLayout = {
  cellCount: 160,
  minCellSizePx: 5,
  maxSamplesPerAxis: 4,
};

export function measureNoise({ pixels, width }: Plane): number {
  return Math.max(MIN_NOISE, estimateNoise(pixels, width));
}

/** A coarse mesh of precise medians, in which only the sky and large objects show. */
export function measureSkyMesh(plane: Plane): Plane {
  return measureMesh(plane, SKY_LAYOUT);
}

/** A finer mesh of galaxies and nebulae. A morphological opening removes bright stars. */
export function measureStarlessMesh(plane: Plane): Plane {
  return dilateMesh(erodeMesh(measureMesh(plane, STARLESS_LAYOUT)));
}

/** Returns `plane` less its starless mesh blurred by `scaleCount` scales, in `pixels` if given. */
export function subtractStarless(
  plane: Plane,
  scaleCount: number,
  pixels: Float32Array = new Float32Array(plane.pixels.length),
): Float32Array {
  pixels.set(plane.pixels);
  subtractMesh(
    { ...plane, pixels },
    blurPlane(measureStarlessMesh(plane), scaleCount),
  );
  return pixels;
}

function measureMesh(
  plane: Plane,
  { cellCount, minCellSizePx, maxSamplesPerAxis }: MeshLayout,
): Plane {
  const cellSizePx = Math.max(
    minCellSizePx,
    Math.round(Math.max(plane.width, plane.height) / cellCount),
  );
  return measureCellMedians(
    plane,
    cellSizePx,
    Math.min(cellSizePx, maxSamplesPerAxis),
  );
}
