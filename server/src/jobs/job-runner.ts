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
} from './job-pools.repository.ts';
import { startPeriodicTask } from './periodic-task.ts';

const CONCURRENT_JOB_COUNT = 3;

/** A new job wakes a worker, but the next job of a queue that was locked is found only by polling. */
const POLL_INTERVAL_MS = 150;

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

/** Starts this process's workers. The returned function waits for running jobs and stops them. */
export async function startJobRunner(
  context: ServerContext,
): Promise<() => Promise<void>> {
  const events = new EventEmitter() as WorkerEvents;
  const poolCreation = new Promise<string>((resolve) =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
  );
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
  });

  const poolId = await poolCreation;
  await recordPoolHeartbeat(context.database, poolId);
  const stopHeartbeat = startPeriodicTask(context.logger, async () => {
    await recordPoolHeartbeat(context.database, poolId);
    await unlockAbandonedJobs(context.database, poolId);
  });

  return async () => {
    await runner.stop();
    await stopHeartbeat();
  };
}
