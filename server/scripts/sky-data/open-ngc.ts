import { execFileSync } from 'node:child_process';

import type { ObjectKind } from '../../src/catalog/object-kinds.ts';
import { DEGREES_PER_HOUR } from '../../src/sky-image/render/vector.ts';
import { parseDesignations } from './designations.ts';
import type { SourceRecord } from './source-record.ts';

interface OpenNgcRow {
  type: number;
  ra: number;
  dec: number;
  magnitude: number | null;
  name: string;
  long_name: string | null;
  major_axis: number | null;
  minor_axis: number | null;
  position_angle: number | null;
}

const QUERY =
  'select type, ra, dec, magnitude, name, long_name, major_axis, minor_axis, position_angle from cat';
/** KStars gives this type to duplicate and nonexistent entries. */
const UNKNOWN_TYPE = 255;
const KINDS_BY_TYPE: Record<number, ObjectKind> = {
  0: 'star',
  3: 'openCluster',
  4: 'globularCluster',
  5: 'brightNebula',
  6: 'planetaryNebula',
  7: 'supernovaRemnant',
  8: 'galaxy',
  13: 'asterism',
  14: 'galaxyGroup',
  17: 'doubleStar',
};

/** Reads the SQLite edition of OpenNGC that KStars ships. */
export function readOpenNgc(databasePath: string): SourceRecord[] {
  const output = execFileSync(
    'sqlite3',
    ['-readonly', '-json', databasePath, QUERY],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  const rows = JSON.parse(output) as OpenNgcRow[];
  const originalNames = new Map(
    rows
      .filter((row) => row.type !== UNKNOWN_TYPE)
      .map((row) => [getPositionKey(row), row.name]),
  );

  return rows.map((row) => {
    const originalName = originalNames.get(getPositionKey(row));
    const isDuplicate = row.type === UNKNOWN_TYPE && originalName !== undefined;
    return toRecord(row, isDuplicate ? [originalName] : []);
  });
}

function getPositionKey({ ra, dec }: OpenNgcRow): string {
  return `${ra} ${dec}`;
}

function toRecord(row: OpenNgcRow, preferredNames: string[]): SourceRecord {
  return {
    designations: parseDesignations([
      ...preferredNames,
      row.name,
      ...(row.long_name?.split(', ') ?? []),
    ]),
    kind: KINDS_BY_TYPE[row.type],
    position: { raHours: row.ra / DEGREES_PER_HOUR, decDeg: row.dec },
    mag: row.magnitude ?? undefined,
    axesArcmin: row.major_axis
      ? [row.major_axis, row.minor_axis ?? undefined]
      : undefined,
    positionAngleDeg: row.position_angle ?? undefined,
  };
}
