import { act, renderHook } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection.store';

import { useThumbnailQueue } from './use-thumbnail-queue';

const OBJECT_IDS = ['M1', 'M2', 'M3', 'M4'];

describe('useThumbnailQueue', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  it('requests nothing while the list keeps changing', () => {
    const { result, rerender } = renderHook(useThumbnailQueue, {
      initialProps: ['M1'],
    });

    act(() => jest.advanceTimersByTime(200));
    rerender(OBJECT_IDS);
    act(() => jest.advanceTimersByTime(200));

    expect(result.current.queuedIds).toEqual(OBJECT_IDS);
  });

  it('releases the next thumbnail when one has loaded', () => {
    const { result } = renderHook(() => useThumbnailQueue(OBJECT_IDS));
    act(() => jest.runOnlyPendingTimers());

    act(() => result.current.settleThumbnail('M2'));

    expect(result.current.queuedIds).toEqual(['M4']);
  });

  it('queues nothing while offline', () => {
    useConnectionStore.setState({ isOffline: true });

    const { result } = renderHook(() => useThumbnailQueue(OBJECT_IDS));

    expect(result.current.queuedIds).toEqual([]);
  });
});
