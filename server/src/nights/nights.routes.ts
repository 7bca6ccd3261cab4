import { issueCommand } from '../commands/commands.service.ts';
import { defineRoutes } from '../http/route.ts';
import { requestNightEnd } from './end-night.ts';
import { listNights } from './nights.repository.ts';
import { nightOperations } from './nights.schemas.ts';
import { getNight } from './nights.service.ts';

export const nightRoutes = defineRoutes(nightOperations, {
  getNight: (context, { accountId }) => getNight(context, accountId),
  listNights: ({ database }, { accountId, query }) =>
    listNights(database, accountId, query),
  stopCapture: (context, { accountId, headers }) =>
    issueCommand(context, {
      accountId,
      idempotencyKey: headers['idempotency-key'],
      request: { type: 'stopCapture' },
    }),
  endNight: (context, { accountId, headers }) =>
    requestNightEnd(context, accountId, headers['idempotency-key']),
});
