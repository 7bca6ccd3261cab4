import * as Astronomy from 'astronomy-engine';
import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Rig } from '../rig.ts';
import { parseSequencerType } from '../sequence-file/type-names.ts';
import type { EquatorialCoordinates } from '../simulator.types.ts';
import { getRigTime } from '../time/rig-time.ts';
import {
  convertToJnow,
  createObserver,
  getHourAngleHours,
} from './coordinates.ts';

interface SunEvent {
  altitudeDeg: number;
  isRising: boolean;
}

const SUNSET: SunEvent = { altitudeDeg: -0.83, isRising: false };
const SUNRISE: SunEvent = { altitudeDeg: -0.83, isRising: true };
const NOON = { hour: 12, minute: 0, second: 0, millisecond: 0 };

const SUN_EVENTS: Record<string, SunEvent> = {
  SunsetProvider: SUNSET,
  CivilDuskProvider: { altitudeDeg: -6, isRising: false },
  NauticalDuskProvider: { altitudeDeg: -12, isRising: false },
  DuskProvider: { altitudeDeg: -18, isRising: false },
  DawnProvider: { altitudeDeg: -18, isRising: true },
  NauticalDawnProvider: { altitudeDeg: -12, isRising: true },
  CivilDawnProvider: { altitudeDeg: -6, isRising: true },
  SunriseProvider: SUNRISE,
};

const providerSchema = z
  .object({ $type: z.string() })
  .transform(({ $type }) =>
    parseSequencerType($type).replace('Utility.DateTimeProvider.', ''),
  )
  .pipe(
    z.enum(['TimeProvider', 'MeridianProvider', ...Object.keys(SUN_EVENTS)]),
  );

export const timeSourceSchema = z.object({
  Hours: z.int().min(0).max(23).default(0),
  Minutes: z.int().min(0).max(59).default(0),
  Seconds: z.int().min(0).max(59).default(0),
  MinutesOffset: z.int().default(0),
  SelectedProvider: providerSchema.default('TimeProvider'),
});

type TimeSource = z.infer<typeof timeSourceSchema>;

/** Returns the first time from `start` on that has the clock reading of `reading`. */
function findNextOccurrence(start: DateTime, reading: DateTime): DateTime {
  const { hour, minute, second } = reading;
  const sameDay = start.set({ hour, minute, second, millisecond: 0 });
  return sameDay < start ? sameDay.plus({ days: 1 }) : sameDay;
}

function findLastOccurrence(now: DateTime, reading: DateTime): DateTime {
  return findNextOccurrence(now.minus({ days: 1 }), reading);
}

/** Searches the current night, from noon to noon. */
function findSunEvent(
  rig: Rig,
  now: DateTime,
  event: SunEvent,
): DateTime | null {
  const lastNoon = findLastOccurrence(now, now.set(NOON));
  const observer = createObserver(rig.settings.site);
  const time = Astronomy.SearchAltitude(
    Astronomy.Body.Sun,
    observer,
    event.isRising ? 1 : -1,
    lastNoon.toJSDate(),
    1,
    event.altitudeDeg,
  );
  return time && DateTime.fromJSDate(time.date, { zone: rig.timeZone });
}

function findClockReading(
  rig: Rig,
  now: DateTime,
  source: TimeSource,
  target: EquatorialCoordinates | null,
): DateTime | null {
  if (source.SelectedProvider === 'TimeProvider') {
    return now.set({
      hour: source.Hours,
      minute: source.Minutes,
      second: source.Seconds,
    });
  }
  const sunEvent = SUN_EVENTS[source.SelectedProvider];
  const hourAngleHours = target
    ? getHourAngleHours(rig.settings, convertToJnow(rig.settings, target))
    : 0;
  const time = sunEvent
    ? findSunEvent(rig, now, sunEvent)
    : now.minus({ hours: hourAngleHours });
  return time?.plus({ minutes: source.MinutesOffset }) ?? null;
}

/**
 * Returns the time that a wait or a condition aims at; null when the sun event does not occur.
 * Morning events roll over at sunset, so all day they lie in the past. The others roll over at sunrise.
 */
export function findTargetTime(
  rig: Rig,
  source: TimeSource,
  target: EquatorialCoordinates | null,
): DateTime | null {
  const now = getRigTime(rig);
  const reading = findClockReading(rig, now, source, target);
  if (!reading) return null;

  const rolloverEvent = SUN_EVENTS[source.SelectedProvider]?.isRising
    ? SUNSET
    : SUNRISE;
  const rollover = findSunEvent(rig, now, rolloverEvent) ?? now.set(NOON);
  return findNextOccurrence(findLastOccurrence(now, rollover), reading);
}
