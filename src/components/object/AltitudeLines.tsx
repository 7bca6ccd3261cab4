import {
  type ComponentProps,
  memo,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { ZENITH_ALT_DEG } from '@/astronomy/angles';
import type { CurveSample } from '@/astronomy/visibility';
import { useColors } from '@/theme/use-colors';

export const GRID_ALTITUDES_DEG = [30, 60];

const AREA_OPACITY = 0.12;
const UNMEASURED_PADDING = { left: 0, top: 0, horizontal: 0, vertical: 0 };

type LayoutHandler = NonNullable<
  ComponentProps<typeof LineChart>['onLayoutDebug']
>;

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

interface Props {
  curve: CurveSample[];
  width: number;
  height: number;
  /** Called with the sample under the finger, and with undefined on release. */
  onSelect: (sample: CurveSample | undefined) => void;
}

const AltitudeLineChart = ({ curve, width, height, onSelect }: Props) => {
  const colors = useColors();
  const { padding, isMeasured, measurePadding } = usePlotPadding();
  const data = useMemo(
    () => curve.map((sample) => ({ ...sample, time: new Date(sample.timeMs) })),
    [curve],
  );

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
        data={data}
        xKey="time"
        series={[
          {
            yKey: 'horizonAltDeg',
            label: 'Horizon',
            color: colors.textMuted,
            strokeWidth: 1,
            strokeDasharray: [4, 4],
          },
          {
            yKey: 'altDeg',
            label: 'Altitude',
            color: colors.curve,
            strokeWidth: 2.5,
            area: true,
            areaFill: { fromOpacity: AREA_OPACITY, toOpacity: AREA_OPACITY },
          },
        ]}
        width={width + padding.horizontal}
        height={height + padding.vertical}
        yDomain={[0, ZENITH_ALT_DEG]}
        referenceLines={GRID_ALTITUDES_DEG.map((y) => ({
          y,
          color: colors.border,
          opacity: 1,
        }))}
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
        crosshair={{ color: colors.text }}
        interaction={{
          mode: 'scrub',
          selectionPersistence: 'whileActive',
          onSelect: ({ index }) => onSelect(curve[index]),
          onGestureEnd: () => onSelect(undefined),
        }}
        onLayoutDebug={isMeasured ? undefined : measurePadding}
      />
    </View>
  );
};

/** The altitude and horizon lines, in a plot that covers exactly `width` × `height`. */
export const AltitudeLines = memo(AltitudeLineChart);
