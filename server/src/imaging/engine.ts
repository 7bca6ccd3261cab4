import pLimit from 'p-limit';

import type { ImagingEngine } from './engine.types.ts';
import { updateStack } from './stack/update-stack.ts';
import { createWorkerPool } from './worker-pool.ts';

/** Threads start with the first call and end when idle. Any number of stacks may share an engine. */
export const createImagingEngine = ({
  threadCount,
}: {
  threadCount: number;
}): ImagingEngine => {
  const pool = createWorkerPool(threadCount);
  // Each of these holds whole color images in its thread's memory, so one of a kind runs at a time.
  const queuePreview = pLimit(1);
  const queueLiveStack = pLimit(1);
  const queueDevelopment = pLimit(1);

  return {
    inspectFrame: (framePath) => pool.runTask('inspectFrame', framePath),
    renderPreview: (request) =>
      queuePreview(() => pool.runTask('renderFramePreview', request)),
    updateStack: (request) => updateStack(pool, request),
    renderLiveStack: (request) =>
      queueLiveStack(() => pool.runTask('renderStoredStack', request)),
    developStack: ({ onProgress, ...request }) =>
      queueDevelopment(() =>
        pool.runTaskWithProgress('developStoredStack', request, onProgress),
      ),
    close: pool.close,
  };
};
