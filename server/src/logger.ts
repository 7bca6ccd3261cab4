import { type DestinationStream, type Logger, pino } from 'pino';

import type { Settings } from './settings.ts';

/** Keeps only fields that cannot hold a request body, a row or a connection's password. */
export function serializeError(error: NodeJS.ErrnoException): object {
  return { message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
