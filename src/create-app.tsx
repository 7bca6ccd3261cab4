import '../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/services/adapters';
import { createServices } from '@/services/create-services';
import { limitImageCache } from '@/services/image-cache.service';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

/** Builds the root component. An entry point calls this once, while the bundle loads. */
export const createApp = (adapters: Adapters) => {
  void SplashScreen.preventAutoHideAsync();
  limitImageCache();
  const services = createServices(adapters);

  const App = () => (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
  return App;
};
