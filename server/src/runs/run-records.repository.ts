import { type Page, queryPage } from '../database/pagination.ts';
import { type Database, queryOptionalRow } from '../database/queries.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import type { RunRow } from './runs.repository.ts';

export interface RunDetails extends RunRow {
  nightDate: string;
  images: { id: string; version: string }[];
  hasLights: boolean;
  isRigOnline: boolean;
}

const SELECT_RUN_DETAILS = `
  select runs.*,
    (select date from nights where id = runs.night_id) as night_date,
    (select coalesce(jsonb_agg(jsonb_build_object('id', images.id, 'version', version) order by created_at), '[]')
     from stacks join images on images.stack_id = stacks.id where stacks.run_id = runs.id) as images,
    (select id from stackable_lights where run_id = runs.id order by target_name limit 1) is not null as has_lights,
    exists (select from rigs where account_id = $1 and state = 'online') as is_rig_online
  from runs where runs.account_id = $1`;

export function findRunDetails(
  database: Database,
  accountId: string,
  runId: string,
): Promise<RunDetails | null> {
  return queryOptionalRow(database, `${SELECT_RUN_DETAILS} and runs.id = $2`, [
    accountId,
    runId,
  ]);
}

export function listRunDetails(
  database: Database,
  accountId: string,
  query: PageQuery,
): Promise<Page<RunDetails>> {
  return queryPage<RunDetails>(
    database,
    {
      text: SELECT_RUN_DETAILS,
      values: [accountId],
      table: 'runs',
      sortColumn: 'started_at',
      getSortValue: ({ startedAt }) => startedAt,
    },
    query,
  );
}
