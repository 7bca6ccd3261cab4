import { renderApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

describe('TabNavigator', () => {
  it('opens the tab that is pressed', async () => {
    const { getPathname } = await renderApp('/');

    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(getPathname()).toBe('/settings');
    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});
