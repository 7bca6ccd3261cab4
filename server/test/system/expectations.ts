import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect } from 'vitest';

import type { Frame } from '../../src/frames/frames.schemas.ts';
import type { FinishedImage } from '../../src/images/images.schemas.ts';
import { computeFileSha256 } from '../../src/rig-protocol/file-content.ts';
import { waitForRecord } from '../simulated-night.ts';
import { getJson } from '../test-capture.ts';
import type { TestSystem } from './test-system.ts';

async function hashFiles(filePaths: string[]): Promise<string[]> {
  return (await Promise.all(filePaths.map(computeFileSha256))).sort();
}

async function listOriginalPaths(dataDirectory: string): Promise<string[]> {
  return (await readdir(dataDirectory, { recursive: true }))
    .filter((relativePath) => path.basename(relativePath) === 'original')
    .map((relativePath) => path.join(dataDirectory, relativePath));
}

/** Waits for the account's first image, and returns it with its decoded JPEG. */
export async function waitForImage({ account }: Pick<TestSystem, 'account'>) {
  const { items } = await waitForRecord<{ items: FinishedImage[] }>(
    account,
    '/api/images',
    (page) => page.items.length > 0,
  );
  const [image] = items as [FinishedImage];
  const response = await account.api
    .get(image.fullUrl)
    .responseType('blob')
    .expect(200);
  return { image, picture: sharp(response.body as Buffer) };
}

/** Expects one start of the sequence, each of its `frameCount` frames stored once, and one image of them all. */
export async function expectIntactRun(
  system: TestSystem,
  frameCount: number,
): Promise<void> {
  const { account, simulator, context } = system;
  const { image, picture } = await waitForImage(system);
  const { items: frames } = await getJson<{ items: Frame[] }>(
    account,
    '/api/frames',
  );
  const savedPaths = simulator.getSavedFrames().map((frame) => frame.path);
  const originalPaths = await listOriginalPaths(context.settings.dataDirectory);

  expect(simulator.getRequests('/sequence/start')).toHaveLength(1);
  expect(frames.map(({ fileName }) => fileName).reverse()).toEqual(
    savedPaths.map((savedPath) => path.basename(savedPath)),
  );
  expect(await hashFiles(originalPaths)).toEqual(await hashFiles(savedPaths));
  expect(await getJson(account, '/api/runs')).toMatchObject({
    items: [{ frameCount, imageIds: [image.id] }],
  });
  expect(image).toMatchObject({
    frameCount,
    widthPx: (await picture.metadata()).width,
  });
}
