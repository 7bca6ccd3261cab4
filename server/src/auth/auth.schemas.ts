import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { nameSchema, timestampSchema } from '../rig-protocol/values.schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Not an e-mail address');

export const passwordSchema = z.string().min(1).max(256);

export const newPasswordSchema = z.string().min(10).max(256);

const sessionTokensSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    userId: z.uuid(),
    expiresAt: timestampSchema.describe('Expiry of the access token'),
  })
  .meta({ id: 'SessionTokens' });

const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'Credentials' });

const registrationSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    invitationCode: nameSchema,
  })
  .meta({ id: 'Registration' });

export const authOperations = {
  registerAccount: {
    method: 'post',
    path: '/api/auth/register',
    summary: 'Redeem an invitation code for an account',
    access: 'public',
    rateLimit: 'failures',
    body: registrationSchema,
    response: sessionTokensSchema,
  },
  createSession: {
    method: 'post',
    path: '/api/auth/login',
    summary: 'Sign in',
    access: 'public',
    rateLimit: 'failures',
    body: credentialsSchema,
    response: sessionTokensSchema,
  },
  refreshSession: {
    method: 'post',
    path: '/api/auth/refresh',
    summary: 'Rotate both tokens; repeatable until the new ones are used',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: sessionTokensSchema,
  },
  deleteSession: {
    method: 'post',
    path: '/api/auth/logout',
    summary: "Sign out and close the session's event stream",
  },
} satisfies Operations;

export type SessionTokens = z.infer<typeof sessionTokensSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
