import type { Plane, Point } from '../frame.types.ts';
import { findMaximum } from '../pixel-math.ts';
import { detectStars } from '../stars/detect-stars.ts';
import { computeMedian } from '../statistics.ts';
import { getPlane, listPlanes } from './composite.ts';
import type { Band, Composite } from './develop.types.ts';

/** Bands in which stars are detected, in order of preference. */
const REFERENCE_BANDS: Band[] = ['L', 'G', 'R', 'Ha', 'OIII'];
/** A central strip of this many pixels holds enough stars. */
const MAX_SEARCHED_PIXEL_COUNT = 2_000_000;
const MIN_STAR_COUNT = 3;
const MAX_STAR_COUNT = 150;
/** Stars above this share of the brightest pixel may be saturated. */
const MAX_PEAK_SHARE = 0.7;
const APERTURE_HFR_RATIO = 3;
const MIN_APERTURE_RADIUS_PX = 4;
const SKY_BORDER_WIDTH_PX = 3;

interface Aperture extends Point {
  radiusPx: number;
}

/**
 * Scales the bands so that the median star is white, and clips them at a common level so
 * that saturated cores stay white. The sky must be at 0. Without stars nothing changes.
 */
export function balanceColors(composite: Composite): void {
  const reference = getPlane(
    composite,
    REFERENCE_BANDS.find((band) => composite.bands.has(band))!,
  );
  const apertures = selectApertures(reference);
  if (apertures.length < MIN_STAR_COUNT) {
    return;
  }
  const planes = listPlanes(composite);
  const referenceFluxes = apertures.map((aperture) =>
    measureFlux(reference, aperture),
  );
  const gains = planes.map((plane) => {
    const fluxRatio = computeMedian(
      apertures.map(
        (aperture, index) =>
          measureFlux(plane, aperture) / referenceFluxes[index]!,
      ),
    );
    return fluxRatio > 0 ? 1 / fluxRatio : 1;
  });
  const whiteLevel = Math.min(
    ...planes.map(({ pixels }, index) => findMaximum(pixels) * gains[index]!),
  );
  planes.forEach(({ pixels }, index) =>
    scaleAndClip(pixels, gains[index]!, whiteLevel),
  );
}

function selectApertures(plane: Plane): Aperture[] {
  const { width, height } = plane;
  const stripHeight = Math.min(
    height,
    Math.ceil(MAX_SEARCHED_PIXEL_COUNT / width),
  );
  const top = Math.floor((height - stripHeight) / 2);
  const strip = plane.pixels.subarray(top * width, (top + stripHeight) * width);
  const maxPeak = MAX_PEAK_SHARE * findMaximum(strip);
  return detectStars({ width, height: stripHeight, planes: [strip] })
    .stars.filter(({ peak }) => peak < maxPeak)
    .slice(0, MAX_STAR_COUNT)
    .map(({ x, y, hfr }) => ({
      x: Math.round(x),
      y: Math.round(y) + top,
      radiusPx: Math.max(
        MIN_APERTURE_RADIUS_PX,
        Math.round(APERTURE_HFR_RATIO * hfr),
      ),
    }))
    .filter(
      ({ x, y, radiusPx }) =>
        Math.min(x, y, width - 1 - x, height - 1 - y) >=
        radiusPx + SKY_BORDER_WIDTH_PX,
    )
    .filter((aperture) => measureFlux(plane, aperture) > 0);
}

/** Sums a circle, less the median of the square around it, which removes nebulosity. */
function measureFlux(
  { pixels, width }: Plane,
  { x, y, radiusPx }: Aperture,
): number {
  const extentPx = radiusPx + SKY_BORDER_WIDTH_PX;
  const skyValues: number[] = [];
  let sum = 0;
  let pixelCount = 0;
  for (let offsetY = -extentPx; offsetY <= extentPx; offsetY++) {
    for (let offsetX = -extentPx; offsetX <= extentPx; offsetX++) {
      const value = pixels[(y + offsetY) * width + x + offsetX]!;
      if (offsetX * offsetX + offsetY * offsetY <= radiusPx * radiusPx) {
        sum += value;
        pixelCount++;
      } else {
        skyValues.push(value);
      }
    }
  }
  return sum - pixelCount * computeMedian(skyValues);
}

function scaleAndClip(
  pixels: Float32Array,
  gain: number,
  whiteLevel: number,
): void {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(pixels[index]! * gain, whiteLevel);
  }
}
