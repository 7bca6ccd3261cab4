import { z } from 'zod';

import { formatNumber, MINUS_SIGN } from '@/helpers/formatting/format-number';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,.\s]\d{3})+$/;

/** Reads a number as users type it, with a decimal comma or a Unicode minus; null if it is none. */
export const parseNumber = (text: string) => {
  const normalizedText = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
};

/** In a whole number a separator can only group thousands, as in "12,480". */
const parseInteger = (text: string) => {
  const value = parseNumber(
    GROUPED_INTEGER_PATTERN.test(text.trim()) ? text.replace(/\D/g, '') : text,
  );
  return Number.isInteger(value) ? value : null;
};

const formatLimit = (limit: number) =>
  Number.isInteger(limit)
    ? formatNumber(limit)
    : String(limit).replace('-', MINUS_SIGN);

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** Turns a field's text into a number, or into a message that names the range. */
export const createNumberSchema = ({
  min,
  max,
  isInteger = false,
}: NumberRange) => {
  const error = `Enter a ${isInteger ? 'whole number' : 'number'} from ${formatLimit(min)} to ${formatLimit(max)}`;
  return z
    .string()
    .transform(isInteger ? parseInteger : parseNumber)
    .pipe(z.number(error).min(min, error).max(max, error));
};
