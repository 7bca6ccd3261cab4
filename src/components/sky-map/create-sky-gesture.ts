import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type DerivedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIANS_PER_DEGREE, ZENITH_ALT_DEG } from '@/astronomy/angles';
import type { ViewportSize } from '@/astronomy/astronomy.types';
import { findTappedObjectId } from '@/astronomy/sky-map/annotation-layout';
import { computeScalePtPerDeg } from '@/astronomy/sky-map/projection';
import { MAX_SKY_ZOOM, MIN_SKY_ZOOM } from '@/astronomy/sky-map/sky-frame';
import type { SkyFrame } from '@/astronomy/sky-map/sky-map.types';
import { clampValue } from '@/helpers/clamp-value';
import { BACK_SWIPE_HIT_SLOP } from '@/helpers/navigation/back-swipe';
import { openObject } from '@/helpers/navigation/planning-routes';
import { stopFollowingPhone } from '@/hooks/sky-map/use-follow-phone';
import type { SkyView } from '@/hooks/sky-map/use-sky-view';

/** Keeps some sky in view. */
const MIN_ALT_DEG = -5;
/** Limits how fast a sideways drag turns the map near the zenith. */
const MIN_ALTITUDE_COSINE = 0.5;
const DECELERATION = 0.992;

/** A drag pans with inertia and ends Follow phone; a pinch zooms; a tap opens an object. */
export const createSkyGesture = (
  { azDeg, altDeg, zoom }: SkyView,
  viewport: ViewportSize,
  frame: DerivedValue<SkyFrame>,
) => {
  /** Converts points to degrees, or points per second to degrees per second. */
  const convertMotion = (x: number, y: number) => {
    'worklet';
    const scalePtPerDeg = computeScalePtPerDeg(viewport, zoom.get());
    const cosine = Math.max(
      Math.cos(altDeg.get() * RADIANS_PER_DEGREE),
      MIN_ALTITUDE_COSINE,
    );
    return { azDeg: -x / scalePtPerDeg / cosine, altDeg: y / scalePtPerDeg };
  };

  const drag = Gesture.Pan()
    .withTestId('sky-drag')
    .maxPointers(1)
    .hitSlop(BACK_SWIPE_HIT_SLOP)
    .onBegin(() => {
      cancelAnimation(azDeg);
      cancelAnimation(altDeg);
    })
    .onStart(() => scheduleOnRN(stopFollowingPhone))
    .onChange(({ changeX, changeY }) => {
      const change = convertMotion(changeX, changeY);
      azDeg.set(azDeg.get() + change.azDeg);
      altDeg.set(
        clampValue(altDeg.get() + change.altDeg, MIN_ALT_DEG, ZENITH_ALT_DEG),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      const velocity = convertMotion(velocityX, velocityY);
      azDeg.set(
        withDecay({ velocity: velocity.azDeg, deceleration: DECELERATION }),
      );
      altDeg.set(
        withDecay({
          velocity: velocity.altDeg,
          deceleration: DECELERATION,
          clamp: [MIN_ALT_DEG, ZENITH_ALT_DEG],
        }),
      );
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(clampValue(zoom.get() * scaleChange, MIN_SKY_ZOOM, MAX_SKY_ZOOM)),
  );

  const tap = Gesture.Tap().onStart(({ x, y }) => {
    const id = findTappedObjectId(frame.get().annotations, { x, y });
    if (id) scheduleOnRN(openObject, { id });
  });

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
};
