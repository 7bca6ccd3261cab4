import { z } from 'zod';

import { zCredentials, zRegistration } from '@/api/zod.gen';

/** Applies a rule of the server, with one message for every violation. */
const createFieldSchema = (
  baseSchema: z.ZodString,
  serverRule: z.ZodType,
  message: string,
) => baseSchema.refine((text) => serverRule.safeParse(text).success, message);

const { minLength, maxLength } = zRegistration.shape.password;

export const NEW_PASSWORD_HINT = `At least ${minLength} characters`;

export const emailSchema = createFieldSchema(
  z.string().trim().toLowerCase(),
  zCredentials.shape.email,
  'Enter an e-mail address such as you@example.org',
);

export const passwordSchema = createFieldSchema(
  z.string(),
  zCredentials.shape.password,
  'Enter your password',
);

export const newPasswordSchema = createFieldSchema(
  z.string(),
  zRegistration.shape.password,
  `Use ${minLength} to ${maxLength} characters`,
);

export const invitationCodeSchema = createFieldSchema(
  z.string().trim(),
  zRegistration.shape.invitationCode,
  'Enter your invitation code',
);
