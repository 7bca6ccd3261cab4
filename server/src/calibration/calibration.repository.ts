import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import type { FrameHeader } from '../imaging/frame.types.ts';
import type { FrameKey } from '../storage/storage-paths.ts';
import type { CalibrationLibrary } from './calibration.schemas.ts';

export function listCalibrationFrames(
  database: Database,
  accountId: string,
): Promise<{ sha256: string; header: FrameHeader }[]> {
  return queryRows(
    database,
    'select sha256, header from calibration_frames where account_id = $1 order by at, id',
    [accountId],
  );
}

/** Adds `settings_hash`, which identifies a frame's set within its account. */
const FROM_HASHED_FRAMES = `
  from calibration_frames,
    jsonb_to_record(header) as keywords (
      "isMaster" boolean, "cameraName" text, width integer, height integer, binning numeric, gain numeric,
      "offset" numeric, filter text, "exposureSec" numeric, "sensorTempC" numeric, "observedAt" timestamptz),
    md5(row(
      frame_type, "cameraName", width, height, binning, gain, "offset",
      case
        when "isMaster" then id::text
        when frame_type = 'flat' then concat(lower(keywords.filter), ' ', coalesce("observedAt", at)::date)
        when frame_type = 'dark' then concat("exposureSec", ' ', round("sensorTempC" / 5))
      end
    )::text) as settings_hash`;

function selectCombinedMean(column: string): string {
  return `coalesce(
    (sets.${column} * sets.frame_count + excluded.${column} * excluded.frame_count) / (sets.frame_count + excluded.frame_count),
    sets.${column}, excluded.${column})`;
}

/**
 * Counts the new calibration frames `frameIds` in their sets. Flats group by filter and day,
 * darks by exposure and temperature. Each master is a set of its own.
 */
export async function addToCalibrationSets(
  database: Database,
  frameIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    `insert into calibration_sets as sets (
       id, account_id, settings_hash, frame_type, is_master, camera_name, gain, "offset", binning,
       filter, exposure_sec, sensor_temp_c, frame_count, size_bytes, captured_at)
     select (array_agg(id order by at))[1], account_id, settings_hash, frame_type, "isMaster", "cameraName",
       gain, "offset", binning, min(keywords.filter) filter (where frame_type = 'flat'),
       avg("exposureSec"), avg("sensorTempC"), count(*), sum(size_bytes), max(coalesce("observedAt", at))
     ${FROM_HASHED_FRAMES}
     where id = any($1)
     group by account_id, settings_hash, frame_type, "isMaster", "cameraName", gain, "offset", binning
     on conflict (account_id, settings_hash) do update
     set exposure_sec = ${selectCombinedMean('exposure_sec')},
       sensor_temp_c = ${selectCombinedMean('sensor_temp_c')},
       frame_count = sets.frame_count + excluded.frame_count,
       size_bytes = sets.size_bytes + excluded.size_bytes,
       captured_at = greatest(sets.captured_at, excluded.captured_at)`,
    [frameIds],
  );
}

export async function getCalibrationLibrary(
  database: Database,
  accountId: string,
): Promise<CalibrationLibrary> {
  const sets = await queryRows<CalibrationLibrary['sets'][number]>(
    database,
    `select id, frame_type, frame_count, is_master, camera_name, gain, "offset", binning, filter,
       round(exposure_sec, 6) as exposure_sec, round(sensor_temp_c, 1) as sensor_temp_c, captured_at, size_bytes
     from calibration_sets where account_id = $1 order by captured_at desc`,
    [accountId],
  );
  return { sets };
}

/** Deletes the set and marks its frames as deleted. Returns null when the account has no such set. */
export function deleteCalibrationSetRow(
  database: Database,
  accountId: string,
  setId: string,
): Promise<{ sizeBytes: number } | null> {
  return queryOptionalRow(
    database,
    `with deleted_set as (
       delete from calibration_sets where account_id = $1 and id = $2 returning settings_hash, size_bytes
     ), deleted_frames as (
       update frames set upload_state = 'deleted' where id in (
         select id ${FROM_HASHED_FRAMES}
         where account_id = $1 and settings_hash = (select settings_hash from deleted_set)
       )
     )
     select size_bytes from deleted_set`,
    [accountId, setId],
  );
}

export function listDeletedCalibrationFrames(
  database: Database,
  accountId: string,
): Promise<(FrameKey & { id: string })[]> {
  return queryRows(
    database,
    `select id, account_id, sha256 from frames where account_id = $1 and night_id is null and upload_state = 'deleted'`,
    [accountId],
  );
}

export async function upsertCalibrationChange(
  database: Database,
  accountId: string,
  changedAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `insert into calibration_changes (account_id, changed_at) values ($1, $2)
     on conflict (account_id) do update set changed_at = $2`,
    [accountId, changedAt],
  );
}

/** Removes the changes of the accounts that received no calibration frame since `quietSince` and expect none. */
export function deleteSettledCalibrationChanges(
  database: Database,
  quietSince: Date,
): Promise<{ accountId: string }[]> {
  return queryRows(
    database,
    `delete from calibration_changes
     where changed_at < $1
       and not exists (select from pending_frames where account_id = calibration_changes.account_id and night_id is null)
     returning account_id`,
    [quietSince],
  );
}

/**
 * Lists the stacks that follow the calibration library: those of runs that captured after `capturedSince`,
 * unless the user chose to keep the result, and those for which the user chose to wait for flats.
 */
export function listRecalibratedStacks(
  database: Database,
  accountId: string,
  capturedSince: Date,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `select stacks.id from stacks
     join runs on runs.id = stacks.run_id
     left join approvals on approvals.run_id = runs.id and kind = 'developWithoutFlats'
     where stacks.account_id = $1
       and case
         when approvals.state = 'rejected' then true
         when approvals.state = 'approved' or approvals.expires_at <= $3 then false
         else coalesce(capture_ended_at, $3) > $2
       end`,
    [accountId, capturedSince, now],
  );
}
