import { extname } from 'node:path';
import { MessageChannel, type MessagePort } from 'node:worker_threads';

import type { Piscina } from 'piscina';

import type { ImagingEngine } from './engine.types.ts';
import type * as worker from './output-worker.ts';
import { createPiscina } from './worker-pool.ts';

type Tasks = typeof worker;

const WORKER_URL = new URL(
  `./output-worker${extname(import.meta.url)}`,
  import.meta.url,
).href;

function runTask<Name extends keyof Tasks>(
  thread: Piscina,
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  transferList: MessagePort[] = [],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  return thread.run(input, { filename: WORKER_URL, name, transferList });
}

/**
 * These tasks allocate whole color images, and a thread collects that garbage only when it
 * allocates again. Fixed threads keep it from piling up in every thread of the pool.
 */
export function createOutputThreads(): Omit<
  ImagingEngine,
  'inspectFrame' | 'updateStack'
> {
  const stackThread = createPiscina(1);
  // A user waits for a preview, so it never queues behind a development.
  const previewThread = createPiscina(1);

  return {
    renderPreview: (request) =>
      runTask(previewThread, 'renderFramePreview', request),
    renderLiveStack: (request) =>
      runTask(stackThread, 'renderStoredStack', request),
    prepareDevelopment: () => runTask(stackThread, 'loadModules', undefined),
    developStack: async ({ onProgress, ...request }) => {
      const { port1: receivingPort, port2: progressPort } =
        new MessageChannel();
      if (onProgress) receivingPort.on('message', onProgress);
      try {
        return await runTask(
          stackThread,
          'developStoredStack',
          { ...request, progressPort },
          [progressPort],
        );
      } finally {
        receivingPort.close();
      }
    },
    close: async () => {
      await Promise.all([stackThread.destroy(), previewThread.destroy()]);
    },
  };
}
