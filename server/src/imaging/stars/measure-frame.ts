import type { FrameMeasurement, LinearImage } from '../frame.types.ts';
import { computeMedian } from '../statistics.ts';
import { detectStars } from './detect-stars.ts';
import type { Star } from './measure-star.ts';

const SATURATION_LEVEL = 0.85;
const FLUX_STAR_COUNT = 20;

export function isUnsaturated(star: Star): boolean {
  return star.peak < SATURATION_LEVEL;
}

/** Saturation widens the brightest stars, and noise distorts the fainter half. */
function selectReliableStars(stars: Star[]): Star[] {
  const unsaturatedStars = stars.filter(isUnsaturated);
  const candidates = unsaturatedStars.length > 0 ? unsaturatedStars : stars;
  return candidates.slice(0, Math.ceil(candidates.length / 2));
}

function computeStarFlux(stars: Star[]): number | null {
  if (stars.length < FLUX_STAR_COUNT) return null;
  const logSum = stars
    .slice(0, FLUX_STAR_COUNT)
    .reduce((sum, { flux }) => sum + Math.log(flux), 0);
  return Math.exp(logSum / FLUX_STAR_COUNT);
}

export function measureFrame(
  image: LinearImage,
  isMosaic: boolean,
): FrameMeasurement {
  const { stars, starCount, background, noise } = detectStars(image, {
    isMosaic,
  });
  const reliableStars = selectReliableStars(stars);
  const computeStarMedian = (property: keyof Star) =>
    reliableStars.length > 0
      ? computeMedian(reliableStars.map((star) => star[property]))
      : null;

  return {
    starCount,
    hfr: computeStarMedian('hfr'),
    elongation: computeStarMedian('elongation'),
    starFlux: computeStarFlux(stars),
    background,
    noise,
  };
}
