import sharp, { type Sharp } from 'sharp';

import { computeSmoothstep } from '../../src/math/interpolation.ts';
import { createRandomGenerator } from '../../src/math/random.ts';
import type { Photograph } from '../../src/sky-image/photographs/analyze-photograph.ts';
import { toPhotographView } from '../../src/sky-image/photographs/find-photographs.ts';
import {
  CATALOG_LIMIT_MAG,
  getLimitingMag,
  sampleColorIndex,
} from '../../src/sky-image/render/faint-stars.ts';
import { COLOR_CHANNELS } from '../../src/sky-image/render/light.ts';
import {
  getDirection,
  type PixelSize,
  type Point,
  toRegionCoordinate,
} from '../../src/sky-image/render/projection.ts';
import {
  decodeImage,
  encodeImage,
} from '../../src/sky-image/render/rgb-image.ts';
import { projectStars, type Star } from '../../src/sky-image/render/star.ts';
import { listCatalogStars } from '../../src/sky-image/render/star-field.ts';

interface Peak extends Point {
  radiusPx: number;
  contrast: number;
}

const MEDIAN_WINDOW_PX = 11;
const MIN_PEAK_CONTRAST = 0.05;
const MAX_PEAK_RADIUS_PX = 7;
/** A star ends where its excess over the median has fallen to this fraction in most directions. */
const PEAK_EDGE_FRACTION = 0.3;
const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap((y) => [-1, 0, 1].map((x) => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0);

/**
 * Splits a photograph into a starless image and point sources,
 * so that its stars respond to focus and tracking like the drawn ones.
 */
export async function separateStars(
  photograph: Photograph,
): Promise<{ starlessImage: Sharp; stars: Star[] }> {
  const image = await decodeImage(sharp(photograph.filePath));
  const median = await decodeImage(
    sharp(photograph.filePath).median(MEDIAN_WINDOW_PX),
  );
  // Green has the least nebula emission.
  const peaks = findPeaks(
    image.green.map((value, index) => value - median.green[index]!),
    image,
  );

  const mask = createMask(peaks, image);
  for (const channel of COLOR_CHANNELS) {
    const medianPlane = median[channel];
    image[channel] = image[channel].map(
      (value, index) =>
        value - mask[index]! * Math.max(0, value - medianPlane[index]!),
    );
  }
  return {
    starlessImage: encodeImage(image),
    stars: toStars(peaks, photograph),
  };
}

function findPeaks(
  excess: Float32Array,
  { widthPx, heightPx }: PixelSize,
): Peak[] {
  const countNeighborsAbove = (
    index: number,
    distancePx: number,
    limit: number,
  ) =>
    NEIGHBOR_OFFSETS.filter(
      ({ x, y }) =>
        (excess[index + distancePx * (y * widthPx + x)] ?? 0) > limit,
    ).length;

  const peaks: Peak[] = [];
  for (let index = 0; index < widthPx * heightPx; index++) {
    const contrast = excess[index]!;
    if (
      contrast < MIN_PEAK_CONTRAST ||
      countNeighborsAbove(index, 1, contrast) > 0
    )
      continue;
    let radiusPx = 1;
    while (
      radiusPx < MAX_PEAK_RADIUS_PX &&
      countNeighborsAbove(index, radiusPx, PEAK_EDGE_FRACTION * contrast) >=
        NEIGHBOR_OFFSETS.length / 2
    )
      radiusPx++;
    peaks.push({
      x: index % widthPx,
      y: Math.floor(index / widthPx),
      radiusPx,
      contrast,
    });
  }
  return peaks;
}

/** 1 on each star, falling smoothly to 0 around it. */
function createMask(
  peaks: Peak[],
  { widthPx, heightPx }: PixelSize,
): Float32Array {
  const mask = new Float32Array(widthPx * heightPx);
  for (const { x, y, radiusPx } of peaks) {
    const outerRadiusPx = 2 * radiusPx + 1;
    for (
      let row = Math.max(0, y - outerRadiusPx);
      row < Math.min(heightPx, y + outerRadiusPx);
      row++
    ) {
      for (
        let column = Math.max(0, x - outerRadiusPx);
        column < Math.min(widthPx, x + outerRadiusPx);
        column++
      ) {
        const weight = computeSmoothstep(
          Math.hypot(column - x, row - y),
          outerRadiusPx,
          outerRadiusPx / 2,
        );
        mask[row * widthPx + column] = Math.max(
          mask[row * widthPx + column]!,
          weight,
        );
      }
    }
  }
  return mask;
}

/** A stretched photograph gives no photometry, so each star takes the magnitude that its rank implies. */
function toStars(peaks: Peak[], photograph: Photograph): Star[] {
  const view = toPhotographView(photograph);
  const catalogStars = projectStars(view, listCatalogStars(view));
  const getRandom = createRandomGenerator(peaks.length);
  const getFlux = (peak: Peak) => peak.contrast ** 2 * peak.radiusPx;
  return peaks
    .filter(
      ({ x, y }) =>
        !catalogStars.some(
          (star) => Math.hypot(star.x - x, star.y - y) < MAX_PEAK_RADIUS_PX,
        ),
    )
    .sort((first, second) => getFlux(second) - getFlux(first))
    .map(({ x, y }, rank) => ({
      direction: getDirection(view, {
        x: toRegionCoordinate(x, view.widthPx),
        y: toRegionCoordinate(y, view.heightPx),
      }),
      mag: Math.max(CATALOG_LIMIT_MAG, getLimitingMag(view, 2 * (rank + 1))),
      colorIndex: sampleColorIndex(getRandom),
    }));
}
