import { createNumberSchema, parseNumber } from './parse-number';

describe('parseNumber', () => {
  it.each([
    ['48,137', 48.137],
    [' −33.9 ', -33.9],
    ['0', 0],
    ['.5', 0.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['', '-', '1e3', '0x10', '1,2,3', '12 px'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumber(text)).toBeNull();
    },
  );
});

describe('createNumberSchema', () => {
  const positionSchema = createNumberSchema({
    min: 0,
    max: 100_000,
    isInteger: true,
  });

  it.each(['12480', '12,480', '12.480', '12 480'])(
    'reads the whole number "%s"',
    (text) => {
      expect(positionSchema.parse(text)).toBe(12_480);
    },
  );

  it.each(['', '1.5', '-1', '100001'])('names the range for "%s"', (text) => {
    expect(positionSchema.safeParse(text).error.issues[0].message).toBe(
      'Enter a whole number from 0 to 100,000',
    );
  });
});
