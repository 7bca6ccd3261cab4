import { StyleSheet, View } from 'react-native';

import { redLightColors } from '@/theme/tokens';

// The layers overlap the picture's edge, so that no unfiltered subpixel remains.
const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    pointerEvents: 'none',
  },
  desaturate: {
    backgroundColor: redLightColors.inset,
    mixBlendMode: 'saturation',
  },
  tint: {
    backgroundColor: redLightColors.pictureTint,
    mixBlendMode: 'multiply',
  },
});

/**
 * Turns the picture below it into dim red. Desaturating first keeps blue
 * nebulae visible. The parent needs `isolation: 'isolate'`.
 */
export const RedLightFilter = () => (
  <>
    <View style={[styles.layer, styles.desaturate]} />
    <View testID="red-light-filter" style={[styles.layer, styles.tint]} />
  </>
);
