import {
  findNextSunrise,
  getSunAltitudeDeg,
  getSunPosition,
  type Site,
} from '../../sky/coordinates.ts';
import { SUNRISE_ALTITUDE_DEG } from '../../sky/slew-limits.ts';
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
 * Darkest first, with the names of N.I.N.A.'s time providers. Cooling, centering and focusing fill
 * the last of the twilight, but never start before sunset: until then N.I.N.A. counts dawn as past.
 */
const TWILIGHTS = [
  { sunAltitudeDeg: -18, dusk: 'Dusk', dawn: 'Dawn', startOffsetMinutes: -15 },
  {
    sunAltitudeDeg: -12,
    dusk: 'NauticalDusk',
    dawn: 'NauticalDawn',
    startOffsetMinutes: -15,
  },
  {
    sunAltitudeDeg: -6,
    dusk: 'CivilDusk',
    dawn: 'CivilDawn',
    startOffsetMinutes: 0,
  },
  {
    sunAltitudeDeg: SUNRISE_ALTITUDE_DEG,
    dusk: 'Sunset',
    dawn: 'Sunrise',
    startOffsetMinutes: 15,
  },
];

/** N.I.N.A. may find no twilight that the sun only just reaches, and would then skip the night. */
const TWILIGHT_MARGIN_DEG = 0.75;

const SUNRISE_MARGIN_MS = 15 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Without a sunrise, N.I.N.A. starts its next night at noon on the rig's clock. */
const POLAR_LIMIT_TIME_OF_DAY_MS = 11.5 * HOUR_MS;

/** The darkest twilight that both begins and ends at this site and season. */
function findTwilight({ site, now }: RigTime) {
  if (!site) return TWILIGHTS[0];
  const { decDeg } = getSunPosition(now);
  const minAltitudeDeg = Math.abs(site.lat + decDeg) - 90;
  const maxAltitudeDeg = 90 - Math.abs(site.lat - decDeg);
  return TWILIGHTS.find(
    ({ sunAltitudeDeg }) =>
      minAltitudeDeg < sunAltitudeDeg - TWILIGHT_MARGIN_DEG &&
      maxAltitudeDeg > sunAltitudeDeg + TWILIGHT_MARGIN_DEG,
  );
}

/** N.I.N.A. would take a later time of day as already past, and skip the night. */
function getLatestEndTime({ site, now, utcOffsetMinutes }: RigTime): Date {
  const sunrise = site && findNextSunrise(site, now);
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
  return [
    {
      type: 'SequenceItem.Utility.WaitForTime',
      properties: {
        ...buildTimeProperties(twilight.dusk),
        MinutesOffset: twilight.startOffsetMinutes,
      },
    },
  ];
}

export function buildDawnCondition(rigTime: RigTime): Condition {
  const twilight = findTwilight(rigTime);
  if (twilight) {
    return {
      type: 'Conditions.TimeCondition',
      properties: buildTimeProperties(twilight.dawn),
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
