import { View } from 'react-native';

import { getUtcOffsetMs } from '@/astronomy/local-time';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { listSampleTimes } from '@/astronomy/time-spans';
import { Text } from '@/components/Text';
import { formatTime } from '@/helpers/formatting/format-time';
import { HOUR_MS } from '@/helpers/time-units';

import { getAxisX } from './night-axis';

const MAX_LABEL_COUNT = 8;

/** Evenly spaced whole hours on the site's clock. */
const listLabelTimes = ({ span, site }: NightEphemeris) => {
  const offsetMs = getUtcOffsetMs(span.startMs, site.timeZone);
  const intervalMs =
    Math.ceil((span.endMs - span.startMs) / HOUR_MS / MAX_LABEL_COUNT) *
    HOUR_MS;
  return listSampleTimes(
    { startMs: span.startMs + offsetMs, endMs: span.endMs + offsetMs },
    intervalMs,
  )
    .slice(1, -1)
    .map((wallClockMs) => wallClockMs - offsetMs);
};

interface Props {
  night: NightEphemeris;
}

export const HourLabels = ({ night }: Props) => (
  <View aria-hidden className="h-4">
    {listLabelTimes(night).map((timeMs) => (
      <Text
        key={timeMs}
        variant="small"
        color="textMuted"
        isTabular
        className="absolute -ml-4 w-8 text-center"
        style={{ left: `${getAxisX(night, timeMs)}%` }}
      >
        {formatTime(timeMs, night.site.timeZone).split(':')[0]}
      </Text>
    ))}
  </View>
);
