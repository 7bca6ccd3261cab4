import type { ServerContext } from '../context.ts';
import { failDevelopment } from '../developments/developments.service.ts';
import { defineJob, type JobHandler, type JobType } from '../jobs/job.ts';
import { deleteStackFiles } from './stack-files.ts';
import { findStack, type StackRow } from './stacks.repository.ts';

type StackOperation = (
  context: ServerContext,
  stack: StackRow,
) => Promise<void>;

/** A failure that no retry cures. `message` is user-facing. */
export class StepError extends Error {}

/** The stack's files may be the cause, so they are deleted. `activity` is user-facing. */
export function createFinalFailureHandler(activity: string): StackOperation {
  return async (context, stack) => {
    await deleteStackFiles(context, stack);
    await failDevelopment(
      context,
      stack,
      `${activity} failed several times. The server's log has the details.`,
    );
  };
}

/** Defines a job on one stack. A StepError fails the stack's development at once; other errors are retried. */
export function defineStackJob(
  jobType: JobType<{ stackId: string }>,
  execute: StackOperation,
  handleFinalFailure?: StackOperation,
): JobHandler {
  const bindToStack =
    (operation?: StackOperation) =>
    async (
      context: ServerContext,
      _accountId: string,
      { stackId }: { stackId: string },
    ) => {
      const stack = await findStack(context.database, stackId);
      if (!stack) return;
      try {
        await operation?.(context, stack);
      } catch (error) {
        if (!(error instanceof StepError)) throw error;
        await failDevelopment(context, stack, error.message);
      }
    };
  return defineJob({
    ...jobType,
    execute: bindToStack(execute),
    handleFinalFailure: bindToStack(handleFinalFailure),
  });
}
