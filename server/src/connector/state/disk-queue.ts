import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { z } from 'zod';

import { Trigger } from '../support/trigger.ts';
import { readJsonFile, writeJsonFile } from './json-file.ts';
import { logWriteFailure } from './write-failure.ts';

/** A first-in, first-out queue with one file per entry and a single consumer. */
export class DiskQueue<Entry extends object> {
  private readonly pathsByEntry = new Map<Entry, string>();
  private readonly runInOrder = pLimit(1);
  private readonly trigger = new Trigger();
  private nextIndex = 0;

  private constructor(
    private readonly logger: Logger,
    private readonly directory: string,
  ) {}

  static async open<Entry extends object>(
    logger: Logger,
    directory: string,
    schema: z.ZodType<Entry>,
  ): Promise<DiskQueue<Entry>> {
    await mkdir(directory, { recursive: true });
    const queue = new DiskQueue<Entry>(logger, directory);
    const indexes = (await readdir(directory))
      .filter((fileName) => /^\d+\.json$/.test(fileName))
      .map((fileName) => Number.parseInt(fileName, 10))
      .sort((first, second) => first - second);
    for (const index of indexes) {
      const entry = await readJsonFile(queue.getPath(index), schema);
      if (entry) queue.pathsByEntry.set(entry, queue.getPath(index));
      queue.nextIndex = index + 1;
    }
    return queue;
  }

  listEntries(): Entry[] {
    return [...this.pathsByEntry.keys()];
  }

  /** Resolves once the entry is on disk or, after a failed write, in memory only. */
  append(entry: Entry): Promise<void> {
    return this.runInOrder(async () => {
      const path = this.getPath(this.nextIndex++);
      await logWriteFailure(this.logger, path, writeJsonFile(path, entry));
      this.pathsByEntry.set(entry, path);
      this.trigger.notify();
    });
  }

  async remove(entry: Entry): Promise<void> {
    const path = this.pathsByEntry.get(entry);
    this.pathsByEntry.delete(entry);
    if (path) await rm(path, { force: true });
  }

  /** Resolves with the oldest entry, which stays queued, or with null on abort. */
  async waitForEntry(signal: AbortSignal): Promise<Entry | null> {
    while (!signal.aborted) {
      const [entry] = this.pathsByEntry.keys();
      if (entry) return entry;
      await this.trigger.wait(signal);
    }
    return null;
  }

  private getPath(index: number): string {
    return join(this.directory, `${index}.json`);
  }
}
