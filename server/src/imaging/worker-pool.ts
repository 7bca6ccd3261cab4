import { extname } from 'node:path';
import { MessageChannel } from 'node:worker_threads';

import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type { ProgressListener } from './engine.types.ts';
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
  /** Adds a `progressPort` to `input`, and passes its messages to `onProgress`. */
  runTaskWithProgress: <Name extends TaskName>(
    name: Name,
    input: Omit<TaskInput<Name>, 'progressPort'>,
    onProgress?: ProgressListener,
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
   * Lends at least `minCount` arrays in memory that all threads share, with unspecified
   * content. Callers take turns, which bounds memory for any number of frames and stacks.
   */
  withSharedArrays: <Result>(
    size: { length: number; minCount: number },
    operation: (arrays: Float32Array[]) => Promise<Result>,
  ) => Promise<Result>;
  close: () => Promise<void>;
}

const IDLE_TIMEOUT_MS = 60_000;
/** Eight frames of 26 megapixels. The system commits only the pages that are written. */
const SHARED_MEMORY_BYTES = 840_000_000;
const MAX_SHARED_ARRAY_COUNT = 8;

const EXTENSION = extname(import.meta.url);
/** Passed with each task, so that a failure to load it rejects that task. */
const WORKER_URL = new URL(`./worker${EXTENSION}`, import.meta.url).href;
const TSX_PRELOAD_URL = new URL('./register-tsx.js', import.meta.url).href;

/** Threads start on demand and end when idle. Each task names its own worker file. */
export const createPiscina = (threadCount: number): Piscina => {
  const piscina = new Piscina({
    execArgv: EXTENSION === '.ts' ? ['--import', TSX_PRELOAD_URL] : [],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A thread that blocks in Atomics.wait between tasks never collects its garbage.
    atomics: 'disabled',
  });
  // Emitted for a thread that dies while idle. The next task starts another.
  piscina.on('error', (error: Error) => process.emitWarning(error));
  return piscina;
};

export const createWorkerPool = (threadCount: number): WorkerPool => {
  const piscina = createPiscina(threadCount);
  const runExclusively = pLimit(1);
  let sharedMemory = new SharedArrayBuffer(0);
  piscina.on('workerDestroy', () => {
    if (piscina.threads.length === 0) sharedMemory = new SharedArrayBuffer(0);
  });

  const runTask: WorkerPool['runTask'] = (name, input) =>
    piscina.run(input, { filename: WORKER_URL, name });

  const runTaskWithProgress: WorkerPool['runTaskWithProgress'] = (
    name,
    input,
    onProgress,
  ) => {
    const { port1: receivingPort, port2: progressPort } = new MessageChannel();
    if (onProgress) receivingPort.on('message', onProgress);
    return piscina
      .run(
        { ...input, progressPort },
        { filename: WORKER_URL, name, transferList: [progressPort] },
      )
      .finally(() => receivingPort.close());
  };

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
    { length, minCount },
    operation,
  ) =>
    runExclusively(() => {
      const arrayBytes = length * Float32Array.BYTES_PER_ELEMENT;
      const totalBytes = Math.max(SHARED_MEMORY_BYTES, minCount * arrayBytes);
      if (sharedMemory.byteLength < totalBytes)
        sharedMemory = new SharedArrayBuffer(totalBytes);
      const count = Math.min(
        MAX_SHARED_ARRAY_COUNT,
        Math.floor(totalBytes / arrayBytes),
      );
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
    runTaskWithProgress,
    runTasks,
    withSharedArrays,
    close: () => piscina.destroy(),
  };
};
