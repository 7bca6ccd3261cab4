import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColors } from '@/theme/use-colors';

import type { PlotSize } from './plot-scale';
import { PlotLayer } from './PlotLayer';

/** The width of the label column at the left of every plot. */
export const AXIS_LABEL_WIDTH_PT = 40;

const MAX_LABEL_FONT_SCALE = 1.15;

interface Props {
  height: number;
  /** Spread evenly from the top edge to the bottom edge. */
  axisLabels: string[];
  accessibilityLabel: string;
  children: (size: PlotSize) => ReactNode;
}

/** The y axis and the upper and lower bounds of a plot that fills the available width. */
export const PlotArea = ({
  height,
  axisLabels,
  accessibilityLabel,
  children,
}: Props) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width - AXIS_LABEL_WIDTH_PT)
      }
      className="flex-row"
      style={{ height }}
    >
      <View
        className="-my-1 justify-between"
        style={{ width: AXIS_LABEL_WIDTH_PT }}
      >
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="small"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className="text-[11px] leading-4"
          >
            {label}
          </Text>
        ))}
      </View>
      {width > 0 && (
        <View className="pointer-events-none flex-1">
          <PlotLayer size={{ width, height }}>
            <Path
              d={`M0 0H${width}M0 ${height}H${width}`}
              stroke={colors.borderStrong}
              strokeDasharray="2 4"
            />
          </PlotLayer>
          {children({ width, height })}
        </View>
      )}
    </View>
  );
};
