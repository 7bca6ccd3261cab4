import { SESSION } from '@dev/fixtures/account';
import { buildRun } from '@dev/fixtures/runs';
import { buildSite } from '@dev/fixtures/site';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp, renderAppHook } from '@dev/testing/render-app';
import { changeAppState, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import { useRuns } from '@/actions/runs';

const SITE_SUMMARY = /^Backyard · /;

const createUnreachableApi = () => {
  const api = createStandInApi();
  api.setReachable(false);
  return api;
};

const fillOfflineCache = async () => {
  const { unmount } = await renderApp('/settings');
  await advanceTime(10_000);
  unmount();
};

describe('live data', () => {
  it('shows the record of an event without a request', async () => {
    const { api } = await renderApp('/settings');
    const requestCount = api.listRequests('GET /api/site').length;

    api.emitEvent({
      type: 'site',
      record: { site: buildSite({ name: 'Hilltop' }) },
    });
    await advanceTime(60_000);

    expect(screen.getByText(/^Hilltop · /)).toBeOnTheScreen();
    expect(api.listRequests('GET /api/site')).toHaveLength(requestCount);
  });

  it('has each record once after a gap and a repeated event', async () => {
    const runs = [8, 7, 6, 5, 4, 3, 2, 1].map((day) =>
      buildRun({ startedAt: `2026-10-0${day}T20:00:00Z` }),
    );
    const { api, result } = await renderAppHook(() => useRuns().data, {
      responses: {
        'GET /api/runs': { items: runs.slice(5), nextCursor: null },
      },
    });

    api.closeStreams();
    api.setResponse('GET /api/runs', {
      items: runs.slice(1),
      nextCursor: null,
    });
    api.scheduleEvent({ type: 'run', record: runs[1] }, 1500);
    api.scheduleEvent({ type: 'run', record: runs[0] }, 1600);
    await advanceTime(2000);

    expect(result.current).toEqual(runs);
  });

  it('closes the stream in the background', async () => {
    const { api } = await renderApp('/about');

    await changeAppState('background');

    expect(api.countOpenStreams()).toBe(0);
  });

  it('refetches on return to the foreground', async () => {
    const { api } = await renderApp('/settings');
    await changeAppState('background');
    api.setResponse('GET /api/site', { site: buildSite({ name: 'Hilltop' }) });

    await changeAppState('active');

    expect(screen.getByText(/^Hilltop · /)).toBeOnTheScreen();
  });

  it('reconnects at once when the network changes', async () => {
    const { api, adapters } = await renderApp('/about', {
      api: createUnreachableApi(),
    });
    api.setReachable(true);

    adapters.network.addChangeListener.mock.lastCall[0]();
    await advanceTime();

    expect(api.countOpenStreams()).toBe(1);
  });
});

describe('offline', () => {
  it('shows the banner with the time at the site, above the cached content', async () => {
    const { api } = await renderApp('/settings');

    api.setReachable(false);
    await advanceTime();

    expect(screen.getByText('Offline – last update 23:41')).toBeOnTheScreen();
    expect(screen.getByText(SITE_SUMMARY)).toBeOnTheScreen();
  });

  it('hides the banner after a successful Retry', async () => {
    const { api } = await renderApp('/about', { api: createUnreachableApi() });
    api.setReachable(true);

    await pressButton('Retry');

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('shows cached content after a cold start without a network', async () => {
    await fillOfflineCache();

    await renderApp('/settings', {
      api: createUnreachableApi(),
      now: '2026-10-20T08:00:00Z',
    });

    expect(
      screen.getByText('Offline – last update 17 Oct, 23:41'),
    ).toBeOnTheScreen();
    expect(screen.getByText(SITE_SUMMARY)).toBeOnTheScreen();
  });

  it('shows nothing that was cached for another server', async () => {
    await fillOfflineCache();

    await renderApp('/settings', {
      api: createUnreachableApi(),
      session: { ...SESSION, serverUrl: 'https://other.culmina.test' },
    });

    expect(screen.queryByText(SITE_SUMMARY)).toBeNull();
  });
});
