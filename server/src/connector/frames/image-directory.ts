import { appendFile, readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import type { Runtime } from '../connector.types.ts';
import { logWriteFailure } from '../state/write-failure.ts';
import { ignoreMissingFile } from '../support/errors.ts';
import {
  type ImageFile,
  isDevelopableFile,
  listFilePaths,
  statImageFile,
} from './image-files.ts';

const SAVE_TIME_TOLERANCE_MS = 60_000;

type FileFinder = (
  fileName: string,
  savedAtMs: number,
) => Promise<ImageFile | null>;

/** Leaves out the directory, so that a file which the user moves is not reported again. */
function getFileKey({ path, sizeBytes, modifiedAtMs }: ImageFile): string {
  return `${Math.round(modifiedAtMs)} ${sizeBytes} ${basename(path)}`;
}

async function statImageFiles(paths: string[]): Promise<ImageFile[]> {
  const files = await Promise.all(paths.map(statImageFile));
  return files.filter((file) => file !== null);
}

/** Finds the files below N.I.N.A.'s image directory, which it only reads, and remembers the reported ones. */
export class ImageDirectory {
  private readonly recentDirectories = new Set<string>();

  private constructor(
    private readonly runtime: Runtime,
    private readonly journalPath: string,
    private readonly reportedKeys: Set<string>,
    private readonly getRootPath: () => string,
  ) {}

  static async open(
    runtime: Runtime,
    getRootPath: () => string,
  ): Promise<ImageDirectory> {
    const journalPath = join(runtime.stateDirectory, 'reported-files.txt');
    const journal = await ignoreMissingFile(readFile(journalPath, 'utf8'));
    const reportedKeys = new Set(journal?.split('\n'));
    return new ImageDirectory(runtime, journalPath, reportedKeys, getRootPath);
  }

  /**
   * N.I.N.A. names a frame's file but not its subdirectory. The returned function looks in the
   * directories of earlier frames first, and lists the whole tree at most once.
   */
  createFileFinder(): FileFinder {
    let allPaths: string[] | undefined;
    return async (fileName, savedAtMs) => {
      const getDistanceMs = (file: ImageFile) =>
        Math.abs(file.modifiedAtMs - savedAtMs);
      const findNearestFile = (files: ImageFile[]) =>
        files.sort(
          (first, second) => getDistanceMs(first) - getDistanceMs(second),
        )[0] ?? null;

      const likelyPaths = [...this.recentDirectories].map((directory) =>
        join(directory, fileName),
      );
      const likelyFile = findNearestFile(
        await this.selectUnreportedFiles(likelyPaths),
      );
      if (likelyFile && getDistanceMs(likelyFile) < SAVE_TIME_TOLERANCE_MS)
        return likelyFile;
      allPaths ??= await this.listPaths();
      return findNearestFile(
        await statImageFiles(
          allPaths.filter((path) => basename(path) === fileName),
        ),
      );
    };
  }

  /** The unreported files written since pairing, oldest first. */
  async listNewFiles(): Promise<ImageFile[]> {
    const paths = (await this.listPaths()).filter(isDevelopableFile);
    return (await this.selectUnreportedFiles(paths))
      .filter((file) => file.modifiedAtMs >= this.runtime.pairedAtMs)
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
  }

  async markReported(file: ImageFile): Promise<void> {
    this.recentDirectories.add(dirname(file.path));
    this.reportedKeys.add(getFileKey(file));
    await logWriteFailure(
      this.runtime.logger,
      this.journalPath,
      appendFile(this.journalPath, `${getFileKey(file)}\n`),
    );
  }

  private async listPaths(): Promise<string[]> {
    const rootPath = this.getRootPath();
    return rootPath === '' ? [] : listFilePaths(rootPath);
  }

  private async selectUnreportedFiles(paths: string[]): Promise<ImageFile[]> {
    const files = await statImageFiles(paths);
    return files.filter((file) => !this.reportedKeys.has(getFileKey(file)));
  }
}
