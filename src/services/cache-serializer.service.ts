import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage value of more than about 2 MB. */
const MAX_CHARACTER_COUNT = 1_500_000;
const MAX_QUERY_COUNT = 200;
const MAX_PAGE_COUNT = 4;

const isPagedList = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const trimPages = (data: unknown) =>
  isPagedList(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;

/** A restored query shows its data, even if its latest fetch failed, and counts as outdated. */
const serializeQuery = ({ state, ...query }: PersistedQuery) =>
  JSON.stringify({
    ...query,
    state: {
      ...state,
      data: trimPages(state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  } satisfies PersistedQuery);

const getVersionKey = ({ queryHash, state }: PersistedQuery) =>
  `${queryHash} ${state.dataUpdatedAt} ${state.dataUpdateCount}`;

const selectRecentQueries = (queries: PersistedQuery[]) =>
  [...queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_QUERY_COUNT);

/**
 * Serializes the most recently updated queries that fit the limits, one JSON line each.
 * Device readings change every few seconds, so the lines of unchanged queries are reused.
 */
export const createCacheSerializer = () => {
  let previousLines = new Map<string, string>();

  return ({ clientState, ...header }: PersistedClient) => {
    const lines = new Map<string, string>();
    let characterCount = 0;

    for (const query of selectRecentQueries(clientState.queries)) {
      const versionKey = getVersionKey(query);
      const line = previousLines.get(versionKey) ?? serializeQuery(query);
      if (characterCount + line.length > MAX_CHARACTER_COUNT) continue;
      characterCount += line.length;
      lines.set(versionKey, line);
    }

    previousLines = lines;
    return [JSON.stringify(header), ...lines.values()].join('\n');
  };
};

export const deserializeCache = (text: string): PersistedClient => {
  const [header, ...queries] = text.split('\n').map((line) => JSON.parse(line));
  return { ...header, clientState: { mutations: [], queries } };
};
