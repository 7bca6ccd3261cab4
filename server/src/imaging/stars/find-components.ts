import type { Plane, Point, Region } from '../frame.types.ts';

/** An 8-connected set of pixels above a threshold. */
export interface Component {
  bounds: Region;
  peakPosition: Point;
  peak: number;
  flux: number;
}

function extractComponent(
  { pixels, width, height }: Plane,
  seedIndex: number,
  threshold: number,
): Component {
  let left = width;
  let right = 0;
  let bottom = 0;
  let peakIndex = seedIndex;
  let peak = pixels[seedIndex]!;
  let flux = peak;
  const pendingIndices = [seedIndex];
  pixels[seedIndex] = 0;

  while (pendingIndices.length > 0) {
    const index = pendingIndices.pop()!;
    const x = index % width;
    const y = Math.floor(index / width);
    left = Math.min(left, x);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
    for (
      let row = Math.max(0, y - 1);
      row <= Math.min(height - 1, y + 1);
      row++
    ) {
      for (
        let column = Math.max(0, x - 1);
        column <= Math.min(width - 1, x + 1);
        column++
      ) {
        const neighborIndex = row * width + column;
        const value = pixels[neighborIndex]!;
        if (!(value > threshold)) continue;
        if (value > peak) {
          peak = value;
          peakIndex = neighborIndex;
        }
        flux += value;
        pixels[neighborIndex] = 0;
        pendingIndices.push(neighborIndex);
      }
    }
  }

  const top = Math.floor(seedIndex / width);
  return {
    bounds: { left, top, width: right - left + 1, height: bottom - top + 1 },
    peakPosition: { x: peakIndex % width, y: Math.floor(peakIndex / width) },
    peak,
    flux,
  };
}

/**
 * Hysteresis thresholding: the components above `edgeThreshold` that reach `peakThreshold`.
 * Both must be positive, because the pixels of each component are set to 0.
 */
export function findComponents(
  plane: Plane,
  peakThreshold: number,
  edgeThreshold: number,
): Component[] {
  const { pixels } = plane;
  const components: Component[] = [];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index]! > peakThreshold)
      components.push(extractComponent(plane, index, edgeThreshold));
  }
  return components;
}
