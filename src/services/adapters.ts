import type { AxiosRequestConfig } from 'axios';

import type { StreamFetch } from './event-stream-reader.service';
import type { FileSharing } from './file-sharing.service';
import type { LocationProvider } from './location.service';
import type { NetworkMonitor } from './network.service';
import type { NotificationFeed } from './notification-feed.service';
import type { OrientationSensor } from './orientation.service';
import type { PushGateway } from './push-gateway.service';
import type { SecureStorage } from './secure-storage.service';

/** Everything that the app takes from its environment. An entry point passes it to createApp. */
export interface Adapters {
  /** The address of the hosted service, or null in a build without one. */
  hostedServerUrl: string | null;
  httpAdapter: AxiosRequestConfig['adapter'];
  fetchStream: StreamFetch;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  location: LocationProvider;
  orientation: OrientationSensor;
  fileSharing: FileSharing;
  createPushGateway: (feed: NotificationFeed) => PushGateway;
  openSystemSettings: () => void;
}
