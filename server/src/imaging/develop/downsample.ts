import type { Plane } from '../frame.types.ts';

/** Averages square blocks of `requestedFactor` pixels a side; incomplete blocks are dropped. */
export function downsamplePlane(source: Plane, requestedFactor: number): Plane {
  const factor = Math.min(requestedFactor, source.width, source.height);
  if (factor <= 1) {
    return source;
  }
  const width = Math.floor(source.width / factor);
  const height = Math.floor(source.height / factor);
  const pixels = new Float32Array(width * height);
  const sourcePixels = source.pixels;
  const weight = 1 / factor ** 2;
  for (let sourceY = 0; sourceY < height * factor; sourceY++) {
    const rowStart = Math.floor(sourceY / factor) * width;
    let sourceIndex = sourceY * source.width;
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let column = 0; column < factor; column++) {
        sum += sourcePixels[sourceIndex++]!;
      }
      pixels[rowStart + x]! += sum * weight;
    }
  }
  return { width, height, pixels };
}
