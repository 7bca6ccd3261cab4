import type { DatabaseContext, ServerContext } from '../context.ts';
import { runInTransaction } from '../database/transaction.ts';
import { findNextDawn } from '../rig-protocol/twilight.ts';
import { findRun, isCapturing, type RunRow } from '../runs/runs.repository.ts';
import { findSite } from '../sites/sites.repository.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../time.ts';
import { getNextState } from '../transition-table.ts';
import { getNightDate, getRolloverTime } from './night-date.ts';
import { NIGHT_TRANSITIONS, type NightTrigger } from './night-transitions.ts';
import {
  findActiveNight,
  findOrInsertNight,
  markNightsRolledOver,
  type NightRow,
  updateNight,
} from './nights.repository.ts';
import type { Night } from './nights.schemas.ts';

const MAX_REMAINING_CAPTURE_MS = 24 * HOUR_MS;

type NightChanges = Partial<
  Pick<NightRow, 'runId' | 'notice' | 'endSteps' | 'startedAt' | 'endedAt'>
>;

/** UTC until the account has a site. */
export async function getSiteTimeZone(
  { database }: DatabaseContext,
  accountId: string,
): Promise<string> {
  return (await findSite(database, accountId))?.timeZone ?? 'UTC';
}

export async function getNightAt(
  context: DatabaseContext,
  accountId: string,
  time: Date,
): Promise<NightRow> {
  const timeZone = await getSiteTimeZone(context, accountId);
  const date = getNightDate(time, timeZone);
  return findOrInsertNight(
    context.database,
    accountId,
    date,
    getRolloverTime(date, timeZone),
  );
}

/** The earlier of `endAt` and the site's first dawn after `startTime`; null when neither exists. */
export async function findPlannedEnd(
  { database }: DatabaseContext,
  accountId: string,
  startTime: Date,
  endAt: string | null,
): Promise<string | null> {
  const site = await findSite(database, accountId);
  const dawn = site && findNextDawn(site, startTime);
  return !dawn || (endAt && new Date(endAt) < dawn)
    ? endAt
    : dawn.toISOString();
}

/** A night that is still under way stays current past noon. */
export async function getCurrentNight(
  context: DatabaseContext,
  accountId: string,
): Promise<NightRow> {
  return (
    (await findActiveNight(context.database, accountId)) ??
    getNightAt(context, accountId, context.clock.now())
  );
}

async function saveNight(
  locked: ServerContext,
  night: NightRow,
): Promise<void> {
  await updateNight(locked.database, night, locked.clock.now());
  await publishMessage(locked.database, {
    accountId: night.accountId,
    topic: 'night',
  });
}

/** Returns false, and changes nothing, when `trigger` does not apply in the night's state. */
export async function transitionNight(
  locked: ServerContext,
  night: NightRow,
  trigger: NightTrigger,
  changes: NightChanges = {},
): Promise<boolean> {
  const state = getNextState(NIGHT_TRANSITIONS, night.state, trigger);
  if (!state) return false;
  await saveNight(locked, { ...night, ...changes, state });
  return true;
}

/** The notice of an idle night is the warning that the mount is not parked. */
export async function clearUnparkedNotice(
  locked: ServerContext,
  accountId: string,
): Promise<void> {
  const night = await getCurrentNight(locked, accountId);
  if (night.state === 'idle' && night.notice)
    await saveNight(locked, { ...night, notice: null });
}

/** Announces the new current night of each account whose site has passed noon. */
export function publishNightRollovers(context: DatabaseContext): Promise<void> {
  return runInTransaction(context, async ({ database, clock }) => {
    for (const { accountId } of await markNightsRolledOver(
      database,
      clock.now(),
    ))
      await publishMessage(database, { accountId, topic: 'night' });
  });
}

/** Unknown during a wait. A user's own sequence may run past `plannedEndAt`, which then no longer applies. */
function estimateCaptureEnd(run: RunRow): string | null {
  const report = run.latestReport;
  if (!isCapturing(run) || !report?.remainingExposureSec || report.isWaiting)
    return null;

  const plannedMs =
    Date.parse(run.plannedEndAt ?? report.at) - Date.parse(report.at);
  const limitMs = plannedMs > 0 ? plannedMs : MAX_REMAINING_CAPTURE_MS;
  const remainingMs = Math.min(
    report.remainingExposureSec * SECOND_MS,
    limitMs,
  );
  return addMilliseconds(report.at, Math.max(0, remainingMs)).toISOString();
}

type RunFields = Omit<Night, keyof NightRow>;

const NO_RUN_FIELDS: RunFields = {
  targetName: null,
  sequenceProgress: 0,
  sequenceId: null,
  targetId: null,
  activity: null,
  exposureSec: null,
  frameCount: 0,
  acceptedFrameCount: 0,
  plannedFrameCount: null,
  estimatedEndAt: null,
  liveStack: null,
};

function getRunFields(run: RunRow): RunFields {
  const report = run.latestReport;
  const currentReport = isCapturing(run) ? report : null;
  const targetName = report?.targetName ?? run.targets[0]?.name ?? run.name;
  return {
    targetName,
    sequenceProgress: report?.progress ?? 0,
    sequenceId: run.sequenceId,
    targetId:
      run.targets.find(({ name }) => name === targetName)?.objectId ?? null,
    activity: currentReport?.activity ?? null,
    exposureSec: currentReport?.exposureSec ?? null,
    frameCount: run.frameCount,
    acceptedFrameCount: run.acceptedFrameCount,
    plannedFrameCount: report?.plannedFrameCount ?? null,
    estimatedEndAt: estimateCaptureEnd(run),
    liveStack: run.liveStack,
  };
}

export async function getNight(
  context: DatabaseContext,
  accountId: string,
): Promise<Night> {
  const { accountId: ownerId, ...night } = await getCurrentNight(
    context,
    accountId,
  );
  const run = night.runId
    ? await findRun(context.database, ownerId, night.runId)
    : null;
  return { ...night, ...(run ? getRunFields(run) : NO_RUN_FIELDS) };
}
