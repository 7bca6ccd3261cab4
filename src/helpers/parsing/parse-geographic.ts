import { z } from 'zod';

import { MINUS_SIGN } from '@/helpers/formatting/format-number';

import { parseNumber } from './parse-number';

const SEXAGESIMAL_BASE = 60;
const MAX_COMPONENT_COUNT = 3;

/** What separates degrees, minutes and seconds, including the quotes that phone keyboards substitute. */
const SEPARATOR_PATTERN = /[\s°º˚:′'’‘´″"”“]+/;
const SIGN_PATTERN = /^[+\-−–]/;
const WORD_PATTERN = /^[a-z]+|[a-z]+$/;

const AXES = {
  latitude: {
    limitDeg: 90,
    positiveWords: ['n', 'north'],
    negativeWords: ['s', 'south'],
    example: '48.137 or 48° 8′ 13″ N',
  },
  longitude: {
    limitDeg: 180,
    positiveWords: ['e', 'east'],
    negativeWords: ['w', 'west'],
    example: '11.575 or 11° 34′ 30″ E',
  },
};

type Axis = keyof typeof AXES;

/** Reads unsigned degrees with optional minutes and seconds; only the last of them may have a fraction. */
const parseSexagesimal = (text: string) => {
  const components = text.split(SEPARATOR_PATTERN).filter(Boolean);
  const values = components
    .filter((component) => !SIGN_PATTERN.test(component))
    .flatMap((component) => parseNumber(component) ?? []);
  const isValid =
    values.length > 0 &&
    values.length === components.length &&
    values.length <= MAX_COMPONENT_COUNT &&
    values.slice(0, -1).every(Number.isInteger) &&
    values.slice(1).every((value) => value < SEXAGESIMAL_BASE);

  return isValid
    ? values.reduceRight(
        (lowerValue, value) => value + lowerValue / SEXAGESIMAL_BASE,
      )
    : null;
};

/** Degrees, positive north and east. Null when `text` is unreadable, or its sign contradicts its hemisphere. */
const parseCoordinate = (text: string, axis: Axis) => {
  const { positiveWords, negativeWords } = AXES[axis];
  const normalizedText = text.trim().toLowerCase();
  const word = WORD_PATTERN.exec(normalizedText)?.[0];
  const signedText = normalizedText.replace(WORD_PATTERN, '').trim();
  const sign = SIGN_PATTERN.exec(signedText)?.[0];
  const magnitudeDeg = parseSexagesimal(signedText.replace(SIGN_PATTERN, ''));

  const hasMinus = sign !== undefined && sign !== '+';
  const isNegative = word ? negativeWords.includes(word) : hasMinus;
  const isWordUnknown =
    word !== undefined && !isNegative && !positiveWords.includes(word);
  const isContradictory = sign !== undefined && hasMinus !== isNegative;
  if (magnitudeDeg === null || isWordUnknown || isContradictory) return null;
  return isNegative ? 0 - magnitudeDeg : magnitudeDeg;
};

/** Turns a latitude or longitude in any usual spelling into degrees, or into a message that names the cause. */
export const createCoordinateSchema = (axis: Axis) => {
  const { limitDeg, example } = AXES[axis];
  const rangeError = `Enter a ${axis} from ${MINUS_SIGN}${limitDeg}° to ${limitDeg}°`;
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis))
    .pipe(
      z
        .number(`Enter a ${axis} such as ${example}`)
        .min(-limitDeg, rangeError)
        .max(limitDeg, rangeError),
    );
};
