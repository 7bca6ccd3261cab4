import type { Plane } from '../frame.types.ts';
import { selectQuantile } from '../statistics.ts';

/**
 * Convolves with [1 2 1] / 4 on both axes, with taps `stepPx` apart (one à trous scale).
 * Taps outside the plane use the center pixel. `target` may be the source's memory.
 */
export function blurInto(
  { pixels, width, height }: Plane,
  target: Float32Array,
  stepPx: number,
): void {
  const ringBuffer = Array.from(
    { length: 2 * stepPx + 1 },
    () => new Float32Array(width),
  );
  const getBlurredRow = (y: number) => ringBuffer[y % ringBuffer.length]!;
  let nextY = 0;
  for (let y = 0; y < height; y++) {
    for (; nextY <= Math.min(y + stepPx, height - 1); nextY++) {
      blurRow(pixels.subarray(nextY * width), getBlurredRow(nextY), stepPx);
    }
    combineRows(
      getBlurredRow(y >= stepPx ? y - stepPx : y),
      getBlurredRow(y),
      getBlurredRow(y + stepPx < height ? y + stepPx : y),
      target.subarray(y * width),
    );
  }
}

function blurRow(
  source: Float32Array,
  target: Float32Array,
  stepPx: number,
): void {
  const width = target.length;
  for (let x = 0; x < width; x++) {
    const left = x >= stepPx ? x - stepPx : x;
    const right = x + stepPx < width ? x + stepPx : x;
    target[x] = (source[left]! + 2 * source[x]! + source[right]!) / 4;
  }
}

function combineRows(
  upper: Float32Array,
  middle: Float32Array,
  lower: Float32Array,
  target: Float32Array,
): void {
  for (let x = 0; x < middle.length; x++) {
    target[x] = (upper[x]! + 2 * middle[x]! + lower[x]!) / 4;
  }
}

/** Returns a blurred copy, in `pixels` if given. Each further scale doubles the radius. */
export function blurPlane(
  source: Plane,
  scaleCount: number,
  pixels: Float32Array = new Float32Array(source.pixels.length),
): Plane {
  const blurred = { ...source, pixels };
  pixels.set(source.pixels);
  for (let scale = 0; scale < scaleCount; scale++) {
    blurInto(blurred, pixels, 2 ** scale);
  }
  return blurred;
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
