import type { ServerContext } from '../context.ts';
import { cancelUploads } from '../uploads/cancel-uploads.ts';
import { applyCaptureChange } from './capture-changes.ts';
import { listCapturingRuns } from './runs.repository.ts';

/** Stops waiting for the reports and originals of a rig that is being unpaired. */
export async function releaseRigRuns(
  locked: ServerContext,
  accountId: string,
): Promise<void> {
  await cancelUploads(locked, accountId, {
    sha256: null,
    reason: 'The rig was unpaired.',
  });
  for (const run of await listCapturingRuns(locked.database, accountId))
    await applyCaptureChange(locked, run, {
      state: 'unconfirmed',
      at: locked.clock.now(),
      message:
        'The rig was unpaired during the run. N.I.N.A. may still be capturing.',
    });
}
