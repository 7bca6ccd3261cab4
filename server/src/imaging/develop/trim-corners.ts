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
  const measureDepthPx = (isRight: boolean, isBottom: boolean) =>
    Math.round(
      (countDefectCells(readDiagonal(mesh, isRight, isBottom), minDeviation) *
        plane.width) /
        mesh.width,
    );
  const left = Math.max(
    measureDepthPx(false, false),
    measureDepthPx(false, true),
  );
  const right = Math.max(
    measureDepthPx(true, false),
    measureDepthPx(true, true),
  );
  const top = Math.max(
    measureDepthPx(false, false),
    measureDepthPx(true, false),
  );
  const bottom = Math.max(
    measureDepthPx(false, true),
    measureDepthPx(true, true),
  );
  const region = {
    left,
    top,
    width: plane.width - left - right,
    height: plane.height - top - bottom,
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
  isRight: boolean,
  isBottom: boolean,
): number[] {
  return Array.from({ length: MAX_DEFECT_CELL_COUNT + 1 }, (_, depth) => {
    const x = isRight ? width - 1 - depth : depth;
    const y = isBottom ? height - 1 - depth : depth;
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
