import { extname } from 'node:path';

import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type * as worker from './worker.ts';

type Tasks = typeof worker;
type TaskName = keyof Tasks;
type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
type TaskOutput<Name extends TaskName> = Awaited<ReturnType<Tasks[Name]>>;

export interface WorkerPool {
  runTask: <Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ) => Promise<TaskOutput<Name>>;
  /**
   * Queues one task per thread at a time, so that other callers' tasks run in between.
   * Rejects only after every started task has ended, since those may write to shared memory.
   */
  runTasks: <Name extends TaskName>(
    name: Name,
    inputs: TaskInput<Name>[],
    onTaskDone?: () => void,
  ) => Promise<TaskOutput<Name>[]>;
  /**
   * Lends one array per frame of a batch, plus `extraCount`, in memory that all threads share.
   * Their content is unspecified. Callers take turns, first come first served, which bounds
   * memory for any number of frames and stacks.
   */
  withSharedArrays: <Result>(
    size: { length: number; extraCount?: number },
    operation: (arrays: Float32Array[]) => Promise<Result>,
  ) => Promise<Result>;
  close: () => Promise<void>;
}

const IDLE_TIMEOUT_MS = 60_000;
/** Five frames of 26 megapixels. The system commits only the pages that are written. */
const SHARED_MEMORY_BYTES = 530_000_000;
/** Pixels are outside the heap, but V8 forces a collection when they grow by half of this limit. */
const MAX_HEAP_MB = 512;
const MAX_BATCH_SIZE = 8;

const EXTENSION = extname(import.meta.url);
/** Passed with each task, so that a failure to load it rejects that task. */
const WORKER_URL = new URL(`./worker${EXTENSION}`, import.meta.url).href;
const TSX_PRELOAD_URL = new URL('./register-tsx.js', import.meta.url).href;

/** Threads start on demand and end when idle. Each task names its own worker file. */
export function createPiscina(threadCount: number): Piscina {
  const piscina = new Piscina({
    execArgv: EXTENSION === '.ts' ? ['--import', TSX_PRELOAD_URL] : [],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A thread that blocks in Atomics.wait between tasks never collects its garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  // Emitted for a thread that dies while idle. The next task starts another.
  piscina.on('error', (error: Error) => process.emitWarning(error));
  return piscina;
}

/** A multiple of `threadCount` where memory allows, so that no thread idles while frames load. */
function selectBatchSize(capacity: number, threadCount: number): number {
  const size = Math.max(1, Math.min(MAX_BATCH_SIZE, capacity));
  return size > threadCount ? size - (size % threadCount) : size;
}

export function createWorkerPool(threadCount: number): WorkerPool {
  const piscina = createPiscina(threadCount);
  const runExclusively = pLimit(1);
  let sharedMemory = new SharedArrayBuffer(0);
  piscina.on('workerDestroy', () => {
    if (piscina.threads.length === 0) sharedMemory = new SharedArrayBuffer(0);
  });

  const runTask: WorkerPool['runTask'] = (name, input) =>
    piscina.run(input, { filename: WORKER_URL, name });

  const runTasks: WorkerPool['runTasks'] = async (name, inputs, onTaskDone) => {
    const limit = pLimit(threadCount);
    const failure = new AbortController();
    const outputs = inputs.map((input) =>
      limit(async () => {
        failure.signal.throwIfAborted();
        const output = await runTask(name, input);
        onTaskDone?.();
        return output;
      }),
    );
    try {
      return await Promise.all(outputs);
    } catch (error) {
      failure.abort();
      await Promise.allSettled(outputs);
      throw error;
    }
  };

  const withSharedArrays: WorkerPool['withSharedArrays'] = (
    { length, extraCount = 0 },
    operation,
  ) =>
    runExclusively(() => {
      const arrayBytes = length * Float32Array.BYTES_PER_ELEMENT;
      const capacity =
        Math.floor(SHARED_MEMORY_BYTES / arrayBytes) - extraCount;
      const count = extraCount + selectBatchSize(capacity, threadCount);
      const totalBytes = Math.max(SHARED_MEMORY_BYTES, count * arrayBytes);
      if (sharedMemory.byteLength < totalBytes)
        sharedMemory = new SharedArrayBuffer(totalBytes);
      return operation(
        Array.from(
          { length: count },
          (_, index) =>
            new Float32Array(sharedMemory, index * arrayBytes, length),
        ),
      );
    });

  return {
    runTask,
    runTasks,
    withSharedArrays,
    close: () => piscina.destroy(),
  };
}
