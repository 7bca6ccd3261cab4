/** Moves `target` toward `source` in place; a `sourceShare` of 1 copies it. */
export function blendPixels(
  target: Float32Array,
  source: Float32Array,
  sourceShare: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index]! += (source[index]! - target[index]!) * sourceShare;
  }
}

export function averagePixels([
  first,
  ...others
]: Float32Array[]): Float32Array {
  const average = first!.slice();
  others.forEach((pixels, index) =>
    blendPixels(average, pixels, 1 / (index + 2)),
  );
  return average;
}

export function findMaximum(pixels: Float32Array): number {
  let maximum = -Infinity;
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index]! > maximum) {
      maximum = pixels[index]!;
    }
  }
  return maximum;
}

export function subtractPixels(
  minuend: Float32Array,
  subtrahend: Float32Array,
): Float32Array {
  return minuend.map((value, index) => value - subtrahend[index]!);
}
