import {
  createCacheSerializer,
  deserializeCache,
} from './cache-serializer.service';

const buildQuery = (queryHash, data, state = {}) => ({
  queryHash,
  queryKey: [queryHash],
  state: {
    data,
    dataUpdatedAt: 1,
    dataUpdateCount: 1,
    status: 'success',
    ...state,
  },
});

const roundTripQueries = (queries, serializeCache = createCacheSerializer()) =>
  deserializeCache(
    serializeCache({
      buster: '',
      timestamp: 0,
      clientState: { mutations: [], queries },
    }),
  ).clientState.queries;

describe('cache serializer', () => {
  it('restores text that contains line breaks', () => {
    const [query] = roundTripQueries([
      buildQuery('run', { message: 'first\nsecond' }),
    ]);

    expect(query.state.data).toEqual({ message: 'first\nsecond' });
  });

  it('restores the data of a query whose refetch failed, as outdated', () => {
    const [query] = roundTripQueries([
      buildQuery('rig', 'cached', {
        status: 'error',
        error: new Error('timeout'),
      }),
    ]);

    expect(query.state).toMatchObject({
      data: 'cached',
      status: 'success',
      error: null,
      isInvalidated: true,
    });
  });

  it('keeps the first four pages of a paged list', () => {
    const pages = [1, 2, 3, 4, 5, 6];

    const [query] = roundTripQueries([
      buildQuery('frames', { pages, pageParams: pages }),
    ]);

    expect(query.state.data).toEqual({
      pages: [1, 2, 3, 4],
      pageParams: [1, 2, 3, 4],
    });
  });

  it('drops the older of two queries that exceed the size limit together', () => {
    const largeData = 'x'.repeat(1_000_000);

    const queries = roundTripQueries([
      buildQuery('small', 'x', { dataUpdatedAt: 1 }),
      buildQuery('older', largeData, { dataUpdatedAt: 2 }),
      buildQuery('newer', largeData, { dataUpdatedAt: 3 }),
    ]);

    expect(queries.map((query) => query.queryHash)).toEqual(['newer', 'small']);
  });

  it('keeps at most 200 queries', () => {
    const queries = Array.from({ length: 250 }, (_, index) =>
      buildQuery(`frame ${index}`, index),
    );

    expect(roundTripQueries(queries)).toHaveLength(200);
  });

  it('serializes a query again only after its data has changed', () => {
    const serializeCache = createCacheSerializer();
    const data = { toJSON: jest.fn(() => 'data') };

    roundTripQueries([buildQuery('series', data)], serializeCache);
    roundTripQueries([buildQuery('series', data)], serializeCache);
    roundTripQueries(
      [buildQuery('series', data, { dataUpdateCount: 2 })],
      serializeCache,
    );

    expect(data.toJSON).toHaveBeenCalledTimes(2);
  });
});
