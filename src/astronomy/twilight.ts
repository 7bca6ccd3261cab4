import {
  Body,
  Equator,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from 'astronomy-engine';

import { DAY_MS, HOUR_MS } from '@/helpers/time-units';

import { ZENITH_ALT_DEG } from './angles';
import type { ObservingSite, TimeSpan } from './astronomy.types';
import { resolveClockTime } from './local-time';

/** The altitude of the centre of the sun or moon when refraction puts its upper limb on the horizon. */
export const RISE_ALT_DEG = -0.833;

const CIVIL_ALT_DEG = -6;
const NAUTICAL_ALT_DEG = -12;
const ASTRONOMICAL_ALT_DEG = -18;
const LOWER_TRANSIT_HOUR_ANGLE_HOURS = 12;
const HALF_DAY_MS = DAY_MS / 2;
const MIN_DARKEST_DURATION_MS = HOUR_MS;

type NightKind = 'regular' | 'noDarkness' | 'polarNight' | 'midnightSun';

export interface Twilight {
  kind: NightKind;
  /** Each of these four is null when the sun does not cross that altitude. Dusk and dawn are astronomical. */
  sunsetMs: number | null;
  duskMs: number | null;
  dawnMs: number | null;
  sunriseMs: number | null;
  /** From sunset to sunrise; without them, from one solar noon to the next. */
  span: TimeSpan;
  /** While the sun is below −0.833°, −6°, −12° and −18°; null where it stays above. */
  sunBelowSpans: (TimeSpan | null)[];
  hasDarkness: boolean;
  /** Astronomical darkness; without it, the darkest hours of the night. */
  darkestSpan: TimeSpan;
}

interface SolarDay {
  observer: Observer;
  /** The sun's lower transit. */
  midnightMs: number;
  minAltDeg: number;
}

const findSolarDay = (site: ObservingSite, nightDate: string): SolarDay => {
  const observer = new Observer(site.lat, site.lon, 0);
  const noonMs = resolveClockTime('12:00', nightDate, site.timeZone);
  const { time } = SearchHourAngle(
    Body.Sun,
    observer,
    LOWER_TRANSIT_HOUR_ANGLE_HOURS,
    new Date(noonMs),
  );
  const { dec: decOfDateDeg } = Equator(Body.Sun, time, observer, true, true);
  return {
    observer,
    midnightMs: time.date.getTime(),
    minAltDeg: Math.abs(site.lat + decOfDateDeg) - ZENITH_ALT_DEG,
  };
};

const findCrossings = (
  { observer, midnightMs, minAltDeg }: SolarDay,
  altDeg: number,
) => {
  if (minAltDeg >= altDeg)
    return { descentMs: null, ascentMs: null, span: null };

  const findCrossing = (direction: 1 | -1, fromMs: number) =>
    SearchAltitude(
      Body.Sun,
      observer,
      direction,
      new Date(fromMs),
      HALF_DAY_MS / DAY_MS,
      altDeg,
    )?.date.getTime() ?? null;
  const descentMs = findCrossing(-1, midnightMs - HALF_DAY_MS);
  const ascentMs = findCrossing(1, midnightMs);
  const span = {
    startMs: descentMs ?? midnightMs - HALF_DAY_MS,
    endMs: ascentMs ?? midnightMs + HALF_DAY_MS,
  };
  return { descentMs, ascentMs, span };
};

type Crossings = ReturnType<typeof findCrossings>;

const classifyNight = (
  horizon: Crossings,
  astronomical: Crossings,
): NightKind => {
  if (!horizon.span) return 'midnightSun';
  if (horizon.descentMs === null && horizon.ascentMs === null)
    return 'polarNight';
  return astronomical.span ? 'regular' : 'noDarkness';
};

/** The sun's course at `site` in the night whose evening is on `nightDate` (YYYY-MM-DD). */
export const computeTwilight = (
  site: ObservingSite,
  nightDate: string,
): Twilight => {
  const solarDay = findSolarDay(site, nightDate);
  const createSpanAroundMidnight = (radiusMs: number) => ({
    startMs: solarDay.midnightMs - radiusMs,
    endMs: solarDay.midnightMs + radiusMs,
  });

  const horizon = findCrossings(solarDay, RISE_ALT_DEG);
  const civil = findCrossings(solarDay, CIVIL_ALT_DEG);
  const nautical = findCrossings(solarDay, NAUTICAL_ALT_DEG);
  const astronomical = findCrossings(solarDay, ASTRONOMICAL_ALT_DEG);
  const deepestTwilight = [nautical.span, civil.span, horizon.span].find(
    (span) => span && span.endMs - span.startMs >= MIN_DARKEST_DURATION_MS,
  );

  return {
    kind: classifyNight(horizon, astronomical),
    sunsetMs: horizon.descentMs,
    duskMs: astronomical.descentMs,
    dawnMs: astronomical.ascentMs,
    sunriseMs: horizon.ascentMs,
    span: horizon.span ?? createSpanAroundMidnight(HALF_DAY_MS),
    sunBelowSpans: [horizon.span, civil.span, nautical.span, astronomical.span],
    hasDarkness: astronomical.span !== null,
    darkestSpan:
      astronomical.span ??
      deepestTwilight ??
      horizon.span ??
      createSpanAroundMidnight(MIN_DARKEST_DURATION_MS),
  };
};
