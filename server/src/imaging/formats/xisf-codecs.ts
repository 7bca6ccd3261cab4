import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { uncompress } from 'lz4-napi';
import { ZSTDDecoder } from 'zstddec';

import { createUnsupportedError } from './unreadable-frame-error.ts';

/** Produces at most `outputBytes` bytes, whatever size the stream itself declares. */
export type Decompressor = (
  input: Buffer,
  outputBytes: number,
) => Promise<Uint8Array>;

const inflateAsync = promisify(inflate);

function decompressZlib(
  input: Buffer,
  outputBytes: number,
): Promise<Uint8Array> {
  return inflateAsync(input, { maxOutputLength: outputBytes });
}

function decompressLz4(
  input: Buffer,
  outputBytes: number,
): Promise<Uint8Array> {
  // lz4-napi expects a raw block behind its uncompressed size.
  const sizePrefix = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  sizePrefix.writeUInt32LE(outputBytes);
  return uncompress(Buffer.concat([sizePrefix, input]));
}

async function decompressZstd(
  input: Buffer,
  outputBytes: number,
): Promise<Uint8Array> {
  const decoder = new ZSTDDecoder();
  await decoder.init();
  return decoder.decode(input, outputBytes);
}

const DECOMPRESSORS_BY_CODEC = new Map([
  ['zlib', decompressZlib],
  ['lz4', decompressLz4],
  ['lz4hc', decompressLz4],
  ['zstd', decompressZstd],
]);

export function getDecompressor(codec: string): Decompressor {
  const decompressor = DECOMPRESSORS_BY_CODEC.get(codec);
  if (decompressor === undefined) {
    throw createUnsupportedError(`${codec} compression`);
  }
  return decompressor;
}
