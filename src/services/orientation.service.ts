import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { RADIANS_PER_DEGREE } from '@/astronomy/angles';
import {
  type Attitude,
  convertEulerAnglesToAttitude,
} from '@/astronomy/sky-map/attitude';

/** Below one display frame: Android skips a frame that comes sooner than this. */
const UPDATE_INTERVAL_MS = 15;
const QUARTER_TURN_DEG = 90;

export interface OrientationSensor {
  isAvailable: () => Promise<boolean>;
  /** Reports the screen's attitude to magnetic north, until the returned function is called. */
  watchAttitude: (listener: (attitude: Attitude) => void) => () => void;
}

/**
 * iOS reports how the device is held, clockwise, and 0 while it faces up or down. That differs
 * from the layout under a rotation lock and overhead, where the previous rotation still applies.
 */
const resolveIosScreenRotationDeg = (
  orientationDeg: number,
  previousDeg: number,
) => {
  const { width, height } = Dimensions.get('screen');
  if (width <= height) return 0;
  return (
    [-orientationDeg, previousDeg].find(
      (angleDeg) => Math.abs(angleDeg) === QUARTER_TURN_DEG,
    ) ?? QUARTER_TURN_DEG
  );
};

export const nativeOrientation: OrientationSensor = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  watchAttitude: (listener) => {
    const isIos = Platform.OS === 'ios';
    // Core Motion's x axis points north, and Android's east.
    const alphaOffsetDeg = isIos ? QUARTER_TURN_DEG : 0;
    let screenRotationDeg = 0;

    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(
      ({ rotation, orientation }) => {
        // Android's first events precede the rotation sensor's first reading.
        if (!rotation) return;
        screenRotationDeg = isIos
          ? resolveIosScreenRotationDeg(orientation, screenRotationDeg)
          : orientation;
        const angles = {
          alphaDeg: rotation.alpha / RADIANS_PER_DEGREE + alphaOffsetDeg,
          betaDeg: rotation.beta / RADIANS_PER_DEGREE,
          gammaDeg: rotation.gamma / RADIANS_PER_DEGREE,
        };
        listener(convertEulerAnglesToAttitude(angles, screenRotationDeg));
      },
    );
    return () => subscription.remove();
  },
};
