import { QueryObserver } from '@tanstack/react-query';

import {
  createQueryClient,
  refetchAllQueries,
  setRecord,
  updateQueries,
} from './query-cache.service';

const queryKey = ['frames'];

const addEighthFrame = (frames) => [...new Set([...frames, 8])];

const startSlowFetch = (queryClient, response) =>
  void queryClient.prefetchQuery({
    queryKey,
    queryFn: () =>
      new Promise((resolve) => setTimeout(() => resolve(response), 100)),
  });

beforeEach(() => jest.useFakeTimers());

describe('updateQueries', () => {
  it('applies an update to a response that was already in flight', async () => {
    const queryClient = createQueryClient();
    startSlowFetch(queryClient, [7]);

    updateQueries(queryClient, queryKey, addEighthFrame);
    await jest.advanceTimersByTimeAsync(100);

    expect(queryClient.getQueryData(queryKey)).toEqual([7, 8]);
  });

  it('keeps a query outdated that missed events', async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKey, [1, 2, 3]);
    await refetchAllQueries(queryClient);

    updateQueries(queryClient, queryKey, addEighthFrame);

    expect(queryClient.getQueryState(queryKey)).toMatchObject({
      data: [1, 2, 3, 8],
      isInvalidated: true,
    });
  });

  it('invents no list for a query that never loaded', () => {
    const queryClient = createQueryClient();

    updateQueries(queryClient, queryKey, addEighthFrame);

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });
});

describe('setRecord', () => {
  it('wins over an older response in flight', async () => {
    const queryClient = createQueryClient();
    startSlowFetch(queryClient, 'older');

    setRecord(queryClient, queryKey, 'newer');
    await jest.advanceTimersByTimeAsync(100);

    expect(queryClient.getQueryData(queryKey)).toBe('newer');
  });
});

describe('refetchAllQueries', () => {
  it('restarts a first fetch that is still in flight', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest
      .fn()
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue('current');
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(
      () => undefined,
    );

    await refetchAllQueries(queryClient);

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  });
});
