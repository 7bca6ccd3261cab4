import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';

import { nativeAdapters } from './native-adapters';

// The Android preset has no mock of the light sensor, which the package loads on import.
jest.mock('expo-sensors', () => ({ DeviceMotion: {} }));

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-notifications', () => ({}));

describe('nativeAdapters', () => {
  it('reads the event stream with the fetch that streams its body', () => {
    expect(nativeAdapters.fetchStream).toBe(fetch);
  });

  it('opens the system settings of the app', () => {
    nativeAdapters.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
