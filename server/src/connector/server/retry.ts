import pRetry from 'p-retry';

import type { Runtime } from '../connector.types.ts';

/** Repeats `operation` with backoff until it succeeds or the connector closes. */
export async function retryUntilClosed(
  { logger, signal, timings }: Runtime,
  description: string,
  operation: () => Promise<void>,
): Promise<void> {
  let loggedMessage: string | null = null;
  let attempt = Promise.resolve();
  try {
    await pRetry(() => (attempt = operation()), {
      forever: true,
      randomize: true,
      minTimeout: timings.minRetryDelayMs,
      maxTimeout: timings.maxRetryDelayMs,
      signal,
      onFailedAttempt: ({ message }) => {
        signal.throwIfAborted();
        if (message === loggedMessage) return;
        loggedMessage = message;
        logger.warn(`${description} failed and will be retried. ${message}`);
      },
    });
  } catch (error) {
    if (!signal.aborted) throw error;
    // pRetry rejects at once on abort, while the attempt may still be writing to a queue.
    await Promise.allSettled([attempt]);
  }
}
