import { defineRoutes } from '../http/route.ts';
import { requestAccess } from '../invitations/invitations.service.ts';
import { getAccount } from './accounts.repository.ts';
import { accountOperations } from './accounts.schemas.ts';
import { changePassword, deleteAccount } from './accounts.service.ts';

export const accountRoutes = defineRoutes(accountOperations, {
  getAccount: ({ database }, { accountId }) => getAccount(database, accountId),
  changePassword: (context, { accountId, sessionId, body }) =>
    changePassword(context, { accountId, sessionId }, body),
  deleteAccount: (context, { accountId, body }) =>
    deleteAccount(context, accountId, body.password),
  requestAccess: (context, { body }) => requestAccess(context, body),
});
