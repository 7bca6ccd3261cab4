import { readFile } from 'node:fs/promises';

import writeFileAtomic from 'write-file-atomic';

/** The content of a file that `writeJsonFile` wrote, or null if it does not exist. */
export async function readJsonFile<Content>(
  path: string,
): Promise<Content | null> {
  try {
    return JSON.parse(await readFile(path, 'utf8')) as Content;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function writeJsonFile(path: string, content: object): Promise<void> {
  return writeFileAtomic(path, JSON.stringify(content));
}
