import type { Logger } from 'pino';

const TASK_INTERVAL_MS = 2000;

/**
 * Calls `executeTask` every TASK_INTERVAL_MS, never overlapping, and logs its errors.
 * The returned function stops the repetition and waits for a call in progress.
 */
export function startPeriodicTask(
  logger: Logger,
  executeTask: () => Promise<unknown>,
): () => Promise<void> {
  let execution: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    execution ??= executeTask()
      .catch((error: unknown) =>
        logger.error({ err: error }, 'Periodic task failed'),
      )
      .finally(() => {
        execution = null;
      });
  }, TASK_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await execution;
  };
}
