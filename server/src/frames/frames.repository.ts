/** Reads lights and snapshots in the form that the API returns. */
import { type Page, queryPage } from '../database/pagination.ts';
import {
  type Database,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import type { Frame, FrameImageSize, FrameSeries } from './frames.schemas.ts';

export const REJECTION_REASON_SQL = `case when quality_status = 'rejected' then coalesce(rejection ->> 'reason', 'Rejected by you') end`;

const IMAGE_CONDITIONS: Record<FrameImageSize, string> = {
  thumbnail: 'has_thumbnail',
  preview: 'has_preview',
  full: `upload_state = 'stored' and header is not null`,
};

export function selectFrameImageUrl(size: FrameImageSize): string {
  return `case when ${IMAGE_CONDITIONS[size]} then '/api/frames/' || id || '/images/${size}' end`;
}

const POINT_COLUMNS =
  'id, number, at, filter, hfr, stars, guiding_rms_arcsec, sensor_temp_c, round(focus_pos) as focus_pos, quality_status';

const SELECT_FRAMES = `
  select ${POINT_COLUMNS}, night_id, run_id, target_name, file_name, exposure_sec,
    header -> 'gain' as gain, header -> 'width' as width_px, header -> 'height' as height_px,
    measurement -> 'elongation' as elongation, measurement -> 'background' as background,
    case when quality_status = 'rejected' then coalesce(rejection ->> 'cause', 'user') end as rejection_cause,
    ${REJECTION_REASON_SQL} as rejection_reason,
    override_status is not null as is_overridden,
    ${selectFrameImageUrl('thumbnail')} as thumb_url,
    coalesce(${selectFrameImageUrl('preview')}, ${selectFrameImageUrl('thumbnail')}) as image_url,
    ${selectFrameImageUrl('full')} as full_url
  from frames where account_id = $1 and night_id is not null`;

export function findFrame(
  database: Database,
  accountId: string,
  frameId: string,
): Promise<Frame | null> {
  return queryOptionalRow(database, `${SELECT_FRAMES} and id = $2`, [
    accountId,
    frameId,
  ]);
}

export function listFrames(
  database: Database,
  accountId: string,
  query: PageQuery & { nightId?: string; filter?: string },
): Promise<Page<Frame>> {
  return queryPage<Frame>(
    database,
    {
      text: `${SELECT_FRAMES} and ($2::uuid is null or night_id = $2) and ($3::text is null or lower(filter) = lower($3))`,
      values: [accountId, query.nightId, query.filter],
      table: 'frames',
      sortColumn: 'at',
      getSortValue: ({ at }) => at,
    },
    query,
  );
}

export function listFramePoints(
  database: Database,
  nightId: string,
): Promise<FrameSeries['points']> {
  return queryRows(
    database,
    `select ${POINT_COLUMNS} from frames where night_id = $1 order by at, id`,
    [nightId],
  );
}
