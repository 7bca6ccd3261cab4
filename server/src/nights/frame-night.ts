import type { ServerContext } from '../context.ts';
import {
  isCapturing,
  type RunRow,
  updateRun,
} from '../runs/runs.repository.ts';
import { clampToPresent } from '../time.ts';
import {
  getRunNight,
  type NightRow,
  updateNight,
} from './nights.repository.ts';
import { getNightAt, transitionNight } from './nights.service.ts';

/**
 * Returns the night of a frame taken `at`, which is never earlier than its run's night. A run that was
 * sent in the morning, or that captures for several nights, moves on to the night of its frames.
 */
export async function assignFrameNight(
  locked: ServerContext,
  accountId: string,
  at: string,
  run: RunRow | null,
): Promise<NightRow> {
  const frameTime = clampToPresent(locked.clock, at);
  const frameNight = await getNightAt(locked, accountId, frameTime);
  if (!run || run.nightId === frameNight.id) return frameNight;

  const runNight = await getRunNight(locked.database, run);
  if (frameNight.date < runNight.date || !isCapturing(run)) return runNight;

  await updateRun(locked.database, { ...run, nightId: frameNight.id });
  await updateNight(
    locked.database,
    { ...runNight, id: frameNight.id, startedAt: frameTime.toISOString() },
    locked.clock.now(),
  );
  await transitionNight(locked, runNight, 'stop');
  return frameNight;
}
