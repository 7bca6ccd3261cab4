import {
  findDarkestTwilight,
  findSunAscent,
  type Site,
  SUNRISE_ALTITUDE_DEG,
  type Twilight,
  TWILIGHTS,
} from '../../../rig-protocol/twilight.ts';
import { getSunAltitudeDeg } from '../../sky/coordinates.ts';
import { HOUR_MS, MINUTE_MS } from '../../support/time.ts';
import {
  type Condition,
  type Instruction,
  qualifyType,
} from './serialize-sequence.ts';

export interface RigTime {
  now: Date;
  site: Site | null;
  utcOffsetMinutes: number;
}

/**
 * The names of N.I.N.A.'s time providers. Cooling, centering and focusing fill
 * the last of the twilight, but never start before sunset: until then N.I.N.A. counts dawn as past.
 */
const TIME_PROVIDERS = {
  astronomical: { dusk: 'Dusk', dawn: 'Dawn', startOffsetMinutes: -15 },
  nautical: {
    dusk: 'NauticalDusk',
    dawn: 'NauticalDawn',
    startOffsetMinutes: -15,
  },
  civil: { dusk: 'CivilDusk', dawn: 'CivilDawn', startOffsetMinutes: 0 },
  horizon: { dusk: 'Sunset', dawn: 'Sunrise', startOffsetMinutes: 15 },
};

const SUNRISE_MARGIN_MS = 15 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Without a sunrise, N.I.N.A. starts its next night at noon on the rig's clock. */
const POLAR_LIMIT_TIME_OF_DAY_MS = 11.5 * HOUR_MS;

function findTwilight({ site, now }: RigTime): Twilight | undefined {
  return site ? findDarkestTwilight(site, now) : TWILIGHTS[0];
}

/** N.I.N.A. would take a later time of day as already past, and skip the night. */
function getLatestEndTime({ site, now, utcOffsetMinutes }: RigTime): Date {
  const sunrise = site && findSunAscent(site, now, SUNRISE_ALTITUDE_DEG);
  if (sunrise) return new Date(sunrise.getTime() - SUNRISE_MARGIN_MS);
  const localTimeMs = now.getTime() + utcOffsetMinutes * MINUTE_MS;
  const remainingMs =
    (POLAR_LIMIT_TIME_OF_DAY_MS + DAY_MS - (localTimeMs % DAY_MS)) % DAY_MS;
  return new Date(now.getTime() + remainingMs);
}

function buildTimeProperties(provider: string, localTime = new Date(0)) {
  return {
    Hours: localTime.getUTCHours(),
    Minutes: localTime.getUTCMinutes(),
    Seconds: localTime.getUTCSeconds(),
    MinutesOffset: 0,
    SelectedProvider: {
      $type: qualifyType(`Utility.DateTimeProvider.${provider}Provider`),
    },
  };
}

function buildFixedTimeCondition(
  time: Date,
  { now, utcOffsetMinutes }: RigTime,
): Condition {
  const clockChangeMinutes = now.getTimezoneOffset() - time.getTimezoneOffset();
  const offsetMs = (utcOffsetMinutes + clockChangeMinutes) * MINUTE_MS;
  return {
    type: 'Conditions.TimeCondition',
    properties: buildTimeProperties(
      'Time',
      new Date(time.getTime() + offsetMs),
    ),
  };
}

/** Empty once it is dark. Until then the mount stays parked and the cover closed. */
export function buildDuskWait(rigTime: RigTime): Instruction[] {
  const { site, now } = rigTime;
  const twilight = findTwilight(rigTime);
  if (!twilight) return [];
  if (site && getSunAltitudeDeg(site, now) < twilight.sunAltitudeDeg) return [];
  const { dusk, startOffsetMinutes } = TIME_PROVIDERS[twilight.kind];
  return [
    {
      type: 'SequenceItem.Utility.WaitForTime',
      properties: {
        ...buildTimeProperties(dusk),
        MinutesOffset: startOffsetMinutes,
      },
    },
  ];
}

export function buildDawnCondition(rigTime: RigTime): Condition {
  const twilight = findTwilight(rigTime);
  if (twilight) {
    return {
      type: 'Conditions.TimeCondition',
      properties: buildTimeProperties(TIME_PROVIDERS[twilight.kind].dawn),
    };
  }
  return buildFixedTimeCondition(getLatestEndTime(rigTime), rigTime);
}

/** Empty for an end after this night, which the dawn limit precedes anyway. */
export function buildEndTimeConditions(
  endAt: string | null,
  rigTime: RigTime,
): Condition[] {
  if (endAt === null) return [];
  const endTime = new Date(endAt);
  return endTime < getLatestEndTime(rigTime)
    ? [buildFixedTimeCondition(endTime, rigTime)]
    : [];
}
