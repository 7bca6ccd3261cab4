import * as Location from 'expo-location';

import { nativeLocation } from './location.service';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

describe('nativeLocation', () => {
  it('returns the position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 51.48, longitude: 0, altitude: null },
    });

    expect(await nativeLocation.getPosition()).toEqual({
      status: 'found',
      lat: 51.48,
      lon: 0,
      elevationM: null,
    });
  });

  it('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
      granted: false,
    });

    expect(await nativeLocation.getPosition()).toEqual({ status: 'denied' });
  });

  it('reports location services that are switched off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );

    expect(await nativeLocation.getPosition()).toEqual({
      status: 'unavailable',
    });
  });
});
