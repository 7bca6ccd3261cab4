import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { Development } from './developments.schemas.ts';

export interface DevelopmentRow extends Omit<Development, 'imageId' | 'stage'> {
  accountId: string;
  stackId: string;
  isActive: boolean;
  /** The Stack step's line in the run log. */
  stackMessage: string | null;
  queuedAt: string;
  stackedAt: string | null;
  developedAt: string | null;
  endedAt: string | null;
}

const FROM_DEVELOPMENTS =
  'from developments join stacks on stacks.id = developments.stack_id';
const SELECT_DEVELOPMENT_ROWS = `select developments.*, run_id, target_name ${FROM_DEVELOPMENTS}`;
const SELECT_DEVELOPMENTS = `
  select developments.id, run_id, target_name, develop_level, message, progress, eta_sec, state,
    (select id from images where stack_id = stacks.id) as image_id,
    case when stacked_at is null then 'stacking' else 'developing' end as stage
  ${FROM_DEVELOPMENTS} where developments.account_id = $1`;

export function findDevelopment(
  database: Database,
  accountId: string,
  developmentId: string,
): Promise<Development | null> {
  return queryOptionalRow(
    database,
    `${SELECT_DEVELOPMENTS} and developments.id = $2`,
    [accountId, developmentId],
  );
}

export function listActiveDevelopments(
  database: Database,
  accountId: string,
): Promise<Development[]> {
  return queryRows(
    database,
    `${SELECT_DEVELOPMENTS} and is_active order by queued_at`,
    [accountId],
  );
}

export function findActiveDevelopment(
  database: Database,
  stackId: string,
): Promise<DevelopmentRow | null> {
  return queryOptionalRow(
    database,
    `${SELECT_DEVELOPMENT_ROWS} where stack_id = $1 and is_active`,
    [stackId],
  );
}

export function listRunDevelopments(
  database: Database,
  runIds: string[],
): Promise<DevelopmentRow[]> {
  return queryRows(
    database,
    `${SELECT_DEVELOPMENT_ROWS} where run_id = any($1) order by target_name`,
    [runIds],
  );
}

/** Replaces the stack's previous development. */
export async function insertDevelopment(
  database: Database,
  {
    accountId,
    stackId,
    developLevel,
  }: Pick<DevelopmentRow, 'accountId' | 'stackId' | 'developLevel'>,
  queuedAt: Date,
): Promise<{ id: string }> {
  await executeStatement(
    database,
    'delete from developments where stack_id = $1',
    [stackId],
  );
  return queryRow(
    database,
    'insert into developments (account_id, stack_id, develop_level, queued_at) values ($1, $2, $3, $4) returning id',
    [accountId, stackId, developLevel, queuedAt],
  );
}

export async function updateDevelopment(
  database: Database,
  development: DevelopmentRow,
): Promise<void> {
  await executeStatement(
    database,
    `update developments
     set state = $2, message = $3, progress = greatest(progress, $4), eta_sec = $5, stack_message = $6,
       stacked_at = $7, developed_at = $8, ended_at = $9
     where id = $1`,
    [
      development.id,
      development.state,
      development.message,
      development.progress,
      development.etaSec,
      development.stackMessage,
      development.stackedAt,
      development.developedAt,
      development.endedAt,
    ],
  );
}
