import { View } from 'react-native';

import { UNKNOWN_VALUE } from '@/helpers/formatting/format-number';
import type { ColorToken } from '@/theme/tokens';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Small text after the value, such as "px" or "/ 110"; hidden while the value is unknown. */
  unit?: string;
  color?: ColorToken;
  className?: string;
}

export const Metric = ({ label, value, unit, color, className }: Props) => {
  const unitSuffix = unit && value !== UNKNOWN_VALUE ? ` ${unit}` : '';

  return (
    <View
      accessible
      aria-label={`${label}: ${value}${unitSuffix}`}
      className={className}
    >
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="metric" color={color} isTabular>
        {value}
        <Text variant="small" color="textMuted" className="leading-[27px]">
          {unitSuffix}
        </Text>
      </Text>
    </View>
  );
};
