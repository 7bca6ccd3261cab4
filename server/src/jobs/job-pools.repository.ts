import { type Database, executeStatement } from '../database/queries.ts';

/** A pool without a heartbeat for this long belongs to a process that died. */
const POOL_TIMEOUT = '15 seconds';

/** A gap of more than POOL_TIMEOUT between heartbeats restarts `connected_at`. */
export async function recordPoolHeartbeat(
  database: Database,
  poolId: string,
): Promise<void> {
  await executeStatement(
    database,
    `insert into job_pools (id) values ($1)
     on conflict (id) do update set
       heartbeat_at = now(),
       connected_at = case when job_pools.heartbeat_at < now() - $2::interval then now() else job_pools.connected_at end`,
    [poolId, POOL_TIMEOUT],
  );
}

/**
 * Releases the jobs of dead processes, which graphile-worker would keep locked for four hours.
 * `ownPoolId` must itself have been connected for POOL_TIMEOUT: after a database outage every pool looks dead.
 */
export async function unlockAbandonedJobs(
  database: Database,
  ownPoolId: string,
): Promise<void> {
  await executeStatement(
    database,
    `with dead_pools as (
       delete from job_pools
       where heartbeat_at < now() - $2::interval
         and (select connected_at from job_pools where id = $1) < now() - $2::interval
       returning id
     )
     select graphile_worker.force_unlock_workers(array[id]) from dead_pools`,
    [ownPoolId, POOL_TIMEOUT],
  );
}

/** Releases jobs that were locked for `idlePoolId` on a connection that dropped before it delivered them. */
export async function unlockUndeliveredJobs(
  database: Database,
  idlePoolId: string,
): Promise<void> {
  await executeStatement(
    database,
    `select graphile_worker.force_unlock_workers(array[$1::text])
     where exists (select from graphile_worker.jobs where locked_by = $1 and locked_at < now() - $2::interval)`,
    [idlePoolId, POOL_TIMEOUT],
  );
}
