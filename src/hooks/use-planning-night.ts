import { useMemo } from 'react';

import { useRig } from '@/actions/rig';
import { useSite } from '@/actions/site';
import type { Site } from '@/api/types.gen';
import { createHorizon, type Horizon } from '@/astronomy/horizon';
import { addDays, getNightDate } from '@/astronomy/local-time';
import {
  computeNightEphemeris,
  getPlanningDate,
  type NightEphemeris,
} from '@/astronomy/night-ephemeris';
import { MINUTE_MS } from '@/helpers/time-units';

import { useNowMs } from './use-now-ms';

export interface PlanningNight {
  night: NightEphemeris;
  /** The site's horizon altitude, with the rig's profile. */
  horizon: Horizon;
  /** The server's time, in whole minutes. */
  nowMs: number;
}

// The query cache keeps a site's identity until it changes, so all screens share one ephemeris per night.
const nightsBySite = new WeakMap<Site, Map<string, NightEphemeris>>();

const getNightEphemeris = (site: Site, date: string) => {
  const nightsByDate =
    nightsBySite.get(site) ?? new Map<string, NightEphemeris>();
  const night = nightsByDate.get(date) ?? computeNightEphemeris(site, date);
  nightsBySite.set(site, nightsByDate.set(date, night));
  return night;
};

/** Tonight, or the night `dayOffset` days later. Null until there is a site. */
export const usePlanningNight = (dayOffset = 0): PlanningNight | null => {
  const { data: site } = useSite();
  const horizonProfile = useRig().data?.profile?.horizon;
  const nowMs = Math.floor(useNowMs(MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
  const horizon = useMemo(
    () => createHorizon(site?.horizonAltDeg ?? 0, horizonProfile),
    [site, horizonProfile],
  );

  return useMemo(() => {
    if (!site) return null;
    const planningDate = getPlanningDate(
      getNightEphemeris(site, getNightDate(nowMs, site.timeZone)),
      nowMs,
    );
    return {
      night: getNightEphemeris(site, addDays(planningDate, dayOffset)),
      horizon,
      nowMs,
    };
  }, [site, horizon, nowMs, dayOffset]);
};
