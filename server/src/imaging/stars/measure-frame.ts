import type { FrameMeasurement, LinearImage } from '../frame.types.ts';
import { computeMedian } from '../statistics.ts';
import { detectStars } from './detect-stars.ts';
import type { Star } from './measure-star.ts';

const SATURATION_LEVEL = 0.85;

export const isUnsaturated = (star: Star): boolean =>
  star.peak < SATURATION_LEVEL;

/** Saturation widens the brightest stars, and noise distorts the fainter half. */
const selectReliableStars = (stars: Star[]): Star[] => {
  const unsaturatedStars = stars.filter(isUnsaturated);
  const candidates = unsaturatedStars.length > 0 ? unsaturatedStars : stars;
  return candidates.slice(0, Math.ceil(candidates.length / 2));
};

export const measureFrame = (
  image: LinearImage,
  isMosaic: boolean,
): FrameMeasurement => {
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
    background,
    noise,
  };
};
