import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/actions/site';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AxisLabels } from '@/components/charts/AxisLabels';
import { IconButton } from '@/components/IconButton';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';
import { formatTime } from '@/helpers/formatting/format-time';
import {
  type FrameTimeline,
  selectFilterPoints,
} from '@/helpers/frame-timeline';
import { openFrame } from '@/helpers/navigation/frame-routes';

import type { ChartMetric } from './chart-metrics';
import { createTimeAxis } from './chart-samples';
import { ChartLegend } from './ChartLegend';
import { ChartScrubber } from './ChartScrubber';
import { MetricChart } from './MetricChart';

const createChartModel = (timeline: FrameTimeline, filter: string | null) => {
  const points = selectFilterPoints(timeline.points, filter);
  const timeAxis = createTimeAxis(points);
  const markers = timeline.markers.filter(
    ({ timeMs }) => timeMs >= timeAxis.min && timeMs <= timeAxis.max,
  );
  return { points, timeAxis, markers };
};

interface Props {
  timeline: FrameTimeline;
  metrics: ChartMetric[];
  filter?: string | null;
}

/** One chart per metric, on a shared time axis and with a shared selection. Renders nothing without frames. */
export const FrameCharts = ({ timeline, metrics, filter = null }: Props) => {
  const timeZone = useTimeZone();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const model = useMemo(
    () => createChartModel(timeline, filter),
    [timeline, filter],
  );
  const { points, markers, timeAxis } = model;
  const selectedPoint = points.find((point) => point.id === selectedId);
  const activePoint = selectedPoint ?? points.at(-1);
  if (!activePoint) return null;

  const selectedTime = selectedPoint
    ? formatTime(selectedPoint.timeMs, timeZone)
    : null;

  return (
    <Card className="pb-0 pt-3.5">
      <View className="mb-2.5 gap-4">
        {metrics.map((metric) => (
          <MetricChart
            key={metric.key}
            {...model}
            metric={metric}
            activePoint={activePoint}
            selectedTime={selectedTime}
          />
        ))}
        <ChartScrubber
          points={points}
          timeAxis={timeAxis}
          activePoint={activePoint}
          onSelect={setSelectedId}
        />
      </View>
      <AxisLabels
        range={timeAxis}
        formatLabel={(timeMs) => formatTime(timeMs, timeZone)}
      />
      <View className="min-h-11 flex-row items-center justify-between">
        {selectedPoint ? (
          <>
            <Button
              label={`Open ${formatFrameName(selectedPoint).toLowerCase()}`}
              variant="link"
              onPress={() => openFrame(selectedPoint.id, filter)}
              className="px-0"
            />
            <IconButton
              icon="close"
              iconSize={18}
              accessibilityLabel="Show the latest frame"
              onPress={() => setSelectedId(null)}
              className="-mr-3"
            />
          </>
        ) : (
          <ChartLegend points={points} markers={markers} />
        )}
      </View>
    </Card>
  );
};
