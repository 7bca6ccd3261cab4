import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { AccessibilityLayer } from '@/components/AccessibilityLayer';
import { Toast } from '@/components/Toast';
import type { Services } from '@/services/create-services';
import { ServicesContext } from '@/services/services-context';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { fontAssets } from '@/theme/fonts';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Renders nothing until the stored state has loaded, so that red light applies to the first frame. */
export const AppProviders = ({ services, children }: Props) => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      services.restoreStateOnce(),
      loadAsync(fontAssets),
    ]).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <AppThemeProvider>
              <AccessibilityLayer>{children}</AccessibilityLayer>
              <Toast />
            </AppThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
