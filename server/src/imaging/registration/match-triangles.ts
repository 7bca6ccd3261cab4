import type { Point } from '../frame.types.ts';
import { computeDistance, type PointPair } from './transform.ts';

interface Triangle {
  /** Ordered by the length of the opposite side, shortest first. */
  vertices: Point[];
  /** The shortest and the middle side over the longest: invariant under shift, rotation and scale. */
  shortRatio: number;
  middleRatio: number;
  isClockwise: boolean;
}

interface TriangleMatch {
  pairs: PointPair[];
  isMirrored: boolean;
}

const NEIGHBOR_COUNT = 6;
const RATIO_TOLERANCE = 0.02;
const MAX_MATCH_COUNT = 300;

function createTriangle(corners: Point[]): Triangle {
  const sides = corners
    .map((vertex, index) => ({
      vertex,
      length: computeDistance(
        corners[(index + 1) % 3]!,
        corners[(index + 2) % 3]!,
      ),
    }))
    .sort((first, second) => first.length - second.length);
  const vertices = sides.map(({ vertex }) => vertex);
  const [first, second, third] = vertices as [Point, Point, Point];
  return {
    vertices,
    shortRatio: sides[0]!.length / sides[2]!.length,
    middleRatio: sides[1]!.length / sides[2]!.length,
    isClockwise:
      (second.x - first.x) * (third.y - first.y) >
      (second.y - first.y) * (third.x - first.x),
  };
}

/** Triangles of near neighbors, which two frames share even when they overlap only in part. */
function listTriangles(points: Point[]): Triangle[] {
  const cornersByKey = new Map<string, Point[]>();
  points.forEach((point, pointIndex) => {
    const neighborIndices = points
      .map((other, index) => ({
        index,
        distance: computeDistance(point, other),
      }))
      .sort((first, second) => first.distance - second.distance)
      .slice(1, NEIGHBOR_COUNT + 1)
      .map(({ index }) => index);
    neighborIndices.forEach((secondIndex, rank) => {
      for (const thirdIndex of neighborIndices.slice(rank + 1)) {
        const indices = [pointIndex, secondIndex, thirdIndex].sort(
          (first, second) => first - second,
        );
        cornersByKey.set(
          indices.join(),
          indices.map((index) => points[index]!),
        );
      }
    });
  });
  return [...cornersByKey.values()].map(createTriangle);
}

/** Corresponding vertices of similar triangles, the most similar first. Many are coincidences. */
export function matchTriangles(
  sourcePoints: Point[],
  targetPoints: Point[],
): TriangleMatch[] {
  const targetTriangles = listTriangles(targetPoints);
  const candidates: {
    source: Triangle;
    target: Triangle;
    difference: number;
  }[] = [];
  for (const source of listTriangles(sourcePoints)) {
    for (const target of targetTriangles) {
      const difference =
        Math.abs(source.shortRatio - target.shortRatio) +
        Math.abs(source.middleRatio - target.middleRatio);
      if (difference < RATIO_TOLERANCE)
        candidates.push({ source, target, difference });
    }
  }

  return candidates
    .sort((first, second) => first.difference - second.difference)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ source, target }) => ({
      pairs: source.vertices.map((vertex, index) => ({
        source: vertex,
        target: target.vertices[index]!,
      })),
      isMirrored: source.isClockwise !== target.isClockwise,
    }));
}
