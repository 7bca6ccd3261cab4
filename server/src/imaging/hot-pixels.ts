import type { Plane } from './frame.types.ts';
import { estimateNoise } from './statistics.ts';

const REMOVAL_THRESHOLD_SIGMA = 5;
/** Optics spread at least this share of a peak to its neighbors; a sensor defect spreads none. */
const MIN_STAR_SPREAD = 0.1;
const SPREAD_TOLERANCE_SIGMA = 1;
const MAX_DISTANCE_PX = 4;

/** Median of the four pixels at `distance` along the axes, mirrored at the borders. */
function computeCrossMedian(
  { pixels, width, height }: Plane,
  x: number,
  y: number,
  distance: number,
): number {
  const index = y * width + x;
  const rowStep = distance * width;
  const left = pixels[x >= distance ? index - distance : index + distance]!;
  const right =
    pixels[x + distance < width ? index + distance : index - distance]!;
  const above = pixels[y >= distance ? index - rowStep : index + rowStep]!;
  const below =
    pixels[y + distance < height ? index + rowStep : index - rowStep]!;
  const extremeSum =
    Math.min(left, right, above, below) + Math.max(left, right, above, below);
  return (left + right + above + below - extremeSum) / 2;
}

/**
 * True when the peak at (`x`, `y`) does not raise its neighbors. Only pixels two apart
 * are compared, so the test holds for mono frames and Bayer mosaics alike.
 */
export function isIsolatedPeak(
  plane: Plane,
  x: number,
  y: number,
  noise: number,
): boolean {
  const sameColorLevel = computeCrossMedian(plane, x, y, 2);
  const excess = plane.pixels[y * plane.width + x]! - sameColorLevel;
  const spreadLimit = MIN_STAR_SPREAD * excess + SPREAD_TOLERANCE_SIGMA * noise;
  const adjacentSpread =
    computeCrossMedian(plane, x, y, 1) - computeCrossMedian(plane, x, y, 3);
  const sameColorSpread =
    sameColorLevel - computeCrossMedian(plane, x, y, MAX_DISTANCE_PX);
  return (
    excess > spreadLimit &&
    adjacentSpread < spreadLimit &&
    sameColorSpread < spreadLimit
  );
}

/** Replaces each hot pixel, in place, by the median of its neighbors of the same color. */
export function removeHotPixels(plane: Plane, isMosaic: boolean): void {
  const { pixels, width, height } = plane;
  if (Math.min(width, height) < 2 * MAX_DISTANCE_PX) return;
  const noise = estimateNoise(pixels, width);
  const threshold = REMOVAL_THRESHOLD_SIGMA * noise;
  const screeningThreshold = threshold - noise;
  const distance = isMosaic ? 2 : 1;

  for (let y = 0; y < height; y++) {
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const value = pixels[index]!;
      if (value - pixels[x < 2 ? index + 2 : index - 2]! <= screeningThreshold)
        continue;
      const replacement = computeCrossMedian(plane, x, y, distance);
      if (
        value - replacement > threshold &&
        isIsolatedPeak(plane, x, y, noise)
      ) {
        pixels[index] = replacement;
      }
    }
  }
}
