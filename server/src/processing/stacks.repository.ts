import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { Development } from '../developments/developments.schemas.ts';
import type { DevelopLevel, StackSummary } from '../imaging/engine.types.ts';
import type { MeasuredFrame } from '../imaging/frame.types.ts';

export interface StackContents {
  /** Identifies the lights and calibration frames that the engine was given. */
  inputKey: string;
  summary: StackSummary;
  /** False between the batches of a long update. */
  isComplete: boolean;
}

export interface StackRow {
  id: string;
  accountId: string;
  runId: string;
  targetName: string;
  contents: StackContents | null;
  publishedInputKey: string | null;
  hasLights: boolean;
  /** Of the latest development, else of the run. */
  developLevel: DevelopLevel;
  developmentState: Development['state'] | null;
  isDeveloping: boolean;
  imageId: string | null;
  imageVersion: string | null;
}

export const STACK_HAS_LIGHTS_SQL = `
  (select true from stackable_lights where run_id = stacks.run_id and target_name = stacks.target_name limit 1) is not null`;

const SELECT_STACKS = `
  select stacks.id, stacks.account_id, run_id, target_name, contents, published_input_key,
    ${STACK_HAS_LIGHTS_SQL} as has_lights,
    coalesce(developments.develop_level, runs.develop_level) as develop_level,
    developments.state as development_state, coalesce(is_active, false) as is_developing,
    images.id as image_id, images.version as image_version
  from stacks
  join runs on runs.id = stacks.run_id
  left join developments on developments.stack_id = stacks.id
  left join images on images.stack_id = stacks.id`;

export function findStack(
  database: Database,
  stackId: string,
): Promise<StackRow | null> {
  return queryOptionalRow(database, `${SELECT_STACKS} where stacks.id = $1`, [
    stackId,
  ]);
}

export function listRunStacks(
  database: Database,
  runId: string,
): Promise<StackRow[]> {
  return queryRows(
    database,
    `${SELECT_STACKS} where run_id = $1 order by target_name`,
    [runId],
  );
}

export function findOrInsertStack(
  database: Database,
  {
    accountId,
    runId,
    targetName,
  }: Pick<StackRow, 'accountId' | 'runId' | 'targetName'>,
): Promise<{ id: string }> {
  return queryRow(
    database,
    `insert into stacks (account_id, run_id, target_name) values ($1, $2, $3)
     on conflict (run_id, target_name) do update set target_name = $3 returning id`,
    [accountId, runId, targetName],
  );
}

/** In capture order. */
export function listStackLights(
  database: Database,
  { runId, targetName }: StackRow,
): Promise<
  ({ sha256: string } & Pick<MeasuredFrame, 'header' | 'measurement'>)[]
> {
  return queryRows(
    database,
    'select sha256, header, measurement from stackable_lights where run_id = $1 and target_name = $2 order by at, number',
    [runId, targetName],
  );
}

/** The target of the run's latest accepted light. */
export async function findLatestTargetName(
  database: Database,
  runId: string,
): Promise<string | null> {
  const light = await queryOptionalRow<{ targetName: string }>(
    database,
    'select (array_agg(target_name order by at desc))[1] as target_name from stackable_lights where run_id = $1',
    [runId],
  );
  return light?.targetName ?? null;
}

export async function updateStackContents(
  database: Database,
  stackId: string,
  {
    contents,
    sizeBytes,
  }: { contents: StackContents | null; sizeBytes: number },
  updatedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'update stacks set contents = $2, size_bytes = $3, updated_at = $4 where id = $1',
    [stackId, contents, sizeBytes, updatedAt],
  );
}

export async function updatePublishedInputKey(
  database: Database,
  stackId: string,
  inputKey: string,
): Promise<void> {
  await executeStatement(
    database,
    'update stacks set published_input_key = $2 where id = $1',
    [stackId, inputKey],
  );
}

/** Lists the stacks of all accounts whose files have not changed since `idleSince`. */
export function listIdleStacks(
  database: Database,
  idleSince: Date,
): Promise<Pick<StackRow, 'id' | 'accountId'>[]> {
  return queryRows(
    database,
    `select id, account_id from stacks
     where size_bytes > 0 and updated_at < $1
       and not exists (select from developments where stack_id = stacks.id and is_active)`,
    [idleSince],
  );
}
