import type { Plane } from '../frame.types.ts';
import { selectQuantile } from '../statistics.ts';

/**
 * Convolves with [1 2 1] / 4 on both axes, with taps `stepPx` apart (one à trous scale).
 * Taps outside the plane use the center pixel. `target` must not be the source's memory.
 */
export function blurInto(
  { pixels, width, height }: Plane,
  target: Float32Array,
  stepPx: number,
): void {
  const columnSums = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const upperStart = y >= stepPx ? rowStart - stepPx * width : rowStart;
    const lowerStart =
      y + stepPx < height ? rowStart + stepPx * width : rowStart;
    for (let x = 0; x < width; x++) {
      columnSums[x] =
        pixels[upperStart + x]! +
        2 * pixels[rowStart + x]! +
        pixels[lowerStart + x]!;
    }
    for (let x = 0; x < width; x++) {
      const left = x >= stepPx ? x - stepPx : x;
      const right = x + stepPx < width ? x + stepPx : x;
      target[rowStart + x] =
        (columnSums[left]! + 2 * columnSums[x]! + columnSums[right]!) / 16;
    }
  }
}

/** Returns a blurred copy; each further scale doubles the radius. */
export function blurPlane(source: Plane, scaleCount: number): Plane {
  let plane = source;
  for (let scale = 0; scale < scaleCount; scale++) {
    const pixels = new Float32Array(plane.pixels.length);
    blurInto(plane, pixels, 2 ** scale);
    plane = { ...plane, pixels };
  }
  return plane;
}

/** Replaces each cell of a mesh with a statistic of its 3 × 3 neighborhood. */
function filterNeighborhoods(
  { pixels, width, height }: Plane,
  computeStatistic: (values: Float32Array) => number,
): Plane {
  const filtered = new Float32Array(pixels.length);
  const values = new Float32Array(9);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let row = 0; row < 3; row++) {
        const rowStart = Math.min(height - 1, Math.max(0, y + row - 1)) * width;
        values[3 * row] = pixels[rowStart + Math.max(0, x - 1)]!;
        values[3 * row + 1] = pixels[rowStart + x]!;
        values[3 * row + 2] = pixels[rowStart + Math.min(width - 1, x + 1)]!;
      }
      filtered[y * width + x] = computeStatistic(values);
    }
  }
  return { width, height, pixels: filtered };
}

export function erodeMesh(mesh: Plane): Plane {
  return filterNeighborhoods(mesh, (values) => selectQuantile(values, 0));
}

export function filterMeshMedian(mesh: Plane): Plane {
  return filterNeighborhoods(mesh, (values) => selectQuantile(values, 0.5));
}

export function dilateMesh(mesh: Plane): Plane {
  return filterNeighborhoods(mesh, (values) => selectQuantile(values, 1));
}
