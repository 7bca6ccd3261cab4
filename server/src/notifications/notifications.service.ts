import type { ServerContext } from '../context.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  insertNotification,
  type NewNotification,
} from './notifications.repository.ts';

/** Does nothing on a server whose notifications are disabled. */
export async function sendNotification(
  locked: ServerContext,
  accountId: string,
  notification: NewNotification,
): Promise<void> {
  if (!locked.settings.notificationsEnabled) return;
  const { id } = await insertNotification(
    locked.database,
    accountId,
    notification,
    locked.clock.now(),
  );
  await publishMessage(locked.database, {
    accountId,
    topic: 'notification',
    id,
  });
}
