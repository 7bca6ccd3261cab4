import { buildLiveStack, buildRunningNight } from '@dev/fixtures/nights';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

it('follows the stack as frames arrive', async () => {
  const { api } = await renderApp('/live-stack', {
    responses: {
      'GET /api/night': buildRunningNight({ liveStack: buildLiveStack(36) }),
    },
  });

  api.emitEvent({
    type: 'night',
    record: buildRunningNight({ liveStack: buildLiveStack(37) }),
  });
  await advanceTime();

  expect(screen.getByLabelText('Integration: 3 h 5 min')).toBeVisible();
  expect(
    screen.getByLabelText('Picture of the live stack').props.source[0].uri,
  ).toMatch(/version=37$/);
});

it('explains that there is no stack before the first frame', async () => {
  await renderApp('/live-stack', {
    responses: { 'GET /api/night': buildRunningNight() },
  });

  expect(screen.getByText('No live stack yet')).toBeVisible();
});
