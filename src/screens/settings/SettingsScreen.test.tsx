import { buildUnpairedRig } from '@dev/fixtures/rig';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { SESSION_STORAGE_KEY } from '@/services/session.service';
import { redLightColors } from '@/theme/tokens';

const signOut = async () => {
  await pressButton('Sign out');
  await answerDialog('Sign out?', 'Sign out');
};

describe('Settings', () => {
  it.each([
    'Backyard · 48.00° N, 11.00° E',
    'ASTRO-PC · Connected',
    '28.9 GB used · 171 GB free',
    'observer@example.org',
    'Own server · culmina.test',
  ])('shows "%s"', async (summary) => {
    await renderApp('/settings');

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  it('says what a new account lacks', async () => {
    await renderApp('/settings', {
      responses: {
        'GET /api/site': { site: null },
        'GET /api/rig': buildUnpairedRig(),
      },
    });

    expect(screen.getByText('Not set')).toBeOnTheScreen();
    expect(screen.getByText('Not paired')).toBeOnTheScreen();
  });

  it('says which summary could not be loaded', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/storage');

    await renderApp('/settings', { api });

    expect(screen.getByRole('button', { name: /Storage/ })).toHaveTextContent(
      /Couldn’t load/,
    );
  });

  it('switches to red light', async () => {
    await renderApp('/settings');

    await pressButton('Red light', 'switch');

    expect(screen.getByText('Observatory')).toHaveStyle({
      color: redLightColors.text,
    });
  });

  it('leads to the data credits', async () => {
    await renderApp('/settings');

    await pressButton(/About Culmina/);

    expect(screen.getByRole('button', { name: /OpenNGC/ })).toHaveTextContent(
      /Mattia Verga.*CC BY-SA 4\.0/,
    );
  });
});

describe('signing out', () => {
  it('ends the session on the server and returns to Sign-in', async () => {
    const { api, getPathname } = await renderApp('/settings');

    await signOut();

    expect(api.listRequests('POST /api/auth/logout')).toHaveLength(1);
    expect(api.countOpenStreams()).toBe(0);
    expect(getPathname()).toBe('/sign-in');
  });

  it('works offline', async () => {
    const { api, getPathname } = await renderApp('/settings');
    api.setReachable(false);

    await signOut();

    expect(getPathname()).toBe('/sign-in');
  });

  it('leaves nothing of the account on the phone', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const { adapters } = await renderApp('/settings');

    await signOut();
    await advanceTime(10_000);

    expect(
      await adapters.secureStorage.getItem(SESSION_STORAGE_KEY),
    ).toBeNull();
    expect(await AsyncStorage.getAllKeys()).not.toContain('query-cache');
    expect(clearDiskCache).toHaveBeenCalled();
    expect(adapters.fileSharing.deleteDownloads).toHaveBeenCalled();
  });
});
