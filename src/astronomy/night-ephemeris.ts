import { MINUTE_MS } from '@/helpers/time-units';

import { FULL_CIRCLE_DEG } from './angles';
import type { Equatorial, ObservingSite } from './astronomy.types';
import { computeSiderealAngleDeg, createPrecession } from './coordinates';
import { addDays } from './local-time';
import { computeMoonEphemeris, type MoonEphemeris } from './moon';
import { listSampleTimes } from './time-spans';
import { computeTwilight, type Twilight } from './twilight';

export const CURVE_INTERVAL_MS = 10 * MINUTE_MS;

const SIDEREAL_DAY_MS = 86_164_090.5;
export const SIDEREAL_RATE_DEG_PER_MS = FULL_CIRCLE_DEG / SIDEREAL_DAY_MS;

/** Everything about a night that does not depend on the target. */
export interface NightEphemeris extends Twilight {
  /** The date (YYYY-MM-DD) of the evening, in the site's time zone. */
  date: string;
  site: ObservingSite;
  moon: MoonEphemeris;
  /** The times of an altitude curve: both ends of `span`, and every 10 minutes between. */
  sampleTimesMs: number[];
  /** The middle of `span`, with the local sidereal angle at that time. */
  midpoint: { timeMs: number; siderealAngleDeg: number };
  /** Takes a J2000 position to the equator of this night. */
  precessPosition: (position: Equatorial) => Equatorial;
}

/** Takes tens of milliseconds on a phone, so callers keep the result. */
export const computeNightEphemeris = (
  site: ObservingSite,
  date: string,
): NightEphemeris => {
  const twilight = computeTwilight(site, date);
  const midpointMs = (twilight.span.startMs + twilight.span.endMs) / 2;

  return {
    ...twilight,
    date,
    site,
    moon: computeMoonEphemeris(site, twilight.span),
    sampleTimesMs: listSampleTimes(twilight.span, CURVE_INTERVAL_MS),
    midpoint: {
      timeMs: midpointMs,
      siderealAngleDeg: computeSiderealAngleDeg(site, midpointMs),
    },
    precessPosition: createPrecession(midpointMs),
  };
};

/**
 * The date of the night to plan for, given the noon-to-noon `currentNight` that contains `nowMs`.
 * Planning moves on at sunrise or, where there is none, after the darkest hours.
 */
export const getPlanningDate = (
  currentNight: NightEphemeris,
  nowMs: number,
) => {
  const { date, sunriseMs, darkestSpan } = currentNight;
  return nowMs < (sunriseMs ?? darkestSpan.endMs) ? date : addDays(date, 1);
};
