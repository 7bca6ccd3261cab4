import { readdir, readFile, rm } from 'node:fs/promises';

import { beforeEach, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createDiskCache } from './disk-cache.ts';

const CONTENT = Buffer.alloc(300, 1);

let directory;
let cache;

beforeEach(async () => {
  let elapsedSec = 0;
  const clock = {
    now: () => new Date(Date.UTC(2026, 9, 10, 20, 0, elapsedSec++)),
  };
  directory = await createTemporaryDirectory();
  cache = createDiskCache({
    directory,
    fileExtension: '.jpg',
    maxBytes: 1000,
    clock,
  });
});

it('finds a saved file by its key', async () => {
  await cache.saveFile('key', CONTENT);

  expect(await readFile(await cache.findFile('key'))).toEqual(CONTENT);
});

it('stays within its size limit', async () => {
  for (let index = 0; index < 6; index++)
    await cache.saveFile(`key ${index}`, CONTENT);

  expect(await readdir(directory)).toHaveLength(3);
});

it('evicts the least recently used file', async () => {
  for (const key of ['first', 'second', 'third'])
    await cache.saveFile(key, CONTENT);
  await cache.findFile('first');

  await cache.saveFile('fourth', CONTENT);

  expect(await cache.findFile('first')).not.toBeNull();
  expect(await cache.findFile('second')).toBeNull();
});

it('recreates its directory after it was deleted', async () => {
  await rm(directory, { recursive: true });

  const filePath = await cache.saveFile('key', CONTENT);

  expect(await readFile(filePath)).toEqual(CONTENT);
});
