import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { type Database, queryRow } from '../database/queries.ts';

/** An attempt ends with an error, or with the death of its process. */
const MAX_ATTEMPT_COUNT = 3;

type JobOperation<Payload> = (
  context: ServerContext,
  accountId: string,
  payload: Payload,
) => Promise<void>;

export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface JobDefinition<Payload> extends JobType<Payload> {
  /** Must be repeatable: it runs again after an error, or after its process died. */
  execute: JobOperation<Payload>;
  /** Ends the job after MAX_ATTEMPT_COUNT attempts. Without it, the retries go on for days. */
  handleFinalFailure?: JobOperation<Payload>;
}

export interface JobHandler {
  name: string;
  /** `attemptNumber` counts from 1. */
  handleJob: (
    context: ServerContext,
    storedJob: unknown,
    attemptNumber: number,
  ) => Promise<void>;
}

export function defineJob<Payload>({
  name,
  payloadSchema,
  execute,
  handleFinalFailure,
}: JobDefinition<Payload>): JobHandler & JobType<Payload> {
  const storedJobSchema = z.object({
    accountId: z.uuid(),
    payload: payloadSchema,
  });
  return {
    name,
    payloadSchema,
    handleJob: async (context, storedJob, attemptNumber) => {
      const { accountId, payload } = storedJobSchema.parse(storedJob);
      if (!handleFinalFailure || attemptNumber < MAX_ATTEMPT_COUNT)
        return execute(context, accountId, payload);
      if (attemptNumber > MAX_ATTEMPT_COUNT)
        return handleFinalFailure(context, accountId, payload);
      try {
        await execute(context, accountId, payload);
      } catch (error) {
        context.logger.error(
          { err: error, name, payload },
          'The last attempt of a job failed',
        );
        await handleFinalFailure(context, accountId, payload);
      }
    },
  };
}

/**
 * Adds a job to the account's queue, which runs one job at a time, so that no account
 * occupies every worker. A waiting job with the same `payload` is not added twice.
 */
export async function enqueueJob<Payload>(
  database: Database,
  { name }: JobType<Payload>,
  accountId: string,
  payload: NoInfer<Payload>,
): Promise<void> {
  const storedJob = JSON.stringify({ accountId, payload });
  let job: { id: number | null };
  // add_job adds nothing when a worker takes the job of the same key at that moment.
  do {
    job = await queryRow(
      database,
      `select id from graphile_worker.add_job($1, $2::json, queue_name := $3, job_key := $4, job_key_mode := 'preserve_run_at')`,
      [name, storedJob, accountId, `${name}:${storedJob}`],
    );
  } while (job.id === null);
}
