import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const HEADER_BYTES = 64 * 1024;
const FITS_BLOCK_BYTES = 2880;

const XML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&apos;': "'",
  '&quot;': '"',
  '&lt;': '<',
  '&gt;': '>',
};

/** FITS keywords by name. They only label a frame: the server reads and validates the file. */
export type Keywords = Map<string, string>;

function parseValue(text: string): string {
  const quotedText = /^\s*'((?:[^']|'')*)'/.exec(text)?.[1];
  return (quotedText?.replaceAll("''", "'") ?? text.replace(/\/.*/, '')).trim();
}

function parseFitsKeywords(header: string): Keywords {
  const keywords: Keywords = new Map();
  for (const [card] of header.matchAll(/.{80}/gs)) {
    if (card.startsWith('= ', 8))
      keywords.set(card.slice(0, 8).trim(), parseValue(card.slice(10)));
  }
  return keywords;
}

function parseXisfKeywords(header: string): Keywords {
  const keywords: Keywords = new Map();
  for (const [, name = '', value = ''] of header.matchAll(
    /<FITSKeyword name="([^"]*)" value="([^"]*)"/g,
  )) {
    const text = value.replace(
      /&\w+;/g,
      (entity) => XML_ENTITIES[entity] ?? entity,
    );
    keywords.set(name, text.replace(/^'(.*)'$/, '$1').trim());
  }
  if (header.includes('sampleFormat="Float')) keywords.set('BITPIX', '-32');
  return keywords;
}

export async function readKeywords(path: string): Promise<Keywords> {
  const bytes = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
  const header = bytes.toString('latin1');
  return header.startsWith('XISF')
    ? parseXisfKeywords(header)
    : parseFitsKeywords(header);
}

export function getNumericKeyword(
  keywords: Keywords,
  name: string,
): number | null {
  const value = Number.parseFloat(keywords.get(name) ?? '');
  return Number.isFinite(value) ? value : null;
}

/** Cameras deliver integers; floating-point samples come from a processing program. */
export function isProcessedImage(keywords: Keywords): boolean {
  return (getNumericKeyword(keywords, 'BITPIX') ?? 0) < 0;
}

/** The smallest size that a complete file with these keywords can have. */
export function getMinSizeBytes(keywords: Keywords): number {
  const bitCount = ['BITPIX', 'NAXIS1', 'NAXIS2'].reduce(
    (product, name) =>
      product * Math.abs(getNumericKeyword(keywords, name) ?? 0),
    1,
  );
  return keywords.has('SIMPLE') ? FITS_BLOCK_BYTES + bitCount / 8 : 1;
}
