import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { Frame } from '../frames/frames.schemas.ts';
import type { Night } from '../nights/nights.schemas.ts';
import type { CaptureReport } from '../rig-protocol/reports.schemas.ts';
import type { SequenceTarget } from '../rig-protocol/sequence-plan.schemas.ts';
import type { CaptureState } from './run-transitions.ts';
import type { Run } from './runs.schemas.ts';

export interface RunRow extends Omit<
  Run,
  'nightDate' | 'steps' | 'thumbUrl' | 'imageIds' | 'canDevelop'
> {
  accountId: string;
  targets: SequenceTarget[];
  plannedEndAt: string | null;
  captureState: CaptureState;
  captureMessage: string | null;
  captureStartedAt: string | null;
  captureEndedAt: string | null;
  latestReport: CaptureReport | null;
  /** When capture had ended and the last original had been checked. */
  qualityCheckedAt: string | null;
  liveStack: Night['liveStack'];
  activeAt: string | null;
  outageStartedAt: string | null;
  isOutageNotified: boolean;
  /** Files of any type that are not yet uploaded and inspected. */
  pendingFrameCount: number;
  rejectionCounts: {
    cause: NonNullable<Frame['rejectionCause']>;
    count: number;
  }[];
  flipCount: number;
}

type NewRun = Pick<
  RunRow,
  | 'id'
  | 'accountId'
  | 'sequenceId'
  | 'nightId'
  | 'name'
  | 'developLevel'
  | 'targets'
  | 'plannedEndAt'
  | 'startedAt'
>;

/** True from the send until the capture has an outcome. */
export function isCapturing({
  captureState,
}: Pick<RunRow, 'captureState'>): boolean {
  return (
    captureState === 'sending' ||
    captureState === 'running' ||
    captureState === 'ending'
  );
}

/** Returns null when the id is taken. */
export function insertRun(
  database: Database,
  run: NewRun,
): Promise<RunRow | null> {
  return queryOptionalRow(
    database,
    `insert into runs (id, account_id, sequence_id, night_id, name, develop_level, targets, planned_end_at, started_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) on conflict do nothing returning *`,
    [
      run.id,
      run.accountId,
      run.sequenceId,
      run.nightId,
      run.name,
      run.developLevel,
      JSON.stringify(run.targets),
      run.plannedEndAt,
      run.startedAt,
    ],
  );
}

export function findRun(
  database: Database,
  accountId: string,
  runId: string,
): Promise<RunRow | null> {
  return queryOptionalRow(
    database,
    'select * from runs where account_id = $1 and id = $2',
    [accountId, runId],
  );
}

/** For a `runId` that was read from one of the account's own rows. */
export function getRun(database: Database, runId: string): Promise<RunRow> {
  return queryRow(database, 'select * from runs where id = $1', [runId]);
}

export function listCapturingRuns(
  database: Database,
  accountId: string,
): Promise<RunRow[]> {
  return queryRows(
    database,
    `select * from runs where account_id = $1 and capture_state in ('sending', 'running', 'ending')`,
    [accountId],
  );
}

export function findRunCapturingAt(
  database: Database,
  accountId: string,
  time: Date,
): Promise<RunRow | null> {
  return queryOptionalRow(
    database,
    `select * from runs
     where account_id = $1 and capture_started_at is not null and started_at <= $2 and coalesce(capture_ended_at, $2) >= $2
     order by started_at desc limit 1`,
    [accountId, time],
  );
}

/** Saves every changeable column but the totals. `run` must have been read under the account's lock. */
export async function updateRun(
  database: Database,
  run: RunRow,
): Promise<void> {
  await executeStatement(
    database,
    `update runs
     set night_id = $2, name = $3, state = $4, ended_at = $5, capture_state = $6, capture_message = $7,
       capture_started_at = $8, capture_ended_at = $9, latest_report = $10, quality_checked_at = $11,
       live_stack = $12, active_at = $13, outage_started_at = $14, is_outage_notified = $15
     where id = $1`,
    [
      run.id,
      run.nightId,
      run.name,
      run.state,
      run.endedAt,
      run.captureState,
      run.captureMessage,
      run.captureStartedAt,
      run.captureEndedAt,
      run.latestReport,
      run.qualityCheckedAt,
      run.liveStack,
      run.activeAt,
      run.outageStartedAt,
      run.isOutageNotified,
    ],
  );
}

export function updateRunTotals(
  database: Database,
  runId: string,
): Promise<RunRow> {
  return queryRow(
    database,
    `with lights as (
       select quality_status, exposure_sec, hfr, size_bytes, upload_state, coalesce(rejection ->> 'cause', 'user') as cause
       from frames where run_id = $1 and frame_type = 'light'
     ), rejections as (
       select cause, count(*) from lights where quality_status = 'rejected' group by cause
     )
     update runs set
       (frame_count, original_bytes) = (
         select count(*), coalesce(sum(size_bytes) filter (where upload_state = 'stored'), 0) from lights
       ),
       (accepted_frame_count, integration_sec, median_hfr) = (
         select count(*), coalesce(sum(exposure_sec), 0), percentile_cont(0.5) within group (order by hfr)
         from lights where quality_status = 'accepted'
       ),
       rejection_counts = (select coalesce(jsonb_agg(rejections order by count desc, cause), '[]') from rejections),
       pending_frame_count = (select count(*) from pending_frames where account_id = runs.account_id and run_id = $1),
       flip_count = (
         select count(*) from events
         where account_id = runs.account_id and type = 'meridianflip' and payload @> '{"flipped": true}'
           and at between runs.started_at and coalesce(runs.capture_ended_at, 'infinity')
       )
     where id = $1 returning *`,
    [runId],
  );
}
