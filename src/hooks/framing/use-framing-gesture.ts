import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { RADIANS_PER_DEGREE } from '@/astronomy/angles';
import type { ScreenPoint, ViewportSize } from '@/astronomy/astronomy.types';
import {
  computePositionAngleDeg,
  unprojectPoint,
} from '@/astronomy/framing-view';
import { computeHandlePoint } from '@/components/framing/frame-geometry';
import { BACK_SWIPE_HIT_SLOP } from '@/helpers/navigation/back-swipe';

import type { FrameRotation } from './use-frame-rotation';
import type { FramingCamera } from './use-framing-camera';

const HANDLE_TOUCH_RADIUS_PT = 30;
const DRAG_THRESHOLD_PT = 4;

interface Options {
  camera: FramingCamera;
  rotation: FrameRotation;
  viewport: ViewportSize;
  frameHeightDeg: number;
}

/** A drag moves the frame, or rotates it by its handle; two fingers zoom and rotate; a double tap centres. */
export const useFramingGesture = ({
  camera,
  rotation,
  viewport,
  frameHeightDeg,
}: Options) => {
  const {
    view,
    frameCenter,
    startMove,
    shiftFrame,
    finishMove,
    moveFrame,
    scaleView,
    finishScaling,
  } = camera;
  const { sharedDeg, rotateFrame, finishRotation } = rotation;
  const isOnHandle = useSharedValue(false);

  const getViewPoint = ({ x, y }: ScreenPoint) => {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  };

  const drag = Gesture.Pan()
    .withTestId('framing-drag')
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_PT)
    .hitSlop(BACK_SWIPE_HIT_SLOP)
    .onBegin((event) => {
      const { x, y } = getViewPoint(event);
      const handle = computeHandlePoint(
        view.get(),
        frameCenter.get(),
        sharedDeg.get(),
        frameHeightDeg,
      );
      isOnHandle.set(
        Math.hypot(x - handle.x, y - handle.y) <= HANDLE_TOUCH_RADIUS_PT,
      );
    })
    .onStart(() => startMove())
    .onChange((event) => {
      if (isOnHandle.get()) {
        const angleDeg = computePositionAngleDeg(
          view.get(),
          frameCenter.get(),
          getViewPoint(event),
        );
        rotateFrame(angleDeg - sharedDeg.get());
      } else {
        shiftFrame(event.changeX, event.changeY);
      }
    })
    .onEnd(() => {
      finishMove(frameCenter.get());
      finishRotation();
    });

  const pinch = Gesture.Pinch()
    .withTestId('framing-pinch')
    .onChange(({ scaleChange }) => scaleView(scaleChange))
    .onEnd(() => finishScaling(1));

  const twoFingerRotation = Gesture.Rotation()
    .withTestId('framing-rotation')
    // The gesture counts clockwise, and a position angle anticlockwise.
    .onChange(({ rotationChange }) =>
      rotateFrame(-rotationChange / RADIANS_PER_DEGREE),
    )
    .onEnd(() => finishRotation());

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((event) =>
      moveFrame(unprojectPoint(view.get(), getViewPoint(event))),
    );

  return Gesture.Race(
    Gesture.Simultaneous(drag, pinch, twoFingerRotation),
    doubleTap,
  );
};
