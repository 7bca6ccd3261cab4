import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { Run } from '../runs/runs.schemas.ts';
import type { Sequence, SequenceInput } from './sequences.schemas.ts';

type NewSequence = Pick<Sequence, 'name' | 'origin' | 'state'> &
  Partial<Pick<Sequence, 'targets' | 'options'>>;

const SEQUENCE_COLUMNS = `id, name, origin, state, develop_level, targets, options, updated_at,
  jsonb_path_query_array(targets, '$[*].objectId') as target_ids`;
const SELECT_SEQUENCES = `select ${SEQUENCE_COLUMNS} from sequences where account_id = $1 and origin <> 'rig'`;

export function listSequences(
  database: Database,
  accountId: string,
): Promise<Sequence[]> {
  return queryRows(
    database,
    `${SELECT_SEQUENCES} order by updated_at desc, name`,
    [accountId],
  );
}

export function findSequence(
  database: Database,
  accountId: string,
  sequenceId: string,
): Promise<Sequence | null> {
  return queryOptionalRow(database, `${SELECT_SEQUENCES} and id = $2`, [
    accountId,
    sequenceId,
  ]);
}

/** Returns null when the run's sequence has since been edited, deleted or sent again. */
export function findRunSequence(
  database: Database,
  run: Pick<Run, 'id' | 'sequenceId'>,
): Promise<Sequence | null> {
  return queryOptionalRow(
    database,
    `select ${SEQUENCE_COLUMNS} from sequences where id = $1 and run_id = $2`,
    [run.sequenceId, run.id],
  );
}

export function insertSequence(
  database: Database,
  accountId: string,
  { name, origin, state, targets = [], options }: NewSequence,
  updatedAt: Date,
): Promise<Sequence> {
  return queryRow(
    database,
    `insert into sequences (account_id, name, origin, state, targets, options, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7) returning ${SEQUENCE_COLUMNS}`,
    [
      accountId,
      name,
      origin,
      state,
      JSON.stringify(targets),
      options,
      updatedAt,
    ],
  );
}

export function updateSequenceContent(
  database: Database,
  sequenceId: string,
  { name, state, targets, options }: SequenceInput,
  updatedAt: Date,
): Promise<Sequence> {
  return queryRow(
    database,
    `update sequences set name = $2, state = $3, targets = $4, options = $5, updated_at = $6, run_id = null
     where id = $1 returning ${SEQUENCE_COLUMNS}`,
    [sequenceId, name, state, JSON.stringify(targets), options, updatedAt],
  );
}

export async function updateSequenceState(
  database: Database,
  sequenceId: string,
  state: Sequence['state'],
): Promise<void> {
  await executeStatement(
    database,
    'update sequences set state = $2 where id = $1',
    [sequenceId, state],
  );
}

/** Makes the sequence's state follow `run`. */
export async function markSequenceSent(
  database: Database,
  run: Pick<Run, 'id' | 'sequenceId' | 'developLevel' | 'startedAt'>,
): Promise<void> {
  await executeStatement(
    database,
    'update sequences set run_id = $2, develop_level = $3, updated_at = $4 where id = $1',
    [run.sequenceId, run.id, run.developLevel, run.startedAt],
  );
}

export async function deleteSequenceRow(
  database: Database,
  sequenceId: string,
): Promise<void> {
  await executeStatement(database, 'delete from sequences where id = $1', [
    sequenceId,
  ]);
}
