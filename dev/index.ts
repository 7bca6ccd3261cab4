import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/create-app';
import { nativeAdapters } from '@/services/native-adapters';

import { getDevServerUrl } from './dev-server-url';

// The phone reaches the dev server on the host that serves it the bundle.
const { hostname } = new URL(
  `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`,
);

registerRootComponent(
  createApp({ ...nativeAdapters, hostedServerUrl: getDevServerUrl(hostname) }),
);
