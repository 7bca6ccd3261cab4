/** N.I.N.A. writes 0 or -1 for many values that it has not measured. */
export function parsePositiveReading(
  value: number | null | undefined,
): number | null {
  return typeof value === 'number' && value > 0 ? value : null;
}

/** Rounding keeps noise in the last digits from counting as a change. */
export function roundReading(
  value: number | null,
  decimalCount: number,
): number | null {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

/** Reads the arcseconds of an `RmsText` such as `Ges: 0,84 (0,70")`. Zero means unguided. */
export function parseGuidingRms(rmsText: string): number | null {
  const arcseconds = /\(\s*(\d+(?:[.,]\d+)?)/.exec(rmsText)?.[1];
  return arcseconds
    ? parsePositiveReading(Number(arcseconds.replace(',', '.')))
    : null;
}
