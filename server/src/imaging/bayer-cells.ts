import type { BayerPattern, LinearImage } from './frame.types.ts';

/** For red, green and blue: the offsets from the corner of a Bayer cell to its first and last site. */
export function listSiteOffsets(
  pattern: BayerPattern,
  width: number,
): { first: number; last: number }[] {
  const offsets = [0, 1, width, width + 1];
  return ['R', 'G', 'B'].map((color) => ({
    first: offsets[pattern.indexOf(color)]!,
    last: offsets[pattern.lastIndexOf(color)]!,
  }));
}

/** An RGB image of half the size, with one pixel per Bayer cell. */
export function binBayerCells(
  image: LinearImage,
  pattern: BayerPattern,
): LinearImage {
  const mosaic = image.planes[0]!;
  const width = image.width >> 1;
  const height = image.height >> 1;
  const planes = listSiteOffsets(pattern, image.width).map(
    ({ first, last }) => {
      const plane = new Float32Array(width * height);
      for (let y = 0; y < height; y++) {
        for (
          let x = 0, corner = 2 * y * image.width;
          x < width;
          x++, corner += 2
        ) {
          plane[y * width + x] =
            (mosaic[corner + first]! + mosaic[corner + last]!) / 2;
        }
      }
      return plane;
    },
  );
  return { width, height, planes };
}
