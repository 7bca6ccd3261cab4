import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { type ByteSource, readRange } from './byte-source.ts';
import { parseFitsValue } from './fits-header.ts';
import type { Keywords } from './formats.types.ts';
import {
  createDamagedError,
  UnreadableFrameError,
} from './unreadable-frame-error.ts';

/** Signature (8 bytes), header length (4 bytes) and a reserved field (4 bytes). */
const PREAMBLE_BYTES = 16;
const HEADER_LENGTH_OFFSET = 8;
const MAX_HEADER_MEGABYTES = 16;
const MAX_EXPANDED_ENTITY_LENGTH = 100_000;

const REPEATED_ELEMENTS = new Set(['Image', 'FITSKeyword', 'Property']);

const KEYWORDS_BY_PROPERTY_ID = new Map([
  ['Instrument:Camera:ISOSpeed', 'ISOSPEED'],
  ['Instrument:Camera:Name', 'INSTRUME'],
  ['Instrument:Camera:XBinning', 'XBINNING'],
  ['Instrument:ExposureTime', 'EXPTIME'],
  ['Instrument:Filter:Name', 'FILTER'],
  ['Instrument:Sensor:Temperature', 'CCD-TEMP'],
  ['Observation:Object:Name', 'OBJECT'],
  ['Observation:Time:Start', 'DATE-OBS'],
]);

const optionalText = z.string().optional();
const blockSchema = z.object({
  compression: optionalText,
  subblocks: optionalText,
  checksum: optionalText,
  byteOrder: optionalText,
});
const imageSchema = blockSchema.extend({
  geometry: z.string(),
  sampleFormat: z.string(),
  location: z.string(),
  bounds: optionalText,
  colorSpace: optionalText,
  imageType: optionalText,
  pixelStorage: optionalText,
  ColorFilterArray: z.object({ pattern: z.string() }).optional(),
  Data: blockSchema
    .extend({ encoding: z.enum(['base64', 'hex']), text: z.string() })
    .optional(),
  FITSKeyword: z
    .array(z.object({ name: z.string(), value: z.string().default('') }))
    .default([]),
  Property: z
    .array(
      z.object({ id: z.string(), value: optionalText, text: optionalText }),
    )
    .default([]),
});
const documentSchema = z.object({
  xisf: z.object({ Image: z.tuple([imageSchema], z.unknown()) }),
});

/** Attributes and children of an `Image` element. */
export type XisfImage = z.infer<typeof imageSchema>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  parseTagValue: false,
  // The default decoder leaves numeric character references as they are.
  entityDecoder: new EntityDecoder({
    limit: { maxExpandedLength: MAX_EXPANDED_ENTITY_LENGTH },
  }),
  isArray: (name) => REPEATED_ELEMENTS.has(name),
});

/** Returns the first image: in a master, the others are rejection maps. */
export async function readXisfHeader(source: ByteSource): Promise<XisfImage> {
  const preamble = await readRange(source, {
    position: 0,
    length: PREAMBLE_BYTES,
  });
  const length = preamble.readUInt32LE(HEADER_LENGTH_OFFSET);
  if (length > MAX_HEADER_MEGABYTES * 1e6) {
    throw new UnreadableFrameError(
      `The XISF header is too large. The limit is ${MAX_HEADER_MEGABYTES} MB.`,
    );
  }
  const xml = await readRange(source, { position: PREAMBLE_BYTES, length });
  try {
    return documentSchema.parse(parser.parse(xml)).xisf.Image[0];
  } catch (error) {
    throw createDamagedError('its XISF header describes no valid image', error);
  }
}

/** Merges properties and FITS keywords; where both give a value, the keyword wins. */
export function collectXisfKeywords(image: XisfImage): Keywords {
  const keywords = new Map<string, string>();
  const setKeyword = (name: string | undefined, value = '') => {
    if (name !== undefined && value !== '') {
      keywords.set(name, value);
    }
  };
  setKeyword('IMAGETYP', image.imageType);
  for (const { id, value, text } of image.Property) {
    setKeyword(KEYWORDS_BY_PROPERTY_ID.get(id), value ?? text);
  }
  for (const { name, value } of image.FITSKeyword) {
    setKeyword(
      name.toUpperCase(),
      value.startsWith("'") ? parseFitsValue(value) : value,
    );
  }
  // XISF is always top-down; a ROWORDER keyword is left over from a converted FITS file.
  keywords.delete('ROWORDER');
  if (!keywords.has('BAYERPAT')) {
    setKeyword('BAYERPAT', image.ColorFilterArray?.pattern);
  }
  return keywords;
}
