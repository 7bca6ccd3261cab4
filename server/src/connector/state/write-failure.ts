import type { Logger } from 'pino';

import { getErrorMessage } from '../support/errors.ts';

/** The state stays in memory, so that reports, Stop and End night work on a full disk. */
export function logWriteFailure(
  logger: Logger,
  path: string,
  write: Promise<void>,
): Promise<void> {
  return write.catch((error: unknown) =>
    logger.error(`Cannot write ${path}: ${getErrorMessage(error)}`),
  );
}
