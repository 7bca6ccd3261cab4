import { buildHealth } from '@dev/fixtures/account';
import { createFakePushGateway } from '@dev/stand-ins/fake-push-gateway';
import { renderApp } from '@dev/testing/render-app';
import { changeAppState, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences.store';

const renderNotifications = async (gatewayOptions) => {
  const gateway = createFakePushGateway(gatewayOptions);
  const app = await renderApp('/notifications', {
    adapters: { createPushGateway: gateway.createGateway },
    preferences: { hasRequestedNotifications: true },
  });
  return { ...app, gateway };
};

describe('Notifications', () => {
  it('switches one cause off', async () => {
    await renderNotifications();

    await pressButton('Finished image', 'switch');

    expect(usePreferencesStore.getState().notify).toMatchObject({
      imageDone: false,
      approval: true,
    });
  });

  it('says that they are no safety alarm', async () => {
    await renderNotifications();

    expect(screen.getByText('Not a safety alarm')).toBeOnTheScreen();
  });

  it('disables every toggle after the user denies the permission', async () => {
    await renderNotifications({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });

    await pressButton('Allow');

    expect(screen.getAllByText('Disabled in system settings')).toHaveLength(5);
    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(5);
  });

  it('links to the system settings', async () => {
    const { adapters } = await renderNotifications({ permission: 'denied' });

    await pressButton('Open system settings');

    expect(adapters.openSystemSettings).toHaveBeenCalled();
  });

  it('notices a permission that was granted in the system settings', async () => {
    const { gateway } = await renderNotifications({ permission: 'denied' });
    await changeAppState('background');
    gateway.setPermission('granted');

    await changeAppState('active');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(5);
  });

  it('replaces the toggles with an explanation on a server that sends none', async () => {
    await renderApp('/notifications', {
      responses: {
        'GET /api/health': buildHealth({ notificationsEnabled: false }),
      },
    });

    expect(
      screen.getByText('This server sends no notifications'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
