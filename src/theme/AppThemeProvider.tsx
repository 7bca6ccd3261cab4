import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './library-themes';
import type { Palette } from './tokens';
import { useColors, useIsRedLight } from './use-colors';

const createColorVariables = (colors: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [
        `--color-${token}`,
        color,
      ]),
    ),
  );

interface Props {
  children: ReactNode;
}

/** Applies the active palette to NativeWind, Paper and the system bars. */
export const AppThemeProvider = ({ children }: Props) => {
  const colors = useColors();
  const isRedLight = useIsRedLight();
  const themes = useMemo(
    () => ({
      variables: createColorVariables(colors),
      paper: createPaperTheme(colors),
    }),
    [colors],
  );

  return (
    <View className="flex-1 bg-background" style={themes.variables}>
      {/* System bars cannot be tinted, so red light hides them. */}
      <StatusBar style="light" hidden={isRedLight} />
      <NavigationBar hidden={isRedLight} />
      <PaperProvider theme={themes.paper}>{children}</PaperProvider>
    </View>
  );
};
