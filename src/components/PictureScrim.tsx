import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface Props {
  /** The colour at the picture's bottom edge. */
  color?: ColorToken;
  className?: string;
}

/** Fades the lower part of a picture, so that text on it stays readable. */
export const PictureScrim = ({ color = 'inset', className }: Props) => {
  const colors = useColors();

  return (
    <View
      className={mergeClasses(
        'pointer-events-none absolute inset-x-0 bottom-0 h-1/2',
        className,
      )}
    >
      <LinearGradient
        colors={[colors.transparent, colors[color]]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};
