import { type Database, queryRows } from '../database/queries.ts';
import type { RunRow } from './runs.repository.ts';

export type OutageCause = 'offline' | 'ninaUnreachable' | 'stalled';

export interface OutageChange extends Pick<
  RunRow,
  | 'id'
  | 'accountId'
  | 'name'
  | 'latestReport'
  | 'outageStartedAt'
  | 'isOutageNotified'
> {
  /** Null when the outage is over. */
  cause: OutageCause | null;
}

interface OutageCutoffs {
  /** A run is stalled when its exposure should have ended before this time. */
  exposureCutoff: Date;
  /** A run is stalled when any other instruction but a wait began before this time. */
  instructionCutoff: Date;
  /** An outage that started before this time has timed out. */
  timeoutCutoff: Date;
}

/** Lists the capturing runs whose outage is not yet notified, has timed out or is over. A null `accountId` means all accounts. */
export function listOutageChanges(
  database: Database,
  { exposureCutoff, instructionCutoff, timeoutCutoff }: OutageCutoffs,
  accountId: string | null,
): Promise<OutageChange[]> {
  return queryRows(
    database,
    `select * from (
       select runs.id, account_id, name, latest_report, outage_started_at, is_outage_notified,
         case
           when rigs.state <> 'online' then rigs.state
           when extract(epoch from $1 - active_at) > (latest_report ->> 'exposureSec')::numeric then 'stalled'
           when capture_state = 'running' and active_at < $4 and latest_report ->> 'activity' is not null
             and latest_report @> '{"exposureSec": null, "isWaiting": false}' then 'stalled'
         end as cause
       from runs join rigs using (account_id)
       where capture_state in ('running', 'ending') and ($2::uuid is null or account_id = $2)
     ) as capturing_runs
     where case
       when cause is null then outage_started_at is not null
       else not is_outage_notified or outage_started_at < $3
     end`,
    [exposureCutoff, accountId, timeoutCutoff, instructionCutoff],
  );
}
