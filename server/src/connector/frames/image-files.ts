import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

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

/** Null unless `path` is a file that can be reached. */
export async function statImageFile(path: string): Promise<ImageFile | null> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) return null;
  return { path, sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs };
}

/** Lists every file below `directory`, skipping unreadable directories such as a recycle bin or an offline share. */
export async function listFilePaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true }).catch(
    () => [],
  );
  const paths = await Promise.all(
    entries.map(async (entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFilePaths(path) : [path];
    }),
  );
  return paths.flat();
}
