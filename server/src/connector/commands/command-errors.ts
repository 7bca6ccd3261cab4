import type { CommandStatus } from '../../rig-protocol/commands.schemas.ts';
import { NinaRefusalError, NinaUnreachableError } from '../nina/nina-errors.ts';
import { getErrorMessage } from '../support/errors.ts';
import { sanitizeMessage } from '../support/text.ts';

/** Ends a command. The message is the reason that the user sees. */
export class CommandError extends Error {
  constructor(
    readonly state: 'refused' | 'failed' | 'unknown',
    message: string,
    readonly details: Pick<CommandStatus, 'source' | 'validation'> = {},
  ) {
    super(message);
  }
}

export function buildErrorStatus(error: unknown): CommandStatus {
  const reason = sanitizeMessage(getErrorMessage(error));
  if (error instanceof CommandError) {
    return { state: error.state, source: 'culmina', reason, ...error.details };
  }
  if (error instanceof NinaRefusalError) {
    const isRefusal = error.statusCode >= 400 && error.statusCode < 500;
    return { state: isRefusal ? 'refused' : 'failed', source: 'nina', reason };
  }
  if (error instanceof NinaUnreachableError) {
    return {
      state: 'unknown',
      source: 'culmina',
      reason: 'N.I.N.A. did not answer. Check the rig before you try again.',
    };
  }
  return { state: 'failed', source: 'culmina', reason };
}
