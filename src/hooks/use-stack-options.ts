import { useIsRedLight } from '@/theme/use-colors';

/** Screens draw their own headers. The home indicator of iOS cannot be tinted, so red light hides it. */
export const useStackOptions = () => ({
  headerShown: false,
  autoHideHomeIndicator: useIsRedLight(),
});
