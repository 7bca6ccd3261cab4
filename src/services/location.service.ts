import * as Location from 'expo-location';

type LocationResult =
  | { status: 'found'; lat: number; lon: number; elevationM: number | null }
  | { status: 'denied' }
  /** Location services are off, or there is no fix. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if necessary. */
  getPosition: () => Promise<LocationResult>;
}

export const nativeLocation: LocationProvider = {
  getPosition: async () => {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    try {
      // Lower accuracies rely on Wi-Fi and cell towers, which a dark site may lack.
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return {
        status: 'found',
        lat: coords.latitude,
        lon: coords.longitude,
        elevationM: coords.altitude,
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
