import { convertEulerAnglesToAttitude } from '@/astronomy/sky-map/attitude';
import type { OrientationSensor } from '@/services/orientation.service';

const EVENT_NAME = 'deviceorientationabsolute';
const FIRST_READING_TIMEOUT_MS = 2000;

export const browserOrientation: OrientationSensor = {
  // Without sensors, Chromium sends one event with null angles, and other browsers none.
  isAvailable: () =>
    new Promise((resolve) => {
      window.addEventListener(
        EVENT_NAME,
        ({ alpha }) => resolve(alpha !== null),
        { once: true },
      );
      setTimeout(() => resolve(false), FIRST_READING_TIMEOUT_MS);
    }),

  watchAttitude: (listener) => {
    const reportAttitude = ({ alpha, beta, gamma }: DeviceOrientationEvent) => {
      if (alpha === null || beta === null || gamma === null) return;
      listener(
        convertEulerAnglesToAttitude(
          { alphaDeg: alpha, betaDeg: beta, gammaDeg: gamma },
          window.screen.orientation.angle,
        ),
      );
    };
    window.addEventListener(EVENT_NAME, reportAttitude);
    return () => window.removeEventListener(EVENT_NAME, reportAttitude);
  },
};
