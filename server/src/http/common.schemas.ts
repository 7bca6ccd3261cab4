import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_credentials',
    'invalid_code',
    'wrong_password',
    'unauthorized',
    'not_found',
    'conflict',
    'email_taken',
    'already_decided',
    'too_large',
    'checksum_mismatch',
    'rate_limited',
    'storage_full',
    'internal',
  ])
  .meta({ id: 'ErrorCode' });

export const apiErrorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('Can be shown to the user'),
  })
  .meta({ id: 'ApiError' });

export const idParamsSchema = z.object({ id: z.uuid() });

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(200)
    .optional()
    .describe('nextCursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
  id: string,
) {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id });
}

export const mediaUrlSchema = z
  .string()
  .describe(
    "Relative to the server's address; needs the bearer token. The content of a URL never changes",
  );

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
