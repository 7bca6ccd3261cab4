import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { clearCommandRequests } from '@/stores/commands.store';
import { resetConnection } from '@/stores/connection.store';
import { resetPlanning } from '@/stores/planning.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';
import { hideToast } from '@/stores/toast.store';

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Object.assign(Error, { stackTraceLimit: 10 });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// Without a layout pass, FlashList needs sizes to decide which rows to render.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

beforeEach(async () => {
  AppState.currentState = 'active';
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  resetConnection();
  resetPlanning();
  clearCommandRequests();
  hideToast();
  await AsyncStorage.clear();
});
