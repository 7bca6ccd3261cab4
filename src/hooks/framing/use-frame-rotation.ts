import { normalizeDegrees } from '@/astronomy/angles';

import { useGestureValue } from './use-gesture-value';

const roundRotation = (angleDeg: number) => {
  'worklet';
  return normalizeDegrees(Math.round(angleDeg));
};

/** The frame's position angle: continuous during a gesture, and a whole degree from 0 to 359 after it. */
export const useFrameRotation = (initialDeg: number) => {
  const { shared, snapshot, updateValue, commitValue } =
    useGestureValue(initialDeg);

  const rotateFrame = (changeDeg: number) => {
    'worklet';
    updateValue(shared.get() + changeDeg);
  };

  const finishRotation = () => {
    'worklet';
    commitValue(roundRotation(shared.get()));
  };

  return {
    sharedDeg: shared,
    rotationDeg: roundRotation(snapshot),
    rotateFrame,
    finishRotation,
    stepRotation: (stepDeg: number) =>
      commitValue(roundRotation(snapshot + stepDeg)),
  };
};

export type FrameRotation = ReturnType<typeof useFrameRotation>;
