import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { isWithinSpan } from '@/astronomy/time-spans';
import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

import { AXIS_SIZE, getAxisExtent, getAxisX } from './night-axis';

const TWILIGHT_BAND_OPACITY = 0.2;

/** The time before and after each stage of twilight. The bands overlap, so the sky brightens outwards. */
const listTwilightBands = ({ span, sunBelowSpans }: NightEphemeris) =>
  sunBelowSpans.flatMap((belowSpan) =>
    belowSpan
      ? [
          { startMs: span.startMs, endMs: belowSpan.startMs },
          { startMs: belowSpan.endMs, endMs: span.endMs },
        ]
      : [span],
  );

interface Props extends ViewProps {
  night: NightEphemeris;
  /** Draws the "now" line when it falls within the night. */
  nowMs?: number;
  /** SVG shapes, in the coordinates of night-axis.ts. */
  plot?: ReactNode;
}

/** The background of every plot over a night: sunset to sunrise, with twilight shading. */
export const NightAxis = ({
  night,
  nowMs,
  plot,
  className,
  children,
  ...viewProps
}: Props) => {
  const colors = useColors();

  return (
    <View
      className={mergeClasses('overflow-hidden rounded-lg bg-inset', className)}
      {...viewProps}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${AXIS_SIZE} ${AXIS_SIZE}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {listTwilightBands(night).map((band, index) => (
          <Rect
            key={index}
            {...getAxisExtent(night, band)}
            height={AXIS_SIZE}
            fill={colors.twilight}
            fillOpacity={TWILIGHT_BAND_OPACITY}
          />
        ))}
        {plot}
        {nowMs !== undefined && isWithinSpan(nowMs, night.span) && (
          <Line
            x1={getAxisX(night, nowMs)}
            x2={getAxisX(night, nowMs)}
            y1={0}
            y2={AXIS_SIZE}
            stroke={colors.accent}
            strokeDasharray="3 3"
            vectorEffect="non-scaling-stroke"
          />
        )}
      </Svg>
      {children}
    </View>
  );
};
