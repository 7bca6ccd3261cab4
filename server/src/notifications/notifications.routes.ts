import { defineRoutes } from '../http/route.ts';
import { listNotifications } from './notifications.repository.ts';
import { notificationOperations } from './notifications.schemas.ts';

export const notificationRoutes = defineRoutes(notificationOperations, {
  listNotifications: ({ database }, { accountId, query }) =>
    listNotifications(database, accountId, query.afterNumber),
});
