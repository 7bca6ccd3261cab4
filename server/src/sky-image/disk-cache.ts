import { createHash } from 'node:crypto';
import { mkdir, readdir, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { Clock } from '../rig-protocol/clock.ts';

/** The directory is measured after the first write, and again each time this share of `maxBytes` has been written. */
const EVICTION_INTERVAL_FRACTION = 0.05;

/** A directory of files from which the least recently used are evicted. Several processes may share it. */
interface DiskCache {
  /** Returns the path of the file stored under `key`, or null. */
  findFile: (key: string) => Promise<string | null>;
  /** Returns the path of the new file. */
  saveFile: (key: string, content: Buffer) => Promise<string>;
}

interface DiskCacheOptions {
  directory: string;
  fileExtension: string;
  maxBytes: number;
  clock: Clock;
}

export function createDiskCache({
  directory,
  fileExtension,
  maxBytes,
  clock,
}: DiskCacheOptions): DiskCache {
  const getFilePath = (key: string) =>
    path.join(
      directory,
      createHash('sha256').update(key).digest('hex') + fileExtension,
    );
  const touchFile = async (filePath: string) => {
    await utimes(filePath, clock.now(), clock.now());
    return filePath;
  };
  let bytesUntilEviction = 0;

  return {
    findFile: (key) => touchFile(getFilePath(key)).catch(ignoreMissingFile),
    saveFile: async (key, content) => {
      await mkdir(directory, { recursive: true });
      bytesUntilEviction -= content.length;
      if (bytesUntilEviction <= 0) {
        bytesUntilEviction = EVICTION_INTERVAL_FRACTION * maxBytes;
        await evictFiles(
          directory,
          fileExtension,
          maxBytes - bytesUntilEviction - content.length,
        );
      }
      await writeFileAtomic(getFilePath(key), content);
      return touchFile(getFilePath(key));
    },
  };
}

/** Files without `fileExtension` are writes in progress. */
async function evictFiles(
  directory: string,
  fileExtension: string,
  retainedBytes: number,
): Promise<void> {
  const fileNames = (await readdir(directory)).filter((fileName) =>
    fileName.endsWith(fileExtension),
  );
  const files = await Promise.all(
    fileNames.map((fileName) => describeFile(path.join(directory, fileName))),
  );
  let totalBytes = 0;
  for (const { filePath, sizeBytes } of files.sort(
    (first, second) => second.usedAtMs - first.usedAtMs,
  )) {
    totalBytes += sizeBytes;
    if (totalBytes > retainedBytes) await rm(filePath, { force: true });
  }
}

/** Another process may have evicted the file since the directory was listed. */
async function describeFile(filePath: string) {
  const stats = await stat(filePath).catch(ignoreMissingFile);
  return {
    filePath,
    sizeBytes: stats?.size ?? 0,
    usedAtMs: stats?.mtimeMs ?? 0,
  };
}

function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
  throw error;
}
