const LOCALE = 'en-GB';
const BYTES_PER_MB = 1e6;
export const BYTES_PER_GB = 1e9;

const listFormat = new Intl.ListFormat(LOCALE);
const numberFormat = new Intl.NumberFormat(LOCALE);

/** "1 frame", "1,200 frames". */
export function formatCount(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "camera, mount and guider". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}

/** "1.2 GB"; megabytes below 0.1 GB. */
export function formatBytes(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_GB / 10
    ? `${Math.ceil(sizeBytes / BYTES_PER_MB)} MB`
    : `${(sizeBytes / BYTES_PER_GB).toFixed(1)} GB`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with middle dots. */
export function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
