import { z } from 'zod';

import { createNumberSchema, type NumberRange } from './parse-number';

/** The longest name that the API accepts. */
export const MAX_NAME_LENGTH = 200;

/** The limits of a number in the generated API schemas, so that a form does not repeat them. */
export const getRange = ({ minValue, maxValue, format }: z.ZodNumber) => ({
  min: minValue ?? -Infinity,
  max: maxValue ?? Infinity,
  isInteger: format === 'safeint',
});

/** A number field that gives `blankValue` when it is left empty. */
export const createOptionalNumberSchema = <Blank extends number | null>(
  range: NumberRange,
  blankValue: Blank,
) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberSchema(range).nullable())
    .transform((value) => value ?? blankValue);
