import { type FileHandle, open } from 'node:fs/promises';

import {
  createDamagedError,
  UnreadableFrameError,
} from './unreadable-frame-error.ts';

export interface ByteSource {
  handle: FileHandle;
  sizeBytes: number;
}

interface ByteRange {
  position: number;
  length: number;
}

/** Runs `consumeSource` on the file at `path`, then closes the file. */
export async function withByteSource<Result>(
  path: string,
  consumeSource: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const handle = await openFile(path);
  try {
    const stats = await handle.stat();
    if (stats.isDirectory())
      throw new UnreadableFrameError('This is a folder, not a file.');
    return await consumeSource({ handle, sizeBytes: stats.size });
  } finally {
    await handle.close();
  }
}

/** Throws unless `range`, as declared by a header, lies within the file. */
export function validateRange(
  source: ByteSource,
  { position, length }: ByteRange,
): void {
  if (
    ![position, length].every(
      (value) => Number.isSafeInteger(value) && value >= 0,
    )
  ) {
    throw createDamagedError(
      'its header gives no valid position and size for the pixels',
    );
  }
  if (position + length > source.sizeBytes) {
    throw createTruncatedError(source.sizeBytes, position + length);
  }
}

/** Returns a buffer that starts its own ArrayBuffer, so any typed array can view it. */
export async function readRange(
  source: ByteSource,
  range: ByteRange,
): Promise<Buffer> {
  validateRange(source, range);
  const bytes = Buffer.allocUnsafeSlow(range.length);
  await fillBuffer(source, bytes, range.position);
  return bytes;
}

export async function fillBuffer(
  source: ByteSource,
  target: Buffer,
  position: number,
): Promise<void> {
  let filledBytes = 0;
  while (filledBytes < target.length) {
    const { bytesRead } = await source.handle.read(
      target,
      filledBytes,
      target.length - filledBytes,
      position + filledBytes,
    );
    if (bytesRead === 0) {
      throw createTruncatedError(
        position + filledBytes,
        position + target.length,
      );
    }
    filledBytes += bytesRead;
  }
}

async function openFile(path: string): Promise<FileHandle> {
  try {
    return await open(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new UnreadableFrameError('The file is missing.', { cause: error });
    }
    throw error;
  }
}

function createTruncatedError(
  actualBytes: number,
  expectedBytes: number,
): UnreadableFrameError {
  const actual = actualBytes.toLocaleString('en-GB');
  const expected = expectedBytes.toLocaleString('en-GB');
  return new UnreadableFrameError(
    `The file is truncated: it has ${actual} bytes and needs at least ${expected}.`,
  );
}
