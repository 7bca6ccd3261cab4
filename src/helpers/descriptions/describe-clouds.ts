import type { CloudHour } from '@/api/types.gen';
import type { TimeSpan } from '@/astronomy/astronomy.types';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { clipSpans } from '@/astronomy/time-spans';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { formatTime } from '@/helpers/formatting/format-time';
import { sumBy } from '@/helpers/sum-by';
import { HOUR_MS } from '@/helpers/time-units';

import { formatSpan } from './describe-night';

const MAX_CLEAR_COVER_PERCENT = 25;

export type CloudSpan = CloudHour & TimeSpan;

/** The `hours` that overlap `night`, oldest first. */
export const selectCloudSpans = (
  hours: CloudHour[],
  night: NightEphemeris,
): CloudSpan[] =>
  hours
    .map((hour) => ({
      ...hour,
      startMs: Date.parse(hour.at),
      endMs: Date.parse(hour.at) + HOUR_MS,
    }))
    .filter(
      ({ startMs, endMs }) =>
        endMs > night.span.startMs && startMs < night.span.endMs,
    );

const joinAdjacentSpans = (spans: TimeSpan[]) => {
  const joinedSpans: TimeSpan[] = [];
  for (const { startMs, endMs } of spans) {
    const previousSpan = joinedSpans.at(-1);
    if (previousSpan?.endMs === startMs) {
      previousSpan.endMs = endMs;
    } else {
      joinedSpans.push({ startMs, endMs });
    }
  }
  return joinedSpans;
};

/** The longest clear part of the darkness, as in "Clear until 04:00". `cloudSpans` is not empty. */
export const describeClouds = (
  cloudSpans: CloudSpan[],
  night: NightEphemeris,
) => {
  const clearSpans = joinAdjacentSpans(
    cloudSpans.filter(
      ({ cloudCoverPercent }) => cloudCoverPercent <= MAX_CLEAR_COVER_PERCENT,
    ),
  );
  const [longestSpan] = clipSpans(clearSpans, night.darkestSpan).sort(
    (first, second) =>
      second.endMs - second.startMs - (first.endMs - first.startMs),
  );
  const isMeasuredOnly = cloudSpans.every(({ source }) => source === 'rig');

  if (!longestSpan || isMeasuredOnly) {
    const averageCover = formatQuantity(
      sumBy(cloudSpans, ({ cloudCoverPercent }) => cloudCoverPercent) /
        cloudSpans.length,
      '%',
    );
    return `${averageCover} cover ${isMeasuredOnly ? 'so far' : 'on average'}`;
  }

  const startsClear = longestSpan.startMs === night.darkestSpan.startMs;
  const endsClear = longestSpan.endMs === night.darkestSpan.endMs;
  if (startsClear && endsClear) return 'Clear all night';
  if (startsClear)
    return `Clear until ${formatTime(longestSpan.endMs, night.site.timeZone)}`;
  if (endsClear)
    return `Clear from ${formatTime(longestSpan.startMs, night.site.timeZone)}`;
  return `Clear ${formatSpan(longestSpan, night)}`;
};
