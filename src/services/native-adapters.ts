import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';

import type { Adapters } from './adapters';
import { nativeFileSharing } from './file-sharing.service';
import { nativeLocation } from './location.service';
import { nativeNetwork } from './network.service';
import { nativeOrientation } from './orientation.service';
import { createLocalPushGateway } from './push-gateway.service';
import { nativeSecureStorage } from './secure-storage.service';

export const nativeAdapters: Adapters = {
  hostedServerUrl: process.env.EXPO_PUBLIC_HOSTED_URL || null,
  httpAdapter: 'xhr',
  fetchStream: fetch,
  secureStorage: nativeSecureStorage,
  network: nativeNetwork,
  location: nativeLocation,
  orientation: nativeOrientation,
  fileSharing: nativeFileSharing,
  createPushGateway: createLocalPushGateway,
  openSystemSettings: () => void Linking.openSettings(),
};
