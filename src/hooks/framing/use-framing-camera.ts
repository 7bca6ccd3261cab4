import { useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Equatorial } from '@/astronomy/astronomy.types';
import {
  type FramingView,
  interpolatePosition,
  shiftPosition,
} from '@/astronomy/framing-view';
import { clampValue } from '@/helpers/clamp-value';

import { type GestureValue, useGestureValue } from './use-gesture-value';

const MIN_ZOOM = 0.25;
const MAX_ZOOM = 4;
const RECENTER_DURATION_MS = 350;

/**
 * The view of the sky around the frame. The sky stands still while the frame is dragged, and
 * the view then moves to the frame's new centre. Every returned function is a worklet.
 */
export const useFramingCamera = (
  center: GestureValue<Equatorial>,
  baseScalePtPerDeg: number,
) => {
  const {
    shared: frameCenter,
    updateValue: updateCenter,
    commitValue: commitCenter,
  } = center;
  const {
    shared: zoom,
    snapshot: zoomSnapshot,
    updateValue: updateZoom,
    commitValue: commitZoom,
  } = useGestureValue(1);
  const [settledCenter, setSettledCenter] = useState(center.snapshot);
  const [settledZoom, setSettledZoom] = useState(1);
  const recenterStart = useSharedValue(center.snapshot);
  const recenterProgress = useSharedValue(1);

  const view = useDerivedValue<FramingView>(() => ({
    center: interpolatePosition(
      recenterStart.get(),
      frameCenter.get(),
      recenterProgress.get(),
    ),
    scalePtPerDeg: baseScalePtPerDeg * zoom.get(),
  }));

  const startMove = () => {
    'worklet';
    recenterStart.set(view.get().center);
    recenterProgress.set(0);
  };

  const shiftFrame = (x: number, y: number) => {
    'worklet';
    updateCenter(shiftPosition(view.get(), frameCenter.get(), { x, y }));
  };

  const finishMove = (position: Equatorial) => {
    'worklet';
    commitCenter(position);
    recenterProgress.set(withTiming(1, { duration: RECENTER_DURATION_MS }));
    scheduleOnRN(setSettledCenter, position);
  };

  const moveFrame = (position: Equatorial) => {
    'worklet';
    startMove();
    finishMove(position);
  };

  const scaleView = (factor: number) => {
    'worklet';
    updateZoom(clampValue(zoom.get() * factor, MIN_ZOOM, MAX_ZOOM));
  };

  const finishScaling = (factor: number) => {
    'worklet';
    const finalZoom = clampValue(zoom.get() * factor, MIN_ZOOM, MAX_ZOOM);
    commitZoom(finalZoom);
    scheduleOnRN(setSettledZoom, finalZoom);
  };

  return {
    view,
    frameCenter,
    scalePtPerDeg: baseScalePtPerDeg * zoomSnapshot,
    /** The view after the latest finished gesture. */
    settledView: {
      center: settledCenter,
      scalePtPerDeg: baseScalePtPerDeg * settledZoom,
    },
    startMove,
    shiftFrame,
    finishMove,
    moveFrame,
    scaleView,
    finishScaling,
  };
};

export type FramingCamera = ReturnType<typeof useFramingCamera>;
