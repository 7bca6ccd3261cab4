import { buildNotification } from '@dev/fixtures/account';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { updatePreferences } from '@/stores/preferences.store';

import { createLocalPushGateway } from './push-gateway.service';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = buildNotification({
  cause: 'rigProblem',
  subjectId: null,
});

const createGateway = () => {
  const unsubscribeFromFeed = jest.fn();
  const feed = {
    deliverMissedNotifications: jest.fn((handler) => handler(NOTIFICATION)),
    watchNotifications: jest.fn(() => unsubscribeFromFeed),
  };
  const gateway = createLocalPushGateway(feed);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { gateway, feed, unsubscribeFromFeed, taskName, runTask };
};

const buildTapResponse = () => ({
  notification: {
    request: Notifications.scheduleNotificationAsync.mock.lastCall[0],
  },
});

describe('local push gateway', () => {
  it('displays a notification of the feed on its channel', async () => {
    const { gateway, feed } = createGateway();
    await gateway.register();

    await feed.watchNotifications.mock.lastCall[0](NOTIFICATION);

    expect(
      Notifications.scheduleNotificationAsync.mock.lastCall[0],
    ).toMatchObject({
      content: { title: NOTIFICATION.title, body: NOTIFICATION.body },
      trigger: {
        channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0],
      },
    });
  });

  it('registers the task that it defined', async () => {
    const { gateway, taskName } = createGateway();

    await gateway.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('displays missed notifications from the background task', async () => {
    const { runTask } = createGateway();

    const result = await runTask();

    expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('reports a failed catch-up to the system', async () => {
    const { feed, runTask } = createGateway();
    feed.deliverMissedNotifications.mockRejectedValue(new Error('timeout'));

    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  it('leaves nothing behind after unregister', async () => {
    const { gateway, unsubscribeFromFeed, taskName } = createGateway();
    await gateway.register();

    await gateway.unregister();

    expect(unsubscribeFromFeed).toHaveBeenCalled();
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('reports a tap', async () => {
    const { gateway, runTask } = createGateway();
    const listener = jest.fn();
    gateway.onMessage(listener);
    await runTask();

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
      buildTapResponse(),
    );

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('reports and clears the tap that launched the app', async () => {
    const { gateway, runTask } = createGateway();
    const listener = jest.fn();
    await runTask();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildTapResponse(),
    );

    gateway.onMessage(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('shows no banner over red light', async () => {
    createGateway();
    updatePreferences({ redLight: true });

    const behavior =
      await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldShowList: true,
    });
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (status, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createGateway().gateway.getPermission()).toBe(expected);
  });
});
