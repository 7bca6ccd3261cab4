import { defineRoutes } from '../http/route.ts';
import { listEvents } from './events.repository.ts';
import { eventOperations } from './events.schemas.ts';
import { saveEventReport } from './events.service.ts';

export const eventRoutes = defineRoutes(eventOperations, {
  listEvents: ({ database }, { accountId, query }) =>
    listEvents(database, accountId, query),
  reportEvent: (context, { accountId, body }) =>
    saveEventReport(context, accountId, body),
});
