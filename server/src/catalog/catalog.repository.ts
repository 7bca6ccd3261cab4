import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { CatalogObject } from './catalog.schemas.ts';
import type { ObjectKind } from './object-kinds.ts';

export const OBJECTS_FILE_URL = new URL(
  '../../data/objects.json.gz',
  import.meta.url,
);
export const STARS_FILE_URL = new URL(
  '../../data/stars.json.gz',
  import.meta.url,
);

export interface CatalogEntry extends CatalogObject {
  kind: ObjectKind;
  /** De Vaucouleurs stage of a spiral, from 1 (Sa) to 9 (Sm). */
  spiralStage: number | null;
  /** From 1 to 3 (a showpiece) for the imaging targets that the app bundles, otherwise 0. */
  popularity: number;
  /** Every normalized spelling, each between two `|`. Weaker matches follow, each after a space. */
  searchKeys: string;
}

/** J2000 position, visual magnitude and B − V. */
export type StarRow = [
  raHours: number,
  decDeg: number,
  mag: number,
  colorIndex: number,
];

let entries: CatalogEntry[] | undefined;
let starRows: StarRow[] | undefined;

/** Every object, the most prominent first. The file is read on the first call. */
export function listCatalogEntries(): CatalogEntry[] {
  entries ??= readCompressedJson(OBJECTS_FILE_URL) as CatalogEntry[];
  return entries;
}

/** Every star down to magnitude 8. The file is read on the first call. */
export function listStarRows(): StarRow[] {
  starRows ??= readCompressedJson(STARS_FILE_URL) as StarRow[];
  return starRows;
}

function readCompressedJson(fileUrl: URL): unknown {
  return JSON.parse(gunzipSync(readFileSync(fileUrl)).toString());
}
