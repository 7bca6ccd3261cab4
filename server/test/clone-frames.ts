/** Copies of a real frame, made in SQL, for benchmarks that need more frames than a rig can capture. */
import { link, mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../src/context.ts';
import {
  type Database,
  executeStatement,
  queryRow,
} from '../src/database/queries.ts';
import { updateRunTotals } from '../src/runs/runs.repository.ts';
import { type FrameKey, getFramePath } from '../src/storage/storage-paths.ts';
import { listDeletedOriginals } from '../src/uploads/uploads.repository.ts';

export type SeedContext = Pick<ServerContext, 'database' | 'settings'>;

interface FrameCopies {
  sourceFrameId: string;
  runIds: string[];
  /** The number of frames that each run's night has afterwards. */
  frameCount: number;
  /** Stacking skips `deleted` copies, and fails on `stored` ones, since no copy has an original. */
  uploadState: 'stored' | 'deleted';
}

/** The copies are 10 s apart, have varied metrics and an event each; one in 40 is rejected. */
export async function insertFrameCopies(
  database: Database,
  { sourceFrameId, runIds, frameCount, uploadState }: FrameCopies,
): Promise<void> {
  await executeStatement(
    database,
    `with copies as (
       insert into frames (
         account_id, run_id, night_id, sha256, size_bytes, file_name, frame_type, number, at, target_name, filter,
         exposure_sec, hfr, stars, guiding_rms_arcsec, sensor_temp_c, focus_pos, header, measurement,
         has_preview, upload_state, is_inspected, override_status
       )
       select runs.account_id, runs.id, runs.night_id, encode(sha256(concat(runs.id, copy_number)::bytea), 'hex'),
         size_bytes, file_name, frame_type, copy_number,
         source.at + (nights.date - source_night.date) * interval '1 day' + copy_number * interval '10 seconds',
         source.target_name, filter, exposure_sec, hfr + sin(copy_number) / 10, stars + copy_number % 17,
         0.6 + cos(copy_number) / 10, sensor_temp_c + sin(copy_number) / 10, focus_pos + copy_number / 100,
         header, measurement, true, $4, true, case when copy_number % 40 = 0 then 'rejected' end
       from frames source join nights source_night on source_night.id = source.night_id,
         runs join nights on nights.id = runs.night_id,
         generate_series(nights.frame_count + 1, $3) copy_number
       where source.id = $1 and runs.id = any($2)
       order by nights.date, copy_number
       returning id, account_id, night_id, at
     ), frame_events as (
       insert into events (id, account_id, night_id, at, type) select *, 'frame' from copies
     )
     update nights set frame_count = $3 where id in (select night_id from copies)`,
    [sourceFrameId, runIds, frameCount, uploadState],
  );
}

/** Fills the night of `frameId`, a light of a run, up to `frameCount` frames. The copies have a thumbnail and a preview. */
export async function cloneFrames(
  { database, settings }: SeedContext,
  frameId: string,
  frameCount: number,
): Promise<void> {
  const source = await queryRow<FrameKey & { runId: string }>(
    database,
    'select account_id, sha256, run_id from frames where id = $1',
    [frameId],
  );
  await insertFrameCopies(database, {
    sourceFrameId: frameId,
    runIds: [source.runId],
    frameCount,
    uploadState: 'deleted',
  });
  await updateRunTotals(database, source.runId);

  for (const copy of await listDeletedOriginals(database, source)) {
    await mkdir(path.dirname(getFramePath(settings, copy, 'preview')), {
      recursive: true,
    });
    for (const size of ['thumbnail', 'preview'] as const)
      await link(
        getFramePath(settings, source, size),
        getFramePath(settings, copy, size),
      );
  }
}
