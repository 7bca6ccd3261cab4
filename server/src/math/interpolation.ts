export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function interpolateLinear(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `lowerEdge` to 1 at `upperEdge`. */
export function computeSmoothstep(
  value: number,
  lowerEdge: number,
  upperEdge: number,
): number {
  const position = clampValue(
    (value - lowerEdge) / (upperEdge - lowerEdge),
    0,
    1,
  );
  return position * position * (3 - 2 * position);
}
