import type { Adapters } from '@/services/adapters';
import { SESSION_STORAGE_KEY } from '@/services/session.service';
import type { Session } from '@/stores/session.store';

import type { StandInApi } from '../stand-ins/api/stand-in-api';
import { createFakeOrientationSensor } from '../stand-ins/fake-orientation-sensor';
import { createFakePushGateway } from '../stand-ins/fake-push-gateway';
import { createMemoryStorage } from '../stand-ins/memory-storage';

/** Adapters that reach only the stand-in API, with `session` already stored. */
export const createTestAdapters = (
  api: StandInApi,
  session: Session | null,
): Adapters => ({
  hostedServerUrl: 'https://hosted.culmina.test',
  httpAdapter: api.httpAdapter,
  fetchStream: api.fetchStream,
  secureStorage: createMemoryStorage(
    session ? { [SESSION_STORAGE_KEY]: JSON.stringify(session) } : {},
  ),
  network: { addChangeListener: jest.fn(() => jest.fn()) },
  location: {
    getPosition: async () => ({
      status: 'found',
      lat: 48.137,
      lon: 11.575,
      elevationM: 519,
    }),
  },
  orientation: createFakeOrientationSensor(),
  fileSharing: {
    shareFile: jest.fn(async () => undefined),
    deleteDownloads: jest.fn(),
  },
  createPushGateway: createFakePushGateway().createGateway,
  openSystemSettings: jest.fn(),
});
