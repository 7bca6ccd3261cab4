import { View } from 'react-native';

import type { TimeSpan } from '@/astronomy/astronomy.types';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { clipSpans, isWithinSpan } from '@/astronomy/time-spans';
import { mergeClasses } from '@/theme/merge-classes';

import { getAxisExtent, getAxisX } from './night-axis';
import { NightAxis } from './NightAxis';
import { TwilightTimes } from './TwilightTimes';

interface Props {
  night: NightEphemeris;
  nowMs: number;
  /** When the rig captures, or will. */
  spans?: TimeSpan[];
  /** `spans` are filled up to this time, and wholly without it. */
  progressMs?: number;
  flipMs?: number | null;
}

export const NightBar = ({
  night,
  nowMs,
  spans = [],
  progressMs = Infinity,
  flipMs = null,
}: Props) => {
  const visibleFlipMs =
    flipMs !== null && isWithinSpan(flipMs, night.span) ? flipMs : null;

  const renderSpans = (endMs: number, className: string) =>
    clipSpans(spans, {
      startMs: night.span.startMs,
      endMs: Math.min(endMs, night.span.endMs),
    }).map((span, index) => {
      const { x, width } = getAxisExtent(night, span);
      return (
        <View
          key={index}
          className={mergeClasses(
            'absolute top-2.5 h-2 rounded-full',
            className,
          )}
          style={{ left: `${x}%`, width: `${width}%` }}
        />
      );
    });

  return (
    <View className="gap-1.5">
      <NightAxis night={night} className="h-7">
        {renderSpans(Infinity, 'bg-borderStrong')}
        {renderSpans(progressMs, 'bg-accent')}
        {visibleFlipMs !== null && (
          <View
            className="absolute top-2 -ml-1.5 h-3 w-3 rotate-45 border-2 border-inset bg-textMuted"
            style={{ left: `${getAxisX(night, visibleFlipMs)}%` }}
          />
        )}
        {isWithinSpan(nowMs, night.span) && (
          <View
            className="absolute inset-y-0 -ml-px w-0.5 bg-text"
            style={{ left: `${getAxisX(night, nowMs)}%` }}
          />
        )}
      </NightAxis>
      <TwilightTimes night={night} flipMs={visibleFlipMs} />
    </View>
  );
};
