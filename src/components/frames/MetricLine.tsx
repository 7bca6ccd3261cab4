import { memo } from 'react';
import { Circle, Line } from 'react-native-svg';

import { LinePlot } from '@/components/charts/LinePlot';
import {
  type AxisRange,
  getAxisFraction,
  getPlotY,
  type PlotSize,
} from '@/components/charts/plot-scale';
import { PlotLayer } from '@/components/charts/PlotLayer';
import type { TimelineMarker } from '@/helpers/frame-timeline';
import { useColors } from '@/theme/use-colors';

import type { ChartSample } from './chart-samples';

const AREA_OPACITY = 0.1;
const FLIP_DASHES = '3 3';

/** A row without a value breaks the line. Those at 0 and 1 give every chart the same time axis. */
const createRows = (segments: ChartSample[][]) => [
  ...segments.flatMap((segment, index) => [
    { x: index === 0 ? 0 : (segment[0]?.x ?? 0), value: null },
    ...segment.map(({ x, value }) => ({ x, value })),
  ]),
  { x: 1, value: null },
];

interface Props extends PlotSize {
  segments: ChartSample[][];
  markers: TimelineMarker[];
  timeAxis: AxisRange;
  range: AxisRange;
}

const UnmemoizedMetricLine = ({
  segments,
  markers,
  timeAxis,
  range,
  ...size
}: Props) => {
  const colors = useColors();
  const getCenter = ({ x, value }: ChartSample) => ({
    cx: x * size.width,
    cy: getPlotY(value, range, size),
  });
  const isolatedSamples = segments
    .filter((segment) => segment.length === 1)
    .flat();
  const flaggedSamples = segments.flat().filter((sample) => sample.isFlagged);

  return (
    <>
      <LinePlot
        {...size}
        data={createRows(segments)}
        xKey="x"
        series={[
          {
            yKey: 'value',
            color: colors.accent,
            strokeWidth: 1.5,
            area: true,
            areaFill: { fromOpacity: AREA_OPACITY, toOpacity: AREA_OPACITY },
          },
        ]}
        yDomain={[range.min, range.max]}
      />
      <PlotLayer size={size}>
        {markers.map(({ id, type, timeMs }) => {
          const x = getAxisFraction(timeMs, timeAxis) * size.width;
          return (
            <Line
              key={id}
              x1={x}
              x2={x}
              y2={size.height}
              stroke={colors.textMuted}
              strokeOpacity={0.45}
              strokeDasharray={
                type === 'meridianflip' ? FLIP_DASHES : undefined
              }
            />
          );
        })}
        {isolatedSamples.map((sample, index) => (
          <Circle
            key={index}
            {...getCenter(sample)}
            r={2}
            fill={colors.accent}
          />
        ))}
        {flaggedSamples.map((sample, index) => (
          <Circle
            key={index}
            {...getCenter(sample)}
            r={3}
            fill={colors.surface}
            stroke={colors.warning}
            strokeWidth={1.5}
          />
        ))}
      </PlotLayer>
    </>
  );
};

/** The parts of a chart that scrubbing does not change. */
export const MetricLine = memo(UnmemoizedMetricLine);
