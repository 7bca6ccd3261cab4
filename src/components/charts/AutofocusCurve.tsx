import { View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import type { FocusPoint } from '@/api/types.gen';
import { formatCount, formatNumber } from '@/helpers/formatting/format-number';
import { useColors } from '@/theme/use-colors';

import { AxisLabels } from './AxisLabels';
import { LinePlot } from './LinePlot';
import { computeAxisRange, getAxisFraction, getPlotY } from './plot-scale';
import { PlotArea } from './PlotArea';
import { PlotLayer } from './PlotLayer';

const PLOT_HEIGHT_PT = 116;
const MIN_HFR_STEP = 1;

interface Props {
  points: FocusPoint[];
  /** The best focus; null while the run is in progress or after it failed. */
  result: FocusPoint | null;
}

/** HFR by focuser position. Renders nothing without points. */
export const AutofocusCurve = ({ points, result }: Props) => {
  const colors = useColors();
  if (points.length === 0) return null;

  const sortedPoints = [...points].sort(
    (first, second) => first.position - second.position,
  );
  const positions = points.map((point) => point.position);
  const positionRange = {
    min: Math.min(...positions),
    max: Math.max(...positions),
  };
  const hfrRange = computeAxisRange(
    [0, ...points.map((point) => point.hfr)],
    MIN_HFR_STEP,
  );
  const rows = sortedPoints.map(({ position, hfr }) => ({
    x: getAxisFraction(position, positionRange),
    hfr,
  }));

  return (
    <View className="gap-2">
      <PlotArea
        height={PLOT_HEIGHT_PT}
        axisLabels={[
          `${formatNumber(hfrRange.max)} px`,
          formatNumber(hfrRange.min),
        ]}
        accessibilityLabel={`Autofocus curve with ${formatCount(points.length, 'point')}`}
      >
        {(size) => {
          const resultX = result
            ? getAxisFraction(result.position, positionRange) * size.width
            : 0;
          return (
            <>
              <LinePlot
                {...size}
                data={rows}
                xKey="x"
                curve="monotone"
                series={[{ yKey: 'hfr', color: colors.accent, strokeWidth: 2 }]}
                yDomain={[hfrRange.min, hfrRange.max]}
              />
              <PlotLayer size={size}>
                {rows.map(({ x, hfr }, index) => (
                  <Circle
                    key={index}
                    cx={x * size.width}
                    cy={getPlotY(hfr, hfrRange, size)}
                    r={3.5}
                    fill={colors.surface}
                    stroke={colors.accent}
                    strokeWidth={1.5}
                  />
                ))}
                {result && (
                  <>
                    <Line
                      x1={resultX}
                      x2={resultX}
                      y2={size.height}
                      stroke={colors.text}
                      strokeDasharray="3 3"
                    />
                    <Circle
                      cx={resultX}
                      cy={getPlotY(result.hfr, hfrRange, size)}
                      r={4.5}
                      fill={colors.text}
                    />
                  </>
                )}
              </PlotLayer>
            </>
          );
        }}
      </PlotArea>
      <AxisLabels range={positionRange} formatLabel={formatNumber} />
    </View>
  );
};
