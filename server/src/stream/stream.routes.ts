import { defineRoutes } from '../http/route.ts';
import { streamOperations } from './stream.schemas.ts';
import { openEventStream } from './stream.service.ts';

export const streamRoutes = defineRoutes(streamOperations, {
  openEventStream: (context, { accountId, sessionId, request, response }) =>
    openEventStream(context, { accountId, sessionId }, request, response),
});
