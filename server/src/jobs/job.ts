import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { type Database, executeStatement } from '../database/queries.ts';

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Must be repeatable: it runs again after an error, or after its process died. */
  execute: (
    context: ServerContext,
    accountId: string,
    payload: Payload,
  ) => Promise<void>;
}

export interface JobHandler {
  name: string;
  handleJob: (context: ServerContext, storedJob: unknown) => Promise<void>;
}

interface Job<Payload> extends JobHandler {
  /**
   * Adds the job to the account's queue, which runs one job at a time, so that no account
   * occupies every worker. A waiting job with the same `payload` is not added twice.
   */
  enqueue: (
    database: Database,
    accountId: string,
    payload: Payload,
  ) => Promise<void>;
}

export function defineJob<Payload>({
  name,
  payloadSchema,
  execute,
}: JobDefinition<Payload>): Job<Payload> {
  const storedJobSchema = z.object({
    accountId: z.uuid(),
    payload: payloadSchema,
  });
  return {
    name,
    handleJob: (context, storedJob) => {
      const { accountId, payload } = storedJobSchema.parse(storedJob);
      return execute(context, accountId, payload);
    },
    enqueue: async (database, accountId, payload) => {
      const storedJob = JSON.stringify({ accountId, payload });
      await executeStatement(
        database,
        `select graphile_worker.add_job($1, $2::json, queue_name := $3, job_key := $4, job_key_mode := 'preserve_run_at')`,
        [name, storedJob, accountId, `${name}:${storedJob}`],
      );
    },
  };
}
