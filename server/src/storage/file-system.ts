import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';

export async function getFreeDiskBytes(directory: string): Promise<number> {
  await mkdir(directory, { recursive: true });
  const { bavail: availableBlockCount, bsize: blockBytes } =
    await statfs(directory);
  return availableBlockCount * blockBytes;
}

/** Returns 0 when `directory` does not exist. */
export async function getDirectoryBytes(directory: string): Promise<number> {
  if (!existsSync(directory)) return 0;
  const names = await readdir(directory, { recursive: true });
  const entries = await Promise.all(
    names.map((name) => stat(path.join(directory, name))),
  );
  return entries.reduce((sum, { size }) => sum + size, 0);
}

/** Deletes a file or directory, if it exists. */
export function deletePath(targetPath: string): Promise<void> {
  return rm(targetPath, { recursive: true, force: true });
}

/** Lets `writeOutput` write a temporary file, which then replaces `filePath` in one step. */
export async function replaceFile(
  filePath: string,
  writeOutput: (outputPath: string) => Promise<unknown>,
): Promise<void> {
  const { dir: directory, base: fileName } = path.parse(filePath);
  const temporaryPath = path.join(directory, `${randomUUID()}-${fileName}`);
  await mkdir(directory, { recursive: true });
  try {
    await writeOutput(temporaryPath);
    await rename(temporaryPath, filePath);
  } catch (error) {
    await deletePath(temporaryPath);
    throw error;
  }
}
