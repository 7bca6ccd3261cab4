import constellations from '@assets/sky/constellations.json';
import milkyWay from '@assets/sky/milky-way.json';
import starData from '@assets/sky/stars.json';

import type {
  Annotation,
  Polyline,
  StarCatalog,
  StarColor,
} from './sky-map.types';
import {
  computeDotProduct,
  convertEquatorialToVector,
  packVectors,
} from './vector';

/** Starts with right ascension in hours and declination in degrees. */
type CatalogRow = number[];

const MAGNITUDE_STEP = 0.5;
const FAINTEST_NAMED_MAG = 3.5;

/** Stars up to this magnitude are named at zoom 1, and each fainter magnitude needs twice the zoom. */
const BASE_NAMED_MAG = 1.6;

/** By a constellation's rank, from 1 (prominent) to 3. */
const CONSTELLATION_MIN_ZOOMS = [0, 0.9, 1.6];

/** Spaces out the letters of a constellation's name. */
const HAIR_SPACE = '\u200a';

const convertRowToVector = ([raHours = 0, decDeg = 0]: CatalogRow) =>
  convertEquatorialToVector({ raHours, decDeg });

const packRows = (rows: CatalogRow[]) =>
  packVectors(rows.map(convertRowToVector));

/** `colorIndex` is B−V. */
const classifyStarColor = (colorIndex: number): StarColor => {
  if (colorIndex < 0.1) return 'starBlue';
  if (colorIndex < 0.6) return 'starWhite';
  return colorIndex < 1.2 ? 'starYellow' : 'starOrange';
};

/** One layer for each distinct result of `getStyle`, in order of first appearance. */
const groupIntoLayers = <Style extends object>(
  rows: CatalogRow[],
  getStyle: (row: CatalogRow) => Style,
) => {
  const groups = new Map<string, { style: Style; rows: CatalogRow[] }>();
  for (const row of rows) {
    const style = getStyle(row);
    const key = Object.values(style).join();
    const group = groups.get(key) ?? { style, rows: [] };
    group.rows.push(row);
    groups.set(key, group);
  }
  return [...groups.values()].map((group) => ({
    ...group.style,
    vectors: packRows(group.rows),
  }));
};

const createPolyline = (rows: CatalogRow[]): Polyline => {
  const center = convertRowToVector(rows[Math.floor(rows.length / 2)] ?? []);
  const cosines = rows.map((row) =>
    computeDotProduct(convertRowToVector(row), center),
  );
  return {
    vectors: packRows(rows),
    center,
    radiusRad: Math.acos(Math.min(...cosines)),
  };
};

export const createStarCatalog = (): StarCatalog => ({
  starLayers: groupIntoLayers(
    starData.stars,
    ([, , mag = 0, colorIndex = 0]) => ({
      mag: Math.round(mag / MAGNITUDE_STEP) * MAGNITUDE_STEP,
      color: classifyStarColor(colorIndex),
    }),
  ),
  milkyWayLayers: groupIntoLayers(milkyWay.points, ([, , level = 1]) => ({
    level,
  })),
  milkyWaySpacingDeg: milkyWay.spacingDeg,
  constellationLines: constellations.flatMap(({ lines }) =>
    lines.map(createPolyline),
  ),
});

export const listConstellationNames = () =>
  [...constellations]
    .sort((first, second) => first.rank - second.rank)
    .map((constellation): Annotation => ({
      kind: 'constellation',
      label: [...constellation.name.toUpperCase()].join(HAIR_SPACE),
      direction: convertEquatorialToVector(constellation),
      minZoom: CONSTELLATION_MIN_ZOOMS[constellation.rank - 1],
    }));

export const listStarNames = () =>
  starData.names.flatMap(({ starIndex, id, name }): Annotation[] => {
    const row = starData.stars[starIndex] ?? [];
    const [, , mag = Infinity] = row;
    if (mag > FAINTEST_NAMED_MAG) return [];
    return [
      {
        kind: 'star',
        label: name,
        direction: convertRowToVector(row),
        objectId: id,
        minZoom: 2 ** (mag - BASE_NAMED_MAG),
      },
    ];
  });
