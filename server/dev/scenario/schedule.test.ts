import { describe, expect, it } from 'vitest';

import { addMilliseconds, HOUR_MS } from '../../src/time.ts';
import { getRemainingDarknessMs } from './dark-sites.ts';
import { createSchedule } from './schedule.ts';

/** Steps through every season and every hour of the day within a year. */
const SAMPLE_INTERVAL_MS = 43.7 * HOUR_MS;
const SAMPLE_COUNT = 200;

const samples = Array.from({ length: SAMPLE_COUNT }, (_value, index) => {
  const now = addMilliseconds(
    '2026-01-01T00:00:00Z',
    index * SAMPLE_INTERVAL_MS,
  );
  return { now, ...createSchedule(now) };
});

const listExceptions = (isExpected) =>
  samples
    .filter((sample) => !isExpected(sample))
    .map(({ now, site }) => `${now.toISOString()} at ${site.name}`);

describe('at any date and hour, the schedule', () => {
  it('has a site that is dark', () => {
    expect(
      listExceptions(
        ({ site, now }) => getRemainingDarknessMs(site, now) > HOUR_MS,
      ),
    ).toEqual([]);
  });

  it('has finished runs of at least four palettes', () => {
    expect(
      listExceptions(
        ({ finishedRuns }) =>
          new Set(finishedRuns.map(({ palette }) => palette)).size >= 4,
      ),
    ).toEqual([]);
  });

  it('never moves the clock backwards', () => {
    expect(
      listExceptions(
        ({ calibrationTime, finishedRuns, failedRunTime, tonight }) =>
          [
            calibrationTime,
            ...finishedRuns.map(({ startTime }) => startTime),
            failedRunTime,
            tonight.startTime,
          ].every(
            (time, index, times) => index === 0 || time > times[index - 1],
          ),
      ),
    ).toEqual([]);
  });

  it('has targets for the ready and draft sequences', () => {
    expect(
      listExceptions(({ spareTargets }) => spareTargets.length >= 3),
    ).toEqual([]);
  });
});
