/** Years of history for benchmarks, made in SQL from one real run. */
import { symlink } from 'node:fs/promises';

import { addToCalibrationSets } from '../src/calibration/calibration.repository.ts';
import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
} from '../src/database/queries.ts';
import { updateRunTotals } from '../src/runs/runs.repository.ts';
import { getImageDirectory } from '../src/storage/storage-paths.ts';
import { insertFrameCopies, type SeedContext } from './clone-frames.ts';

export interface HistorySize {
  nightCount: number;
  framesPerNight: number;
}

/** 100,000 frames. */
export const TEN_BUSY_YEARS: HistorySize = {
  nightCount: 1000,
  framesPerNight: 100,
};

/** The copied runs, whose ids are $1; `ordinal` 1 is the latest. */
const WITH_COPIES = `with copies as (
  select *, row_number() over (order by started_at desc) as ordinal from runs where id = any($1)
)`;

/** Each adds the records that accompany the copied runs. */
const RELATED_RECORD_STATEMENTS = [
  // One sequence for two nights.
  `insert into sequences (id, account_id, name, origin, state, run_id, develop_level, targets, options, updated_at)
   select sequence_id, account_id, name, 'app', 'done', id, develop_level, targets,
     (select options from sequences where account_id = copies.account_id and origin = 'app' limit 1), ended_at
   from copies where ordinal % 2 = 1`,
  `insert into commands (account_id, idempotency_key, request, state, created_at, completion_timeout)
   select account_id, gen_random_uuid(), '{"type": "runAutofocus"}', 'succeeded', started_at, '15 minutes'
   from copies, generate_series(1, 10)`,
  `insert into events (account_id, night_id, type, at, summary, payload)
   select account_id, night_id, 'autofocus', started_at + hour * interval '1 hour', 'Autofocus',
     '{"position": 18240, "hfr": 2.1, "filter": "L", "temperatureC": 6.4, "durationSec": 95, "points": []}'
   from copies, generate_series(0, 4) hour`,
  `insert into events (account_id, night_id, type, at, summary, payload)
   select account_id, night_id, 'meridianflip', started_at + interval '10 minutes', 'Meridian flip',
     '{"flipped": true, "pierSide": "east", "durationSec": 140}'
   from copies`,
  `insert into notifications (account_id, number, cause, title, body, subject_id, created_at)
   select account_id,
     (select coalesce(max(number), 0) from notifications where account_id = copies.account_id)
       + row_number() over (order by started_at),
     'nightOver', 'The night is over', 'The mount is parked.', night_id, ended_at
   from copies, generate_series(1, 2)`,
  `insert into approvals (account_id, run_id, kind, question, context, frame_ids, state, created_at, expires_at)
   select account_id, id, 'leaveFramesOut', 'Leave 2 frames out?',
     jsonb_build_object('targetName', name, 'detail', 'Cloud passed.', 'frame', null, 'typicalFrame', null),
     '{}', 'expired', started_at, ended_at
   from copies where ordinal % 5 = 1`,
  `update storage_usage
   set frame_bytes = (select sum(size_bytes) from frames where account_id = storage_usage.account_id and upload_state = 'stored')
   where account_id in (select account_id from copies)`,
];

/** Inserts a night with one run on every third day before the source's night, and returns the runs' ids. */
async function insertRunCopies(
  database: Database,
  sourceRunId: string,
  nightCount: number,
): Promise<string[]> {
  const runs = await queryRows<{ id: string }>(
    database,
    `with night_copies as (
       insert into nights (account_id, date, state, run_id, target_name, started_at, ended_at)
       select nights.account_id, date - age_days, 'ended', gen_random_uuid(), target_name,
         runs.started_at - age_days * interval '1 day', runs.started_at - age_days * interval '1 day' + interval '5 hours'
       from runs join nights on nights.id = runs.night_id, generate_series(3 * $2, 3, -3) age_days
       where runs.id = $1
       returning *
     )
     insert into runs (
       id, account_id, sequence_id, night_id, name, develop_level, targets, state, capture_state, latest_report,
       started_at, capture_started_at, capture_ended_at, quality_checked_at, ended_at
     )
     select night.run_id, night.account_id, gen_random_uuid(), night.id, name, develop_level, targets, runs.state,
       capture_state, latest_report, night.started_at, night.started_at, night.ended_at, night.ended_at, night.ended_at
     from night_copies night, runs where runs.id = $1
     returning id`,
    [sourceRunId, nightCount],
  );
  return runs.map(({ id }) => id);
}

/** Adds 20 flats every second night, and 20 each of darks and biases every 50th. */
async function insertCalibrationFrames(
  database: Database,
  runIds: string[],
): Promise<void> {
  const frames = await queryRows<{ id: string }>(
    database,
    `${WITH_COPIES}
     insert into frames (account_id, sha256, size_bytes, file_name, frame_type, at, upload_state, is_inspected, header)
     select account_id, encode(sha256(concat(id, series.frame_type, copy_number)::bytea), 'hex'), size_bytes, file_name,
       series.frame_type, ended_at, 'stored', true,
       header || jsonb_build_object('frameType', series.frame_type, 'observedAt', ended_at + copy_number * interval '5 seconds')
     from copies
     join (values ('flat', 2), ('dark', 50), ('bias', 50)) series (frame_type, night_interval) on ordinal % night_interval = 1,
       lateral (select size_bytes, file_name, header from frames where run_id = copies.id limit 1) light,
       generate_series(1, 20) copy_number
     returning id`,
    [runIds],
  );
  await addToCalibrationSets(
    database,
    frames.map(({ id }) => id),
  );
}

/** The directory of each copy is a link to the source's, so its thumbnail and downloads work. */
async function insertImageCopies(
  { database, settings }: SeedContext,
  sourceRunId: string,
  runIds: string[],
): Promise<void> {
  const stacks = await queryRows<{
    accountId: string;
    id: string;
    sourceId: string;
  }>(
    database,
    `with source as (
       select images.*, target_name from images join stacks on stacks.id = stack_id where run_id = $1 limit 1
     ), stack_copies as (
       insert into stacks (account_id, run_id, target_name)
       select runs.account_id, runs.id, target_name from runs, source where runs.id = any($2)
       returning id, account_id, (select ended_at from runs where id = run_id)
     ), development_copies as (
       insert into developments (account_id, stack_id, develop_level, state, progress, queued_at, stacked_at, developed_at, ended_at)
       select stack.account_id, stack.id, develop_level, state, progress, stack.ended_at, stack.ended_at, stack.ended_at, stack.ended_at
       from stack_copies stack, developments where stack_id = (select stack_id from source)
     )
     insert into images (
       account_id, stack_id, version, files, size_bytes, integration_sec, frame_count, filters, palette,
       develop_level, width_px, height_px, created_at
     )
     select stack.account_id, stack.id, version, files, size_bytes, integration_sec, frame_count, filters, palette,
       develop_level, width_px, height_px, ended_at
     from stack_copies stack, source
     returning account_id, stack_id as id, (select stack_id from source) as source_id`,
    [sourceRunId, runIds],
  );
  for (const { accountId, id, sourceId } of stacks)
    await symlink(
      getImageDirectory(settings, { accountId, id: sourceId }),
      getImageDirectory(settings, { accountId, id }),
    );
}

/**
 * Copies `runId`, a run with a published image, to earlier nights, with proportionate sequences, commands, events,
 * notifications, approvals and calibration frames. Only the images have files. Returns the ids of the new runs.
 */
export async function cloneRun(
  context: SeedContext,
  runId: string,
  { nightCount, framesPerNight }: HistorySize,
): Promise<string[]> {
  const { database } = context;
  const { id: sourceFrameId } = await queryRow<{ id: string }>(
    database,
    'select id from stackable_lights where run_id = $1 limit 1',
    [runId],
  );
  const runIds = await insertRunCopies(database, runId, nightCount);
  await insertFrameCopies(database, {
    sourceFrameId,
    runIds,
    frameCount: framesPerNight,
    uploadState: 'stored',
  });
  await insertImageCopies(context, runId, runIds);
  await executeStatement(database, 'analyze frames, runs');
  await insertCalibrationFrames(database, runIds);
  for (const statement of RELATED_RECORD_STATEMENTS)
    await executeStatement(database, `${WITH_COPIES} ${statement}`, [runIds]);
  for (const copyId of runIds) await updateRunTotals(database, copyId);
  // Autovacuum would have done this over the years.
  await executeStatement(database, 'vacuum analyze');
  return runIds;
}
