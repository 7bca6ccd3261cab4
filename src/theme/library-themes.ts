import { DarkTheme, type Theme } from 'expo-router';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';

import { fontFamilies, type Palette } from './tokens';

/** Sets every Material colour, because one left at its default leaks grey in red light. */
export const createPaperTheme = (colors: Palette): MD3Theme => ({
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.background,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.text,
    secondary: colors.accent,
    onSecondary: colors.background,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    tertiary: colors.warning,
    onTertiary: colors.background,
    tertiaryContainer: colors.surfaceRaised,
    onTertiaryContainer: colors.text,
    error: colors.error,
    onError: colors.background,
    errorContainer: colors.destructive,
    onErrorContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.surface,
    onSurfaceDisabled: colors.borderStrong,
    inverseSurface: colors.surfaceRaised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    shadow: colors.transparent,
    scrim: colors.backdrop,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  },
});

export const createNavigationTheme = (colors: Palette): Theme => ({
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.warning,
  },
});
