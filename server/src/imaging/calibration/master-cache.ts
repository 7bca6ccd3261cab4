import { mkdir, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { groupBy } from '../group-by.ts';
import { readJsonFile, writeJsonFile } from '../json-file.ts';
import type { WorkerPool } from '../worker-pool.ts';
import { buildMaster, type MasterReport } from './build-master.ts';
import type { MasterDefinition } from './plan-calibration.ts';

export interface PreparedMasters {
  /** Null for no key, and for a master without a usable frame. */
  getPath: (key: string | null) => string | null;
  /** User-facing lines about the frames that were left out. */
  notes: string[];
}

const PIXELS_FILE_NAME = 'pixels.f32';
/** Written last, so that its presence marks a complete entry. */
const REPORT_FILE_NAME = 'report.json';
const RETAINED_ENTRY_COUNT = 12;
/** Longer than any stack runs, so that an entry in use is never evicted. */
const MIN_RETENTION_MS = 12 * 60 * 60 * 1000;

function readReport(directory: string, key: string) {
  return readJsonFile<MasterReport>(join(directory, key, REPORT_FILE_NAME));
}

async function evictLeastRecentlyUsed(directory: string): Promise<void> {
  const paths = (await readdir(directory)).map((name) => join(directory, name));
  // Another stack of the account may evict an entry at the same time.
  const results = await Promise.allSettled(
    paths.map(async (path) => ({ path, usedAtMs: (await stat(path)).mtimeMs })),
  );
  const expiredEntries = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .sort((first, second) => second.usedAtMs - first.usedAtMs)
    .slice(RETAINED_ENTRY_COUNT)
    .filter(({ usedAtMs }) => Date.now() - usedAtMs > MIN_RETENTION_MS);
  for (const { path } of expiredEntries) {
    await rm(join(path, REPORT_FILE_NAME), { force: true });
    await rm(path, { recursive: true, force: true });
  }
}

function describeFailures(
  { type, frames }: MasterDefinition,
  { failureReasons }: MasterReport,
): string[] {
  return [...groupBy(failureReasons, (reason) => reason)].map(
    ([reason, { length }]) =>
      `Left out ${length} of ${frames.length} ${type} frames: ${reason}`,
  );
}

/** The number of frames that `prepareMasters` will have to read. */
export async function countUncachedFrames(
  directory: string,
  definitions: MasterDefinition[],
): Promise<number> {
  const reports = await Promise.all(
    definitions.map(({ key }) => readReport(directory, key)),
  );
  return definitions
    .filter((_, index) => !reports[index])
    .flatMap(({ frames }) => frames).length;
}

/** Builds the masters that the cache in `directory` lacks. */
export async function prepareMasters(
  pool: WorkerPool,
  directory: string,
  definitions: MasterDefinition[],
  onFrameRead: () => void,
): Promise<PreparedMasters> {
  const paths = new Map<string | null, string>();
  const getPath = (key: string | null) => paths.get(key) ?? null;
  const notes: string[] = [];

  for (const definition of definitions) {
    const entryDirectory = join(directory, definition.key);
    const outputPath = join(entryDirectory, PIXELS_FILE_NAME);
    await mkdir(entryDirectory, { recursive: true });
    await utimes(entryDirectory, new Date(), new Date());

    let report = await readReport(directory, definition.key);
    if (!report) {
      const offsetPath = getPath(definition.offsetKey);
      report = await buildMaster(pool, {
        definition,
        offsetPath,
        outputPath,
        onFrameRead,
      });
      await writeJsonFile(join(entryDirectory, REPORT_FILE_NAME), report);
    }
    if (report.frameCount > 0) paths.set(definition.key, outputPath);
    notes.push(...describeFailures(definition, report));
  }

  if (definitions.length > 0) await evictLeastRecentlyUsed(directory);
  return { getPath, notes };
}
