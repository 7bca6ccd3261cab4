import { availableParallelism } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { StartupError } from './startup-error.ts';
import { BYTES_PER_GB } from './text/format-text.ts';

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Required')
      .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4400),
    DATA_DIRECTORY: z.string().default('.data/production'),
    DISK_RESERVE_GB: z.coerce.number().min(0).default(10),
    ACCOUNT_QUOTA_GB: z.coerce.number().positive().optional(),
    NOTIFICATIONS_ENABLED: z.stringbool().default(true),
    ACCESS_REQUESTS_ENABLED: z.stringbool().default(false),
    SKY_IMAGE_DIRECTORY: z.string().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    IMAGING_THREAD_COUNT: z.coerce
      .number()
      .int()
      .min(1)
      .default(availableParallelism()),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    diskReserveBytes: Math.round(variables.DISK_RESERVE_GB * BYTES_PER_GB),
    accountQuotaBytes:
      variables.ACCOUNT_QUOTA_GB === undefined
        ? null
        : Math.round(variables.ACCOUNT_QUOTA_GB * BYTES_PER_GB),
    notificationsEnabled: variables.NOTIFICATIONS_ENABLED,
    accessRequestsEnabled: variables.ACCESS_REQUESTS_ENABLED,
    skyImageDirectory: variables.SKY_IMAGE_DIRECTORY ?? null,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    imagingThreadCount: variables.IMAGING_THREAD_COUNT,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    logLevel: variables.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment`, in which an empty value counts as unset. The error lists every invalid setting. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const setVariables = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = settingsSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new StartupError(
    ['Invalid settings (see .env.example):', ...problems].join('\n'),
  );
}
