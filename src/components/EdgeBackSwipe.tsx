import { Stack } from 'expo-router';

/** Keeps a pan gesture off the screen's left edge, where the back swipe starts. */
export const BACK_SWIPE_HIT_SLOP = { left: -16 };

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Limits the back swipe to the edge of a screen whose content is dragged. From iOS 26 it otherwise starts anywhere. */
export const EdgeBackSwipe = () => <Stack.Screen options={SCREEN_OPTIONS} />;
