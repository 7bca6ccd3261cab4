import { buildNotification, SESSION } from '@dev/fixtures/account';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { createFakePushGateway } from '@dev/stand-ins/fake-push-gateway';
import { createTestAdapters } from '@dev/testing/test-adapters';

import {
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferences.store';

import { createServices } from './create-services';

/** The feed as the background task sees it: no component is mounted. It has already seen notification 1. */
const createFeed = async (session = SESSION) => {
  const notifications = [buildNotification({ number: 1 })];
  const api = createStandInApi({
    'GET /api/notifications': ({ query }) =>
      notifications.filter(({ number }) => number > Number(query.afterNumber)),
  });
  const createPushGateway = jest.fn(createFakePushGateway().connect);
  createServices({ ...createTestAdapters(api, session), createPushGateway });
  const [feed] = createPushGateway.mock.lastCall;
  const deliveredNumbers = [];
  const deliverMissed = () =>
    feed.deliverMissed(({ number }) => void deliveredNumbers.push(number));
  await deliverMissed();
  return { api, notifications, deliveredNumbers, deliverMissed };
};

describe('notification feed', () => {
  it('skips the notifications from before the sign-in', async () => {
    const { deliveredNumbers } = await createFeed();

    expect(deliveredNumbers).toEqual([]);
  });

  it('delivers each notification once when deliveries overlap', async () => {
    const { notifications, deliveredNumbers, deliverMissed } =
      await createFeed();
    notifications.push(
      buildNotification({ number: 2 }),
      buildNotification({ number: 3 }),
    );

    await Promise.all([deliverMissed(), deliverMissed()]);

    expect(deliveredNumbers).toEqual([2, 3]);
  });

  it('skips a cause that is switched off', async () => {
    const { notifications, deliveredNumbers, deliverMissed } =
      await createFeed();
    updatePreferences({
      notify: { ...usePreferencesStore.getState().notify, imageDone: false },
    });
    notifications.push(
      buildNotification({ number: 2, cause: 'imageDone' }),
      buildNotification({ number: 3, cause: 'runFailed' }),
    );

    await deliverMissed();

    expect(deliveredNumbers).toEqual([3]);
  });

  it('catches up after a failed request', async () => {
    const { api, notifications, deliveredNumbers, deliverMissed } =
      await createFeed();
    notifications.push(buildNotification({ number: 2 }));
    api.setReachable(false);
    await Promise.allSettled([deliverMissed()]);
    api.setReachable(true);

    await deliverMissed();

    expect(deliveredNumbers).toEqual([2]);
  });

  it('makes no request while signed out', async () => {
    const { api } = await createFeed(null);

    expect(api.listRequests('GET /api/notifications')).toEqual([]);
  });
});
