import {
  type Database,
  executeStatement,
  queryRows,
} from '../database/queries.ts';
import type { FrameRow } from '../frames/frame-rows.repository.ts';
import type { Rejection } from '../imaging/frame.types.ts';
import type { FrameKey } from '../storage/storage-paths.ts';

/** The lights and snapshots of a run or, with a null `runId`, those outside any run. */
export type OriginalScope = Pick<FrameRow, 'accountId' | 'runId'>;

const ORIGINAL_SCOPE_SQL =
  'account_id = $1 and night_id is not null and (run_id = $2 or ($2 is null and run_id is null))';

export async function updateReceivedBytes(
  database: Database,
  frameId: string,
  receivedBytes: number,
): Promise<void> {
  await executeStatement(
    database,
    'update frames set received_bytes = $2 where id = $1',
    [frameId, receivedBytes],
  );
}

export async function updateUploadState(
  database: Database,
  frameId: string,
  uploadState: FrameRow['uploadState'],
): Promise<void> {
  await executeStatement(
    database,
    'update frames set upload_state = $2 where id = $1',
    [frameId, uploadState],
  );
}

/** A null `sha256` cancels every pending upload of the account. */
export function markUploadsCancelled(
  database: Database,
  accountId: string,
  sha256: string | null,
  rejection: Rejection,
): Promise<FrameRow[]> {
  return queryRows(
    database,
    `update frames set upload_state = 'cancelled', rejection = $3
     where account_id = $1 and upload_state = 'pending' and not is_inspected and ($2::text is null or sha256 = $2)
     returning *`,
    [accountId, sha256, rejection],
  );
}

/** Returns the size of the affected originals in bytes. An original that awaits its inspection stays. */
export async function markOriginalsDeleted(
  database: Database,
  { accountId, runId }: OriginalScope,
): Promise<number> {
  const frames = await queryRows<{ sizeBytes: number }>(
    database,
    `update frames set upload_state = 'deleted'
     where ${ORIGINAL_SCOPE_SQL} and upload_state = 'stored' and is_inspected returning size_bytes`,
    [accountId, runId],
  );
  return frames.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function listDeletedOriginals(
  database: Database,
  { accountId, runId }: OriginalScope,
): Promise<FrameKey[]> {
  return queryRows(
    database,
    `select account_id, sha256 from frames where ${ORIGINAL_SCOPE_SQL} and upload_state = 'deleted'`,
    [accountId, runId],
  );
}
