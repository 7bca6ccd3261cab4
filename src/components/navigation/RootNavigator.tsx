import { Stack } from 'expo-router';

import { useSessionStore } from '@/stores/session.store';

export const RootNavigator = () => {
  const isSignedIn = useSessionStore((state) => state.session !== null);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
};
