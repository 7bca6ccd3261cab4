import { buildApproval } from '@dev/fixtures/approvals';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

describe('TabNavigator', () => {
  it('opens and selects the tab that is pressed', async () => {
    const { getPathname } = await renderApp('/');

    await pressButton('Settings', 'tab');

    expect(getPathname()).toBe('/settings');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('shows a new approval as a badge on Tonight from any tab', async () => {
    const { api } = await renderApp('/settings');

    api.emitEvent({ type: 'approval', record: buildApproval() });
    await advanceTime();

    expect(
      screen.getByRole('tab', { name: 'Tonight, 1 approval waiting' }),
    ).toHaveTextContent(/1/);
  });
});
