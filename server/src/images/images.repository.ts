import { type Page, queryPage } from '../database/pagination.ts';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
} from '../database/queries.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import { STACK_HAS_LIGHTS_SQL } from '../processing/stacks.repository.ts';
import type { ImageFile } from './image-files.ts';
import type { FinishedImage, GallerySummary } from './images.schemas.ts';

export interface ImageRow extends Omit<
  FinishedImage,
  'thumbUrl' | 'fullUrl' | 'downloads'
> {
  stackId: string;
  version: string;
  files: ImageFile[];
}

export type NewImage = Omit<
  ImageRow,
  | 'id'
  | 'runId'
  | 'target'
  | 'nightDate'
  | 'createdAt'
  | 'canDevelop'
  | 'failureMessage'
>;

const SELECT_IMAGES = `
  select images.id, stack_id, version, files, integration_sec, frame_count, filters, palette, develop_level,
    width_px, height_px, created_at, stacks.run_id, stacks.target_name as target,
    (select date from runs join nights on nights.id = runs.night_id where runs.id = stacks.run_id) as night_date,
    ${STACK_HAS_LIGHTS_SQL} and not (select is_active from developments where stack_id = stacks.id) as can_develop,
    (select message from developments where stack_id = stacks.id and state = 'failed') as failure_message
  from images join stacks on stacks.id = images.stack_id where images.account_id = $1`;

export function findImageRow(
  database: Database,
  accountId: string,
  imageId: string,
): Promise<ImageRow | null> {
  return queryOptionalRow(database, `${SELECT_IMAGES} and images.id = $2`, [
    accountId,
    imageId,
  ]);
}

export function listImageRows(
  database: Database,
  accountId: string,
  query: PageQuery,
): Promise<Page<ImageRow>> {
  return queryPage<ImageRow>(
    database,
    {
      text: SELECT_IMAGES,
      values: [accountId],
      table: 'images',
      sortColumn: 'created_at',
      getSortValue: ({ createdAt }) => createdAt,
    },
    query,
  );
}

export function getGallerySummary(
  database: Database,
  accountId: string,
): Promise<GallerySummary> {
  return queryRow(
    database,
    'select count(*) as image_count, coalesce(sum(integration_sec), 0) as integration_sec from images where account_id = $1',
    [accountId],
  );
}

/** A stack's new image keeps the id and the creation time of the one that it replaces. */
export function upsertImage(
  database: Database,
  accountId: string,
  image: NewImage,
  createdAt: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    `insert into images (account_id, stack_id, created_at, version, files, size_bytes, integration_sec, frame_count,
       filters, palette, develop_level, width_px, height_px)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     on conflict (stack_id) do update
     set version = $4, files = $5, size_bytes = $6, integration_sec = $7, frame_count = $8,
       filters = $9, palette = $10, develop_level = $11, width_px = $12, height_px = $13
     returning id`,
    [
      accountId,
      image.stackId,
      createdAt,
      image.version,
      JSON.stringify(image.files),
      image.files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
      image.integrationSec,
      image.frameCount,
      image.filters,
      image.palette,
      image.developLevel,
      image.widthPx,
      image.heightPx,
    ],
  );
}

export async function deleteImageRow(
  database: Database,
  imageId: string,
): Promise<void> {
  await executeStatement(database, 'delete from images where id = $1', [
    imageId,
  ]);
}
