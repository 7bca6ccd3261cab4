import * as Astronomy from 'astronomy-engine';

import type { SimulatedSite } from '../simulator/simulator.types.ts';
import { createObserver } from '../simulator/sky/coordinates.ts';

export interface DarkSite extends SimulatedSite {
  name: string;
}

const DARKNESS_SUN_ALTITUDE_DEG = -18;
const SEARCH_LIMIT_DAYS = 2;
const RISING = 1;
const SETTING = -1;

/** Spread over all longitudes, and near enough to the equator for long nights in summer too. */
const DARK_SITES: DarkSite[] = (
  [
    ['Mauna Kea', 19.8207, -155.4681, 4205],
    ['Kitt Peak', 31.9583, -111.5967, 2096],
    ['Sierra Negra', 18.9858, -97.3147, 4580],
    ['Cerro Tololo', -30.1697, -70.8065, 2207],
    ['Pico dos Dias', -22.5344, -45.5825, 1864],
    ['La Palma', 28.7606, -17.8816, 2396],
    ['Gamsberg', -23.3417, 16.225, 2347],
    ['Mitzpe Ramon', 30.5958, 34.7633, 875],
    ['Jebel Shams', 23.2369, 57.2639, 3009],
    ['Hanle', 32.7794, 78.9642, 4500],
    ['Doi Inthanon', 18.5738, 98.4823, 2457],
    ['Murchison', -26.6967, 116.6372, 377],
    ['Siding Spring', -31.2733, 149.0644, 1165],
    ['Great Barrier Island', -36.19, 175.42, 120],
  ] as const
).map(([name, latitudeDeg, longitudeDeg, elevationM]) => ({
  name,
  latitudeDeg,
  longitudeDeg,
  elevationM,
}));

function findTwilightMs(
  site: DarkSite,
  direction: number,
  after: Date,
): number {
  const time = Astronomy.SearchAltitude(
    Astronomy.Body.Sun,
    createObserver(site),
    direction,
    after,
    SEARCH_LIMIT_DAYS,
    DARKNESS_SUN_ALTITUDE_DEG,
  );
  if (!time)
    throw new Error(
      `${site.name} has no astronomical twilight after ${after.toISOString()}`,
    );
  return time.date.getTime();
}

/** Returns 0 unless `time` is between astronomical dusk and dawn. */
export function getRemainingDarknessMs(site: DarkSite, time: Date): number {
  const dawnMs = findTwilightMs(site, RISING, time);
  return dawnMs < findTwilightMs(site, SETTING, time)
    ? dawnMs - time.getTime()
    : 0;
}

/** Selects the site that is dark at `time` and stays dark longest. */
export function selectDarkSite(time: Date): DarkSite {
  return DARK_SITES.map((site) => ({
    site,
    darknessMs: getRemainingDarknessMs(site, time),
  })).reduce((best, candidate) =>
    candidate.darknessMs > best.darknessMs ? candidate : best,
  ).site;
}
