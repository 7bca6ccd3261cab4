import { link, mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../../server/src/context.ts';
import { queryRows } from '../../server/src/database/queries.ts';
import {
  type FrameKey,
  getFramePath,
} from '../../server/src/storage/storage-paths.ts';

/**
 * Fills the night of the frame `frameId` up to `frameCount` frames with copies of it, 10 s apart.
 * The copies have a thumbnail and varied metrics but no original; one in 40 is rejected.
 */
export async function cloneFrames(
  { database, settings }: ServerContext,
  frameId: string,
  frameCount: number,
) {
  const clones = await queryRows<FrameKey & { sourceSha256: string }>(
    database,
    `insert into frames (
       account_id, night_id, sha256, size_bytes, file_name, frame_type, number, at, filter, exposure_sec,
       hfr, stars, guiding_rms_arcsec, sensor_temp_c, focus_pos, has_preview, upload_state, is_inspected, override_status
     )
     select account_id, night_id, encode(sha256(n::text::bytea), 'hex'), size_bytes, file_name, frame_type, n,
       at + n * interval '10 seconds', filter, exposure_sec,
       hfr + sin(n) / 10, stars + n % 17, 0.6 + cos(n) / 10, sensor_temp_c + sin(n) / 10, focus_pos + n / 100,
       true, 'deleted', true, case when n % 40 = 0 then 'rejected' end
     from frames, generate_series(2, $2::integer) n
     where id = $1
     returning account_id, sha256, (select sha256 from frames where id = $1) as source_sha256`,
    [frameId, frameCount],
  );

  for (const clone of clones) {
    const thumbnailPath = getFramePath(settings, clone, 'thumbnail');
    await mkdir(path.dirname(thumbnailPath), { recursive: true });
    await link(
      getFramePath(
        settings,
        { ...clone, sha256: clone.sourceSha256 },
        'thumbnail',
      ),
      thumbnailPath,
    );
  }
}
