/** Wraps `value` into [0, period). */
export function wrapPositive(value: number, period: number): number {
  return value - period * Math.floor(value / period);
}

/** Wraps `value` into [-period / 2, period / 2). */
export function wrapSigned(value: number, period: number): number {
  return value - period * Math.round(value / period);
}

function splitSexagesimal(value: number): [string, string, string] {
  const totalSeconds = Math.round(Math.abs(value) * 3600);
  const padPart = (part: number) => String(Math.floor(part)).padStart(2, '0');
  return [
    padPart(totalSeconds / 3600),
    padPart((totalSeconds / 60) % 60),
    padPart(totalSeconds % 60),
  ];
}

/** Formats as `05:35:17`. */
export function formatHours(hours: number, separator = ':'): string {
  return splitSexagesimal(hours).join(separator);
}

/** Formats as `-05° 23' 28"`. */
export function formatDegrees(angleDeg: number): string {
  const [degrees, minutes, seconds] = splitSexagesimal(angleDeg);
  return `${angleDeg < 0 ? '-' : ''}${degrees}° ${minutes}' ${seconds}"`;
}

/** Formats as `-05 23 28`. */
export function formatFitsDegrees(angleDeg: number): string {
  return `${angleDeg < 0 ? '-' : '+'}${splitSexagesimal(angleDeg).join(' ')}`;
}
