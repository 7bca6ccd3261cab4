import type { AccountNotification } from '@/api/types.gen';
import type { NotificationFeed } from '@/services/notification-feed.service';
import type {
  PushGateway,
  PushPermission,
} from '@/services/push-gateway.service';

interface Options {
  permission?: PushPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer?: PushPermission;
  /** The notification whose tap launched the app. */
  launchMessage?: AccountNotification;
}

/** A PushGateway that collects notifications instead of displaying them, and emits test ones. */
export const createFakePushGateway = ({
  permission = 'granted',
  promptAnswer = 'granted',
  launchMessage,
}: Options = {}) => {
  const displayedNotifications: AccountNotification[] = [];
  const listeners = new Set<(notification: AccountNotification) => void>();
  let currentPermission = permission;
  let unsubscribeFromFeed: (() => void) | undefined;

  const createGateway = (feed: NotificationFeed): PushGateway => ({
    register: async () => {
      unsubscribeFromFeed ??= feed.watchNotifications((notification) => {
        displayedNotifications.push(notification);
      });
    },
    unregister: async () => {
      unsubscribeFromFeed?.();
      unsubscribeFromFeed = undefined;
      displayedNotifications.length = 0;
    },
    onMessage: (listener) => {
      if (launchMessage) listener(launchMessage);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getPermission: async () => currentPermission,
    requestPermission: async () => {
      if (currentPermission === 'undetermined')
        currentPermission = promptAnswer;
      return currentPermission;
    },
  });

  return {
    createGateway,
    displayedNotifications,
    /** Acts as a change in the system settings. */
    setPermission: (changedPermission: PushPermission) => {
      currentPermission = changedPermission;
    },
    /** Acts as the user's tap on a notification. */
    emitMessage: (notification: AccountNotification) =>
      listeners.forEach((listener) => listener(notification)),
  };
};
