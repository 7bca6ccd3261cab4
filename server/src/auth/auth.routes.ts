import { defineRoutes } from '../http/route.ts';
import { authOperations } from './auth.schemas.ts';
import {
  createSession,
  endSession,
  refreshSession,
  registerAccount,
} from './auth.service.ts';

export const authRoutes = defineRoutes(authOperations, {
  registerAccount: (context, { body }) => registerAccount(context, body),
  createSession: (context, { body }) => createSession(context, body),
  refreshSession: (context, { body }) =>
    refreshSession(context, body.refreshToken),
  deleteSession: (context, { accountId, sessionId }) =>
    endSession(context, { accountId, sessionId }),
});
