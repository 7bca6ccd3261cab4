import type { ServerContext } from '../context.ts';
import { recordNotice } from '../events/events.service.ts';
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

/** Adds the problem to the timeline and notifies the user. */
export async function announceRigProblem(
  locked: ServerContext,
  accountId: string,
  { title, body, runId }: { title: string; body: string; runId: string | null },
): Promise<void> {
  await recordNotice(locked, accountId, {
    type: 'error',
    summary: title,
    detail: body,
    runId,
  });
  await sendNotification(locked, accountId, {
    cause: 'rigProblem',
    title,
    body,
    subjectId: null,
  });
}
