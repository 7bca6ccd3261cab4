import { View } from 'react-native';

import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { Text } from '@/components/Text';
import { formatTime } from '@/helpers/formatting/format-time';
import { mergeClasses } from '@/theme/merge-classes';

const listEvents = (night: NightEphemeris, flipMs: number | null) =>
  [
    { label: 'Sunset', timeMs: night.sunsetMs },
    night.hasDarkness
      ? { label: 'Dark', timeMs: night.duskMs }
      : { label: 'Darkest', timeMs: night.darkestSpan.startMs },
    { label: 'Flip', timeMs: flipMs },
    night.hasDarkness
      ? { label: 'Dawn', timeMs: night.dawnMs }
      : { label: 'Until', timeMs: night.darkestSpan.endMs },
    { label: 'Sunrise', timeMs: night.sunriseMs },
  ]
    .flatMap(({ label, timeMs }) => (timeMs === null ? [] : { label, timeMs }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ label, timeMs }) => ({
      label,
      time: formatTime(timeMs, night.site.timeZone),
    }));

interface Props {
  night: NightEphemeris;
  flipMs: number | null;
}

export const TwilightTimes = ({ night, flipMs }: Props) => (
  <View className="flex-row flex-wrap justify-between gap-x-1.5">
    {listEvents(night, flipMs).map(({ label, time }, index, events) => (
      <View
        key={label}
        accessible
        aria-label={`${label}: ${time}`}
        className={mergeClasses(index === events.length - 1 && 'items-end')}
      >
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        <Text variant="smallStrong" isTabular>
          {time}
        </Text>
      </View>
    ))}
  </View>
);
