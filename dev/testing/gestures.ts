import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

/** Reports a size for the MeasuredView with `testId`, since Jest has no layout pass. */
export const setViewportSize = async (
  testId: string,
  layout: { width: number; height: number },
) => {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
  await advanceTime();
};

/** Runs the gesture with `testId` from the event fields `start` to those of `end`. */
export const performGesture = async (
  testId: string,
  start: object,
  end = start,
) => {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [start, start, end, end]),
  );
  await advanceTime();
};
