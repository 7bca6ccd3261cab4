import { type ByteSource, readRange } from './byte-source.ts';
import type { Keywords } from './formats.types.ts';
import { createDamagedError } from './unreadable-frame-error.ts';

export const FITS_CARD_BYTES = 80;
const FITS_BLOCK_BYTES = 2880;
/** Room for 36,000 cards; a master's HISTORY can hold thousands. */
const MAX_HEADER_BLOCK_COUNT = 1000;

const END_CARD_PATTERN = /^END[ \0]{5}/;
const VALUE_CARD_PATTERN = /^(?!COMMENT|HISTORY)([\w-]{1,8}) *=(.*)$/s;
const CONTINUE_KEYWORD = 'CONTINUE';
/** The closing quote is the last character before the comment, so a bare apostrophe survives. */
const QUOTED_VALUE_PATTERN = /^'((?:''|[^']|'(?!'))*?)'\s*(?:\/.*)?$/s;

/** The header of one header-data unit (HDU). */
export interface FitsHeader {
  keywords: Keywords;
  /** File position of the unit's data. */
  dataPosition: number;
}

export function padToFitsBlock(byteCount: number): number {
  return Math.ceil(byteCount / FITS_BLOCK_BYTES) * FITS_BLOCK_BYTES;
}

export async function readFitsHeader(
  source: ByteSource,
  headerPosition: number,
): Promise<FitsHeader> {
  const cards: string[] = [];
  for (let blockIndex = 0; blockIndex < MAX_HEADER_BLOCK_COUNT; blockIndex++) {
    const position = headerPosition + blockIndex * FITS_BLOCK_BYTES;
    const block = await readRange(source, {
      position,
      length: FITS_BLOCK_BYTES,
    });
    for (let offset = 0; offset < FITS_BLOCK_BYTES; offset += FITS_CARD_BYTES) {
      const card = block.toString('utf8', offset, offset + FITS_CARD_BYTES);
      if (END_CARD_PATTERN.test(card)) {
        return {
          keywords: parseCards(cards),
          dataPosition: position + FITS_BLOCK_BYTES,
        };
      }
      cards.push(card);
    }
  }
  throw createDamagedError('its FITS header has no end');
}

/** Removes the quotes, the comment, control characters and padding from a card's value field. */
export function parseFitsValue(field: string): string {
  const text = field.replace(/\p{Cc}/gu, ' ').trim();
  const quotedText = QUOTED_VALUE_PATTERN.exec(text)?.[1];
  if (quotedText !== undefined) {
    return quotedText.replaceAll("''", "'").trim();
  }
  return text
    .replace(/^'/, '')
    .replace(/['/].*/s, '')
    .trim();
}

/** Skips malformed cards. Of a repeated keyword, the last value wins. */
function parseCards(cards: string[]): Keywords {
  const keywords = new Map<string, string>();
  for (let index = 0; index < cards.length; index++) {
    const [, name, field] = VALUE_CARD_PATTERN.exec(cards[index]!) ?? [];
    if (name === undefined || field === undefined) {
      continue;
    }
    let value = parseFitsValue(field);
    while (
      value.endsWith('&') &&
      cards[index + 1]?.startsWith(CONTINUE_KEYWORD)
    ) {
      index++;
      value =
        value.slice(0, -1) +
        parseFitsValue(cards[index]!.slice(CONTINUE_KEYWORD.length));
    }
    if (value !== '') {
      keywords.set(name.toUpperCase(), value);
    }
  }
  return keywords;
}
