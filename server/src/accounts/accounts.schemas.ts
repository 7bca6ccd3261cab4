import { z } from 'zod';

import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from '../auth/auth.schemas.ts';
import type { Operations } from '../http/operation.ts';
import {
  messageSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

const accountSchema = z
  .object({ id: z.uuid(), email: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Account' });

const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

const accessRequestSchema = z
  .object({ email: emailSchema, message: messageSchema.default('') })
  .meta({ id: 'AccessRequest' });

export const accountOperations = {
  getAccount: {
    method: 'get',
    path: '/api/account',
    summary: 'Get the signed-in account',
    response: accountSchema,
  },
  changePassword: {
    method: 'post',
    path: '/api/account/password',
    summary: 'Change the password and sign out every other session',
    rateLimit: 'failures',
    body: passwordChangeSchema,
  },
  deleteAccount: {
    method: 'post',
    path: '/api/account/delete',
    summary: 'Delete the account with all its records and files',
    rateLimit: 'failures',
    body: z.object({ password: passwordSchema }),
  },
  requestAccess: {
    method: 'post',
    path: '/api/access-requests',
    summary: 'Ask the operator for an invitation',
    access: 'public',
    rateLimit: 'requests',
    body: accessRequestSchema,
  },
} satisfies Operations;

export type Account = z.infer<typeof accountSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type AccessRequest = z.infer<typeof accessRequestSchema>;
