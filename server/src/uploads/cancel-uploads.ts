import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { publishFrame } from '../frames/frames.service.ts';
import { advanceRun } from '../runs/advance-run.ts';
import { markUploadsCancelled } from './uploads.repository.ts';

interface Cancellation {
  /** Null cancels every pending upload of the account. */
  sha256: string | null;
  reason: string;
}

/** Rejects the frames, so that their runs stop waiting. An original that arrives after all is still used. */
export function cancelUploads(
  context: ServerContext,
  accountId: string,
  { sha256, reason }: Cancellation,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const frames = await markUploadsCancelled(
      locked.database,
      accountId,
      sha256,
      {
        cause: 'unreadable',
        reason: `The original did not arrive. ${reason}`.trim(),
      },
    );
    for (const { id, nightId } of frames)
      if (nightId) await publishFrame(locked, accountId, id);
    for (const runId of new Set(frames.flatMap((frame) => frame.runId ?? [])))
      await advanceRun(locked, runId);
  });
}
