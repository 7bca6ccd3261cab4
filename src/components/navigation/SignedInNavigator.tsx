import { Stack } from 'expo-router';

import { useLiveData } from '@/hooks/use-live-data';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { useStackOptions } from '@/hooks/use-stack-options';

export const SignedInNavigator = () => {
  const stackOptions = useStackOptions();
  useLiveData();
  usePushNotifications();

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
};
