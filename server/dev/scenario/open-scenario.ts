import type { ServerContext } from '../../src/context.ts';
import { runWithAccountLock } from '../../src/database/account-lock.ts';
import { getRig } from '../../src/rigs/rigs.service.ts';
import { applyCaptureChange } from '../../src/runs/capture-changes.ts';
import { listCapturingRuns } from '../../src/runs/runs.repository.ts';
import type { RunningServer } from '../../src/server.ts';
import { getSiteSetting, saveSite } from '../../src/sites/sites.service.ts';
import { getLoopbackUrl } from '../../test/loopback.ts';
import type { AdjustableClock } from '../adjustable-clock.ts';
import { prepareDevAccounts } from '../dev-accounts.ts';
import type { DevSettings } from '../dev-settings.ts';
import { startSimulatedRig } from '../simulated-rig.ts';
import type { DarkSite } from './dark-sites.ts';
import { createRigOptions } from './rig-options.ts';
import type { Scenario } from './scenario.types.ts';
import { createSchedule } from './schedule.ts';

/** Stops the runs that an earlier start left capturing: simulator state does not persist across starts. */
function stopAbandonedRuns(
  context: ServerContext,
  accountId: string,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { lastContactAt } = await getRig(locked, accountId);
    for (const run of await listCapturingRuns(locked.database, accountId))
      await applyCaptureChange(locked, run, {
        state: 'stopped',
        at: new Date(lastContactAt ?? run.startedAt),
        message: null,
      });
  });
}

/** Keeps a site that the user has set in the app. */
async function moveSite(
  context: ServerContext,
  accountId: string,
  darkSite: DarkSite,
): Promise<void> {
  const { site } = await getSiteSetting(context, accountId);
  if (site && site.source !== 'rig') return;
  const { name, latitudeDeg: lat, longitudeDeg: lon, elevationM } = darkSite;
  await saveSite(context, accountId, {
    name,
    lat,
    lon,
    elevationM,
    horizonAltDeg: 0,
    source: 'rig',
  });
}

/** Returns the start time of the backdated capture, which never overlaps the frames of an earlier start. */
async function getBackdatedTime({
  settings,
  context,
  accountId,
  isSeeded,
  schedule,
}: Omit<Scenario, 'rig'>): Promise<Date> {
  if (settings.scenario === 'idle') return new Date();
  if (!isSeeded) return schedule.calibrationTime;
  const { lastContactAt } = await getRig(context, accountId);
  return new Date(
    Math.max(
      schedule.tonight.startTime.getTime(),
      lastContactAt ? Date.parse(lastContactAt) : 0,
    ),
  );
}

/** Creates the test accounts, sets `clock` back, and pairs a simulated rig with `observer`. */
export async function openScenario(
  { context, port }: RunningServer,
  clock: AdjustableClock,
  settings: DevSettings,
): Promise<Scenario> {
  const { accountId, isSeeded } = await prepareDevAccounts(context, settings);
  const schedule = createSchedule(clock.now());
  const scenario = { settings, context, clock, accountId, isSeeded, schedule };
  await stopAbandonedRuns(context, accountId);
  await moveSite(context, accountId, schedule.site);

  clock.setTime(await getBackdatedTime(scenario));
  const rig = await startSimulatedRig(
    { context, accountId, serverUrl: getLoopbackUrl(port) },
    createRigOptions(settings, schedule),
  );
  return { ...scenario, rig };
}
