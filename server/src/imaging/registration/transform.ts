import { solve } from 'ml-matrix';

import type { Point } from '../frame.types.ts';

/** The affine map x' = xx·x + xy·y + shiftX, y' = yx·x + yy·y + shiftY. */
export interface Transform {
  xx: number;
  xy: number;
  yx: number;
  yy: number;
  shiftX: number;
  shiftY: number;
}

export interface PointPair {
  source: Point;
  target: Point;
}

export function createTranslation(shiftX: number, shiftY: number): Transform {
  return { xx: 1, xy: 0, yx: 0, yy: 1, shiftX, shiftY };
}

export function applyTransform(transform: Transform, { x, y }: Point): Point {
  return {
    x: transform.xx * x + transform.xy * y + transform.shiftX,
    y: transform.yx * x + transform.yy * y + transform.shiftY,
  };
}

export function computeDistance(first: Point, second: Point): number {
  return Math.sqrt(
    (first.x - second.x) * (first.x - second.x) +
      (first.y - second.y) * (first.y - second.y),
  );
}

/** Target area per unit of source area. */
export function computeAreaRatio({ xx, xy, yx, yy }: Transform): number {
  return Math.abs(xx * yy - xy * yx);
}

function computeCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Least-squares shift, rotation and scale, after a flip of the source's y axis if `isMirrored`. */
export function fitSimilarity(
  pairs: PointPair[],
  isMirrored: boolean,
): Transform {
  const handedness = isMirrored ? -1 : 1;
  const sourceCenter = computeCentroid(pairs.map(({ source }) => source));
  const targetCenter = computeCentroid(pairs.map(({ target }) => target));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const { source, target } of pairs) {
    const x = source.x - sourceCenter.x;
    const y = handedness * (source.y - sourceCenter.y);
    dotSum += x * (target.x - targetCenter.x) + y * (target.y - targetCenter.y);
    crossSum +=
      x * (target.y - targetCenter.y) - y * (target.x - targetCenter.x);
    squareSum += x * x + y * y;
  }

  const xx = dotSum / squareSum;
  const yx = crossSum / squareSum;
  const rotation = {
    xx,
    xy: -handedness * yx,
    yx,
    yy: handedness * xx,
    shiftX: 0,
    shiftY: 0,
  };
  const rotatedCenter = applyTransform(rotation, sourceCenter);
  return {
    ...rotation,
    shiftX: targetCenter.x - rotatedCenter.x,
    shiftY: targetCenter.y - rotatedCenter.y,
  };
}

/** Least-squares affine map, which also absorbs the shear that refraction adds at low altitude. */
export function fitAffine(pairs: PointPair[]): Transform {
  const solution = solve(
    pairs.map(({ source }) => [source.x, source.y, 1]),
    pairs.map(({ target }) => [target.x, target.y]),
    true,
  );
  return {
    xx: solution.get(0, 0),
    xy: solution.get(1, 0),
    yx: solution.get(0, 1),
    yy: solution.get(1, 1),
    shiftX: solution.get(2, 0),
    shiftY: solution.get(2, 1),
  };
}
