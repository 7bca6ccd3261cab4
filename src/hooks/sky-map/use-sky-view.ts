import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { normalizeSignedDegrees } from '@/astronomy/angles';
import type { Geographic, Horizontal } from '@/astronomy/astronomy.types';
import {
  type Attitude,
  computeMagneticDeclinationDeg,
  computeViewDirection,
  correctToTrueNorth,
  createLevelAttitude,
  smoothAttitude,
} from '@/astronomy/sky-map/attitude';
import { useAdapters } from '@/services/services-context';
import { getNowMs } from '@/stores/connection.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { stopFollowingPhone, useIsFollowingPhone } from './use-follow-phone';

const TURN_DURATION_MS = 500;

interface Options {
  site: Geographic;
  initialDirection: Horizontal;
  /** The sensors run only while the map is visible. */
  isVisible: boolean;
}

/** Where the map looks: along the phone while it follows that, else level at `azDeg` and `altDeg`. */
export const useSkyView = ({ site, initialDirection, isVisible }: Options) => {
  const { orientation } = useAdapters();
  const isFollowingPhone = useIsFollowingPhone();
  const azDeg = useSharedValue(initialDirection.azDeg);
  const altDeg = useSharedValue(initialDirection.altDeg);
  const zoom = useSharedValue(1);
  const phoneAttitude = useSharedValue<Attitude | null>(null);
  const attitude = useDerivedValue(
    () =>
      phoneAttitude.get() ??
      createLevelAttitude({ azDeg: azDeg.get(), altDeg: altDeg.get() }),
  );

  useEffect(() => {
    if (!isFollowingPhone || !isVisible) return undefined;
    const declinationDeg = computeMagneticDeclinationDeg(site, getNowMs());
    let smoothedAttitude = attitude.get();
    let readingTimeMs = performance.now();

    const stopWatching = orientation.watchAttitude((magneticAttitude) => {
      // A reading can arrive between the end of Follow phone and this effect's clean-up.
      if (!usePreferencesStore.getState().followPhone) return;
      const elapsedMs = performance.now() - readingTimeMs;
      readingTimeMs += elapsedMs;
      smoothedAttitude = smoothAttitude(
        smoothedAttitude,
        correctToTrueNorth(magneticAttitude, declinationDeg),
        elapsedMs,
      );
      const direction = computeViewDirection(smoothedAttitude);
      phoneAttitude.set(smoothedAttitude);
      azDeg.set(direction.azDeg);
      altDeg.set(direction.altDeg);
    });
    return () => {
      stopWatching();
      phoneAttitude.set(null);
    };
  }, [
    isFollowingPhone,
    isVisible,
    site,
    orientation,
    attitude,
    phoneAttitude,
    azDeg,
    altDeg,
  ]);

  const turnToDirection = (direction: Horizontal) => {
    stopFollowingPhone();
    const timing = { duration: TURN_DURATION_MS };
    azDeg.set(
      withTiming(
        azDeg.get() + normalizeSignedDegrees(direction.azDeg - azDeg.get()),
        timing,
      ),
    );
    altDeg.set(withTiming(direction.altDeg, timing));
  };

  return { attitude, azDeg, altDeg, zoom, turnToDirection };
};

export type SkyView = ReturnType<typeof useSkyView>;
