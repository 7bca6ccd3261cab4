import { useMemo } from 'react';
import { View } from 'react-native';

import {
  computeAxisRange,
  getAxisFraction,
  getPlotY,
} from '@/components/charts/plot-scale';
import { PlotArea } from '@/components/charts/PlotArea';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/helpers/formatting/format-number';
import type { FrameTimeline, TimelinePoint } from '@/helpers/frame-timeline';

import { type ChartMetric, formatAxisValue } from './chart-metrics';
import { createChartSegments, type TimeAxis } from './chart-samples';
import { MetricLine } from './MetricLine';

const PLOT_HEIGHT_PT = 46;

interface Props extends FrameTimeline {
  metric: ChartMetric;
  timeAxis: TimeAxis;
  /** The frame whose value shows: the scrubbed one, else the latest. */
  activePoint: TimelinePoint;
  /** The time of the scrubbed frame; null while none is selected. */
  selectedTime: string | null;
}

export const MetricChart = ({
  metric,
  points,
  markers,
  timeAxis,
  activePoint,
  selectedTime,
}: Props) => {
  const line = useMemo(() => {
    const segments = createChartSegments(points, metric.key, timeAxis);
    const values = segments.flat().map((sample) => sample.value);
    if (values.length === 0) return null;
    return {
      segments,
      range: computeAxisRange(
        metric.startsAtZero ? [0, ...values] : values,
        metric.minAxisStep,
      ),
    };
  }, [points, metric, timeAxis]);

  const activeValue = activePoint[metric.key];
  const activeText = formatNumber(activeValue, metric.fractionDigits);
  const unitSuffix = activeValue === null ? '' : metric.unitSuffix;

  return (
    <View className="gap-2">
      <View
        accessible
        aria-label={`${metric.label}: ${activeText}${unitSuffix}`}
        className="flex-row items-baseline gap-2"
      >
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          className="flex-1"
        >
          {metric.label}
        </Text>
        <Text variant="small" color="textMuted" isTabular>
          {line ? selectedTime : 'Not reported'}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {activeText}
          <Text variant="caption" color="textMuted">
            {unitSuffix}
          </Text>
        </Text>
      </View>
      {line && (
        <PlotArea
          height={PLOT_HEIGHT_PT}
          axisLabels={[line.range.max, line.range.min].map(formatAxisValue)}
          accessibilityLabel={`${metric.label} chart of ${formatCount(points.length, 'frame')}`}
        >
          {(size) => {
            const left =
              getAxisFraction(activePoint.timeMs, timeAxis) * size.width;
            return (
              <>
                <MetricLine
                  {...size}
                  {...line}
                  markers={markers}
                  timeAxis={timeAxis}
                />
                {selectedTime !== null && (
                  <View
                    className="absolute inset-y-0 w-px bg-text"
                    style={{ left }}
                  />
                )}
                {activeValue !== null && (
                  <View
                    className="absolute -ml-[3px] -mt-[3px] h-[7px] w-[7px] rounded-full bg-text"
                    style={{
                      left,
                      top: getPlotY(activeValue, line.range, size),
                    }}
                  />
                )}
              </>
            );
          }}
        </PlotArea>
      )}
    </View>
  );
};
