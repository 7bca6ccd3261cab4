import { View } from 'react-native';

import { Text } from '@/components/Text';
import { mergeClasses } from '@/theme/merge-classes';

import type { AxisRange } from './plot-scale';
import { AXIS_LABEL_WIDTH_PT } from './PlotArea';

interface Props {
  range: AxisRange;
  formatLabel: (value: number) => string;
}

/** The x axis below a PlotArea: both limits and the midpoint. */
export const AxisLabels = ({ range: { min, max }, formatLabel }: Props) => (
  <View
    aria-hidden
    className={mergeClasses(
      'flex-row',
      max > min ? 'justify-between' : 'justify-center',
    )}
    style={{ marginLeft: AXIS_LABEL_WIDTH_PT }}
  >
    {[...new Set([min, (min + max) / 2, max])].map((value) => (
      <Text key={value} variant="small" color="textMuted" isTabular>
        {formatLabel(value)}
      </Text>
    ))}
  </View>
);
