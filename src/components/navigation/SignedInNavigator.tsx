import { Stack } from 'expo-router';

import { useLiveData } from '@/hooks/use-live-data';

export const SignedInNavigator = () => {
  useLiveData();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
};
