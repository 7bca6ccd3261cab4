import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, mkdir, open, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

const READ_BUFFER_BYTES = 1024 ** 2;

/** Makes a new directory entry durable. Windows has no such call and needs none. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Durably writes `chunk` at `offset`, dropping whatever an interrupted write left beyond `offset`. */
export async function writeChunk(
  filePath: string,
  offset: number,
  chunk: Buffer,
): Promise<void> {
  if (offset > 0) {
    await truncate(filePath, offset);
    await appendFile(filePath, chunk, { flush: true });
    return;
  }
  const directory = path.dirname(filePath);
  await mkdir(directory, { recursive: true });
  await writeFile(filePath, chunk, { flush: true });
  await syncDirectory(directory);
}

export async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(
    createReadStream(filePath, { highWaterMark: READ_BUFFER_BYTES }),
    hash,
  );
  return hash.digest('hex');
}
