import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ARCMIN_PER_DEGREE } from '@/astronomy/angles';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/helpers/formatting/format-number';
import type { FramingCamera } from '@/hooks/framing/use-framing-camera';

const MAX_WIDTH_PT = 120;
const LENGTHS_ARCMIN = [1200, 600, 300, 120, 60, 30, 15, 10, 5, 2];

interface Props {
  camera: FramingCamera;
}

export const ScaleBar = ({ camera: { view, scalePtPerDeg } }: Props) => {
  const maxLengthArcmin = (MAX_WIDTH_PT / scalePtPerDeg) * ARCMIN_PER_DEGREE;
  const lengthArcmin =
    LENGTHS_ARCMIN.find((arcmin) => arcmin <= maxLengthArcmin) ?? 1;
  const lengthDeg = lengthArcmin / ARCMIN_PER_DEGREE;
  const label =
    lengthDeg < 1
      ? formatQuantity(lengthArcmin, '′')
      : formatQuantity(lengthDeg, '°');
  const widthStyle = useAnimatedStyle(() => ({
    width: lengthDeg * view.get().scalePtPerDeg,
  }));

  return (
    <Animated.View
      accessible
      aria-label={`Scale: ${label}`}
      style={[{ pointerEvents: 'none' }, widthStyle]}
    >
      <Text variant="small" color="textMuted" className="-mb-1 text-center">
        {label}
      </Text>
      <View className="h-1.5 border-x border-b border-textMuted" />
    </Animated.View>
  );
};
