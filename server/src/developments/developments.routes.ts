import { defineRoutes } from '../http/route.ts';
import { listActiveDevelopments } from './developments.repository.ts';
import { developmentOperations } from './developments.schemas.ts';

export const developmentRoutes = defineRoutes(developmentOperations, {
  listActiveDevelopments: ({ database }, { accountId }) =>
    listActiveDevelopments(database, accountId),
});
