/** Reads and writes the stored state of frames of every type. */
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import type {
  FrameHeader,
  FrameMeasurement,
  Rejection,
} from '../imaging/frame.types.ts';
import type { FrameReport } from '../rig-protocol/reports.schemas.ts';

export type OverrideStatus = 'accepted' | 'rejected' | null;

export interface FrameRow extends Omit<FrameReport, 'previewJpegBase64'> {
  id: string;
  accountId: string;
  nightId: string | null;
  hasThumbnail: boolean;
  hasPreview: boolean;
  uploadState: 'pending' | 'cancelled' | 'stored' | 'deleted';
  receivedBytes: number;
  isInspected: boolean;
  header: FrameHeader | null;
  measurement: FrameMeasurement | null;
  rejection: Rejection | null;
  overrideStatus: OverrideStatus;
}

export interface MeasuredLight extends Pick<
  FrameRow,
  'id' | 'at' | 'rejection' | 'overrideStatus'
> {
  number: number;
  header: Pick<FrameHeader, 'filter' | 'exposureSec'>;
  measurement: FrameMeasurement;
}

/** Returns null when the account already has a frame with this checksum. */
export function insertFrame(
  database: Database,
  accountId: string,
  report: FrameReport,
  hasThumbnail: boolean,
): Promise<FrameRow | null> {
  return queryOptionalRow(
    database,
    `insert into frames (account_id, sha256, size_bytes, file_name, frame_type, is_calibration_import, run_id, at,
       target_name, filter, exposure_sec, hfr, stars, guiding_rms_arcsec, sensor_temp_c, focus_pos, has_thumbnail)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     on conflict do nothing returning *`,
    [
      accountId,
      report.sha256,
      report.sizeBytes,
      report.fileName,
      report.frameType,
      report.isCalibrationImport,
      report.runId,
      new Date(report.at),
      report.targetName,
      report.filter,
      report.exposureSec,
      report.hfr,
      report.stars,
      report.guidingRmsArcsec,
      report.sensorTempC,
      report.focusPos,
      hasThumbnail,
    ],
  );
}

export function findFrameRow(
  database: Database,
  accountId: string,
  frameId: string,
): Promise<FrameRow | null> {
  return queryOptionalRow(
    database,
    'select * from frames where account_id = $1 and id = $2',
    [accountId, frameId],
  );
}

export function findFrameByChecksum(
  database: Database,
  accountId: string,
  sha256: string,
): Promise<FrameRow | null> {
  return queryOptionalRow(
    database,
    'select * from frames where account_id = $1 and sha256 = $2',
    [accountId, sha256],
  );
}

/** Gives the frame the night's next number. */
export async function addFrameToNight(
  database: Database,
  frameId: string,
  nightId: string,
  targetName: string | null,
): Promise<void> {
  await executeStatement(
    database,
    `with night as (
       update nights set frame_count = frame_count + 1, target_name = coalesce($3, target_name)
       where id = $2 returning frame_count
     )
     update frames set night_id = $2, target_name = $3, number = (select frame_count from night) where id = $1`,
    [frameId, nightId, targetName],
  );
}

export async function updateInspectedFrame(
  database: Database,
  frame: FrameRow,
): Promise<void> {
  await executeStatement(
    database,
    `update frames
     set is_inspected = true, frame_type = $2, header = $3, measurement = $4, rejection = $5,
       has_preview = $6, has_thumbnail = has_thumbnail or $6,
       filter = $7, exposure_sec = $8, hfr = $9, stars = $10, sensor_temp_c = $11, focus_pos = $12
     where id = $1`,
    [
      frame.id,
      frame.frameType,
      frame.header,
      frame.measurement,
      frame.rejection,
      frame.hasPreview,
      frame.filter,
      frame.exposureSec,
      frame.hfr,
      frame.stars,
      frame.sensorTempC,
      frame.focusPos,
    ],
  );
}

/** Finds the target of the run's other frames with this OBJECT keyword, which holds only ASCII. */
export async function findReportedTargetName(
  database: Database,
  runId: string,
  headerTargetName: string | null,
): Promise<string | null> {
  const frame = await queryOptionalRow<{ targetName: string }>(
    database,
    `select target_name from frames
     where run_id = $1 and night_id is not null and header is not null and header ->> 'targetName' is not distinct from $2
     limit 1`,
    [runId, headerTargetName],
  );
  return frame?.targetName ?? null;
}

/** Lists the readable lights of one target in capture order. */
export function listMeasuredLights(
  database: Database,
  runId: string,
  targetName: string,
): Promise<MeasuredLight[]> {
  return queryRows(
    database,
    `select id, number, at, measurement, rejection, override_status,
       jsonb_build_object('filter', header -> 'filter', 'exposureSec', header -> 'exposureSec') as header
     from frames where run_id = $1 and target_name = $2 and frame_type = 'light' and header is not null
     order by at, number`,
    [runId, targetName],
  );
}

export async function updateRejection(
  database: Database,
  frameId: string,
  rejection: Rejection | null,
): Promise<void> {
  await executeStatement(
    database,
    'update frames set rejection = $2 where id = $1',
    [frameId, rejection],
  );
}

export async function updateOverrideStatus(
  database: Database,
  frameId: string,
  overrideStatus: OverrideStatus,
): Promise<void> {
  await executeStatement(
    database,
    'update frames set override_status = $2 where id = $1',
    [frameId, overrideStatus],
  );
}

export async function deleteFrameRow(
  database: Database,
  frameId: string,
): Promise<void> {
  await executeStatement(database, 'delete from frames where id = $1', [
    frameId,
  ]);
}
