import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';

import { useColors } from '@/theme/use-colors';

const UNMEASURED_PADDING = { left: 0, top: 0, horizontal: 0, vertical: 0 };

type PlotRow = Record<string, unknown>;
type LayoutHandler = NonNullable<LineChartProps<PlotRow>['onLayoutDebug']>;

const formatEmptyLabel = () => '';

/** The library pads its plot for axis labels and has no prop for that, so the padding is measured once. */
const usePlotPadding = () => {
  const [padding, setPadding] = useState(UNMEASURED_PADDING);

  const measurePadding = useCallback<LayoutHandler>(({ rects }) => {
    const outer = rects.find(({ kind }) => kind === 'outer');
    const plot = rects.find(({ kind }) => kind === 'plot');
    if (!outer || !plot) return;
    setPadding({
      left: plot.x,
      top: plot.y,
      horizontal: outer.width - plot.width,
      vertical: outer.height - plot.height,
    });
  }, []);

  return {
    padding,
    isMeasured: padding !== UNMEASURED_PADDING,
    measurePadding,
  };
};

/** A line chart without axes or background, whose plot covers exactly `width` × `height` of its parent. */
export const LinePlot = <Row extends PlotRow>({
  width,
  height,
  ...chartProps
}: LineChartProps<Row>) => {
  const colors = useColors();
  const { padding, isMeasured, measurePadding } = usePlotPadding();

  return (
    <View
      className="absolute"
      style={{
        left: -padding.left,
        top: -padding.top,
        opacity: isMeasured ? 1 : 0,
      }}
    >
      <LineChart
        width={width + padding.horizontal}
        height={height + padding.vertical}
        theme={{
          background: colors.transparent,
          plotBackground: colors.transparent,
        }}
        legend={false}
        showDots={false}
        activeDot={false}
        showHorizontalGridLines={false}
        labelStrategy="hide"
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
        onLayoutDebug={isMeasured ? undefined : measurePadding}
        {...chartProps}
      />
    </View>
  );
};
