import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import type { AccountNotification } from '@/api/types.gen';
import { zAccountNotification } from '@/api/zod.gen';
import { usePreferencesStore } from '@/stores/preferences.store';

import type { NotificationFeed } from './notification-feed.service';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  /** Starts to display the signed-in account's notifications. */
  register: () => Promise<void>;
  /** Stops, and withdraws the notifications on display. */
  unregister: () => Promise<void>;
  /** Calls `listener` with each notification that the user taps. Returns the unsubscribe function. */
  onMessage: (
    listener: (notification: AccountNotification) => void,
  ) => () => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
}

const CATCH_UP_TASK_NAME = 'notification-catch-up';
const CATCH_UP_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'night';

const convertPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Your night',
    importance: Notifications.AndroidImportance.HIGH,
  });

const displayNotification = async (notification: AccountNotification) => {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      // As JSON text, null fields survive the native conversions.
      data: { record: JSON.stringify(notification) },
      sound: true,
    },
    trigger: { channelId: CHANNEL_ID },
  });
};

/** A system banner would end dark adaptation. Android omits the banner only for a silent notification. */
const getForegroundBehavior = async () => {
  const { redLight } = usePreferencesStore.getState();
  return {
    shouldShowBanner: !redLight,
    shouldPlaySound: !redLight,
    shouldShowList: true,
    shouldSetBadge: false,
  };
};

const subscribeToTaps: PushGateway['onMessage'] = (listener) => {
  const handleResponse = (
    response: Notifications.NotificationResponse | null,
  ) => {
    const record = response?.notification.request.content.data?.record;
    if (typeof record !== 'string') return;
    Notifications.clearLastNotificationResponse();
    const { data: notification } = zAccountNotification.safeParse(
      JSON.parse(record),
    );
    if (notification) listener(notification);
  };

  // The tap that launched the app precedes every listener.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

/**
 * Displays the feed as local notifications; there is no push vendor. Call it while
 * the bundle loads, because the system runs the background task without mounting the app.
 */
export const createLocalPushGateway = (feed: NotificationFeed): PushGateway => {
  let unsubscribeFromFeed: (() => void) | undefined;

  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });

  TaskManager.defineTask(CATCH_UP_TASK_NAME, () =>
    feed.deliverMissedNotifications(displayNotification).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

  return {
    register: async () => {
      unsubscribeFromFeed ??= feed.watchNotifications(displayNotification);
      await createChannel();
      await BackgroundTask.registerTaskAsync(CATCH_UP_TASK_NAME, {
        minimumInterval: CATCH_UP_INTERVAL_MINUTES,
      });
    },
    unregister: async () => {
      unsubscribeFromFeed?.();
      unsubscribeFromFeed = undefined;
      await BackgroundTask.unregisterTaskAsync(CATCH_UP_TASK_NAME);
      await Notifications.dismissAllNotificationsAsync();
    },
    onMessage: subscribeToTaps,
    getPermission: async () =>
      convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows its prompt only once a channel exists.
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
  };
};
