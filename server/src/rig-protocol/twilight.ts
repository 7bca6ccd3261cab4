/** Defines the dawn at which a generated sequence ends. */
import * as Astronomy from 'astronomy-engine';

import type { RigProfile } from './profile.schemas.ts';

export type Site = NonNullable<RigProfile['site']>;

/** The altitude of the sun's center when refraction lifts its upper limb over the horizon. */
export const SUNRISE_ALTITUDE_DEG = -0.833;

/** Darkest first. */
export const TWILIGHTS = [
  { kind: 'astronomical', sunAltitudeDeg: -18 },
  { kind: 'nautical', sunAltitudeDeg: -12 },
  { kind: 'civil', sunAltitudeDeg: -6 },
  { kind: 'horizon', sunAltitudeDeg: SUNRISE_ALTITUDE_DEG },
] as const;

export type Twilight = (typeof TWILIGHTS)[number];

/** N.I.N.A. may find no twilight that the sun only just reaches, and would then skip the night. */
const TWILIGHT_MARGIN_DEG = 0.75;
const RISING_DIRECTION = 1;
const SEARCH_LIMIT_DAYS = 1.1;

export function createObserver({
  lat,
  lon,
  elevationM,
}: Site): Astronomy.Observer {
  return new Astronomy.Observer(lat, lon, elevationM);
}

/** The darkest twilight that both begins and ends at `site` in the season of `time`. */
export function findDarkestTwilight(
  site: Site,
  time: Date,
): Twilight | undefined {
  const { dec: decDeg } = Astronomy.EquatorFromVector(
    Astronomy.GeoVector(Astronomy.Body.Sun, time, true),
  );
  const minAltitudeDeg = Math.abs(site.lat + decDeg) - 90;
  const maxAltitudeDeg = 90 - Math.abs(site.lat - decDeg);
  return TWILIGHTS.find(
    ({ sunAltitudeDeg }) =>
      minAltitudeDeg < sunAltitudeDeg - TWILIGHT_MARGIN_DEG &&
      maxAltitudeDeg > sunAltitudeDeg + TWILIGHT_MARGIN_DEG,
  );
}

/** Null when the sun does not rise through `altitudeDeg` within a day of `time`. */
export function findSunAscent(
  site: Site,
  time: Date,
  altitudeDeg: number,
): Date | null {
  const ascent = Astronomy.SearchAltitude(
    Astronomy.Body.Sun,
    createObserver(site),
    RISING_DIRECTION,
    time,
    SEARCH_LIMIT_DAYS,
    altitudeDeg,
  );
  return ascent?.date ?? null;
}

/** The first dawn after `time`; null in polar day and polar night. */
export function findNextDawn(site: Site, time: Date): Date | null {
  const twilight = findDarkestTwilight(site, time);
  return twilight ? findSunAscent(site, time, twilight.sunAltitudeDeg) : null;
}
