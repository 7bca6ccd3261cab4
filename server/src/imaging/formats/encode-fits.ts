import { splitRange } from '../split-range.ts';
import { FITS_CARD_BYTES, padToFitsBlock } from './fits-header.ts';
import { convertByteOrder } from './sample-formats.ts';

const KEYWORD_LENGTH = 8;
const KEYWORD_PATTERN = /^[A-Z0-9_-]{1,8}$/;
/** Fixed-format numbers and logical values end in column 30. */
const FIXED_VALUE_LENGTH = 20;
const MIN_TEXT_LENGTH = 8;
const MAX_TEXT_LENGTH = 68;
const UINT16_ZERO = 0x8000;
const CHUNK_SAMPLE_COUNT = 2 ** 17;

type KeywordValue = string | number | boolean | null;

interface FitsImage {
  width: number;
  height: number;
  /** Row-major and written in the given row order, as BITPIX 16 or -32. */
  planes: Uint16Array[] | Float32Array[];
  /** Null and non-finite values are omitted. */
  keywords?: Record<string, KeywordValue>;
}

export function encodeFits(image: FitsImage): Buffer {
  return Buffer.concat([...encodeFitsChunks(image)]);
}

/** Yields the file in parts, so that a large image is written without a second copy in memory. */
export function* encodeFitsChunks(image: FitsImage): Generator<Buffer> {
  const { width, height, planes } = image;
  if (
    planes.length === 0 ||
    planes.some((plane) => plane.length !== width * height)
  ) {
    const lengths = planes.map((plane) => plane.length).join(', ');
    throw new RangeError(
      `Expected planes of ${width} × ${height} samples, received lengths [${lengths}]`,
    );
  }
  yield Buffer.from(formatHeader(image), 'ascii');
  for (const plane of planes) {
    for (const { start, end } of splitRange(plane.length, CHUNK_SAMPLE_COUNT)) {
      yield encodeSamples(plane.subarray(start, end));
    }
  }
  const dataBytes = planes.length * planes[0]!.byteLength;
  yield Buffer.alloc(padToFitsBlock(dataBytes) - dataBytes);
}

function encodeSamples(samples: Uint16Array | Float32Array): Buffer {
  const storedSamples =
    samples instanceof Float32Array
      ? samples.slice()
      : toSignedSamples(samples);
  const bytes = Buffer.from(storedSamples.buffer);
  convertByteOrder(bytes, samples.BYTES_PER_ELEMENT, 'BE');
  return bytes;
}

function toSignedSamples(samples: Uint16Array): Int16Array {
  const signedSamples = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    signedSamples[index] = samples[index]! - UINT16_ZERO;
  }
  return signedSamples;
}

function formatHeader({ width, height, planes, keywords }: FitsImage): string {
  const isInteger = planes[0] instanceof Uint16Array;
  const hasPlaneAxis = planes.length > 1;
  const values: Record<string, KeywordValue> = {
    SIMPLE: true,
    BITPIX: isInteger ? 16 : -32,
    NAXIS: hasPlaneAxis ? 3 : 2,
    NAXIS1: width,
    NAXIS2: height,
    NAXIS3: hasPlaneAxis ? planes.length : null,
    BZERO: isInteger ? UINT16_ZERO : null,
    BSCALE: isInteger ? 1 : null,
    ...keywords,
  };
  const cards = Object.entries(values).map(([name, value]) =>
    formatCard(name, value),
  );
  const header = `${cards.join('')}END`;
  return header.padEnd(padToFitsBlock(header.length));
}

function formatCard(name: string, value: KeywordValue): string {
  if (!KEYWORD_PATTERN.test(name)) {
    throw new RangeError(
      `FITS keyword "${name}" does not match ${KEYWORD_PATTERN.source}`,
    );
  }
  if (
    value === null ||
    (typeof value === 'number' && !Number.isFinite(value))
  ) {
    return '';
  }
  return `${name.padEnd(KEYWORD_LENGTH)}= ${formatValue(value)}`.padEnd(
    FITS_CARD_BYTES,
  );
}

function formatValue(value: string | number | boolean): string {
  if (typeof value === 'string') {
    return quoteText(value);
  }
  if (typeof value === 'boolean') {
    return (value ? 'T' : 'F').padStart(FIXED_VALUE_LENGTH);
  }
  return String(value).toUpperCase().padStart(FIXED_VALUE_LENGTH);
}

/** A card holds printable ASCII only: accents are dropped and other characters become "?". */
function quoteText(text: string): string {
  const asciiText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s/g, ' ')
    .replace(/[^ -~]/gu, '?');
  const escapedText = asciiText.replaceAll("'", "''").slice(0, MAX_TEXT_LENGTH);
  const endsInSplitQuote = escapedText.replaceAll("''", '').endsWith("'");
  const content = endsInSplitQuote ? escapedText.slice(0, -1) : escapedText;
  return `'${content.padEnd(MIN_TEXT_LENGTH)}'`;
}
