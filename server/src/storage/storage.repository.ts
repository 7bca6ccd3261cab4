import {
  type Database,
  executeStatement,
  queryRow,
} from '../database/queries.ts';
import type { StorageUsage } from './storage.schemas.ts';

type StoredUsage = Omit<StorageUsage, 'availableBytes' | 'quotaBytes'>;

export function getStoredUsage(
  database: Database,
  accountId: string,
): Promise<StoredUsage> {
  return queryRow(
    database,
    `select
       coalesce(frame_bytes, 0) - library.size_bytes as original_bytes,
       (select coalesce(sum(size_bytes), 0) from frames
        where account_id = $1 and run_id is null and night_id is not null and upload_state = 'stored'
       ) as standalone_original_bytes,
       coalesce(master_bytes, 0) + library.size_bytes as calibration_bytes,
       (select coalesce(sum(size_bytes), 0) from images where account_id = $1)
         + (select coalesce(sum(size_bytes), 0) from stacks where account_id = $1 and size_bytes > 0) as image_bytes,
       blocked_by
     from (select coalesce(sum(size_bytes), 0) as size_bytes from calibration_sets where account_id = $1) as library
     left join storage_usage on account_id = $1`,
    [accountId],
  );
}

export async function addFrameBytes(
  database: Database,
  accountId: string,
  changeBytes: number,
): Promise<void> {
  await executeStatement(
    database,
    `insert into storage_usage (account_id, frame_bytes) values ($1, $2)
     on conflict (account_id) do update set frame_bytes = storage_usage.frame_bytes + $2`,
    [accountId, changeBytes],
  );
}

export async function updateMasterBytes(
  database: Database,
  accountId: string,
  masterBytes: number,
): Promise<void> {
  await executeStatement(
    database,
    'update storage_usage set master_bytes = $2 where account_id = $1',
    [accountId, masterBytes],
  );
}

/** Returns false when `blockedBy` is already the stored value. */
export async function updateBlockedBy(
  database: Database,
  accountId: string,
  blockedBy: StorageUsage['blockedBy'],
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `insert into storage_usage (account_id, blocked_by) values ($1, $2)
     on conflict (account_id) do update set blocked_by = $2 where storage_usage.blocked_by is distinct from $2`,
    [accountId, blockedBy],
  );
  return rowCount > 0;
}
