import { appendFile, mkdir, open, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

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
