import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';

import { Readings } from './Readings';

interface Props {
  dial?: ReactNode;
  /** Beside the dial, or in a row without one. */
  metrics: ComponentProps<typeof Metric>[];
  /** Content below a divider. */
  children?: ReactNode;
}

/** The card at the top of every device screen. */
export const ReadingsCard = ({ dial, metrics, children }: Props) => {
  const metricElements = metrics.map((metric) => (
    <Metric key={metric.label} {...metric} />
  ));

  return (
    <Readings>
      <Card className="gap-3">
        {dial ? (
          <View className="flex-row items-center gap-4">
            <View className="max-w-[136px] flex-1">{dial}</View>
            <View className="min-w-[128px] max-w-[65%] gap-3">
              {metricElements}
            </View>
          </View>
        ) : (
          <MetricRow>{metricElements}</MetricRow>
        )}
        {children && <Divider />}
        {children}
      </Card>
    </Readings>
  );
};
