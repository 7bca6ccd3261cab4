import { buildRun } from '@dev/fixtures/runs';
import { buildStorageUsage } from '@dev/fixtures/storage';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const DELETE_ROUTE = 'DELETE /api/runs/{id}/originals';
const DELETE_LABEL = 'Delete the originals of Heart Nebula';

const renderStorage = (runOverrides) => {
  const run = buildRun({
    name: 'Heart Nebula',
    originalBytes: 2_000_000_000,
    ...runOverrides,
  });
  return renderApp('/storage', {
    responses: {
      'GET /api/runs': { items: [run], nextCursor: null },
      [DELETE_ROUTE]: { ...run, originalBytes: 0 },
    },
  });
};

describe('Storage', () => {
  it('shows the total and the usage of each run', async () => {
    await renderStorage();

    expect(screen.getByLabelText('Used: 28.9 GB')).toBeOnTheScreen();
    expect(screen.getByText('Sat 17 Oct · 2.0 GB')).toBeOnTheScreen();
  });

  it('says when uploads start to wait', async () => {
    const { api } = await renderStorage();

    api.emitEvent({
      type: 'storage',
      record: buildStorageUsage({ blockedBy: 'disk', availableBytes: 0 }),
    });
    await advanceTime();

    expect(screen.getByText('The server’s disk is full')).toBeOnTheScreen();
  });

  it('deletes the originals of a run after a confirmation', async () => {
    const { api } = await renderStorage();
    await pressButton(DELETE_LABEL);

    await pressButton('Delete');

    expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Sat 17 Oct · No originals')).toBeOnTheScreen();
  });

  it('shows why the server kept the originals', async () => {
    const { api } = await renderStorage();
    api.failRoute(DELETE_ROUTE, 409, {
      code: 'conflict',
      message: 'This run is being developed.',
    });
    await pressButton(DELETE_LABEL);

    await pressButton('Delete');

    expect(screen.getByText('This run is being developed.')).toBeOnTheScreen();
  });

  it('deletes the originals outside a run after a confirmation', async () => {
    await renderApp('/storage', {
      responses: {
        'GET /api/storage': buildStorageUsage({
          standaloneOriginalBytes: 1_500_000_000,
        }),
        'DELETE /api/storage/standalone-originals': buildStorageUsage(),
      },
    });
    await pressButton('Delete the originals outside a run');

    await pressButton('Delete');

    expect(screen.getByText('1.5 GB freed')).toBeOnTheScreen();
    expect(screen.queryByText('Frames outside a run')).toBeNull();
  });

  it('protects the originals of a running run', async () => {
    await renderStorage({ state: 'running' });

    expect(screen.getByText('In use')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: DELETE_LABEL })).toBeNull();
  });
});
