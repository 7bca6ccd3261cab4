import { z } from 'zod';

/** N.I.N.A. omits unknown values, and writes NaN and the infinities as strings. */
export const numberSchema = z.number().nullable().catch(null);

export const flagSchema = z.boolean().catch(false);

export const textSchema = z.string().catch('');

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).catch([]);
}

export const envelopeSchema = z.object({
  Response: z.unknown().optional(),
  Error: textSchema,
  StatusCode: z.number(),
  Success: z.boolean(),
});
