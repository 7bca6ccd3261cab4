import { createHash } from 'node:crypto';

import { type ByteSource, readRange, validateRange } from './byte-source.ts';
import {
  createDamagedError,
  createUnsupportedError,
} from './unreadable-frame-error.ts';
import { type Decompressor, getDecompressor } from './xisf-codecs.ts';
import type { XisfImage } from './xisf-header.ts';

const SHUFFLE_SUFFIX = '+sh';
const HASH_ALGORITHMS = new Set([
  'sha1',
  'sha256',
  'sha512',
  'sha3-256',
  'sha3-512',
]);
const SIZE_MISMATCH = 'its pixel data does not match the image size';

interface StoredBlock {
  storedBytes: number;
  readBytes: () => Promise<Buffer>;
}

interface Subblock {
  inputBytes: number;
  outputBytes: number;
}

interface Compression {
  decompress: Decompressor;
  subblocks: Subblock[];
  /** Item size of byte shuffling; 1 when the bytes are not shuffled. */
  itemBytes: number;
}

/**
 * Validates every size that the image's data block declares against `pixelBytes`.
 * `readBytes` returns exactly `pixelBytes` verified, decompressed bytes.
 */
export function openXisfBlock(
  source: ByteSource,
  image: XisfImage,
  pixelBytes: number,
): StoredBlock {
  const attributes = { ...image, ...image.Data };
  const { storedBytes, readBytes } = locateBlock(source, image);
  const compression = parseCompression(attributes, storedBytes, pixelBytes);
  if (compression === null && storedBytes !== pixelBytes) {
    throw createDamagedError(SIZE_MISMATCH);
  }
  return {
    storedBytes,
    readBytes: async () => {
      const bytes = await readBytes();
      if (attributes.checksum !== undefined) {
        verifyChecksum(bytes, attributes.checksum);
      }
      return compression === null
        ? bytes
        : decompressBlock(bytes, compression, pixelBytes);
    },
  };
}

function locateBlock(source: ByteSource, image: XisfImage): StoredBlock {
  const [kind, position, length] = image.location.split(':');
  if (kind === 'attachment') {
    const range = { position: Number(position), length: Number(length) };
    validateRange(source, range);
    return {
      storedBytes: range.length,
      readBytes: () => readRange(source, range),
    };
  }
  if (kind === 'embedded' && image.Data !== undefined) {
    const decodedBytes = Buffer.from(
      image.Data.text.replace(/\s/g, ''),
      image.Data.encoding,
    );
    const alignedBytes = Buffer.alloc(decodedBytes.length);
    decodedBytes.copy(alignedBytes);
    return {
      storedBytes: alignedBytes.length,
      readBytes: () => Promise.resolve(alignedBytes),
    };
  }
  throw createUnsupportedError('pixel data that is stored in another file');
}

/** Parses `codec[+sh]:size[:itemSize]`, and the optional list `input,output:input,output`. */
function parseCompression(
  image: XisfImage,
  storedBytes: number,
  pixelBytes: number,
): Compression | null {
  if (image.compression === undefined) {
    return null;
  }
  const [codec = '', declaredBytes, itemSize] = image.compression
    .toLowerCase()
    .split(':');
  const decompress = getDecompressor(codec.replace(SHUFFLE_SUFFIX, ''));
  const itemBytes = codec.endsWith(SHUFFLE_SUFFIX) ? Number(itemSize) : 1;
  const subblocks = (image.subblocks ?? `${storedBytes},${pixelBytes}`)
    .split(':')
    .map((sizes) => {
      const [inputBytes = NaN, outputBytes = NaN] = sizes
        .split(',')
        .map(Number);
      return { inputBytes, outputBytes };
    });
  const isValidSize = (size: number) =>
    Number.isInteger(size) && size > 0 && size <= pixelBytes;
  const isConsistent =
    Number(declaredBytes) === pixelBytes &&
    isValidSize(itemBytes) &&
    subblocks.every(({ outputBytes }) => isValidSize(outputBytes)) &&
    subblocks.reduce((sum, { outputBytes }) => sum + outputBytes, 0) ===
      pixelBytes;
  if (!isConsistent) {
    throw createDamagedError(SIZE_MISMATCH);
  }
  return { decompress, subblocks, itemBytes };
}

function verifyChecksum(bytes: Buffer, checksum: string): void {
  const [name = '', expectedDigest] = checksum.toLowerCase().split(':');
  const algorithm = name.replace(/^sha-/, 'sha');
  if (!HASH_ALGORITHMS.has(algorithm)) {
    throw createUnsupportedError(`a ${name} checksum`);
  }
  if (createHash(algorithm).update(bytes).digest('hex') !== expectedDigest) {
    throw createDamagedError('its pixels do not match their checksum');
  }
}

async function decompressBlock(
  bytes: Buffer,
  { decompress, subblocks, itemBytes }: Compression,
  pixelBytes: number,
): Promise<Buffer> {
  const output = Buffer.alloc(pixelBytes);
  let inputOffset = 0;
  let outputOffset = 0;
  for (const { inputBytes, outputBytes } of subblocks) {
    const input = bytes.subarray(inputOffset, inputOffset + inputBytes);
    const subblockOutput = await decompress(input, outputBytes).catch(
      (error: unknown) => {
        throw createDamagedError('its pixels cannot be decompressed', error);
      },
    );
    if (subblockOutput.length !== outputBytes) {
      throw createDamagedError(SIZE_MISMATCH);
    }
    output.set(subblockOutput, outputOffset);
    inputOffset += inputBytes;
    outputOffset += outputBytes;
  }
  return itemBytes === 1 ? output : unshuffleBytes(output, itemBytes);
}

/** Shuffled data holds every item's first byte, then every second byte, and so on. */
function unshuffleBytes(shuffled: Buffer, itemBytes: number): Buffer {
  const output = Buffer.alloc(shuffled.length);
  const itemCount = Math.floor(shuffled.length / itemBytes);
  for (let byteIndex = 0; byteIndex < itemBytes; byteIndex++) {
    for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
      output[itemIndex * itemBytes + byteIndex] =
        shuffled[byteIndex * itemCount + itemIndex]!;
    }
  }
  const remainderOffset = itemCount * itemBytes;
  shuffled.copy(output, remainderOffset, remainderOffset);
  return output;
}
