import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@/astronomy/angles';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatPercent } from '@/helpers/formatting/format-number';
import { useColors } from '@/theme/use-colors';

import { Dial, getDialPoint } from './Dial';

const DISC_RADIUS = 64;
const ARC_RADIUS = 53;
const ARC_SWEEP_DEG = 260;
const ARC_LENGTH = ARC_RADIUS * ARC_SWEEP_DEG * RADIANS_PER_DEGREE;
const ARC_START = getDialPoint(ARC_SWEEP_DEG / 2, ARC_RADIUS);
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${-ARC_START.x} ${ARC_START.y}`,
  fill: 'none',
  strokeWidth: 6,
  strokeLinecap: 'round',
} as const;

interface Props {
  label: string;
  icon: IconName;
  isOn: boolean;
  /** From 0 to 1. */
  level: number | null;
}

/** A gauge for the power of a cooler or a light. */
export const LevelDial = ({ label, icon, isOn, level }: Props) => {
  const colors = useColors();
  const filledLength = isOn ? (level ?? 0) * ARC_LENGTH : 0;
  const levelText = isOn ? formatPercent(level) : 'Off';

  return (
    <View accessible aria-label={`${label}: ${levelText}`}>
      <Dial radius={DISC_RADIUS}>
        <Path {...ARC_PROPS} stroke={colors.border} />
        {filledLength > 0 && (
          <Path
            {...ARC_PROPS}
            stroke={colors.accent}
            strokeDasharray={[filledLength, ARC_LENGTH]}
          />
        )}
      </Dial>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} size={20} color={isOn ? 'accent' : 'textMuted'} />
        <Text variant="heading" isTabular>
          {levelText}
        </Text>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      </View>
    </View>
  );
};
