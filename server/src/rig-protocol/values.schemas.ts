import { z } from 'zod';

export const timestampSchema = z.iso.datetime({ offset: true });

export const fractionSchema = z.number().min(0).max(1);

/** A measurement; null when the rig does not give it. */
export const readingSchema = z.number().nullable();

export const raHoursSchema = z
  .number()
  .min(0)
  .lt(24)
  .describe('Right ascension in hours, J2000');

export const decDegSchema = z
  .number()
  .min(-90)
  .max(90)
  .describe('Declination in degrees, J2000');

export const rotationDegSchema = z
  .number()
  .min(0)
  .lt(360)
  .describe("Position angle of the frame's top edge in degrees, east of north");

export const latitudeSchema = z
  .number()
  .min(-90)
  .max(90)
  .describe('Degrees, north positive');

export const longitudeSchema = z
  .number()
  .min(-180)
  .max(180)
  .describe('Degrees, east positive');

/** Trimmed text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !/[\0\p{Surrogate}]/u.test(text),
      'Contains an invalid character',
    );
}

export const nameSchema = createTextSchema(200).min(1);

export const messageSchema = createTextSchema(2000);

export const stepStateSchema = z
  .enum(['pending', 'running', 'done', 'failed', 'skipped'])
  .meta({ id: 'StepState' });

export type StepState = z.infer<typeof stepStateSchema>;
