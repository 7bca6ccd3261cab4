import { clampValue, interpolateLinear } from '../../math/interpolation.ts';
import type { PixelSize } from './projection.ts';

/** Samples a row-major plane at a pixel position, which is clamped to the plane. */
export function sampleBilinear(
  plane: Float32Array,
  { widthPx, heightPx }: PixelSize,
  x: number,
  y: number,
): number {
  const column = clampValue(x, 0, widthPx - 2) | 0;
  const row = clampValue(y, 0, heightPx - 2) | 0;
  const xFraction = clampValue(x - column, 0, 1);
  const index = row * widthPx + column;
  return interpolateLinear(
    interpolateLinear(plane[index]!, plane[index + 1]!, xFraction),
    interpolateLinear(
      plane[index + widthPx]!,
      plane[index + widthPx + 1]!,
      xFraction,
    ),
    clampValue(y - row, 0, 1),
  );
}
