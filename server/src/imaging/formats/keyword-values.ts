import type { Keywords } from './formats.types.ts';

/** Returns the value of the first of `names` that is present. */
export function getText(keywords: Keywords, ...names: string[]): string | null {
  return (
    names
      .map((name) => keywords.get(name))
      .find((value) => value !== undefined) ?? null
  );
}

/**
 * Returns the value of the first of `names` that is numeric. Accepts quoted numbers,
 * Fortran exponents (`1.5D2`), decimal commas and a trailing unit (`13 C`).
 */
export function getNumber(
  keywords: Keywords,
  ...names: string[]
): number | null {
  const values = names.map((name) => {
    const text = keywords.get(name) ?? '';
    return Number.parseFloat(text.replace(',', '.').replace(/d/i, 'e'));
  });
  return values.find(Number.isFinite) ?? null;
}
