import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Metric } from './Metric';

interface Props {
  metrics: ComponentProps<typeof Metric>[];
}

/** Metrics in three columns. Pad its parent, against which Yoga resolves the columns' minimum width. */
export const MetricGrid = ({ metrics }: Props) => (
  <View className="-mr-3 flex-row flex-wrap gap-y-3">
    {metrics.map((metric) => (
      <Metric key={metric.label} {...metric} className="min-w-[33.3%] pr-1" />
    ))}
  </View>
);
