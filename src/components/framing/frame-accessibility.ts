import type { ViewProps } from 'react-native';

import { unprojectPoint } from '@/astronomy/framing-view';
import type { FramingCamera } from '@/hooks/framing/use-framing-camera';

const MOVE_STEP_PT = 20;
const ZOOM_STEP = 1.5;

/** A screen reader's alternatives to dragging and pinching. */
export const createFrameAccessibilityProps = ({
  settledView,
  moveFrame,
  finishScaling,
}: FramingCamera): ViewProps => {
  const stepFrame = (x: number, y: number) =>
    moveFrame(unprojectPoint(settledView, { x, y }));
  const handlers: Record<string, () => void> = {
    'Move north': () => stepFrame(0, -MOVE_STEP_PT),
    'Move south': () => stepFrame(0, MOVE_STEP_PT),
    'Move east': () => stepFrame(-MOVE_STEP_PT, 0),
    'Move west': () => stepFrame(MOVE_STEP_PT, 0),
    'Zoom in': () => finishScaling(ZOOM_STEP),
    'Zoom out': () => finishScaling(1 / ZOOM_STEP),
  };

  return {
    accessible: true,
    role: 'img',
    'aria-label': 'Your frame on the sky',
    accessibilityActions: Object.keys(handlers).map((name) => ({
      name,
      label: name,
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      handlers[nativeEvent.actionName]?.(),
  };
};
