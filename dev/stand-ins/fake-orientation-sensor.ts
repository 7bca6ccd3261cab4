import type { OrientationSensor } from '@/services/orientation.service';

/** Motion sensors that never report, and tell whether they are running. */
export const createFakeOrientationSensor = ({ isAvailable = true } = {}) => {
  const listeners = new Set<unknown>();
  const sensor: OrientationSensor = {
    isAvailable: async () => isAvailable,
    watchAttitude: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { ...sensor, isWatched: () => listeners.size > 0 };
};
