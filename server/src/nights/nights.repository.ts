import { type Page, queryPage } from '../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import type { Night, NightSummary } from './nights.schemas.ts';

export interface NightRow extends Pick<
  Night,
  | 'id'
  | 'date'
  | 'state'
  | 'runId'
  | 'notice'
  | 'endSteps'
  | 'startedAt'
  | 'endedAt'
> {
  accountId: string;
}

const NIGHT_COLUMNS =
  'id, account_id, date, state, run_id, notice, end_steps, started_at, ended_at';
const SELECT_NIGHTS = `select ${NIGHT_COLUMNS} from nights where account_id = $1`;

export function findNight(
  database: Database,
  accountId: string,
  nightId: string,
): Promise<NightRow | null> {
  return queryOptionalRow(database, `${SELECT_NIGHTS} and id = $2`, [
    accountId,
    nightId,
  ]);
}

export function getRunNight(
  database: Database,
  run: { accountId: string; nightId: string },
): Promise<NightRow> {
  return queryRow(database, `${SELECT_NIGHTS} and id = $2`, [
    run.accountId,
    run.nightId,
  ]);
}

export function findActiveNight(
  database: Database,
  accountId: string,
): Promise<NightRow | null> {
  return queryOptionalRow(
    database,
    `${SELECT_NIGHTS} and state in ('planned', 'running', 'paused', 'ending') order by date desc limit 1`,
    [accountId],
  );
}

/** Also stores a `rolloverAt` that has changed with the site's time zone. */
export async function findOrInsertNight(
  database: Database,
  accountId: string,
  date: string,
  rolloverAt: Date,
): Promise<NightRow> {
  const values = [accountId, date, rolloverAt];
  const night = await queryOptionalRow<NightRow>(
    database,
    `${SELECT_NIGHTS} and date = $2 and rollover_at = $3`,
    values,
  );
  return (
    night ??
    queryRow(
      database,
      `insert into nights (account_id, date, rollover_at) values ($1, $2, $3)
       on conflict (account_id, date) do update set rollover_at = $3, is_rollover_published = false
       returning ${NIGHT_COLUMNS}`,
      values,
    )
  );
}

/** Returns each night that has ended by `now` once, however many processes ask. */
export function markNightsRolledOver(
  database: Database,
  now: Date,
): Promise<Pick<NightRow, 'accountId'>[]> {
  return queryRows(
    database,
    `update nights set is_rollover_published = true
     where not is_rollover_published and rollover_at <= $1 returning account_id`,
    [now],
  );
}

export async function updateNight(
  database: Database,
  night: NightRow,
  changedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `update nights
     set state = $2, run_id = $3, notice = $4, end_steps = $5, started_at = $6, ended_at = $7, changed_at = $8
     where id = $1`,
    [
      night.id,
      night.state,
      night.runId,
      night.notice,
      JSON.stringify(night.endSteps),
      night.startedAt,
      night.endedAt,
      changedAt,
    ],
  );
}

export function listNights(
  database: Database,
  accountId: string,
  query: PageQuery,
): Promise<Page<NightSummary>> {
  return queryPage<NightSummary>(
    database,
    {
      text: 'select id, date, target_name, frame_count from nights where account_id = $1 and frame_count > 0',
      values: [accountId],
      table: 'nights',
      sortColumn: 'date',
      getSortValue: ({ date }) => date,
    },
    query,
  );
}

/** Lists the ending nights of all accounts whose rig has reported nothing since `silentSince`. */
export function listOverdueNights(
  database: Database,
  silentSince: Date,
): Promise<NightRow[]> {
  return queryRows(
    database,
    `select ${NIGHT_COLUMNS} from nights
     where state = 'ending' and changed_at < $1
       and not exists (select from runs where id = nights.run_id and active_at >= $1)`,
    [silentSince],
  );
}
