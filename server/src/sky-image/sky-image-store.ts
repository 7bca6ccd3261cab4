import path from 'node:path';
import { crc32 } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

import { createPiscina } from '../imaging/worker-pool.ts';
import type { Clock } from '../rig-protocol/clock.ts';
import type { Settings } from '../settings.ts';
import { StartupError } from '../startup-error.ts';
import { SERVER_VERSION } from '../version.ts';
import { createDiskCache } from './disk-cache.ts';
import {
  type IndexedPhotograph,
  readPhotographIndex,
} from './photographs/photograph-index.ts';
import type { RenderRequest } from './render-sky-image.ts';
import type { SkyField } from './sky-image.schemas.ts';

const CACHE_DIRECTORY_NAME = 'sky-images';
const MAX_CACHE_BYTES = 500e6;
const MAX_THREAD_COUNT = 2;
const WORKER_URL = new URL(
  `./worker${path.extname(import.meta.url)}`,
  import.meta.url,
).href;

interface ImageRequest {
  accountId: string;
  field: SkyField;
  /** Checked when the request's turn comes. */
  isCancelled: () => boolean;
}

/** Renders sky images in worker threads and keeps them in a disk cache. */
export interface SkyImageStore {
  /** Changes with the server version and with the set of photographs. */
  revision: string;
  /** Returns the path of the JPEG; null if the request was cancelled while queued, or the store was closed. */
  getImagePath: (request: ImageRequest) => Promise<string | null>;
  close: () => Promise<void>;
}

export async function createSkyImageStore(
  settings: Settings,
  clock: Clock,
): Promise<SkyImageStore> {
  const photographDirectory = settings.skyImageDirectory;
  const photographs =
    photographDirectory === null
      ? []
      : await readConfiguredPhotographs(photographDirectory);
  const revision = crc32(
    JSON.stringify([SERVER_VERSION, photographs]),
  ).toString(16);
  const threadCount = Math.min(MAX_THREAD_COUNT, settings.imagingThreadCount);
  const threadPool = createPiscina(threadCount);
  const cache = createDiskCache({
    directory: path.join(settings.dataDirectory, CACHE_DIRECTORY_NAME),
    fileExtension: '.jpg',
    maxBytes: MAX_CACHE_BYTES,
    clock,
  });
  // Each account waits in its own queue, so that its backlog does not delay other accounts.
  const accountQueues = new LRUCache<string, LimitFunction>({
    max: 1000,
    memoMethod: () => pLimit(threadCount),
  });

  let isClosed = false;

  const getCacheKey = ({ raHours, decDeg, fieldDeg, sizePx }: SkyField) =>
    [revision, raHours, decDeg, fieldDeg, sizePx].join(' ');
  const renderIntoCache = async (field: SkyField) => {
    const request: RenderRequest = { field, photographDirectory };
    const jpeg = (await threadPool.run(request, {
      filename: WORKER_URL,
    })) as Uint8Array;
    return cache.saveFile(getCacheKey(field), Buffer.from(jpeg));
  };
  const runQueuedRequest = async ({ field, isCancelled }: ImageRequest) => {
    const cachedPath = await cache.findFile(getCacheKey(field));
    if (cachedPath !== null || isClosed || isCancelled()) return cachedPath;
    return renderIntoCache(field).catch((error: unknown) => {
      if (isClosed) return null;
      throw error;
    });
  };

  return {
    revision,
    getImagePath: async (request) =>
      (await cache.findFile(getCacheKey(request.field))) ??
      accountQueues.memo(request.accountId)(runQueuedRequest, request),
    close: () => {
      isClosed = true;
      return threadPool.destroy();
    },
  };
}

async function readConfiguredPhotographs(
  directory: string,
): Promise<IndexedPhotograph[]> {
  try {
    return await readPhotographIndex(directory);
  } catch (error) {
    throw new StartupError(
      `Cannot read the photographs in ${directory} (${(error as Error).message}). Check SKY_IMAGE_DIRECTORY.`,
    );
  }
}
