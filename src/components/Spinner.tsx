import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** That of Paper's arc. */
const STROKE_WIDTH_FRACTION = 0.1;

interface Props {
  size?: number;
  color?: ColorToken;
}

export const Spinner = ({ size = 18, color = 'accent' }: Props) => {
  const colors = useColors();

  return (
    <View className="self-center">
      {/* The track keeps the shape legible while the arc is at its shortest. */}
      <View
        className="absolute inset-0 rounded-full opacity-25"
        style={{
          borderWidth: size * STROKE_WIDTH_FRACTION,
          borderColor: colors[color],
        }}
      />
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
};
