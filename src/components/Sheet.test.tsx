import { advanceTime, renderComponent } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { TRANSITION_DURATION_MS } from '@/theme/tokens';

import { Sheet } from './Sheet';

const renderSheet = async () => {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isOpen title="Send Andromeda" onClose={onClose} />,
  );
  return onClose;
};

describe('Sheet', () => {
  it('closes after a tap beside it', async () => {
    const onClose = await renderSheet();

    await pressButton('Close sheet');
    await advanceTime(TRANSITION_DURATION_MS);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['closes after a long drag', { translationY: 150, velocityY: 0 }, 1],
    ['closes after a flick', { translationY: 30, velocityY: 1500 }, 1],
    ['stays open after a short drag', { translationY: 30, velocityY: 0 }, 0],
  ])('%s', async (_title, gestureEnd, expectedCloseCount) => {
    const onClose = await renderSheet();

    act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.END, ...gestureEnd },
      ]),
    );
    await advanceTime();
    await advanceTime(TRANSITION_DURATION_MS);

    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});
