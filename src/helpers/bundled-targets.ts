import targets from '@assets/sky/targets.json';

import type { ImagingTarget } from '@/astronomy/rank-targets';

interface BundledTarget extends ImagingTarget {
  /** Normalised spellings: each whole name follows a "|", and each later word a space. */
  searchKeys: string;
}

/** The imaging targets that work offline, most popular first. */
export const BUNDLED_TARGETS = targets as BundledTarget[];

/** Drops case, accents, punctuation and leading zeros, as the server does. */
const normalizeQuery = (query: string) =>
  query
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/[^a-z0-9α-ω]/g, '');

/** Matches of a whole name come first, then of a name's start, then of a later word. */
export const searchBundledTargets = (query: string) => {
  const key = normalizeQuery(query);
  if (key === '') return [];
  const patterns = [`|${key}|`, `|${key}`, ` ${key}`];
  return [
    ...new Set(
      patterns.flatMap((pattern) =>
        BUNDLED_TARGETS.filter(({ searchKeys }) =>
          searchKeys.includes(pattern),
        ),
      ),
    ),
  ];
};
