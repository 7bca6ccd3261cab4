export const UNKNOWN_VALUE = '–';
export const MINUS_SIGN = '−';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const BYTES_PER_KILOBYTE = 1000;
const UNSPACED_UNITS = ['°', '′', '″'];

/** A reading that may be unknown. */
export type Reading = number | null | undefined;

export const isKnown = (value: Reading): value is number =>
  Number.isFinite(value);

/** "1,482" or "−10.0". Avoids Intl, which is too slow on Hermes for charts and long lists. */
export const formatNumber = (value: Reading, fractionDigits = 0) => {
  if (!isKnown(value)) return UNKNOWN_VALUE;
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  return (
    sign +
    digits.replace(/^\d+/, (integerPart) =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
    )
  );
};

/** "−10.0 °C", "65.2°" or "0.62″". */
export const formatQuantity = (
  value: Reading,
  unit: string,
  fractionDigits = 0,
) => {
  if (!isKnown(value)) return UNKNOWN_VALUE;
  const separator = UNSPACED_UNITS.includes(unit) ? '' : ' ';
  return formatNumber(value, fractionDigits) + separator + unit;
};

/** "42 %" for a `fraction` of 0.42. */
export const formatPercent = (fraction: Reading) =>
  formatQuantity(isKnown(fraction) ? fraction * 100 : null, '%');

/** "1 frame" or "1,482 frames". */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
) => `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** "1.2 GB" or "640 MB", in decimal units. */
export const formatBytes = (byteCount: Reading) => {
  if (!isKnown(byteCount)) return UNKNOWN_VALUE;
  let value = byteCount;
  let unitIndex = 0;
  while (
    Math.round(value) >= BYTES_PER_KILOBYTE &&
    unitIndex < BYTE_UNITS.length - 1
  ) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${formatNumber(value, fractionDigits)} ${BYTE_UNITS[unitIndex]}`;
};

/** "M31 · 300 s", without the parts that are missing. */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
) => details.filter(Boolean).join(' · ');

/** "6248 × 4176 px". */
export const formatResolution = (widthPx: Reading, heightPx: Reading) =>
  isKnown(widthPx) && isKnown(heightPx)
    ? `${widthPx} × ${heightPx} px`
    : UNKNOWN_VALUE;
