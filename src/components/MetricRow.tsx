import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

/** Spreads metrics over the width, and wraps them on a narrow screen. */
export const MetricRow = ({ className, ...viewProps }: ViewProps) => (
  <View
    className={mergeClasses(
      'flex-row flex-wrap justify-between gap-x-3 gap-y-2',
      className,
    )}
    {...viewProps}
  />
);
