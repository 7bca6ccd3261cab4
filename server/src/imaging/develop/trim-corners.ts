import type { Plane } from '../frame.types.ts';
import { getPlane, listPlanes } from './composite.ts';
import { cropInPlace } from './crop.ts';
import type { Composite } from './develop.types.ts';
import { measureNoise, measureSkyMesh } from './measure-plane.ts';

const MIN_DEFECT_SIGMA = 3;
/** A defect ends within this many cells along the diagonal; nebulosity goes on. */
const MAX_DEFECT_CELL_COUNT = 3;
const DEFECT_EDGE_SHARE = 0.3;
const MIN_MESH_CELL_COUNT = 24;

type Edge = 'left' | 'right' | 'top' | 'bottom';
type Corner = [Edge, Edge];

const CORNERS: Corner[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

/**
 * Crops corners that are abruptly darker or brighter than the sky, as where a filter cuts
 * into the light path or a flat overcorrects. The sky must be flat and at 0.
 */
export function trimCorners(composite: Composite): void {
  const plane = listPlanes(composite)[0]!;
  const mesh = measureSkyMesh(plane);
  if (Math.min(mesh.width, mesh.height) < MIN_MESH_CELL_COUNT) {
    return;
  }
  const minDeviation = MIN_DEFECT_SIGMA * measureNoise(plane);
  const measureMarginPx = (edge: Edge) => {
    const cellCounts = CORNERS.filter((corner) => corner.includes(edge)).map(
      (corner) => countDefectCells(readDiagonal(mesh, corner), minDeviation),
    );
    return Math.round((Math.max(...cellCounts) * plane.width) / mesh.width);
  };
  const left = measureMarginPx('left');
  const top = measureMarginPx('top');
  const region = {
    left,
    top,
    width: plane.width - left - measureMarginPx('right'),
    height: plane.height - top - measureMarginPx('bottom'),
  };

  for (const band of composite.bands.keys()) {
    composite.bands.set(
      band,
      cropInPlace(getPlane(composite, band), region).pixels,
    );
  }
  composite.width = region.width;
  composite.height = region.height;
}

/** Returns the deviations from the sky, from a corner inward. */
function readDiagonal(
  { pixels, width, height }: Plane,
  corner: Corner,
): number[] {
  return Array.from({ length: MAX_DEFECT_CELL_COUNT + 1 }, (_, depth) => {
    const x = corner.includes('right') ? width - 1 - depth : depth;
    const y = corner.includes('bottom') ? height - 1 - depth : depth;
    return Math.abs(pixels[y * width + x]!);
  });
}

function countDefectCells(deviations: number[], minDeviation: number): number {
  const firstSkyCell = deviations.findIndex(
    (deviation) => deviation < DEFECT_EDGE_SHARE * minDeviation,
  );
  const defectCells = deviations.slice(0, Math.max(0, firstSkyCell));
  return defectCells.some((deviation) => deviation > minDeviation)
    ? defectCells.length
    : 0;
}
