import { useIsRedLight } from '@/theme/use-colors';

/** Screens draw their own headers. The home indicator of iOS cannot be tinted, so red light hides it. */
export const useStackOptions = () => ({
  headerShown: false,
  // From iOS 26 the back swipe otherwise starts anywhere, also on a chart, a picture or the sky map.
  fullScreenGestureEnabled: false,
  autoHideHomeIndicator: useIsRedLight(),
});
