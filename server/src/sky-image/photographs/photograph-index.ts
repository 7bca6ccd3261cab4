import { access, readFile } from 'node:fs/promises';
import path from 'node:path';

import JSON5 from 'json5';
import { z } from 'zod';

import type { SkyRegion } from '../render/projection.ts';
import {
  addVectors,
  DEGREES_PER_HOUR,
  getLength,
  getSeparationRad,
  scaleVector,
  toVector,
  type Vector,
} from '../render/vector.ts';

export type Edge = 'left' | 'right' | 'top' | 'bottom';

export interface IndexedPhotograph {
  filePath: string;
  credit: string | null;
  /** x increases to the right of the picture and y downwards. */
  region: SkyRegion;
}

const INDEX_FILE_NAME = 'textures.json';
/** Two edges are one seam if their midpoints are closer than this fraction of half the picture's side. */
const SEAM_TOLERANCE = 0.04;

const cornerSchema = z
  .tuple([z.number(), z.number()])
  .transform(([raDeg, decDeg]) =>
    toVector({ raHours: raDeg / DEGREES_PER_HOUR, decDeg }),
  );

const indexSchema = z.object({
  subTiles: z.array(
    z.object({
      imageUrl: z.string(),
      // Stellarium's own file spells this key both ways.
      imageCredits: z
        .object({ short: z.string(), Short: z.string() })
        .partial()
        .default({}),
      worldCoords: z.tuple([
        z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]),
      ]),
    }),
  ),
});

/** Reads the index of a directory in Stellarium's format, whose numbers (such as `-.97`) are not valid JSON. */
export async function readPhotographIndex(
  directory: string,
): Promise<IndexedPhotograph[]> {
  const indexPath = path.join(directory, INDEX_FILE_NAME);
  const result = indexSchema.safeParse(
    JSON5.parse(await readFile(indexPath, 'utf8')),
  );
  if (!result.success)
    throw new Error(
      `${indexPath} is not a photograph index:\n${z.prettifyError(result.error)}`,
    );

  const photographs = result.data.subTiles.map(
    ({ imageUrl, imageCredits, worldCoords: [corners] }) => ({
      filePath: path.join(directory, imageUrl),
      credit: imageCredits.short ?? imageCredits.Short ?? null,
      region: toRegion(corners),
    }),
  );
  await Promise.all(photographs.map(({ filePath }) => access(filePath)));
  return photographs;
}

/** The edges along which `photograph` adjoins another tile of a mosaic. */
export function findSeams(
  photograph: IndexedPhotograph,
  index: IndexedPhotograph[],
): Edge[] {
  const toleranceRad = SEAM_TOLERANCE * getLength(photograph.region.xAxis);
  const otherEdges = index
    .filter((other) => other !== photograph)
    .flatMap((other) => listEdges(other.region));
  return listEdges(photograph.region)
    .filter(({ midpoint }) =>
      otherEdges.some(
        (other) => getSeparationRad(other.midpoint, midpoint) < toleranceRad,
      ),
    )
    .map(({ edge }) => edge);
}

function listEdges({
  center,
  xAxis,
  yAxis,
}: SkyRegion): { edge: Edge; midpoint: Vector }[] {
  return [
    { edge: 'left', midpoint: addVectors(center, scaleVector(xAxis, -1)) },
    { edge: 'right', midpoint: addVectors(center, xAxis) },
    { edge: 'top', midpoint: addVectors(center, scaleVector(yAxis, -1)) },
    { edge: 'bottom', midpoint: addVectors(center, yAxis) },
  ];
}

function toRegion([bottomLeft, bottomRight, topRight, topLeft]: [
  Vector,
  Vector,
  Vector,
  Vector,
]): SkyRegion {
  const center = scaleVector(
    addVectors(bottomLeft, bottomRight, topRight, topLeft),
    1 / 4,
  );
  const getAxisToEdge = (start: Vector, end: Vector) =>
    addVectors(
      scaleVector(addVectors(start, end), 1 / 2),
      scaleVector(center, -1),
    );
  return {
    center,
    xAxis: getAxisToEdge(bottomRight, topRight),
    yAxis: getAxisToEdge(bottomLeft, bottomRight),
  };
}
