import { Stack } from 'expo-router';

import { useLiveData } from '@/hooks/use-live-data';
import { usePushNotifications } from '@/hooks/use-push-notifications';

export const SignedInNavigator = () => {
  useLiveData();
  usePushNotifications();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
};
