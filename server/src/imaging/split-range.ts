/** The integers from `start` up to, but not including, `end`. */
export interface Range {
  start: number;
  end: number;
}

/** Consecutive ranges of at most `maxLength` that cover 0 to `length`. */
export function splitRange(length: number, maxLength: number): Range[] {
  return Array.from({ length: Math.ceil(length / maxLength) }, (_, index) => ({
    start: index * maxLength,
    end: Math.min(length, (index + 1) * maxLength),
  }));
}
