import type { Point } from '../frame.types.ts';
import { computeMedian } from '../statistics.ts';
import { matchTriangles } from './match-triangles.ts';
import {
  applyTransform,
  computeAreaRatio,
  computeDistance,
  createTranslation,
  fitAffine,
  fitSimilarity,
  type PointPair,
  type Transform,
} from './transform.ts';

export interface ReferenceField {
  width: number;
  height: number;
  /** Brightest first. */
  stars: Point[];
}

interface StarMatch extends PointPair {
  referenceIndex: number;
  frameIndex: number;
  residualPx: number;
}

export interface Registration {
  /** Maps reference coordinates to frame coordinates. */
  transform: Transform;
  matches: StarMatch[];
}

const PATTERN_STAR_COUNT = 60;
/** Shrinks as the fit improves. */
const MATCH_RADII_PX = [4, 3, 2] as const;
const [COARSE_RADIUS_PX, , FINE_RADIUS_PX] = MATCH_RADII_PX;
/** Admits 4 × 4 binning against none. */
const MAX_AREA_RATIO = 17;
const MIN_MATCH_COUNT = 4;
const MIN_MATCH_SHARE = 0.08;
const CONCLUSIVE_MATCH_SHARE = 0.6;
/** High, because the best of hundreds of trial transforms is tested. */
const CHANCE_MATCH_SIGMA = 8;
const MIN_AFFINE_MATCH_COUNT = 40;
const OUTLIER_RESIDUAL_RATIO = 3;
const MAX_SPARSE_STAR_COUNT = 5;

/** Pairs each reference star with the nearest frame star that is within `radiusPx` and still free. */
function matchStars(
  referenceStars: Point[],
  stars: Point[],
  transform: Transform,
  radiusPx: number,
): StarMatch[] {
  const matches: StarMatch[] = [];
  const isMatched = new Uint8Array(stars.length);
  referenceStars.forEach((source, referenceIndex) => {
    const predicted = applyTransform(transform, source);
    let frameIndex = -1;
    let residualPx = radiusPx;
    for (let index = 0; index < stars.length; index++) {
      const distance = computeDistance(predicted, stars[index]!);
      if (distance < residualPx && !isMatched[index]) {
        frameIndex = index;
        residualPx = distance;
      }
    }
    if (frameIndex < 0) return;
    isMatched[frameIndex] = 1;
    matches.push({
      source,
      target: stars[frameIndex]!,
      referenceIndex,
      frameIndex,
      residualPx,
    });
  });
  return matches;
}

function findCoarseMatches(referenceStars: Point[], stars: Point[]) {
  const conclusiveCount =
    CONCLUSIVE_MATCH_SHARE * Math.min(referenceStars.length, stars.length);
  let best = { matches: [] as StarMatch[], isMirrored: false };
  for (const { pairs, isMirrored } of matchTriangles(referenceStars, stars)) {
    const transform = fitSimilarity(pairs, isMirrored);
    const areaRatio = computeAreaRatio(transform);
    if (Math.max(areaRatio, 1 / areaRatio) > MAX_AREA_RATIO) continue;
    const matches = matchStars(
      referenceStars,
      stars,
      transform,
      COARSE_RADIUS_PX,
    );
    if (matches.length > best.matches.length) best = { matches, isMirrored };
    if (matches.length >= Math.max(MIN_MATCH_COUNT, conclusiveCount)) break;
  }
  return best;
}

function fitInliers(matches: StarMatch[], isMirrored: boolean): Transform {
  const limitPx =
    OUTLIER_RESIDUAL_RATIO *
    computeMedian(matches.map(({ residualPx }) => residualPx));
  const inliers = matches.filter(({ residualPx }) => residualPx <= limitPx);
  return inliers.length >= MIN_AFFINE_MATCH_COUNT
    ? fitAffine(inliers)
    : fitSimilarity(inliers, isMirrored);
}

/** More matches than two unrelated fields of this density give by chance. */
function computeRequiredMatchCount(
  reference: ReferenceField,
  starCount: number,
): number {
  const matchAreaShare =
    (Math.PI * FINE_RADIUS_PX ** 2) / (reference.width * reference.height);
  const chanceCount = reference.stars.length * starCount * matchAreaShare;
  return Math.max(
    MIN_MATCH_COUNT +
      Math.floor(chanceCount + CHANCE_MATCH_SIGMA * Math.sqrt(chanceCount)),
    MIN_MATCH_SHARE * Math.min(reference.stars.length, starCount),
  );
}

function registerByTriangles(
  reference: ReferenceField,
  stars: Point[],
): Registration | null {
  const coarse = findCoarseMatches(
    reference.stars.slice(0, PATTERN_STAR_COUNT),
    stars.slice(0, PATTERN_STAR_COUNT),
  );
  let { matches } = coarse;
  for (const radiusPx of MATCH_RADII_PX) {
    if (matches.length < MIN_MATCH_COUNT) return null;
    matches = matchStars(
      reference.stars,
      stars,
      fitInliers(matches, coarse.isMirrored),
      radiusPx,
    );
  }
  if (matches.length < computeRequiredMatchCount(reference, stars.length))
    return null;
  return { transform: fitInliers(matches, coarse.isMirrored), matches };
}

/** Too few stars for a pattern: takes the shift that matches most, the brightest pair on a tie. */
function registerByShift(
  referenceStars: Point[],
  stars: Point[],
): Registration | null {
  const [best] = referenceStars
    .flatMap((source) =>
      stars.map((target) =>
        createTranslation(target.x - source.x, target.y - source.y),
      ),
    )
    .map((transform) => ({
      transform,
      matches: matchStars(referenceStars, stars, transform, FINE_RADIUS_PX),
    }))
    .sort((first, second) => second.matches.length - first.matches.length);
  const requiredCount =
    CONCLUSIVE_MATCH_SHARE * Math.min(referenceStars.length, stars.length);
  return best && best.matches.length >= requiredCount ? best : null;
}

/**
 * Aligns `stars` (brightest first) with the reference at any shift, rotation, binning and
 * row order. Null when they show another field.
 */
export function registerStars(
  reference: ReferenceField,
  stars: Point[],
): Registration | null {
  const positions = stars.map(({ x, y }) => ({ x, y }));
  const isSparse =
    Math.max(reference.stars.length, stars.length) <= MAX_SPARSE_STAR_COUNT;
  return (
    registerByTriangles(reference, positions) ??
    (isSparse ? registerByShift(reference.stars, positions) : null)
  );
}
