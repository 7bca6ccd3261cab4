import { EventEmitter } from 'node:events';

import {
  type JobHelpers,
  Logger as WorkerLogger,
  run as runWorker,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context.ts';
import { JOB_HANDLERS } from './job-handlers.ts';
import {
  recordPoolHeartbeat,
  unlockAbandonedJobs,
  unlockUndeliveredJobs,
} from './job-pools.repository.ts';
import { startPeriodicTask } from './periodic-task.ts';

const CONCURRENT_JOB_COUNT = 3;

/** A new job wakes a worker, but the next job of a queue that was locked is found only by polling. */
const POLL_INTERVAL_MS = 150;

interface JobPool {
  state: {
    id: string;
    runningJobCount: number;
    /** True when no job has run since the previous supervision. */
    hasBeenIdle: boolean;
    hasStopped: boolean;
  };
  stopPool: () => Promise<unknown>;
}

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

function createTaskList(context: ServerContext): TaskList {
  return Object.fromEntries(
    JOB_HANDLERS.map(({ name, handleJob }) => [
      name,
      (storedJob: unknown, { job }: JobHelpers) =>
        handleJob(context, storedJob, job.attempts),
    ]),
  );
}

async function startJobPool(context: ServerContext): Promise<JobPool> {
  const events = new EventEmitter() as WorkerEvents;
  const state = {
    id: '',
    runningJobCount: 0,
    hasBeenIdle: false,
    hasStopped: false,
  };
  events.once('pool:create', ({ workerPool }) => {
    state.id = workerPool.id;
  });
  events.on('job:start', () => {
    state.runningJobCount++;
    state.hasBeenIdle = false;
  });
  events.on('job:complete', () => state.runningJobCount--);

  const runner = await runWorker({
    connectionString: context.settings.databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
    parsedCronItems: [],
    events,
    // When a job's outcome cannot be stored, batch mode stops the pool; the default mode ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const termination = Promise.allSettled([runner.promise]).then(() => {
    state.hasStopped = true;
  });
  // `runner.stop` rejects for a pool that has stopped by itself.
  return {
    state,
    stopPool: () => Promise.allSettled([runner.stop(), termination]),
  };
}

/** Starts this process's workers, and replaces them if they stop. The returned function waits for running jobs and stops them. */
export async function startJobRunner(
  context: ServerContext,
): Promise<() => Promise<void>> {
  const { database, logger } = context;
  let pool = await startJobPool(context);
  await recordPoolHeartbeat(database, pool.state.id);

  const stopSupervision = startPeriodicTask(logger, async () => {
    if (pool.state.hasStopped) pool = await startJobPool(context);
    const { state } = pool;
    await recordPoolHeartbeat(database, state.id);
    await unlockAbandonedJobs(database, state.id);
    if (state.hasBeenIdle) await unlockUndeliveredJobs(database, state.id);
    state.hasBeenIdle = state.runningJobCount === 0;
  });

  return async () => {
    await stopSupervision();
    // Without heartbeats, other processes would take over the jobs that are still finishing.
    const stopHeartbeat = startPeriodicTask(logger, () =>
      recordPoolHeartbeat(database, pool.state.id),
    );
    await pool.stopPool();
    await stopHeartbeat();
  };
}
