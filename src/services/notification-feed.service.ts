import AsyncStorage from '@react-native-async-storage/async-storage';

import { listNotifications } from '@/api/sdk.gen';
import type { AccountNotification } from '@/api/types.gen';
import { usePreferencesStore } from '@/stores/preferences.store';
import { getSession } from '@/stores/session.store';

import type { EventStream } from './event-stream.service';

type NotificationHandler = (
  notification: AccountNotification,
) => Promise<void> | void;

/** The account's notifications that the user has switched on, each delivered once. */
export interface NotificationFeed {
  /** Delivers those created since the previous delivery. Works without a mounted app. */
  deliverMissedNotifications: (handler: NotificationHandler) => Promise<void>;
  /** Delivers the missed ones, then each that the event stream announces. Returns the unsubscribe function. */
  watchNotifications: (handler: NotificationHandler) => () => void;

  resetCursor: () => Promise<void>;
}

const CURSOR_STORAGE_KEY = 'notification-cursor';

const deliverAfterCursor = async (handler: NotificationHandler) => {
  const userId = getSession()?.userId;
  if (!userId) return;

  const storedCursor = await AsyncStorage.getItem(CURSOR_STORAGE_KEY);
  const afterNumber = Number(storedCursor);
  const { data: notifications } = await listNotifications({
    query: { afterNumber },
  });
  if (getSession()?.userId !== userId) return;
  await AsyncStorage.setItem(
    CURSOR_STORAGE_KEY,
    String(notifications.at(-1)?.number ?? afterNumber),
  );

  // Without a cursor, the notifications predate the sign-in.
  if (storedCursor === null) return;
  const { notify } = usePreferencesStore.getState();
  for (const notification of notifications.filter(
    ({ cause }) => notify[cause],
  )) {
    await handler(notification);
  }
};

export const createNotificationFeed = (
  eventStream: EventStream,
  restoreState: () => Promise<void>,
): NotificationFeed => {
  let previousDelivery: Promise<unknown> = Promise.resolve();

  // Deliveries run in series, so that no two read the same cursor.
  const deliverMissedNotifications = (handler: NotificationHandler) => {
    const delivery = previousDelivery
      .then(restoreState)
      .then(() => deliverAfterCursor(handler));
    // A failed request leaves the cursor, so the next delivery repeats it.
    previousDelivery = Promise.allSettled([delivery]);
    return delivery;
  };

  return {
    deliverMissedNotifications,
    watchNotifications: (handler) => {
      void deliverMissedNotifications(handler);
      return eventStream.addListener({
        onOpen: () => void deliverMissedNotifications(handler),
        onEvent: ({ type }) => {
          if (type === 'notification') void deliverMissedNotifications(handler);
        },
      });
    },
    resetCursor: () => AsyncStorage.removeItem(CURSOR_STORAGE_KEY),
  };
};
