import type { TimeSpan } from '@/astronomy/astronomy.types';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { sumDurationsSec } from '@/astronomy/time-spans';
import type { Visibility } from '@/astronomy/visibility';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { formatPercent, joinDetails } from '@/helpers/formatting/format-number';
import { formatTime, formatTimeRange } from '@/helpers/formatting/format-time';

/** "20:08 – 05:57", on the site's clock. */
export const formatSpan = (
  { startMs, endMs }: TimeSpan,
  { site }: NightEphemeris,
) => formatTimeRange(startMs, endMs, site.timeZone);

const isAlwaysDark = ({ hasDarkness, duskMs, dawnMs }: NightEphemeris) =>
  hasDarkness && duskMs === null && dawnMs === null;

/** "Dark 20:08 – 05:57 · Moon 42 %". */
export const summarizeNight = (night: NightEphemeris) => {
  const hours = isAlwaysDark(night)
    ? 'all day'
    : formatSpan(night.darkestSpan, night);
  return joinDetails(
    `${night.hasDarkness ? 'Dark' : 'Darkest'} ${hours}`,
    `Moon ${formatPercent(night.moon.illumination)}`,
  );
};

/** "sets at 22:04", "rises at 23:10 and sets at 02:30" or "stays up". */
export const describeMoonCourse = ({ moon, site }: NightEphemeris) => {
  const events = [
    { verb: 'rises', timeMs: moon.riseMs },
    { verb: 'sets', timeMs: moon.setMs },
  ]
    .flatMap(({ verb, timeMs }) => (timeMs === null ? [] : { verb, timeMs }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(
      ({ verb, timeMs }) => `${verb} at ${formatTime(timeMs, site.timeZone)}`,
    );

  if (events.length > 0) return events.join(' and ');
  return moon.upSpans.length > 0 ? 'stays up' : 'stays down';
};

/** One plain sentence: "You have 9 h 49 min of darkness, and the moon sets at 22:04." */
export const describeNight = (night: NightEphemeris) => {
  const duration = formatDuration(sumDurationsSec([night.darkestSpan]));
  const hours = formatSpan(night.darkestSpan, night);

  switch (night.kind) {
    case 'regular':
      return `You have ${duration} of darkness, and the moon ${describeMoonCourse(night)}.`;
    case 'noDarkness':
      return `The sky does not get fully dark; the darkest hours are ${hours}.`;
    case 'midnightSun':
      return `The sun does not set; it is lowest ${hours}.`;
    case 'polarNight':
      return night.hasDarkness
        ? `The sun does not rise, and you have ${duration} of darkness.`
        : 'The sun does not rise, but twilight lasts all day.';
  }
};

/** "Observable 20:08 – 05:57". */
export const summarizeVisibility = (
  { kind, darkSpans }: Visibility,
  night: NightEphemeris,
) => {
  const hours = darkSpans.map((span) => formatSpan(span, night)).join(', ');
  return {
    observable: `Observable ${hours}`,
    twilightOnly: `Best ${hours}`,
    belowHorizon: 'Below your horizon',
    neverRises: 'Never rises here',
  }[kind];
};
