import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

import { getErrorCode, ignoreMissingFile } from '../support/errors.ts';

const SKIPPED_DIRECTORY_CODES = ['ENOENT', 'EACCES', 'EPERM'];

export interface ImageFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export function isDevelopableFile(path: string): boolean {
  return /\.((fits?|fts)(\.fz)?|xisf)$/i.test(path);
}

/** Says in the user's words why a file's format cannot be developed; null when it can. */
export function getFormatProblem(path: string): string | null {
  if (isDevelopableFile(path)) return null;
  const format = extname(path).slice(1).toUpperCase();
  return `N.I.N.A. saves ${format} files, which Culmina cannot develop. Choose FITS or XISF under Options › Imaging in N.I.N.A.`;
}

export async function statImageFile(path: string): Promise<ImageFile | null> {
  const stats = await ignoreMissingFile(stat(path));
  if (!stats?.isFile()) return null;
  return { path, sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs };
}

/** Lists every file below `directory`, skipping protected directories such as a drive's recycle bin. */
export async function listFilePaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true }).catch(
    (error: unknown) => {
      if (SKIPPED_DIRECTORY_CODES.includes(getErrorCode(error) ?? ''))
        return [];
      throw error;
    },
  );
  const paths = await Promise.all(
    entries.map(async (entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFilePaths(path) : [path];
    }),
  );
  return paths.flat();
}
