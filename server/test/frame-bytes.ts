import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  FITS_CARD_BYTES,
  padToFitsBlock,
} from '../src/imaging/formats/fits-header.ts';
import { readFrame } from '../src/imaging/formats/read-frame.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

const XISF_DATA_POSITION = 4096;

type Attributes = Record<string, string | number>;

/** Builds a header-data unit. Values and `rawCards` are written verbatim, valid or not. */
export function buildFitsUnit(
  values: Attributes,
  data = Buffer.alloc(0),
  rawCards: string[] = [],
): Buffer {
  const cards = [
    ...Object.entries(values).map(
      ([name, value]) => `${name.padEnd(8)}= ${value}`,
    ),
    ...rawCards,
    'END',
  ];
  const header = Buffer.alloc(
    padToFitsBlock(cards.length * FITS_CARD_BYTES),
    ' ',
  );
  cards.forEach((card, index) => header.write(card, index * FITS_CARD_BYTES));
  return Buffer.concat(
    [header, data],
    header.length + padToFitsBlock(data.length),
  );
}

/** Builds a monolithic XISF file whose one image has `data` attached. */
export function buildXisf(
  attributes: Attributes,
  data = Buffer.alloc(0),
  childElements = '',
): Buffer {
  const attributeText = Object.entries({
    location: `attachment:${XISF_DATA_POSITION}:${data.length}`,
    ...attributes,
  })
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
  const xml = `<?xml version="1.0"?><xisf version="1.0"><Image ${attributeText}>${childElements}</Image></xisf>`;
  const header = Buffer.alloc(XISF_DATA_POSITION);
  header.write('XISF0100');
  header.writeUInt32LE(header.write(xml, 16), 8);
  return Buffer.concat([header, data]);
}

/** Writes `bytes` without a file extension, as the server stores originals. */
export async function writeFrameBytes(bytes: Buffer): Promise<string> {
  const path = join(await createTemporaryDirectory(), 'frame');
  await writeFile(path, bytes);
  return path;
}

export async function readFrameBytes(
  bytes: Buffer,
): ReturnType<typeof readFrame> {
  return readFrame(await writeFrameBytes(bytes));
}

/** Returns the planes of the file `bytes` as whole numbers, with full scale at `fullScale`. */
export async function readScaledPlanes(
  bytes: Buffer,
  fullScale = 0xffff,
): Promise<number[][]> {
  const { image } = await readFrameBytes(bytes);
  return image.planes.map((plane) =>
    Array.from(plane, (value) => Math.round(value * fullScale)),
  );
}
