import { requireRecord } from '../http/api-error.ts';
import { type CatalogEntry, listCatalogEntries } from './catalog.repository.ts';
import type { CatalogObject } from './catalog.schemas.ts';
import { toSearchKey } from './search-key.ts';

const MAX_RESULT_COUNT = 30;

/** Ranks a whole name above the start of a name, and that above a later word. Prominence breaks ties. */
export function searchCatalog(query: string): CatalogObject[] {
  const key = toSearchKey(query);
  if (key === '') return [];

  const candidates = listCatalogEntries().filter((entry) =>
    entry.searchKeys.includes(key),
  );
  const matches = [`|${key}|`, `|${key}`, ` ${key}`].flatMap((pattern) =>
    candidates
      .filter((entry) => entry.searchKeys.includes(pattern))
      .slice(0, MAX_RESULT_COUNT),
  );
  return [...new Set(matches)].slice(0, MAX_RESULT_COUNT).map(toCatalogObject);
}

export function getCatalogObject(objectId: string): CatalogObject {
  const entry = listCatalogEntries().find(({ id }) => id === objectId);
  return toCatalogObject(requireRecord(entry ?? null, 'object'));
}

function toCatalogObject(entry: CatalogEntry): CatalogObject {
  const { kind, spiralStage, popularity, searchKeys, ...object } = entry;
  return object;
}
