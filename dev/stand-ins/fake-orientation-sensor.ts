import type { Attitude } from '@/astronomy/sky-map/attitude';
import type { OrientationSensor } from '@/services/orientation.service';

/** Motion sensors that report only what `emitAttitude` is given. */
export const createFakeOrientationSensor = ({ isAvailable = true } = {}) => {
  const listeners = new Set<(attitude: Attitude) => void>();
  const sensor: OrientationSensor = {
    isAvailable: async () => isAvailable,
    watchAttitude: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...sensor,
    isWatched: () => listeners.size > 0,
    emitAttitude: (attitude: Attitude) =>
      listeners.forEach((listener) => listener(attitude)),
  };
};
