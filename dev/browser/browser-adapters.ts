import type { Adapters } from '@/services/adapters';
import type { FileSharing } from '@/services/file-sharing.service';
import type { LocationProvider } from '@/services/location.service';
import type { NetworkMonitor } from '@/services/network.service';
import type { SecureStorage } from '@/services/secure-storage.service';
import { showToast } from '@/stores/toast.store';

import { getDevServerUrl } from '../dev-server-url';
import { createFakePushGateway } from '../stand-ins/fake-push-gateway';
import { browserOrientation } from './browser-orientation';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: NetworkMonitor = {
  addChangeListener: (listener) => {
    const subscription = new AbortController();
    window.addEventListener('online', listener, {
      signal: subscription.signal,
    });
    window.addEventListener('offline', listener, {
      signal: subscription.signal,
    });
    return () => subscription.abort();
  },
};

const location: LocationProvider = {
  getPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            lat: coords.latitude,
            lon: coords.longitude,
            elevationM: coords.altitude,
          }),
        (error) =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
      );
    }),
};

const fileSharing: FileSharing = {
  shareFile: async ({ url, headers, fileName }) => {
    const response = await fetch(url, { headers });
    if (!response.ok)
      throw new Error(`GET ${url} returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // The browser owns its downloads.
  deleteDownloads: () => undefined,
};

export const pushGateway = createFakePushGateway();

// End-to-end tests set this key to the address of their own server, or to '' for a build without one.
const hostedServerUrl =
  localStorage.getItem('hosted-server-url') ??
  getDevServerUrl(window.location.hostname);

export const browserAdapters: Adapters = {
  hostedServerUrl: hostedServerUrl || null,
  httpAdapter: 'xhr',
  fetchStream: (url, options) => fetch(url, options),
  secureStorage,
  network,
  location,
  orientation: browserOrientation,
  fileSharing,
  createPushGateway: pushGateway.createGateway,
  openSystemSettings: () =>
    showToast('On a phone, this opens the system settings.', 'info'),
};
