import type { Plane, Point, Region } from '../frame.types.ts';

export interface Star extends Point {
  /** Sum above the sky. */
  flux: number;
  /** Brightest pixel, sky included. */
  peak: number;
  /** Radius in pixels that encloses half of `flux`. */
  hfr: number;
  /** Ratio of major to minor axis. */
  elongation: number;
}

export interface Luminance extends Plane {
  isMosaic: boolean;
}

interface StarCandidate {
  bounds: Region;
  background: number;
  /** Height above `background` of the contour inside which the shape is measured. */
  isophote: number;
  peak: number;
}

/** Variance of a uniform distribution over one pixel. */
const PIXEL_VARIANCE = 1 / 12;
const APERTURE_PER_SEMI_MAJOR_AXIS = 2.2;
const APERTURE_MARGIN_PX = 3.5;
const PROFILE_BINS_PER_PX = 4;

/** On a mosaic, the 3 × 3 binomial kernel gives (R + 2G + B) / 4 at every site. */
function readLuminance(
  { pixels, width, isMosaic }: Luminance,
  x: number,
  y: number,
): number {
  const index = y * width + x;
  if (!isMosaic) return pixels[index]!;
  const above = index - width;
  const below = index + width;
  const edgeSum =
    pixels[index - 1]! + pixels[index + 1]! + pixels[above]! + pixels[below]!;
  const cornerSum =
    pixels[above - 1]! +
    pixels[above + 1]! +
    pixels[below - 1]! +
    pixels[below + 1]!;
  return (4 * pixels[index]! + 2 * edgeSum + cornerSum) / 16;
}

/** Centroid and semi-axes from the moments of the light above `level`. */
function measureShape(luminance: Luminance, bounds: Region, level: number) {
  let sum = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let y = 0; y < bounds.height; y++) {
    for (let x = 0; x < bounds.width; x++) {
      const weight =
        readLuminance(luminance, bounds.left + x, bounds.top + y) - level;
      if (weight <= 0) continue;
      sum += weight;
      sumX += weight * x;
      sumY += weight * y;
      sumXX += weight * x * x;
      sumXY += weight * x * y;
      sumYY += weight * y * y;
    }
  }
  if (sum === 0) return null;

  const meanX = sumX / sum;
  const meanY = sumY / sum;
  const varianceX = sumXX / sum - meanX * meanX + PIXEL_VARIANCE;
  const varianceY = sumYY / sum - meanY * meanY + PIXEL_VARIANCE;
  const meanVariance = (varianceX + varianceY) / 2;
  const anisotropy = Math.hypot(
    (varianceX - varianceY) / 2,
    sumXY / sum - meanX * meanY,
  );
  return {
    center: { x: bounds.left + meanX, y: bounds.top + meanY },
    semiMajorAxis: Math.sqrt(meanVariance + anisotropy),
    semiMinorAxis: Math.sqrt(meanVariance - anisotropy),
  };
}

/** Flux per ring around `center`. Each pixel is spread over one pixel of radius. */
function measureRadialProfile(
  luminance: Luminance,
  center: Point,
  radius: number,
  background: number,
): number[] {
  const profile = new Array<number>(
    Math.ceil(radius + 1) * PROFILE_BINS_PER_PX,
  ).fill(0);
  const right = Math.min(luminance.width - 2, center.x + radius);
  const bottom = Math.min(luminance.height - 2, center.y + radius);
  for (let y = Math.max(1, Math.ceil(center.y - radius)); y <= bottom; y++) {
    for (let x = Math.max(1, Math.ceil(center.x - radius)); x <= right; x++) {
      const deltaX = x - center.x;
      const deltaY = y - center.y;
      const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      if (distance > radius) continue;
      const share =
        (readLuminance(luminance, x, y) - background) / PROFILE_BINS_PER_PX;
      const firstBin = Math.round(
        Math.max(0, distance - 0.5) * PROFILE_BINS_PER_PX,
      );
      for (let bin = 0; bin < PROFILE_BINS_PER_PX; bin++)
        profile[firstBin + bin]! += share;
    }
  }
  return profile;
}

function findEnclosingRadius(profile: number[], flux: number): number {
  let bin = 0;
  let remainingFlux = flux;
  while (profile[bin]! < remainingFlux) remainingFlux -= profile[bin++]!;
  return (bin + remainingFlux / profile[bin]!) / PROFILE_BINS_PER_PX;
}

/** Null when the candidate has no light above the sky. `bounds` must not touch the border. */
export function measureStar(
  luminance: Luminance,
  { bounds, background, isophote, peak }: StarCandidate,
): Star | null {
  const shape = measureShape(luminance, bounds, background + isophote);
  if (!shape) return null;
  const { center, semiMajorAxis, semiMinorAxis } = shape;

  const radius =
    APERTURE_PER_SEMI_MAJOR_AXIS * semiMajorAxis + APERTURE_MARGIN_PX;
  const profile = measureRadialProfile(luminance, center, radius, background);
  const flux = profile.reduce((sum, ringFlux) => sum + ringFlux, 0);
  if (flux <= 0) return null;

  const hfr = findEnclosingRadius(profile, flux / 2);
  return {
    x: center.x,
    y: center.y,
    flux,
    peak,
    hfr,
    elongation: semiMajorAxis / semiMinorAxis,
  };
}
