import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import { TonightScreen } from './tonight/TonightScreen';

jest.mock('./tonight/TonightScreen', () => ({ TonightScreen: jest.fn() }));

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  TonightScreen.mockImplementation(() => {
    throw new Error('Render failed');
  });
});

describe('CrashScreen', () => {
  it('replaces a screen that throws while rendering', async () => {
    await renderApp('/');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the app again on Reload', async () => {
    await renderApp('/');
    TonightScreen.mockImplementation(() => null);

    await pressButton('Reload');

    expect(screen.getByRole('tab', { name: 'Tonight' })).toBeOnTheScreen();
  });
});
