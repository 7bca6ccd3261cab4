import { RADIANS_PER_DEGREE } from '../../src/sky-image/render/vector.ts';
import {
  type Coordinates,
  readFeatures,
  toPosition,
} from './celestial-files.ts';
import type { CatalogStar } from './celestial-stars.ts';
import { roundNumber } from './source-record.ts';

const MILKY_WAY_SPACING_DEG = 2.5;
const GOLDEN_ANGLE_DEG = 180 * (3 - Math.sqrt(5));

export function buildMapStars(stars: CatalogStar[]) {
  return {
    stars: stars.map(({ row: [raHours, decDeg, mag, colorIndex] }) => [
      roundNumber(raHours, 3),
      roundNumber(decDeg, 2),
      roundNumber(mag, 1),
      roundNumber(colorIndex, 1),
    ]),
    names: stars.flatMap(({ hipparcosNumber, name }, starIndex) =>
      name ? { starIndex, id: `HIP${hipparcosNumber}`, name } : [],
    ),
  };
}

/** Both files list the constellations in the same order, with Serpens twice. */
export function buildConstellations() {
  const figures = readFeatures<unknown, Coordinates[][]>(
    'constellations.lines.json',
  );
  return readFeatures<{ name: string; rank: string }>(
    'constellations.json',
  ).map(({ properties, geometry }, index) => {
    const [raHours, decDeg] = toMapPoint(geometry.coordinates);
    const lines = figures[index]?.geometry.coordinates.map((line) =>
      line.map(toMapPoint),
    );
    return {
      name: properties.name.normalize('NFKC'),
      rank: Number(properties.rank),
      raHours,
      decDeg,
      lines,
    };
  });
}

/** Samples the five nested brightness contours at evenly spaced points, which need no clipping when projected. */
export function buildMilkyWay() {
  const contours = readFeatures<unknown, Coordinates[][][]>('mw.json').map(
    ({ geometry }) => geometry.coordinates.flat(),
  );
  const points = createFibonacciLattice(MILKY_WAY_SPACING_DEG).flatMap(
    (point) => {
      const level = contours.filter((rings) =>
        isInsideRings(point, rings),
      ).length;
      return level > 0 ? [[...toMapPoint(point), level]] : [];
    },
  );
  return { spacingDeg: MILKY_WAY_SPACING_DEG, points };
}

function toMapPoint(
  coordinates: Coordinates,
): [raHours: number, decDeg: number] {
  const { raHours, decDeg } = toPosition(coordinates);
  return [roundNumber(raHours, 3), roundNumber(decDeg, 2)];
}

function createFibonacciLattice(spacingDeg: number): Coordinates[] {
  const pointCount = Math.round(
    (4 * Math.PI) / (spacingDeg * RADIANS_PER_DEGREE) ** 2,
  );
  return Array.from({ length: pointCount }, (_value, index) => [
    wrapLongitude(index * GOLDEN_ANGLE_DEG),
    Math.asin(1 - (2 * index + 1) / pointCount) / RADIANS_PER_DEGREE,
  ]);
}

/** Even–odd test along the meridian to the north celestial pole, which lies outside the Milky Way. */
function isInsideRings(point: Coordinates, rings: Coordinates[][]): boolean {
  const crossings = rings.flatMap((ring) =>
    ring.filter((start, index) =>
      isEdgeNorthOfPoint(start, ring[index + 1] ?? start, point),
    ),
  );
  return crossings.length % 2 === 1;
}

function isEdgeNorthOfPoint(
  start: Coordinates,
  end: Coordinates,
  [longitudeDeg, latitudeDeg]: Coordinates,
): boolean {
  if (start[1] <= latitudeDeg) return false;
  const startOffsetDeg = wrapLongitude(start[0] - longitudeDeg);
  const endOffsetDeg = wrapLongitude(end[0] - longitudeDeg);
  return (
    startOffsetDeg < 0 !== endOffsetDeg < 0 &&
    Math.abs(startOffsetDeg - endOffsetDeg) < 180
  );
}

function wrapLongitude(longitudeDeg: number): number {
  return longitudeDeg - 360 * Math.round(longitudeDeg / 360);
}
