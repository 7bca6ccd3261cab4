import type { Plane, Region } from '../frame.types.ts';
import { computeQuantile } from '../statistics.ts';

/** Shares of the full coverage, tried in order until one keeps enough of the field. */
const COVERAGE_THRESHOLDS = [0.85, 0.6, 0.3, 0.01];
const MIN_KEPT_AREA_SHARE = 0.25;
const FULL_COVERAGE_QUANTILE = 0.9;
/** Prime, so that the samples do not line up in columns. */
const COVERAGE_SAMPLE_COUNT = 10_007;

type CoverageMap = Omit<Plane, 'pixels'> & { pixels: Uint8Array };

/** Per row, the number of uncovered pixels at each end. */
interface RowMargins {
  left: Int32Array;
  right: Int32Array;
}

/** Finds the largest rectangle that nearly all frames of every master cover. */
export function findCoveredRegion(coverages: CoverageMap[]): Region {
  const { width, height } = coverages[0]!;
  for (const threshold of COVERAGE_THRESHOLDS) {
    const margins = {
      left: new Int32Array(height),
      right: new Int32Array(height),
    };
    coverages.forEach((coverage) => widenMargins(margins, coverage, threshold));
    fillNotches(margins.left);
    fillNotches(margins.right);
    const region = findLargestRegion(margins, width);
    if (region.width * region.height >= MIN_KEPT_AREA_SHARE * width * height) {
      return region;
    }
  }
  return { left: 0, top: 0, width, height };
}

/** Moves `region` to the start of the plane's memory and returns a view of it. */
export function cropInPlace({ pixels, width }: Plane, region: Region): Plane {
  for (let y = 0; y < region.height; y++) {
    const start = (region.top + y) * width + region.left;
    pixels.copyWithin(y * region.width, start, start + region.width);
  }
  return {
    width: region.width,
    height: region.height,
    pixels: pixels.subarray(0, region.width * region.height),
  };
}

function widenMargins(
  margins: RowMargins,
  { pixels, width, height }: CoverageMap,
  threshold: number,
): void {
  const sampleStep = pixels.length / COVERAGE_SAMPLE_COUNT;
  const samples = Array.from(
    { length: COVERAGE_SAMPLE_COUNT },
    (_, index) => pixels[Math.floor(index * sampleStep)]!,
  );
  const minCoverage =
    threshold * computeQuantile(samples, FULL_COVERAGE_QUANTILE);
  const isCovered = (coverage: number) => coverage >= minCoverage;
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    const firstColumn = row.findIndex(isCovered);
    margins.left[y] = Math.max(
      margins.left[y]!,
      firstColumn < 0 ? width : firstColumn,
    );
    margins.right[y] = Math.max(
      margins.right[y]!,
      width - 1 - row.findLastIndex(isCovered),
    );
  }
}

/** The overlap of frames is convex, so a notch is rejected pixels, such as a satellite trail. */
function fillNotches(margins: Int32Array): void {
  const minimaBelow = margins.slice();
  for (let y = margins.length - 2; y >= 0; y--) {
    minimaBelow[y] = Math.min(minimaBelow[y]!, minimaBelow[y + 1]!);
  }
  let minimumAbove = Infinity;
  for (let y = 0; y < margins.length; y++) {
    minimumAbove = Math.min(minimumAbove, margins[y]!);
    margins[y] = Math.max(minimumAbove, minimaBelow[y]!);
  }
}

function findLargestRegion(margins: RowMargins, imageWidth: number): Region {
  const rowCount = margins.left.length;
  let largest = { left: 0, top: 0, width: 0, height: 0 };
  for (let top = 0; top < rowCount; top++) {
    let left = 0;
    let right = 0;
    for (let bottom = top; bottom < rowCount; bottom++) {
      left = Math.max(left, margins.left[bottom]!);
      right = Math.max(right, margins.right[bottom]!);
      const width = imageWidth - left - right;
      const height = bottom - top + 1;
      const largestArea = largest.width * largest.height;
      if (width * (rowCount - top) <= largestArea) {
        break;
      }
      if (width * height > largestArea) {
        largest = { left, top, width, height };
      }
    }
  }
  return largest;
}
