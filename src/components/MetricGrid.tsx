import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Metric } from './Metric';

interface Props {
  metrics: ComponentProps<typeof Metric>[];
  className?: string;
}

/** Metrics in three columns. */
export const MetricGrid = ({ metrics, className }: Props) => (
  <View className={mergeClasses('-mr-3 flex-row flex-wrap gap-y-3', className)}>
    {metrics.map((metric) => (
      <Metric key={metric.label} {...metric} className="min-w-[33.3%] pr-1" />
    ))}
  </View>
);
