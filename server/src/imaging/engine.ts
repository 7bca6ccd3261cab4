import type { ImagingEngine } from './engine.types.ts';
import { createOutputThreads } from './output-threads.ts';
import { createFrameInspector } from './quality/frame-inspector.ts';
import { updateStack } from './stack/update-stack.ts';
import { createWorkerPool } from './worker-pool.ts';

/**
 * `threadCount` threads inspect and stack frames, and two more write images. All start on
 * demand and end when idle. Any number of stacks may share an engine.
 */
export function createImagingEngine({
  threadCount,
}: {
  threadCount: number;
}): ImagingEngine {
  const pool = createWorkerPool(threadCount);
  const outputThreads = createOutputThreads();

  return {
    ...outputThreads,
    inspectFrame: createFrameInspector(pool),
    updateStack: (request) => updateStack(pool, request),
    close: async () => {
      await Promise.all([pool.close(), outputThreads.close()]);
    },
  };
}
