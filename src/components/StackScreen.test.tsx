import { renderComponent } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { StackScreen } from './StackScreen';
import { Text } from './Text';

const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };

describe('StackScreen', () => {
  it.each([
    [
      'keeps the footer above the keyboard in portrait',
      PORTRAIT_WINDOW,
      'keyboardDidShow',
      1,
    ],
    [
      'hides the footer for the keyboard in landscape',
      LANDSCAPE_WINDOW,
      'keyboardDidShow',
      0,
    ],
    [
      'shows the footer in landscape without a keyboard',
      LANDSCAPE_WINDOW,
      'keyboardDidHide',
      1,
    ],
  ])('%s', async (_title, window, eventName, expectedFooterCount) => {
    Dimensions.set({ window });
    await renderComponent(
      <StackScreen title="Observing site" footer={<Text>Save site</Text>} />,
    );

    act(() => DeviceEventEmitter.emit(eventName, {}));

    expect(screen.queryAllByText('Save site')).toHaveLength(
      expectedFooterCount,
    );
  });
});
