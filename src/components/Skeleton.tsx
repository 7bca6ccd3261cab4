import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from '@/theme/merge-classes';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;
const MAX_OPACITY = 0.9;
const REPEAT_INDEFINITELY = -1;

/** A pulsing block; give it the size of the content that it stands for. */
export const Skeleton = ({ className, ...viewProps }: ViewProps) => {
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        REPEAT_INDEFINITELY,
        true,
      ),
    );
  }, [opacity]);

  return (
    <View
      className={mergeClasses('overflow-hidden rounded-card', className)}
      {...viewProps}
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-surfaceRaised" />
      </Animated.View>
    </View>
  );
};
