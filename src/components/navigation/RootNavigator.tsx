import { Stack, ThemeProvider } from 'expo-router';

import { useStackOptions } from '@/hooks/use-stack-options';
import { useSessionStore } from '@/stores/session.store';
import { createNavigationTheme } from '@/theme/library-themes';
import { useColors } from '@/theme/use-colors';

export const RootNavigator = () => {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const colors = useColors();
  const stackOptions = useStackOptions();

  return (
    <ThemeProvider value={createNavigationTheme(colors)}>
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
};
