import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/theme/tokens';

const CLOSE_DISTANCE_PT = 90;
const CLOSE_VELOCITY_PT_PER_SEC = 800;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** Slides a sheet in on mount, and out before `onClose` after a drag or `startClosing`. */
export const useSheetAnimation = (onClose: () => void) => {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const [isClosing, setIsClosing] = useState(false);
  const startClosing = useCallback(() => setIsClosing(true), []);

  // A sheet that its owner keeps open slides back in.
  const finishClosing = useEffectEvent(() => {
    onClose();
    setIsClosing(false);
  });

  useEffect(() => {
    offsetY.set(withTiming(isClosing ? windowHeight : 0, TIMING));
    if (!isClosing) return undefined;
    const timer = setTimeout(() => finishClosing(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, offsetY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (
        translationY > CLOSE_DISTANCE_PT ||
        velocityY > CLOSE_VELOCITY_PT_PER_SEC
      ) {
        scheduleOnRN(startClosing);
      } else {
        offsetY.set(withTiming(0, TIMING));
      }
    });

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offsetY.get() / windowHeight,
  }));

  return { dragGesture, panelStyle, backdropStyle, startClosing };
};
