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
  const createPushGateway = jest.fn(createFakePushGateway().createGateway);
  createServices({ ...createTestAdapters(api, session), createPushGateway });
  const [feed] = createPushGateway.mock.lastCall;
  const deliveredNumbers = [];
  const deliverMissedNotifications = () =>
    feed.deliverMissedNotifications(
      ({ number }) => void deliveredNumbers.push(number),
    );
  await deliverMissedNotifications();
  return { api, notifications, deliveredNumbers, deliverMissedNotifications };
};

describe('notification feed', () => {
  it('skips the notifications from before the sign-in', async () => {
    const { deliveredNumbers } = await createFeed();

    expect(deliveredNumbers).toEqual([]);
  });

  it('delivers each notification once when deliveries overlap', async () => {
    const { notifications, deliveredNumbers, deliverMissedNotifications } =
      await createFeed();
    notifications.push(
      buildNotification({ number: 2 }),
      buildNotification({ number: 3 }),
    );

    await Promise.all([
      deliverMissedNotifications(),
      deliverMissedNotifications(),
    ]);

    expect(deliveredNumbers).toEqual([2, 3]);
  });

  it('skips a cause that is switched off', async () => {
    const { notifications, deliveredNumbers, deliverMissedNotifications } =
      await createFeed();
    updatePreferences({
      notify: { ...usePreferencesStore.getState().notify, imageDone: false },
    });
    notifications.push(
      buildNotification({ number: 2, cause: 'imageDone' }),
      buildNotification({ number: 3, cause: 'runFailed' }),
    );

    await deliverMissedNotifications();

    expect(deliveredNumbers).toEqual([3]);
  });

  it('catches up after a failed request', async () => {
    const { api, notifications, deliveredNumbers, deliverMissedNotifications } =
      await createFeed();
    notifications.push(buildNotification({ number: 2 }));
    api.setReachable(false);
    await Promise.allSettled([deliverMissedNotifications()]);
    api.setReachable(true);

    await deliverMissedNotifications();

    expect(deliveredNumbers).toEqual([2]);
  });

  it('makes no request while signed out', async () => {
    const { api } = await createFeed(null);

    expect(api.listRequests('GET /api/notifications')).toEqual([]);
  });
});
