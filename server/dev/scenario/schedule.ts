/** Selects the dev rig's site, targets and earlier runs for any date and hour. */
import type { DevelopLevel } from '../../src/imaging/engine.types.ts';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../src/time.ts';
import {
  convertToHorizontal,
  getHourAngleHours,
} from '../simulator/sky/coordinates.ts';
import {
  type DarkSite,
  getRemainingDarknessMs,
  selectDarkSite,
} from './dark-sites.ts';
import { listShowpieces, type Palette, type Showpiece } from './showpieces.ts';

export const EXPOSURE_SEC = 300;
/** An exposure with its download and dither. */
export const FRAME_INTERVAL_MS = (EXPOSURE_SEC + 12) * SECOND_MS;
export const TONIGHT_FRAME_COUNT = 36;

const ELAPSED_NIGHT_MS = TONIGHT_FRAME_COUNT * FRAME_INTERVAL_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_AGE_DAYS = 365;
const EARLIER_RUN_DURATION_MS = 1.5 * HOUR_MS;
const MIN_ALTITUDE_DEG = 25;
/** Keeps tonight's flip away from the first and the last backdated frame. */
const FLIP_MARGIN_MS = HOUR_MS / 4;

interface ImageRecipe {
  palette: Palette;
  framesPerFilter: number;
  developLevel: DevelopLevel;
  minAgeDays: number;
}

const IMAGE_RECIPES: ImageRecipe[] = [
  { palette: 'LRGB', framesPerFilter: 4, developLevel: 'full', minAgeDays: 2 },
  { palette: 'SHO', framesPerFilter: 4, developLevel: 'full', minAgeDays: 4 },
  {
    palette: 'HOO',
    framesPerFilter: 5,
    developLevel: 'standard',
    minAgeDays: 7,
  },
  {
    palette: 'RGB',
    framesPerFilter: 3,
    developLevel: 'standard',
    minAgeDays: 12,
  },
  {
    palette: 'Ha',
    framesPerFilter: 6,
    developLevel: 'standard',
    minAgeDays: 70,
  },
];

interface Observation {
  target: Showpiece;
  startTime: Date;
}

export type FinishedRun = Observation & ImageRecipe;

export interface Schedule {
  site: DarkSite;
  /** Before every run. */
  calibrationTime: Date;
  /** Oldest first, at most one a night. */
  finishedRuns: FinishedRun[];
  /** Last night, while tonight's target was up. */
  failedRunTime: Date;
  tonight: Observation;
  /** Other showpieces that are up now, best first. */
  spareTargets: Showpiece[];
}

function createObservation(site: DarkSite, time: Date) {
  return { site, clock: { now: () => time } };
}

function isUpDuring(
  site: DarkSite,
  { target, startTime }: Observation,
  durationMs: number,
): boolean {
  return [startTime, addMilliseconds(startTime, durationMs)].every(
    (time) =>
      convertToHorizontal(createObservation(site, time), target).altitudeDeg >
      MIN_ALTITUDE_DEG,
  );
}

/** Prefers a target that has crossed the meridian since `startTime`, so that the night has a flip. */
function scheduleTonight(
  site: DarkSite,
  targets: Showpiece[],
  startTime: Date,
): Observation {
  const candidates = targets.filter((target) =>
    isUpDuring(site, { target, startTime }, ELAPSED_NIGHT_MS),
  );
  const isWestAfter = (target: Showpiece, durationMs: number) =>
    getHourAngleHours(
      createObservation(site, addMilliseconds(startTime, durationMs)),
      target,
    ) > 0;
  const target =
    candidates.find(
      (candidate) =>
        !isWestAfter(candidate, FLIP_MARGIN_MS) &&
        isWestAfter(candidate, ELAPSED_NIGHT_MS - FLIP_MARGIN_MS),
    ) ?? candidates[0];
  if (!target)
    throw new Error(
      `No showpiece is up at ${site.name} after ${startTime.toISOString()}`,
    );
  return { target, startTime };
}

/** Finds the latest night, at least `minAgeDays` ago, in which `target` was up at the hour of `now` and no other run took place. */
function findEarlierStartTime(
  site: DarkSite,
  { target, minAgeDays }: Omit<FinishedRun, 'startTime'>,
  now: Date,
  otherRuns: Observation[],
): Date | undefined {
  for (let ageDays = minAgeDays; ageDays < MAX_AGE_DAYS; ageDays++) {
    const startTime = addMilliseconds(now, -ageDays * DAY_MS);
    if (
      otherRuns.every(
        (run) => run.startTime.getTime() !== startTime.getTime(),
      ) &&
      isUpDuring(site, { target, startTime }, EARLIER_RUN_DURATION_MS) &&
      getRemainingDarknessMs(site, startTime) > EARLIER_RUN_DURATION_MS
    )
      return startTime;
  }
  return undefined;
}

function scheduleFinishedRuns(
  site: DarkSite,
  targets: Showpiece[],
  now: Date,
): FinishedRun[] {
  const runs: FinishedRun[] = [];
  for (const recipe of IMAGE_RECIPES) {
    for (const target of targets.filter(
      ({ palette }) => palette === recipe.palette,
    )) {
      const startTime = findEarlierStartTime(
        site,
        { ...recipe, target },
        now,
        runs,
      );
      if (!startTime) continue;
      runs.push({ ...recipe, target, startTime });
      break;
    }
  }
  return runs.sort(
    (first, second) => first.startTime.getTime() - second.startTime.getTime(),
  );
}

export function createSchedule(now: Date): Schedule {
  const startTime = addMilliseconds(now, -ELAPSED_NIGHT_MS);
  const site = selectDarkSite(startTime);
  const showpieces = listShowpieces();
  const tonight = scheduleTonight(site, showpieces, startTime);
  const otherTargets = showpieces.filter((target) => target !== tonight.target);
  const finishedRuns = scheduleFinishedRuns(site, otherTargets, now);
  const failedRunTime = addMilliseconds(startTime, HOUR_MS - DAY_MS);
  return {
    site,
    calibrationTime: addMilliseconds(
      finishedRuns[0]?.startTime ?? failedRunTime,
      -HOUR_MS,
    ),
    finishedRuns,
    failedRunTime,
    tonight,
    spareTargets: otherTargets.filter((target) =>
      isUpDuring(site, { target, startTime: now }, HOUR_MS),
    ),
  };
}
