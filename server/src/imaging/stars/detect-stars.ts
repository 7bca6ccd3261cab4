import type { LinearImage, Plane, Point } from '../frame.types.ts';
import { isIsolatedPeak } from '../hot-pixels.ts';
import { measureCellMedians, subtractMesh } from '../mesh.ts';
import { averagePixels } from '../pixel-math.ts';
import { createScratchArray } from '../scratch-array.ts';
import { estimateNoise, samplePlane, selectQuantile } from '../statistics.ts';
import { type Component, findComponents } from './find-components.ts';
import { type Luminance, measureStar, type Star } from './measure-star.ts';

export interface StarField {
  /** The brightest stars, brightest first. */
  stars: Star[];
  starCount: number;
  background: number;
  noise: number;
}

const MAX_MEASURED_STAR_COUNT = 400;
const BACKGROUND_CELL_SIZE_BINS = 32;
/** Chosen so that star counts agree with those of SExtractor at 5 sigma. */
const PEAK_THRESHOLD_SIGMA = { mosaic: 5.6, mono: 7 };
const EDGE_THRESHOLD_SIGMA = 2.5;
const ISOPHOTE_PEAK_FRACTION = 0.05;
/** Longer components are satellite trails or nebulae. */
const MAX_COMPONENT_SIZE_BINS = 48;
/** Keeps the thresholds above rounding errors in an image without noise. */
const MIN_NOISE = 1e-7;

const getBinnedArray = createScratchArray();

function readBin(
  pixels: Float32Array,
  width: number,
  x: number,
  y: number,
): number {
  const index = 2 * (y * width + x);
  return (
    (pixels[index]! +
      pixels[index + 1]! +
      pixels[index + width]! +
      pixels[index + width + 1]!) /
    4
  );
}

/** 2 × 2 binning removes a Bayer pattern, halves the noise and quarters the pixels to search. */
function binPlane(source: Plane): Plane {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const pixels = getBinnedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      pixels[y * width + x] = readBin(source.pixels, source.width, x, y);
  }
  return { pixels, width, height };
}

function findBrightestPixel({ pixels, width }: Plane, bin: Point) {
  const firstIndex = 2 * (bin.y * width + bin.x);
  let peakIndex = firstIndex;
  for (const offset of [1, width, width + 1]) {
    if (pixels[firstIndex + offset]! > pixels[peakIndex]!)
      peakIndex = firstIndex + offset;
  }
  return {
    x: peakIndex % width,
    y: Math.floor(peakIndex / width),
    value: pixels[peakIndex]!,
  };
}

function hasStarBounds({ bounds }: Component, binned: Plane): boolean {
  return (
    Math.max(bounds.width, bounds.height) <= MAX_COMPONENT_SIZE_BINS &&
    bounds.left > 0 &&
    bounds.top > 0 &&
    bounds.left + bounds.width < binned.width &&
    bounds.top + bounds.height < binned.height
  );
}

function measureComponent(
  luminance: Luminance,
  { bounds, peak, peakPosition }: Component,
  edgeThreshold: number,
) {
  return measureStar(luminance, {
    bounds: {
      left: 2 * bounds.left - 1,
      top: 2 * bounds.top - 1,
      width: 2 * bounds.width + 2,
      height: 2 * bounds.height + 2,
    },
    background:
      readBin(
        luminance.pixels,
        luminance.width,
        peakPosition.x,
        peakPosition.y,
      ) - peak,
    isophote: Math.max(ISOPHOTE_PEAK_FRACTION * peak, edgeThreshold),
    peak: findBrightestPixel(luminance, peakPosition).value,
  });
}

/** Finds stars in a binned copy of `image` and measures the brightest at full resolution. */
export function detectStars(
  { width, height, planes }: LinearImage,
  { isMosaic = false } = {},
): StarField {
  const pixels = planes.length === 1 ? planes[0]! : averagePixels(planes);
  const luminance = { pixels, width, height, isMosaic };
  const noise = estimateNoise(luminance.pixels, width);
  const binned = binPlane(luminance);
  const skyPixels = binned.pixels.length > 0 ? binned.pixels : luminance.pixels;
  const background = selectQuantile(samplePlane(skyPixels), 0.5);
  const binnedNoise = Math.max(
    MIN_NOISE,
    estimateNoise(binned.pixels, binned.width),
  );
  const peakThreshold =
    PEAK_THRESHOLD_SIGMA[isMosaic ? 'mosaic' : 'mono'] * binnedNoise;
  const edgeThreshold = EDGE_THRESHOLD_SIGMA * binnedNoise;

  subtractMesh(binned, measureCellMedians(binned, BACKGROUND_CELL_SIZE_BINS));
  const components = findComponents(binned, peakThreshold, edgeThreshold)
    .filter((component) => {
      const { x, y } = findBrightestPixel(luminance, component.peakPosition);
      return (
        hasStarBounds(component, binned) &&
        !isIsolatedPeak(luminance, x, y, noise)
      );
    })
    .sort((first, second) => second.flux - first.flux);

  const stars = components
    .slice(0, MAX_MEASURED_STAR_COUNT)
    .flatMap(
      (component) =>
        measureComponent(luminance, component, edgeThreshold) ?? [],
    );
  const unmeasuredCount = Math.max(
    0,
    components.length - MAX_MEASURED_STAR_COUNT,
  );
  return {
    stars,
    starCount: stars.length + unmeasuredCount,
    background,
    noise,
  };
}
